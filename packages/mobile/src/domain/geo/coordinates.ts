import type { Bounds, LngLat, Position } from '../apiTypes';

export function toLngLat({ lat, lng }: Position): LngLat {
  return [lng, lat];
}

export function toPosition([lng, lat]: LngLat): Position {
  return { lat, lng };
}

/** The smallest box that holds `points`, which must not be empty. */
export function getBounds(points: LngLat[]): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const [lng, lat] of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getCenter({ west, south, east, north }: Bounds): LngLat {
  return [(west + east) / 2, (south + north) / 2];
}
