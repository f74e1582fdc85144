import {
  findProjections,
  getAngleBetweenDeg,
  getBearingDeg,
  getBounds,
  getDistanceM,
  getPointAt,
  measureLine,
  projectOntoLine,
} from '../../src/domain/geo';
import { buildPoint } from '../support/builders';
import { buildRoute } from '../support/drives';

const hairpin = measureLine(
  buildRoute('0,0 0,100 0,200 0,300 20,300 20,200 20,100 20,0').geometry
);

it('measures the great-circle distance from Palermo to Catania', () => {
  const distanceM = getDistanceM([13.3614, 38.1157], [15.0873, 37.5027]);

  expect(distanceM).toBeCloseTo(166_234, 0);
});

it('measures bearings clockwise from north', () => {
  expect(getBearingDeg(buildPoint(), buildPoint(-100, 0))).toBeCloseTo(270);
});

it('measures the angle between bearings across north', () => {
  expect(getAngleBetweenDeg(350, 10)).toBe(20);
});

it('bounds a set of points', () => {
  const bounds = getBounds([
    [14, 38],
    [15, 37],
  ]);

  expect(bounds).toEqual({ west: 14, south: 37, east: 15, north: 38 });
});

it('clamps a distance beyond the end of a line', () => {
  expect(getPointAt(hairpin, 10_000)).toEqual(hairpin.points.at(-1));
});

it('projects onto a late edge that returns near the start', () => {
  const projection = projectOntoLine(hairpin, buildPoint(15, 50));

  expect(projection.alongM).toBeCloseTo(570, 1);
  expect(projection.lateralM).toBeCloseTo(5, 1);
});

it('projects onto a line with a repeated point', () => {
  const line = measureLine([buildPoint(), buildPoint(), buildPoint(0, 100)]);

  expect(projectOntoLine(line, buildPoint(5, 40)).alongM).toBeCloseTo(40, 1);
});

it('finds a projection on each edge within the radius', () => {
  const range = { fromM: 0, toM: hairpin.lengthM };

  const projections = findProjections(hairpin, buildPoint(15, 50), 40, range);

  expect(projections.map(({ edgeIndex }) => edgeIndex)).toEqual([0, 6]);
});

it('keeps projections inside the range', () => {
  const range = { fromM: 70, toM: 90 };

  const projections = findProjections(hairpin, buildPoint(0, 50), 40, range);

  expect(projections.map(({ alongM }) => alongM)).toEqual([70]);
});
