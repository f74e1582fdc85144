import { expect, type Locator } from '@playwright/test';

import type { RouteKind } from '../../src/domain/apiTypes';
import { planTrip, startRoute } from './planningSteps';
import type { PreviewApp } from './PreviewApp';

const DRIVE_TIMEOUT_MS = 100_000;

export function getSpokenPrompts({ panel }: PreviewApp) {
  return panel
    .getByRole('list', { name: 'Spoken prompts' })
    .getByRole('listitem');
}

export function getGuidanceButton({ page }: PreviewApp, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function startGuidance(
  app: PreviewApp,
  label: string,
  kind: RouteKind = 'comfort'
) {
  await planTrip(app, { label });
  await startRoute(app, kind);
  await expect(getGuidanceButton(app, app.t('guidance:end'))).toBeVisible();
}

async function playDrive({ panel }: PreviewApp, playbackRate: number) {
  await panel.getByLabel('Speed').selectOption(String(playbackRate));
  await panel.getByRole('button', { name: 'Play' }).click();
}

export async function leaveRoute({ panel }: PreviewApp) {
  await panel.getByRole('button', { name: 'Leave the route' }).click();
}

/** Drives until `promptCount` prompts have been spoken, then stops. */
export async function driveUntilPrompt(app: PreviewApp, promptCount: number) {
  await driveUntilVisible(app, getSpokenPrompts(app).nth(promptCount - 1));
}

export async function driveUntilVisible(app: PreviewApp, locator: Locator) {
  await playDrive(app, 8);
  await locator.waitFor({ timeout: DRIVE_TIMEOUT_MS });
  await app.panel.getByRole('button', { name: 'Pause' }).click();
  await app.panel.getByLabel('Speed').selectOption('1');
}

export async function driveToArrival(app: PreviewApp) {
  await playDrive(app, 64);
  await getGuidanceButton(app, app.t('guidance:arrival.done')).waitFor({
    timeout: DRIVE_TIMEOUT_MS,
  });
}
