import {
  AppState,
  PermissionsAndroid,
  Platform,
  type AppStateStatus,
  type PermissionStatus,
} from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** Replaces the parts of React Native that report the phone's state. */
export function mockPlatform(name: PlatformName, apiLevel = 34) {
  Platform.OS = name;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return { ...mockAppState(), permissions: mockAndroidPermissions() };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function mockAppState() {
  AppState.currentState = 'active';
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();

  function emitAppEvent(eventName: 'change' | 'focus') {
    addEventListener.mock.calls
      .filter(([name]) => name === eventName)
      .forEach(([, listener]) => listener(AppState.currentState));
    return flushPromises();
  }

  function setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    return emitAppEvent('change');
  }

  return { emitAppEvent, setAppState };
}

function mockAndroidPermissions() {
  const permissions = { fineLocation: 'granted' as PermissionStatus };
  Object.assign(PermissionsAndroid, {
    check: jest.fn(async () => permissions.fineLocation === 'granted'),
    request: jest.fn(async () => 'granted'),
    requestMultiple: jest.fn(async () => ({
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
      'android.permission.ACCESS_FINE_LOCATION': permissions.fineLocation,
    })),
  });
  return permissions;
}
