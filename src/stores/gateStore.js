import { createStore } from 'zustand/vanilla';
import { GATE_BACKGROUND_TIMEOUT_MS } from '../domain/parentalGate.js';

/** Tracks whether an adult has passed the parental gate. */
export function createGateStore({ services, dialogStore }) {
  let backgroundDate = null;

  return createStore((set, get) => ({
    hasPass: false,

    grantPass: () => set({ hasPass: true }),
    revokePass: () => set({ hasPass: false }),

    handleBackground() {
      backgroundDate = services.getCurrentDate();
    },

    handleForeground() {
      const elapsedMs = backgroundDate ? services.getCurrentDate() - backgroundDate : 0;
      backgroundDate = null;
      // A negative interval means that the clock was changed, so the real one is unknown.
      if (get().hasPass && (elapsedMs >= GATE_BACKGROUND_TIMEOUT_MS || elapsedMs < 0)) {
        // An open dialog, such as the one that deletes a player, would stay above the gate.
        dialogStore.getState().closeAllDialogs();
        get().revokePass();
      }
    },
  }));
}
