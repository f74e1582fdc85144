import polyline from '@mapbox/polyline';

import type { LngLat } from '../../domain/apiTypes';

const PRECISION = 6;

/** Indexes `pair`: destructuring would create an iterator for every point. */
function swapAxes(pair: [number, number]): [number, number] {
  return [pair[1], pair[0]];
}

export function decodePolyline(encoded: string): LngLat[] {
  return polyline.decode(encoded, PRECISION).map(swapAxes);
}

export function encodePolyline(points: LngLat[]): string {
  return polyline.encode(points.map(swapAxes), PRECISION);
}
