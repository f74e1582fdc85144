import type { Preferences } from '../domain/apiTypes';
import { preferencesRecord } from '../services/storage/preferencesRecord';
import { useStoredReducer } from './useStoredReducer';

interface PreferencesState {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

function mergePreferences(
  preferences: Preferences,
  changes: Partial<Preferences>
): Preferences {
  return { ...preferences, ...changes };
}

export function usePreferences(): PreferencesState {
  const [preferences, updatePreferences] = useStoredReducer(
    preferencesRecord,
    mergePreferences
  );
  return { preferences, updatePreferences };
}
