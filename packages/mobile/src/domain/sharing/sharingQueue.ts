import { z } from 'zod';

import { ROUTE_KINDS } from '../routes/routeSelection';
import { TRIP_STATES } from '../trip';

/** How many sent or failed items a queue keeps. Queued items are never dropped. */
const MAX_SETTLED_ITEM_COUNT = 50;

const statusSchema = z.enum(['queued', 'sent', 'failed']);

export const reportSchema = z.object({
  id: z.string(),
  segmentId: z.string(),
  type: z.enum(['too_narrow', 'blocked', 'bad_surface', 'other']),
  note: z.string(),
  createdAt: z.string(),
  status: statusSchema,
});

/** All that is shared about a trip: it holds no position or destination. */
export const tripSummarySchema = z.object({
  id: z.string(),
  routeKind: z.enum(ROUTE_KINDS),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  state: z.enum(TRIP_STATES),
});

export const queuedTripSchema = tripSummarySchema.extend({
  status: statusSchema,
});

export type Report = z.infer<typeof reportSchema>;
export type ReportType = Report['type'];
export type ReportDraft = Pick<Report, 'segmentId' | 'type' | 'note'>;
export type TripSummary = z.infer<typeof tripSummarySchema>;
export type QueuedTrip = z.infer<typeof queuedTripSchema>;

export interface QueueItem {
  id: string;
  status: z.infer<typeof statusSchema>;
}

/** Ignores an item whose id is already in the queue. */
export function enqueueItem<Item extends QueueItem>(
  queue: Item[],
  item: Item
): Item[] {
  return queue.some(({ id }) => id === item.id) ? queue : [...queue, item];
}

export function settleItem<Item extends QueueItem>(
  queue: Item[],
  id: string,
  status: 'sent' | 'failed'
): Item[] {
  const items = queue.map(item =>
    item.id === id ? { ...item, status } : item
  );
  const settledItems = items.filter(item => !isQueued(item));
  return [
    ...settledItems.slice(-MAX_SETTLED_ITEM_COUNT),
    ...items.filter(isQueued),
  ];
}

export function isQueued(item: QueueItem): boolean {
  return item.status === 'queued';
}

/** True only if sharing has been on, without a break, since the trip began. */
export function canShareTrip(
  trip: TripSummary,
  sharingSince: string | null
): boolean {
  return (
    sharingSince !== null &&
    Date.parse(sharingSince) <= Date.parse(trip.startedAt)
  );
}
