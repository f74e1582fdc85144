import { z } from 'zod';

import type { Itinerary } from '../../domain/guidance/itinerary';
import {
  zGeocodedPlace,
  zRouteScore,
  zVehicleDimensions,
} from '../api/generated/zod.gen';
import { arrivalPointCodec, candidateCodec } from '../api/routeCodecs';
import type { RecordStore } from './recordStore';

export const ITINERARY_KEY = 'itinerary';

/** Android cannot read a value of more than 2 MB back. */
const MAX_JSON_LENGTH = 1_800_000;

export const itineraryCodec = z.object({
  tripId: z.string(),
  destination: zGeocodedPlace,
  route: z.object({ candidate: candidateCodec, score: zRouteScore }),
  arrivalPoint: arrivalPointCodec.nullable(),
  vehicle: zVehicleDimensions,
  avoidedSegmentIds: z.array(z.string()),
  fastestTightM: z.number().nullable(),
  earlierTotals: z.object({
    distanceM: z.number(),
    tightM: z.number(),
    weightedScore: z.number(),
    isGuess: z.boolean(),
  }),
});

export function loadItinerary(store: RecordStore): Promise<Itinerary | null> {
  return store.loadEntry(ITINERARY_KEY, itineraryCodec);
}

/** An itinerary that is too large is not kept, and so cannot be resumed. */
export async function saveItinerary(
  store: RecordStore,
  itinerary: Itinerary
): Promise<void> {
  const value = itineraryCodec.encode(itinerary);
  if (JSON.stringify(value).length <= MAX_JSON_LENGTH) {
    await store.saveEntry(ITINERARY_KEY, value);
  } else {
    await removeItinerary(store);
  }
}

export function removeItinerary(store: RecordStore): Promise<void> {
  return store.removeEntries([ITINERARY_KEY]);
}
