/**
 * Set `behavior` on the result to `resolve`, `reject` or `hang`. A rejection is a network error
 * unless `errorStatus` is an HTTP status. `requests` holds the `{ item, signal }` of every call.
 */
export function createFakeFeedbackService() {
  const service = {
    behavior: 'resolve',
    errorStatus: undefined,
    requests: [],

    async sendFeedback(item, { signal } = {}) {
      service.requests.push({ item, signal });
      if (service.behavior === 'hang') await new Promise(() => {});
      if (service.behavior === 'reject') {
        const error = new Error('the fake feedback service rejected the request');
        throw Object.assign(error, { status: service.errorStatus });
      }
    },
  };
  return service;
}
