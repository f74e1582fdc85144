import { Platform } from 'react-native';
import type { Camera, default as MapView } from 'react-native-maps';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Bounds } from '../../../domain/apiTypes';
import { getCenter, RADIANS_PER_DEGREE } from '../../../domain/geo';
import type { MapCamera, MapPadding } from '../../mapView';
import { toLatLng } from './latLng';
import { getMetresPerPoint } from './mapScale';

const MAPKIT_FIELD_OF_VIEW_DEG = 30;
const INITIAL_BOUNDS_ZOOM = 14;

type CenterCamera = Extract<MapCamera, { kind: 'center' }>;

export function moveCamera(
  map: MapView,
  camera: MapCamera,
  mapHeight: number,
  durationMs: number
): void {
  if (camera.kind === 'bounds') {
    const { west, south, east, north } = camera.bounds;
    // The map's own padding applies here, so edgePadding would double it.
    map.fitToCoordinates([toLatLng([west, south]), toLatLng([east, north])], {
      animated: durationMs > 0,
    });
  } else if (durationMs > 0) {
    map.animateCamera(toNativeCamera(camera, mapHeight), {
      duration: durationMs,
    });
  } else {
    // animateCamera treats a duration of 0 as 500 ms.
    map.setCamera(toNativeCamera(camera, mapHeight));
  }
}

export async function readBounds(map: MapView): Promise<Bounds> {
  const { southWest, northEast } = await map.getMapBoundaries();
  return {
    west: southWest.longitude,
    south: southWest.latitude,
    east: northEast.longitude,
    north: northEast.latitude,
  };
}

/** Starts the map near `camera`, so that it does not first show the globe. */
export function buildInitialCamera(
  camera: MapCamera,
  mapHeight: number
): Camera {
  if (camera.kind === 'center') {
    return toNativeCamera(camera, mapHeight);
  }
  return toNativeCamera(
    {
      kind: 'center',
      center: getCenter(camera.bounds),
      zoom: INITIAL_BOUNDS_ZOOM,
    },
    mapHeight
  );
}

/** On iOS the padding becomes layout margins, to which UIKit adds `insets`. */
export function toNativePadding(
  padding: MapPadding,
  insets: EdgeInsets
): MapPadding {
  if (Platform.OS !== 'ios') {
    return padding;
  }
  return {
    ...padding,
    top: Math.max(0, padding.top - insets.top),
    bottom: Math.max(0, padding.bottom - insets.bottom),
  };
}

/** Google Maps reads `zoom`, and MapKit reads `altitude`. */
function toNativeCamera(
  { center, zoom, headingDeg = 0, pitchDeg = 0 }: CenterCamera,
  mapHeight: number
): Camera {
  const viewHeightM = mapHeight * getMetresPerPoint(zoom, center[1]);
  const halfAngle = (MAPKIT_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE;
  const distanceM = viewHeightM / 2 / Math.tan(halfAngle);
  return {
    center: toLatLng(center),
    heading: headingDeg,
    pitch: pitchDeg,
    zoom,
    altitude: distanceM * Math.cos(pitchDeg * RADIANS_PER_DEGREE),
  };
}
