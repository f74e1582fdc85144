import type { Preferences } from './apiTypes';

export type PreferenceToggle = Exclude<keyof Preferences, 'maxExtraMin'>;

export const EXTRA_TIME_RANGE_MIN = { min: 0, max: 30 };

export const DEFAULT_PREFERENCES: Preferences = {
  avoidNarrow: false,
  avoidUnpaved: false,
  avoidDifficultTurns: false,
  avoidSteep: false,
  preferMain: false,
  maxExtraMin: 10,
};
