import { z } from 'zod';

import { ROUTE_KINDS } from '../../domain/routes/routeSelection';
import { TRIP_STATES, type Trip } from '../../domain/trip';
import { createListSchema, type StoredRecord } from './storedRecord';

const tripSchema = z.object({
  id: z.string(),
  destinationId: z.string(),
  routeKind: z.enum(ROUTE_KINDS),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  state: z.enum(TRIP_STATES),
  drivingS: z.number().catch(0),
});

export const tripsRecord: StoredRecord<Trip[]> = {
  key: 'trips',
  schema: createListSchema(tripSchema),
  defaultValue: [],
};
