import type { attribution as english } from '../en/attribution';
import type { Translation } from '../translation';

export const attribution: Translation<typeof english> = {
  mapbox: '© Mapbox',
  openStreetMap: '© OpenStreetMap',
  improveMap: 'Migliora questa mappa',
};
