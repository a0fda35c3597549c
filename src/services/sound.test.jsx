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

it.each([
  { name: 'seekTo', getMock: () => audioPlayer.seekTo },
  { name: 'setAudioModeAsync', getMock: () => setAudioModeAsync },
])('plays the next sound after $name has rejected once', async ({ getMock }) => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  getMock().mockRejectedValueOnce(new Error('session unavailable'));
  const { playSound } = createSoundService();
  await playSound('correct');
  await playSound('correct');

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});
