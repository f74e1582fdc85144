import type { LngLat } from '../apiTypes';
import { getDistanceM, toLngLat } from '../geo';
import type { LocationFix } from '../locationFix';
import {
  DEPARTURE_RADIUS_M,
  extendDeviation,
  getToleranceM,
  isDeviationConfirmed,
  isLeavingCarPark,
  type Deviation,
} from './deviation';
import { isTooSlowForHeading, SIGNAL_TIMEOUT_MS } from './fixQuality';
import type { GuidanceRoute } from './guidanceRoute';
import { getPlannedSpeedMps } from './maneuvers';
import { advanceProgress, startProgress, type Progress } from './progress';
import { ENTRY_DISTANCE_M, findRouteEntryM } from './routeEntry';

const MAX_DEFERRAL_MS = 8_000;

interface JoiningTracking {
  status: 'joining';
  /** The position of the first fix. */
  startPoint: LngLat | null;
  deviation: Deviation | null;
}

interface OnRouteTracking {
  status: 'onRoute';
  progress: Progress;
  /** Set while `progress` is held because the fixes fit several legs. */
  ambiguousSinceMs?: number;
  deviation: Deviation | null;
}

interface OffRouteTracking {
  status: 'offRoute';
  /** Where the vehicle left the route. */
  lastAlongM: number;
}

/** The vehicle's relation to the route. */
export type Tracking = JoiningTracking | OnRouteTracking | OffRouteTracking;

export interface TrackingInput {
  route: GuidanceRoute;
  /** A reroute starts on the road, never in a car park. */
  isReroute: boolean;
  fix: LocationFix;
  previousFix: LocationFix;
  courseDeg: number | null;
}

export const INITIAL_TRACKING: Tracking = {
  status: 'joining',
  startPoint: null,
  deviation: null,
};

export function updateTracking(
  tracking: Tracking,
  input: TrackingInput
): Tracking {
  switch (tracking.status) {
    case 'joining':
      return updateJoining(tracking, input);
    case 'onRoute':
      return updateOnRoute(tracking, input);
    case 'offRoute':
      return (
        enterRoute(input, tracking.lastAlongM, ENTRY_DISTANCE_M) ?? tracking
      );
  }
}

/** The last known distance along the route. */
export function getAlongM(tracking: Tracking): number {
  switch (tracking.status) {
    case 'joining':
      return 0;
    case 'onRoute':
      return tracking.progress.alongM;
    case 'offRoute':
      return tracking.lastAlongM;
  }
}

/** Null unless `fix` itself was matched to the route. */
export function getCurrentProgress(
  tracking: Tracking,
  fix: LocationFix | null
): Progress | null {
  const isCurrent =
    tracking.status === 'onRoute' &&
    tracking.progress.timestampMs === fix?.timestampMs;
  return isCurrent ? tracking.progress : null;
}

function updateJoining(
  tracking: JoiningTracking,
  input: TrackingInput
): Tracking {
  const { route, fix } = input;
  const startPoint = tracking.startPoint ?? toLngLat(fix);
  if (getDistanceM(startPoint, toLngLat(fix)) <= DEPARTURE_RADIUS_M) {
    const entered = enterRoute(input, 0, ENTRY_DISTANCE_M);
    return entered ?? { status: 'joining', startPoint, deviation: null };
  }
  const entered = enterRoute(input, 0, getToleranceM(route, 0, fix));
  return entered ?? recordDeviation(tracking, fix);
}

function updateOnRoute(
  tracking: OnRouteTracking,
  input: TrackingInput
): Tracking {
  const { route, fix } = input;
  const { alongM } = tracking.progress;
  const { ambiguousSinceMs = fix.timestampMs } = tracking;
  const progress = advanceProgress(route.line, tracking.progress, fix, {
    toleranceM: getToleranceM(route, alongM, fix),
    plannedSpeedMps: getPlannedSpeedMps(route, alongM),
    canDefer: canDeferMatch(tracking.progress, ambiguousSinceMs, fix),
  });
  if (progress === 'ambiguous') {
    return { ...tracking, ambiguousSinceMs, deviation: null };
  }
  if (progress !== 'unmatched') {
    return { status: 'onRoute', progress, deviation: null };
  }
  const mayBeInCarPark = !input.isReroute && tracking.deviation === null;
  if (
    mayBeInCarPark &&
    isLeavingCarPark(route, alongM, input.previousFix, fix)
  ) {
    return tracking;
  }
  const deviated = recordDeviation(tracking, fix);
  if (deviated.status !== 'offRoute') {
    return deviated;
  }
  // A shortcut to a later part of the route needs no new route.
  const entered = enterRoute(input, alongM, ENTRY_DISTANCE_M);
  return entered && entered.progress.alongM > alongM ? entered : deviated;
}

/**
 * After a loss of signal, one fix may not tell the legs of a switchback apart.
 * A moving vehicle needs its prompts soon; a stationary one can wait.
 */
function canDeferMatch(
  progress: Progress,
  ambiguousSinceMs: number,
  fix: LocationFix
): boolean {
  const isAfterGap = fix.timestampMs - progress.timestampMs > SIGNAL_TIMEOUT_MS;
  const hasTimeLeft = fix.timestampMs - ambiguousSinceMs < MAX_DEFERRAL_MS;
  return isAfterGap && (hasTimeLeft || isTooSlowForHeading(fix));
}

function recordDeviation(
  tracking: JoiningTracking | OnRouteTracking,
  fix: LocationFix
): Tracking {
  const deviation = extendDeviation(tracking.deviation, fix);
  return isDeviationConfirmed(deviation)
    ? { status: 'offRoute', lastAlongM: getAlongM(tracking) }
    : { ...tracking, deviation };
}

function enterRoute(
  { route, fix, courseDeg }: TrackingInput,
  expectedAlongM: number,
  maxDistanceM: number
): OnRouteTracking | null {
  const options = { expectedAlongM, headingDeg: courseDeg, maxDistanceM };
  const entryM = findRouteEntryM(route.line, fix, options);
  if (entryM === null) {
    return null;
  }
  const progress = startProgress(entryM, fix);
  return { status: 'onRoute', progress, deviation: null };
}
