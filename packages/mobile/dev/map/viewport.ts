import type { Map as MapLibreMap } from 'maplibre-gl';

import type { Bounds, LngLat } from '../../src/domain/apiTypes';
import { clampPadding } from '../../src/services/device/map/clampPadding';
import type { MapViewProps } from '../../src/services/mapView';

/** MapLibre counts zoom in 512-point tiles, and the app in 256-point tiles. */
const ZOOM_OFFSET = 1;

export function getZoom(map: MapLibreMap): number {
  return map.getZoom() + ZOOM_OFFSET;
}

/** The visible bounds, grown on each side by `margin` times their size. */
export function getViewBounds(map: MapLibreMap, margin = 0): Bounds {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const lngMargin = (east - west) * margin;
  const latMargin = (north - south) * margin;
  return {
    west: Math.max(west - lngMargin, -180),
    south: Math.max(south - latMargin, -90),
    east: Math.min(east + lngMargin, 180),
    north: Math.min(north + latMargin, 90),
  };
}

export function containsPoint(bounds: Bounds, [lng, lat]: LngLat): boolean {
  return (
    lng >= bounds.west &&
    lng <= bounds.east &&
    lat >= bounds.south &&
    lat <= bounds.north
  );
}

export function moveCamera(
  map: MapLibreMap,
  { camera, ...props }: MapViewProps,
  duration: number
): void {
  const padding = clampPadding(props.padding, innerHeight);
  if (camera.kind === 'bounds') {
    const { west, south, east, north } = camera.bounds;
    const options = { padding, duration, pitch: 0, maxZoom: 17, linear: true };
    map.fitBounds([west, south, east, north], options);
    return;
  }
  const isFollowing = camera.headingDeg !== undefined;
  map.easeTo({
    center: camera.center,
    zoom: camera.zoom - ZOOM_OFFSET,
    bearing: camera.headingDeg ?? 0,
    pitch: camera.pitchDeg ?? 0,
    offset: [
      (padding.left - padding.right) / 2,
      (padding.top - padding.bottom) / 2,
    ],
    duration,
    // Consecutive moves join smoothly only at a constant speed.
    ...(isFollowing && { easing: (progress: number) => progress }),
  });
}
