import { buildPayload } from '../../test/support/feedbackBuilders.js';
import { postFeedback, sendRequest, setUpResources } from '../support/testEnvironment.js';

// Documentation addresses (RFC 5737). They appear only as header values.
const FIRST_ADDRESS = '203.0.113.1';
const SECOND_ADDRESS = '203.0.113.2';

const { createDatabase, startServer } = setUpResources(afterEach);

async function startLimitedServer(environment) {
  return startServer(await createDatabase(), { RATE_LIMIT_PER_MINUTE: '1', ...environment });
}

async function postForwardedFor(server, addresses) {
  const response = await postFeedback(server, buildPayload(), { 'x-forwarded-for': addresses });
  return response.status;
}

it('accepts 600 posts from one address by default, and then responds with 429', async () => {
  const server = await startServer(await createDatabase());
  const payload = buildPayload();
  const statuses = [];
  while (statuses.length < 601) statuses.push((await postFeedback(server, payload)).status);
  expect(statuses).toEqual([...Array(600).fill(201), 429]);
});

it('ignores X-Forwarded-For by default', async () => {
  const server = await startLimitedServer();
  await postForwardedFor(server, FIRST_ADDRESS);
  expect(await postForwardedFor(server, SECOND_ADDRESS)).toBe(429);
});

it('ignores X-Forwarded-For from a peer that TRUST_PROXY does not list', async () => {
  const server = await startLimitedServer({ TRUST_PROXY: '198.51.100.0/24' });
  await postForwardedFor(server, FIRST_ADDRESS);
  expect(await postForwardedFor(server, SECOND_ADDRESS)).toBe(429);
});

it('counts each client separately behind a trusted proxy', async () => {
  const server = await startLimitedServer({ TRUST_PROXY: 'loopback' });
  await postForwardedFor(server, FIRST_ADDRESS);
  expect(await postForwardedFor(server, FIRST_ADDRESS)).toBe(429);
  expect(await postForwardedFor(server, SECOND_ADDRESS)).toBe(201);
});

it('uses the address that the trusted proxy appended, not one that the client sent', async () => {
  const server = await startLimitedServer({ TRUST_PROXY: 'loopback' });
  await postForwardedFor(server, FIRST_ADDRESS);
  expect(await postForwardedFor(server, `${SECOND_ADDRESS}, ${FIRST_ADDRESS}`)).toBe(429);
});

it('does not limit the health route', async () => {
  const server = await startLimitedServer();
  await sendRequest(server, '/health');
  expect((await sendRequest(server, '/health')).status).toBe(200);
});
