import type { Position } from './apiTypes';

export interface LocationFix extends Position {
  accuracyM: number;
  /** Clockwise from north. Null when the device reports none. */
  headingDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
}
