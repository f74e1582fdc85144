import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const {
  SCREENSHOT_LOCALE: locale = 'en-GB',
  SCREENSHOT_VIEWPORT: viewportSize = '390x844',
} = process.env;

const [width, height] = viewportSize.split('x').map(Number);
if (!(width > 0 && height > 0)) {
  throw new Error(
    `SCREENSHOT_VIEWPORT must be WIDTHxHEIGHT, got ${viewportSize}`
  );
}

export default defineConfig({
  ...baseConfig,
  testMatch: 'scenes/*.scenes.ts',
  // A scene takes several pictures, each of a map that is drawn in software.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    ...baseConfig.use,
    actionTimeout: 60_000,
    locale,
    viewport: { width, height },
    deviceScaleFactor: 2,
  },
  projects: (['light', 'dark'] as const).map(colorScheme => ({
    name: colorScheme,
    use: { colorScheme },
  })),
});
