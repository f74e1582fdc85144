import type {
  CandidateRoute,
  CandidateSegment,
  RoutePlan,
  RouteScore,
  ScoredSegment,
} from '../apiTypes';
import { measureLine } from '../geo';
import type { ScoredPlan } from './scoredRoute';

export const UNKNOWN_SEGMENT_SCORE = 35;

function buildUnknownSegment(
  { segmentId, fromIdx, toIdx, streetName }: CandidateSegment,
  distancesM: number[]
): ScoredSegment {
  return {
    segmentId,
    fromIdx,
    toIdx,
    streetName,
    lengthM: distancesM[toIdx] - distancesM[fromIdx],
    score: UNKNOWN_SEGMENT_SCORE,
    known: false,
    isTight: true,
    reasons: ['unknown'],
    legalBlock: null,
    widthM: null,
    widthSource: null,
    gradientPercent: null,
    reportCount: 0,
  };
}

/** Whole metres per point, scaled so that the last equals `distanceM`. */
function getRoundedDistancesM(candidate: CandidateRoute): number[] {
  const { distancesM, lengthM } = measureLine(candidate.geometry);
  const scale = lengthM === 0 ? 0 : candidate.distanceM / lengthM;
  return distancesM.map(distanceM => Math.round(distanceM * scale));
}

/** The score of a route that the scorer has not seen: every road is unknown. */
export function buildFallbackScore(
  candidate: CandidateRoute,
  modelVersion: string
): RouteScore {
  const distancesM = getRoundedDistancesM(candidate);
  return {
    routeId: candidate.id,
    score: UNKNOWN_SEGMENT_SCORE,
    tightM: candidate.distanceM,
    unknownLengthM: candidate.distanceM,
    confidence: 'low',
    dataQuality: 'none',
    excluded: false,
    segments: candidate.segments.map(segment =>
      buildUnknownSegment(segment, distancesM)
    ),
    limits: [],
    areas: [],
    modelVersion,
  };
}

/** A candidate with no entry in `scores` gets the fallback score. */
export function attachScores(
  { candidates, ...plan }: RoutePlan,
  scores: RouteScore[]
): ScoredPlan {
  const routes = candidates.map(candidate => ({
    candidate,
    score:
      scores.find(score => score.routeId === candidate.id) ??
      buildFallbackScore(candidate, plan.modelVersion),
  }));
  const isScorerAvailable = routes.every(({ score }) => scores.includes(score));
  return { ...plan, routes, isScorerAvailable };
}
