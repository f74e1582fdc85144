import type { ScoredSegment } from '../apiTypes';
import { getScoreBand, type ScoreBand } from '../scoreBand';

const INITIAL_MIN_LENGTH_M = 20;
const MIN_LENGTH_GROWTH = 1.4;
const SEVERITY: Record<ScoreBand, number> = {
  good: 0,
  fair: 1,
  unknown: 2,
  tight: 3,
};

/** A stretch of a route that is drawn in one style. */
export interface BandRun {
  band: ScoreBand;
  fromIdx: number;
  toIdx: number;
  lengthM: number;
}

/** `bands[i]` is the band of `ranges[i]`. */
function joinByBand(
  ranges: Omit<BandRun, 'band'>[],
  bands: ScoreBand[]
): BandRun[] {
  const runs: BandRun[] = [];
  ranges.forEach(({ fromIdx, toIdx, lengthM }, index) => {
    const run = runs.at(-1);
    if (run?.band === bands[index]) {
      run.toIdx = toIdx;
      run.lengthM += lengthM;
    } else {
      runs.push({ band: bands[index], fromIdx, toIdx, lengthM });
    }
  });
  return runs;
}

function getWorseBand(band: ScoreBand, otherBand: ScoreBand = band): ScoreBand {
  return SEVERITY[otherBand] > SEVERITY[band] ? otherBand : band;
}

/** Gives each run under `minLengthM` the worst band of it and its neighbours. */
function absorbShortRuns(runs: BandRun[], minLengthM: number): BandRun[] {
  const bands = runs.map(({ band, lengthM }, index) =>
    lengthM < minLengthM
      ? getWorseBand(
          getWorseBand(band, runs[index - 1]?.band),
          runs[index + 1]?.band
        )
      : band
  );
  return joinByBand(runs, bands);
}

/**
 * Returns at most `maxRunCount` runs that cover `segments`. Where there would
 * be more, the shortest join a worse neighbour: no road looks better than it is.
 */
export function getBandRuns(
  segments: ScoredSegment[],
  maxRunCount: number
): BandRun[] {
  let runs = joinByBand(
    segments,
    segments.map(({ score, known }) => getScoreBand(score, known))
  );
  let minLengthM = INITIAL_MIN_LENGTH_M;
  while (runs.length > maxRunCount) {
    runs = absorbShortRuns(runs, minLengthM);
    minLengthM *= MIN_LENGTH_GROWTH;
  }
  return runs;
}
