import type { Language } from '../../domain/apiTypes';
import type { AvoidableRoad } from '../../domain/guidance/avoidableRoads';
import {
  applyFix,
  applyNewRoute,
  avoidRoad,
  createDrive,
  failRouteRequest,
  keepRoute,
  leaveRoute,
  startRouteRequest,
  type Drive,
  type DriveUpdate,
} from '../../domain/guidance/drive';
import type { Itinerary } from '../../domain/guidance/itinerary';
import type { Prompt } from '../../domain/guidance/prompt';
import { shouldRequestRoute } from '../../domain/guidance/reroute';
import type { LocationFix } from '../../domain/locationFix';
import type {
  DrivingProfile,
  LocationError,
  RouteQuery,
  Services,
  Unsubscribe,
} from '../services';
import type { RecordStore } from '../storage/recordStore';
import { planReroute } from './planReroute';
import type { ActiveTrip, TripLog } from './tripLog';
import { watchSignal } from './watchSignal';

export interface DriveSnapshot extends Drive {
  locationError: LocationError | null;
}

export interface GuidanceDependencies {
  services: Services;
  store: RecordStore;
  tripLog: TripLog;
  profile: DrivingProfile;
  language: Language;
  notification: { title: string; text: string };
  speakPrompt: (prompt: Prompt, itinerary: Itinerary) => Promise<void>;
}

/**
 * Connects one drive to the device and the server. Location callbacks drive it
 * and React only observes it, so it keeps working while the phone is locked.
 */
export class GuidanceController {
  private snapshot: DriveSnapshot;
  private readonly listeners = new Set<() => void>();
  private isRunning = false;
  private stopWatching: Unsubscribe | null = null;
  private lastQuery: RouteQuery | null = null;
  private lastRequestMs = -Infinity;

  constructor(
    { trip, itinerary }: ActiveTrip,
    private readonly dependencies: GuidanceDependencies
  ) {
    this.snapshot = { ...createDrive(trip, itinerary), locationError: null };
  }

  readonly getSnapshot = (): DriveSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): void {
    const { services, tripLog, notification } = this.dependencies;
    this.isRunning = true;
    tripLog.openTrip(this.snapshot);
    // If the system refuses the runtime, guidance still works in the foreground.
    services.guidanceRuntime.start(notification).catch(() => {});
    this.stopWatching = watchSignal(
      services.locationSource,
      fix => this.handleFix(fix),
      locationError => this.publish({ locationError })
    );
  }

  /** Releases the device but leaves the trip open, so that it can be resumed. */
  stop(): void {
    if (this.isRunning) {
      this.isRunning = false;
      this.stopWatching?.();
      this.dependencies.services.guidanceRuntime.stop().catch(() => {});
    }
  }

  /** Abandons the trip, unless the vehicle has arrived. */
  endTrip(): void {
    if (this.isRunning && !this.snapshot.guidance.hasArrived) {
      this.dependencies.tripLog.closeTrip(this.snapshot.trip, 'abandoned');
    }
    this.stop();
    this.dependencies.services.speaker.stop();
  }

  avoidRoad(road: AvoidableRoad): void {
    this.applyUpdate({ drive: avoidRoad(this.snapshot, road), prompts: [] });
    void this.requestRoute();
  }

  keepRoute(): void {
    this.applyUpdate({ drive: keepRoute(this.snapshot), prompts: [] });
  }

  /** Replaces a route whose start is far from the vehicle. */
  rerouteFromHere(): void {
    this.applyUpdate({ drive: leaveRoute(this.snapshot), prompts: [] });
    void this.requestRoute();
  }

  private handleFix(fix: LocationFix): void {
    const { tripLog } = this.dependencies;
    if (this.snapshot.guidance.hasArrived) {
      return;
    }
    this.snapshot = { ...this.snapshot, locationError: null };
    this.applyUpdate(applyFix(this.snapshot, fix));
    const { trip, guidance, reroute } = this.snapshot;
    if (!guidance.hasArrived) {
      tripLog.updateTrip(trip);
    }
    if (shouldRequestRoute(guidance, reroute, this.lastRequestMs)) {
      void this.requestRoute();
    }
  }

  private async requestRoute(): Promise<void> {
    const { profile, language } = this.dependencies;
    const { itinerary, guidance } = this.snapshot;
    if (!guidance.fix) {
      return;
    }
    const { lat, lng, timestampMs } = guidance.fix;
    const query: RouteQuery = {
      ...profile,
      origin: { lat, lng, headingDeg: guidance.course?.headingDeg },
      destination: itinerary.destination,
      avoidSegmentIds: itinerary.avoidedSegmentIds,
      language,
    };
    this.lastQuery = query;
    this.lastRequestMs = timestampMs;
    this.applyUpdate(startRouteRequest(this.snapshot));
    const result = await planReroute(this.dependencies, query);
    const isCurrent =
      this.lastQuery === query && this.snapshot.reroute !== null;
    if (this.isRunning && isCurrent) {
      this.applyUpdate(
        typeof result === 'string'
          ? failRouteRequest(this.snapshot, result)
          : applyNewRoute(this.snapshot, result)
      );
    }
  }

  private applyUpdate({ drive, prompts }: DriveUpdate): void {
    const { tripLog, speakPrompt } = this.dependencies;
    // Speech can fail, as during a phone call. The screen still guides.
    const speech = Promise.allSettled(
      prompts.map(prompt => speakPrompt(prompt, drive.itinerary))
    );
    if (drive.guidance.hasArrived) {
      tripLog.closeTrip(drive.trip, 'finished');
      // In the background, speech can start only while the runtime is active.
      void speech.then(() => this.stop());
    } else if (drive.itinerary !== this.snapshot.itinerary) {
      tripLog.saveItinerary(drive.itinerary);
    }
    this.publish(drive);
  }

  private publish(changes: Partial<DriveSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach(listener => listener());
  }
}
