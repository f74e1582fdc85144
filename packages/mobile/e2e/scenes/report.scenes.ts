import { startGuidance } from '../support/guidanceSteps';
import { scene } from '../support/sceneFixtures';

scene('report', async ({ app, page, t, suggestions, capture }) => {
  await app.launch({ vehicle: 'van' });
  await startGuidance(app, suggestions.destinations[0].label);
  await page.getByRole('button', { name: t('guidance:reportRoad') }).click();
  await capture('report');

  const note = page.getByRole('textbox', { name: t('sharing:note') });
  await note.fill(
    'Parked cars on both sides leave no room to pass. '.repeat(5)
  );
  await capture('report-note-too-long');

  await note.fill('Parked cars on both sides.');
  await page.getByRole('button', { name: t('sharing:send') }).click();
  await capture('report-sharing-prompt');

  await page.getByRole('button', { name: t('sharing:prompt.confirm') }).click();
  await capture('report-sent');
});
