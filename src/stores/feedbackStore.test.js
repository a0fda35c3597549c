import { createFakeServices } from '../../dev/fakes/fakeServices.js';
import { buildItem, buildItems, buildQueueEntry } from '../../test/support/feedbackBuilders.js';
import { library } from '../../test/support/progressBuilders.js';
import { rejectAccess } from '../../test/support/storageFaults.js';
import { MAX_QUEUE_LENGTH } from '../domain/feedbackQueue.js';
import { createFeedbackService } from '../services/feedbackApi.js';
import { createStores } from './createStores.js';

const FIELDS = { category: 'Suggestion', message: 'Please add Roman numerals.' };
let services;
let stores;

jest.useFakeTimers();

const getState = () => stores.feedbackStore.getState();
const getStoredItems = () => JSON.parse(services.storage.values.get('feedbackQueue')).data;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchStores(storedItems) {
  if (storedItems) services.storage.values.set(...buildQueueEntry(storedItems));
  stores = createStores(services, library);
  getState().sendQueuedItems();
  await flushPromises();
}

async function submitItem() {
  const itemId = await getState().submitItem(FIELDS);
  await flushPromises();
  return itemId;
}

async function setOnline(isOnline) {
  services.network.setOnline(isOnline);
  await flushPromises();
}

beforeEach(async () => {
  services = createFakeServices();
  services.network.subscribe((isOnline) => getState().handleNetworkChange(isOnline));
  await launchStores();
});

describe('saving', () => {
  it('has stored the item when it confirms', async () => {
    const itemId = await getState().submitItem(FIELDS);
    expect(getStoredItems()).toMatchObject([{ id: itemId, status: 'queued' }]);
  });

  it('neither confirms, lists nor sends an item that could not be stored', async () => {
    services.storage.beforeWrite = rejectAccess;
    expect(await submitItem()).toBeNull();
    expect(getState().items).toEqual([]);
    expect(services.feedback.requests).toEqual([]);
  });

  it('keeps each of several concurrent changes', async () => {
    await Promise.all([submitItem(), submitItem(), submitItem()]);
    expect(getStoredItems().map((item) => item.status)).toEqual(['sent', 'sent', 'sent']);
  });

  it('refuses a new item, with a message, when the queue is full of unsent items', async () => {
    const failedItems = buildItems(MAX_QUEUE_LENGTH, { status: 'failed' });
    await launchStores(failedItems);
    expect(await submitItem()).toBeNull();
    expect(getStoredItems()).toEqual(failedItems);
    expect(stores.dialogStore.getState().dialogs).toMatchObject([
      { title: 'Too many unsent messages' },
    ]);
  });

  it('does not overwrite a queue that could not be read', async () => {
    const items = [buildItem()];
    services.storage.beforeRead = rejectAccess;
    await launchStores(items);
    expect(await submitItem()).toBeNull();
    expect(getStoredItems()).toEqual(items);
  });
});

describe('sending', () => {
  it('sends a new item at once, with only the fields of the payload', async () => {
    const id = await submitItem();
    const createdAt = services.clock.date.toISOString();
    expect(services.feedback.requests.map((request) => request.item)).toEqual([
      { ...FIELDS, id, chapterId: null, questionId: null, appVersion: '1.0.0', createdAt },
    ]);
  });

  it('sends only the queued items on launch', async () => {
    const queuedItem = buildItem();
    await launchStores([
      buildItem({ status: 'sent' }),
      queuedItem,
      buildItem({ status: 'failed' }),
    ]);
    expect(services.feedback.requests).toMatchObject([{ item: { id: queuedItem.id } }]);
  });

  it('sends on reconnection', async () => {
    await setOnline(false);
    await launchStores([buildItem()]);
    await setOnline(true);
    expect(getStoredItems()).toMatchObject([{ status: 'sent' }]);
  });

  it('spends no try while the device is offline', async () => {
    await setOnline(false);
    await submitItem();
    await launchStores();
    expect(services.feedback.requests).toEqual([]);
    expect(getStoredItems()).toMatchObject([{ status: 'queued', failedTryCount: 0 }]);
  });

  it('spends no try on a change between two online states', async () => {
    services.feedback.behavior = 'reject';
    await submitItem();
    await setOnline(true);
    expect(services.feedback.requests).toHaveLength(1);
  });

  it.each(['resolve', 'reject', 'hang'])(
    'sends once on two triggers at once (%s)',
    async (behavior) => {
      services.feedback.behavior = behavior;
      await setOnline(false);
      await submitItem();
      services.network.setOnline(true);
      getState().sendQueuedItems();
      await flushPromises();
      expect(services.feedback.requests).toHaveLength(1);
    },
  );
});

describe('a failed try', () => {
  it('is counted, and its request aborted, after 10 seconds without a response', async () => {
    services.feedback.behavior = 'hang';
    await submitItem();
    const [{ signal }] = services.feedback.requests;
    await jest.advanceTimersByTimeAsync(9999);
    expect(signal.aborted).toBe(false);

    await jest.advanceTimersByTimeAsync(1);
    expect(signal.aborted).toBe(true);
    expect(getStoredItems()).toMatchObject([{ status: 'queued', failedTryCount: 1 }]);
  });

  it.each([
    { errorStatus: undefined, expectedTryCount: 5 },
    { errorStatus: 503, expectedTryCount: 5 },
    { errorStatus: 400, expectedTryCount: 1 },
  ])(
    'with status $errorStatus fails the item at try $expectedTryCount, across launches',
    async ({ errorStatus, expectedTryCount }) => {
      Object.assign(services.feedback, { behavior: 'reject', errorStatus });
      await submitItem();
      for (let launchCount = 0; launchCount < 6; launchCount += 1) await launchStores();
      expect(services.feedback.requests).toHaveLength(expectedTryCount);
      expect(getStoredItems()).toMatchObject([{ status: 'failed' }]);
    },
  );

  it('fails the item at once, and keeps it, in a build without a server address', async () => {
    services.feedback = createFeedbackService(undefined);
    await submitItem();
    expect(getStoredItems()).toMatchObject([
      { ...FIELDS, status: 'failed', failureReason: 'notConfigured' },
    ]);
  });
});

describe('retryItem', () => {
  const failedItem = buildItem({
    status: 'failed',
    failedTryCount: 5,
    failureReason: 'unreachable',
  });

  beforeEach(() => launchStores([failedItem]));

  it('resets the count and makes a try', async () => {
    services.feedback.behavior = 'reject';
    await getState().retryItem(failedItem);
    expect(getStoredItems()).toMatchObject([{ status: 'queued', failedTryCount: 1 }]);
  });

  it('queues the item while the device is offline', async () => {
    await setOnline(false);
    await getState().retryItem(failedItem);
    expect(getStoredItems()).toMatchObject([{ status: 'queued', failedTryCount: 0 }]);
  });

  it('sends once when it is called twice', async () => {
    await Promise.all([getState().retryItem(failedItem), getState().retryItem(failedItem)]);
    expect(services.feedback.requests).toHaveLength(1);
    expect(getStoredItems()).toMatchObject([{ status: 'sent' }]);
  });
});
