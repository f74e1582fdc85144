import { clamp } from '../clamp';
import {
  findProjections,
  toLngLat,
  type LineRange,
  type MeasuredLine,
} from '../geo';
import type { LocationFix } from '../locationFix';
import {
  getPositionErrorM,
  getReliableHeadingDeg,
  isStationary,
} from './fixQuality';
import {
  findPlausibleMatches,
  isOppositeHeading,
  type MatchCriteria,
} from './routeMatching';

const MAX_BACKTRACK_M = 20;
const SPEED_MARGIN_MPS = 20;
/** Below this speed, the vehicle may be reversing to let another pass. */
const MIN_WRONG_WAY_SPEED_MPS = 3;
const MEASURED_SPEED_ERROR_RATIO = 0.5;
/** Lets a wrong estimate converge on the fixes while the vehicle stands. */
const MIN_SPEED_ERROR_MPS = 1.5;
const UNMEASURED_SPEED_ERROR_MPS = 15;
const ACCELERATION_ERROR_MPS2 = 0.1;
/** In multiples of the position error. */
const MAX_SMOOTHING_FACTOR = 2;

/** The position along the route at the last fix that matched it. */
export interface Progress {
  alongM: number;
  /** The largest `alongM` since the route was joined. */
  furthestM: number;
  speedMps: number;
  timestampMs: number;
}

export interface ProgressOptions {
  /** The largest distance from the line at which a fix matches. */
  toleranceM: number;
  /** Stands in for the speed of a fix that has none. */
  plannedSpeedMps: number;
  /** Whether to wait for another fix if this one fits several legs. */
  canDefer: boolean;
}

interface Prediction {
  expectedAlongM: number;
  alongErrorM: number;
  range: LineRange;
}

export function startProgress(alongM: number, fix: LocationFix): Progress {
  const { speedMps, timestampMs } = fix;
  return { alongM, furthestM: alongM, speedMps: speedMps ?? 0, timestampMs };
}

/**
 * Matches `fix` to the part of the line that the vehicle can have reached.
 * It is `unmatched` if it is too far from that part or heads against it, and
 * `ambiguous` if the choice between several legs is deferred.
 */
export function advanceProgress(
  line: MeasuredLine,
  progress: Progress,
  fix: LocationFix,
  { toleranceM, plannedSpeedMps, canDefer }: ProgressOptions
): Progress | 'unmatched' | 'ambiguous' {
  const speedMps = isStationary(fix) ? 0 : (fix.speedMps ?? plannedSpeedMps);
  const { range, ...prediction } = predictProgress(progress, fix, speedMps);
  const headingDeg = getReliableHeadingDeg(fix);
  const positionErrorM = getPositionErrorM(fix);
  const criteria = { ...prediction, positionErrorM, headingDeg };
  const projections = findProjections(
    line,
    toLngLat(fix),
    toleranceM,
    range
  ).filter(
    projection =>
      speedMps < MIN_WRONG_WAY_SPEED_MPS ||
      !isOppositeHeading(line, projection, headingDeg)
  );
  const matches = findPlausibleMatches(line, projections, criteria);
  if (matches.length === 0) {
    return 'unmatched';
  }
  if (matches.length > 1 && canDefer) {
    return 'ambiguous';
  }
  const alongM = clamp(
    smoothAlongM(matches[0].alongM, criteria),
    0,
    line.lengthM
  );
  const furthestM = Math.max(progress.furthestM, alongM);
  return { alongM, furthestM, speedMps, timestampMs: fix.timestampMs };
}

/** Dead reckoning. Its error and range grow with the time since the match. */
function predictProgress(
  progress: Progress,
  fix: LocationFix,
  speedMps: number
): Prediction {
  const elapsedS = (fix.timestampMs - progress.timestampMs) / 1000;
  const meanSpeedMps = (progress.speedMps + speedMps) / 2;
  const speedErrorMps =
    fix.speedMps === null
      ? UNMEASURED_SPEED_ERROR_MPS
      : MEASURED_SPEED_ERROR_RATIO * meanSpeedMps +
        ACCELERATION_ERROR_MPS2 * elapsedS;
  const maxSpeedMps = Math.max(progress.speedMps, speedMps) + SPEED_MARGIN_MPS;
  return {
    expectedAlongM: progress.alongM + meanSpeedMps * elapsedS,
    alongErrorM: Math.max(speedErrorMps, MIN_SPEED_ERROR_MPS) * elapsedS,
    range: {
      fromM: progress.furthestM - MAX_BACKTRACK_M,
      toM:
        progress.furthestM +
        maxSpeedMps * elapsedS +
        MAX_SMOOTHING_FACTOR * getPositionErrorM(fix),
    },
  };
}

/** The mean of the match and the prediction, weighted by inverse variance. */
function smoothAlongM(
  matchedM: number,
  { expectedAlongM, alongErrorM, positionErrorM }: MatchCriteria
): number {
  const predictionWeight =
    positionErrorM ** 2 / (positionErrorM ** 2 + alongErrorM ** 2);
  const correctionM = predictionWeight * (expectedAlongM - matchedM);
  const maxCorrectionM = MAX_SMOOTHING_FACTOR * positionErrorM;
  return matchedM + clamp(correctionM, -maxCorrectionM, maxCorrectionM);
}
