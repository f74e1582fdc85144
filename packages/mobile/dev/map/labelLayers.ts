import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import type { MapPalette } from './palettes';
import { ROAD_RANK } from './roadLayers';
import { BASE_SOURCE_ID, CALLOUT_SOURCE_ID, filterByLayer } from './sources';

export const STREET_LABEL_LAYER_ID = 'street-labels';
/** A transparent icon under each callout, which labels avoid. */
export const CALLOUT_BOX = { id: 'callout-box', width: 120, height: 40 };

const PLACE_TEXT_SIZE: ExpressionSpecification = [
  'match',
  ['get', 'class'],
  'city',
  16,
  'town',
  14,
  'village',
  12.5,
  11.5,
];
const MIN_LABELLED_RANK: ExpressionSpecification = [
  'step',
  ['zoom'],
  3,
  15.2,
  1,
];

export function buildLabelLayers(
  palette: MapPalette
): SymbolLayerSpecification[] {
  const halo = { 'text-halo-color': palette.labelHalo, 'text-halo-width': 1.6 };
  return [
    {
      id: STREET_LABEL_LAYER_ID,
      type: 'symbol',
      source: BASE_SOURCE_ID,
      minzoom: 14,
      filter: [
        'all',
        filterByLayer('road'),
        ['>=', ROAD_RANK, MIN_LABELLED_RANK],
      ],
      layout: {
        'symbol-placement': 'line',
        'symbol-sort-key': ['-', ROAD_RANK],
        'symbol-spacing': 420,
        'text-field': ['get', 'name'],
        'text-font': ['Inter-Medium'],
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 18, 12],
        'text-max-angle': 25,
        'text-padding': 12,
        'text-pitch-alignment': 'viewport',
      },
      paint: { ...halo, 'text-color': palette.streetLabel },
    },
    {
      id: 'place-labels',
      type: 'symbol',
      source: BASE_SOURCE_ID,
      maxzoom: 15.8,
      filter: filterByLayer('place'),
      layout: {
        'symbol-sort-key': ['-', PLACE_TEXT_SIZE],
        'text-field': ['get', 'name'],
        'text-font': ['Inter-SemiBold'],
        'text-size': PLACE_TEXT_SIZE,
        'text-padding': 6,
        'text-variable-anchor': ['center', 'bottom', 'top'],
        'text-radial-offset': 2,
      },
      paint: { ...halo, 'text-color': palette.placeLabel },
    },
    {
      id: 'callout-boxes',
      type: 'symbol',
      source: CALLOUT_SOURCE_ID,
      layout: {
        'icon-image': CALLOUT_BOX.id,
        'icon-offset': ['get', 'offset'],
        'icon-allow-overlap': true,
      },
    },
  ];
}
