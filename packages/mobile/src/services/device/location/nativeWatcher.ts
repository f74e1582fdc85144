import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationFix } from '../../../domain/locationFix';
import type { LocationError, Unsubscribe } from '../../services';

const PERMISSION_DENIED_CODE = 1;
/** Both platforms report brief outages between good fixes, and at the start. */
const UNAVAILABLE_DELAY_MS = 5_000;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // The default of 100 m would hide a 40 m deviation from the route.
  distanceFilter: 0,
  interval: 1_000,
  // By default Android starts with a cached fix of any age.
  maximumAge: 10_000,
};

export type LocationEvent = LocationFix | LocationError;

export function configureGeolocation(): void {
  Geolocation.setRNConfiguration({
    // The library's own Android request accepts an approximate grant.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    // The default Android provider is GPS alone, which has no fix indoors.
    locationProvider: 'playServices',
  });
}

/** Keep at most one: the library applies only its first watcher's options. */
export function startNativeWatcher(
  listener: (event: LocationEvent) => void
): Unsubscribe {
  let outageTimer: ReturnType<typeof setTimeout> | undefined;

  function clearOutageTimer(): void {
    clearTimeout(outageTimer);
    outageTimer = undefined;
  }

  function handleEvent(event: LocationEvent): void {
    if (event === 'unavailable') {
      outageTimer ??= setTimeout(() => listener(event), UNAVAILABLE_DELAY_MS);
    } else {
      clearOutageTimer();
      listener(event);
    }
  }

  const watchId = Geolocation.watchPosition(
    position => handleEvent(toLocationEvent(position)),
    ({ code }) =>
      handleEvent(code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable'),
    WATCH_OPTIONS
  );
  return () => {
    clearOutageTimer();
    Geolocation.clearWatch(watchId);
  };
}

// iOS marks an invalid accuracy, speed or heading with a negative value.
// Android reports a heading of 0 at a standstill.
function toLocationEvent({
  coords,
  timestamp,
}: GeolocationResponse): LocationEvent {
  if (coords.accuracy < 0) {
    return 'unavailable';
  }
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    headingDeg: coords.speed === 0 ? null : dropNegative(coords.heading),
    speedMps: dropNegative(coords.speed),
    timestampMs: timestamp,
  };
}

function dropNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
