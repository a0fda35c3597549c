import axios from 'axios';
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
      // Metro inlines this module's only use of axios, so axios is evaluated at the first send.
      await axios.post('/feedback', item, {
        baseURL: baseUrl,
        signal,
        // A captive portal responds with 200, which must not count as delivery.
        validateStatus: (status) => status === 201,
      });
    },
  };
}
