import { z } from 'zod';

import type { StoredRecord } from './storedRecord';

// Each field falls back alone: without installId, shared data cannot be deleted.
const settingsSchema = z.object({
  /** Empty only until `openAppStorage` assigns one. */
  installId: z.uuid().catch(''),
  shareData: z.boolean().catch(false),
  /** When sharing was last turned on. Null while it is off. */
  sharingSince: z.iso.datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsRecord: StoredRecord<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: { installId: '', shareData: false, sharingSince: null },
};
