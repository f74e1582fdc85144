import type { PlaceKind } from '../domain/apiTypes';

/** The disc behind a place's white icon, in both themes. */
export const placeColors: Record<PlaceKind, string> = {
  town: '#4C5BC4',
  street: '#5B6778',
  address: '#5B6778',
  hotel: '#7A4FD0',
  campsite: '#2C7D3F',
  sight: '#A85A28',
  station: '#0C7A85',
  restaurant: '#C2540A',
  amenity: '#B83D7A',
  car_park: '#0A62E0',
  coordinates: '#5B6778',
};
