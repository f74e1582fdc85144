import type { LngLat } from '../apiTypes';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export type OffsetM = [eastM: number, northM: number];

/** The great-circle distance. */
export function getDistanceM(from: LngLat, to: LngLat): number {
  const lngSine = Math.sin(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2);
  const latSine = Math.sin(((to[1] - from[1]) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 + getLngScale(from) * getLngScale(to) * lngSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** `to` in the plane tangent at `from`. Accurate over a few kilometres. */
export function getOffsetM(from: LngLat, to: LngLat): OffsetM {
  return [
    (to[0] - from[0]) * METRES_PER_DEGREE * getLngScale(from),
    (to[1] - from[1]) * METRES_PER_DEGREE,
  ];
}

/** The inverse of `getOffsetM`. */
export function addOffset(from: LngLat, [eastM, northM]: OffsetM): LngLat {
  return [
    from[0] + eastM / (METRES_PER_DEGREE * getLngScale(from)),
    from[1] + northM / METRES_PER_DEGREE,
  ];
}

export function movePoint(
  from: LngLat,
  bearingDeg: number,
  distanceM: number
): LngLat {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return addOffset(from, [
    distanceM * Math.sin(bearingRad),
    distanceM * Math.cos(bearingRad),
  ]);
}

/** Clockwise from north, in [0, 360). */
export function getBearingDeg(from: LngLat, to: LngLat): number {
  const [eastM, northM] = getOffsetM(from, to);
  return normalizeBearing(Math.atan2(eastM, northM) / RADIANS_PER_DEGREE);
}

/** Wraps any angle into [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** The smaller angle between two bearings, in [0, 180]. */
export function getAngleBetweenDeg(
  firstDeg: number,
  secondDeg: number
): number {
  return Math.abs(normalizeBearing(secondDeg - firstDeg + 180) - 180);
}

function getLngScale([, lat]: LngLat): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}
