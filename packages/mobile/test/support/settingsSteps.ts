import { screen } from '@testing-library/react-native';

import { createFakeServices } from './fakeServices';
import { pressButton } from './planningSteps';
import { renderApp } from './renderApp';
import { seedVehicle } from './storedRecords';

export async function renderSettings(services = createFakeServices()) {
  seedVehicle(services);
  const app = await renderApp(services);
  await pressButton('Settings');
  return app;
}

export async function relaunchApp({
  keyValueStore,
}: ReturnType<typeof createFakeServices>) {
  screen.unmount();
  return renderApp(createFakeServices({ storedItems: keyValueStore.items }));
}
