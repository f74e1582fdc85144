import { screen } from '@testing-library/react-native';

import { vehiclesRecord } from '../../src/services/storage/vehiclesRecord';
import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/planningSteps';
import { buildVehicle, seedRecord } from '../support/storedRecords';

beforeEach(async () => {
  const services = createFakeServices();
  seedRecord(services, vehiclesRecord, [
    buildVehicle(),
    buildVehicle({ id: 'vehicle-2', name: 'Hire car', isActive: false }),
  ]);
  await renderApp(services);
  await pressButton(/^Vehicle:/);
});

it('shows the four figures of the active vehicle', () => {
  for (const figure of ['2.30 m', '2.55 m', '3.1 t', '13.2 m']) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
  }
});

it('activates a saved vehicle and returns to the map', async () => {
  await pressButton(/^Hire car/);

  expect(
    screen.getByRole('button', { name: /^Vehicle: Hire car/ })
  ).toBeOnTheScreen();
});

it('marks an activated preset as approximate on the map', async () => {
  await pressButton(/^Motorhome/);

  expect(
    screen.getByRole('button', { name: /^Vehicle: Motorhome/ })
  ).toHaveTextContent(/Approx\./);
});

it('moves an activated preset to the saved vehicles', async () => {
  await pressButton(/^Motorhome/);

  await pressButton(/^Vehicle:/);

  expect(
    screen.getByRole('button', { name: 'Edit Motorhome' })
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Motorhome/ })).toBeNull();
});

it('opens a blank form to add a vehicle', async () => {
  await pressButton('Add vehicle');

  expect(screen.getByLabelText('Width with mirrors')).toHaveDisplayValue('');
});
