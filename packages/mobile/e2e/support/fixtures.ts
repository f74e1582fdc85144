import { test as base, expect } from '@playwright/test';

import type { Suggestions } from '../../dev/devApi';
import { startHttpFake, type HttpFake } from '../../dev/httpFake/server';
import { DRAW_ON_DEMAND_KEY } from '../../dev/map/drawOnDemand';
import { API_URL } from './environment';
import { PreviewApp } from './PreviewApp';
import { createTranslate, type Translate } from './translate';

interface Fixtures {
  app: PreviewApp;
  /** Translates into the language of the test's `locale`. */
  t: Translate;
  /** The start and the destinations that suit the server's dataset. */
  suggestions: Suggestions;
  /** A test that uses it talks to the HTTP fake instead of the server. */
  httpFake: HttpFake;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, use) => {
    await page.addInitScript(
      key => sessionStorage.setItem(key, ''),
      DRAW_ON_DEMAND_KEY
    );
    await use(page);
  },

  t: async ({ locale }, use) => {
    await use(createTranslate(locale!));
  },

  app: async ({ page, t }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(new PreviewApp(page, t));
    expect(uncaughtErrors).toEqual([]);
  },

  suggestions: async ({ request }, use) => {
    const response = await request.get(`${API_URL}/dev/suggestions`);
    await use(await response.json());
  },

  httpFake: async ({ page }, use) => {
    const httpFake = await startHttpFake();
    await page.route('/api/**', route =>
      route.continue({
        url: route
          .request()
          .url()
          .replace(/^.*?\/api/, httpFake.url),
      })
    );
    await page.routeWebSocket(/\/api\/updates$/, () => {});
    await use(httpFake);
    httpFake.close();
  },
});

export { expect };
