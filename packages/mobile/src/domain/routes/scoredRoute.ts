import type {
  AppliedLimit,
  CandidateRoute,
  RoutePlan,
  RouteScore,
} from '../apiTypes';

export interface ScoredRoute {
  candidate: CandidateRoute;
  score: RouteScore;
}

export interface ScoredPlan extends Omit<RoutePlan, 'candidates'> {
  routes: ScoredRoute[];
  /** False when any route carries the all-unknown fallback score. */
  isScorerAvailable: boolean;
}

export function hasSameGeometry(a: CandidateRoute, b: CandidateRoute): boolean {
  return (
    a.geometry.length === b.geometry.length &&
    a.geometry.every(
      ([lng, lat], index) =>
        lng === b.geometry[index][0] && lat === b.geometry[index][1]
    )
  );
}

/** The limit that excludes the route, or null if the scorer named none. */
export function findExceededLimit(score: RouteScore): AppliedLimit | null {
  return score.limits.find(({ status }) => status === 'exceeded') ?? null;
}
