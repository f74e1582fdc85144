import { screen } from '@testing-library/react-native';

import { ApiError } from '../../src/services/apiError';
import { reportsRecord } from '../../src/services/storage/sharingRecords';
import { vehiclesRecord } from '../../src/services/storage/vehiclesRecord';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { advanceTime } from '../support/renderApp';
import { pressButton } from '../support/planningSteps';
import { relaunchApp, renderSettings } from '../support/settingsSteps';
import {
  buildReport,
  INSTALL_ID,
  readRecord,
  seedRecord,
  seedSharing,
} from '../support/storedRecords';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  seedSharing(services);
});

async function deleteAllData() {
  await pressButton('Delete all my data');
  await pressButton('Delete all my data');
}

it('deletes nothing when the dialog is cancelled', async () => {
  await renderSettings(services);

  await pressButton('Delete all my data');
  await pressButton('Cancel');

  expect(readRecord(services, vehiclesRecord)).toHaveLength(1);
  expect(services.sharingApi.deleteInstall).not.toHaveBeenCalled();
});

it('returns to first launch with no vehicle', async () => {
  await renderSettings(services);

  await deleteAllData();

  expect(screen.getByText('What do you drive?')).toBeOnTheScreen();
  expect(readRecord(services, vehiclesRecord)).toEqual([]);
});

it('sends the old installId for deletion, then forgets it', async () => {
  await renderSettings(services);

  await deleteAllData();

  expect(services.sharingApi.deleteInstall.mock.calls).toEqual([[INSTALL_ID]]);
  expect([...services.keyValueStore.items.values()].join()).not.toContain(
    INSTALL_ID
  );
});

it('retries a failed server deletion at the next launch', async () => {
  services.sharingApi.deleteInstall.mockRejectedValue(new ApiError('timeout'));
  await renderSettings(services);
  await deleteAllData();

  const nextLaunch = await relaunchApp(services);

  expect(nextLaunch.services.sharingApi.deleteInstall).toHaveBeenCalledWith(
    INSTALL_ID
  );
});

it('says in Settings that a server deletion is still pending', async () => {
  services.sharingApi.deleteInstall.mockRejectedValue(new ApiError('timeout'));
  await renderSettings(services);
  await deleteAllData();

  await pressButton('Continue');
  await pressButton('Settings');

  expect(screen.getByText(/hasn’t reached our server yet/)).toBeOnTheScreen();
});

it('does not restore a report whose reply arrives afterwards', async () => {
  const replyDelayMs = 5000;
  seedRecord(services, reportsRecord, [buildReport()]);
  services.sharingApi.sendReport.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, replyDelayMs))
  );
  await renderSettings(services);
  await deleteAllData();

  await advanceTime(replyDelayMs);

  expect(readRecord(services, reportsRecord)).toEqual([]);
});

it('keeps the data and says so when the request cannot be saved', async () => {
  await renderSettings(services);
  services.keyValueStore.setItem.mockRejectedValueOnce(new Error('ENOSPC'));

  await deleteAllData();

  expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  expect(readRecord(services, vehiclesRecord)).toHaveLength(1);
});
