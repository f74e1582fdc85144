import type { CandidateRoute, LngLat, Step } from '../apiTypes';
import { measureLine, projectOntoLine } from '../geo';

const MAX_JOIN_DISTANCE_M = 100;

interface IndexRange {
  fromIdx: number;
  toIdx: number;
}

function trimRanges<Range extends IndexRange>(
  ranges: Range[],
  startIdx: number
): Range[] {
  return ranges
    .filter(({ toIdx }) => toIdx > startIdx)
    .map(range => ({
      ...range,
      fromIdx: Math.max(0, range.fromIdx - startIdx),
      toIdx: range.toIdx - startIdx,
    }));
}

/** Replaces the steps up to `startIdx` with one departure step. */
function trimSteps(
  { steps, geometry }: CandidateRoute,
  startIdx: number,
  distancesM: number[],
  departInstruction: string
): Step[] {
  const laterSteps = steps.filter(step => step.geometryIdx > startIdx);
  const step = steps[steps.length - laterSteps.length - 1];
  const drivenM = distancesM[startIdx] - distancesM[step.geometryIdx];
  const remainingShare = Math.max(0, 1 - drivenM / Math.max(1, step.distanceM));
  const departStep: Step = {
    ...step,
    instruction: departInstruction,
    combinedInstruction: null,
    maneuverType: 'depart',
    exitNumber: null,
    exitIdxOffset: 0,
    location: geometry[startIdx],
    geometryIdx: startIdx,
    distanceM: Math.round(step.distanceM * remainingShare),
    durationS: Math.round(step.durationS * remainingShare),
  };
  return [departStep, ...laterSteps].map(({ geometryIdx, ...fields }) => ({
    ...fields,
    geometryIdx: geometryIdx - startIdx,
  }));
}

/** The part of `candidate` after `origin`, or null if it does not pass near. */
export function joinCandidate(
  candidate: CandidateRoute,
  origin: LngLat,
  departInstruction: string
): CandidateRoute | null {
  const line = measureLine(candidate.geometry);
  const { edgeIndex, lateralM } = projectOntoLine(line, origin);
  if (lateralM > MAX_JOIN_DISTANCE_M) {
    return null;
  }
  const steps = trimSteps(
    candidate,
    edgeIndex,
    line.distancesM,
    departInstruction
  );
  return {
    ...candidate,
    steps,
    distanceM: steps.reduce((totalM, step) => totalM + step.distanceM, 0),
    durationS: steps.reduce((totalS, step) => totalS + step.durationS, 0),
    geometry: candidate.geometry.slice(edgeIndex),
    segments: trimRanges(candidate.segments, edgeIndex),
    hazards: trimRanges(candidate.hazards, edgeIndex),
  };
}
