import type { Map as MapLibreMap } from 'maplibre-gl';
import { useCallback, useState } from 'react';
import { useColorScheme } from 'react-native';

import type { MapViewProps } from '../../src/services/mapView';
import { createMap } from './createMap';
import { MapContent } from './MapContent';
import { MAP_PALETTES } from './palettes';
import './previewMap.css';

/** The browser's MapView. It needs no token and no internet connection. */
export function PreviewMap(props: MapViewProps) {
  const palette = MAP_PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const map = createMap(container, palette);
      map.on('style.load', () => setLoadedMap(map));
      return () => {
        setLoadedMap(null);
        map.remove();
      };
    },
    [palette]
  );

  return (
    <div className="preview-map" style={{ background: palette.land }}>
      <div ref={attachMap} data-testid="map" style={{ height: '100%' }} />
      {loadedMap && <MapContent {...props} map={loadedMap} />}
      <small
        style={{ bottom: props.padding.bottom, color: palette.streetLabel }}
      >
        © OpenStreetMap
      </small>
    </div>
  );
}
