import { vehicleSchema, type Vehicle } from '../../domain/vehicles/vehicle';
import { ensureOneActive } from '../../domain/vehicles/vehiclesReducer';
import { createListSchema, type StoredRecord } from './storedRecord';

export const vehiclesRecord: StoredRecord<Vehicle[]> = {
  key: 'vehicles',
  // The item that was dropped as corrupt may have been the active one.
  schema: createListSchema(vehicleSchema).transform(ensureOneActive),
  defaultValue: [],
};
