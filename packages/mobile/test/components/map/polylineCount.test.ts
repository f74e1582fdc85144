import { buildOverlayLines } from '../../../src/components/map/overlayLines';
import {
  buildRouteLines,
  type RouteLineVariant,
} from '../../../src/components/map/routeLines';
import type { OverlayRoad } from '../../../src/domain/apiTypes';
import { getBounds } from '../../../src/domain/geo';
import { lightTheme } from '../../../src/theme/themes';
import { buildPoint } from '../../support/builders';
import { buildScoredRoute, buildSegments } from '../../support/routeBuilders';

const WALK_LINE_COUNT = 1;

/** Over routes of up to 200 runs that alternate between the costliest styles. */
function getMaxLineCount(variant: RouteLineVariant) {
  const segments = buildSegments(
    ...Array.from({ length: 200 }, (_, index) => ({
      score: index % 2 === 0 ? 20 : 50,
    }))
  );
  const lineCounts = segments.map((_, index) => {
    const route = buildScoredRoute({ segments: segments.slice(0, index + 1) });
    return buildRouteLines(route, variant, lightTheme).length;
  });
  return Math.max(...lineCounts);
}

it('draws a comparison with under 300 polylines', () => {
  expect(
    getMaxLineCount('selected') +
      2 * getMaxLineCount('alternative') +
      WALK_LINE_COUNT
  ).toBeLessThan(300);
});

it('draws a guidance route with under 300 polylines', () => {
  expect(getMaxLineCount('guidance') + WALK_LINE_COUNT).toBeLessThan(300);
});

it.each([145, 250, 1000])(
  'draws %i overlay roads with under 300 polylines',
  roadCount => {
    const road: OverlayRoad = {
      band: 'fair',
      geometry: [buildPoint(), buildPoint(0, 90)],
    };

    expect(
      buildOverlayLines(
        {
          roads: Array(roadCount).fill(road),
          bounds: getBounds(road.geometry),
        },
        lightTheme
      ).length
    ).toBeLessThan(300);
  }
);
