import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker as MarkerHandle } from 'react-native-maps';

import type { MapMarker } from '../../mapView';
import { toLatLng } from './latLng';
import { useAnimatedCoordinate } from './useAnimatedCoordinate';

interface NativeMarkerProps extends MapMarker {
  zIndex: number;
  cameraDurationMs: number;
}

export function NativeMarker({
  coordinate,
  anchor,
  content,
  onPress,
  isAnimated,
  zIndex,
  cameraDurationMs,
}: NativeMarkerProps) {
  const drawnCoordinate = useAnimatedCoordinate(
    coordinate,
    isAnimated ? cameraDurationMs : 0
  );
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
      coordinate={toLatLng(drawnCoordinate)}
      // Google Maps reads `anchor`, and MapKit reads `centerOffset`.
      anchor={anchor}
      centerOffset={{
        x: (0.5 - anchor.x) * size.width,
        y: (0.5 - anchor.y) * size.height,
      }}
      zIndex={zIndex}
      // Otherwise Android redraws a moving marker's bitmap continuously.
      tracksViewChanges={false}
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
