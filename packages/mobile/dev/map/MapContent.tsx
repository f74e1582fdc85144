import type { Feature } from 'geojson';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import { useCameraSync } from '../../src/services/device/map/useCameraSync';
import type { MapViewProps } from '../../src/services/mapView';
import { BaseMap } from './BaseMap';
import { STREET_LABEL_LAYER_ID } from './labelLayers';
import { LINE_LAYER_ID } from './mapStyle';
import {
  buildAreaFeature,
  buildCalloutFeature,
  buildLineFeatures,
} from './overlayFeatures';
import { PreviewMarker } from './PreviewMarker';
import {
  AREA_SOURCE_ID,
  CALLOUT_SOURCE_ID,
  LINE_SOURCE_ID,
  setFeatures,
} from './sources';
import { useDrawnRegion } from './useDrawnRegion';
import { useMapEvents } from './useMapEvents';
import { moveCamera } from './viewport';

const ROUTE_MIN_WIDTH = 9;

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

  // Street labels lie above the thin road overlay, but below a route.
  const hasRoute = lines.some(({ width }) => width >= ROUTE_MIN_WIDTH);
  useEffect(() => {
    if (hasRoute) {
      map.moveLayer(STREET_LABEL_LAYER_ID, LINE_LAYER_ID);
    } else {
      map.moveLayer(LINE_LAYER_ID, STREET_LABEL_LAYER_ID);
    }
  }, [map, hasRoute]);

  // Compared by value, because `markers` is a new array at every location fix.
  const calloutsJson = JSON.stringify(
    markers.filter(({ onPress }) => onPress).map(buildCalloutFeature)
  );
  useEffect(() => {
    setFeatures(map, CALLOUT_SOURCE_ID, JSON.parse(calloutsJson) as Feature[]);
  }, [map, calloutsJson]);

  return (
    <>
      {region && <BaseMap map={map} region={region} />}
      {markers.map((marker, index) => (
        <PreviewMarker
          key={marker.id}
          {...marker}
          map={map}
          zIndex={index}
          cameraDurationMs={props.cameraDurationMs}
        />
      ))}
    </>
  );
}
