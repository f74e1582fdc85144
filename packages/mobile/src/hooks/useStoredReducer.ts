import { useCallback, type Dispatch } from 'react';

import type { StoredRecord } from '../services/storage/storedRecord';
import { useStoredState } from './useStoredState';

export function useStoredReducer<State, Action>(
  record: StoredRecord<State>,
  reduce: (state: State, action: Action) => State
): [State, Dispatch<Action>] {
  const [state, update] = useStoredState(record);
  const dispatch = useCallback(
    (action: Action) => update(current => reduce(current, action)),
    [update, reduce]
  );
  return [state, dispatch];
}
