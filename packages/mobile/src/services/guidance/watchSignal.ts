import {
  isAccurateFix,
  SIGNAL_TIMEOUT_MS,
} from '../../domain/guidance/fixQuality';
import type { LocationFix } from '../../domain/locationFix';
import type { LocationError, LocationSource, Unsubscribe } from '../services';

/** Passes accurate fixes on, and reports `unavailable` when they stop. */
export function watchSignal(
  locationSource: LocationSource,
  onFix: (fix: LocationFix) => void,
  onError: (error: LocationError) => void
): Unsubscribe {
  const startTimer = () =>
    setTimeout(() => onError('unavailable'), SIGNAL_TIMEOUT_MS);
  let timer = startTimer();
  const unsubscribe = locationSource.watchLocation(
    fix => {
      if (isAccurateFix(fix)) {
        clearTimeout(timer);
        timer = startTimer();
        onFix(fix);
      }
    },
    error => {
      clearTimeout(timer);
      onError(error);
    }
  );
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
