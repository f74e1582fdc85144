import type { ScoredRoute } from './scoredRoute';

/**
 * The route score is a mean, so it hides a short stretch that leaves the
 * vehicle almost no room. An estimated width makes that only likely.
 */
export function getWidthWarning({
  candidate,
  score,
}: ScoredRoute): 'marginal' | 'likelyNarrow' | null {
  if (candidate.warnings.includes('marginal_road')) {
    return 'marginal';
  }
  const hasNarrowEstimate = score.segments.some(
    ({ reasons, widthSource }) =>
      widthSource === 'estimated' && reasons.includes('narrow')
  );
  return hasNarrowEstimate ? 'likelyNarrow' : null;
}
