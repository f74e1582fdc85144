import { deletionRecord } from '../src/services/storage/deletionRecord';
import { settingsRecord } from '../src/services/storage/settingsRecord';
import { getStorageKey } from '../src/services/storage/storedRecord';
import { vehiclesRecord } from '../src/services/storage/vehiclesRecord';
import { expect, test } from './support/fixtures';
import { getGuidanceButton, startGuidance } from './support/guidanceSteps';
import { submitReport, watchReportCount } from './support/reportSteps';
import { deleteAllData, openSettings } from './support/settingsSteps';

test('deleting all data returns to first launch and deletes the old installId', async ({
  app,
  httpFake,
}) => {
  await app.launch({ vehicle: 'van' });
  await openSettings(app);
  const { installId } = await app.readRecord(settingsRecord);

  await deleteAllData(app);

  await expect.poll(() => httpFake.deletedInstallIds).toEqual([installId]);
  expect(await app.readRecord(vehiclesRecord)).toEqual([]);
  expect((await app.readRecord(settingsRecord)).installId).not.toBe(installId);
});

test('a deletion made offline reaches the server at the next launch', async ({
  app,
  httpFake,
}) => {
  await app.launch({ vehicle: 'van', isOffline: true });
  await openSettings(app);
  const { installId } = await app.readRecord(settingsRecord);
  await deleteAllData(app);
  expect(httpFake.deletedInstallIds).toEqual([]);

  await app.launch();

  await expect.poll(() => httpFake.deletedInstallIds).toEqual([installId]);
});

test('deleting all data after a shared trip clears the phone and the real server', async ({
  app,
  page,
  suggestions,
}) => {
  const getReportCount = watchReportCount(page);
  await app.launch({ vehicle: 'van' });
  await startGuidance(app, suggestions.destinations[0].label);
  await submitReport(app);
  await page.getByRole('button', { name: 'Turn on and send' }).click();
  await expect.poll(getReportCount).toBe(1);
  await getGuidanceButton(app, 'End').click();
  await openSettings(app);

  await deleteAllData(app);

  await expect.poll(getReportCount).toBe(0);
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual(
    [deletionRecord, settingsRecord].map(getStorageKey)
  );
});
