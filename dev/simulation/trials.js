// A trial plays one new learner through the real selectors, state machine and grader, and returns
// whether the measured event occurred. `context` is the one that `playQuiz` takes.
import { addDays } from 'date-fns/addDays';
import { createRange, pickRandomItem, shuffleItems } from '../../src/domain/collections.js';
import { getAffectedMisconceptionIds, refreshNeeds } from '../../src/domain/needs.js';
import { AVATAR_IDS, createPlayer } from '../../src/domain/players.js';
import { knowsThemePrerequisites } from './knowledgeStates.js';
import {
  createGuessingLearner,
  createMisconceptionLearner,
  createPartialLearner,
  createSlippingLearner,
} from './learners.js';
import { playQuiz } from './playQuiz.js';

const SLIPPING_CHAPTER_COUNT = 10;
const SLIPPING_QUIZZES_PER_CHAPTER = 5;

function createProgress({ createId, now }) {
  const profile = {
    id: createId(),
    name: 'Learner',
    avatarId: AVATAR_IDS[0],
    createdAt: now.toISOString(),
  };
  return { player: createPlayer(profile), histories: {} };
}

/** Plays one practice quiz a day, in each of `chapterIds` in turn. Returns the player's needs. */
function findNeedsAfterPractice(chapterIds, learner, context) {
  const { library } = context;
  let progress = createProgress(context);
  for (const [dayIndex, chapterId] of chapterIds.entries()) {
    const dayContext = { ...context, now: addDays(context.now, dayIndex) };
    progress = playQuiz(progress, { mode: 'practice', chapterId }, learner, dayContext);
    const { player, histories } = progress;
    const misconceptionIds = getAffectedMisconceptionIds(player, player.quiz.attempts, library);
    if (misconceptionIds.length > 0) {
      progress = { histories, player: refreshNeeds(player, histories, library, misconceptionIds) };
    }
  }
  return progress.player.needs;
}

/** True when the learner's misconception is an active need after two quizzes in its chapter. */
export function runMisconceptionTrial({ id, chapterId }, context) {
  const learner = createMisconceptionLearner(id, context.getRandom);
  return findNeedsAfterPractice([chapterId, chapterId], learner, context).some(
    (need) => need.misconceptionId === id && need.status === 'active',
  );
}

/** True when any misconception is ever named over fifty quizzes in ten random chapters. */
export function runSlippingTrial(context) {
  const { library, getRandom } = context;
  const chapterIds = shuffleItems(library.chapters, getRandom)
    .slice(0, SLIPPING_CHAPTER_COUNT)
    .flatMap(({ id }) => createRange(SLIPPING_QUIZZES_PER_CHAPTER).map(() => id));
  return findNeedsAfterPractice(chapterIds, createSlippingLearner(getRandom), context).length > 0;
}

/** True when any misconception is named after two quizzes of guesses in the chapter. */
export function runGuessingTrial(chapterId, context) {
  const learner = createGuessingLearner(context.getRandom);
  return findNeedsAfterPractice([chapterId, chapterId], learner, context).length > 0;
}

/**
 * True when "Start here" is an unknown chapter whose prerequisites in the theme are known.
 * @param {string[][]} knowledgeStates The result of `listKnowledgeStates`, of which one is drawn.
 */
export function runDiagnosticTrial(themeId, knowledgeStates, context) {
  const { library, getRandom } = context;
  const knownChapterIds = pickRandomItem(knowledgeStates, getRandom);
  const learner = createPartialLearner(knownChapterIds, getRandom);
  const request = { mode: 'diagnostic', themeId };
  const { player } = playQuiz(createProgress(context), request, learner, context);
  const startChapter = library.getChapter(player.diagnosticResults[0].startChapterId);
  return (
    !knownChapterIds.includes(startChapter.id) &&
    knowsThemePrerequisites(knownChapterIds, startChapter, library)
  );
}
