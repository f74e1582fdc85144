import type { RouteKind } from '../apiTypes';
import { hasSameGeometry, type ScoredRoute } from './scoredRoute';

export const ROUTE_KINDS: RouteKind[] = ['fastest', 'comfort', 'main'];

/** The route behind one card of the comparison. */
export interface RouteOption {
  kind: RouteKind;
  route: ScoredRoute;
  /** The first earlier option that follows the same roads. */
  sameAs: RouteKind | null;
}

/** Returns the route with the highest `getValue`. Ties go to the quicker. */
function findBestRoute(
  routes: ScoredRoute[],
  getValue: (route: ScoredRoute) => number
): ScoredRoute | null {
  const sortedRoutes = [...routes].sort(
    (a, b) =>
      getValue(b) - getValue(a) || a.candidate.durationS - b.candidate.durationS
  );
  return sortedRoutes[0] ?? null;
}

function findQuickestRoute(routes: ScoredRoute[]): ScoredRoute | null {
  return findBestRoute(routes, route => -route.candidate.durationS);
}

function filterDrivableRoutes(routes: ScoredRoute[]): ScoredRoute[] {
  return routes.filter(route => !route.score.excluded);
}

/** Returns the quickest route that is not excluded. */
export function selectFastestRoute(routes: ScoredRoute[]): ScoredRoute | null {
  return findQuickestRoute(filterDrivableRoutes(routes));
}

/** Returns null when every route is excluded. */
export function selectComfortRoute(
  routes: ScoredRoute[],
  maxExtraMin: number
): ScoredRoute | null {
  const fastest = selectFastestRoute(routes);
  if (!fastest) {
    return null;
  }
  const maxDurationS = fastest.candidate.durationS + maxExtraMin * 60;
  return findBestRoute(
    filterDrivableRoutes(routes).filter(
      route => route.candidate.durationS <= maxDurationS
    ),
    route => route.score.score
  );
}

function selectMainRoadsRoute(routes: ScoredRoute[]): ScoredRoute | null {
  return findBestRoute(
    filterDrivableRoutes(routes),
    route => route.candidate.majorRoadShare
  );
}

/**
 * Returns Fastest, Comfort and Main roads, or nothing when `routes` is empty.
 * Fastest keeps the quickest route even when it is excluded, so that its card
 * can name the limit. The others hold an excluded route only when all are.
 */
export function selectRouteOptions(
  routes: ScoredRoute[],
  maxExtraMin: number
): RouteOption[] {
  const quickest = findQuickestRoute(routes);
  if (!quickest) {
    return [];
  }
  const routeByKind: Record<RouteKind, ScoredRoute> = {
    fastest: quickest,
    comfort: selectComfortRoute(routes, maxExtraMin) ?? quickest,
    main: selectMainRoadsRoute(routes) ?? quickest,
  };
  return ROUTE_KINDS.map((kind, index) => {
    const route = routeByKind[kind];
    const sameAs = ROUTE_KINDS.slice(0, index).find(earlierKind =>
      hasSameGeometry(routeByKind[earlierKind].candidate, route.candidate)
    );
    return { kind, route, sameAs: sameAs ?? null };
  });
}
