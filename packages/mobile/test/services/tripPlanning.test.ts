import { toPosition } from '../../src/domain/geo';
import { ApiError } from '../../src/services/apiError';
import type { RouteQuery } from '../../src/services/services';
import { preferencesRecord } from '../../src/services/storage/preferencesRecord';
import { RecordStore } from '../../src/services/storage/recordStore';
import { updateRouteCache } from '../../src/services/storage/routeCache';
import { planTrip } from '../../src/services/tripPlanning';
import { buildPoint, buildRoutePlan } from '../support/builders';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { buildExcludedRoute } from '../support/routeBuilders';
import { buildVehicle } from '../support/storedRecords';

function buildQuery(destinationEastM = 0): RouteQuery {
  return {
    origin: toPosition(buildPoint()),
    destination: toPosition(buildPoint(destinationEastM, 1000)),
    vehicle: buildVehicle(),
    preferences: preferencesRecord.defaultValue,
    language: 'en',
  };
}

async function setUpPlanning() {
  const services = createFakeServices();
  const store = await RecordStore.open(services.keyValueStore, jest.fn());
  const context = { services, store, joinInstruction: 'Follow the route' };

  async function planAndCache(query = buildQuery()) {
    const trip = (await planTrip({ ...context, isOnline: true }, query))!;
    await updateRouteCache(store, query, trip.plan);
    return trip;
  }
  const planOffline = (query = buildQuery()) =>
    planTrip({ ...context, isOnline: false }, query);
  const getEntryKeys = () =>
    [...services.keyValueStore.items.keys()].filter(key =>
      key.includes('route/')
    );
  return { services, planAndCache, planOffline, getEntryKeys };
}

function excludeRouteThenTimeOut({ routeScorer }: FakeServices) {
  routeScorer.scoreRoutes
    .mockResolvedValueOnce([buildExcludedRoute({ routeId: 'route-1' }).score])
    .mockRejectedValue(new ApiError('timeout'));
}

it('falls back to the cache when the server refuses to plan', async () => {
  const { services, planAndCache } = await setUpPlanning();
  await planAndCache();
  services.routeSource.planRoutes.mockRejectedValue(
    new ApiError('refused', 500)
  );

  expect(await planAndCache()).toMatchObject({ isFromCache: true });
});

it('does not serve a cached plan for a nearby destination', async () => {
  const { planAndCache, planOffline } = await setUpPlanning();
  await planAndCache();

  expect(await planOffline(buildQuery(20))).toBeNull();
});

it('keeps a route excluded when the scorer later fails', async () => {
  const { services, planAndCache } = await setUpPlanning();
  excludeRouteThenTimeOut(services);
  await planAndCache();
  await planAndCache();

  const { plan } = await planAndCache();

  expect(plan).toMatchObject({
    isScorerAvailable: false,
    routes: [{ score: { excluded: true } }],
  });
});

it('keeps a road excluded on an unscored trip to another destination', async () => {
  const { services, planAndCache } = await setUpPlanning();
  excludeRouteThenTimeOut(services);
  await planAndCache();

  const { plan } = await planAndCache(buildQuery(500));

  expect(plan.routes).toMatchObject([{ score: { excluded: true } }]);
});

describe('when the server finds the trip blocked', () => {
  const blockedPlan = buildRoutePlan({
    candidates: [],
    noRouteReason: 'blocked',
  });

  it('removes the plan cached for the vehicle', async () => {
    const { services, planAndCache, planOffline } = await setUpPlanning();
    await planAndCache();
    services.routeSource.planRoutes.mockResolvedValue(blockedPlan);

    await planAndCache();

    expect(await planOffline()).toBeNull();
  });

  it('keeps the plan cached for a smaller vehicle', async () => {
    const { services, planAndCache, planOffline } = await setUpPlanning();
    await planAndCache();
    services.routeSource.planRoutes.mockResolvedValue(blockedPlan);

    await planAndCache({
      ...buildQuery(),
      vehicle: buildVehicle({ heightM: 4 }),
    });

    expect(await planOffline()).not.toBeNull();
  });
});

it('removes the oldest plan beyond twelve', async () => {
  const { planAndCache, planOffline, getEntryKeys } = await setUpPlanning();

  for (let index = 0; index < 13; index++) {
    await planAndCache(buildQuery(index * 100));
  }

  expect(getEntryKeys()).toHaveLength(12);
  expect(await planOffline(buildQuery(0))).toBeNull();
  expect(await planOffline(buildQuery(100))).not.toBeNull();
});

it('treats a corrupt entry as absent', async () => {
  const { services, planAndCache, planOffline, getEntryKeys } =
    await setUpPlanning();
  await planAndCache();

  services.keyValueStore.items.set(getEntryKeys()[0], '{"version":1,"da');

  expect(await planOffline()).toBeNull();
});
