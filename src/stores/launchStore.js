import { createStore } from 'zustand/vanilla';
import { getStorageMessage } from './storageMessages.js';

export function createLaunchStore({
  library,
  reportProblem,
  dialogStore,
  playerStore,
  settingsStore,
  purchaseStore,
}) {
  return createStore((set) => ({
    /** @type {'loading' | 'ready' | 'failed'} */
    status: 'loading',
    /** The `{ title, message }` to show when `status` is `failed`. */
    failure: null,

    /** Only an unavailable player index stops the launch. Other records fall back to defaults. */
    async loadState() {
      // A failed launch leaves messages queued about records that may load this time.
      dialogStore.getState().closeAllDialogs();
      try {
        await Promise.all([
          playerStore.getState().loadPlayers(),
          settingsStore.getState().loadSettings().catch(reportProblem),
          purchaseStore.getState().loadEntitlements().catch(reportProblem),
        ]);
        set({ status: 'ready', failure: null });
      } catch ({ key, reason = 'unreadable' }) {
        set({ status: 'failed', failure: getStorageMessage({ key, reason }, library) });
      }
    },
  }));
}
