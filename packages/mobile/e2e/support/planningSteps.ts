import { expect } from '@playwright/test';

import type { RouteKind } from '../../src/domain/apiTypes';
import type { PreviewApp } from './PreviewApp';

interface Destination {
  label: string;
  town?: string | null;
}

export function getRouteCard({ page, t }: PreviewApp, kind: RouteKind) {
  return page.getByRole('group', { name: t(`comparison:kind.${kind}`) });
}

export async function searchPlaces({ page, t }: PreviewApp, query: string) {
  await page.getByRole('button', { name: t('planning:whereTo') }).click();
  await page.getByRole('searchbox').fill(query);
}

export async function selectDestination(
  app: PreviewApp,
  { label, town }: Destination
) {
  await searchPlaces(app, town && town !== label ? `${label}, ${town}` : label);
  await app.page
    .getByRole('group', { name: app.t('planning:search.results') })
    .getByRole('button', { name: label })
    .first()
    .click();
}

/** Goes from Map to the route cards. */
export async function planTrip(app: PreviewApp, destination: Destination) {
  await selectDestination(app, destination);
  await expect(getRouteCard(app, 'comfort')).toBeVisible();
}

export async function openExplanation(app: PreviewApp, kind: RouteKind) {
  await getRouteCard(app, kind)
    .getByRole('button', { name: app.t('comparison:card.why') })
    .click();
}

export async function startRoute(app: PreviewApp, kind: RouteKind) {
  await getRouteCard(app, kind)
    .getByRole('button', { name: app.t('comparison:card.start') })
    .click();
}
