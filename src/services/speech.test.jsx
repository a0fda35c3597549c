import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createSpeechService } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.useFakeTimers();

const speech = createSpeechService();
const options = { rate: 0.8, onEnd: jest.fn() };
const getUtterances = () => Speech.speak.mock.calls.map(([text]) => text);

beforeEach(() => jest.clearAllMocks());

describe('isAvailable', () => {
  it.each([
    { name: 'lists a voice', listVoices: async () => [{ name: 'voice' }], expected: true },
    { name: 'lists no voice', listVoices: async () => [], expected: false },
    { name: 'rejects', listVoices: () => Promise.reject(new Error('no engine')), expected: false },
    { name: 'never responds', listVoices: () => new Promise(() => {}), expected: false },
  ])('is $expected when the engine $name', async ({ listVoices, expected }) => {
    Speech.getAvailableVoicesAsync.mockImplementation(listVoices);
    const result = speech.isAvailable();
    await jest.runAllTimersAsync();

    expect(await result).toBe(expected);
  });
});

describe('speak', () => {
  it('passes the rate, the pitch and the language tag of the platform, and no voice', async () => {
    await speech.speak('Hello.', options);

    expect(Speech.speak).toHaveBeenCalledWith('Hello.', {
      language: { android: 'en', ios: 'en-US' }[Platform.OS],
      rate: 0.8,
      pitch: 1,
      onDone: options.onEnd,
      onError: options.onEnd,
    });
  });

  it('queues one utterance per sentence, keeping decimals whole', async () => {
    await speech.speak('Is 0.5 more? Yes.\nGood', options);

    expect(getUtterances()).toEqual(['Is 0.5 more?', 'Yes.', 'Good']);
  });

  it('reports the end only after the last sentence', async () => {
    await speech.speak('One. Two.', options);

    expect(Speech.speak.mock.calls.map(([, { onDone }]) => onDone)).toEqual([
      undefined,
      options.onEnd,
    ]);
  });

  it('stops the engine before it speaks', async () => {
    await speech.speak('Hello.', options);

    expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      Speech.speak.mock.invocationCallOrder[0],
    );
  });

  it('speaks only the later of two concurrent requests', async () => {
    await Promise.all([speech.speak('Old.', options), speech.speak('New.', options)]);

    expect(getUtterances()).toEqual(['New.']);
  });

  it('drops a request that stop follows at once', async () => {
    await Promise.all([speech.speak('Old.', options), speech.stop()]);

    expect(getUtterances()).toEqual([]);
  });
});
