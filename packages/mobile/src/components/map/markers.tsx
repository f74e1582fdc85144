import type { LngLat } from '../../domain/apiTypes';
import {
  CALLOUT_ANCHORS,
  type CalloutPosition,
} from '../../domain/map/calloutLayout';
import type { MapMarker } from '../../services/mapView';
import { Callout, type CalloutContent } from './Callout';
import { LocationDot, RouteEndDot } from './MapDots';
import { MapPin, PIN_ANCHOR, type PinKind } from './MapPin';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function buildLocationMarker(
  coordinate: LngLat,
  hasHalo = true
): MapMarker {
  const content = <LocationDot hasHalo={hasHalo} />;
  return {
    id: hasHalo ? 'location' : 'origin',
    coordinate,
    anchor: CENTER_ANCHOR,
    content,
  };
}

export function buildRouteEndMarker(coordinate: LngLat): MapMarker {
  const content = <RouteEndDot />;
  return { id: 'route-end', coordinate, anchor: CENTER_ANCHOR, content };
}

export function buildPinMarker(kind: PinKind, coordinate: LngLat): MapMarker {
  const content = <MapPin kind={kind} />;
  return { id: kind, coordinate, anchor: PIN_ANCHOR, content };
}

export function buildCalloutMarker(
  { coordinate, side }: CalloutPosition,
  callout: CalloutContent
): MapMarker {
  return {
    id: `callout-${callout.text}`,
    coordinate,
    anchor: CALLOUT_ANCHORS[side],
    content: <Callout {...callout} side={side} />,
  };
}
