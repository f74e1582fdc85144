import { screen } from '@testing-library/react-native';

import type { Vehicle } from '../../src/domain/vehicles/vehicle';
import { tripsRecord } from '../../src/services/storage/tripsRecord';
import { buildCandidate } from '../support/builders';
import { buildActiveTrip } from '../support/drives';
import { createFakeServices } from '../support/fakeServices';
import { renderGuidance, seedInterruptedTrip } from '../support/guidanceSteps';
import { advanceTime, renderApp } from '../support/renderApp';
import { readRecord, seedSharing, seedVehicle } from '../support/storedRecords';

const DAY_MS = 24 * 60 * 60 * 1000;

async function relaunch(
  activeTrip = buildActiveTrip(buildCandidate()),
  vehicle?: Partial<Vehicle>
) {
  const services = createFakeServices();
  seedVehicle(services, vehicle);
  await seedInterruptedTrip(services, activeTrip);
  const app = await renderApp(services);
  await advanceTime(0);
  return app;
}

it('plans again instead of resuming with a larger vehicle', async () => {
  const { services, user } = await relaunch(undefined, { heightM: 3.1 });
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Plan again' }));
  await advanceTime(0);

  expect(services.routeSource.planRoutes.mock.calls[0][0].vehicle.heightM).toBe(
    3.1
  );
});

it('saves a discarded trip as abandoned', async () => {
  const { services, user } = await relaunch();

  await user.press(screen.getByRole('button', { name: 'Discard trip' }));

  expect(readRecord(services, tripsRecord)).toMatchObject([
    { state: 'abandoned' },
  ]);
  expect(screen.queryByText('Unfinished trip')).toBeNull();
});

it('abandons a trip that is more than a day old', async () => {
  const activeTrip = buildActiveTrip(buildCandidate());
  jest.setSystemTime(Date.now() + DAY_MS + 1);

  const { services } = await relaunch(activeTrip);

  expect(readRecord(services, tripsRecord)).toMatchObject([
    { state: 'abandoned' },
  ]);
});

it('stores no value of 2 MB, however long the route', async () => {
  const [segment] = buildCandidate().segments;
  const candidate = buildCandidate({ segments: Array(25_000).fill(segment) });
  const services = createFakeServices();

  await seedInterruptedTrip(services, buildActiveTrip(candidate));

  const lengths = [...services.keyValueStore.items.values()].map(
    text => text.length
  );
  expect(Math.max(...lengths)).toBeLessThan(2_000_000);
});

it('returns to a Map with nothing to resume after End', async () => {
  const { user } = await renderGuidance(buildActiveTrip(buildCandidate()));

  await user.press(screen.getByRole('button', { name: 'End' }));

  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  expect(screen.queryByText('Unfinished trip')).toBeNull();
});

it('shares an ended trip without its destination', async () => {
  const services = createFakeServices();
  seedSharing(services);
  const { user } = await renderGuidance(
    buildActiveTrip(buildCandidate()),
    services
  );

  await user.press(screen.getByRole('button', { name: 'End' }));
  await advanceTime(0);

  expect(
    Object.keys(services.sharingApi.sendTrip.mock.calls[0][0]).sort()
  ).toEqual(['endedAt', 'id', 'installId', 'routeKind', 'startedAt', 'state']);
});
