import type { CandidateRoute } from '../apiTypes';
import type { LocationFix } from '../locationFix';
import { detectArrival } from './arrival';
import { updateCourse, type Course } from './course';
import { isUsableFix } from './fixQuality';
import { buildGuidanceRoute, type GuidanceRoute } from './guidanceRoute';
import { updateHazardPrompts } from './hazardPrompts';
import { getJoinHint } from './joinHint';
import {
  createManeuverCursor,
  updateManeuverPrompts,
  type ManeuverCursor,
} from './maneuverPrompts';
import { advanceManeuverIndex, findNextManeuverIndex } from './maneuvers';
import type { Progress } from './progress';
import type { Prompt } from './prompt';
import { INITIAL_TRACKING, updateTracking, type Tracking } from './tracking';

/** Further along, the departure's compass direction no longer applies. */
const MAX_DEPARTURE_PROMPT_M = 100;

export interface GuidanceState {
  route: GuidanceRoute;
  isReroute: boolean;
  /** The last usable fix. */
  fix: LocationFix | null;
  course: Course | null;
  tracking: Tracking;
  /** The maneuver that the driver has to make next. */
  maneuverIndex: number;
  maneuverCursor: ManeuverCursor;
  announcedHazardCount: number;
  hasArrived: boolean;
}

export interface GuidanceUpdate {
  state: GuidanceState;
  prompts: Prompt[];
}

/** Pass the previous route's `course` on a reroute. */
export function createGuidanceState(
  candidate: CandidateRoute,
  course: Course | null = null
): GuidanceState {
  return {
    route: buildGuidanceRoute(candidate),
    isReroute: course !== null,
    fix: null,
    course,
    tracking: INITIAL_TRACKING,
    maneuverIndex: 1,
    maneuverCursor: createManeuverCursor(1),
    announcedHazardCount: 0,
    hasArrived: false,
  };
}

/** The guidance state machine. Its only clock is `fix.timestampMs`. */
export function updateGuidance(
  previous: GuidanceState,
  fix: LocationFix
): GuidanceUpdate {
  if (previous.hasArrived || !isUsableFix(fix, previous.fix)) {
    return { state: previous, prompts: [] };
  }
  const { route, isReroute } = previous;
  const course = updateCourse(previous.course, fix);
  const input = {
    route,
    isReroute,
    fix,
    previousFix: previous.fix ?? fix,
    courseDeg: course.headingDeg,
  };
  const tracking = updateTracking(previous.tracking, input);
  const state = { ...previous, fix, course, tracking };
  if (detectArrival(route, tracking, fix)) {
    return {
      state: { ...state, hasArrived: true },
      prompts: [{ kind: 'arrival' }],
    };
  }
  if (tracking.status !== 'onRoute') {
    return { state, prompts: previous.fix ? [] : [getJoinHint(input)] };
  }
  const entry = handleRouteEntry(state, previous.tracking, tracking.progress);
  const update = followRoute(entry.state, tracking.progress, fix);
  return { ...update, prompts: [...entry.prompts, ...update.prompts] };
}

function handleRouteEntry(
  state: GuidanceState,
  previousTracking: Tracking,
  { alongM }: Progress
): GuidanceUpdate {
  if (previousTracking.status === 'onRoute') {
    return { state, prompts: [] };
  }
  const maneuverIndex = findNextManeuverIndex(state.route, alongM);
  const isDeparture =
    previousTracking.status === 'joining' &&
    maneuverIndex === 1 &&
    alongM <= MAX_DEPARTURE_PROMPT_M;
  const { instruction } = state.route.maneuvers[0];
  return {
    // A driver who returns to the route approaches its turns and hazards anew.
    state: {
      ...state,
      maneuverIndex,
      maneuverCursor: createManeuverCursor(maneuverIndex),
      announcedHazardCount: 0,
    },
    prompts: isDeparture ? [{ kind: 'instruction', instruction }] : [],
  };
}

function followRoute(
  state: GuidanceState,
  progress: Progress,
  fix: LocationFix
): GuidanceUpdate {
  const { route, maneuverIndex, maneuverCursor, announcedHazardCount } = state;
  const maneuver = updateManeuverPrompts(route, maneuverCursor, progress);
  const hazard = updateHazardPrompts(
    route.hazardSections,
    announcedHazardCount,
    progress
  );
  return {
    state: {
      ...state,
      maneuverIndex: advanceManeuverIndex(
        route,
        maneuverIndex,
        progress.alongM,
        fix
      ),
      maneuverCursor: maneuver.cursor,
      announcedHazardCount: hazard.announcedCount,
    },
    prompts: [...maneuver.prompts, ...hazard.prompts],
  };
}
