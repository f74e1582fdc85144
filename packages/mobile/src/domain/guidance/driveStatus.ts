import type { LngLat } from '../apiTypes';
import { getBearingDeg, getPointAt, projectOntoLine, toLngLat } from '../geo';
import type { Drive } from './drive';
import type { GuidanceState } from './guidanceState';
import { getCurrentProgress } from './tracking';

const FAR_DISTANCE_M = 150;
// The heading spans this much road, so that a kink does not swing the camera.
const HEADING_BEHIND_M = 10;
const HEADING_AHEAD_M = 15;

export type DriveStatus =
  | 'searching'
  | 'joining'
  | 'following'
  | 'rerouting'
  | 'rerouteFailed'
  | 'arrived';

export interface VehiclePose {
  point: LngLat;
  headingDeg: number | null;
}

export function getDriveStatus({ guidance, reroute }: Drive): DriveStatus {
  if (guidance.hasArrived) {
    return 'arrived';
  }
  if (!guidance.fix) {
    return 'searching';
  }
  if (reroute || guidance.tracking.status === 'offRoute') {
    return reroute?.failure ? 'rerouteFailed' : 'rerouting';
  }
  return guidance.tracking.status === 'joining' ? 'joining' : 'following';
}

/** On the line while the last fix matches it, and otherwise the raw fix. */
export function getVehiclePose({
  route,
  tracking,
  fix,
  course,
}: GuidanceState): VehiclePose | null {
  const progress = getCurrentProgress(tracking, fix);
  if (!progress) {
    const headingDeg = course?.headingDeg ?? null;
    return fix && { point: toLngLat(fix), headingDeg };
  }
  // Whole metres keep the pose still while the vehicle is.
  const alongM = Math.round(progress.alongM);
  return {
    point: getPointAt(route.line, alongM),
    headingDeg: getBearingDeg(
      getPointAt(route.line, alongM - HEADING_BEHIND_M),
      getPointAt(route.line, alongM + HEADING_AHEAD_M)
    ),
  };
}

/** True if the route was planned from somewhere else, such as a typed start. */
export function isFarFromRoute({ route, fix }: GuidanceState): boolean {
  return (
    fix !== null &&
    projectOntoLine(route.line, toLngLat(fix)).lateralM > FAR_DISTANCE_M
  );
}
