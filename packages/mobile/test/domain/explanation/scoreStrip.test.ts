import { getStripSegments } from '../../../src/domain/explanation/scoreStrip';
import { buildSegments } from '../../support/routeBuilders';

it('shows a short tight segment in the bar that spans it', () => {
  const segments = buildSegments(
    { score: 90, lengthM: 30_000 },
    { score: 15, lengthM: 20 },
    { score: 70, lengthM: 70_000 }
  );

  const scores = getStripSegments(segments, 4).map(({ score }) => score);

  expect(scores).toEqual([90, 15, 70, 70]);
});

it('returns no bars for a route of zero length', () => {
  expect(getStripSegments(buildSegments({ lengthM: 0 }), 4)).toEqual([]);
});
