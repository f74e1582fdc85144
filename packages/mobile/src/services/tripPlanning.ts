import { restorePlan } from '../domain/routeCache/cachedPlan';
import { applyExclusions } from '../domain/routeCache/exclusions';
import type { ScoredPlan } from '../domain/routes/scoredRoute';
import { planScoredRoutes } from './routePlanning';
import type { ApiServices, RouteQuery } from './services';
import type { RecordStore } from './storage/recordStore';
import { loadCachedPlans, loadExclusions } from './storage/routeCache';

export interface PlannedTrip {
  query: RouteQuery;
  plan: ScoredPlan;
  isFromCache: boolean;
}

interface PlanningContext {
  services: Pick<ApiServices, 'routeSource' | 'routeScorer'>;
  store: RecordStore;
  isOnline: boolean;
  /** The first instruction of a cached route that is joined midway. */
  joinInstruction: string;
}

async function planOnServer(
  { services, store }: PlanningContext,
  query: RouteQuery
): Promise<ScoredPlan> {
  const plan = await planScoredRoutes(services, query);
  if (plan.isScorerAvailable) {
    return plan;
  }
  const exclusions = await loadExclusions(store, query.destination);
  return applyExclusions(plan, exclusions, query.vehicle);
}

async function planFromCache(
  { store, joinInstruction }: PlanningContext,
  query: RouteQuery
): Promise<PlannedTrip | null> {
  const cachedPlans = await loadCachedPlans(store, query.destination);
  const plan = restorePlan(cachedPlans, query, joinInstruction);
  return plan && { query, plan, isFromCache: true };
}

/** Resolves to null when neither the server nor the route cache has a plan. */
export function planTrip(
  context: PlanningContext,
  query: RouteQuery
): Promise<PlannedTrip | null> {
  if (!context.isOnline) {
    return planFromCache(context, query);
  }
  return planOnServer(context, query).then(
    plan => ({ query, plan, isFromCache: false }),
    () => planFromCache(context, query)
  );
}
