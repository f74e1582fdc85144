import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import { fetchBaseMap } from '../devApi';
import { BASE_SOURCE_ID, setFeatures } from './sources';
import type { DrawnRegion } from './useDrawnRegion';

/** Loads the streets, buildings and labels of `region` from the dev server. */
export function BaseMap({
  map,
  region,
}: {
  map: MapLibreMap;
  region: DrawnRegion;
}) {
  const [loadedRegion, setLoadedRegion] = useState<DrawnRegion | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void fetchBaseMap(region.bounds, Math.round(region.zoom))
      .then(({ features }) => {
        if (isCurrent) {
          setFeatures(map, BASE_SOURCE_ID, features);
        }
      })
      .catch((error: unknown) =>
        console.warn('POST /dev/base-map failed', error)
      )
      .finally(() => isCurrent && setLoadedRegion(region));
    return () => {
      isCurrent = false;
    };
  }, [map, region]);

  return loadedRegion !== region && <div data-drawing />;
}
