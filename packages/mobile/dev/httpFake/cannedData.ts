import type {
  AppliedLimit,
  CandidateRoute,
  RouteScore,
  ScoredSegment,
  VehicleDimensions,
} from '../../src/domain/apiTypes';
import { getDistanceM, toPosition } from '../../src/domain/geo';
import {
  buildCandidate,
  buildGeocodedPlace,
  buildPoint,
  buildRestriction,
  buildRouteScore,
  buildScoredSegment,
} from '../../test/support/builders';
import type { Suggestions } from '../devApi';

const HEIGHT_LIMIT_M = 3.5;
const START = buildPoint(0, 0);
const END = buildPoint(0, 1200);

interface CannedRoute extends Pick<
  CandidateRoute,
  'kind' | 'durationS' | 'majorRoadShare'
> {
  geometry: CandidateRoute['geometry'];
  /** One for each edge of `geometry`. */
  roads: Partial<ScoredSegment>[];
}

const ROUTES: CannedRoute[] = [
  {
    kind: 'fastest',
    durationS: 240,
    majorRoadShare: 0.1,
    geometry: [START, buildPoint(0, 900), END],
    roads: [
      {
        streetName: "Via dell'Arco",
        score: 60,
        widthM: 4,
        reasons: ['oncoming_narrow', 'steep'],
        gradientPercent: 14,
      },
      {
        streetName: 'Vicolo Stretto',
        score: 30,
        widthM: 3.4,
        reasons: ['oncoming_narrow', 'tight_bend', 'alley_likely'],
      },
    ],
  },
  {
    kind: 'comfort',
    durationS: 360,
    majorRoadShare: 0.5,
    geometry: [START, buildPoint(-500, 600), END],
    roads: [
      { streetName: 'Viale dei Pini', score: 100 },
      { streetName: 'Via Larga', score: 85, reasons: ['hairpin'] },
    ],
  },
  {
    kind: 'main',
    durationS: 480,
    majorRoadShare: 0.9,
    geometry: [START, buildPoint(800, 600), END],
    roads: [
      { streetName: 'Strada Statale', score: 85, reasons: ['hairpin'] },
      { streetName: 'Via del Ponte', score: 70, reasons: ['tight_bend'] },
    ],
  },
];

const HEIGHT_LIMIT = buildRestriction({
  kind: 'height',
  value: HEIGHT_LIMIT_M,
  streetName: "Via dell'Arco",
  segmentId: 'fastest-0',
});

export const PLACES = [
  buildGeocodedPlace({
    id: 'square',
    label: 'Piazza Duomo',
    ...toPosition(END),
  }),
  buildGeocodedPlace({
    id: 'hotel',
    label: 'Hotel Duomo',
    kind: 'hotel',
    ...toPosition(END),
  }),
];

export const SUGGESTIONS: Suggestions = {
  start: { label: 'Mazzarino', ...toPosition(START) },
  destinations: [
    {
      ...PLACES[0],
      note: `Fastest has a height limit of ${HEIGHT_LIMIT_M} m.`,
    },
  ],
};

export const CANDIDATES = ROUTES.map(route => {
  const { kind, durationS, majorRoadShare, geometry } = route;
  const segments = buildSegments(route).map(
    ({ segmentId, fromIdx, toIdx, streetName }) => ({
      segmentId,
      fromIdx,
      toIdx,
      streetName,
      isTunnel: false,
    })
  );
  return buildCandidate({
    id: kind,
    kind,
    durationS,
    majorRoadShare,
    geometry,
    segments,
  });
});

/** Returns the scores of the canned routes whose id is in `routeIds`. */
export function buildScores(
  routeIds: string[],
  vehicle: VehicleDimensions
): RouteScore[] {
  const limit: AppliedLimit = {
    ...HEIGHT_LIMIT,
    status: vehicle.heightM > HEIGHT_LIMIT_M ? 'exceeded' : 'passed',
  };
  return ROUTES.filter(({ kind }) => routeIds.includes(kind)).map(route =>
    buildScore(route, limit)
  );
}

function buildScore(route: CannedRoute, limit: AppliedLimit): RouteScore {
  const hasLimit = ({ segmentId }: ScoredSegment) =>
    segmentId === limit.segmentId;
  const segments = buildSegments(route).map((segment): ScoredSegment =>
    hasLimit(segment) && limit.status === 'exceeded'
      ? { ...segment, legalBlock: 'height' }
      : segment
  );
  const sumLengthsM = (getWeight: (segment: ScoredSegment) => number) =>
    segments.reduce(
      (sum, segment) => sum + segment.lengthM * getWeight(segment),
      0
    );
  return buildRouteScore({
    routeId: route.kind,
    score: Math.round(sumLengthsM(({ score }) => score) / sumLengthsM(() => 1)),
    tightM: sumLengthsM(({ isTight }) => Number(isTight)),
    excluded: segments.some(({ legalBlock }) => legalBlock),
    segments,
    limits: segments.some(hasLimit) ? [limit] : [],
  });
}

function buildSegments({ kind, geometry, roads }: CannedRoute) {
  return roads.map((road, index) =>
    buildScoredSegment({
      segmentId: `${kind}-${index}`,
      fromIdx: index,
      toIdx: index + 1,
      lengthM: Math.round(getDistanceM(geometry[index], geometry[index + 1])),
      ...road,
    })
  );
}
