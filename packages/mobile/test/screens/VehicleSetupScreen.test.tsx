import { screen } from '@testing-library/react-native';

import { vehiclesRecord } from '../../src/services/storage/vehiclesRecord';
import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/planningSteps';
import { relaunchApp } from '../support/settingsSteps';
import { readRecord } from '../support/storedRecords';

it('lists the manufacturer model first, selected', async () => {
  await renderApp();

  const [firstOption] = screen.getAllByRole('radio');
  expect(firstOption).toHaveTextContent(/BMW X7.*Manufacturer figures/);
  expect(firstOption).toBeChecked();
});

it('labels the eight other presets as approximate', async () => {
  await renderApp();

  expect(screen.getAllByRole('radio', { name: /Approx\./ })).toHaveLength(8);
});

it('saves the selected preset as the active vehicle', async () => {
  const { services, user } = await renderApp();

  await user.press(screen.getByRole('radio', { name: /Motorhome/ }));
  await pressButton('Continue');

  expect(readRecord(services, vehiclesRecord)).toMatchObject([
    { name: 'Motorhome', heightM: 3.1, source: 'approximate', isActive: true },
  ]);
});

it('opens on the map once a vehicle is saved', async () => {
  const { services } = await renderApp();
  await pressButton('Continue');

  await relaunchApp(services);

  expect(
    screen.getByRole('button', { name: /^Vehicle: BMW X7/ })
  ).toBeOnTheScreen();
});

it('follows the language of the device', async () => {
  await renderApp(createFakeServices({ locale: 'it-IT' }));

  expect(
    screen.getByRole('heading', { name: 'Che cosa guidi?' })
  ).toBeOnTheScreen();
});
