import type {
  AppliedLimit,
  CandidateRoute,
  VehicleDimensions,
} from '../apiTypes';
import type { ScoredPlan, ScoredRoute } from '../routes/scoredRoute';
import { getVehicleSize, type LimitedDimension } from '../routes/vehicleFit';

const MAX_EXCLUSION_COUNT = 200;

/** A road that the scorer found blocked, kept for when it is unavailable. */
export interface Exclusion {
  /** The id in the candidate's own segments. */
  segmentId: string;
  dimension: LimitedDimension;
  /** The excluded vehicle's `dimension`, in metres or tonnes. */
  vehicleSize: number;
  limit: AppliedLimit | null;
}

function findRouteExclusions(
  { candidate, score }: ScoredRoute,
  vehicle: VehicleDimensions
): Exclusion[] {
  return score.segments.flatMap(({ segmentId, fromIdx, legalBlock }) => {
    if (legalBlock === null) {
      return [];
    }
    const ownSegment = candidate.segments.find(({ toIdx }) => toIdx > fromIdx);
    const limit = score.limits.find(
      entry => entry.segmentId === segmentId && entry.status === 'exceeded'
    );
    return {
      segmentId: ownSegment?.segmentId ?? segmentId,
      dimension: legalBlock,
      vehicleSize: getVehicleSize(vehicle, legalBlock),
      limit: limit ?? null,
    };
  });
}

export function filterExclusionsOnRoute(
  exclusions: Exclusion[],
  candidate: CandidateRoute
): Exclusion[] {
  return exclusions.filter(exclusion =>
    candidate.segments.some(
      ({ segmentId }) => segmentId === exclusion.segmentId
    )
  );
}

function bindsVehicle(
  exclusion: Exclusion,
  vehicle: VehicleDimensions
): boolean {
  return getVehicleSize(vehicle, exclusion.dimension) >= exclusion.vehicleSize;
}

/** Only a new score of the same road replaces an earlier exclusion. */
export function updateExclusions(
  exclusions: Exclusion[],
  plan: ScoredPlan,
  vehicle: VehicleDimensions
): Exclusion[] {
  const rescoredRoutes = plan.isScorerAvailable ? plan.routes : [];
  const replacedExclusions = rescoredRoutes.flatMap(({ candidate }) =>
    filterExclusionsOnRoute(exclusions, candidate)
  );
  return [
    ...plan.routes.flatMap(route => findRouteExclusions(route, vehicle)),
    ...exclusions.filter(exclusion => !replacedExclusions.includes(exclusion)),
  ].slice(0, MAX_EXCLUSION_COUNT);
}

/** Excludes each route of `plan` that passes a road blocked for `vehicle`. */
export function applyExclusions(
  plan: ScoredPlan,
  exclusions: Exclusion[],
  vehicle: VehicleDimensions
): ScoredPlan {
  const bindingExclusions = exclusions.filter(exclusion =>
    bindsVehicle(exclusion, vehicle)
  );
  const routes = plan.routes.map(({ candidate, score }) => {
    const [exclusion] = filterExclusionsOnRoute(bindingExclusions, candidate);
    if (!exclusion) {
      return { candidate, score };
    }
    const limits = exclusion.limit ? [exclusion.limit] : [];
    return { candidate, score: { ...score, excluded: true, limits } };
  });
  return { ...plan, routes };
}
