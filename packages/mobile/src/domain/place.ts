import type { GeocodedPlace, Position } from './apiTypes';

const MAX_RECENT_PLACE_COUNT = 10;

/** A search result, or a point on the map. */
export type Place = GeocodedPlace;

export interface RecentPlace extends Place {
  /** The geocoder's id. Null for a point on the map. */
  providerPlaceId: string | null;
  lastUsedAt: string;
}

export function createPointPlace({ lat, lng }: Position, label: string): Place {
  const id = `point:${lat.toFixed(5)},${lng.toFixed(5)}`;
  return { id, label, lat, lng, kind: 'coordinates', town: null };
}

/** Returns `recentPlaces` with `place` first, once. */
export function addRecentPlace(
  recentPlaces: RecentPlace[],
  place: Place,
  usedAt: Date
): RecentPlace[] {
  const recentPlace = {
    ...place,
    providerPlaceId: place.kind === 'coordinates' ? null : place.id,
    lastUsedAt: usedAt.toISOString(),
  };
  const otherPlaces = recentPlaces.filter(({ id }) => id !== place.id);
  return [recentPlace, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
}
