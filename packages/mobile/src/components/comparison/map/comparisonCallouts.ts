import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import Footprints from 'lucide-react-native/icons/footprints';

import type { LngLat, RouteKind } from '../../../domain/apiTypes';
import {
  layOutCallouts,
  type CalloutScene,
} from '../../../domain/map/calloutLayout';
import { getDistinctOptions } from '../../../domain/routes/routeComparison';
import type { RouteOption } from '../../../domain/routes/routeSelection';
import { findExceededLimit } from '../../../domain/routes/scoredRoute';
import { getStretchPoints } from '../../../domain/routes/segmentGroups';
import { isLimitedDimension } from '../../../domain/routes/vehicleFit';
import { getWalk } from '../../../domain/guidance/itinerary';
import type { Comparison } from '../../../hooks/planning/useComparison';
import type { Formatters } from '../../../i18n/formatters';
import { joinDetails } from '../../../i18n/joinDetails';
import type { MapMarker } from '../../../services/mapView';
import { estimateCalloutSize, type CalloutContent } from '../../map/Callout';
import { buildCalloutMarker } from '../../map/markers';

interface CalloutContext extends Formatters {
  t: TFunction<'comparison'>;
  onSelect: (kind: RouteKind) => void;
}

interface LineCallout {
  geometry: LngLat[];
  content: CalloutContent;
  onPress?: () => void;
}

function getRouteContent(
  { kind, route }: RouteOption,
  isSelected: boolean,
  { t, formatDuration }: CalloutContext
): CalloutContent {
  if (route.score.excluded) {
    const limitKind = findExceededLimit(route.score)?.kind ?? '';
    const label = t(
      isLimitedDimension(limitKind) ? `exceeded.${limitKind}` : 'card.excluded'
    );
    return { text: `<b>${label}</b>`, variant: 'error', icon: Ban };
  }
  return {
    text: `<b>${t(`kind.${kind}`)}</b> ${formatDuration(route.candidate.durationS)}`,
    variant: isSelected ? 'selected' : 'plain',
  };
}

function getLineCallouts(
  comparison: Comparison,
  context: CalloutContext
): LineCallout[] {
  const { trip, options, selected, isExplaining, focus } = comparison;
  const { t, formatWalkDistance, formatDuration, onSelect } = context;
  const walk = getWalk(trip.plan);
  if (typeof focus === 'object') {
    const text = `<b>${focus.worstSegment.streetName ?? t('unnamedRoad')}</b>`;
    return [
      {
        geometry: getStretchPoints(selected.route, focus),
        content: { text, variant: 'selected' },
      },
    ];
  }
  if (focus === 'walk' && walk?.walkGeometry) {
    const text = joinDetails([
      `<b>${formatWalkDistance(walk.walkDistanceM)}</b>`,
      formatDuration(walk.walkDurationS),
    ]);
    return [
      {
        geometry: walk.walkGeometry,
        content: { text, variant: 'plain', icon: Footprints },
      },
    ];
  }
  return (isExplaining ? [] : getDistinctOptions(options, selected)).map(
    option => ({
      geometry: option.route.candidate.geometry,
      content: getRouteContent(option, option === selected, context),
      onPress: option.route.score.excluded
        ? undefined
        : () => onSelect(option.kind),
    })
  );
}

/** Labels whatever the map is focused on. */
export function buildCallouts(
  comparison: Comparison,
  scene: Omit<CalloutScene, 'routes'>,
  context: CalloutContext
): MapMarker[] {
  const callouts = getLineCallouts(comparison, context);
  const routes = callouts.map(({ geometry, content }) => ({
    geometry,
    calloutSize: estimateCalloutSize(content),
  }));
  return layOutCallouts({ ...scene, routes }).map((position, index) => ({
    ...buildCalloutMarker(position, callouts[index].content),
    onPress: callouts[index].onPress,
  }));
}
