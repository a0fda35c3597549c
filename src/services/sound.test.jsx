import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createSoundService } from './sound';

const audioPlayer = { seekTo: jest.fn(), play: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  createAudioPlayer.mockReturnValue(audioPlayer);
});

it('sets the silent-mode behavior explicitly, and mixes with other audio', async () => {
  await createSoundService().playSound('correct');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

it('keeps the audio session active, for speech', async () => {
  await createSoundService().playSound('correct');

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
});

it('rewinds one player for each repeat of a sound', async () => {
  const { playSound } = createSoundService();
  await playSound('correct');
  await playSound('correct');

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(audioPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
});

it('plays the next sound after the player has rejected once', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  audioPlayer.seekTo.mockRejectedValueOnce(new Error('session unavailable'));
  const { playSound } = createSoundService();
  await playSound('correct');
  await playSound('correct');

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});
