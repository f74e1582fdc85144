import type {
  Bounds,
  CandidateRoute,
  Coverage,
  GeocodedPlace,
  Language,
  Origin,
  OverlayRoad,
  Position,
  Preferences,
  RoutePlan,
  RouteScore,
  SharedReport,
  SharedTrip,
  VehicleDimensions,
} from '../domain/apiTypes';
import type { LocationFix } from '../domain/locationFix';
import type { MapViewComponent } from './mapView';

export type Unsubscribe = () => void;

export interface DrivingProfile {
  vehicle: VehicleDimensions;
  preferences: Preferences;
}

export interface RouteQuery extends DrivingProfile {
  origin: Origin;
  destination: Position;
  avoidSegmentIds?: string[];
  language: Language;
}

export interface ScoreQuery extends DrivingProfile {
  routes: Pick<CandidateRoute, 'id' | 'geometry'>[];
  modelVersion: string | null;
}

export interface Geocoder {
  searchPlaces(
    query: string,
    biasLocation: Position | null
  ): Promise<GeocodedPlace[]>;
}

export interface RouteSource {
  planRoutes(query: RouteQuery): Promise<RoutePlan>;
}

export interface RouteScorer {
  /** Rejects after the timeout and the retry have both passed. */
  scoreRoutes(query: ScoreQuery): Promise<RouteScore[]>;
}

export interface CoverageSource {
  getCoverage(): Promise<Coverage>;
  getRoads(bounds: Bounds, profile: DrivingProfile): Promise<OverlayRoad[]>;
  /** Holds a socket, reconnecting with backoff, until unsubscribed. */
  watchModelVersion(listener: (modelVersion: string) => void): Unsubscribe;
}

export interface SharingApi {
  sendReport(report: SharedReport): Promise<void>;
  sendTrip(trip: SharedTrip): Promise<void>;
  deleteInstall(installId: string): Promise<void>;
}

export type LocationError = 'denied' | 'unavailable';

export interface LocationSource {
  /** Asks for permission if needed. Any number of watchers may be active. */
  watchLocation(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void
  ): Unsubscribe;
  /** Asks again, or opens the system settings if the system no longer asks. */
  requestPermission(): Promise<void>;
}

export interface Speaker {
  /** Queues `text`, and settles when it has been spoken or has failed. */
  speak(text: string, language: Language): Promise<void>;
  /** Also empties the queue. */
  stop(): void;
}

export interface GuidanceRuntime {
  /** Keeps the screen awake, and the app running while the phone is locked. */
  start(notification: { title: string; text: string }): Promise<void>;
  stop(): Promise<void>;
}

export interface Connectivity {
  /** Calls the listener with the current state, then on each change. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface ApiServices {
  geocoder: Geocoder;
  routeSource: RouteSource;
  routeScorer: RouteScorer;
  coverageSource: CoverageSource;
  sharingApi: SharingApi;
}

export interface DeviceServices {
  MapView: MapViewComponent;
  locationSource: LocationSource;
  speaker: Speaker;
  guidanceRuntime: GuidanceRuntime;
  connectivity: Connectivity;
  keyValueStore: KeyValueStore;
  /** The device's BCP 47 language tag. */
  locale: string;
}

export type Services = ApiServices & DeviceServices;
