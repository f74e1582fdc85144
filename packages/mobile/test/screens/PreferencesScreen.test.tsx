import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { preferencesRecord } from '../../src/services/storage/preferencesRecord';
import type { FakeServices } from '../support/fakeServices';
import { advanceTime } from '../support/renderApp';
import { pressButton } from '../support/planningSteps';
import { renderSettings } from '../support/settingsSteps';
import { readRecord } from '../support/storedRecords';

let services: FakeServices;

beforeEach(async () => {
  ({ services } = await renderSettings());
  await pressButton('Preferences');
});

async function emitSliderEvent(eventName: string, minutes: number) {
  fireEvent(
    screen.getByLabelText('Extra time for comfort'),
    eventName,
    minutes
  );
  await advanceTime(0);
}

function getSavedMinutes() {
  return readRecord(services, preferencesRecord).maxExtraMin;
}

it('starts with five toggles off and 10 extra minutes', () => {
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(5);
  expect(screen.getByText('10 min longer')).toBeOnTheScreen();
});

it.each([
  ['Avoid narrow roads', 'avoidNarrow'],
  ['Avoid unpaved roads', 'avoidUnpaved'],
  ['Avoid difficult turns', 'avoidDifficultTurns'],
  ['Avoid steep roads', 'avoidSteep'],
  ['Prefer main roads', 'preferMain'],
])('saves %p as %s', async (name, field) => {
  await userEvent.press(screen.getByRole('switch', { name }));

  expect(readRecord(services, preferencesRecord)).toEqual({
    ...DEFAULT_PREFERENCES,
    [field]: true,
  });
});

it.each([
  ['More time', 11],
  ['Less time', 9],
])('%p sets the cap to %p minutes', async (name, expected) => {
  await pressButton(name);

  expect(getSavedMinutes()).toBe(expected);
});

it.each([
  ['Less time', 0],
  ['More time', 30],
])('disables %p at %p minutes', async (name, minutes) => {
  await emitSliderEvent('valueChange', minutes);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

describe('during a drag', () => {
  beforeEach(async () => {
    await emitSliderEvent('slidingStart', 10);
    await emitSliderEvent('valueChange', 20);
  });

  it('previews the cap without saving it', () => {
    expect(screen.getByText('29 min or less')).toBeOnTheScreen();
    expect(getSavedMinutes()).toBe(10);
  });

  it('saves the cap on release', async () => {
    await emitSliderEvent('slidingComplete', 20);

    expect(getSavedMinutes()).toBe(20);
  });
});
