import { z } from 'zod';

import { createListSchema, type StoredRecord } from './storedRecord';

const deletionSchema = z.object({
  /** Former installIds whose deletion the server has not yet accepted. */
  pendingInstallIds: createListSchema(z.uuid()),
  /** True from the user's confirmation until every other key is removed. */
  isWipePending: z.boolean(),
});

/** The only record that "Delete all my data" keeps. */
export const deletionRecord: StoredRecord<z.infer<typeof deletionSchema>> = {
  key: 'deletion',
  schema: deletionSchema,
  defaultValue: { pendingInstallIds: [], isWipePending: false },
};
