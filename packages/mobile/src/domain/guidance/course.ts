import type { LngLat } from '../apiTypes';
import { getBearingDeg, getDistanceM, toLngLat } from '../geo';
import type { LocationFix } from '../locationFix';
import { getPositionErrorM, getReliableHeadingDeg } from './fixQuality';

/** In multiples of the position error. */
const MIN_DISPLACEMENT_FACTOR = 4;

/** The direction of travel. It outlasts a stop, unlike a fix's heading. */
export interface Course {
  headingDeg: number | null;
  /** Where `headingDeg` was last updated. */
  point: LngLat;
}

/** Derives the heading from displacement when the device reports none. */
export function updateCourse(course: Course | null, fix: LocationFix): Course {
  const point = toLngLat(fix);
  const headingDeg = getReliableHeadingDeg(fix);
  if (!course || headingDeg !== null) {
    return { headingDeg, point };
  }
  const minDisplacementM = MIN_DISPLACEMENT_FACTOR * getPositionErrorM(fix);
  return getDistanceM(course.point, point) < minDisplacementM
    ? course
    : { headingDeg: getBearingDeg(course.point, point), point };
}
