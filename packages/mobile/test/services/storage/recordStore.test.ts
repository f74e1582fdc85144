import { z } from 'zod';

import { RecordStore } from '../../../src/services/storage/recordStore';
import {
  createListSchema,
  encodeValue,
  getStorageKey,
  type StoredRecord,
} from '../../../src/services/storage/storedRecord';
import {
  createFakeServices,
  type FakeServices,
} from '../../support/fakeServices';
import { readRecord, seedRecord } from '../../support/storedRecords';

const record: StoredRecord<number[]> = {
  key: 'numbers',
  schema: createListSchema(z.number()),
  defaultValue: [],
};
const otherRecord = { ...record, key: 'otherNumbers' };

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function openStore(onSaveError = jest.fn()) {
  return RecordStore.open(services.keyValueStore, onSaveError);
}

function delayNextWrite(delayMs: number) {
  const { setItem, items } = services.keyValueStore;
  setItem.mockImplementationOnce(async (key, text) => {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    items.set(key, text);
  });
}

describe('reading records', () => {
  it.each([
    '{"version":1,"data":[1',
    'null',
    '{"version":1,"data":{}}',
    '{"version":99,"data":[1]}',
  ])('replaces only the corrupt record %p with its default', async text => {
    services.keyValueStore.items.set(getStorageKey(record), text);
    seedRecord(services, otherRecord, [7]);

    const store = await openStore();

    expect([store.get(record), store.get(otherRecord)]).toEqual([[], [7]]);
  });

  it('drops only the corrupt item of a list', async () => {
    services.keyValueStore.items.set(
      getStorageKey(record),
      encodeValue([1, 'two', 3])
    );

    expect((await openStore()).get(record)).toEqual([1, 3]);
  });

  it('does not open when a read fails', async () => {
    seedRecord(services, record, [1]);
    services.keyValueStore.getItem.mockRejectedValueOnce(new Error('EIO'));

    await expect(openStore()).rejects.toThrow('EIO');
  });
});

describe('updating records', () => {
  it('saves the latest value when an earlier write is slower', async () => {
    const store = await openStore();
    delayNextWrite(100);

    store.update(record, () => [1]);
    store.update(record, numbers => [...numbers, 2]);
    await jest.advanceTimersByTimeAsync(100);

    expect(readRecord(services, record)).toEqual([1, 2]);
  });

  it('reports a failed save', async () => {
    const onSaveError = jest.fn();
    const store = await openStore(onSaveError);
    services.keyValueStore.setItem.mockRejectedValueOnce(new Error('ENOSPC'));

    store.update(record, () => [1]);
    await store.close();

    expect(onSaveError).toHaveBeenCalledTimes(1);
  });

  it('includes the change of a failed save in the next save', async () => {
    const store = await openStore();
    services.keyValueStore.setItem.mockRejectedValueOnce(new Error('ENOSPC'));

    store.update(record, () => [1]);
    store.update(record, numbers => [...numbers, 2]);
    await store.close();

    expect(readRecord(services, record)).toEqual([1, 2]);
  });
});

describe('entries', () => {
  it('loads an entry that an earlier store saved', async () => {
    await (await openStore()).saveEntry('route', 5);

    expect(await (await openStore()).loadEntry('route', z.number())).toBe(5);
  });

  it('loads an entry that fails its schema as null', async () => {
    const store = await openStore();
    await store.saveEntry('route', 'five');

    expect(await store.loadEntry('route', z.number())).toBeNull();
  });

  it('removes entries', async () => {
    const store = await openStore();
    await store.saveEntry('route', 5);

    await store.removeEntries(['route']);

    expect(services.keyValueStore.items.size).toBe(0);
  });
});

describe('closing', () => {
  it('waits for a write in progress', async () => {
    const store = await openStore();
    delayNextWrite(100);
    store.update(record, () => [1]);

    const valueAtClose = store.close().then(() => readRecord(services, record));
    await jest.advanceTimersByTimeAsync(100);

    expect(await valueAtClose).toEqual([1]);
  });

  it('ignores later writes', async () => {
    const store = await openStore();
    await store.close();

    store.update(record, () => [1]);
    await store.saveEntry('route', 5);

    expect(services.keyValueStore.setItem).not.toHaveBeenCalled();
  });
});
