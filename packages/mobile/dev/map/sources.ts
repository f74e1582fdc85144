import type { Feature } from 'geojson';
import type {
  ExpressionSpecification,
  GeoJSONSource,
  Map as MapLibreMap,
} from 'maplibre-gl';

export const BASE_SOURCE_ID = 'base';
export const AREA_SOURCE_ID = 'areas';
export const LINE_SOURCE_ID = 'lines';
export const CALLOUT_SOURCE_ID = 'callouts';

type BaseLayer = 'road' | 'building' | 'town' | 'green' | 'water' | 'place';

export function filterByLayer(layer: BaseLayer): ExpressionSpecification {
  return ['==', ['get', 'layer'], layer];
}

export function setFeatures(
  map: MapLibreMap,
  sourceId: string,
  features: Feature[]
): void {
  void map
    .getSource<GeoJSONSource>(sourceId)
    ?.setData({ type: 'FeatureCollection', features });
}
