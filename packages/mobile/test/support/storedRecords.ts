import type { Report } from '../../src/domain/sharing/sharingQueue';
import type { Vehicle } from '../../src/domain/vehicles/vehicle';
import { settingsRecord } from '../../src/services/storage/settingsRecord';
import {
  decodeValue,
  encodeRecord,
  getStorageKey,
  type StoredRecord,
} from '../../src/services/storage/storedRecord';
import { vehiclesRecord } from '../../src/services/storage/vehiclesRecord';
import type { FakeServices } from './fakeServices';

type FakeStorage = Pick<FakeServices, 'keyValueStore'>;

export const INSTALL_ID = '6f1c2a4e-8b3d-4c5e-9f70-1a2b3c4d5e6f';

export function buildVehicle(fields?: Partial<Vehicle>): Vehicle {
  return {
    id: 'vehicle-1',
    name: 'Family van',
    widthMirrorsM: 2.3,
    heightM: 2.55,
    weightT: 3.1,
    turningCircleM: 13.2,
    source: 'custom',
    isActive: true,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildReport(fields?: Partial<Report>): Report {
  return {
    id: 'report-1',
    segmentId: 'w1-0',
    type: 'blocked',
    note: '',
    createdAt: '2026-01-01T00:00:00.000Z',
    status: 'queued',
    ...fields,
  };
}

/** Call before `renderApp`. */
export function seedRecord<Value>(
  services: FakeStorage,
  record: StoredRecord<Value>,
  value: Value
) {
  services.keyValueStore.items.set(...encodeRecord(record, value));
}

/** Returns the value that the next launch would load. */
export function readRecord<Value>(
  services: FakeStorage,
  record: StoredRecord<Value>
) {
  const text = services.keyValueStore.items.get(getStorageKey(record)) ?? null;
  return decodeValue(text, record.schema) ?? record.defaultValue;
}

export function seedVehicle(services: FakeStorage, fields?: Partial<Vehicle>) {
  seedRecord(services, vehiclesRecord, [buildVehicle(fields)]);
}

export function seedSharing(services: FakeStorage) {
  seedRecord(services, settingsRecord, {
    installId: INSTALL_ID,
    shareData: true,
    sharingSince: new Date(0).toISOString(),
  });
}
