import { randomNormal } from 'd3-random';

import {
  addOffset,
  normalizeBearing,
  toLngLat,
  toPosition,
} from '../../src/domain/geo';
import type { LocationFix } from '../../src/domain/locationFix';

// Standard deviations per axis. Drift and jitter add up to 10 m.
const DRIFT_M = 8;
const JITTER_M = 6;
const VELOCITY_MPS = 0.5;
const HEADING_DEG = 5;
const DRIFT_CORRELATION_S = 30;
/** The radius that holds 68% of the fixes, which is what Android reports. */
const REPORTED_ACCURACY_M = 15;

export type AddNoise = (fix: LocationFix) => LocationFix;

/** Call the result once per second, with exact fixes. */
export function createGpsNoise(random: () => number): AddNoise {
  const sampleNormal = randomNormal.source(random)(0, 1);
  const sampleEastM = createAxisError(sampleNormal);
  const sampleNorthM = createAxisError(sampleNormal);
  return fix => {
    const point = addOffset(toLngLat(fix), [sampleEastM(), sampleNorthM()]);
    const forwardMps = (fix.speedMps ?? 0) + VELOCITY_MPS * sampleNormal();
    const sidewaysMps = VELOCITY_MPS * sampleNormal();
    const headingErrorDeg =
      (Math.atan2(sidewaysMps, forwardMps) * 180) / Math.PI +
      HEADING_DEG * sampleNormal();
    return {
      ...toPosition(point),
      accuracyM: REPORTED_ACCURACY_M,
      speedMps: Math.hypot(forwardMps, sidewaysMps),
      headingDeg: normalizeBearing((fix.headingDeg ?? 0) + headingErrorDeg),
      timestampMs: fix.timestampMs,
    };
  };
}

/** A first-order Gauss-Markov drift plus white jitter. */
function createAxisError(sampleNormal: () => number): () => number {
  const retention = Math.exp(-1 / DRIFT_CORRELATION_S);
  const innovationM = DRIFT_M * Math.sqrt(1 - retention ** 2);
  let driftM = DRIFT_M * sampleNormal();
  return () => {
    driftM = retention * driftM + innovationM * sampleNormal();
    return driftM + JITTER_M * sampleNormal();
  };
}
