import { useMemo, useState } from 'react';

import { useCoverage } from '../../context/CoverageContext';
import { useLocation } from '../../context/LocationContext';
import type { Position } from '../../domain/apiTypes';
import { toLngLat } from '../../domain/geo';
import type { MapCamera } from '../../services/mapView';
import { useRecentPlaces } from './useRecentPlaces';

const TOWN_ZOOM = 15.5;

export const SICILY_BOUNDS = {
  west: 12.4,
  south: 36.6,
  east: 15.7,
  north: 38.3,
};

interface CameraTarget {
  position: Position;
  /** A provisional target gives way to the first location fix. */
  isProvisional?: boolean;
}

/**
 * Centres on the first fix or, with no location, on the last destination or a
 * covered town. Later fixes do not move the map.
 */
export function useHomeCamera(
  areaRequest: { areaName?: string } | undefined
): [camera: MapCamera, centerOn: (position: Position) => void] {
  const { fix, error } = useLocation();
  const { areas } = useCoverage();
  const { recentPlaces } = useRecentPlaces();
  const [target, setTarget] = useState<CameraTarget | null>(null);
  const [shownRequest, setShownRequest] = useState<typeof areaRequest>();

  const requestedArea = areas.find(
    ({ name }) => name === areaRequest?.areaName
  );
  const fallback =
    recentPlaces.at(0) ?? areas.find(area => area.hasData)?.center;
  if (requestedArea && areaRequest !== shownRequest) {
    setShownRequest(areaRequest);
    setTarget({ position: requestedArea.center });
  } else if (fix && (!target || target.isProvisional)) {
    setTarget({ position: fix });
  } else if (error && fallback && !target) {
    setTarget({ position: fallback, isProvisional: true });
  }

  const camera = useMemo<MapCamera>(
    () =>
      target
        ? { kind: 'center', center: toLngLat(target.position), zoom: TOWN_ZOOM }
        : { kind: 'bounds', bounds: SICILY_BOUNDS },
    [target]
  );
  return [camera, position => setTarget({ position })];
}
