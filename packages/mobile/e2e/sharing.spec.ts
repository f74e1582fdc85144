import type { Page } from '@playwright/test';

import { settingsRecord } from '../src/services/storage/settingsRecord';
import { reportsRecord } from '../src/services/storage/sharingRecords';
import { expect, test } from './support/fixtures';
import {
  driveToArrival,
  driveUntilPrompt,
  getGuidanceButton,
  leaveRoute,
  startGuidance,
} from './support/guidanceSteps';
import { submitReport } from './support/reportSteps';
import { openSettings } from './support/settingsSteps';
import { submitCustomVehicle } from './support/vehicleSteps';

/** Collects the URL, headers and body of each request, and each socket frame. */
function recordTraffic(page: Page) {
  const messages: string[] = [];
  page.on('request', request =>
    messages.push(
      JSON.stringify([request.url(), request.headers(), request.postData()])
    )
  );
  page.on('websocket', socket => {
    messages.push(socket.url());
    socket.on('framesent', frame => messages.push(String(frame.payload)));
  });
  return () => messages.join('\n');
}

test('a report with sharing off prompts to turn it on and sends nothing', async ({
  app,
  page,
  suggestions,
}) => {
  const getTraffic = recordTraffic(page);
  await app.launch({ vehicle: 'van' });
  await startGuidance(app, suggestions.destinations[0].label);

  await submitReport(app);

  const prompt = page.getByRole('dialog', { name: 'Turn on sharing?' });
  await prompt.getByRole('button', { name: 'Not now' }).click();
  await expect(prompt).toBeHidden();
  expect(getTraffic()).not.toContain('/api/reports');
  expect(await app.readRecord(reportsRecord)).toEqual([]);
});

test('a journey with sharing off sends no installId and no vehicle name', async ({
  app,
  page,
  suggestions,
}) => {
  test.slow();
  const vehicleName = 'Rosalinda';
  const getTraffic = recordTraffic(page);
  await app.launch();
  await submitCustomVehicle(app, { name: vehicleName });
  await expect.poll(getTraffic).toContain('/api/roads');
  await startGuidance(app, suggestions.destinations[0].label);
  await driveUntilPrompt(app, 2);
  await Promise.all([page.waitForResponse('**/score'), leaveRoute(app)]);
  await expect(page.getByText('Rerouting')).toBeHidden();
  await driveToArrival(app);
  await getGuidanceButton(app, 'Done').click();
  await app.launch();
  await openSettings(app);

  const traffic = getTraffic();
  const { installId } = await app.readRecord(settingsRecord);
  for (const endpoint of [
    'coverage',
    'updates',
    'roads',
    'geocode',
    'routes',
    'score',
  ]) {
    expect(traffic).toContain(`/api/${endpoint}`);
  }
  for (const privateText of [
    installId,
    'installId',
    vehicleName,
    '/api/trips',
  ]) {
    expect(traffic).not.toContain(privateText);
  }
});
