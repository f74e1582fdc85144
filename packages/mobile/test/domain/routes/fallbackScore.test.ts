import {
  attachScores,
  buildFallbackScore,
} from '../../../src/domain/routes/fallbackScore';
import { sumLengthsM } from '../../../src/domain/routes/segmentGroups';
import {
  buildCandidate,
  buildRoutePlan,
  buildRouteScore,
} from '../../support/builders';

const [segment] = buildCandidate().segments;
const candidate = buildCandidate({
  distanceM: 1003,
  segments: [
    { ...segment, segmentId: 'first', toIdx: 1 },
    { ...segment, segmentId: 'second', fromIdx: 1 },
  ],
});

describe('buildFallbackScore', () => {
  it("scores each of the candidate's segments 35 as unknown", () => {
    const unknown = { score: 35, known: false, reasons: ['unknown'] };

    expect(buildFallbackScore(candidate, '1')).toMatchObject({
      score: 35,
      confidence: 'low',
      segments: [
        { segmentId: 'first', ...unknown },
        { segmentId: 'second', ...unknown },
      ],
    });
  });

  it('has segment lengths that add up to tightM', () => {
    const score = buildFallbackScore(candidate, '1');

    expect([sumLengthsM(score.segments), score.tightM]).toEqual([1003, 1003]);
  });
});

describe('attachScores', () => {
  const plan = buildRoutePlan({
    candidates: [buildCandidate({ id: 'a' }), buildCandidate({ id: 'b' })],
  });
  const scoreA = buildRouteScore({ routeId: 'a' });
  const scoreB = buildRouteScore({ routeId: 'b' });

  it('matches scores to candidates by id', () => {
    expect(attachScores(plan, [scoreB, scoreA])).toMatchObject({
      isScorerAvailable: true,
      routes: [{ score: scoreA }, { score: scoreB }],
    });
  });

  it('falls back for a candidate that the scorer omitted', () => {
    expect(attachScores(plan, [scoreA])).toMatchObject({
      isScorerAvailable: false,
      routes: [{ score: scoreA }, { score: { score: 35 } }],
    });
  });
});
