import { ApiError } from '../../../src/services/apiError';
import { createSharingActions } from '../../../src/services/sharing/sharingActions';
import {
  RETRY_DELAY_MS,
  startSharingSync,
} from '../../../src/services/sharing/sharingSync';
import { openAppStorage } from '../../../src/services/storage/appStorage';
import { deletionRecord } from '../../../src/services/storage/deletionRecord';
import { reportsRecord } from '../../../src/services/storage/sharingRecords';
import { createFakeServices } from '../../support/fakeServices';
import { INSTALL_ID, seedSharing } from '../../support/storedRecords';

const DRAFT = { segmentId: 'w1-0', type: 'blocked', note: '' } as const;

async function createQueue() {
  const services = createFakeServices();
  seedSharing(services);
  const store = await openAppStorage(services.keyValueStore, jest.fn());
  return {
    ...createSharingActions(store),
    api: services.sharingApi,
    store,
    stopSync: startSharingSync(store, services.sharingApi),
    getStatuses: () => store.get(reportsRecord).map(report => report.status),
  };
}

function buildTrip() {
  const now = new Date().toISOString();
  return {
    id: 'trip-1',
    routeKind: 'comfort',
    startedAt: now,
    endedAt: now,
    state: 'finished',
  } as const;
}

describe('reports', () => {
  it('sends each report once, with the installId', async () => {
    const { api, shareReport } = await createQueue();

    shareReport(DRAFT);
    shareReport({ ...DRAFT, type: 'other' });
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(api.sendReport.mock.calls.flat()).toMatchObject([
      { type: 'blocked', installId: INSTALL_ID },
      { type: 'other', installId: INSTALL_ID },
    ]);
  });

  it.each([
    new ApiError('timeout'),
    new ApiError('refused', 429),
    new ApiError('refused', 503),
  ])('repeats the same request after $message', async error => {
    const { api, shareReport, getStatuses } = await createQueue();
    api.sendReport.mockRejectedValueOnce(error);

    shareReport(DRAFT);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(api.sendReport.mock.calls[1]).toEqual(api.sendReport.mock.calls[0]);
    expect(getStatuses()).toEqual(['sent']);
  });

  it('marks an invalid report as failed and sends the next', async () => {
    const { api, shareReport, getStatuses } = await createQueue();
    api.sendReport.mockRejectedValueOnce(new ApiError('refused', 422));

    shareReport(DRAFT);
    shareReport(DRAFT);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getStatuses()).toEqual(['failed', 'sent']);
  });

  it('sends no further report once sharing is turned off', async () => {
    const { shareReport, setSharing, getStatuses } = await createQueue();
    shareReport(DRAFT);
    shareReport(DRAFT);

    setSharing(false);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getStatuses()).toEqual(['sent', 'queued']);
  });

  it('sends a queued report when sharing is turned on again', async () => {
    const { shareReport, setSharing, getStatuses } = await createQueue();
    shareReport(DRAFT);
    shareReport(DRAFT);
    setSharing(false);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    setSharing(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatuses()).toEqual(['sent', 'sent']);
  });

  it('sends no further report once the store is closed', async () => {
    const { api, store, shareReport } = await createQueue();
    shareReport(DRAFT);
    shareReport(DRAFT);

    await store.close();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(api.sendReport).toHaveBeenCalledTimes(1);
  });

  it('does not retry after it is stopped', async () => {
    const { api, shareReport, stopSync } = await createQueue();
    api.sendReport.mockRejectedValueOnce(new ApiError('network'));
    shareReport(DRAFT);

    stopSync();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(api.sendReport).toHaveBeenCalledTimes(1);
  });
});

describe('trips', () => {
  it('sends a trip once, without its destination', async () => {
    const { api, shareTrip } = await createQueue();
    const summary = buildTrip();
    const trip = { ...summary, destinationId: 'place-1' };

    shareTrip(trip);
    shareTrip(trip);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.sendTrip.mock.calls).toEqual([
      [{ ...summary, installId: INSTALL_ID }],
    ]);
  });

  it('never sends a trip that ended while sharing was off', async () => {
    const { api, shareTrip, setSharing } = await createQueue();
    setSharing(false);
    shareTrip(buildTrip());

    setSharing(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.sendTrip).not.toHaveBeenCalled();
  });

  it('never sends a trip that began before sharing was turned on', async () => {
    const { api, shareTrip, setSharing } = await createQueue();
    setSharing(false);
    const trip = buildTrip();
    await jest.advanceTimersByTimeAsync(1000);
    setSharing(true);

    shareTrip(trip);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.sendTrip).not.toHaveBeenCalled();
  });
});

describe('deletions', () => {
  it('keeps only the refused deletion pending, with sharing off', async () => {
    const { api, store, setSharing } = await createQueue();
    setSharing(false);
    api.deleteInstall.mockRejectedValueOnce(new ApiError('refused', 422));

    store.update(deletionRecord, () => ({
      pendingInstallIds: ['first', 'second'],
      isWipePending: false,
    }));
    await jest.advanceTimersByTimeAsync(0);

    expect(store.get(deletionRecord).pendingInstallIds).toEqual(['first']);
  });
});
