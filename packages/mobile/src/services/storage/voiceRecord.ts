import { z } from 'zod';

import type { StoredRecord } from './storedRecord';

export const voiceRecord: StoredRecord<{ isMuted: boolean }> = {
  key: 'voice',
  schema: z.object({ isMuted: z.boolean() }),
  defaultValue: { isMuted: false },
};
