import { memo, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline, type MapPolylineProps } from 'react-native-maps';

import type { MapLine } from '../../mapView';
import { toLatLng } from './latLng';

export const MapLines = memo(function MapLines({
  lines,
}: {
  lines: MapLine[];
}) {
  // MapKit ignores zIndex and stacks lines in the order of their last update,
  // so new lines remount them all.
  const [mounted, setMounted] = useState({ lines, version: 0 });
  if (mounted.lines !== lines) {
    setMounted({ lines, version: mounted.version + 1 });
    return null;
  }

  return lines.map((line, index) => (
    <Polyline
      key={`${mounted.version}:${line.id}`}
      coordinates={line.coordinates.map(toLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      // With round caps, Android draws every dash as a dot.
      lineCap={line.dashPattern?.[0] ? 'butt' : 'round'}
      lineDashPattern={line.dashPattern}
      {...(Platform.OS === 'android' && getAndroidProps(line, index))}
    />
  ));
});

// Android measures a pattern in pixels, and a gap between the edges of dots.
function getAndroidProps(
  { dashPattern, width }: MapLine,
  index: number
): Partial<MapPolylineProps> {
  if (!dashPattern) {
    return { zIndex: index };
  }
  const [dash, gap] = dashPattern;
  const pattern = [dash, dash === 0 ? Math.max(0, gap - width) : gap];
  return {
    zIndex: index,
    lineDashPattern: pattern.map(length => length * PixelRatio.get()),
  };
}
