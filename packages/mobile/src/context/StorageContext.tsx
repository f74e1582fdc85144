import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import {
  openAppStorage,
  requestDeletion,
} from '../services/storage/appStorage';
import type { RecordStore } from '../services/storage/recordStore';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface Storage {
  store: RecordStore;
  /** Rejects, with nothing deleted, if the request cannot be saved. */
  deleteAllData: () => Promise<void>;
}

interface StorageProviderProps {
  children: ReactNode;
  renderOpenError: (retry: () => void) => ReactNode;
  onSaveError: () => void;
}

type StorageState =
  { status: 'opening' | 'failed' } | { status: 'open'; store: RecordStore };

const StorageContext = createContext<Storage | null>(null);

/**
 * Renders its children once the records are loaded. Deleting all data unmounts
 * them, which also discards whatever they hold in memory.
 */
export function StorageProvider({
  children,
  renderOpenError,
  onSaveError,
}: StorageProviderProps): ReactNode {
  const { keyValueStore } = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const reopen = useCallback(() => setState({ status: 'opening' }), []);

  useEffect(() => {
    if (state.status === 'opening') {
      openAppStorage(keyValueStore, onSaveError).then(
        store => setState({ status: 'open', store }),
        () => setState({ status: 'failed' })
      );
    }
  }, [state.status, keyValueStore, onSaveError]);

  const storage = useMemo(() => {
    if (state.status !== 'open') {
      return null;
    }
    const { store } = state;
    async function deleteAllData(): Promise<void> {
      if (!store.isClosed) {
        await requestDeletion(store, keyValueStore).finally(reopen);
      }
    }
    return { store, deleteAllData };
  }, [state, keyValueStore, reopen]);

  if (state.status === 'failed') {
    return renderOpenError(reopen);
  }
  return storage && <StorageContext value={storage}>{children}</StorageContext>;
}

export function useRecordStore(): RecordStore {
  return useRequiredContext(StorageContext, 'StorageProvider').store;
}

export function useDeleteAllData(): Storage['deleteAllData'] {
  return useRequiredContext(StorageContext, 'StorageProvider').deleteAllData;
}
