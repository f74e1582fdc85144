import { getDistanceM, getPointAt, toLngLat } from '../geo';
import type { LocationFix } from '../locationFix';
import { isStationary } from './fixQuality';
import type { GuidanceRoute } from './guidanceRoute';
import { getAlongM, type Tracking } from './tracking';

const ARRIVAL_DISTANCE_M = 20;
const STATIONARY_ARRIVAL_DISTANCE_M = 40;
/** Leaving the route this near its end is turning in to park. */
const PARKING_DISTANCE_M = 80;
/** A stop this long beside the end, on an unknown leg, is on the last leg. */
const AMBIGUOUS_STOP_MS = 10_000;

export function detectArrival(
  { line }: GuidanceRoute,
  tracking: Tracking,
  fix: LocationFix
): boolean {
  if (tracking.status === 'joining') {
    return false;
  }
  const remainingM = line.lengthM - getAlongM(tracking);
  const directM = getDistanceM(toLngLat(fix), getPointAt(line, line.lengthM));
  if (tracking.status === 'offRoute') {
    const isParking = Math.max(remainingM, directM) <= PARKING_DISTANCE_M;
    // With no new route, the driver may reach the end by other roads.
    return isParking || (isStationary(fix) && directM <= ARRIVAL_DISTANCE_M);
  }
  const { ambiguousSinceMs = Infinity } = tracking;
  const isLongAmbiguousStop =
    fix.timestampMs - ambiguousSinceMs >= AMBIGUOUS_STOP_MS;
  const distanceM = isLongAmbiguousStop ? directM : remainingM;
  return isStationary(fix)
    ? distanceM <= STATIONARY_ARRIVAL_DISTANCE_M
    : distanceM <= ARRIVAL_DISTANCE_M;
}
