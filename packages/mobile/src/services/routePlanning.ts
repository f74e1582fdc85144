import type { RoutePlan, RouteScore } from '../domain/apiTypes';
import { applyExclusions, updateExclusions } from '../domain/routes/exclusions';
import { attachScores } from '../domain/routes/fallbackScore';
import type { ScoredPlan } from '../domain/routes/scoredRoute';
import type { ApiServices, RouteQuery, RouteScorer } from './services';
import { exclusionsRecord } from './storage/exclusionsRecord';
import type { RecordStore } from './storage/recordStore';

export interface PlanningDependencies {
  services: Pick<ApiServices, 'routeSource' | 'routeScorer'>;
  store: RecordStore;
}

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

/**
 * Rejects only when planning fails. An unscored route counts as unknown, and is
 * excluded if it passes a road that the scorer blocked earlier.
 */
export async function planScoredRoutes(
  { services, store }: PlanningDependencies,
  query: RouteQuery
): Promise<ScoredPlan> {
  const routePlan = await services.routeSource.planRoutes(query);
  const scores = await requestScores(services.routeScorer, routePlan, query);
  const plan = attachScores(routePlan, scores);
  store.update(exclusionsRecord, exclusions =>
    updateExclusions(exclusions, plan, query.vehicle)
  );
  return plan.isScorerAvailable
    ? plan
    : applyExclusions(plan, store.get(exclusionsRecord), query.vehicle);
}
