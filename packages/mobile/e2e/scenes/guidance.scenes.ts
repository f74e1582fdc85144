import {
  driveToArrival,
  driveUntilPrompt,
  driveUntilVisible,
  getGuidanceButton,
  leaveRoute,
  startGuidance,
} from '../support/guidanceSteps';
import { expect, scene } from '../support/sceneFixtures';

const FAR_START = { lat: 37.27, lng: 14.19 };

scene.beforeEach(async ({ app }) => {
  await app.launch({ vehicle: 'van' });
});

scene('driving', async ({ app, page, t, capture }) => {
  await startGuidance(app, 'Teatro Antico', 'fastest');
  await driveUntilPrompt(app, 3);
  await capture('guidance');

  await getGuidanceButton(app, t('guidance:avoid.action')).click();
  await capture('guidance-avoid-road');

  await getGuidanceButton(app, t('common:close')).click();
  await getGuidanceButton(app, t('guidance:mute')).click();
  await app.panel.getByLabel('No GPS signal').check();
  await expect(page.getByText(t('guidance:status.signalLost'))).toBeVisible();
  await capture('guidance-signal-lost');
});

scene('warning and rerouting', async ({ app, page, t, capture }) => {
  await startGuidance(app, 'Teatro Antico', 'main');
  await driveUntilVisible(app, page.getByText(t('guidance:hazard.hairpin')));
  await capture('guidance-warning');

  // The scorer's timeout and retry hold the state for long enough to capture.
  await page.route('**/score', () => {});
  await leaveRoute(app);
  await expect(page.getByText(t('guidance:status.rerouting'))).toBeVisible();
  await capture('guidance-rerouting');
});

scene('interruptions', async ({ app, page, t, capture }) => {
  await startGuidance(app, 'Teatro Antico');
  await app.launch({ start: FAR_START });
  await capture('resume-trip');

  await getGuidanceButton(app, t('guidance:resume.resume')).click();
  await capture('guidance-far-from-route');

  await app.setLocationDenied(true);
  await capture('guidance-location-denied');

  await app.setLocationDenied(false);
  await driveUntilPrompt(app, 2);
  await app.setOffline(true);
  await leaveRoute(app);
  await expect(page.getByText(t('guidance:status.unreachable'))).toBeVisible();
  await capture('guidance-reroute-failed');
});

for (const [name, destination] of [
  ['arrival', 'Teatro Antico'],
  ['arrival-park-and-walk', 'Castello'],
]) {
  scene(name, async ({ app, capture }) => {
    await startGuidance(app, destination);
    await driveToArrival(app);
    await capture(name);
  });
}
