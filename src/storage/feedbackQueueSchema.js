import { z } from 'zod/v3';
import { feedbackPayloadSchema } from '../domain/feedbackPayload.js';

export const feedbackQueueSchema = z.array(
  feedbackPayloadSchema.extend({
    status: z.enum(['queued', 'sent', 'failed']),
    failedTryCount: z.number().int().nonnegative(),
    failureReason: z.enum(['unreachable', 'rejected', 'notConfigured']).nullable(),
  }),
);
