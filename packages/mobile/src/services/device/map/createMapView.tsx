import { useTheme } from '../../../theme/useTheme';
import type { MapViewComponent, MapViewProps } from '../../mapView';
import { NativeMap } from './NativeMap';

export function createMapView(mapboxToken: string | null): MapViewComponent {
  return function MapView(props: MapViewProps) {
    const { isDark } = useTheme();
    const tileUrl = mapboxToken && buildTileUrl(mapboxToken, isDark);
    // A new theme remounts the map: MapKit would put the new tiles above the
    // lines, and Google Maps reads its colour scheme only once.
    return <NativeMap key={String(isDark)} {...props} tileUrl={tileUrl} />;
  };
}

function buildTileUrl(token: string, isDark: boolean): string {
  const styleId = isDark ? 'dark-v11' : 'streets-v12';
  return `https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/256/{z}/{x}/{y}@2x?access_token=${token}`;
}
