import { screen, userEvent } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { MANUFACTURER_PRESET } from '../../src/domain/vehicles/presets';
import type { Vehicle } from '../../src/domain/vehicles/vehicle';
import { vehiclesRecord } from '../../src/services/storage/vehiclesRecord';
import { lightColors } from '../../src/theme/colors';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/planningSteps';
import { buildVehicle, readRecord, seedRecord } from '../support/storedRecords';

const WIDTH = 'Width with mirrors';
const VALID_FIELDS = {
  [WIDTH]: '2,3',
  Height: '2.55 m',
  Weight: ' 3.1 ',
  'Turning circle': '13.2',
};

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function fillFields(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await userEvent.paste(screen.getByLabelText(label), text);
  }
}

async function submitFields(fields: Record<string, string>) {
  await fillFields(fields);
  await pressButton('Save vehicle');
}

describe('a new vehicle', () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressButton(/^Custom/);
  });

  it('is saved with the figures as typed', async () => {
    await submitFields({ ...VALID_FIELDS, Name: ' Family van ' });

    expect(readRecord(services, vehiclesRecord)).toEqual([
      buildVehicle({ id: expect.any(String), createdAt: expect.any(String) }),
    ]);
  });

  it('gets a default name', async () => {
    await submitFields(VALID_FIELDS);

    expect(
      screen.getByRole('button', { name: 'Vehicle: My vehicle, 2.30 m' })
    ).toBeOnTheScreen();
  });

  it.each([
    [WIDTH, '3.5', 'Enter a width between 1.4 and 3.0 m.'],
    [WIDTH, '230', 'Use metres, not centimetres. Did you mean 2.3 m?'],
    ['Weight', '3500', 'Use tonnes, not kilograms. Did you mean 3.5 t?'],
    ['Height', 'tall', 'Enter a number, such as 1.8.'],
    ['Turning circle', '', 'Enter a turning circle between 8 and 25 m.'],
    ['Name', 'n'.repeat(41), 'Use a name of 40 characters or fewer.'],
  ])('is refused with %s %p', async (label, text, expectedError) => {
    await submitFields({ ...VALID_FIELDS, [label]: text });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(readRecord(services, vehiclesRecord)).toEqual([]);
  });

  it('has only its invalid dimension marked in the diagram', async () => {
    await fillFields({ [WIDTH]: '3.5', Height: '' });

    const markedLabels = screen
      .UNSAFE_getAllByType(SvgText)
      .filter(label => label.props.fill === lightColors.scoreTightText);
    expect(markedLabels.map(label => label.props.children)).toEqual([
      'Mirror to mirror',
    ]);
  });

  it('loses its error once the value is corrected', async () => {
    await submitFields({ ...VALID_FIELDS, [WIDTH]: '3.5' });

    await fillFields({ [WIDTH]: '2.5' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is left without a question while the form is blank', async () => {
    await pressButton('Back');

    expect(screen.getByText('What do you drive?')).toBeOnTheScreen();
  });

  it('keeps its typed text when leaving is cancelled', async () => {
    await fillFields({ Name: 'Family van' });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Family van');
  });

  it('is discarded when leaving is confirmed', async () => {
    await fillFields({ Name: 'Family van' });

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('What do you drive?')).toBeOnTheScreen();
  });
});

describe('a saved vehicle', () => {
  const preset = buildVehicle({
    ...MANUFACTURER_PRESET.dimensions,
    id: 'bmw',
    name: 'BMW',
    source: 'manufacturer',
  });

  async function openEditForm(vehicles: Vehicle[]) {
    seedRecord(services, vehiclesRecord, vehicles);
    await renderApp(services);
    await pressButton(/^Vehicle:/);
    await pressButton('Edit BMW');
  }

  it('keeps its exact figures and source when renamed', async () => {
    await openEditForm([preset]);

    await submitFields({ Name: 'Ours' });

    expect(readRecord(services, vehiclesRecord)).toEqual([
      { ...preset, name: 'Ours' },
    ]);
  });

  it('is listed as custom after a figure changes', async () => {
    await openEditForm([preset]);

    await submitFields({ Height: '2.25' });

    expect(screen.getByText('2.25 m')).toBeOnTheScreen();
    expect(screen.getByText('Custom')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await openEditForm([preset, buildVehicle({ isActive: false })]);

    await pressButton('Delete vehicle');
    await pressButton('Delete vehicle');

    expect(readRecord(services, vehiclesRecord)).toEqual([buildVehicle()]);
    expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  });

  it('cannot be deleted when it is the last one', async () => {
    await openEditForm([preset]);

    expect(screen.queryByRole('button', { name: 'Delete vehicle' })).toBeNull();
    expect(screen.getByText(/your only vehicle/)).toBeOnTheScreen();
  });
});
