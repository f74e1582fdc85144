import type { GuidanceRoute, Maneuver } from './guidanceRoute';
import { findNextManeuverIndex } from './maneuvers';
import type { Progress } from './progress';
import type { Prompt } from './prompt';

const FINAL_LEAD_S = 7;
const MIN_FINAL_LEAD_M = 40;
const ADVANCE_LEAD_S = 30;
const MIN_ADVANCE_LEAD_M = 200;
/** In multiples of the final lead: nearer, the two prompts would run together. */
const MIN_ADVANCE_FACTOR = 2.5;
const MIN_CONTINUE_DISTANCE_M = 2_000;
const MIN_COMBINE_DISTANCE_M = 60;

const STAGES = ['silent', 'continue', 'advance', 'final'] as const;
type Stage = (typeof STAGES)[number];

/** The first maneuver without its final prompt, and its last spoken stage. */
export interface ManeuverCursor {
  maneuverIndex: number;
  stage: Stage;
}

interface ManeuverPromptUpdate {
  cursor: ManeuverCursor;
  prompts: Prompt[];
}

export function updateManeuverPrompts(
  route: GuidanceRoute,
  previousCursor: ManeuverCursor,
  { alongM, speedMps }: Progress
): ManeuverPromptUpdate {
  const cursor = skipPassedManeuvers(route, previousCursor, alongM);
  const { maneuverIndex } = cursor;
  const maneuver = route.maneuvers.at(maneuverIndex);
  const previousManeuver = route.maneuvers[maneuverIndex - 1];
  if (!maneuver || alongM < previousManeuver.alongM) {
    return { cursor, prompts: [] };
  }
  const distanceM = maneuver.alongM - alongM;
  const stage = getStage(distanceM, speedMps);
  if (STAGES.indexOf(stage) <= STAGES.indexOf(cursor.stage)) {
    return { cursor, prompts: [] };
  }
  if (stage === 'final') {
    return buildFinalUpdate(maneuver, maneuverIndex, speedMps);
  }
  // On a roundabout, only a final prompt is too urgent to wait for the exit.
  if (alongM < previousManeuver.exitM) {
    return { cursor, prompts: [] };
  }
  const prompt: Prompt =
    stage === 'continue'
      ? { kind: 'continue', distanceM }
      : { kind: 'advanceNotice', instruction: maneuver.instruction, distanceM };
  return { cursor: { maneuverIndex, stage }, prompts: [prompt] };
}

export function createManeuverCursor(maneuverIndex: number): ManeuverCursor {
  return { maneuverIndex, stage: 'silent' };
}

function skipPassedManeuvers(
  route: GuidanceRoute,
  cursor: ManeuverCursor,
  alongM: number
): ManeuverCursor {
  const nextIndex = findNextManeuverIndex(route, alongM);
  return nextIndex > cursor.maneuverIndex
    ? createManeuverCursor(nextIndex)
    : cursor;
}

function getFinalLeadM(speedMps: number): number {
  return Math.max(MIN_FINAL_LEAD_M, FINAL_LEAD_S * speedMps);
}

function getStage(distanceM: number, speedMps: number): Stage {
  const finalLeadM = getFinalLeadM(speedMps);
  if (distanceM <= finalLeadM) {
    return 'final';
  }
  if (distanceM <= Math.max(MIN_ADVANCE_LEAD_M, ADVANCE_LEAD_S * speedMps)) {
    return distanceM >= MIN_ADVANCE_FACTOR * finalLeadM ? 'advance' : 'silent';
  }
  return distanceM >= MIN_CONTINUE_DISTANCE_M ? 'continue' : 'silent';
}

function buildFinalUpdate(
  { instruction, combinedInstruction, distanceM, maneuverType }: Maneuver,
  maneuverIndex: number,
  speedMps: number
): ManeuverPromptUpdate {
  const isNextClose =
    distanceM <= Math.max(MIN_COMBINE_DISTANCE_M, getFinalLeadM(speedMps));
  if (combinedInstruction !== null && isNextClose) {
    return {
      cursor: createManeuverCursor(maneuverIndex + 2),
      prompts: [{ kind: 'instruction', instruction: combinedInstruction }],
    };
  }
  return {
    cursor: createManeuverCursor(maneuverIndex + 1),
    // The arrival prompt follows within seconds.
    prompts:
      maneuverType === 'arrive' ? [] : [{ kind: 'instruction', instruction }],
  };
}
