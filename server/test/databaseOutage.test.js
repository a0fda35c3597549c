import { buildPayload } from '../../test/support/feedbackBuilders.js';
import { postFeedback, sendRequest, setUpResources } from '../support/testEnvironment.js';

const { createDatabase, startProxy, startServer } = setUpResources(afterEach);
let database;
let proxy;

beforeEach(async () => {
  database = await createDatabase();
  proxy = await startProxy(database);
});

it('responds with 503 during an outage, and stores the retry after it', async () => {
  const server = await startServer(proxy);
  const payload = buildPayload();
  await proxy.stop();
  expect((await postFeedback(server, payload)).status).toBe(503);

  await proxy.restart();
  expect((await postFeedback(server, payload)).status).toBe(201);
  expect(await database.findRows(payload.id)).toHaveLength(1);
});

it('reports an outage at /health', async () => {
  const server = await startServer(proxy);
  await proxy.stop();
  expect((await sendRequest(server, '/health')).status).toBe(503);
});

it('starts during an outage, and migrates after it', async () => {
  await proxy.stop();
  const server = await startServer(proxy);
  expect((await postFeedback(server, buildPayload())).status).toBe(503);

  await proxy.restart();
  expect((await postFeedback(server, buildPayload())).status).toBe(201);
});

it('responds with 503 when the connection is lost during an insert', async () => {
  const server = await startServer(proxy);
  await database.blockInserts();
  const request = postFeedback(server, buildPayload());
  await database.waitForBlockedInserts(1);
  await proxy.stop();
  expect((await request).status).toBe(503);
});

it('responds with 503 on a stalled connection, and replaces that connection', async () => {
  const server = await startServer(proxy);
  proxy.stallConnections();
  expect((await postFeedback(server, buildPayload())).status).toBe(503);
  expect((await postFeedback(server, buildPayload())).status).toBe(201);
});

it('exits with 0 while a connection is stalled', async () => {
  const server = await startServer(proxy);
  proxy.stallConnections();
  expect(await server.stop()).toBe(0);
});
