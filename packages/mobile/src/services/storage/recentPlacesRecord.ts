import { z } from 'zod';

import type { RecentPlace } from '../../domain/place';
import { zGeocodedPlace } from '../api/generated/zod.gen';
import { createListSchema, type StoredRecord } from './storedRecord';

export const recentPlacesRecord: StoredRecord<RecentPlace[]> = {
  key: 'places',
  schema: createListSchema(
    zGeocodedPlace.extend({
      providerPlaceId: z.string().nullable(),
      lastUsedAt: z.string(),
    })
  ),
  defaultValue: [],
};
