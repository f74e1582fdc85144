import type { LineRange } from '../geo';
import {
  findSegment,
  type GuidanceRoute,
  type RouteSegment,
} from './guidanceRoute';
import type { GuidanceState } from './guidanceState';
import { findActiveHazard } from './hazardPrompts';
import { findNextManeuverIndex } from './maneuvers';
import { getAlongM } from './tracking';

/** A segment that ends within this distance is the way to the junction. */
const LOOK_AHEAD_M = 20;
const MAX_TURN_DISTANCE_M = 500;
/** Refusing one stretch of a long road leaves the rest of it usable. */
const MAX_AVOIDED_LENGTH_M = 300;

export interface AvoidedRoad {
  streetName: string | null;
  segmentIds: string[];
}

export interface AvoidableRoad extends AvoidedRoad, LineRange {
  relation: 'ahead' | 'nextTurn' | 'hazard';
}

/**
 * The roads that "Avoid this road" can mean: the one ahead, the one after the
 * next turn and the one in the warning. They are distinct and in that order.
 */
export function findAvoidableRoads(state: GuidanceState): AvoidableRoad[] {
  const { route, announcedHazardCount } = state;
  const alongM = getAlongM(state.tracking);
  const turn = route.maneuvers[state.maneuverIndex];
  const hasTurn = turn.maneuverType !== 'arrive';
  const roads: AvoidableRoad[] = [];
  if (!hasTurn || turn.alongM - alongM > LOOK_AHEAD_M) {
    roads.push(buildRoad(route, 'ahead', alongM + LOOK_AHEAD_M));
  }
  if (hasTurn && turn.alongM - alongM <= MAX_TURN_DISTANCE_M) {
    roads.push(buildRoad(route, 'nextTurn', turn.exitM));
  }
  const hazard = findActiveHazard(
    route.hazardSections,
    announcedHazardCount,
    alongM
  );
  if (hazard && hazard.fromM > alongM + LOOK_AHEAD_M) {
    const isListed = roads.some(
      ({ fromM, toM }) => fromM <= hazard.fromM && hazard.fromM < toM
    );
    return isListed
      ? roads
      : [...roads, buildRoad(route, 'hazard', hazard.fromM)];
  }
  return roads;
}

/**
 * The avoided segments that `route` enters. Those at its start do not count,
 * because a new route may have to leave the avoided road first.
 */
export function findAvoidedRoad(
  { segments }: GuidanceRoute,
  avoidedSegmentIds: string[]
): AvoidedRoad | null {
  const isAvoided = ({ segmentId }: RouteSegment) =>
    avoidedSegmentIds.includes(segmentId);
  const enteredSegments = segments
    .slice(segments.findIndex(segment => !isAvoided(segment)))
    .filter(isAvoided);
  return enteredSegments.length > 0 ? toAvoidedRoad(enteredSegments) : null;
}

function toAvoidedRoad(segments: RouteSegment[]): AvoidedRoad {
  return {
    streetName: segments[0].streetName,
    segmentIds: segments.map(({ segmentId }) => segmentId),
  };
}

/** The segments from `startM` until the street's name changes or a turn. */
function buildRoad(
  route: GuidanceRoute,
  relation: AvoidableRoad['relation'],
  startM: number
): AvoidableRoad {
  const first = findSegment(route, startM);
  const nextTurn = route.maneuvers[findNextManeuverIndex(route, startM)];
  const endM = Math.min(nextTurn.alongM, startM + MAX_AVOIDED_LENGTH_M);
  const segments = [first];
  for (const next of route.segments.slice(route.segments.indexOf(first) + 1)) {
    if (next.fromM >= endM || next.streetName !== first.streetName) {
      break;
    }
    segments.push(next);
  }
  return {
    ...toAvoidedRoad(segments),
    relation,
    fromM: first.fromM,
    toM: segments[segments.length - 1].toM,
  };
}
