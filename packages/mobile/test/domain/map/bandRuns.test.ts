import { getBandRuns } from '../../../src/domain/map/bandRuns';
import { buildSegments, UNKNOWN_SEGMENT } from '../../support/routeBuilders';

it('joins consecutive segments of one band', () => {
  const segments = buildSegments(
    { score: 70 },
    { score: 100 },
    { score: 39 },
    UNKNOWN_SEGMENT
  );

  expect(getBandRuns(segments, 10)).toMatchObject([
    { band: 'good', fromIdx: 0, toIdx: 2 },
    { band: 'tight', fromIdx: 2, toIdx: 3 },
    { band: 'unknown', fromIdx: 3, toIdx: 4 },
  ]);
});

it('meets maxRunCount by closing the shortest gap, and hides no tight road', () => {
  const tight = { score: 10, lengthM: 5 };
  const segments = buildSegments(
    tight,
    { lengthM: 5000 },
    tight,
    { lengthM: 50 },
    tight
  );

  expect(getBandRuns(segments, 3)).toMatchObject([
    { band: 'tight', fromIdx: 0, toIdx: 1 },
    { band: 'good', fromIdx: 1, toIdx: 2 },
    { band: 'tight', fromIdx: 2, toIdx: 5 },
  ]);
});
