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

function joinEqualRuns(runs: BandRun[]): BandRun[] {
  const joinedRuns: BandRun[] = [];
  for (const run of runs) {
    const previousRun = joinedRuns.at(-1);
    if (previousRun?.band === run.band) {
      previousRun.toIdx = run.toIdx;
      previousRun.lengthM += run.lengthM;
    } else {
      joinedRuns.push({ ...run });
    }
  }
  return joinedRuns;
}

/** Gives each run under `minLengthM` the worst band of it and its neighbours. */
function absorbShortRuns(runs: BandRun[], minLengthM: number): BandRun[] {
  return runs.map((run, index) => {
    if (run.lengthM >= minLengthM) {
      return run;
    }
    const [worstRun] = runs
      .slice(Math.max(0, index - 1), index + 2)
      .sort((a, b) => SEVERITY[b.band] - SEVERITY[a.band]);
    return { ...run, band: worstRun.band };
  });
}

/**
 * Returns at most `maxRunCount` runs that cover `segments`. Where there would
 * be more, the shortest join a worse neighbour: no road looks better than it is.
 */
export function getBandRuns(
  segments: ScoredSegment[],
  maxRunCount: number
): BandRun[] {
  let runs = joinEqualRuns(
    segments.map(({ score, known, fromIdx, toIdx, lengthM }) => ({
      band: getScoreBand(score, known),
      fromIdx,
      toIdx,
      lengthM,
    }))
  );
  let minLengthM = INITIAL_MIN_LENGTH_M;
  while (runs.length > maxRunCount) {
    runs = joinEqualRuns(absorbShortRuns(runs, minLengthM));
    minLengthM *= MIN_LENGTH_GROWTH;
  }
  return runs;
}
