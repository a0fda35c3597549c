import { createStore } from 'zustand/vanilla';
import { feedbackPayloadSchema } from '../domain/feedbackPayload.js';
import {
  appendItem,
  createFeedbackItem,
  isQueueFull,
  markSent,
  MAX_QUEUE_LENGTH,
  recordFailedTry,
  resetDelivery,
} from '../domain/feedbackQueue.js';
import { rejectAfterTimeout } from '../services/timeout.js';
import { createMutex } from '../storage/mutex.js';
import { FEEDBACK_QUEUE_RECORD } from '../storage/records.js';

const SEND_TIMEOUT_MS = 10_000;

const QUEUE_FULL_MESSAGE = {
  title: 'Too many unsent messages',
  message: `This device holds up to ${MAX_QUEUE_LENGTH} unsent messages. Connect to the internet, or delete one that failed, and then send this one.`,
};

/** Makes one try, and resolves to `item` with its new delivery state. */
async function attemptDelivery(feedbackService, item) {
  const payload = feedbackPayloadSchema.parse(item);
  const abortController = new AbortController();
  try {
    const request = feedbackService.sendFeedback(payload, { signal: abortController.signal });
    await rejectAfterTimeout(request, SEND_TIMEOUT_MS);
    return markSent(item);
  } catch (error) {
    abortController.abort();
    return recordFailedTry(item, error);
  }
}

export function createFeedbackStore({ database, services, runStorageTask, dialogStore }) {
  // All items share one storage key, so concurrent changes would overwrite each other.
  const runExclusively = createMutex();
  let isLoaded = false;
  let wasOffline = false;

  return createStore((set, get) => {
    async function loadItems() {
      if (isLoaded) return;
      const items = await database.loadOrDefault(FEEDBACK_QUEUE_RECORD, []);
      isLoaded = true;
      set({ items, hasLoadFailed: false });
    }

    /** Resolves to whether `item` was written. It enters `items` only then. */
    async function saveNewItem(item) {
      await loadItems();
      if (isQueueFull(get().items)) {
        dialogStore.getState().showMessage(QUEUE_FULL_MESSAGE);
        return false;
      }
      const items = appendItem(get().items, item);
      await database.save(FEEDBACK_QUEUE_RECORD, items);
      set({ items });
      return true;
    }

    function updateItems(getNextItems) {
      return runExclusively(() => {
        set({ items: getNextItems(get().items) });
        return database.queueSave(FEEDBACK_QUEUE_RECORD, get().items);
      });
    }

    function replaceItem(nextItem) {
      return updateItems((items) =>
        items.map((item) => (item.id === nextItem.id ? nextItem : item)),
      );
    }

    async function sendItem(item) {
      if (get().sendingIds.includes(item.id)) return;
      set({ sendingIds: [...get().sendingIds, item.id] });
      if (await services.network.isOnline()) {
        await replaceItem(await attemptDelivery(services.feedback, item));
      } else {
        wasOffline = true;
      }
      set({ sendingIds: get().sendingIds.filter((id) => id !== item.id) });
    }

    return {
      /** Oldest first. */
      items: [],
      sendingIds: [],
      hasLoadFailed: false,

      /** Loads the queue if necessary, and makes one try for each queued item. */
      async sendQueuedItems() {
        await runExclusively(loadItems).catch(() => set({ hasLoadFailed: true }));
        const queuedItems = get().items.filter((item) => item.status === 'queued');
        await Promise.all(queuedItems.map(sendItem));
      },

      /** Only a reconnection spends tries. netinfo also reports changes between online states. */
      async handleNetworkChange(isOnline) {
        const hasReconnected = isOnline && wasOffline;
        wasOffline = !isOnline;
        if (hasReconnected) await get().sendQueuedItems();
      },

      /**
       * Saves a new item and starts to send it.
       * @param {{ category, message, chapterId?, questionId? }} fields
       * @returns {Promise<string | null>} The item's id, or null when it was not saved.
       */
      async submitItem(fields) {
        const item = createFeedbackItem({
          ...fields,
          id: services.createId(),
          appVersion: services.getAppVersion(),
          createdAt: services.getCurrentDate().toISOString(),
        });
        const isSaved = await runStorageTask(() => runExclusively(() => saveNewItem(item)));
        if (!isSaved) return null;
        sendItem(item);
        return item.id;
      },

      async retryItem(failedItem) {
        const item = resetDelivery(failedItem);
        await Promise.all([replaceItem(item), sendItem(item)]);
      },

      deleteItem: (itemId) => updateItems((items) => items.filter((item) => item.id !== itemId)),
    };
  });
}
