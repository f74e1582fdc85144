import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid } from 'react-native';

import { DeviceLocationSource } from '../../../src/services/device/location/DeviceLocationSource';
import {
  flushPromises,
  mockPlatform,
  PLATFORMS,
} from '../../support/nativePlatform';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const watchPosition = jest.mocked(Geolocation.watchPosition);

async function startWatching(source = new DeviceLocationSource()) {
  const onFix = jest.fn();
  const onError = jest.fn();
  const unsubscribe = source.watchLocation(onFix, onError);
  await flushPromises();
  return { source, onFix, onError, unsubscribe };
}

function emitPosition(coords?: Partial<GeolocationResponse['coords']>) {
  watchPosition.mock.lastCall![0]({
    timestamp: 1_000,
    coords: {
      latitude: 37.3,
      longitude: 14.2,
      accuracy: 5,
      heading: 90,
      speed: 10,
      altitude: null,
      altitudeAccuracy: null,
      ...coords,
    },
  });
}

function emitError(code: number) {
  watchPosition.mock.lastCall![1]!({ code } as GeolocationError);
}

beforeEach(() => jest.clearAllMocks());

describe.each(PLATFORMS)('on %s', platformName => {
  let platform: ReturnType<typeof mockPlatform>;
  beforeEach(() => {
    platform = mockPlatform(platformName);
  });

  it('requests accurate fixes with no distance filter', async () => {
    await startWatching();

    expect(watchPosition.mock.lastCall![2]).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
    });
  });

  it('converts a position to a fix', async () => {
    const { onFix } = await startWatching();

    emitPosition();

    expect(onFix).toHaveBeenCalledWith({
      lat: 37.3,
      lng: 14.2,
      accuracyM: 5,
      headingDeg: 90,
      speedMps: 10,
      timestampMs: 1_000,
    });
  });

  it.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('reports error code %i as %s', async (code, expectedError) => {
    const { onError } = await startWatching();

    emitError(code);
    jest.advanceTimersByTime(5_000);

    expect(onError).toHaveBeenCalledWith(expectedError);
  });

  it('does not report an outage that a fix ends within 5 s', async () => {
    const { onError } = await startWatching();

    emitError(2);
    jest.advanceTimersByTime(4_000);
    emitPosition();
    jest.advanceTimersByTime(5_000);

    expect(onError).not.toHaveBeenCalled();
  });

  it('starts one native watcher for simultaneous watchers', async () => {
    const source = new DeviceLocationSource();

    await Promise.all([startWatching(source), startWatching(source)]);

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('clears the native watcher when the last watcher leaves', async () => {
    const first = await startWatching();
    const second = await startWatching(first.source);

    first.unsubscribe();
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    second.unsubscribe();
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it('gives a new watcher the latest fix', async () => {
    const { source } = await startWatching();
    emitPosition();

    const { onFix } = await startWatching(source);

    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('discards the latest fix when the native watcher stops', async () => {
    const { source, unsubscribe } = await startWatching();
    emitPosition();
    unsubscribe();

    const { onFix } = await startWatching(source);

    expect(onFix).not.toHaveBeenCalled();
  });

  it('watches only in the foreground by default', async () => {
    await startWatching();

    await platform.setAppState('background');
    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
    await platform.setAppState('active');
    expect(watchPosition).toHaveBeenCalledTimes(2);
  });

  it('watches in the background for as long as that is allowed', async () => {
    const { source } = await startWatching();
    source.setBackgroundAllowed(true);

    await platform.setAppState('background');
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    source.setBackgroundAllowed(false);
    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
  });
});

describe('only on ios', () => {
  beforeEach(() => void mockPlatform('ios'));

  it('lets the library request the when-in-use permission', async () => {
    await startWatching();

    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({
        skipPermissionRequests: false,
        authorizationLevel: 'whenInUse',
      })
    );
  });

  it('reports a heading and speed of -1 as null', async () => {
    const { onFix } = await startWatching();

    emitPosition({ heading: -1, speed: -1 });

    expect(onFix).toHaveBeenCalledWith(
      expect.objectContaining({ headingDeg: null, speedMps: null })
    );
  });

  it('reports no fix for a negative accuracy', async () => {
    const { onFix } = await startWatching();

    emitPosition({ accuracy: -1 });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('repeats a denial to a later watcher', async () => {
    const { source, unsubscribe } = await startWatching();
    emitError(1);
    unsubscribe();

    const { onError } = await startWatching(source);

    expect(onError).toHaveBeenCalledWith('denied');
  });

  it('opens the settings to request permission again', async () => {
    await new DeviceLocationSource().requestPermission();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('only on android, with an approximate grant', () => {
  let platform: ReturnType<typeof mockPlatform>;
  beforeEach(() => {
    platform = mockPlatform('android');
    platform.permissions.fineLocation = 'denied';
  });

  it('reports a denial and starts no native watcher', async () => {
    const { onError } = await startWatching();

    expect(onError).toHaveBeenCalledWith('denied');
    expect(watchPosition).not.toHaveBeenCalled();
  });

  it('does not ask again when the dialog closes', async () => {
    await startWatching();

    await platform.setAppState('background');
    await platform.setAppState('active');

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
  });

  it('starts watching when a second request is granted', async () => {
    const { source } = await startWatching();
    platform.permissions.fineLocation = 'granted';

    await source.requestPermission();
    await flushPromises();

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('opens the settings when the system no longer asks', async () => {
    platform.permissions.fineLocation = 'never_ask_again';

    await new DeviceLocationSource().requestPermission();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('only on android', () => {
  it('reports no heading at a standstill', async () => {
    mockPlatform('android');
    const { onFix } = await startWatching();

    emitPosition({ heading: 0, speed: 0 });

    expect(onFix).toHaveBeenCalledWith(
      expect.objectContaining({ headingDeg: null, speedMps: 0 })
    );
  });

  it('restarts a failed native watcher when the app regains focus', async () => {
    const { emitAppEvent } = mockPlatform('android');
    await startWatching();
    emitError(2);

    await emitAppEvent('focus');

    expect(watchPosition).toHaveBeenCalledTimes(2);
  });
});
