import {
  getAngleBetweenDeg,
  getBearingDeg,
  getDistanceM,
  type LineProjection,
  type MeasuredLine,
} from '../geo';

const OPPOSITE_HEADING_DEG = 110;
const HEADING_ERROR_DEG = 30;
const DISTANCE_COST_WEIGHT = 2;
const PLAUSIBLE_COST_MARGIN = 6;
/** How much longer the road between two legs is than the straight line. */
const MIN_LEG_DETOUR_M = 20;

/** What is known about the vehicle apart from its distance to each edge. */
export interface MatchCriteria {
  expectedAlongM: number;
  alongErrorM: number;
  positionErrorM: number;
  headingDeg: number | null;
}

export function isOppositeHeading(
  line: MeasuredLine,
  projection: LineProjection,
  headingDeg: number | null
): boolean {
  const differenceDeg = getHeadingDifferenceDeg(line, projection, headingDeg);
  return differenceDeg > OPPOSITE_HEADING_DEG;
}

/**
 * The most likely projection, which on a switchback may not be the nearest,
 * and then the best of each other leg that is almost as likely.
 */
export function findPlausibleMatches(
  line: MeasuredLine,
  projections: LineProjection[],
  criteria: MatchCriteria
): LineProjection[] {
  const ranked = projections
    .map(projection => ({
      projection,
      cost: getMatchCost(line, projection, criteria),
    }))
    .sort((a, b) => a.cost - b.cost);
  const matches: LineProjection[] = [];
  for (const { projection, cost } of ranked) {
    const isPlausible = cost - ranked[0].cost < PLAUSIBLE_COST_MARGIN;
    if (
      isPlausible &&
      matches.every(match => isOnOtherLeg(projection, match))
    ) {
      matches.push(projection);
    }
  }
  return matches;
}

function isOnOtherLeg(first: LineProjection, second: LineProjection): boolean {
  const alongM = Math.abs(first.alongM - second.alongM);
  return alongM - getDistanceM(first.point, second.point) > MIN_LEG_DETOUR_M;
}

function getMatchCost(
  line: MeasuredLine,
  projection: LineProjection,
  { expectedAlongM, alongErrorM, positionErrorM, headingDeg }: MatchCriteria
): number {
  const lateralResidual = projection.lateralM / positionErrorM;
  const headingResidual =
    getHeadingDifferenceDeg(line, projection, headingDeg) / HEADING_ERROR_DEG;
  const alongResidual =
    (projection.alongM - expectedAlongM) /
    Math.hypot(alongErrorM, positionErrorM);
  // The logarithm lets position and heading overrule a wrong expectation.
  const alongCost = DISTANCE_COST_WEIGHT * Math.log1p(alongResidual ** 2);
  return lateralResidual ** 2 + headingResidual ** 2 + alongCost;
}

function getHeadingDifferenceDeg(
  { points }: MeasuredLine,
  { edgeIndex }: LineProjection,
  headingDeg: number | null
): number {
  if (headingDeg === null) {
    return 0;
  }
  const bearingDeg = getBearingDeg(points[edgeIndex], points[edgeIndex + 1]);
  return getAngleBetweenDeg(bearingDeg, headingDeg);
}
