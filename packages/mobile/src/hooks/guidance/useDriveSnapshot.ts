import { useSyncExternalStore } from 'react';

import type {
  DriveSnapshot,
  GuidanceController,
} from '../../services/guidance/guidanceController';
import type { Unsubscribe } from '../../services/services';
import { useIsForeground } from '../useIsForeground';

/**
 * Renders nothing new in the background, where iOS runs animation frames with
 * no rate limit and Android queues every view update until the app returns.
 */
export function useDriveSnapshot(
  controller: GuidanceController
): DriveSnapshot {
  const subscribe = useIsForeground() ? controller.subscribe : ignoreUpdates;
  return useSyncExternalStore(subscribe, controller.getSnapshot);
}

function ignoreUpdates(): Unsubscribe {
  return () => {};
}
