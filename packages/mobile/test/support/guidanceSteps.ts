import { screen } from '@testing-library/react-native';

import { TripLog, type ActiveTrip } from '../../src/services/guidance/tripLog';
import { RecordStore } from '../../src/services/storage/recordStore';
import { createFakeServices, type FakeServices } from './fakeServices';
import { renderApp } from './renderApp';
import { seedVehicle } from './storedRecords';

/** Stores what the app leaves behind when it is killed during `activeTrip`. */
export async function seedInterruptedTrip(
  services: FakeServices,
  activeTrip: ActiveTrip
) {
  const store = await RecordStore.open(services.keyValueStore, jest.fn());
  new TripLog(store, jest.fn()).openTrip(activeTrip);
  await store.close();
}

export async function renderGuidance(
  activeTrip: ActiveTrip,
  services = createFakeServices()
) {
  seedVehicle(services);
  await seedInterruptedTrip(services, activeTrip);
  const app = await renderApp(services);
  await app.user.press(await screen.findByRole('button', { name: 'Resume' }));
  return app;
}
