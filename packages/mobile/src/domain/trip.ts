import type { RouteKind } from './apiTypes';

const MAX_TRIP_COUNT = 100;
const MAX_RESUME_AGE_MS = 24 * 60 * 60 * 1000;

export const TRIP_STATES = [
  'planned',
  'guiding',
  'finished',
  'abandoned',
] as const;

export interface Trip {
  id: string;
  destinationId: string;
  routeKind: RouteKind;
  startedAt: string;
  endedAt: string | null;
  /** `planned` lasts from Start until the vehicle joins the route. */
  state: (typeof TRIP_STATES)[number];
  /** Time under guidance, which leaves out an interruption. */
  drivingS: number;
}

export function createTrip(
  fields: Pick<Trip, 'id' | 'destinationId' | 'routeKind'>,
  now: Date
): Trip {
  const startedAt = now.toISOString();
  return { ...fields, startedAt, endedAt: null, state: 'planned', drivingS: 0 };
}

/** Returns the most recent trips with `trip` first, once. */
export function upsertTrip(trips: Trip[], trip: Trip): Trip[] {
  const otherTrips = trips.filter(({ id }) => id !== trip.id);
  return [trip, ...otherTrips].slice(0, MAX_TRIP_COUNT);
}

export function findOpenTrip(trips: Trip[]): Trip | null {
  return trips.find(trip => trip.endedAt === null) ?? null;
}

export function isRecentTrip(trip: Trip, now: Date): boolean {
  return now.getTime() - Date.parse(trip.startedAt) <= MAX_RESUME_AGE_MS;
}
