// Metro defers a named import until its first use, but evaluates a default import at once.
import { create as createAxiosClient } from 'axios';
import { MISSING_URL_ERROR_CODE } from '../domain/feedbackQueue.js';

/** @param {string | undefined} baseUrl The server's address, without the `/feedback` path. */
export function createFeedbackService(baseUrl) {
  return {
    /**
     * Resolves once the server has stored `item`. After any other response, the error has `status`.
     * @param {{ signal?: AbortSignal }} [options] The caller aborts `signal` at its deadline.
     */
    async sendFeedback(item, { signal } = {}) {
      if (!baseUrl) {
        const error = new Error('EXPO_PUBLIC_FEEDBACK_URL was not set at build time');
        throw Object.assign(error, { code: MISSING_URL_ERROR_CODE });
      }
      const client = createAxiosClient({
        baseURL: baseUrl,
        // A captive portal responds with 200, which must not count as delivery.
        validateStatus: (status) => status === 201,
      });
      await client.post('/feedback', item, { signal });
    },
  };
}
