import type { SharingApi, Unsubscribe } from '../services';
import type { RecordStore } from '../storage/recordStore';
import { listPendingRequests } from './pendingRequests';

export const RETRY_DELAY_MS = 60_000;

/**
 * Sends pending deletions, reports and trips, one at a time, until stopped.
 * Consent is read again before each request.
 */
export function startSharingSync(
  store: RecordStore,
  api: SharingApi
): Unsubscribe {
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isSending = false;
  let isStopped = false;

  function sendNextRequest(): void {
    if (isSending || isStopped) {
      return;
    }
    const request = listPendingRequests(store, api).find(
      ({ id }) => !retryTimers.has(id)
    );
    if (request === undefined) {
      return;
    }
    isSending = true;
    request
      .send()
      .catch(() => scheduleRetry(request.id))
      .finally(() => {
        isSending = false;
        sendNextRequest();
      });
  }

  function scheduleRetry(requestId: string): void {
    const timer = setTimeout(() => {
      retryTimers.delete(requestId);
      sendNextRequest();
    }, RETRY_DELAY_MS);
    retryTimers.set(requestId, timer);
  }

  const unsubscribe = store.subscribe(sendNextRequest);
  sendNextRequest();

  return () => {
    isStopped = true;
    unsubscribe();
    retryTimers.forEach(timer => clearTimeout(timer));
  };
}
