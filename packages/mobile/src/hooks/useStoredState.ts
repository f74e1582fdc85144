import { useCallback, useSyncExternalStore } from 'react';

import { useRecordStore } from '../context/StorageContext';
import type { StoredRecord } from '../services/storage/storedRecord';

type Update<Value> = (getNextValue: (value: Value) => Value) => void;

/** Persistent state, shared by every component that uses the same record. */
export function useStoredState<Value>(
  record: StoredRecord<Value>
): [Value, Update<Value>] {
  const store = useRecordStore();
  const value = useSyncExternalStore(store.subscribe, () => store.get(record));
  const update = useCallback<Update<Value>>(
    getNextValue => store.update(record, getNextValue),
    [store, record]
  );
  return [value, update];
}
