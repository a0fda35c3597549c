import { deleteExpiredFeedback } from './feedbackRepository.js';

const RETENTION_INTERVAL_MS = 3_600_000;

/** Deletes expired messages now and then hourly. Resolves to a function that stops the job. */
export async function startRetentionJob(database, logger) {
  async function runDeletion() {
    try {
      const deletedCount = await deleteExpiredFeedback(database);
      logger.info({ deletedCount }, 'expired feedback deleted');
    } catch (error) {
      logger.error({ err: error }, 'database unavailable, expired feedback not deleted');
    }
  }

  await runDeletion();
  const timerId = setInterval(runDeletion, RETENTION_INTERVAL_MS);
  return () => clearInterval(timerId);
}
