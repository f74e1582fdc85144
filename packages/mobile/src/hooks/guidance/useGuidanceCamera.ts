import { useMemo, useState } from 'react';

import { getBounds, sliceLine, toLngLat } from '../../domain/geo';
import type { Drive } from '../../domain/guidance/drive';
import { getVehiclePose } from '../../domain/guidance/driveStatus';
import type { GuidanceRoute } from '../../domain/guidance/guidanceRoute';
import type { GuidanceState } from '../../domain/guidance/guidanceState';
import { getWalk, type Itinerary } from '../../domain/guidance/itinerary';
import { getPlannedSpeedMps } from '../../domain/guidance/maneuvers';
import { getAlongM } from '../../domain/guidance/tracking';
import type { MapCamera } from '../../services/mapView';

const PITCH_DEG = 50;
const MAX_ZOOM = 18.2;
const MIN_ZOOM = 16;
const OFF_ROUTE_ZOOM = 17;
const ZOOM_PER_MPS = 0.08;
const ARRIVAL_APPROACH_M = 120;

export interface GuidanceCamera {
  camera: MapCamera;
  isFollowing: boolean;
  stopFollowing: () => void;
  recenter: () => void;
}

export function useGuidanceCamera({
  guidance,
  itinerary,
}: Drive): GuidanceCamera {
  const { route, hasArrived } = guidance;
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  const drivingCamera = useDrivingCamera(guidance, frozenCamera);
  const arrivalCamera = useMemo(
    () => getArrivalCamera(route, itinerary),
    [route, itinerary]
  );
  return {
    camera: hasArrived ? arrivalCamera : drivingCamera,
    isFollowing: frozenCamera === null,
    stopFollowing: () => setFrozenCamera(drivingCamera),
    recenter: () => setFrozenCamera(null),
  };
}

/** The map animates for each new object, so a standing vehicle makes none. */
function useDrivingCamera(
  guidance: GuidanceState,
  frozenCamera: MapCamera | null
): MapCamera {
  const pose = getVehiclePose(guidance);
  const [lng, lat] = pose?.point ?? guidance.route.line.points[0];
  const headingDeg = pose?.headingDeg ?? 0;
  const zoom = getZoom(guidance);
  return useMemo(
    () =>
      frozenCamera ?? {
        kind: 'center',
        center: [lng, lat],
        zoom,
        headingDeg,
        pitchDeg: PITCH_DEG,
      },
    [frozenCamera, lng, lat, zoom, headingDeg]
  );
}

/** Off the route, the view widens to show the way back. */
function getZoom({ route, tracking }: GuidanceState): number {
  if (tracking.status === 'offRoute') {
    return OFF_ROUTE_ZOOM;
  }
  // The planned speed changes once per step, so the zoom does not oscillate.
  const speedMps = getPlannedSpeedMps(route, getAlongM(tracking));
  return Math.max(MIN_ZOOM, MAX_ZOOM - ZOOM_PER_MPS * speedMps);
}

function getArrivalCamera(
  { line }: GuidanceRoute,
  itinerary: Itinerary
): MapCamera {
  const points = [
    ...sliceLine(line, line.lengthM - ARRIVAL_APPROACH_M, line.lengthM),
    ...(getWalk(itinerary)?.walkGeometry ?? []),
    toLngLat(itinerary.destination),
  ];
  return { kind: 'bounds', bounds: getBounds(points) };
}
