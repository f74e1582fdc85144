import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { useAnimatedCoordinate } from '../../src/services/device/map/useAnimatedCoordinate';
import type { MapMarker } from '../../src/services/mapView';

interface PreviewMarkerProps extends MapMarker {
  map: MapLibreMap;
  zIndex: number;
  cameraDurationMs: number;
}

export function PreviewMarker({
  map,
  zIndex,
  cameraDurationMs,
  coordinate,
  isAnimated,
  anchor,
  content,
  onPress,
}: PreviewMarkerProps) {
  const [lng, lat] = useAnimatedCoordinate(
    coordinate,
    isAnimated ? cameraDurationMs : 0
  );
  const [marker] = useState(createMarker);

  useEffect(() => {
    marker.setLngLat([lng, lat]);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, lng, lat, zIndex]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(
    <div
      onClick={onPress}
      style={{
        display: 'flex',
        translate: `${anchor.x * -100}% ${anchor.y * -100}%`,
        pointerEvents: onPress ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      {content}
    </div>,
    marker.getElement()
  );
}

function createMarker(): Marker {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  return new Marker({ element, anchor: 'top-left' });
}
