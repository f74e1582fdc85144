import { z } from 'zod';

import type { Position } from '../../domain/apiTypes';
import {
  createCachedPlan,
  selectUsablePlans,
  type CachedPlan,
} from '../../domain/routeCache/cachedPlan';
import type { ScoredPlan } from '../../domain/routes/scoredRoute';
import { DIMENSIONS } from '../../domain/vehicles/vehicle';
import { zPosition, zVehicleDimensions } from '../api/generated/zod.gen';
import { routePlanCodec } from '../api/routeCodecs';
import type { RouteQuery } from '../services';
import type { RecordStore } from './recordStore';
import { createListSchema, type StoredRecord } from './storedRecord';

const MAX_PLAN_COUNT = 12;

type CacheQuery = Pick<RouteQuery, 'destination' | 'vehicle'>;

/** The entry key of each cached plan, newest first. */
const cacheKeysRecord: StoredRecord<string[]> = {
  key: 'routeCacheKeys',
  schema: createListSchema(z.string()),
  defaultValue: [],
};

const cachedPlanCodec = z.object({
  origin: zPosition,
  vehicle: zVehicleDimensions,
  plan: routePlanCodec,
});

function getKeyPrefix({ lat, lng }: Position): string {
  return `route/${lat.toFixed(5)},${lng.toFixed(5)}/`;
}

function getKey({ destination, vehicle }: CacheQuery): string {
  const sizes = DIMENSIONS.map(dimension => vehicle[dimension]);
  return getKeyPrefix(destination) + sizes.join(',');
}

/** An entry that is corrupt or unreadable counts as absent. */
export async function loadCachedPlans(
  store: RecordStore,
  destination: Position
): Promise<CachedPlan[]> {
  const entries = await Promise.all(
    store
      .get(cacheKeysRecord)
      .filter(key => key.startsWith(getKeyPrefix(destination)))
      .map(key => store.loadEntry(key, cachedPlanCodec).catch(() => null))
  );
  return entries.filter(entry => entry !== null);
}

/** Brings the cache in line with a plan that the server has just returned. */
export async function updateRouteCache(
  store: RecordStore,
  query: RouteQuery,
  plan: ScoredPlan
): Promise<void> {
  if (plan.routes.length > 0) {
    await savePlan(store, getKey(query), createCachedPlan(query, plan));
  } else if (plan.noRouteReason === 'blocked') {
    await removeUsablePlans(store, query);
  }
}

/** Replaces the plan with the same key or, in a full cache, the oldest. */
async function savePlan(
  store: RecordStore,
  key: string,
  cachedPlan: CachedPlan
): Promise<void> {
  store.update(cacheKeysRecord, keys => [...new Set([key, ...keys])]);
  await Promise.all([
    removePlans(store, store.get(cacheKeysRecord).slice(MAX_PLAN_COUNT)),
    store.saveEntry(key, cachedPlanCodec.encode(cachedPlan)),
  ]);
}

async function removeUsablePlans(
  store: RecordStore,
  { destination, vehicle }: CacheQuery
): Promise<void> {
  const cachedPlans = await loadCachedPlans(store, destination);
  const keys = selectUsablePlans(cachedPlans, vehicle).map(cached =>
    getKey({ destination, vehicle: cached.vehicle })
  );
  await removePlans(store, keys);
}

async function removePlans(store: RecordStore, keys: string[]): Promise<void> {
  if (keys.length > 0) {
    store.update(cacheKeysRecord, cachedKeys =>
      cachedKeys.filter(key => !keys.includes(key))
    );
    await store.removeEntries(keys);
  }
}
