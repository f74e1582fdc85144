import { zRoutesResponse } from '../src/services/api/generated/zod.gen';
import { tripsRecord } from '../src/services/storage/tripsRecord';
import { expect, test } from './support/fixtures';
import {
  driveToArrival,
  driveUntilPrompt,
  getGuidanceButton,
  getSpokenPrompts,
  leaveRoute,
  startGuidance,
} from './support/guidanceSteps';

test.beforeEach(async ({ app }) => {
  await app.launch({ vehicle: 'van' });
  await startGuidance(app, 'Teatro Antico');
});

test('leaving the route by 60 m speaks "Rerouting" and scores a new route', async ({
  app,
  page,
}) => {
  await driveUntilPrompt(app, 2);
  const routesResponse = page.waitForResponse('**/routes');
  const scoreResponse = page.waitForResponse('**/score');

  await leaveRoute(app);

  await expect(
    getSpokenPrompts(app).filter({ hasText: 'Rerouting' })
  ).toHaveCount(1);
  const { candidates } = await (await routesResponse).json();
  const { scores } = await (await scoreResponse).json();
  expect(scores[0]).toMatchObject({
    routeId: candidates[0].id,
    excluded: false,
  });
  await expect(page.getByText('Rerouting')).toBeHidden();
});

test('a drive with GPS noise reaches the arrival summary without a reroute', async ({
  app,
  page,
}) => {
  await app.panel.getByLabel('GPS noise').check();

  await driveToArrival(app);

  await expect(
    page.getByRole('heading', { name: /You’ve arrived|Park here/ })
  ).toBeVisible();
  await expect(getSpokenPrompts(app).first()).toContainText('Teatro Antico');
  expect(await getSpokenPrompts(app).allTextContents()).not.toContain(
    'Rerouting'
  );
  await getGuidanceButton(app, 'Done').click();
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
  expect(await app.readRecord(tripsRecord)).toMatchObject([
    { state: 'finished' },
  ]);
});

test('no new route uses the road that the driver avoids', async ({
  app,
  page,
}) => {
  const routesResponse = page.waitForResponse('**/routes');

  await getGuidanceButton(app, 'Avoid this road').click();
  await page.getByRole('button', { name: /after the next turn/ }).click();

  const response = await routesResponse;
  const { avoidSegmentIds } = response.request().postDataJSON();
  const { candidates } = zRoutesResponse.parse(await response.json());
  const segments = candidates.flatMap(candidate => candidate.segments);
  expect(avoidSegmentIds).not.toEqual([]);
  expect(segments).not.toEqual([]);
  expect(
    segments.filter(({ segmentId }) => avoidSegmentIds.includes(segmentId))
  ).toEqual([]);
});

test('an interrupted trip resumes and finishes offline', async ({ app }) => {
  await app.launch({ isOffline: true });

  await getGuidanceButton(app, 'Resume').click();
  await driveToArrival(app);

  await expect
    .poll(() => app.readRecord(tripsRecord))
    .toMatchObject([{ state: 'finished' }]);
});
