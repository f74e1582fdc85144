import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { lightColors } from '../../theme/colors';
import type { GuidanceRuntime } from '../services';
import { hasPreciseLocation } from './location/androidPermission';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

type Notification = Parameters<GuidanceRuntime['start']>[0];

/** The Android service that keeps timers and GPS running on a locked phone. */
export function createForegroundService(): GuidanceRuntime {
  let notification: Notification | null = null;
  let hasRequestedPermission = false;
  let pendingSync = Promise.resolve();

  async function startService(): Promise<void> {
    // Android 14 crashes an app that starts a location service without this.
    if (!(await hasPreciseLocation())) {
      return;
    }
    if (!hasRequestedPermission) {
      hasRequestedPermission = true;
      await requestNotificationPermission();
    }
    // Guidance may have ended while the permission dialog was open.
    if (notification) {
      await BackgroundService.start(waitForStop, buildOptions(notification));
    }
  }

  async function syncService(): Promise<void> {
    if (!notification) {
      await BackgroundService.stop();
    } else if (!BackgroundService.isRunning()) {
      await startService();
    }
  }

  function setNotification(value: Notification | null): Promise<void> {
    notification = value;
    pendingSync = pendingSync.then(syncService, syncService);
    return pendingSync;
  }

  // The driver may grant location permission after guidance has started.
  AppState.addEventListener('change', appState => {
    if (appState === 'active' && notification) {
      setNotification(notification).catch(() => {});
    }
  });

  return { start: setNotification, stop: () => setNotification(null) };
}

/** If the driver refuses, the service runs without showing its notification. */
async function requestNotificationPermission(): Promise<void> {
  if (Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

/** The service ends when its task settles, so this task never does. */
function waitForStop(): Promise<void> {
  return new Promise(() => {});
}

function buildOptions({ title, text }: Notification) {
  return {
    taskName: 'Guidance',
    taskTitle: title,
    taskDesc: text,
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    color: lightColors.primary,
    foregroundServiceType: ['location' as const],
  };
}
