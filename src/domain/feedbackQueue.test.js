import * as fc from 'fast-check';
import { buildItem, buildItems, buildQueueEntry } from '../../test/support/feedbackBuilders.js';
import { appendItem, isQueueFull, MAX_QUEUE_LENGTH, recordFailedTry } from './feedbackQueue.js';

describe('recordFailedTry', () => {
  it.each([
    { status: undefined, expectedStatus: 'queued' },
    { status: 399, expectedStatus: 'queued' },
    { status: 400, expectedStatus: 'failed' },
    { status: 499, expectedStatus: 'failed' },
    { status: 500, expectedStatus: 'queued' },
  ])('gives $expectedStatus after HTTP status $status', ({ status, expectedStatus }) => {
    expect(recordFailedTry(buildItem(), { status })).toMatchObject({
      status: expectedStatus,
      failedTryCount: 1,
    });
  });

  it.each([
    { failedTryCount: 3, expectedStatus: 'queued' },
    { failedTryCount: 4, expectedStatus: 'failed' },
  ])(
    'gives $expectedStatus with $failedTryCount earlier failures',
    ({ failedTryCount, expectedStatus }) => {
      expect(recordFailedTry(buildItem({ failedTryCount }), {}).status).toBe(expectedStatus);
    },
  );
});

describe('appendItem', () => {
  it('removes the oldest sent item at the length limit', () => {
    const failedItem = buildItem({ status: 'failed' });
    const sentItems = buildItems(MAX_QUEUE_LENGTH - 1, { status: 'sent' });
    const newItem = buildItem();
    expect(appendItem([failedItem, ...sentItems], newItem)).toEqual([
      failedItem,
      ...sentItems.slice(1),
      newItem,
    ]);
  });

  it('keeps every unsent item and stays within the limit', () => {
    const queues = fc
      .array(fc.record({ status: fc.constantFrom('queued', 'sent', 'failed') }), {
        minLength: MAX_QUEUE_LENGTH - 2,
        maxLength: MAX_QUEUE_LENGTH,
      })
      .filter((items) => !isQueueFull(items));
    const isUnsent = (item) => item.status !== 'sent';
    const newItem = buildItem();

    const property = fc.property(queues, (items) => {
      const nextItems = appendItem(items, newItem);
      expect(nextItems.filter(isUnsent)).toEqual([...items.filter(isUnsent), newItem]);
      expect(nextItems.length).toBeLessThanOrEqual(MAX_QUEUE_LENGTH);
    });
    fc.assert(property, { seed: 1 });
  });
});

it('stores the largest possible queue in under 1 MB', () => {
  const [, storedValue] = buildQueueEntry(
    buildItems(MAX_QUEUE_LENGTH, {
      // JSON escapes a control character as six bytes, the most that a code point can take.
      message: '\0'.repeat(1000),
      chapterId: 'c'.repeat(200),
      questionId: 'q'.repeat(200),
    }),
  );
  expect(Buffer.byteLength(storedValue)).toBeLessThan(1_000_000);
});
