import { useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Polygon, UrlTile } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '../../mapView';
import { clampPadding } from './clampPadding';
import { toLatLng } from './latLng';
import { MapAttribution } from './MapAttribution';
import { MapLines } from './MapLines';
import {
  buildInitialCamera,
  moveCamera,
  readBounds,
  toNativePadding,
} from './nativeCamera';
import { NativeMarker } from './NativeMarker';
import { useCameraSync } from './useCameraSync';

const TILE_SIZE_PIXELS = 512;
const FIRST_MARKER_Z_INDEX = 10_000;

interface NativeMapProps extends MapViewProps {
  /** Null shows the platform's own base map. */
  tileUrl: string | null;
}

export function NativeMap({ tileUrl, ...props }: NativeMapProps) {
  const { camera, lines, areas, markers, onViewportChange } = props;
  const mapRef = useRef<MapView>(null);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const padding = clampPadding(props.padding, height);
  const [initialCamera] = useState(() => buildInitialCamera(camera, height));
  const [isReady, setIsReady] = useState(false);
  // Google Maps throws if it is asked to fit bounds before it has a size.
  const [hasLayout, setHasLayout] = useState(false);

  function reportViewport() {
    if (onViewportChange && mapRef.current) {
      // The call rejects if the map unmounts before it answers.
      readBounds(mapRef.current).then(onViewportChange, () => {});
    }
  }

  const releaseCamera = useCameraSync(
    props,
    isReady && hasLayout,
    durationMs => {
      if (mapRef.current) {
        moveCamera(mapRef.current, camera, height, durationMs);
      }
      // MapKit reports no region change for a move before its first render.
      if (durationMs === 0) {
        reportViewport();
      }
    }
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        testID="map"
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        mapPadding={toNativePadding(padding, insets)}
        mapType={tileUrl && Platform.OS === 'android' ? 'none' : 'standard'}
        moveOnMarkerPress={false}
        showsCompass={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onLayout={() => setHasLayout(true)}
        onRegionChangeComplete={reportViewport}
        onPanDrag={() => {
          releaseCamera();
          props.onUserPan?.();
        }}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          props.onLongPress?.([coordinate.longitude, coordinate.latitude])
        }
      >
        {tileUrl && (
          <UrlTile
            urlTemplate={tileUrl}
            tileSize={TILE_SIZE_PIXELS}
            shouldReplaceMapContent={Platform.OS === 'ios'}
            zIndex={-1}
          />
        )}
        {areas?.map(({ id, outline, fillColor, strokeColor }) => (
          <Polygon
            key={id}
            coordinates={outline.map(toLatLng)}
            fillColor={fillColor}
            strokeColor={strokeColor}
          />
        ))}
        <MapLines lines={lines} />
        {markers.map((marker, index) => (
          <NativeMarker
            key={marker.id}
            {...marker}
            zIndex={FIRST_MARKER_Z_INDEX + index}
            cameraDurationMs={props.cameraDurationMs}
          />
        ))}
      </MapView>
      <MapAttribution hasMapboxTiles={tileUrl !== null} padding={padding} />
    </View>
  );
}
