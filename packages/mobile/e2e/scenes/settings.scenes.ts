import { zCoverageResponse } from '../../src/services/api/generated/zod.gen';
import { scene } from '../support/sceneFixtures';
import { openSettings } from '../support/settingsSteps';

const vehicle = { name: 'Family van' };

scene('settings', async ({ app, page, t, capture }) => {
  await app.launch({ vehicle });
  await openSettings(app);
  await capture('settings');

  await page.getByText(/^Largo \d/).scrollIntoViewIfNeeded();
  await capture('settings-scrolled');

  await page
    .getByRole('button', { name: t('settings:deletion.label') })
    .click();
  await capture('settings-delete');
});

scene('preferences', async ({ app, page, t, capture }) => {
  await app.launch({ vehicle });
  await openSettings(app);
  await page
    .getByRole('button', { name: t('settings:preferences.title') })
    .click();
  await page
    .getByRole('switch', { name: t('settings:preferences.avoidNarrow.title') })
    .click();
  await page
    .getByRole('switch', { name: t('settings:preferences.avoidUnpaved.title') })
    .click();
  await capture('preferences');
});

scene('coverage states', async ({ app, page, t, capture }) => {
  await app.launch({ vehicle, isOffline: true });
  await openSettings(app);
  await capture('settings-offline');

  await page.route('/api/coverage', () => {});
  await app.setOffline(false);
  await capture('settings-loading');

  const retryButton = page.getByRole('button', { name: t('common:tryAgain') });
  await retryButton.waitFor();
  await capture('settings-failed');

  await page.route('/api/coverage', async route => {
    const coverage = zCoverageResponse.parse(
      await (await route.fetch()).json()
    );
    const areas = coverage.areas.map((area, index) => ({
      ...area,
      hasData: index < 3,
    }));
    await route.fulfill({ json: { ...coverage, areas } });
  });
  await retryButton.click();
  await capture('settings-no-data');
});

scene('crash', async ({ app, page, t, capture }) => {
  // Vehicle setup formats numbers while it renders.
  await page.addInitScript(() =>
    Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format')
  );
  await app.launch();
  await page.getByText(t('common:crash.title')).waitFor();
  await capture('crash');
});

scene('storage failures', async ({ app, page, t, capture }) => {
  function breakStorageMethod(method: 'getItem' | 'setItem') {
    Storage.prototype[method] = () => {
      throw new Error(`${method} failed`);
    };
  }
  await app.launch();
  await page.evaluate(breakStorageMethod, 'setItem' as const);
  await page
    .getByRole('button', { name: t('vehicles:setup.continue') })
    .click();
  await openSettings(app);
  await page.getByRole('switch').click();
  await capture('save-failed');

  await page.addInitScript(breakStorageMethod, 'getItem' as const);
  await app.launch();
  await capture('storage-failed');
});
