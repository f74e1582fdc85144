import { screen } from '@testing-library/react-native';

import { preferencesRecord } from '../../src/services/storage/preferencesRecord';
import { getStorageKey } from '../../src/services/storage/storedRecord';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/planningSteps';
import { seedVehicle } from '../support/storedRecords';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  seedVehicle(services);
});

it('opens the map although another record is corrupt', async () => {
  services.keyValueStore.items.set(getStorageKey(preferencesRecord), '{"ver');

  await renderApp(services);

  expect(screen.getByText('Family van')).toBeOnTheScreen();
});

it('shows a failed save', async () => {
  await renderApp(services);
  services.keyValueStore.setItem.mockRejectedValue(new Error('ENOSPC'));

  await pressButton(/^Vehicle:/);
  await pressButton(/^Motorhome/);

  expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
});

describe('after a failed read', () => {
  beforeEach(async () => {
    services.keyValueStore.getItem.mockRejectedValueOnce(new Error('EIO'));
    await renderApp(services);
  });

  it('shows the failure and writes nothing', () => {
    expect(screen.getByText('Can’t open your saved data')).toBeOnTheScreen();
    expect(services.keyValueStore.setItem).not.toHaveBeenCalled();
  });

  it('loads the saved data on retry', async () => {
    await pressButton('Try again');

    expect(screen.getByText('Family van')).toBeOnTheScreen();
  });
});

it('recovers from a render error on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const MapView = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp({ ...services, MapView });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();

  MapView.mockImplementation(services.MapView);
  await pressButton('Try again');

  expect(screen.getByText('Family van')).toBeOnTheScreen();
});
