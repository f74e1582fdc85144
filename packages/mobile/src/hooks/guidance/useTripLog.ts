import { useMemo } from 'react';

import { useRecordStore } from '../../context/StorageContext';
import { TripLog } from '../../services/guidance/tripLog';
import { useSharing } from '../useSharing';

export function useTripLog(): TripLog {
  const store = useRecordStore();
  const { shareTrip } = useSharing();
  return useMemo(() => new TripLog(store, shareTrip), [store, shareTrip]);
}
