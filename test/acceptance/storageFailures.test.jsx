import { act, screen } from '@testing-library/react-native';
import { FORMAT_VERSION } from '@/storage/database';
import {
  addPlayer,
  createServicesWithPlayers,
  getPlayerTile,
  launchApp,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { buildPlayer, getChapterQuestions } from '../support/progressBuilders';
import {
  answerQuestion,
  finishQuiz,
  getShownQuestion,
  launchToQuiz,
  resumeQuiz,
} from '../support/quizDriver';
import { rejectAccess } from '../support/storageFaults';

const BANNER_TEXT = 'Not saved yet. Is this device full?';
const NEWER_TEXT = JSON.stringify({ formatVersion: FORMAT_VERSION + 1, data: {} });
const questions = getChapterQuestions('place-value');

function createTwoPlayerServices() {
  return createServicesWithPlayers([buildPlayer({ id: 'ava', name: 'Ava' }), buildPlayer()]);
}

describe('a failed save', () => {
  /** Answers one question while writes fail, and then lets them succeed again. */
  async function failToSaveAnswer() {
    const services = await launchToQuiz(questions);
    services.storage.beforeWrite = rejectAccess;
    await answerQuestion();
    services.storage.beforeWrite = () => {};
    return services;
  }

  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }),
  );
  afterEach(() => jest.useRealTimers());

  it('shows a banner, and the quiz goes on', async () => {
    await failToSaveAnswer();
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(getShownQuestion()).toBe(questions[1]);
  });

  it('is stored by "Save again"', async () => {
    const services = await failToSaveAnswer();
    await pressControl('Save again');
    await relaunchApp(services);
    await resumeQuiz();
    expect(getShownQuestion()).toBe(questions[1]);
  });

  it('is retried after five seconds', async () => {
    await failToSaveAnswer();
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('keeps the name of a player who was not added', async () => {
    const services = await launchApp();
    services.storage.beforeWrite = rejectAccess;
    await addPlayer('Sam');
    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
    await pressControl('OK');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });
});

describe('damaged data', () => {
  async function launchWithDamagedPlayer() {
    const services = createTwoPlayerServices();
    services.storage.values.set('player/sam', '{"formatVersion":');
    return launchApp(services);
  }

  it('gets a message that names the player, who stays in the picker', async () => {
    await launchWithDamagedPlayer();
    expect(screen.getByText(/^The damage was in Sam’s progress/)).toBeOnTheScreen();
    await pressControl('OK');
    expect(getPlayerTile('Sam')).toBeOnTheScreen();
  });

  it('gets no second message at the next launch', async () => {
    await relaunchApp(await launchWithDamagedPlayer());
    expect(screen.queryByTestId('dialog')).toBeNull();
  });
});

describe('a player who does not open', () => {
  async function launchWithUnreadablePlayer() {
    const services = createTwoPlayerServices();
    services.storage.beforeRead = (key) => key === 'player/sam' && rejectAccess();
    return launchApp(services);
  }

  it('gets a message, and the others can play', async () => {
    await launchWithUnreadablePlayer();
    expect(screen.getByText(/^The app could not read Sam’s progress/)).toBeOnTheScreen();
    await pressControl('OK');
    expect(getPlayerTile('Ava')).toBeOnTheScreen();
  });

  it('opens after a tap once the key can be read', async () => {
    const services = await launchWithUnreadablePlayer();
    await pressControl('OK');
    services.storage.beforeRead = () => {};
    await pressControl(/^Sam, Did not open/);
    expect(getPlayerTile('Sam')).toBeOnTheScreen();
  });

  it('keeps their name reserved', async () => {
    await launchWithUnreadablePlayer();
    await pressControl('OK');
    await addPlayer('Sam');
    expect(screen.getByText('Name already used')).toBeOnTheScreen();
  });
});

describe('a launch that fails', () => {
  it('asks for an update when a newer version wrote the data, and writes nothing', async () => {
    const services = createTwoPlayerServices();
    const { values } = services.storage;
    values.forEach((_text, key) => values.set(key, NEWER_TEXT));
    const expectedValues = new Map(values);
    await launchApp(services);
    await pressControl('Try again');
    expect(screen.getByText('Please update Fourleaf Math')).toBeOnTheScreen();
    expect(values).toEqual(expectedValues);
  });

  it('reaches the picker with "Try again" once storage can be read, with no stale message', async () => {
    const services = createTwoPlayerServices();
    services.storage.beforeRead = rejectAccess;
    await launchApp(services);
    services.storage.beforeRead = () => {};
    await pressControl('Try again');
    expect(screen.queryAllByTestId('dialog').length).toBe(0);
    expect(getPlayerTile('Sam')).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  function FailingAd() {
    throw new Error('injected rendering error');
  }

  it('offers a way back to the picker, with the progress kept', async () => {
    // React logs every error that a boundary catches.
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await launchToQuiz(questions);
    services.ads.showResultsAd = async () => <FailingAd />;
    await finishQuiz();
    errorSpy.mockRestore();
    expect(screen.getByText('Oops! Something went wrong')).toBeOnTheScreen();
    await pressControl('Back to the start');
    expect(getPlayerTile('Sam')).toHaveAccessibleName('Sam, 1%');
  });
});
