import { createStore } from 'zustand/vanilla';
import { getSpokenText } from '../domain/spokenText.js';

export function createSpeechStore({ services, settingsStore }) {
  const { speech } = services;

  return createStore((set, get) => ({
    isAvailable: false,
    /** Identifies the control whose text is being read, or is null during silence. */
    speakerId: null,

    async detectEngine() {
      set({ isAvailable: await speech.isAvailable() });
    },

    /** Replaces any current speech. `text` is math text. */
    speakText(speakerId, text) {
      set({ speakerId });
      speech.speak(getSpokenText(text), {
        rate: settingsStore.getState().settings.speechRate,
        onEnd() {
          if (get().speakerId === speakerId) set({ speakerId: null });
        },
      });
    },

    /** With a `speakerId`, leaves any other control's speech running. */
    stopSpeaking(speakerId = get().speakerId) {
      if (speakerId === null || speakerId !== get().speakerId) return;
      set({ speakerId: null });
      speech.stop();
    },
  }));
}
