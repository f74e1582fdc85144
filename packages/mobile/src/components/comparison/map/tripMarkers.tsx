import type { Position } from '../../../domain/apiTypes';
import { getDistanceM, toLngLat } from '../../../domain/geo';
import type { Size } from '../../../domain/map/calloutLayout';
import { findExceededLimit } from '../../../domain/routes/scoredRoute';
import { getWalk } from '../../../domain/guidance/itinerary';
import type { Comparison } from '../../../hooks/planning/useComparison';
import type { MapMarker } from '../../../services/mapView';
import { LOCATION_DOT_SIZE } from '../../map/MapDots';
import { PIN_SIZE } from '../../map/MapPin';
import {
  buildLocationMarker,
  buildPinMarker,
  buildRouteEndMarker,
  CENTER_ANCHOR,
} from '../../map/markers';
import { RestrictionSign } from '../RestrictionSign';

const SIGN_SIZE = 36;
/** Any nearer, and the destination pin's own dot marks the end of the route. */
const MIN_END_GAP_M = 15;

export type SizedMarker = MapMarker & { size: Size };

export function buildEndpointMarkers(
  origin: Position | null,
  destination: Position | null
): SizedMarker[] {
  return [
    origin && {
      ...buildLocationMarker(toLngLat(origin), false),
      size: LOCATION_DOT_SIZE,
    },
    destination && {
      ...buildPinMarker('destination', toLngLat(destination)),
      size: PIN_SIZE,
    },
  ].filter(marker => marker !== null);
}

function buildArrivalMarker({
  trip,
  selected,
}: Comparison): SizedMarker | null {
  const { geometry } = selected.route.candidate;
  const endPoint = geometry[geometry.length - 1];
  if (getWalk(trip.plan)) {
    return { ...buildPinMarker('parking', endPoint), size: PIN_SIZE };
  }
  return getDistanceM(endPoint, toLngLat(trip.query.destination)) <
    MIN_END_GAP_M
    ? null
    : { ...buildRouteEndMarker(endPoint), size: LOCATION_DOT_SIZE };
}

/** Every excluded option holds the route of Fastest, so one sign is enough. */
function buildLimitMarker({
  options: [fastest],
  selected,
  isExplaining,
}: Comparison): SizedMarker | null {
  const limit = findExceededLimit(
    (isExplaining ? selected : fastest).route.score
  );
  return (
    limit && {
      id: 'limit',
      coordinate: limit.location,
      anchor: CENTER_ANCHOR,
      size: { width: SIGN_SIZE, height: SIGN_SIZE },
      content: <RestrictionSign restriction={limit} size={SIGN_SIZE} />,
    }
  );
}

export function buildTripMarkers(comparison: Comparison): SizedMarker[] {
  const { origin, destination } = comparison.trip.query;
  return [
    buildArrivalMarker(comparison),
    buildLimitMarker(comparison),
    ...buildEndpointMarkers(origin, destination),
  ].filter(marker => marker !== null);
}
