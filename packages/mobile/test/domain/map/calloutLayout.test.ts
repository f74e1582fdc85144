import { getBounds, getOffsetM } from '../../../src/domain/geo';
import {
  layOutCallouts,
  type CalloutScene,
} from '../../../src/domain/map/calloutLayout';
import { buildPoint } from '../../support/builders';

const calloutSize = { width: 100, height: 30 };
const viewportSize = { width: 300, height: 300 };

/** One point on screen is one metre. The viewport spans 0 to 300 m. */
function layOutScene(
  lines: number[][][],
  obstacles: CalloutScene['obstacles'] = []
) {
  return layOutCallouts({
    routes: lines.map(line => ({
      geometry: line.map(([eastM, northM]) => buildPoint(eastM, northM)),
      calloutSize,
    })),
    obstacles,
    bounds: getBounds([buildPoint(0, 0), buildPoint(300, 300)]),
    viewportSize,
    margin: { top: 0, right: 0, bottom: 0, left: 0 },
  }).map(({ coordinate, side }) => {
    const [eastM, northM] = getOffsetM(buildPoint(), coordinate);
    return { eastM, northM, side };
  });
}

const westEdge = [
  [5, 0],
  [5, 300],
];

it('keeps a callout on screen', () => {
  expect(layOutScene([westEdge])[0].side).toBe('right');
});

it('separates the callouts of routes that run together', () => {
  const [first, second] = layOutScene([westEdge, westEdge]);

  expect(Math.abs(first.northM - second.northM)).toBeGreaterThan(29);
});

it('points at a stretch that no other route shares', () => {
  const branch = [
    [5, 0],
    [5, 250],
    [80, 275],
    [5, 300],
  ];

  expect(layOutScene([westEdge, branch])[1].eastM).toBeGreaterThan(25);
});

it('stays clear of a marker', () => {
  const marker = {
    coordinate: buildPoint(0, 0),
    anchor: { x: 0, y: 1 },
    size: { width: 60, height: 200 },
  };

  expect(layOutScene([westEdge], [marker])[0].northM).toBeGreaterThan(214);
});
