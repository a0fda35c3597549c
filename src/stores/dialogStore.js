import { createStore } from 'zustand/vanilla';

/** Queues dialogs for the one DialogHost, because iOS cannot present two sibling modals. */
export function createDialogStore() {
  return createStore((set, get) => ({
    dialogs: [],

    /**
     * @param {{ title, message?, actions: Array<{ label, value?, variant? }> } | { pictureId }} dialog
     * @returns {Promise} The chosen action's `value`, or undefined when the dialog is dismissed.
     */
    showDialog: (dialog) =>
      new Promise((resolve) => {
        const key = JSON.stringify(dialog);
        if (get().dialogs.some((queuedDialog) => queuedDialog.key === key)) resolve(undefined);
        else set({ dialogs: [...get().dialogs, { ...dialog, key, resolve }] });
      }),

    showMessage: ({ title, message }) =>
      get().showDialog({ title, message, actions: [{ label: 'OK' }] }),

    closeDialog(dialog, value) {
      set({ dialogs: get().dialogs.filter((queuedDialog) => queuedDialog !== dialog) });
      dialog.resolve(value);
    },

    closeAllDialogs: () => get().dialogs.forEach((dialog) => get().closeDialog(dialog)),
  }));
}
