import {
  queuedTripSchema,
  reportSchema,
  type QueuedTrip,
  type Report,
} from '../../domain/sharing/sharingQueue';
import { createListSchema, type StoredRecord } from './storedRecord';

export const reportsRecord: StoredRecord<Report[]> = {
  key: 'reports',
  schema: createListSchema(reportSchema),
  defaultValue: [],
};

export const sharedTripsRecord: StoredRecord<QueuedTrip[]> = {
  key: 'sharedTrips',
  schema: createListSchema(queuedTripSchema),
  defaultValue: [],
};
