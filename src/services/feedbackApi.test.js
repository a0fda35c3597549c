import { once } from 'node:events';
import http from 'node:http';
import { buildPayload } from '../../test/support/feedbackBuilders.js';
import { createFeedbackService } from './feedbackApi.js';

let server;

beforeEach(async () => {
  server = http.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

/** Resolves once the server has the request. `result` is the promise of `sendFeedback`. */
async function startRequest({ basePath = '', signal } = {}) {
  const service = createFeedbackService(`http://127.0.0.1:${server.address().port}${basePath}`);
  const result = service.sendFeedback(buildPayload(), { signal });
  const [request, response] = await once(server, 'request');
  return { result, request, response };
}

it.each([
  { basePath: '', expectedPath: '/feedback' },
  { basePath: '/', expectedPath: '/feedback' },
  { basePath: '/api', expectedPath: '/api/feedback' },
])(
  'posts to $expectedPath when the address has the path "$basePath"',
  async ({ basePath, expectedPath }) => {
    const { result, request, response } = await startRequest({ basePath });
    response.writeHead(201).end();
    await result;
    expect(request.url).toBe(expectedPath);
  },
);

it('rejects the 200 of a captive portal', async () => {
  const { result, response } = await startRequest();
  response.writeHead(200).end('<h1>Sign in to this network</h1>');
  await expect(result).rejects.toMatchObject({ status: 200 });
});

it('cancels the request when signal is aborted', async () => {
  const abortController = new AbortController();
  const { result } = await startRequest({ signal: abortController.signal });
  abortController.abort();
  await expect(result).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});
