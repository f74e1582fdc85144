import type { LocationFix } from '../locationFix';

/** A longer interval between usable fixes is a loss of signal. */
export const SIGNAL_TIMEOUT_MS = 10_000;

const MAX_ACCURACY_M = 50;
/** Roads are mapped to about this accuracy, however good the fix is. */
const MAP_ACCURACY_M = 8;
const STATIONARY_SPEED_MPS = 1;
const MIN_HEADING_SPEED_MPS = 2;

export function isAccurateFix(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

export function isUsableFix(
  fix: LocationFix,
  previousFix: LocationFix | null
): boolean {
  const isNewer = !previousFix || fix.timestampMs > previousFix.timestampMs;
  return isNewer && isAccurateFix(fix);
}

/** The expected distance between a fix and the line of the road it is on. */
export function getPositionErrorM(fix: LocationFix): number {
  return Math.max(fix.accuracyM, MAP_ACCURACY_M);
}

export function isStationary({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps < STATIONARY_SPEED_MPS;
}

/** GPS derives the heading from movement, so it is noise at a standstill. */
export function isTooSlowForHeading({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps < MIN_HEADING_SPEED_MPS;
}

export function getReliableHeadingDeg(fix: LocationFix): number | null {
  return isTooSlowForHeading(fix) ? null : fix.headingDeg;
}
