import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '../domain/settings.js';
import { SETTINGS_RECORD } from '../storage/records.js';

export function createSettingsStore({ database, runStorageTask }) {
  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      set({ settings: await database.loadOrDefault(SETTINGS_RECORD, DEFAULT_SETTINGS) });
    },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return runStorageTask(() => database.queueSave(SETTINGS_RECORD, settings));
    },
  }));
}
