import { v4 as createUuid } from 'uuid';

import type { KeyValueStore } from '../services';
import { deletionRecord } from './deletionRecord';
import { RecordStore } from './recordStore';
import { settingsRecord } from './settingsRecord';
import { decodeValue, encodeRecord, getStorageKey } from './storedRecord';

/** Completes a requested wipe, loads the records and ensures an installId. */
export async function openAppStorage(
  keyValueStore: KeyValueStore,
  onSaveError: () => void
): Promise<RecordStore> {
  await completePendingWipe(keyValueStore);
  const store = await RecordStore.open(keyValueStore, onSaveError);
  store.update(settingsRecord, settings =>
    settings.installId ? settings : { ...settings, installId: createUuid() }
  );
  return store;
}

/**
 * Closes `store` and records the deletion in a single write. The next
 * `openAppStorage` removes the data, so a crash at any point loses no request.
 */
export async function requestDeletion(
  store: RecordStore,
  keyValueStore: KeyValueStore
): Promise<void> {
  await store.close();
  const { installId } = store.get(settingsRecord);
  const { pendingInstallIds } = store.get(deletionRecord);
  await keyValueStore.setItem(
    ...encodeRecord(deletionRecord, {
      pendingInstallIds: [...pendingInstallIds, installId],
      isWipePending: true,
    })
  );
}

async function completePendingWipe(
  keyValueStore: KeyValueStore
): Promise<void> {
  const deletionKey = getStorageKey(deletionRecord);
  const deletion = decodeValue(
    await keyValueStore.getItem(deletionKey),
    deletionRecord.schema
  );
  if (!deletion?.isWipePending) {
    return;
  }
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.removeMany(keys.filter(key => key !== deletionKey));
  await keyValueStore.setItem(
    ...encodeRecord(deletionRecord, { ...deletion, isWipePending: false })
  );
}
