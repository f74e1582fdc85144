import {
  findProjections,
  toLngLat,
  type LineProjection,
  type MeasuredLine,
} from '../geo';
import type { LocationFix } from '../locationFix';
import { OFF_ROUTE_DISTANCE_M } from './deviation';
import { getPositionErrorM } from './fixQuality';
import { findPlausibleMatches, isOppositeHeading } from './routeMatching';

/** Tighter than the off-route distance, which a parallel street can meet. */
export const ENTRY_DISTANCE_M = 20;
const ENTRY_ALONG_ERROR_M = 50;
/** In multiples of the fix's accuracy. */
const NEARER_EDGE_FACTOR = 2;

interface EntryOptions {
  expectedAlongM: number;
  headingDeg: number | null;
  maxDistanceM: number;
}

/**
 * Finds where a vehicle that is not being tracked is on the line, as a
 * distance along it. Returns null if it is not on the line in its direction.
 */
export function findRouteEntryM(
  line: MeasuredLine,
  fix: LocationFix,
  { expectedAlongM, headingDeg, maxDistanceM }: EntryOptions
): number | null {
  const radiusM = Math.max(maxDistanceM, OFF_ROUTE_DISTANCE_M);
  const range = { fromM: 0, toM: line.lengthM };
  const projections = findProjections(line, toLngLat(fix), radiusM, range);
  const isOpposite = (projection: LineProjection) =>
    isOppositeHeading(line, projection, headingDeg);
  const matches = findPlausibleMatches(
    line,
    projections.filter(projection => !isOpposite(projection)),
    {
      expectedAlongM,
      alongErrorM: ENTRY_ALONG_ERROR_M,
      positionErrorM: getPositionErrorM(fix),
      headingDeg,
    }
  );
  // The earliest leg skips no turn, and is where a new route starts.
  const match = matches.sort((a, b) => a.alongM - b.alongM).at(0);
  if (!match || match.lateralM > maxDistanceM) {
    return null;
  }
  // Driving one leg of a switchback backwards has the heading of the next.
  const maxNearerM = match.lateralM - NEARER_EDGE_FACTOR * fix.accuracyM;
  const isWrongWay = projections.some(
    projection => projection.lateralM < maxNearerM && isOpposite(projection)
  );
  return isWrongWay ? null : match.alongM;
}
