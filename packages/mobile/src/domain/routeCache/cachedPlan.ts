import type { Position, RoutePlan, VehicleDimensions } from '../apiTypes';
import { getDistanceM, toLngLat } from '../geo';
import { attachScores } from '../routes/fallbackScore';
import type { ScoredPlan } from '../routes/scoredRoute';
import { isNoLargerThan } from '../routes/vehicleFit';
import {
  applyExclusions,
  filterExclusionsOnRoute,
  updateExclusions,
  type Exclusion,
} from './exclusions';
import { joinCandidate } from './joinCandidate';

const SAME_ORIGIN_DISTANCE_M = 50;

export interface TripRequest {
  origin: Position;
  vehicle: VehicleDimensions;
}

/** The last plan to one destination for one vehicle. */
export interface CachedPlan extends TripRequest {
  plan: RoutePlan;
  exclusions: Exclusion[];
}

export function createCachedPlan(
  { origin, vehicle }: TripRequest,
  plan: ScoredPlan,
  earlierExclusions: Exclusion[]
): CachedPlan {
  return {
    origin,
    vehicle,
    plan: { ...plan, candidates: plan.routes.map(route => route.candidate) },
    exclusions: updateExclusions(earlierExclusions, plan, vehicle),
  };
}

function getPlanFromOrigin(
  { origin: plannedOrigin, plan }: CachedPlan,
  origin: Position,
  departInstruction: string
): RoutePlan {
  const start = toLngLat(origin);
  if (getDistanceM(toLngLat(plannedOrigin), start) <= SAME_ORIGIN_DISTANCE_M) {
    return plan;
  }
  const candidates = plan.candidates.flatMap(
    candidate => joinCandidate(candidate, start, departInstruction) ?? []
  );
  return { ...plan, candidates, departurePoint: null };
}

/**
 * Returns the first of `cachedPlans`, all to one destination, that is safe for
 * `request`. Every road of the result is unknown.
 */
export function restorePlan(
  cachedPlans: CachedPlan[],
  { origin, vehicle }: TripRequest,
  departInstruction: string
): ScoredPlan | null {
  const exclusions = cachedPlans.flatMap(cached => cached.exclusions);
  const usablePlans = cachedPlans.filter(cached =>
    isNoLargerThan(vehicle, cached.vehicle)
  );
  for (const cached of usablePlans) {
    const routePlan = getPlanFromOrigin(cached, origin, departInstruction);
    const plan = applyExclusions(
      attachScores(routePlan, []),
      exclusions,
      vehicle
    );
    // Only the scorer can tell if a road that stopped a larger vehicle is open.
    const routes = plan.routes.filter(
      ({ candidate, score }) =>
        score.excluded ||
        filterExclusionsOnRoute(cached.exclusions, candidate).length === 0
    );
    if (routes.length > 0) {
      return { ...plan, routes };
    }
  }
  return null;
}
