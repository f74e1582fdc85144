import {
  isQueued,
  settleItem,
  type QueueItem,
} from '../../domain/sharing/sharingQueue';
import { ApiError } from '../apiError';
import type { SharingApi } from '../services';
import { deletionRecord } from '../storage/deletionRecord';
import type { RecordStore } from '../storage/recordStore';
import { settingsRecord } from '../storage/settingsRecord';
import { reportsRecord, sharedTripsRecord } from '../storage/sharingRecords';
import type { StoredRecord } from '../storage/storedRecord';

/** Gone, too large and invalid: the same request can never succeed. */
const PERMANENT_HTTP_STATUSES: (number | null)[] = [410, 413, 422];

export interface PendingRequest {
  id: string;
  /** Stores the outcome. Rejects if the request should be tried again. */
  send: () => Promise<void>;
}

/** Lists what may be sent now. Only deletions go out while sharing is off. */
export function listPendingRequests(
  store: RecordStore,
  api: SharingApi
): PendingRequest[] {
  if (store.isClosed) {
    return [];
  }
  const { shareData, installId } = store.get(settingsRecord);
  const deletions = listDeletions(store, api);
  if (!shareData) {
    return deletions;
  }
  return [
    ...deletions,
    ...listQueuedItems(
      store,
      reportsRecord,
      ({ id, segmentId, type, note, createdAt }) =>
        api.sendReport({ installId, id, segmentId, type, note, createdAt })
    ),
    ...listQueuedItems(
      store,
      sharedTripsRecord,
      ({ id, routeKind, startedAt, endedAt, state }) =>
        api.sendTrip({ installId, id, routeKind, startedAt, endedAt, state })
    ),
  ];
}

function listDeletions(store: RecordStore, api: SharingApi): PendingRequest[] {
  return store.get(deletionRecord).pendingInstallIds.map(installId => ({
    id: installId,
    async send() {
      await api.deleteInstall(installId);
      store.update(deletionRecord, deletion => ({
        ...deletion,
        pendingInstallIds: deletion.pendingInstallIds.filter(
          id => id !== installId
        ),
      }));
    },
  }));
}

function listQueuedItems<Item extends QueueItem>(
  store: RecordStore,
  record: StoredRecord<Item[]>,
  sendItem: (item: Item) => Promise<void>
): PendingRequest[] {
  const queuedItems = store.get(record).filter(isQueued);
  return queuedItems.map(item => ({
    id: item.id,
    async send() {
      const status = await resolveStatus(sendItem(item));
      store.update(record, queue => settleItem(queue, item.id, status));
    },
  }));
}

async function resolveStatus(
  request: Promise<void>
): Promise<'sent' | 'failed'> {
  try {
    await request;
    return 'sent';
  } catch (error) {
    if (
      error instanceof ApiError &&
      PERMANENT_HTTP_STATUSES.includes(error.status)
    ) {
      return 'failed';
    }
    throw error;
  }
}
