import type {
  CandidateRoute,
  RouteScore,
  ScoredSegment,
} from '../../src/domain/apiTypes';
import { attachScores } from '../../src/domain/routes/fallbackScore';
import type { ScoredRoute } from '../../src/domain/routes/scoredRoute';
import {
  buildCandidate,
  buildPoint,
  buildRestriction,
  buildRoutePlan,
  buildRouteScore,
  buildScoredSegment,
} from './builders';

interface RouteFields extends Partial<RouteScore> {
  /** How far east the midpoint lies. Routes with equal values share an id. */
  detourM?: number;
  durationMin?: number;
  candidate?: Partial<CandidateRoute>;
}

export function buildScoredRoute({
  detourM = 0,
  durationMin = 9,
  candidate,
  ...score
}: RouteFields = {}): ScoredRoute {
  const id = `route-${detourM}`;
  const [segment] = buildCandidate().segments;
  return {
    candidate: buildCandidate({
      id,
      durationS: durationMin * 60,
      geometry: [buildPoint(), buildPoint(detourM, 500), buildPoint(0, 1000)],
      segments: [{ ...segment, segmentId: `segment-${detourM}` }],
      ...candidate,
    }),
    score: buildRouteScore({ routeId: id, ...score }),
  };
}

/** A route that the scorer excludes for the 1.7 m arch "Porta Messina". */
export function buildExcludedRoute(fields?: RouteFields): ScoredRoute {
  const arch = buildRestriction({ name: 'Porta Messina', value: 1.7 });
  return buildScoredRoute({
    excluded: true,
    segments: [buildScoredSegment({ legalBlock: 'height' })],
    limits: [{ ...arch, status: 'exceeded' }],
    ...fields,
  });
}

export function buildScoredPlan(
  routes: ScoredRoute[],
  { isScorerAvailable = true } = {}
) {
  return attachScores(
    buildRoutePlan({ candidates: routes.map(route => route.candidate) }),
    isScorerAvailable ? routes.map(route => route.score) : []
  );
}

/** Consecutive segments of one edge and, by default, 100 m each. */
export function buildSegments(
  ...fieldsList: Partial<ScoredSegment>[]
): ScoredSegment[] {
  return fieldsList.map((fields, index) =>
    buildScoredSegment({
      segmentId: `segment-${index}`,
      fromIdx: index,
      toIdx: index + 1,
      lengthM: 100,
      ...fields,
    })
  );
}

export const UNKNOWN_SEGMENT: Partial<ScoredSegment> = {
  score: 35,
  known: false,
  reasons: ['unknown'],
  widthM: null,
  widthSource: null,
};
