// A queue is an array of items, oldest first. An item is a payload with its delivery state.
import { feedbackPayloadSchema } from './feedbackPayload.js';

const MAX_TRY_COUNT = 5;
/** An item is under 7 kB of JSON, so a full queue stays under the limit of 1 MB per stored value. */
export const MAX_QUEUE_LENGTH = 100;
/** The `code` of the error with which a build without a server address rejects every send. */
export const MISSING_URL_ERROR_CODE = 'ERR_MISSING_FEEDBACK_URL';

/** Returns `item` as queued, with no try spent. */
export function resetDelivery(item) {
  return { ...item, status: 'queued', failedTryCount: 0, failureReason: null };
}

/** @throws {import('zod/v3').ZodError} When `fields` is not a valid payload. */
export function createFeedbackItem(fields) {
  return resetDelivery(feedbackPayloadSchema.parse(fields));
}

export function isQueueFull(items) {
  return items.filter((item) => item.status !== 'sent').length >= MAX_QUEUE_LENGTH;
}

/** At MAX_QUEUE_LENGTH, `newItem` replaces the oldest sent item. No unsent item is ever removed. */
export function appendItem(items, newItem) {
  if (items.length < MAX_QUEUE_LENGTH) return [...items, newItem];
  const oldestSentItem = items.find((item) => item.status === 'sent');
  return [...items.filter((item) => item !== oldestSentItem), newItem];
}

export function markSent(item) {
  return { ...item, status: 'sent', failureReason: null };
}

function getFailureReason(error) {
  if (error.code === MISSING_URL_ERROR_CODE) return 'notConfigured';
  if (error.status >= 400 && error.status < 500) return 'rejected';
  return 'unreachable';
}

/** @param {{ status?: number, code?: string }} error `status` is the HTTP status of a response. */
export function recordFailedTry(item, error) {
  const failedTryCount = item.failedTryCount + 1;
  const failureReason = getFailureReason(error);
  const canRetry = failureReason === 'unreachable' && failedTryCount < MAX_TRY_COUNT;
  return { ...item, status: canRetry ? 'queued' : 'failed', failedTryCount, failureReason };
}
