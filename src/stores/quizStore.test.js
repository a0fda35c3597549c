import { getMisconceptionResponse, getWrongResponse } from '../../dev/simulation/responses.js';
import { library } from '../../test/support/progressBuilders.js';
import {
  addPlayers,
  answerQuestion,
  finishQuiz,
  getActivePlayer,
  launchDevice,
  openQuiz,
  practiceChapter,
  relaunchDevice,
} from '../../test/support/storeDriver.js';
import { getNextStep } from '../domain/nextStep.js';

const CHAPTER_ID = 'place-value';
const PRACTICE_REQUEST = { mode: 'practice', chapterId: CHAPTER_ID };

let device;

const getSummary = () => getActivePlayer(device).chapterSummaries[CHAPTER_ID];
const playPractice = (getResponse) => practiceChapter(device, 'Ana', CHAPTER_ID, getResponse);

async function reopenAfterRelaunch(request) {
  await device.flushSaves();
  device = await relaunchDevice(device);
  await openQuiz(device, 'Ana', request);
}

beforeEach(async () => {
  device = await launchDevice();
  await addPlayers(device, ['Ana']);
});

describe('openQuiz', () => {
  it.each([
    { name: 'a locked chapter', request: { mode: 'practice', chapterId: 'number-forms' } },
    { name: 'a removed chapter', request: { mode: 'practice', chapterId: 'removed' } },
    { name: 'a review with nothing due', request: { mode: 'review' } },
  ])('refuses $name', async ({ request }) => {
    expect(await openQuiz(device, 'Ana', request)).toBe(false);
  });

  it('opens once for two concurrent calls', async () => {
    const calls = [
      openQuiz(device, 'Ana', PRACTICE_REQUEST),
      openQuiz(device, 'Ana', PRACTICE_REQUEST),
    ];

    expect(await Promise.all(calls)).toEqual([true, false]);
  });

  it('resumes the same question, with its clue, after a relaunch', async () => {
    await openQuiz(device, 'Ana', PRACTICE_REQUEST);
    await answerQuestion(device);
    await device.quizStore.getState().markAidUsed('clued');
    const { quiz } = getActivePlayer(device);
    await reopenAfterRelaunch(PRACTICE_REQUEST);

    expect(getActivePlayer(device).quiz).toEqual(quiz);
  });
});

describe('a review', () => {
  beforeEach(async () => {
    await playPractice(getWrongResponse);
    device.services.clock.advanceDays(1);
    await openQuiz(device, 'Ana', { mode: 'review' });
  });

  it('adds mastery, but no score or quiz count', async () => {
    await finishQuiz(device);

    expect(getSummary()).toMatchObject({ mastery: 0.25, bestScore: 0, quizCount: 1 });
  });

  it('is resumed and finished after the chapter of its current question leaves the bank', async () => {
    const { id, quiz } = getActivePlayer(device);
    const current = { ...quiz.current, questionId: 'removed.template.0' };
    device.playerStore
      .getState()
      .updatePlayer(id, (player) => ({ ...player, quiz: { ...quiz, current } }));
    await reopenAfterRelaunch({ mode: 'review' });
    await finishQuiz(device);

    expect(getActivePlayer(device).quiz).toMatchObject({ id: quiz.id, attempts: { length: 10 } });
  });
});

describe('after the clock moves back a year', () => {
  beforeEach(async () => {
    await playPractice(getWrongResponse);
    device.services.clock.advanceDays(-365);
    await playPractice();
  });

  it('rests mastery on the answers given last', () => {
    expect(getSummary()).toMatchObject({ mastery: 0.25, triedCount: 15 });
  });

  it.each([
    { dayCount: 0, expectedType: 'lastChapter' },
    { dayCount: 3, expectedType: 'review' },
  ])('offers $expectedType $dayCount days later', ({ dayCount, expectedType }) => {
    device.services.clock.advanceDays(dayCount);
    const context = { library, entitlements: [], now: device.services.getCurrentDate() };

    expect(getNextStep(getActivePlayer(device), context).type).toBe(expectedType);
  });
});

it('stores a need that repeated answers reveal', async () => {
  const misconceptionId = 'digit-face-value';
  const getResponse = (question) =>
    getMisconceptionResponse(question, misconceptionId) ?? question.answer;
  await playPractice(getResponse);
  await playPractice(getResponse);
  await reopenAfterRelaunch(PRACTICE_REQUEST);

  expect(getActivePlayer(device).needs).toMatchObject([{ misconceptionId, status: 'active' }]);
});
