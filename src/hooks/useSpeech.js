import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSettingsStore, useSpeechStore } from './useAppContext';

/**
 * Reads `text` aloud on request or, with `isAutomatic`, when it appears. Speech stops when `text`
 * changes or its screen loses focus.
 */
export function useSpeech(text, { isAutomatic = false } = {}) {
  const speakerId = useId();
  const isAvailable = useSpeechStore((state) => state.isAvailable);
  const isSpeaking = useSpeechStore((state) => state.speakerId === speakerId);
  const speakText = useSpeechStore((state) => state.speakText);
  const stopSpeaking = useSpeechStore((state) => state.stopSpeaking);
  const canSpeak = useSettingsStore((state) => state.settings.speechOn) && isAvailable;

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      if (canSpeak && isAutomatic) {
        AccessibilityInfo.isScreenReaderEnabled().then((isScreenReaderEnabled) => {
          if (isCurrent && !isScreenReaderEnabled) speakText(speakerId, text);
        });
      }
      return () => {
        isCurrent = false;
        stopSpeaking(speakerId);
      };
    }, [canSpeak, isAutomatic, speakerId, speakText, stopSpeaking, text]),
  );

  function toggleSpeech() {
    if (isSpeaking) stopSpeaking(speakerId);
    else speakText(speakerId, text);
  }

  return { canSpeak, isSpeaking, toggleSpeech };
}
