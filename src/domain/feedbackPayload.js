// The contract between the app and the feedback server. Both import this module.
import { z } from 'zod/v3';
import { formatNumber } from './numberFormat.js';

export const FEEDBACK_CATEGORIES = {
  suggestion: 'Suggestion',
  contentError: 'Error in content',
  other: 'Other',
};
const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 1000;
/** The server deletes a message this many days after it was received. */
export const FEEDBACK_RETENTION_DAYS = 365;

/** Counts code points, without the surrounding whitespace. */
export function getMessageLength(message) {
  return [...message.trim()].length;
}

const isoTimestampSchema = z.string().max(64).datetime({ offset: true });

// With a wrong clock, toISOString can give a signed six-digit year, which zod does not accept.
function isTimestamp(text) {
  return new Date(text).toJSON() === text || isoTimestampSchema.safeParse(text).success;
}

const contentIdSchema = z
  .string()
  .regex(/^[\w.-]{1,200}$/, 'Expected 1 to 200 letters, digits, dots, hyphens or underscores')
  .nullable()
  .default(null);

// The form shows these two errors.
const messageSchema = z
  .string()
  .trim()
  .refine(
    (message) => getMessageLength(message) >= MIN_MESSAGE_LENGTH,
    `Write at least ${MIN_MESSAGE_LENGTH} characters`,
  )
  .refine(
    (message) => getMessageLength(message) <= MAX_MESSAGE_LENGTH,
    `Use ${formatNumber(MAX_MESSAGE_LENGTH)} characters or fewer`,
  );

/** The body of `POST /feedback`. Parsing removes every other field. */
export const feedbackPayloadSchema = z.object({
  id: z.string().uuid(),
  category: z.nativeEnum(FEEDBACK_CATEGORIES),
  message: messageSchema,
  chapterId: contentIdSchema,
  questionId: contentIdSchema,
  appVersion: z.string().regex(/^[\w.+-]{1,64}$/, 'Expected a version such as 1.0.0'),
  createdAt: z.string().refine(isTimestamp, 'Expected an ISO 8601 timestamp'),
});

/** Returns the error to show beside `message`, or null when it is valid. */
export function getMessageError(message) {
  return messageSchema.safeParse(message).error?.issues[0].message ?? null;
}
