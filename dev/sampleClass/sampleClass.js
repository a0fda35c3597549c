import { subDays } from 'date-fns/subDays';
import { createRange, pickRandomItem } from '../../src/domain/collections.js';
import { rebuildPlayerCaches } from '../../src/domain/playerRebuild.js';
import { AVATAR_IDS, createPlayer } from '../../src/domain/players.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import { playQuiz } from '../simulation/playQuiz.js';
import { getMisconceptionResponse, getWrongResponse } from '../simulation/responses.js';
import { UNLOCKED_ENTITLEMENTS } from '../simulation/storageEntries.js';

const NAMES = (
  'Aaliyah Amir Ava Ben Carlos Chloe Dev Elena Ethan Fatima Grace Hiro Imani Jack José Kai Leila ' +
  'Liam Maya Mei Noah Olivia Priya Sam Zoe'
).split(' ');

/** In the order that the class took them. */
const TAUGHT_CHAPTER_IDS = [
  'place-value',
  'multiplicative-comparison',
  'multi-digit-subtraction',
  'rectangle-area',
  'unit-fraction-multiples',
  'fraction-addition-subtraction',
  'scaled-bar-graphs',
  'lines-rays-angles',
];

/** Dealt to the players in turn. A null leaves a player without a misconception. */
const MISCONCEPTION_IDS = [
  'denominators-added',
  null,
  'smaller-from-larger',
  null,
  'area-perimeter-swap',
  null,
];

const MISCONCEPTION_RATE = 0.75;
const QUIZZES_PER_CHAPTER = 3;
const HISTORY_DAY_COUNT = 35;

function createSampleProgress(name, index, context) {
  const { library, now, getRandom, createId } = context;
  const misconceptionId = MISCONCEPTION_IDS[index % MISCONCEPTION_IDS.length];
  const slipRate = pickRandomItem([0.03, 0.08, 0.15, 0.25, 0.4], getRandom);
  const quizCount = pickRandomItem([18, 20, 22, 24], getRandom);

  function getResponse(question) {
    const misconceptionResponse = getMisconceptionResponse(question, misconceptionId);
    if (misconceptionResponse && getRandom() < MISCONCEPTION_RATE) return misconceptionResponse;
    return getRandom() < slipRate ? getWrongResponse(question) : question.answer;
  }

  const avatarId = AVATAR_IDS[index % AVATAR_IDS.length];
  const createdAt = subDays(now, HISTORY_DAY_COUNT).toISOString();
  let progress = {
    player: createPlayer({ id: createId(), name, avatarId, createdAt }),
    histories: {},
  };
  for (const quizIndex of createRange(quizCount)) {
    const chapterId = TAUGHT_CHAPTER_IDS[Math.floor(quizIndex / QUIZZES_PER_CHAPTER)];
    const quizDate = subDays(now, Math.ceil(HISTORY_DAY_COUNT * (1 - quizIndex / quizCount)));
    progress = playQuiz(progress, { mode: 'practice', chapterId }, getResponse, {
      ...context,
      now: quizDate,
    });
  }
  return { ...progress, player: rebuildPlayerCaches(progress.player, progress.histories, library) };
}

/** Returns the `{ player, histories }` of 25 players who practiced for five weeks before `now`. */
export function createSampleClass(library, now) {
  const { getRandom, createId } = createFakeServices({ seed: 'sample class' });
  const context = { library, now, getRandom, createId, entitlements: UNLOCKED_ENTITLEMENTS };
  return NAMES.map((name, index) => createSampleProgress(name, index, context));
}
