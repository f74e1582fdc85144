import { useEffect } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import { useRecordStore } from '../../context/StorageContext';
import { startSharingSync } from '../../services/sharing/sharingSync';

/** Runs the sharing queue from launch, and restarts it on each reconnect. */
export function SharingSync(): null {
  const { sharingApi } = useServices();
  const store = useRecordStore();
  const isOnline = useIsOnline();
  useEffect(
    () => (isOnline ? startSharingSync(store, sharingApi) : undefined),
    [isOnline, store, sharingApi]
  );
  return null;
}
