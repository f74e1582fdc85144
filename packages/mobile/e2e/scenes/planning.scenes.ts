import type { RoutesResponse } from '../../src/services/api/generated/types.gen';
import { buildRestriction } from '../../test/support/builders';
import {
  getRouteCard,
  openExplanation,
  planTrip,
  searchPlaces,
  selectDestination,
} from '../support/planningSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { expect, scene } from '../support/sceneFixtures';

const FAMILY_VAN = { name: 'Family van', heightM: 2.55, weightT: 3.1 };
const UNCOVERED_DESTINATION = { label: 'Duomo', town: 'Piazza Armerina' };

/** Changes the server's reply, for states that the dataset does not produce. */
async function editRoutePlans(
  { page }: PreviewApp,
  getChanges: (plan: RoutesResponse) => Partial<RoutesResponse>
) {
  await page.route('/api/routes', async route => {
    const plan = await (await route.fetch()).json();
    await route.fulfill({ json: { ...plan, ...getChanges(plan) } });
  });
}

async function pressButton({ page }: PreviewApp, name: string) {
  await page.getByRole('button', { name }).last().click();
}

async function scrollToEnd({ page }: PreviewApp) {
  await page.mouse.move(180, 450);
  await page.mouse.wheel(0, 5000);
}

scene('map and search', async ({ app, page, t, capture, suggestions }) => {
  await app.launch({ vehicle: FAMILY_VAN });
  await pressButton(app, t('planning:whereTo'));
  await capture('search-empty');
  await pressButton(app, t('cancel'));
  await capture('map-first-use');
  for (const destination of suggestions.destinations.slice(1, 3)) {
    await planTrip(app, destination);
    await pressButton(app, t('back'));
  }
  await capture('map');
  await searchPlaces(app, 'Teatro');
  await capture('search');
  await page.getByRole('searchbox').fill('Xyzzyq');
  await expect(page.getByText(t('planning:search.noMatches'))).toBeVisible();
  await capture('search-no-matches');
  await app.setOffline(true);
  await capture('search-offline');
});

scene('location denied', async ({ app, page, t, capture }) => {
  await app.launch({ vehicle: FAMILY_VAN, isLocationDenied: true });
  await expect(page.getByText(t('planning:location.denied'))).toBeVisible();
  await capture('map-location-denied');
  await pressButton(app, t('planning:endpoint.origin.placeholder'));
  await page.getByRole('searchbox').fill('Stazione');
  await capture('search-typed-start');
});

scene('three routes', async ({ app, page, t, capture, suggestions }) => {
  await app.launch({ vehicle: FAMILY_VAN });
  await planTrip(app, suggestions.destinations[0]);
  await capture('comparison');
  await openExplanation(app, 'comfort');
  await capture('why');
  await pressButton(app, t('close'));
  await openExplanation(app, 'fastest');
  await capture('why-fastest');
  await scrollToEnd(app);
  await capture('why-scrolled');
  await page
    .getByRole('region', { name: t('explanation:worst.title') })
    .or(page.getByRole('region', { name: t('explanation:worst.fiveTitle') }))
    .getByRole('button')
    .first()
    .click();
  await capture('why-highlight');
});

scene('low confidence', async ({ app, t, capture }) => {
  await app.launch({ vehicle: 'bmwX7' });
  await planTrip(app, UNCOVERED_DESTINATION);
  await capture('comparison-low-confidence');
  await openExplanation(app, 'comfort');
  await capture('why-low-confidence');
  await app.setOffline(true);
  await capture('comparison-saved-route');
  await openExplanation(app, 'comfort');
  await capture('why-offline');
  await pressButton(app, t('close'));
  await pressButton(app, t('comparison:swap'));
  await capture('comparison-offline');
});

scene('park and walk', async ({ app, t, capture }) => {
  await app.launch({ vehicle: 'motorhome' });
  await planTrip(app, { label: 'Castello' });
  await capture('comparison-park-and-walk');
  const vehicle = t('comparison:vehicleNoun.motorhome');
  await pressButton(app, t('comparison:walk.title', { vehicle }));
  await capture('comparison-walk');
});

scene('excluded', async ({ app, capture, httpFake }) => {
  // The real server never returns an excluded route.
  void httpFake;
  await app.launch({ vehicle: { name: 'Box van', heightM: 3.8 } });
  await planTrip(app, { label: 'Piazza Duomo' });
  await capture('comparison-excluded');
  await openExplanation(app, 'fastest');
  await capture('why-excluded');
});

scene('scorer unavailable', async ({ app, page, capture, suggestions }) => {
  let refuseScores = () => {};
  const refusal = new Promise<void>(resolve => (refuseScores = resolve));
  await page.route('/api/score', route =>
    refusal.then(() => route.fulfill({ status: 503 }))
  );
  await app.launch({ vehicle: FAMILY_VAN });
  await selectDestination(app, suggestions.destinations[0]);
  await capture('comparison-loading');
  refuseScores();
  await expect(getRouteCard(app, 'comfort')).toBeVisible();
  await capture('comparison-scorer-unavailable');
});

scene('warnings', async ({ app, capture, suggestions }) => {
  await editRoutePlans(app, ({ candidates }) => ({
    candidates: candidates.map(candidate => ({
      ...candidate,
      warnings: ['marginal_road'],
    })),
    departurePoint: {
      ...suggestions.start,
      reason: 'blocked_road',
      distanceM: 80,
      streetName: 'Via Roma',
    },
  }));
  await app.launch({ vehicle: 'motorhome' });
  await planTrip(app, suggestions.destinations[0]);
  await capture('comparison-warnings');
});

scene('no route', async ({ app, page, t, capture, suggestions }) => {
  await app.launch({ vehicle: 'motorhome' });
  await planTrip(app, suggestions.destinations[0]);
  const reasons = [
    'blocked',
    'not_connected',
    'destination_outside_region',
  ] as const;
  for (const noRouteReason of reasons) {
    await editRoutePlans(app, () => ({
      candidates: [],
      noRouteReason,
      blockingRestriction:
        noRouteReason === 'blocked'
          ? buildRestriction({ name: 'Porta Bassa' })
          : null,
    }));
    await pressButton(app, t('comparison:swap'));
    await expect(
      page.getByText(t(`comparison:problem.${noRouteReason}.title`))
    ).toBeVisible();
    await capture(`comparison-${noRouteReason.replaceAll('_', '-')}`);
  }
});
