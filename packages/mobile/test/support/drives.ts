// Routes and GPS traces, written as [east, north] offsets in metres.
import type {
  ArrivalPoint,
  CandidateRoute,
  Step,
} from '../../src/domain/apiTypes';
import {
  getBearingAt,
  getPointAt,
  measureLine,
  toPosition,
  type OffsetM,
} from '../../src/domain/geo';
import {
  createGuidanceState,
  updateGuidance,
} from '../../src/domain/guidance/guidanceState';
import {
  createItinerary,
  type Itinerary,
} from '../../src/domain/guidance/itinerary';
import type { Prompt } from '../../src/domain/guidance/prompt';
import { getAlongM } from '../../src/domain/guidance/tracking';
import type { LocationFix } from '../../src/domain/locationFix';
import { createTrip } from '../../src/domain/trip';
import {
  buildCandidate,
  buildGeocodedPlace,
  buildPoint,
  buildRouteScore,
  buildScoredSegment,
  buildStep,
} from './builders';
import type { FakeServices } from './fakeServices';
import { buildVehicle } from './storedRecords';

const PLANNED_SPEED_MPS = 10;

/** A fix that comes `intervalS` after the one before it. */
export type TraceFix = Omit<LocationFix, 'timestampMs'> & { intervalS: number };

interface RouteFields extends Partial<CandidateRoute> {
  /** The maneuvers between departure and arrival, by index of their point. */
  turns?: Record<number, Partial<Step>>;
  tunnelEdgeIndices?: number[];
}

export const RIGHT_TURN: Partial<Step> = {
  maneuverType: 'turn_right',
  instruction: 'Turn right onto Via Bivona',
  streetName: 'Via Bivona',
};

export const LEFT_TURN: Partial<Step> = {
  maneuverType: 'turn_left',
  instruction: 'Turn left onto Via Carini',
  streetName: 'Via Carini',
};

export const CAR_PARK: ArrivalPoint = {
  ...toPosition(buildPoint()),
  kind: 'car_park',
  name: 'Parcheggio Lumbi',
  walkDistanceM: 280,
  walkDurationS: 240,
  walkGeometry: [buildPoint(), buildPoint(280, 0)],
  restriction: null,
};

/** Parses a path such as '0,0 0,500 300,500'. */
function parsePath(path: string) {
  return path
    .split(' ')
    .map(point => buildPoint(...(point.split(',').map(Number) as OffsetM)));
}

/** Edge `i` of `path` is the segment `segment-i`. */
export function buildRoute(
  path: string,
  { turns = {}, tunnelEdgeIndices = [], ...fields }: RouteFields = {}
): CandidateRoute {
  const geometry = parsePath(path);
  const { distancesM } = measureLine(geometry);
  const [departure, arrival] = buildCandidate({ geometry }).steps;
  const stepFields: Record<number, Partial<Step>> = {
    0: departure,
    ...turns,
    [geometry.length - 1]: arrival,
  };
  const indices = Object.keys(stepFields).map(Number);
  const steps = indices.map((geometryIdx, stepIndex) => {
    const endIndex = indices[stepIndex + 1] ?? geometryIdx;
    const distanceM = Math.round(
      distancesM[endIndex] - distancesM[geometryIdx]
    );
    return buildStep({
      ...stepFields[geometryIdx],
      geometryIdx,
      location: geometry[geometryIdx],
      distanceM,
      durationS: Math.round(distanceM / PLANNED_SPEED_MPS),
    });
  });
  const segments = geometry.slice(1).map((_, index) => ({
    segmentId: `segment-${index}`,
    fromIdx: index,
    toIdx: index + 1,
    streetName: steps.filter(step => step.geometryIdx <= index).at(-1)!
      .streetName,
    isTunnel: tunnelEdgeIndices.includes(index),
  }));
  return buildCandidate({ geometry, steps, segments, ...fields });
}

/** One fix a second along `path`, at 10 m/s unless `speedMps` says otherwise. */
export function driveAlong(
  path: string,
  fields: Partial<TraceFix> = {}
): TraceFix[] {
  const line = measureLine(parsePath(path));
  const speedMps = fields.speedMps ?? PLANNED_SPEED_MPS;
  const fixCount = Math.round(line.lengthM / speedMps) + 1;
  return Array.from({ length: fixCount }, (_, index) => ({
    ...toPosition(getPointAt(line, index * speedMps)),
    headingDeg: getBearingAt(line, index * speedMps),
    speedMps,
    accuracyM: 5,
    intervalS: 1,
    ...fields,
  }));
}

export function standAt(
  point: string,
  fixCount = 1,
  fields: Partial<TraceFix> = {}
): TraceFix[] {
  return Array.from({ length: fixCount }, () => ({
    ...toPosition(parsePath(point)[0]),
    headingDeg: null,
    speedMps: 0,
    accuracyM: 5,
    intervalS: 1,
    ...fields,
  }));
}

export function delayTrace(gapS: number, [first, ...rest]: TraceFix[]) {
  return [{ ...first, intervalS: gapS }, ...rest];
}

export function buildActiveTrip(
  candidate: CandidateRoute,
  fields?: Partial<Itinerary>
) {
  const destination = buildGeocodedPlace({ label: 'Teatro Antico' });
  const trip = createTrip(
    { id: 'trip-1', destinationId: destination.id, routeKind: 'comfort' },
    new Date()
  );
  const segment = buildScoredSegment({
    toIdx: candidate.geometry.length - 1,
    lengthM: candidate.distanceM,
  });
  const itinerary = createItinerary({
    tripId: trip.id,
    destination,
    route: { candidate, score: buildRouteScore({ segments: [segment] }) },
    arrivalPoint: null,
    vehicle: buildVehicle(),
    fastestTightM: null,
    ...fields,
  });
  return { trip, itinerary };
}

/** Emits the traces through the fake location source, on the fake clock. */
export async function emitTraces(
  { locationSource }: FakeServices,
  ...traces: TraceFix[][]
) {
  for (const { intervalS, ...fix } of traces.flat()) {
    jest.setSystemTime(Date.now() + intervalS * 1000);
    await locationSource.emitFix({ ...fix, timestampMs: Date.now() });
  }
}

/** Runs the traces through the state machine, one after another. */
export function replayDrive(
  candidate: CandidateRoute,
  ...traces: TraceFix[][]
) {
  let state = createGuidanceState(candidate);
  let timestampMs = 0;
  let wasOffRoute = false;
  const prompts: (Prompt & { alongM: number })[] = [];
  for (const { intervalS, ...fix } of traces.flat()) {
    timestampMs += intervalS * 1000;
    const update = updateGuidance(state, { ...fix, timestampMs });
    state = update.state;
    wasOffRoute ||= state.tracking.status === 'offRoute';
    const alongM = Math.round(getAlongM(state.tracking));
    prompts.push(...update.prompts.map(prompt => ({ ...prompt, alongM })));
  }
  return { state, prompts, wasOffRoute, alongM: getAlongM(state.tracking) };
}
