import { preferencesRecord } from '../src/services/storage/preferencesRecord';
import { expect, test } from './support/fixtures';
import {
  getRouteCard,
  openExplanation,
  planTrip,
} from './support/planningSteps';

const COVERED_DESTINATION = { label: 'Teatro Antico', town: 'Mazzarino' };
const UNCOVERED_DESTINATION = { label: 'Duomo', town: 'Piazza Armerina' };
const SCORE_LABEL = /^Comfort score \d+/;

test('a covered destination gets three scored cards with High badges', async ({
  app,
}) => {
  await app.launch({ vehicle: 'van' });

  await planTrip(app, COVERED_DESTINATION);

  for (const kind of ['fastest', 'comfort', 'main'] as const) {
    const card = getRouteCard(app, kind);
    await expect(card).toContainText(/\d+ min.*High confidence/);
    await expect(card.getByLabel(SCORE_LABEL)).toBeVisible();
  }
});

test('a time cap of 0 makes Comfort the same as Fastest', async ({ app }) => {
  app.seedRecord(preferencesRecord, {
    ...preferencesRecord.defaultValue,
    maxExtraMin: 0,
  });
  await app.launch({ vehicle: 'van' });

  await planTrip(app, COVERED_DESTINATION);

  await expect(getRouteCard(app, 'comfort')).toContainText('Same as Fastest');
});

test.describe('against the HTTP fake', () => {
  test.beforeEach(({ httpFake }) => void httpFake);

  test('a route under a height limit is excluded', async ({ app }) => {
    await app.launch({ vehicle: { heightM: 4 } });

    await planTrip(app, { label: 'Piazza Duomo' });

    const card = getRouteCard(app, 'fastest');
    await expect(card).toContainText('No legal route fits your vehicle');
    await expect(card.getByRole('button', { name: 'Start' })).toHaveCount(0);
  });
});

test("the explanation lists the worst roads and the card's tight length", async ({
  app,
  page,
}) => {
  app.seedRecord(preferencesRecord, {
    ...preferencesRecord.defaultValue,
    avoidNarrow: true,
    avoidSteep: true,
  });
  await app.launch({ vehicle: 'motorhome' });
  await planTrip(app, COVERED_DESTINATION);
  const tightText = await getRouteCard(app, 'fastest')
    .getByText(/^[1-9].* tight$/)
    .innerText();

  await openExplanation(app, 'fastest');

  await expect(
    page.getByRole('region', { name: 'Tight sections' })
  ).toContainText(tightText.replace('tight', 'in total'));
  await expect(
    page
      .getByRole('region', { name: 'Lowest-scoring roads' })
      .getByRole('button')
      .first()
  ).toContainText(/No room to pass.*Tight/);
});

test('a route outside coverage is Low and says that it is a guess', async ({
  app,
  page,
}) => {
  await app.launch({ vehicle: 'van' });
  await planTrip(app, UNCOVERED_DESTINATION);
  await expect(getRouteCard(app, 'comfort')).toContainText('Low confidence');

  await openExplanation(app, 'comfort');

  await expect(page.getByText('We’re guessing', { exact: true })).toBeVisible();
});

test('offline, every road of a cached route is unknown and scores 35', async ({
  app,
  page,
}) => {
  await app.launch({ vehicle: 'van' });
  await planTrip(app, COVERED_DESTINATION);

  await app.setOffline(true);
  await expect(getRouteCard(app, 'comfort')).toContainText('Low confidence');
  await openExplanation(app, 'comfort');

  await expect(page.getByLabel('The lowest score is 35')).toBeVisible();
  await expect(page.getByText('100% no data')).toBeAttached();
  await expect(
    page.getByRole('region', { name: 'Lowest-scoring roads' })
  ).toContainText(/on map(35\D+Unknown roadNo data)+$/);
});

test('switching to the motorhome changes the scores and shows Approx.', async ({
  app,
  page,
}) => {
  await app.launch({ vehicle: { widthMirrorsM: 1.8, heightM: 1.5 } });
  await planTrip(app, COVERED_DESTINATION);
  const scoreRings = page.getByLabel(SCORE_LABEL);
  const smallCarScores = await scoreRings.allInnerTexts();

  await page.getByRole('button', { name: /^Vehicle:/ }).click();
  await page.getByRole('button', { name: /^Motorhome/ }).click();

  await expect(
    page.getByRole('button', { name: /^Vehicle: Motorhome/ })
  ).toContainText('Approx.');
  await expect(scoreRings).toHaveCount(3);
  expect(await scoreRings.allInnerTexts()).not.toEqual(smallCarScores);
});
