import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { AppRegistry } from 'react-native';
import { getLocales } from 'react-native-localize';

import { resources } from '../src/i18n/resources';
import { encodeRecord } from '../src/services/storage/storedRecord';
import { vehiclesRecord } from '../src/services/storage/vehiclesRecord';
import { mockWebSocket } from './support/mockWebSocket';
import { advanceTime } from './support/renderApp';
import { buildVehicle } from './support/storedRecords';

jest.mock(
  '../build-config.json',
  () => ({ apiUrl: 'https://largo.invalid', mapboxToken: 'pk.test' }),
  { virtual: true }
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-maps', () =>
  jest.requireActual('./support/mockNativeMaps')
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]),
}));
jest.mock('react-native-tts', () => ({ addListener: jest.fn() }));

const sendRequest = jest.fn().mockRejectedValue(new AxiosError());
axios.defaults.adapter = sendRequest;
mockWebSocket();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');
const [appName, getRootComponent] = registerComponent.mock.lastCall!;

async function renderRoot() {
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime(0);
}

beforeEach(() => AsyncStorage.clear());

it('registers the name that both native projects start', () => {
  expect(appName).toBe('Largo');
});

it('opens on vehicle setup at first launch', async () => {
  await renderRoot();

  expect(screen.getByText('What do you drive?')).toBeOnTheScreen();
});

it("reads the phone's language at each mount", async () => {
  jest.mocked(getLocales).mockReturnValueOnce([
    {
      languageCode: 'it',
      languageTag: 'it-IT',
      countryCode: 'IT',
      isRTL: false,
    },
  ]);

  await renderRoot();

  expect(
    screen.getByText(resources.it.vehicles.setup.question)
  ).toBeOnTheScreen();
});

it('opens on the native map, with location, when a vehicle is stored', async () => {
  await AsyncStorage.setItem(...encodeRecord(vehiclesRecord, [buildVehicle()]));

  await renderRoot();

  expect(screen.getByTestId('tiles').props.urlTemplate).toContain('pk.test');
  expect(Geolocation.watchPosition).toHaveBeenCalled();
});

it('sends requests to the configured API', async () => {
  await renderRoot();

  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      baseURL: 'https://largo.invalid',
      url: '/coverage',
    })
  );
});
