import type { LocationSource, Unsubscribe } from '../../src/services/services';
import { setParameter, watchSetting } from '../previewSettings';

/** Makes `source` obey the panel's "Deny location permission" switch. */
export function addPermissionSwitch(
  source: Pick<LocationSource, 'watchLocation'>
): LocationSource {
  return {
    watchLocation(onFix, onError) {
      let stopWatchingLocation: Unsubscribe | undefined;
      const stopWatchingSetting = watchSetting('isLocationDenied', isDenied => {
        if (isDenied) {
          stopWatchingLocation?.();
          onError('denied');
        } else {
          stopWatchingLocation = source.watchLocation(onFix, onError);
        }
      });
      return () => {
        stopWatchingSetting();
        stopWatchingLocation?.();
      };
    },
    requestPermission() {
      setParameter('denied', 'false');
      return Promise.resolve();
    },
  };
}
