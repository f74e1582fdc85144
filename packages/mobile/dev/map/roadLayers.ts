import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import type { MapPalette } from './palettes';
import { BASE_SOURCE_ID, filterByLayer } from './sources';

/** 0 is a path, then service, minor, tertiary and main roads, and motorways. */
export const ROAD_RANK: ExpressionSpecification = [
  'match',
  ['get', 'class'],
  ['motorway', 'trunk'],
  5,
  ['primary', 'secondary'],
  4,
  ['tertiary', 'motorway_link', 'trunk_link', 'primary_link', 'secondary_link'],
  3,
  ['service', 'track', 'pedestrian'],
  1,
  ['footway', 'path', 'steps', 'cycleway', 'bridleway'],
  0,
  2,
];

// Widths in points for ranks 1 to 5, and the casing added to them.
const WIDTH_STOPS = [
  { zoom: 7, widths: [0, 0, 0.6, 1, 1.6], casing: 0.8 },
  { zoom: 12, widths: [0.3, 0.7, 1.6, 2.2, 3], casing: 0.9 },
  { zoom: 14, widths: [1, 2, 3.6, 4.8, 6], casing: 1.2 },
  { zoom: 16, widths: [3.2, 5.5, 8, 10, 12], casing: 1.6 },
  { zoom: 18, widths: [11, 18, 26, 32, 38], casing: 2 },
];

function buildWidth(hasCasing: boolean): ExpressionSpecification {
  const stops = WIDTH_STOPS.flatMap(
    ({ zoom, widths, casing }): [number, ExpressionSpecification] => [
      zoom,
      [
        '+',
        ['at', ['-', ROAD_RANK, 1], ['literal', widths]],
        hasCasing ? casing : 0,
      ],
    ]
  );
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

function buildRoadLayer(
  id: string,
  width: ExpressionSpecification,
  [minorColor, majorColor, motorwayColor]: string[]
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: BASE_SOURCE_ID,
    filter: ['all', filterByLayer('road'), ['>', ROAD_RANK, 0]],
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': ROAD_RANK,
    },
    paint: {
      'line-width': width,
      'line-color': [
        'step',
        ROAD_RANK,
        minorColor,
        3,
        majorColor,
        5,
        motorwayColor,
      ],
    },
  };
}

export function buildRoadLayers(palette: MapPalette): LineLayerSpecification[] {
  return [
    {
      id: 'paths',
      type: 'line',
      source: BASE_SOURCE_ID,
      minzoom: 14.5,
      filter: ['all', filterByLayer('road'), ['==', ROAD_RANK, 0]],
      paint: {
        'line-color': palette.path,
        'line-width': 1.2,
        'line-dasharray': [2, 1.5],
      },
    },
    buildRoadLayer('road-casings', buildWidth(true), [
      palette.roadCasing,
      palette.majorRoadCasing,
      palette.motorwayCasing,
    ]),
    buildRoadLayer('roads', buildWidth(false), [
      palette.road,
      palette.majorRoad,
      palette.motorway,
    ]),
  ];
}
