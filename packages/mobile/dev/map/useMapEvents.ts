import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import type { LngLat } from '../../src/domain/apiTypes';
import type { MapViewProps } from '../../src/services/mapView';
import { getViewBounds } from './viewport';

const LONG_PRESS_MS = 500;

type MapHandlers = Pick<
  MapViewProps,
  'onLongPress' | 'onUserPan' | 'onViewportChange'
>;

export function useMapEvents(map: MapLibreMap, handlers: MapHandlers): void {
  const reportLongPress = useEffectEvent((coordinate: LngLat) =>
    handlers.onLongPress?.(coordinate)
  );
  const reportPan = useEffectEvent(() => handlers.onUserPan?.());
  const reportViewport = useEffectEvent(() =>
    handlers.onViewportChange?.(getViewBounds(map))
  );

  useEffect(() => {
    let pressTimer: number | undefined;
    const cancelPress = () => window.clearTimeout(pressTimer);
    const startPress = ({ lngLat }: Pick<MapMouseEvent, 'lngLat'>) => {
      cancelPress();
      pressTimer = window.setTimeout(
        () => reportLongPress(lngLat.toArray()),
        LONG_PRESS_MS
      );
    };
    const subscriptions = [
      map.on('mousedown', startPress),
      map.on('touchstart', startPress),
      map.on('mouseup', cancelPress),
      map.on('touchend', cancelPress),
      map.on('touchcancel', cancelPress),
      map.on('movestart', ({ originalEvent }) => {
        if (originalEvent) {
          cancelPress();
          reportPan();
        }
      }),
      map.on('moveend', () => reportViewport()),
    ];
    return () => {
      cancelPress();
      subscriptions.forEach(subscription => subscription.unsubscribe());
    };
  }, [map]);
}
