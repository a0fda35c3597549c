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
  const dependencies = {
    services,
    library,
    database,
    playerRepository,
    runStorageTask,
    reportProblem,
  };

  // Each store receives `dependencies` and the stores created before it.
  const stores = { dialogStore, saveStatusStore };
  stores.settingsStore = createSettingsStore({ ...dependencies, ...stores });
  stores.purchaseStore = createPurchaseStore({ ...dependencies, ...stores });
  stores.playerStore = createPlayerStore({ ...dependencies, ...stores });
  stores.quizStore = createQuizStore({ ...dependencies, ...stores });
  stores.gateStore = createGateStore({ ...dependencies, ...stores });
  stores.pinStore = createPinStore({ ...dependencies, ...stores });
  stores.speechStore = createSpeechStore({ ...dependencies, ...stores });
  stores.feedbackStore = createFeedbackStore({ ...dependencies, ...stores });
  stores.backupStore = createBackupStore({ ...dependencies, ...stores });
  stores.launchStore = createLaunchStore({ ...dependencies, ...stores });
  return { ...stores, flushSaves: database.flush };
}
