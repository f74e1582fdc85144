import { restorePlan } from '../domain/routeCache/cachedPlan';
import type { ScoredPlan } from '../domain/routes/scoredRoute';
import { planScoredRoutes, type PlanningDependencies } from './routePlanning';
import type { RouteQuery } from './services';
import { exclusionsRecord } from './storage/exclusionsRecord';
import { loadCachedPlans } from './storage/routeCache';

export interface PlannedTrip {
  query: RouteQuery;
  plan: ScoredPlan;
  isFromCache: boolean;
}

interface PlanningContext extends PlanningDependencies {
  isOnline: boolean;
  /** The first instruction of a cached route that is joined midway. */
  joinInstruction: string;
}

async function planFromCache(
  { store, joinInstruction }: PlanningContext,
  query: RouteQuery
): Promise<PlannedTrip | null> {
  const cachedPlans = await loadCachedPlans(store, query.destination);
  const exclusions = store.get(exclusionsRecord);
  const plan = restorePlan(cachedPlans, exclusions, query, joinInstruction);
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
  return planScoredRoutes(context, query).then(
    plan => ({ query, plan, isFromCache: false }),
    () => planFromCache(context, query)
  );
}
