import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import { buildLabelLayers } from './labelLayers';
import { LAND_PATTERN_ID } from './landPattern';
import type { MapPalette } from './palettes';
import { buildRoadLayers } from './roadLayers';
import {
  AREA_SOURCE_ID,
  BASE_SOURCE_ID,
  CALLOUT_SOURCE_ID,
  filterByLayer,
  LINE_SOURCE_ID,
} from './sources';

const EXTRUSION_MIN_ZOOM = 16.2;
const BUILDING_HEIGHT_M = 4;
const TOWN_EDGE_WIDTH = 14;
const TOWN_EDGE_BLUR = 7;

export const LINE_LAYER_ID = 'lines';

const EMPTY_SOURCE: GeoJSONSourceSpecification = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] },
};

const OVERLAY_LAYERS: LayerSpecification[] = [
  {
    id: 'area-fills',
    type: 'fill',
    source: AREA_SOURCE_ID,
    paint: { 'fill-color': ['get', 'fillColor'] },
  },
  {
    id: 'area-outlines',
    type: 'line',
    source: AREA_SOURCE_ID,
    paint: { 'line-color': ['get', 'strokeColor'], 'line-width': 1.5 },
  },
  {
    id: LINE_LAYER_ID,
    type: 'line',
    source: LINE_SOURCE_ID,
    layout: {
      'line-cap': ['get', 'cap'],
      'line-join': 'round',
      'line-sort-key': ['get', 'index'],
    },
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
  },
];

/** The style has no `glyphs` URL, so labels use the page's fonts. */
export function buildMapStyle(palette: MapPalette): StyleSpecification {
  return {
    version: 8,
    light: { anchor: 'map', intensity: 0.16, position: [1.5, 300, 35] },
    sources: {
      [BASE_SOURCE_ID]: { ...EMPTY_SOURCE, maxzoom: 16 },
      [AREA_SOURCE_ID]: EMPTY_SOURCE,
      [CALLOUT_SOURCE_ID]: EMPTY_SOURCE,
      // Simplification would drop the very short lines that draw dots.
      [LINE_SOURCE_ID]: { ...EMPTY_SOURCE, tolerance: 0 },
    },
    layers: [
      ...buildLandLayers(palette),
      buildFootprintLayer(palette),
      ...buildRoadLayers(palette),
      buildExtrusionLayer(palette),
      ...OVERLAY_LAYERS,
      ...buildLabelLayers(palette),
    ],
  };
}

function buildLandLayers(palette: MapPalette): LayerSpecification[] {
  const buildFillLayer = (
    layer: 'town' | 'green' | 'water'
  ): LayerSpecification => ({
    id: layer,
    type: 'fill',
    source: BASE_SOURCE_ID,
    filter: filterByLayer(layer),
    paint: { 'fill-color': palette[layer] },
  });
  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-pattern': LAND_PATTERN_ID },
    },
    {
      id: 'town-edge',
      type: 'line',
      source: BASE_SOURCE_ID,
      filter: filterByLayer('town'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.town,
        'line-width': TOWN_EDGE_WIDTH,
        'line-blur': TOWN_EDGE_BLUR,
      },
    },
    buildFillLayer('town'),
    buildFillLayer('green'),
    buildFillLayer('water'),
  ];
}

function buildFootprintLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'footprints',
    type: 'fill',
    source: BASE_SOURCE_ID,
    filter: filterByLayer('building'),
    paint: {
      'fill-color': palette.building,
      'fill-outline-color': [
        'interpolate',
        ['linear'],
        ['zoom'],
        13.5,
        palette.building,
        15.5,
        palette.buildingOutline,
      ],
    },
  };
}

function buildExtrusionLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'extrusions',
    type: 'fill-extrusion',
    source: BASE_SOURCE_ID,
    minzoom: EXTRUSION_MIN_ZOOM,
    filter: filterByLayer('building'),
    paint: {
      'fill-extrusion-color': palette.buildingVolume,
      'fill-extrusion-vertical-gradient': false,
      'fill-extrusion-height': BUILDING_HEIGHT_M,
    },
  };
}
