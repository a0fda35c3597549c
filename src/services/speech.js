import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { rejectAfterTimeout } from './timeout';

const ENGINE_TIMEOUT_MS = 10_000;
const SENTENCE_BOUNDARY_PATTERN = /\n|(?<=[.?!]) /;

export function createSpeechService() {
  let latestRequestId = 0;

  /** Listing the voices also starts Android's engine, which may fail or never answer. */
  async function isAvailable() {
    try {
      const voices = await rejectAfterTimeout(Speech.getAvailableVoicesAsync(), ENGINE_TIMEOUT_MS);
      return voices.length > 0;
    } catch {
      return false;
    }
  }

  function stop() {
    latestRequestId += 1;
    return Speech.stop();
  }

  async function speak(text, { rate, onEnd }) {
    const stopping = stop();
    const requestId = latestRequestId;
    await stopping;
    if (requestId !== latestRequestId) return;

    // Android takes "en-US" for an unknown language, and keeps the last pitch when none is given.
    const language = Platform.OS === 'android' ? 'en' : 'en-US';
    // Sentences keep each utterance far below Android's limit of 4,000 characters.
    const sentences = text.split(SENTENCE_BOUNDARY_PATTERN);
    sentences.forEach((sentence, index) => {
      const onDone = index === sentences.length - 1 ? onEnd : undefined;
      Speech.speak(sentence, { language, rate, pitch: 1, onDone, onError: onEnd });
    });
  }

  return { isAvailable, speak, stop };
}
