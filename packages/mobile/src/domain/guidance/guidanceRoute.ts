import type { CandidateRoute, CandidateSegment, Step } from '../apiTypes';
import { measureLine, type LineRange, type MeasuredLine } from '../geo';
import { mergeHazards, type HazardSection } from './hazardSections';

/** A shorter tunnel is an arch or underpass, which does not cut GPS off. */
const MIN_TUNNEL_LENGTH_M = 50;

export interface Maneuver extends Step {
  alongM: number;
  /** Where the exit road starts. Beyond `alongM` only at a roundabout. */
  exitM: number;
  /** From this maneuver to the end of the route. */
  remainingS: number;
}

export type RouteSegment = CandidateSegment & LineRange;

/** A candidate with every index converted to a distance along its line. */
export interface GuidanceRoute {
  line: MeasuredLine;
  /** Starts with the departure and ends with the arrival. */
  maneuvers: Maneuver[];
  segments: RouteSegment[];
  hazardSections: HazardSection[];
  tunnels: LineRange[];
}

export function buildGuidanceRoute(candidate: CandidateRoute): GuidanceRoute {
  const line = measureLine(candidate.geometry);
  const segments = candidate.segments.map(segment => addRange(segment, line));
  const hazards = candidate.hazards.map(hazard => addRange(hazard, line));
  return {
    line,
    maneuvers: buildManeuvers(candidate.steps, line),
    segments,
    hazardSections: mergeHazards(hazards),
    tunnels: findTunnels(segments),
  };
}

export function findSegment(
  { segments }: GuidanceRoute,
  alongM: number
): RouteSegment {
  const lastSegment = segments[segments.length - 1];
  return segments.find(segment => alongM < segment.toM) ?? lastSegment;
}

function addRange<Item extends { fromIdx: number; toIdx: number }>(
  item: Item,
  { distancesM }: MeasuredLine
): Item & LineRange {
  return {
    ...item,
    fromM: distancesM[item.fromIdx],
    toM: distancesM[item.toIdx],
  };
}

function buildManeuvers(
  steps: Step[],
  { distancesM }: MeasuredLine
): Maneuver[] {
  const maneuvers: Maneuver[] = [];
  let remainingS = steps.reduce((sum, step) => sum + step.durationS, 0);
  for (const step of steps) {
    const alongM = distancesM[step.geometryIdx];
    const exitM = distancesM[step.geometryIdx + step.exitIdxOffset];
    maneuvers.push({ ...step, alongM, exitM, remainingS });
    remainingS -= step.durationS;
  }
  return maneuvers;
}

function findTunnels(segments: RouteSegment[]): LineRange[] {
  const tunnels: LineRange[] = [];
  for (const { fromM, toM } of segments.filter(segment => segment.isTunnel)) {
    const previous = tunnels.at(-1);
    if (previous?.toM === fromM) {
      previous.toM = toM;
    } else {
      tunnels.push({ fromM, toM });
    }
  }
  return tunnels.filter(({ fromM, toM }) => toM - fromM >= MIN_TUNNEL_LENGTH_M);
}
