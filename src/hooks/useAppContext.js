import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `services` and everything that `createStores` returns. */
export const AppContext = createContext(null);

export function useAppContext() {
  return useContext(AppContext);
}

export function useServices() {
  return useAppContext().services;
}

function createStoreHook(storeName) {
  return function useSelectedState(selector) {
    return useStore(useAppContext()[storeName], selector);
  };
}

export const useBackupStore = createStoreHook('backupStore');
export const useDialogStore = createStoreHook('dialogStore');
export const useFeedbackStore = createStoreHook('feedbackStore');
export const useGateStore = createStoreHook('gateStore');
export const useLaunchStore = createStoreHook('launchStore');
export const usePinStore = createStoreHook('pinStore');
export const usePlayerStore = createStoreHook('playerStore');
export const usePurchaseStore = createStoreHook('purchaseStore');
export const useSettingsStore = createStoreHook('settingsStore');
export const useSpeechStore = createStoreHook('speechStore');
export const useSaveStatusStore = createStoreHook('saveStatusStore');

/** The quiz store's actions never change, so this subscribes to nothing. */
export function useQuizActions() {
  return useAppContext().quizStore.getState();
}

export function useEntitlements() {
  return usePurchaseStore((state) => state.entitlements);
}
