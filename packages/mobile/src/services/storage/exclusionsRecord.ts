import { z } from 'zod';

import type { Exclusion } from '../../domain/routes/exclusions';
import { zAppliedLimit } from '../api/generated/zod.gen';
import { createListSchema, type StoredRecord } from './storedRecord';

export const exclusionsRecord: StoredRecord<Exclusion[]> = {
  key: 'exclusions',
  schema: createListSchema(
    z.object({
      segmentId: z.string(),
      dimension: z.enum(['width', 'height', 'weight']),
      vehicleSize: z.number(),
      limit: zAppliedLimit.nullable(),
    })
  ),
  defaultValue: [],
};
