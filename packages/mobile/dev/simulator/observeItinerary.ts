import type { KeyValueStore } from '../../src/services/services';
import {
  ITINERARY_KEY,
  itineraryCodec,
} from '../../src/services/storage/itineraryEntry';
import { decodeValue } from '../../src/services/storage/storedRecord';
import type { DriveSimulator } from './driveSimulator';

/** Gives `simulator` the route that the app stores to resume a trip with. */
export function observeItinerary(
  store: KeyValueStore,
  simulator: DriveSimulator
): KeyValueStore {
  return {
    ...store,
    setItem(key, text) {
      const itinerary =
        isItineraryKey(key) && decodeValue(text, itineraryCodec);
      if (itinerary) {
        simulator.setRoute(itinerary.route.candidate);
      }
      return store.setItem(key, text);
    },
    removeMany(keys) {
      if (keys.some(isItineraryKey)) {
        simulator.clearRoute();
      }
      return store.removeMany(keys);
    },
  };
}

function isItineraryKey(key: string): boolean {
  return key.endsWith(`.${ITINERARY_KEY}`);
}
