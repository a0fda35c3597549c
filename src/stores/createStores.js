import { createStore } from 'zustand/vanilla';
import { createDatabase, StorageError } from '../storage/database.js';
import { createPlayerRepository } from '../storage/playerRepository.js';
import { createBackupStore } from './backupStore.js';
import { createDialogStore } from './dialogStore.js';
import { createFeedbackStore } from './feedbackStore.js';
import { createGateStore } from './gateStore.js';
import { createLaunchStore } from './launchStore.js';
import { createPinStore } from './pinStore.js';
import { createPlayerStore } from './playerStore.js';
import { createPurchaseStore } from './purchaseStore.js';
import { createQuizStore } from './quizStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createSpeechStore } from './speechStore.js';
import { getStorageMessage } from './storageMessages.js';

/** Builds the app's state on `services` and the content `library`. It needs no React. */
export function createStores(services, library) {
  const dialogStore = createDialogStore();
  const saveStatusStore = createStore(() => ({ isFailing: false }));

  function reportProblem(problem) {
    const message = getStorageMessage(problem, library, playerRepository.getProfiles());
    dialogStore.getState().showMessage(message);
  }

  const database = createDatabase(services.storage, {
    onDamage: (key) => reportProblem({ key, reason: 'damaged' }),
    onSaveStatusChange: (isFailing) => saveStatusStore.setState({ isFailing }),
  });

  /** Tells the user if storage fails. Resolves to false then, or when `task` itself returns false. */
  async function runStorageTask(task) {
    try {
      return (await task()) !== false;
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      reportProblem(error);
      return false;
    }
  }

  const playerRepository = createPlayerRepository(database, library);
  const shared = { services, library, database, playerRepository, runStorageTask, reportProblem };

  // Each store receives the shared objects and the stores created before it.
  const stores = { dialogStore, saveStatusStore };
  stores.settingsStore = createSettingsStore({ ...shared, ...stores });
  stores.purchaseStore = createPurchaseStore({ ...shared, ...stores });
  stores.playerStore = createPlayerStore({ ...shared, ...stores });
  stores.quizStore = createQuizStore({ ...shared, ...stores });
  stores.gateStore = createGateStore({ ...shared, ...stores });
  stores.pinStore = createPinStore({ ...shared, ...stores });
  stores.speechStore = createSpeechStore({ ...shared, ...stores });
  stores.feedbackStore = createFeedbackStore({ ...shared, ...stores });
  stores.backupStore = createBackupStore({ ...shared, ...stores });
  stores.launchStore = createLaunchStore({ ...shared, ...stores });
  return { ...stores, flushSaves: database.flush };
}
