import type { LocationFix } from '../locationFix';
import { getReliableHeadingDeg } from './fixQuality';
import type { GuidanceRoute } from './guidanceRoute';

/** How far along the exit road a maneuver counts as done. */
const EXIT_DISTANCE_M = 8;
/** Without a heading, jitter at a junction looks like taking the exit. */
const EXIT_DISTANCE_WITHOUT_HEADING_M = 25;

/** The first maneuver beyond `alongM`, or the arrival. Never the departure. */
export function findNextManeuverIndex(
  { maneuvers }: GuidanceRoute,
  alongM: number
): number {
  const index = maneuvers.findIndex(maneuver => maneuver.alongM > alongM);
  return index === -1 ? maneuvers.length - 1 : Math.max(index, 1);
}

export function advanceManeuverIndex(
  route: GuidanceRoute,
  maneuverIndex: number,
  alongM: number,
  fix: LocationFix
): number {
  const exitDistanceM =
    getReliableHeadingDeg(fix) === null
      ? EXIT_DISTANCE_WITHOUT_HEADING_M
      : EXIT_DISTANCE_M;
  const passedM = alongM - exitDistanceM;
  const nextIndex = findNextManeuverIndex(route, passedM);
  const hasExited = passedM >= route.maneuvers[nextIndex - 1].exitM;
  return Math.max(maneuverIndex, hasExited ? nextIndex : nextIndex - 1);
}

/** The mean speed that the router expects on the step at `alongM`. */
export function getPlannedSpeedMps(
  route: GuidanceRoute,
  alongM: number
): number {
  const step = route.maneuvers[findNextManeuverIndex(route, alongM) - 1];
  // Both are rounded, so either is 0 on a very short step.
  return Math.max(step.distanceM, 1) / Math.max(step.durationS, 1);
}

export function getRemainingS(route: GuidanceRoute, alongM: number): number {
  const next = route.maneuvers[findNextManeuverIndex(route, alongM)];
  const distanceM = Math.max(0, next.alongM - alongM);
  return next.remainingS + distanceM / getPlannedSpeedMps(route, alongM);
}
