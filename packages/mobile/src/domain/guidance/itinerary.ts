import type { ArrivalPoint, RouteScore, VehicleDimensions } from '../apiTypes';
import { clamp } from '../clamp';
import type { Place } from '../place';
import type { ScoredRoute } from '../routes/scoredRoute';

/** Nearer than this, the destination is in sight of the vehicle. */
const MIN_WALK_M = 25;

/** Sums over the driven parts of one or more routes. */
export interface DrivenTotals {
  distanceM: number;
  tightM: number;
  /** The sum of each segment's score times its driven length. */
  weightedScore: number;
  isGuess: boolean;
}

export interface ItineraryRoute {
  route: ScoredRoute;
  arrivalPoint: ArrivalPoint | null;
  /** The vehicle that `route` was planned for. */
  vehicle: VehicleDimensions;
}

/** Everything needed to continue a trip. It changes on a reroute. */
export interface Itinerary extends ItineraryRoute {
  tripId: string;
  destination: Place;
  avoidedSegmentIds: string[];
  /** The tight length of the Fastest route. Null once the route has changed. */
  fastestTightM: number | null;
  /** What was driven on the routes before `route`. */
  earlierTotals: DrivenTotals;
}

export interface TripSummary extends Omit<DrivenTotals, 'weightedScore'> {
  score: number;
  /** How much less tight road there was than on Fastest. 0 if not known. */
  savedTightM: number;
}

export function createItinerary(
  fields: Omit<Itinerary, 'avoidedSegmentIds' | 'earlierTotals'>
): Itinerary {
  return {
    ...fields,
    avoidedSegmentIds: [],
    earlierTotals: {
      distanceM: 0,
      tightM: 0,
      weightedScore: 0,
      isGuess: false,
    },
  };
}

/** `drivenM` is the distance that was driven along the old route. */
export function replaceRoute(
  itinerary: Itinerary,
  newRoute: ItineraryRoute,
  drivenM: number
): Itinerary {
  const { earlierTotals, route } = itinerary;
  return {
    ...itinerary,
    ...newRoute,
    fastestTightM: null,
    earlierTotals: addDrivenPart(earlierTotals, route.score, drivenM),
  };
}

export function summarizeTrip(itinerary: Itinerary): TripSummary {
  const { earlierTotals, route, fastestTightM } = itinerary;
  const { weightedScore, ...totals } = addDrivenPart(
    earlierTotals,
    route.score,
    Infinity
  );
  const isSingleRoute = earlierTotals.distanceM === 0;
  return {
    ...totals,
    score: isSingleRoute
      ? route.score.score
      : Math.round(weightedScore / totals.distanceM),
    savedTightM: Math.max(0, (fastestTightM ?? 0) - totals.tightM),
  };
}

/** The park-and-walk arrival, or null if the route ends at the destination. */
export function getWalk({
  arrivalPoint,
}: Pick<Itinerary, 'arrivalPoint'>): ArrivalPoint | null {
  const hasWalk =
    arrivalPoint !== null &&
    arrivalPoint.kind !== 'destination' &&
    arrivalPoint.walkDistanceM >= MIN_WALK_M;
  return hasWalk ? arrivalPoint : null;
}

function addDrivenPart(
  earlierTotals: DrivenTotals,
  { segments, confidence }: RouteScore,
  drivenM: number
): DrivenTotals {
  const totals = { ...earlierTotals };
  totals.isGuess ||= drivenM > 0 && confidence === 'low';
  let remainingM = drivenM;
  for (const segment of segments) {
    const lengthM = clamp(remainingM, 0, segment.lengthM);
    remainingM -= lengthM;
    totals.distanceM += lengthM;
    totals.tightM += segment.isTight ? lengthM : 0;
    totals.weightedScore += segment.score * lengthM;
  }
  return totals;
}
