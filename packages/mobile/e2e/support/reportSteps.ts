import type { Page } from '@playwright/test';

import { zScoreResponse } from '../../src/services/api/generated/zod.gen';
import type { PreviewApp } from './PreviewApp';

export async function submitReport({ page, t }: PreviewApp) {
  await page.getByRole('button', { name: t('guidance:reportRoad') }).click();
  await page.getByRole('button', { name: t('sharing:send') }).click();
}

/**
 * Returns a function that repeats the app's next /score request and resolves
 * to the highest report count of its segments.
 */
export function watchReportCount(page: Page) {
  const scoreRequest = page.waitForRequest('/api/score', { timeout: 0 });
  return async () => {
    const response = await page.request.fetch(await scoreRequest);
    const { scores } = zScoreResponse.parse(await response.json());
    const segments = scores.flatMap(score => score.segments);
    return Math.max(...segments.map(segment => segment.reportCount));
  };
}
