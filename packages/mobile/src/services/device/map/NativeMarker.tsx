import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker as MarkerHandle } from 'react-native-maps';

import type { MapMarker } from '../../mapView';
import { toLatLng } from './latLng';

export function NativeMarker({
  coordinate,
  anchor,
  content,
  onPress,
  zIndex,
}: MapMarker & { zIndex: number }) {
  const markerRef = useRef<MarkerHandle>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  // Android shows a bitmap of the content, and renews it only on a new layout.
  useEffect(() => {
    if (Platform.OS === 'android') {
      markerRef.current?.redraw();
    }
  }, [content, size]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(coordinate)}
      // Google Maps reads `anchor`, and MapKit reads `centerOffset`.
      anchor={anchor}
      centerOffset={{
        x: (0.5 - anchor.x) * size.width,
        y: (0.5 - anchor.y) * size.height,
      }}
      zIndex={zIndex}
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        {content}
      </View>
    </Marker>
  );
}
