import type { RoutePlan, RouteScore } from '../domain/apiTypes';
import { attachScores } from '../domain/routes/fallbackScore';
import type { ScoredPlan } from '../domain/routes/scoredRoute';
import type { ApiServices, RouteQuery, RouteScorer } from './services';

/** Resolves to no scores when the scorer times out, refuses or is offline. */
async function requestScores(
  routeScorer: RouteScorer,
  plan: RoutePlan,
  { vehicle, preferences }: RouteQuery
): Promise<RouteScore[]> {
  if (plan.candidates.length === 0) {
    return [];
  }
  return routeScorer
    .scoreRoutes({
      routes: plan.candidates,
      vehicle,
      preferences,
      modelVersion: plan.modelVersion,
    })
    .catch(() => []);
}

/** Rejects only when planning fails. Unscored routes count as unknown. */
export async function planScoredRoutes(
  services: Pick<ApiServices, 'routeSource' | 'routeScorer'>,
  query: RouteQuery
): Promise<ScoredPlan> {
  const plan = await services.routeSource.planRoutes(query);
  const scores = await requestScores(services.routeScorer, plan, query);
  return attachScores(plan, scores);
}
