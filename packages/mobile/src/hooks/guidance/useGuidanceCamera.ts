import { useMemo, useState } from 'react';

import { clamp } from '../../domain/clamp';
import { getBounds, sliceLine, toLngLat } from '../../domain/geo';
import type { Drive } from '../../domain/guidance/drive';
import { getVehiclePose } from '../../domain/guidance/driveStatus';
import type { GuidanceState } from '../../domain/guidance/guidanceState';
import { getWalk, type Itinerary } from '../../domain/guidance/itinerary';
import { getPlannedSpeedMps } from '../../domain/guidance/maneuvers';
import { getAlongM } from '../../domain/guidance/tracking';
import type { MapCamera } from '../../services/mapView';

const PITCH_DEG = 50;
const MAX_ZOOM = 18.2;
const MIN_ZOOM = 16;
const ZOOM_PER_MPS = 0.08;
const ARRIVAL_APPROACH_M = 200;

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
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  // The map moves only for a new camera object, which recentring also makes.
  const camera = useMemo(
    () =>
      guidance.hasArrived
        ? getArrivalCamera(guidance, itinerary)
        : (frozenCamera ?? getFollowingCamera(guidance)),
    [guidance, itinerary, frozenCamera]
  );
  return {
    camera,
    isFollowing: frozenCamera === null,
    stopFollowing: () =>
      setFrozenCamera(guidance.hasArrived ? frozenCamera : camera),
    recenter: () => setFrozenCamera(null),
  };
}

function getFollowingCamera(guidance: GuidanceState): MapCamera {
  const pose = getVehiclePose(guidance);
  // The planned speed changes once per step, so the zoom does not pump.
  const speedMps = getPlannedSpeedMps(
    guidance.route,
    getAlongM(guidance.tracking)
  );
  return {
    kind: 'center',
    center: pose?.point ?? guidance.route.line.points[0],
    zoom: clamp(MAX_ZOOM - ZOOM_PER_MPS * speedMps, MIN_ZOOM, MAX_ZOOM),
    headingDeg: pose?.headingDeg ?? 0,
    pitchDeg: PITCH_DEG,
  };
}

function getArrivalCamera(
  { route: { line } }: GuidanceState,
  itinerary: Itinerary
): MapCamera {
  const points = [
    ...sliceLine(line, line.lengthM - ARRIVAL_APPROACH_M, line.lengthM),
    ...(getWalk(itinerary)?.walkGeometry ?? []),
    toLngLat(itinerary.destination),
  ];
  return { kind: 'bounds', bounds: getBounds(points) };
}
