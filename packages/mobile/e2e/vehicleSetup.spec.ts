import { vehiclesRecord } from '../src/services/storage/vehiclesRecord';
import { expect, test } from './support/fixtures';
import { submitCustomVehicle } from './support/vehicleSteps';

test('a fresh install saves a custom vehicle and shows its chip on the map', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(
    page.getByRole('heading', { name: 'What do you drive?' })
  ).toBeVisible();

  await submitCustomVehicle(app, { widthMirrorsM: '2.3' });

  await expect(
    page.getByRole('button', { name: 'Vehicle: Family van, 2.30 m' })
  ).toBeVisible();
});

test('a width of 3.5 m shows an inline error and saves nothing', async ({
  app,
  page,
}) => {
  await app.launch();

  await submitCustomVehicle(app, { widthMirrorsM: '3.5' });

  await expect(page.getByRole('alert')).toHaveText(
    'Enter a width between 1.4 and 3.0 m.'
  );
  await expect(
    page.getByRole('textbox', { name: 'Width with mirrors' })
  ).toBeFocused();
  expect(await app.readRecord(vehiclesRecord)).toEqual([]);
});
