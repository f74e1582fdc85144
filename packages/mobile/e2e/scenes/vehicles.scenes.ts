import { scene } from '../support/sceneFixtures';
import { FAMILY_VAN, submitCustomVehicle } from '../support/vehicleSteps';

const LONG_NAME = 'Il camper dei nonni con il portabici blu';

scene('setup', async ({ app, page, t, capture }) => {
  await app.launch();
  await capture('setup');

  await page.getByText(t('vehicles:preset.motorhome'), { exact: true }).click();
  await capture('setup-preset');
});

scene('vehicle form', async ({ app, page, t, capture }) => {
  await app.launch();
  await submitCustomVehicle(app, { widthMirrorsM: '3.5' });
  await capture('vehicle-form-error');

  await page.getByRole('button', { name: t('common:back') }).click();
  await capture('vehicle-form-discard');

  await page.getByRole('button', { name: t('common:discard.confirm') }).click();
  await submitCustomVehicle(app, {
    name: '',
    heightM: '255',
    weightT: '3100',
    turningCircleM: '',
  });
  await capture('vehicle-form-units');
});

scene('vehicle list', async ({ app, page, t, capture }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).first().click();
  const presetName = t('vehicles:preset.bmwX7');
  await app.launch();
  await submitCustomVehicle(app);
  await pressButton(FAMILY_VAN.name);
  await pressButton(presetName);
  await pressButton(presetName);
  await capture('vehicles');

  await pressButton(t('vehicles:list.edit', { name: presetName }));
  await page
    .getByRole('button', { name: t('vehicles:form.delete') })
    .scrollIntoViewIfNeeded();
  await capture('vehicle-edit');

  await pressButton(t('vehicles:form.delete'));
  await capture('vehicle-delete');
});

scene('long vehicle name', async ({ app, page, capture }) => {
  await app.launch({ vehicle: { name: LONG_NAME, source: 'approximate' } });
  await page.getByRole('button', { name: LONG_NAME }).click();
  await capture('vehicles-long-name');
});
