import { RADIANS_PER_DEGREE } from '../../../domain/geo';

const EQUATOR_LENGTH_M = 40_075_017;
const TILE_SIZE_POINTS = 256;

/** The Web Mercator scale at latitude `lat`. */
export function getMetresPerPoint(zoom: number, lat: number): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (TILE_SIZE_POINTS * 2 ** zoom);
}
