import { createStore } from 'zustand/vanilla';
import { rejectAfterTimeout } from '../services/timeout.js';
import { createPinRepository } from '../storage/pinRepository.js';

const LOAD_TIMEOUT_MS = 5000;
const WRITE_FAILURE_MESSAGE = {
  title: 'The PIN was not changed',
  message: 'This device could not save the change. Check for free space, then try again.',
};

/** Holds the adult PIN that the parental gate asks for. */
export function createPinStore({ services, dialogStore }) {
  const pinRepository = createPinRepository(services);

  return createStore((set, get) => {
    function setCredentials(credentials) {
      set({ status: credentials ? 'enabled' : 'disabled', credentials });
    }

    async function applyAfterWrite(writePromise, credentials) {
      try {
        await writePromise;
      } catch {
        dialogStore.getState().showMessage(WRITE_FAILURE_MESSAGE);
        return false;
      }
      setCredentials(credentials);
      return true;
    }

    return {
      /** @type {'unknown' | 'unreadable' | 'enabled' | 'disabled'} */
      status: 'unknown',
      /** The `{ pin, recoveryCode }` while `status` is `enabled`. */
      credentials: null,

      /** Does nothing once a load has succeeded. */
      async loadPin() {
        if (['enabled', 'disabled'].includes(get().status)) return;
        try {
          setCredentials(
            await rejectAfterTimeout(pinRepository.loadCredentials(), LOAD_TIMEOUT_MS),
          );
        } catch {
          set({ status: 'unreadable' });
        }
      },

      /** Resolves to whether `credentials` were saved. */
      savePin: (credentials) =>
        applyAfterWrite(pinRepository.saveCredentials(credentials), credentials),

      /** Resolves to whether the PIN was removed. */
      removePin: () => applyAfterWrite(pinRepository.removeCredentials(), null),
    };
  });
}
