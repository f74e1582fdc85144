import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from './fakeServices';
import { advanceTime, renderApp } from './renderApp';
import { seedVehicle } from './storedRecords';

/** Of equally named buttons, presses the last, which is that of an open dialog. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(0);
}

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
