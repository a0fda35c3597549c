import { useEffect } from 'react';
import { useAppContext } from './useAppContext';
import { useAppStateListener } from './useAppStateListener';

/** Starts the work that the first screen does not wait for, and follows the app's state. */
export function useAppLifecycle() {
  const { services, feedbackStore, gateStore, speechStore, flushSaves } = useAppContext();

  useEffect(() => {
    speechStore.getState().detectEngine();
  }, [speechStore]);

  useEffect(() => {
    const { sendQueuedItems, handleNetworkChange } = feedbackStore.getState();
    sendQueuedItems();
    return services.network.subscribe(handleNetworkChange);
  }, [feedbackStore, services]);

  useEffect(() => {
    // A failure needs no message: the files are in the cache, and the next launch tries again.
    services.files.deleteExports().catch(() => {});
  }, [services]);

  useAppStateListener((appState) => {
    flushSaves();
    if (appState === 'active') gateStore.getState().handleForeground();
    if (appState === 'background') {
      gateStore.getState().handleBackground();
      speechStore.getState().stopSpeaking();
    }
  });
}
