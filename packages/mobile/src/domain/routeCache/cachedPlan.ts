import type { Position, RoutePlan, VehicleDimensions } from '../apiTypes';
import { getDistanceM, toLngLat } from '../geo';
import {
  applyExclusions,
  findBlockingExclusions,
  type Exclusion,
} from '../routes/exclusions';
import { attachScores } from '../routes/fallbackScore';
import type { ScoredPlan } from '../routes/scoredRoute';
import { isNoLargerThan } from '../routes/vehicleFit';
import { haveSameDimensions } from '../vehicles/vehicle';
import { joinCandidate } from './joinCandidate';

const SAME_ORIGIN_DISTANCE_M = 50;

export interface TripRequest {
  origin: Position;
  vehicle: VehicleDimensions;
}

/** The last plan to one destination for one vehicle. */
export interface CachedPlan extends TripRequest {
  plan: RoutePlan;
}

export function createCachedPlan(
  { origin, vehicle }: TripRequest,
  plan: ScoredPlan
): CachedPlan {
  return {
    origin,
    vehicle,
    plan: { ...plan, candidates: plan.routes.map(route => route.candidate) },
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

/** The plans that fit `vehicle`, its own before those of larger vehicles. */
export function selectUsablePlans(
  cachedPlans: CachedPlan[],
  vehicle: VehicleDimensions
): CachedPlan[] {
  const getRank = (cached: CachedPlan) =>
    haveSameDimensions(cached.vehicle, vehicle) ? 0 : 1;
  return cachedPlans
    .filter(cached => isNoLargerThan(vehicle, cached.vehicle))
    .sort((a, b) => getRank(a) - getRank(b));
}

/**
 * Returns the first of `cachedPlans`, all to one destination, that is safe for
 * the request. Every road of the result is unknown.
 */
export function restorePlan(
  cachedPlans: CachedPlan[],
  exclusions: Exclusion[],
  { origin, vehicle }: TripRequest,
  departInstruction: string
): ScoredPlan | null {
  for (const cached of selectUsablePlans(cachedPlans, vehicle)) {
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
        findBlockingExclusions(exclusions, candidate, cached.vehicle).length ===
          0
    );
    if (routes.length > 0) {
      return { ...plan, routes };
    }
  }
  return null;
}
