import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { findOpenTrip } from '../../domain/trip';
import type { ActiveTrip } from '../../services/guidance/tripLog';
import { tripsRecord } from '../../services/storage/tripsRecord';
import { useStoredState } from '../useStoredState';
import { useTripLog } from './useTripLog';

/** The trip that is still open although the calling screen is in front. */
export function useInterruptedTrip(): ActiveTrip | null {
  const tripLog = useTripLog();
  const [trips] = useStoredState(tripsRecord);
  const openTrip = findOpenTrip(trips);
  const [restored, setRestored] = useState<ActiveTrip | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (openTrip) {
        void tripLog.restoreTrip(openTrip).then(setRestored);
      }
    }, [tripLog, openTrip])
  );

  return restored?.trip === openTrip ? restored : null;
}
