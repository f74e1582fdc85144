import type {
  CandidateRoute,
  Coverage,
  GeocodedPlace,
  Hazard,
  LngLat,
  Restriction,
  RoutePlan,
  RouteScore,
  ScoredSegment,
  Step,
} from '../../src/domain/apiTypes';
import { addOffset, measureLine, toPosition } from '../../src/domain/geo';
import type { LocationFix } from '../../src/domain/locationFix';

const ORIGIN: LngLat = [14.216, 37.305];
const MODEL_VERSION = '1';

/** The point that lies `eastM` and `northM` metres from the default location. */
export function buildPoint(eastM = 0, northM = 0): LngLat {
  return addOffset(ORIGIN, [eastM, northM]);
}

export function buildLocationFix(fields?: Partial<LocationFix>): LocationFix {
  return {
    ...toPosition(ORIGIN),
    accuracyM: 5,
    headingDeg: null,
    speedMps: null,
    timestampMs: Date.now(),
    ...fields,
  };
}

export function buildGeocodedPlace(
  fields?: Partial<GeocodedPlace>
): GeocodedPlace {
  return {
    id: 'place-1',
    label: 'Via Roma',
    kind: 'street',
    town: 'Mazzarino',
    ...toPosition(buildPoint(0, 1000)),
    ...fields,
  };
}

export function buildStep(fields?: Partial<Step>): Step {
  return {
    instruction: 'Head north on Via Roma',
    combinedInstruction: null,
    distanceM: 1000,
    durationS: 120,
    maneuverType: 'depart',
    location: ORIGIN,
    geometryIdx: 0,
    streetName: 'Via Roma',
    exitNumber: null,
    exitIdxOffset: 0,
    ...fields,
  };
}

export function buildHazard(fields?: Partial<Hazard>): Hazard {
  return {
    kind: 'narrow',
    fromIdx: 1,
    toIdx: 2,
    streetName: 'Via Roma',
    widthM: 2.8,
    gradientPercent: null,
    isMarginal: false,
    ...fields,
  };
}

/** By default 1 km due north. The distance, steps and segment follow `geometry`. */
export function buildCandidate(
  fields: Partial<CandidateRoute> = {}
): CandidateRoute {
  const {
    geometry = [ORIGIN, buildPoint(0, 500), buildPoint(0, 1000)],
    distanceM = Math.round(measureLine(geometry).lengthM),
    durationS = 120,
  } = fields;
  const lastIndex = geometry.length - 1;
  return {
    id: 'route-1',
    kind: 'fastest',
    durationS,
    distanceM,
    geometry,
    steps: [
      buildStep({ location: geometry[0], distanceM, durationS }),
      buildStep({
        instruction: 'Arrive at your destination',
        maneuverType: 'arrive',
        location: geometry[lastIndex],
        geometryIdx: lastIndex,
        distanceM: 0,
        durationS: 0,
      }),
    ],
    majorRoadShare: 0.5,
    segments: [
      {
        segmentId: 'segment-1',
        fromIdx: 0,
        toIdx: lastIndex,
        streetName: 'Via Roma',
        isTunnel: false,
      },
    ],
    hazards: [],
    warnings: [],
    ...fields,
  };
}

export function buildRoutePlan(fields?: Partial<RoutePlan>): RoutePlan {
  return {
    candidates: [buildCandidate()],
    avoidedRestrictions: [],
    departurePoint: null,
    arrivalPoint: null,
    blockingRestriction: null,
    noRouteReason: null,
    modelVersion: MODEL_VERSION,
    ...fields,
  };
}

export function buildRestriction(fields?: Partial<Restriction>): Restriction {
  return {
    kind: 'height',
    basis: 'legal',
    value: 2.4,
    rawValue: null,
    condition: null,
    name: null,
    streetName: 'Via Roma',
    segmentId: 'segment-1',
    location: buildPoint(0, 500),
    ...fields,
  };
}

export function buildScoredSegment(
  fields: Partial<ScoredSegment> = {}
): ScoredSegment {
  const { score = 80 } = fields;
  return {
    segmentId: 'segment-1',
    fromIdx: 0,
    toIdx: 2,
    lengthM: 1000,
    score,
    known: true,
    reasons: [],
    legalBlock: null,
    streetName: 'Via Roma',
    widthM: 6,
    widthSource: 'mapped',
    gradientPercent: null,
    reportCount: 0,
    isTight: score < 40,
    ...fields,
  };
}

export function buildRouteScore(fields: Partial<RouteScore> = {}): RouteScore {
  const { score = 80 } = fields;
  return {
    routeId: 'route-1',
    score,
    tightM: 0,
    unknownLengthM: 0,
    confidence: 'high',
    dataQuality: 'good',
    excluded: false,
    segments: [buildScoredSegment({ score })],
    limits: [],
    areas: [
      {
        name: 'Mazzarino',
        dataQuality: 'good',
        lengthM: 1000,
        unknownLengthM: 0,
        hasElevation: true,
      },
    ],
    modelVersion: MODEL_VERSION,
    ...fields,
  };
}

export function buildCoverage(fields?: Partial<Coverage>): Coverage {
  const outline = [
    buildPoint(-3000, -3000),
    buildPoint(3000, -3000),
    buildPoint(3000, 3000),
    buildPoint(-3000, 3000),
    buildPoint(-3000, -3000),
  ];
  return {
    areas: [
      {
        name: 'Mazzarino',
        center: toPosition(ORIGIN),
        outlines: [outline],
        hasData: true,
      },
    ],
    modelVersion: MODEL_VERSION,
    datasetDate: '2026-05-01T12:00:00Z',
    isSample: false,
    ...fields,
  };
}
