import type { ItineraryRoute } from '../../domain/guidance/itinerary';
import type { RerouteFailure } from '../../domain/guidance/reroute';
import { selectComfortRoute } from '../../domain/routes/routeSelection';
import { planScoredRoutes, type PlanningDependencies } from '../routePlanning';
import type { RouteQuery } from '../services';

/** Plans, scores and selects by the Comfort rule. Never rejects. */
export async function planReroute(
  dependencies: PlanningDependencies,
  query: RouteQuery
): Promise<ItineraryRoute | RerouteFailure> {
  const plan = await planScoredRoutes(dependencies, query).catch(() => null);
  if (!plan) {
    return 'unreachable';
  }
  const route = selectComfortRoute(plan.routes, query.preferences.maxExtraMin);
  return route
    ? { route, arrivalPoint: plan.arrivalPoint, vehicle: query.vehicle }
    : 'noRoute';
}
