import { z } from 'zod';

import type { Preferences } from '../../domain/apiTypes';
import {
  DEFAULT_PREFERENCES,
  EXTRA_TIME_RANGE_MIN,
} from '../../domain/preferences';
import type { StoredRecord } from './storedRecord';

const toggleSchema = z.boolean().catch(false);

export const preferencesRecord: StoredRecord<Preferences> = {
  key: 'preferences',
  schema: z.object({
    avoidNarrow: toggleSchema,
    avoidUnpaved: toggleSchema,
    avoidDifficultTurns: toggleSchema,
    avoidSteep: toggleSchema,
    preferMain: toggleSchema,
    maxExtraMin: z
      .int()
      .min(EXTRA_TIME_RANGE_MIN.min)
      .max(EXTRA_TIME_RANGE_MIN.max)
      .catch(DEFAULT_PREFERENCES.maxExtraMin),
  }),
  defaultValue: DEFAULT_PREFERENCES,
};
