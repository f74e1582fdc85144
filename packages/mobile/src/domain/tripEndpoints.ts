import type { Origin, Position } from './apiTypes';
import { getDistanceM, toLngLat } from './geo';
import { getReliableHeadingDeg } from './guidance/fixQuality';
import type { LocationFix } from './locationFix';
import type { Place } from './place';

const MAX_ORIGIN_DRIFT_M = 300;

export const CURRENT_LOCATION = 'currentLocation';

export type TripEndpoint = Place | typeof CURRENT_LOCATION;

export interface TripEndpoints {
  origin: TripEndpoint;
  destination: TripEndpoint;
}

export type EndpointName = keyof TripEndpoints;

export const ENDPOINT_NAMES: EndpointName[] = ['origin', 'destination'];

export function locateEndpoint(
  endpoint: TripEndpoint,
  fix: LocationFix | null
): Position | null {
  const position = endpoint === CURRENT_LOCATION ? fix : endpoint;
  return position && { lat: position.lat, lng: position.lng };
}

/** Returns null if an endpoint is the current location and `fix` is null. */
export function locateEndpoints(
  endpoints: TripEndpoints,
  fix: LocationFix | null
): { origin: Origin; destination: Position } | null {
  const origin = locateEndpoint(endpoints.origin, fix);
  const destination = locateEndpoint(endpoints.destination, fix);
  const headingDeg =
    fix && endpoints.origin === CURRENT_LOCATION
      ? getReliableHeadingDeg(fix)
      : null;
  return (
    origin && destination && { origin: { ...origin, headingDeg }, destination }
  );
}

/** True once the driver is too far from `plannedOrigin` to start there. */
export function hasLeftOrigin(
  plannedOrigin: Position,
  origin: Position
): boolean {
  return (
    getDistanceM(toLngLat(plannedOrigin), toLngLat(origin)) > MAX_ORIGIN_DRIFT_M
  );
}

/** A search for one end of a trip prefers places near the other end. */
export function getBiasLocation(
  endpoints: Partial<TripEndpoints>,
  searchedName: EndpointName,
  fix: LocationFix | null
): Position | null {
  const otherEndpoint =
    searchedName === 'origin' ? endpoints.destination : endpoints.origin;
  return locateEndpoint(otherEndpoint ?? CURRENT_LOCATION, fix);
}
