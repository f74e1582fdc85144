import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';

import type { GuidanceRuntime } from '../services';
import { createForegroundService } from './foregroundService';
import type { DeviceLocationSource } from './location/DeviceLocationSource';

export function createGuidanceRuntime(
  locationSource: Pick<DeviceLocationSource, 'setBackgroundAllowed'>
): GuidanceRuntime {
  // On iOS, background location updates keep the app running by themselves.
  const foregroundService =
    Platform.OS === 'android' ? createForegroundService() : null;

  return {
    async start(notification) {
      activateKeepAwake();
      locationSource.setBackgroundAllowed(true);
      await foregroundService?.start(notification);
    },
    async stop() {
      deactivateKeepAwake();
      locationSource.setBackgroundAllowed(false);
      await foregroundService?.stop();
    },
  };
}
