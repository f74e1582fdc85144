export type ScoreBand = 'good' | 'fair' | 'tight' | 'unknown';

const MIN_GOOD_SCORE = 70;
const MIN_FAIR_SCORE = 40;

export function getScoreBand(score: number, isKnown = true): ScoreBand {
  if (!isKnown) {
    return 'unknown';
  }
  if (score >= MIN_GOOD_SCORE) {
    return 'good';
  }
  return score >= MIN_FAIR_SCORE ? 'fair' : 'tight';
}
