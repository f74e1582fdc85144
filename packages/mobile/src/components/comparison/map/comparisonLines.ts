import { getDistinctOptions } from '../../../domain/routes/routeComparison';
import { getStretchPoints } from '../../../domain/routes/segmentGroups';
import { getWalk } from '../../../domain/guidance/itinerary';
import type { Comparison } from '../../../hooks/planning/useComparison';
import type { MapLine } from '../../../services/mapView';
import type { Theme } from '../../../theme/themes';
import {
  buildHighlightLine,
  buildRouteLines,
  buildWalkLine,
} from '../../map/routeLines';

/** An explanation shows its own route alone. The selected route is on top. */
export function buildComparisonLines(
  comparison: Comparison,
  theme: Theme
): MapLine[] {
  const { trip, options, selected, isExplaining, focus } = comparison;
  const alternatives = isExplaining
    ? []
    : getDistinctOptions(options, selected).slice(1);
  const highlightedPoints =
    typeof focus === 'object' && getStretchPoints(selected.route, focus);
  const walkPoints = getWalk(trip.plan)?.walkGeometry;
  return [
    ...alternatives.flatMap(({ route }) =>
      buildRouteLines(route, 'alternative', theme)
    ),
    ...(highlightedPoints
      ? [buildHighlightLine(highlightedPoints, theme)]
      : []),
    ...buildRouteLines(selected.route, 'selected', theme),
    ...(walkPoints ? [buildWalkLine(walkPoints, theme)] : []),
  ];
}
