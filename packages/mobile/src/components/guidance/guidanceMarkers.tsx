import { getPointAt, toLngLat } from '../../domain/geo';
import { getVehiclePose } from '../../domain/guidance/driveStatus';
import type { GuidanceState } from '../../domain/guidance/guidanceState';
import { getWalk, type Itinerary } from '../../domain/guidance/itinerary';
import { getAlongM } from '../../domain/guidance/tracking';
import type { DriveSnapshot } from '../../services/guidance/guidanceController';
import type { MapMarker } from '../../services/mapView';
import {
  buildCalloutMarker,
  buildLocationMarker,
  buildPinMarker,
  buildRouteEndMarker,
  CENTER_ANCHOR,
} from '../map/markers';
import { VehicleArrow } from './VehicleArrow';

/** How far along its road a callout points. */
const CALLOUT_OFFSET_M = 20;

export function buildEndMarkers(itinerary: Itinerary): MapMarker[] {
  const { geometry } = itinerary.route.candidate;
  const endPoint = geometry[geometry.length - 1];
  return [
    getWalk(itinerary)
      ? buildPinMarker('parking', endPoint)
      : buildRouteEndMarker(endPoint),
    buildPinMarker('destination', toLngLat(itinerary.destination)),
  ];
}

/** Names the road that the next maneuver leads onto. */
export function buildStreetCallout({
  route,
  maneuverIndex,
}: GuidanceState): MapMarker | null {
  const { streetName, maneuverType, alongM, distanceM } =
    route.maneuvers[maneuverIndex];
  if (streetName === null || maneuverType === 'arrive') {
    return null;
  }
  const offsetM = Math.min(CALLOUT_OFFSET_M, distanceM / 2);
  return buildCalloutMarker(
    { coordinate: getPointAt(route.line, alongM + offsetM), side: 'top' },
    { text: `<b>${streetName}</b>`, variant: 'selected' }
  );
}

/** Hangs below the route, because a vehicle that has left it is drawn above. */
export function buildRouteCallout(
  { route, tracking }: GuidanceState,
  text: string
): MapMarker {
  const alongM = getAlongM(tracking) + CALLOUT_OFFSET_M;
  return buildCalloutMarker(
    { coordinate: getPointAt(route.line, alongM), side: 'bottom' },
    { text: `<b>${text}</b>`, variant: 'plain' }
  );
}

/** The arrow points up, so a dot replaces it unless the map is heading-up. */
export function buildVehicleMarker(
  { guidance, locationError }: DriveSnapshot,
  isFollowing: boolean
): MapMarker | null {
  const pose = getVehiclePose(guidance);
  if (!pose || guidance.hasArrived) {
    return null;
  }
  if (!isFollowing || pose.headingDeg === null) {
    return buildLocationMarker(pose.point);
  }
  const isStale = locationError !== null;
  return {
    id: isStale ? 'stale-vehicle' : 'vehicle',
    coordinate: pose.point,
    isAnimated: true,
    anchor: CENTER_ANCHOR,
    content: <VehicleArrow isStale={isStale} />,
  };
}
