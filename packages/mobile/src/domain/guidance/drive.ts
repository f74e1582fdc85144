// The transitions of a whole drive: guidance along one route after another.
import type { LocationFix } from '../locationFix';
import type { Trip } from '../trip';
import { findAvoidedRoad, type AvoidedRoad } from './avoidableRoads';
import {
  createGuidanceState,
  updateGuidance,
  type GuidanceState,
} from './guidanceState';
import { replaceRoute, type Itinerary, type ItineraryRoute } from './itinerary';
import { createManeuverCursor } from './maneuverPrompts';
import type { Prompt } from './prompt';
import {
  createReroute,
  filterPromptsDuringReroute,
  getNewRoutePrompts,
  needsNewRoute,
  type Reroute,
  type RerouteFailure,
} from './reroute';
import { getAlongM } from './tracking';

export interface Drive {
  trip: Trip;
  itinerary: Itinerary;
  guidance: GuidanceState;
  reroute: Reroute | null;
}

export interface DriveUpdate {
  drive: Drive;
  prompts: Prompt[];
}

/** A trip that was interrupted while avoiding a road still needs a new route. */
export function createDrive(trip: Trip, itinerary: Itinerary): Drive {
  const guidance = createGuidanceState(itinerary.route.candidate);
  const road = findAvoidedRoad(guidance.route, itinerary.avoidedSegmentIds);
  return { trip, itinerary, guidance, reroute: road && createReroute(road) };
}

export function applyFix(drive: Drive, fix: LocationFix): DriveUpdate {
  const { state: guidance, prompts } = updateGuidance(drive.guidance, fix);
  const reroute = needsNewRoute(guidance, drive.reroute) ? drive.reroute : null;
  const trip = advanceTrip(drive, guidance);
  return {
    drive: { ...drive, trip, guidance, reroute },
    prompts: reroute ? filterPromptsDuringReroute(prompts) : prompts,
  };
}

/** Marks a request as pending. Only the first of a reroute is announced. */
export function startRouteRequest(drive: Drive): DriveUpdate {
  const reroute = drive.reroute ?? createReroute(null);
  return {
    drive: { ...drive, reroute: { ...reroute, isPending: true } },
    prompts: reroute.failure ? [] : [{ kind: 'rerouting' }],
  };
}

/** Keeps the old route. A repeated failure is not announced again. */
export function failRouteRequest(
  drive: Drive,
  failure: RerouteFailure
): DriveUpdate {
  const avoidedRoad = drive.reroute?.avoidedRoad ?? null;
  const isRepeated = drive.reroute?.failure === failure;
  return {
    drive: { ...drive, reroute: { avoidedRoad, failure, isPending: false } },
    prompts: isRepeated ? [] : [{ kind: 'rerouteFailed', failure }],
  };
}

export function applyNewRoute(
  drive: Drive,
  newRoute: ItineraryRoute
): DriveUpdate {
  const { fix, course, tracking } = drive.guidance;
  const itinerary = replaceRoute(
    drive.itinerary,
    newRoute,
    getAlongM(tracking)
  );
  const guidance = createGuidanceState(newRoute.route.candidate, course);
  const rerouted = { ...drive, itinerary, guidance, reroute: null };
  const update = fix
    ? applyFix(rerouted, fix)
    : { drive: rerouted, prompts: [] };
  const routePrompts = getNewRoutePrompts(drive.itinerary, itinerary);
  return { ...update, prompts: [...update.prompts, ...routePrompts] };
}

/** Excludes `road` for the rest of the trip. */
export function avoidRoad(drive: Drive, road: AvoidedRoad): Drive {
  const { itinerary } = drive;
  const segmentIds = new Set([
    ...itinerary.avoidedSegmentIds,
    ...road.segmentIds,
  ]);
  return {
    ...drive,
    itinerary: { ...itinerary, avoidedSegmentIds: [...segmentIds] },
    reroute: createReroute(road),
  };
}

/** Reverses `avoidRoad` while there is no new route yet. */
export function keepRoute(drive: Drive): Drive {
  const { itinerary, guidance, reroute } = drive;
  const avoidedSegmentIds = itinerary.avoidedSegmentIds.filter(
    segmentId => !reroute?.avoidedRoad?.segmentIds.includes(segmentId)
  );
  // The next turn's prompts were dropped during the reroute.
  const maneuverCursor = createManeuverCursor(guidance.maneuverIndex);
  return {
    ...drive,
    itinerary: { ...itinerary, avoidedSegmentIds },
    guidance: { ...guidance, maneuverCursor },
    reroute: null,
  };
}

/** Gives up on joining the route, so that a new one is needed. */
export function leaveRoute(drive: Drive): Drive {
  const tracking = { status: 'offRoute', lastAlongM: 0 } as const;
  return { ...drive, guidance: { ...drive.guidance, tracking } };
}

function advanceTrip({ trip, guidance }: Drive, next: GuidanceState): Trip {
  const elapsedMs =
    guidance.fix && next.fix
      ? next.fix.timestampMs - guidance.fix.timestampMs
      : 0;
  if (trip.state === 'guiding') {
    return { ...trip, drivingS: trip.drivingS + elapsedMs / 1000 };
  }
  return next.tracking.status === 'onRoute'
    ? { ...trip, state: 'guiding' }
    : trip;
}
