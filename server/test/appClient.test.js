// The app's feedback store and axios client, against the listening server and PostgreSQL.
import { createFakeServices } from '../../dev/fakes/fakeServices.js';
import { createNodeLibrary } from '../../dev/nodeLibrary.js';
import { createFeedbackService } from '../../src/services/feedbackApi.js';
import { createStores } from '../../src/stores/createStores.js';
import { setUpResources, waitUntil } from '../support/testEnvironment.js';

const MESSAGE = 'Más fracciones, por favor 🍀';
const { createDatabase, startProxy, startServer } = setUpResources(afterEach);

function createConnectedStore(server) {
  const services = { ...createFakeServices(), feedback: createFeedbackService(server.url) };
  return createStores(services, createNodeLibrary()).feedbackStore;
}

/** Resolves to the new item after its first try. */
async function submitMessage(store) {
  await store.getState().submitItem({ category: 'Suggestion', message: MESSAGE });
  await waitUntil(() => store.getState().sendingIds.length === 0);
  return store.getState().items.at(-1);
}

it('delivers a submitted message to PostgreSQL', async () => {
  const database = await createDatabase();
  const item = await submitMessage(createConnectedStore(await startServer(database)));
  expect(item.status).toBe('sent');
  expect(await database.findRows(item.id)).toMatchObject([{ message: MESSAGE }]);
});

it('keeps an item queued after a 503, and delivers it at the next try', async () => {
  const database = await createDatabase();
  const proxy = await startProxy(database);
  const store = createConnectedStore(await startServer(proxy));
  await proxy.stop();
  const item = await submitMessage(store);
  expect(item).toMatchObject({ status: 'queued', failedTryCount: 1 });

  await proxy.restart();
  await store.getState().sendQueuedItems();
  expect(await database.findRows(item.id)).toHaveLength(1);
});

it('fails an item at once after a 429', async () => {
  const server = await startServer(await createDatabase(), { RATE_LIMIT_PER_MINUTE: '1' });
  const store = createConnectedStore(server);
  await submitMessage(store);
  expect(await submitMessage(store)).toMatchObject({ status: 'failed', failureReason: 'rejected' });
});
