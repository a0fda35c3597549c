import { randomUUID } from 'node:crypto';
import { createStorageEntry } from '../../dev/simulation/storageEntries.js';
import { createFeedbackItem } from '../../src/domain/feedbackQueue.js';
import { FEEDBACK_QUEUE_RECORD } from '../../src/storage/records.js';

export function buildPayload(overrides) {
  return {
    id: randomUUID(),
    category: 'Error in content',
    message: 'The picture shows 4 hundreds, but the explanation says 5.',
    chapterId: 'place-value',
    questionId: 'place-value.digit-value.1',
    appVersion: '1.0.0',
    createdAt: '2027-01-04T12:00:00.000Z',
    ...overrides,
  };
}

export function buildItem(overrides) {
  return { ...createFeedbackItem(buildPayload()), ...overrides };
}

export function buildItems(itemCount, overrides) {
  return Array.from({ length: itemCount }, () => buildItem(overrides));
}

/** Returns the `[key, value]` storage entry of a queue with `items`. */
export function buildQueueEntry(items) {
  return createStorageEntry(FEEDBACK_QUEUE_RECORD, items);
}
