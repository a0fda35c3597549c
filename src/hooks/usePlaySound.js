import { useCallback } from 'react';
import { useAppContext } from './useAppContext';

/** Returns a stable function that plays a named sound effect if the sound setting is on. */
export function usePlaySound() {
  const { services, settingsStore } = useAppContext();
  return useCallback(
    (name) => {
      if (settingsStore.getState().settings.soundOn) services.sound.playSound(name);
    },
    [services, settingsStore],
  );
}
