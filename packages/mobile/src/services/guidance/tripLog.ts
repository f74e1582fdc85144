import type { Itinerary } from '../../domain/guidance/itinerary';
import {
  findOpenTrip,
  isRecentTrip,
  upsertTrip,
  type Trip,
} from '../../domain/trip';
import {
  loadItinerary,
  removeItinerary,
  saveItinerary,
} from '../storage/itineraryEntry';
import type { RecordStore } from '../storage/recordStore';
import { tripsRecord } from '../storage/tripsRecord';

/** A killed app loses at most this much of a trip's driving time. */
const CHECKPOINT_INTERVAL_S = 60;

export interface ActiveTrip {
  trip: Trip;
  itinerary: Itinerary;
}

/** The stored trips, of which at most one is open, and that one's itinerary. */
export class TripLog {
  constructor(
    private readonly store: RecordStore,
    private readonly onTripEnd: (trip: Trip) => void
  ) {}

  openTrip({ trip, itinerary }: ActiveTrip): void {
    const interruptedTrip = this.getOpenTrip();
    if (interruptedTrip && interruptedTrip.id !== trip.id) {
      this.closeTrip(interruptedTrip, 'abandoned');
    }
    this.saveTrip(trip);
    this.saveItinerary(itinerary);
  }

  /** Called for every fix, so it writes only at checkpoints. */
  updateTrip(trip: Trip): void {
    const savedTrip = this.getOpenTrip();
    if (
      savedTrip?.state !== trip.state ||
      trip.drivingS - savedTrip.drivingS >= CHECKPOINT_INTERVAL_S
    ) {
      this.saveTrip(trip);
    }
  }

  saveItinerary(itinerary: Itinerary): void {
    saveItinerary(this.store, itinerary).catch(this.store.onSaveError);
  }

  closeTrip(trip: Trip, state: 'finished' | 'abandoned'): void {
    const closedTrip = { ...trip, state, endedAt: new Date().toISOString() };
    this.saveTrip(closedTrip);
    removeItinerary(this.store).catch(this.store.onSaveError);
    this.onTripEnd(closedTrip);
  }

  /** Abandons `trip` and resolves to null if it is stale or has no route. */
  async restoreTrip(trip: Trip): Promise<ActiveTrip | null> {
    const itinerary = await loadItinerary(this.store).catch(() => null);
    if (itinerary?.tripId === trip.id && isRecentTrip(trip, new Date())) {
      return { trip, itinerary };
    }
    if (this.getOpenTrip()?.id === trip.id) {
      this.closeTrip(trip, 'abandoned');
    }
    return null;
  }

  private getOpenTrip(): Trip | null {
    return findOpenTrip(this.store.get(tripsRecord));
  }

  private saveTrip(trip: Trip): void {
    this.store.update(tripsRecord, trips => upsertTrip(trips, trip));
  }
}
