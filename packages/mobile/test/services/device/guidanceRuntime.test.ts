import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { NativeModules, PermissionsAndroid } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { createGuidanceRuntime } from '../../../src/services/device/guidanceRuntime';
import {
  mockPlatform,
  PLATFORMS,
  type PlatformName,
} from '../../support/nativePlatform';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
// The library's JavaScript runs, on top of a mock of its native module.
jest.mock('react-native-background-actions', () => {
  jest.requireActual('react-native').NativeModules.RNBackgroundActions = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  };
  return jest.requireActual('react-native-background-actions');
});

const NOTIFICATION = { title: 'Largo', text: 'Guiding to Via Roma' };
const nativeService = NativeModules.RNBackgroundActions;

function setUpRuntime(platformName: PlatformName, apiLevel?: number) {
  const platform = mockPlatform(platformName, apiLevel);
  const setBackgroundAllowed = jest.fn();
  const runtime = createGuidanceRuntime({ setBackgroundAllowed });
  return { ...platform, runtime, setBackgroundAllowed };
}

beforeEach(async () => {
  await BackgroundService.stop();
  jest.clearAllMocks();
});

describe.each(PLATFORMS)('on %s', platformName => {
  it('keeps the screen awake from start to stop', async () => {
    const { runtime } = setUpRuntime(platformName);

    await runtime.start(NOTIFICATION);
    expect(activateKeepAwake).toHaveBeenCalled();
    await runtime.stop();
    expect(deactivateKeepAwake).toHaveBeenCalled();
  });

  it('allows background location from start to stop', async () => {
    const { runtime, setBackgroundAllowed } = setUpRuntime(platformName);

    await runtime.start(NOTIFICATION);
    await runtime.stop();

    expect(setBackgroundAllowed.mock.calls).toEqual([[true], [false]]);
  });
});

it('starts no service on ios', async () => {
  await setUpRuntime('ios').runtime.start(NOTIFICATION);

  expect(nativeService.start).not.toHaveBeenCalled();
});

describe('the foreground service on android', () => {
  it('has the location type and shows the notification', async () => {
    await setUpRuntime('android').runtime.start(NOTIFICATION);

    expect(nativeService.start).toHaveBeenCalledWith(
      expect.objectContaining({
        foregroundServiceType: ['location'],
        taskTitle: NOTIFICATION.title,
        taskDesc: NOTIFICATION.text,
      })
    );
  });

  it('stops with guidance', async () => {
    const { runtime } = setUpRuntime('android');
    await runtime.start(NOTIFICATION);

    await runtime.stop();

    expect(nativeService.stop).toHaveBeenCalled();
  });

  it('waits for the location permission', async () => {
    const { runtime, permissions, setAppState } = setUpRuntime('android');
    permissions.fineLocation = 'denied';

    await runtime.start(NOTIFICATION);
    expect(nativeService.start).not.toHaveBeenCalled();
    permissions.fineLocation = 'granted';
    await setAppState('active');
    expect(nativeService.start).toHaveBeenCalledTimes(1);
  });

  it('starts even if the driver refuses notifications', async () => {
    const { runtime } = setUpRuntime('android');
    jest.mocked(PermissionsAndroid.request).mockResolvedValue('denied');

    await runtime.start(NOTIFICATION);

    expect(nativeService.start).toHaveBeenCalledTimes(1);
  });

  it('requests no notification permission before API level 33', async () => {
    await setUpRuntime('android', 32).runtime.start(NOTIFICATION);

    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('does not start if guidance ends during the permission dialog', async () => {
    const { runtime } = setUpRuntime('android');
    jest.mocked(PermissionsAndroid.request).mockImplementation(async () => {
      void runtime.stop();
      return 'granted';
    });

    await runtime.start(NOTIFICATION);

    expect(nativeService.start).not.toHaveBeenCalled();
  });

  it('starts again after the system refused it', async () => {
    const { runtime, setAppState } = setUpRuntime('android');
    nativeService.start.mockRejectedValueOnce(new Error('not allowed'));
    await expect(runtime.start(NOTIFICATION)).rejects.toThrow('not allowed');

    await setAppState('active');

    expect(BackgroundService.isRunning()).toBe(true);
  });
});
