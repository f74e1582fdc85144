import type {
  AppliedLimit,
  CandidateRoute,
  VehicleDimensions,
} from '../apiTypes';
import type { ScoredPlan, ScoredRoute } from './scoredRoute';
import { getVehicleSize, type LimitedDimension } from './vehicleFit';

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

function appliesToVehicle(
  exclusion: Exclusion,
  vehicle: VehicleDimensions
): boolean {
  return getVehicleSize(vehicle, exclusion.dimension) >= exclusion.vehicleSize;
}

/** The exclusions that close a road of `candidate` to `vehicle`. */
export function findBlockingExclusions(
  exclusions: Exclusion[],
  candidate: CandidateRoute,
  vehicle: VehicleDimensions
): Exclusion[] {
  return exclusions.filter(
    exclusion =>
      appliesToVehicle(exclusion, vehicle) &&
      candidate.segments.some(
        ({ segmentId }) => segmentId === exclusion.segmentId
      )
  );
}

/**
 * Adds the roads that the scorer blocked in `plan`. Removes an exclusion only
 * if the scorer passed its road for a vehicle to which it applied.
 */
export function updateExclusions(
  exclusions: Exclusion[],
  plan: ScoredPlan,
  vehicle: VehicleDimensions
): Exclusion[] {
  const cleared = plan.routes
    .filter(({ score }) => plan.isScorerAvailable && !score.excluded)
    .flatMap(({ candidate }) =>
      findBlockingExclusions(exclusions, candidate, vehicle)
    );
  const updated = exclusions.filter(exclusion => !cleared.includes(exclusion));
  const found = plan.routes.flatMap(route =>
    findRouteExclusions(route, vehicle)
  );
  for (const exclusion of found) {
    const isRecorded = updated.some(
      other =>
        other.segmentId === exclusion.segmentId &&
        appliesToVehicle(other, vehicle)
    );
    if (!isRecorded) {
      updated.unshift(exclusion);
    }
  }
  return updated.slice(0, MAX_EXCLUSION_COUNT);
}

/** Excludes each route of `plan` that passes a road blocked for `vehicle`. */
export function applyExclusions(
  plan: ScoredPlan,
  exclusions: Exclusion[],
  vehicle: VehicleDimensions
): ScoredPlan {
  const routes = plan.routes.map(({ candidate, score }) => {
    const [exclusion] = findBlockingExclusions(exclusions, candidate, vehicle);
    if (!exclusion || score.excluded) {
      return { candidate, score };
    }
    const limits = exclusion.limit ? [exclusion.limit] : [];
    return { candidate, score: { ...score, excluded: true, limits } };
  });
  return { ...plan, routes };
}
