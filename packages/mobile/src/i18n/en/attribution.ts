export const attribution = {
  mapbox: '© Mapbox',
  openStreetMap: '© OpenStreetMap',
  improveMap: 'Improve this map',
} as const;
