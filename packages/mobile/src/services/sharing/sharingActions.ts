import { v4 as createUuid } from 'uuid';

import { cleanNote } from '../../domain/sharing/reportNote';
import {
  canShareTrip,
  enqueueItem,
  tripSummarySchema,
  type ReportDraft,
  type TripSummary,
} from '../../domain/sharing/sharingQueue';
import type { RecordStore } from '../storage/recordStore';
import { settingsRecord } from '../storage/settingsRecord';
import { reportsRecord, sharedTripsRecord } from '../storage/sharingRecords';

export interface SharingActions {
  setSharing: (shareData: boolean) => void;
  shareReport: (draft: ReportDraft) => void;
  /** Drops a trip of which any part was driven with sharing off. */
  shareTrip: (trip: TripSummary) => void;
}

export function createSharingActions(store: RecordStore): SharingActions {
  return {
    setSharing(shareData) {
      const sharingSince = shareData ? new Date().toISOString() : null;
      store.update(settingsRecord, settings => ({
        ...settings,
        shareData,
        sharingSince,
      }));
    },

    shareReport(draft) {
      store.update(reportsRecord, queue =>
        enqueueItem(queue, {
          ...draft,
          id: createUuid(),
          note: cleanNote(draft.note),
          createdAt: new Date().toISOString(),
          status: 'queued',
        })
      );
    },

    shareTrip(trip) {
      if (canShareTrip(trip, store.get(settingsRecord).sharingSince)) {
        // Parsing strips any further field, such as the destination.
        const summary = tripSummarySchema.parse(trip);
        store.update(sharedTripsRecord, queue =>
          enqueueItem(queue, { ...summary, status: 'queued' })
        );
      }
    },
  };
}
