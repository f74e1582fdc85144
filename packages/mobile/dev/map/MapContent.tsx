import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import { useCameraSync } from '../../src/services/device/map/useCameraSync';
import type { MapViewProps } from '../../src/services/mapView';
import { BaseMap } from './BaseMap';
import { buildAreaFeature, buildLineFeatures } from './overlayFeatures';
import { PreviewMarker } from './PreviewMarker';
import { AREA_SOURCE_ID, LINE_SOURCE_ID, setFeatures } from './sources';
import { useDrawnRegion } from './useDrawnRegion';
import { useMapEvents } from './useMapEvents';
import { moveCamera } from './viewport';

/** Keeps a loaded `map` in step with the MapView props. */
export function MapContent({
  map,
  ...props
}: MapViewProps & { map: MapLibreMap }) {
  const { lines, areas, markers } = props;

  // These two hooks subscribe before useCameraSync makes its first move.
  const region = useDrawnRegion(map);
  useMapEvents(map, { ...props, onUserPan: handleUserPan });
  const releaseCamera = useCameraSync(props, true, durationMs =>
    moveCamera(map, props, durationMs)
  );

  function handleUserPan() {
    releaseCamera();
    props.onUserPan?.();
  }

  useEffect(() => {
    if (region) {
      setFeatures(map, LINE_SOURCE_ID, buildLineFeatures(lines, region));
    }
  }, [map, lines, region]);

  useEffect(() => {
    setFeatures(map, AREA_SOURCE_ID, areas?.map(buildAreaFeature) ?? []);
  }, [map, areas]);

  return (
    <>
      {region && <BaseMap map={map} region={region} />}
      {markers.map((marker, index) => (
        <PreviewMarker key={marker.id} {...marker} map={map} zIndex={index} />
      ))}
    </>
  );
}
