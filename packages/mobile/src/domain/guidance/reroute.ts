import type { AvoidedRoad } from './avoidableRoads';
import type { GuidanceState } from './guidanceState';
import { getWalk, type Itinerary } from './itinerary';
import type { Prompt } from './prompt';
import { getAlongM } from './tracking';

const MIN_REROUTE_INTERVAL_MS = 10_000;
const MIN_ANNOUNCED_WALK_INCREASE_M = 50;

export type RerouteFailure = 'unreachable' | 'noRoute';

/** A need for a new route, from the first request until it is met or lapses. */
export interface Reroute {
  /** The road that the driver refused. Null when the driver left the route. */
  avoidedRoad: AvoidedRoad | null;
  isPending: boolean;
  /** The outcome of the last request. It stays set during a retry. */
  failure: RerouteFailure | null;
}

export function createReroute(avoidedRoad: AvoidedRoad | null): Reroute {
  return { avoidedRoad, isPending: false, failure: null };
}

/** False once the driver is back on the route, and past any refused road. */
export function needsNewRoute(
  { route, tracking, hasArrived }: GuidanceState,
  reroute: Reroute | null
): boolean {
  const avoidedIds = reroute?.avoidedRoad?.segmentIds;
  const alongM = getAlongM(tracking);
  const isAvoidedRoadAhead =
    avoidedIds !== undefined &&
    route.segments.some(
      ({ segmentId, toM }) => toM > alongM && avoidedIds.includes(segmentId)
    );
  return !hasArrived && (tracking.status === 'offRoute' || isAvoidedRoadAhead);
}

/** `lastRequestMs` is on the clock of the fixes. */
export function shouldRequestRoute(
  guidance: GuidanceState,
  reroute: Reroute | null,
  lastRequestMs: number
): boolean {
  return (
    guidance.fix !== null &&
    guidance.fix.timestampMs - lastRequestMs >= MIN_REROUTE_INTERVAL_MS &&
    !reroute?.isPending &&
    needsNewRoute(guidance, reroute)
  );
}

/** Drops the old route's directions, which may lead into a refused road. */
export function filterPromptsDuringReroute(prompts: Prompt[]): Prompt[] {
  return prompts.filter(({ kind }) => kind === 'hazard');
}

/** What the route cards would have said, since a reroute shows none. */
export function getNewRoutePrompts(
  previous: Itinerary,
  next: Itinerary
): Prompt[] {
  const prompts: Prompt[] = [];
  if (next.route.candidate.warnings.includes('leaves_closed_zone')) {
    prompts.push({ kind: 'closedZone' });
  }
  const previousM = getWalk(previous)?.walkDistanceM ?? 0;
  const distanceM = getWalk(next)?.walkDistanceM ?? 0;
  if (distanceM - previousM >= MIN_ANNOUNCED_WALK_INCREASE_M) {
    prompts.push({ kind: 'longerWalk', distanceM });
  }
  return prompts;
}
