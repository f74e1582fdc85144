import { getDistanceM, toLngLat } from '../geo';
import type { LocationFix } from '../locationFix';
import { isStationary } from './fixQuality';
import type { GuidanceRoute } from './guidanceRoute';
import { getAlongM, type Tracking } from './tracking';

const ARRIVAL_DISTANCE_M = 20;
const STATIONARY_ARRIVAL_DISTANCE_M = 40;
/** Leaving the route this near its end is turning in to park. */
const PARKING_DISTANCE_M = 80;

export function detectArrival(
  { line, maneuvers }: GuidanceRoute,
  tracking: Tracking,
  fix: LocationFix
): boolean {
  const remainingM = line.lengthM - getAlongM(tracking);
  switch (tracking.status) {
    case 'joining':
      return false;
    case 'onRoute':
      return isStationary(fix)
        ? remainingM <= STATIONARY_ARRIVAL_DISTANCE_M
        : remainingM <= ARRIVAL_DISTANCE_M;
    case 'offRoute': {
      const endPoint = maneuvers[maneuvers.length - 1].location;
      const directM = getDistanceM(toLngLat(fix), endPoint);
      return Math.max(remainingM, directM) <= PARKING_DISTANCE_M;
    }
  }
}
