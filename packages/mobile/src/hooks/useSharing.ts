import { useMemo } from 'react';

import { useRecordStore } from '../context/StorageContext';
import type { Report } from '../domain/sharing/sharingQueue';
import {
  createSharingActions,
  type SharingActions,
} from '../services/sharing/sharingActions';
import { settingsRecord } from '../services/storage/settingsRecord';
import { reportsRecord } from '../services/storage/sharingRecords';
import { useStoredState } from './useStoredState';

interface Sharing extends SharingActions {
  isSharing: boolean;
  reports: Report[];
}

/** The returned functions keep their identity across renders. */
export function useSharing(): Sharing {
  const store = useRecordStore();
  const [{ shareData }] = useStoredState(settingsRecord);
  const [reports] = useStoredState(reportsRecord);
  const actions = useMemo(() => createSharingActions(store), [store]);
  return { isSharing: shareData, reports, ...actions };
}
