import path from 'node:path';

import { DRAW_EVENT } from '../../dev/map/drawOnDemand';
import { test } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SETTLE_DURATION_MS = 700;

interface SceneFixtures {
  /** Saves the screen as screenshots/LOCALE-WIDTHxHEIGHT/NAME-THEME.png. */
  capture: (name: string) => Promise<void>;
}

export const scene = test.extend<SceneFixtures>({
  capture: async ({ app, page, locale, viewport, colorScheme }, use) => {
    const variant = `${locale}-${viewport!.width}x${viewport!.height}`;
    await use(async name => {
      await app.waitForMap();
      // Sheets and debounced requests give no signal when they have settled.
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await app.waitForMap();
      const visibleMaps = page.getByTestId('map').filter({ visible: true });
      for (const map of await visibleMaps.all()) {
        await map.dispatchEvent(DRAW_EVENT);
      }
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          variant,
          `${name}-${colorScheme}.png`
        ),
      });
    });
  },
});

export { expect } from './fixtures';
