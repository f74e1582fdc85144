import polyline from '@mapbox/polyline';

import type { LngLat } from '../../domain/apiTypes';

const PRECISION = 6;

export function decodePolyline(encoded: string): LngLat[] {
  return polyline.decode(encoded, PRECISION).map(([lat, lng]) => [lng, lat]);
}

export function encodePolyline(points: LngLat[]): string {
  return polyline.encode(
    points.map(([lng, lat]) => [lat, lng]),
    PRECISION
  );
}
