import { roundToMinutes } from '../duration';
import { selectFastestRoute, type RouteOption } from './routeSelection';

/**
 * The minutes over the quickest option that can be driven, as the difference
 * between the two rounded figures that the cards show.
 */
export function getExtraMin(
  { route }: RouteOption,
  options: RouteOption[]
): number {
  const quickest =
    selectFastestRoute(options.map(option => option.route)) ?? route;
  return (
    roundToMinutes(route.candidate.durationS) -
    roundToMinutes(quickest.candidate.durationS)
  );
}

/** One option for each distinct line on the map, `selected` first. */
export function getDistinctOptions(
  options: RouteOption[],
  selected: RouteOption
): RouteOption[] {
  const selectedLineKind = selected.sameAs ?? selected.kind;
  return [
    selected,
    ...options.filter(
      ({ kind, sameAs }) => sameAs === null && kind !== selectedLineKind
    ),
  ];
}
