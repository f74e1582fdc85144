import {
  enqueueItem,
  isQueued,
  settleItem,
  type QueueItem,
} from '../../../src/domain/sharing/sharingQueue';

function buildItems(count: number, status: QueueItem['status']) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${status}-${index}`,
    status,
  }));
}

it('does not enqueue an id that was already sent', () => {
  const queue = buildItems(1, 'sent');

  expect(enqueueItem(queue, { id: 'sent-0', status: 'queued' })).toBe(queue);
});

it('keeps only the 50 latest settled items', () => {
  const queue = settleItem(
    [...buildItems(50, 'sent'), ...buildItems(1, 'queued')],
    'queued-0',
    'sent'
  );

  expect([queue.length, queue[0].id]).toEqual([50, 'sent-1']);
});

it('never drops a queued item', () => {
  const queue = settleItem(buildItems(80, 'queued'), 'queued-0', 'sent');

  expect(queue.filter(isQueued)).toHaveLength(79);
});
