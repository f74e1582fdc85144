import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import type { Bounds } from '../../src/domain/apiTypes';
import { containsPoint, getViewBounds, getZoom } from './viewport';

const REGION_MARGIN = 0.4;
const ZOOM_TOLERANCE = 0.15;

export interface DrawnRegion {
  bounds: Bounds;
  zoom: number;
}

/** An area around the view. It changes when the view zooms or leaves it. */
export function useDrawnRegion(map: MapLibreMap): DrawnRegion | null {
  const [region, setRegion] = useState<DrawnRegion | null>(null);
  useEffect(() => {
    const subscription = map.on('moveend', () => {
      const newRegion = {
        bounds: getViewBounds(map, REGION_MARGIN),
        zoom: getZoom(map),
      };
      setRegion(current =>
        current && coversView(current, map) ? current : newRegion
      );
    });
    return () => subscription.unsubscribe();
  }, [map]);
  return region;
}

function coversView({ bounds, zoom }: DrawnRegion, map: MapLibreMap): boolean {
  const { west, south, east, north } = getViewBounds(map);
  return (
    Math.abs(getZoom(map) - zoom) < ZOOM_TOLERANCE &&
    containsPoint(bounds, [west, south]) &&
    containsPoint(bounds, [east, north])
  );
}
