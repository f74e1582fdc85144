import { z } from 'zod';

import type { Position } from '../../domain/apiTypes';
import {
  createCachedPlan,
  type CachedPlan,
} from '../../domain/routeCache/cachedPlan';
import type { Exclusion } from '../../domain/routeCache/exclusions';
import type { ScoredPlan } from '../../domain/routes/scoredRoute';
import { DIMENSIONS } from '../../domain/vehicles/vehicle';
import {
  zAppliedLimit,
  zPosition,
  zVehicleDimensions,
} from '../api/generated/zod.gen';
import type { RouteQuery } from '../services';
import type { RecordStore } from './recordStore';
import { routePlanCodec } from './routeCodecs';
import { createListSchema, type StoredRecord } from './storedRecord';

const MAX_PLAN_COUNT = 12;

/** The entry key of each cached plan, newest first. */
const cacheKeysRecord: StoredRecord<string[]> = {
  key: 'routeCacheKeys',
  schema: createListSchema(z.string()),
  defaultValue: [],
};

const exclusionsSchema = z.object({
  exclusions: z.array(
    z.object({
      segmentId: z.string(),
      dimension: z.enum(['width', 'height', 'weight']),
      vehicleSize: z.number(),
      limit: zAppliedLimit.nullable(),
    })
  ),
});

const cachedPlanCodec = exclusionsSchema.extend({
  origin: zPosition,
  vehicle: zVehicleDimensions,
  plan: routePlanCodec,
});

function getKeyPrefix({ lat, lng }: Position): string {
  return `route/${lat.toFixed(5)},${lng.toFixed(5)}/`;
}

function getKey({ destination, vehicle }: RouteQuery): string {
  const sizes = DIMENSIONS.map(dimension => vehicle[dimension]);
  return `${getKeyPrefix(destination)}${sizes.join(',')}/`;
}

/** An entry that is corrupt or unreadable counts as absent. */
async function loadEntries<Entry>(
  store: RecordStore,
  keyPrefix: string,
  schema: z.ZodType<Entry>
): Promise<Entry[]> {
  const entries = await Promise.all(
    store
      .get(cacheKeysRecord)
      .filter(key => key.startsWith(keyPrefix))
      .map(key => store.loadEntry(key, schema).catch(() => null))
  );
  return entries.filter(entry => entry !== null);
}

export function loadCachedPlans(
  store: RecordStore,
  destination: Position
): Promise<CachedPlan[]> {
  return loadEntries(store, getKeyPrefix(destination), cachedPlanCodec);
}

export async function loadExclusions(
  store: RecordStore,
  destination: Position
): Promise<Exclusion[]> {
  const entries = await loadEntries(
    store,
    getKeyPrefix(destination),
    exclusionsSchema
  );
  return entries.flatMap(entry => entry.exclusions);
}

/** Replaces the plan for the same destination and vehicle, or the oldest. */
export async function cachePlan(
  store: RecordStore,
  query: RouteQuery,
  plan: ScoredPlan
): Promise<void> {
  const key = getKey(query);
  const entries = await loadEntries(store, key, exclusionsSchema);
  const cachedPlan = createCachedPlan(
    query,
    plan,
    entries[0]?.exclusions ?? []
  );
  const keys = [...new Set([key, ...store.get(cacheKeysRecord)])];
  store.update(cacheKeysRecord, () => keys.slice(0, MAX_PLAN_COUNT));
  await Promise.all([
    store.removeEntries(keys.slice(MAX_PLAN_COUNT)),
    store.saveEntry(key, cachedPlanCodec.encode(cachedPlan)),
  ]);
}
