import type { AppliedLimit, Restriction, RouteScore } from '../apiTypes';
import type { ScoredPlan } from '../routes/scoredRoute';

export type LimitEntry =
  AppliedLimit | (Restriction & { status: 'avoided'; extraMin: number });

const STATUS_ORDER: LimitEntry['status'][] = [
  'exceeded',
  'check',
  'avoided',
  'passed',
];

/** The limits on a route and those that shaped it, the most urgent first. */
export function getLimitEntries(
  {
    avoidedRestrictions,
    arrivalPoint,
  }: Pick<ScoredPlan, 'avoidedRestrictions' | 'arrivalPoint'>,
  score: RouteScore
): LimitEntry[] {
  const avoided = [...avoidedRestrictions];
  const walkCause = arrivalPoint?.restriction;
  if (
    walkCause &&
    !avoided.some(({ segmentId }) => segmentId === walkCause.segmentId)
  ) {
    avoided.push({ ...walkCause, extraMin: 0 });
  }
  return [
    ...score.limits,
    ...avoided.map(restriction => ({
      ...restriction,
      status: 'avoided' as const,
    })),
  ].sort(
    (a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status)
  );
}
