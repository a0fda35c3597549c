import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const SOUND_SOURCES = {
  correct: require('@assets/sounds/correct.wav'),
  powerUp: require('@assets/sounds/power_up.wav'),
  quizComplete: require('@assets/sounds/quiz_complete.wav'),
};

export function createSoundService() {
  const audioPlayers = {};
  let audioModeUpdate = null;

  /** @param {keyof SOUND_SOURCES} name */
  async function playSound(name) {
    // Loading expo-audio and creating a player block the thread, so the screen updates first.
    await new Promise((resolve) => setTimeout(resolve, 0));
    try {
      audioModeUpdate ??= setAudioModeAsync({
        playsInSilentMode: false,
        interruptionMode: 'mixWithOthers',
      });
      await audioModeUpdate;
      // Otherwise iOS deactivates the audio session when the sound ends, which can cut off speech.
      audioPlayers[name] ??= createAudioPlayer(SOUND_SOURCES[name], {
        keepAudioSessionActive: true,
      });
      await audioPlayers[name].seekTo(0);
      audioPlayers[name].play();
    } catch (error) {
      // The audio session is unavailable during a phone call. The quiz goes on without the sound.
      audioModeUpdate = null;
      console.warn(`sound "${name}" did not play`, error);
    }
  }

  return { playSound };
}
