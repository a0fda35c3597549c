import {
  addQuizToHistory,
  EMPTY_HISTORY,
  getAttemptedChapterIds,
} from '../../src/domain/chapterHistory.js';
import { createQuizPlan, getRequestedChapterIds } from '../../src/domain/quiz/quizPlans.js';
import {
  advanceQuiz,
  declineSecondChance,
  startQuiz,
  submitResponse,
} from '../../src/domain/quiz/quizTransitions.js';

/**
 * Plays a whole quiz through the app's selectors, state machine and grader, without storage. It
 * leaves the player's summaries and needs to `rebuildPlayerCaches`.
 * @param {{ player: object, histories: object }} progress `histories` is keyed by chapter id.
 * @param {(question: object) => string} getResponse Must return a valid response.
 * @param {object} context `{ library, entitlements, now, createId, getRandom }`
 * @returns {{ player: object, histories: object }}
 */
export function playQuiz(progress, request, getResponse, context) {
  const getHistory = (chapterId) => progress.histories[chapterId] ?? EMPTY_HISTORY;
  const chapterIds = getRequestedChapterIds(progress.player, request, context);
  const requestedHistories = Object.fromEntries(chapterIds.map((id) => [id, getHistory(id)]));
  const plan = createQuizPlan(progress.player, request, requestedHistories, context);

  let player = startQuiz(progress.player, plan, context);
  while (player.quiz.finishedAt === null) {
    const question = context.library.getQuestion(player.quiz.current.questionId);
    const response = getResponse(question);
    const answeredPlayer = submitResponse(player, response, context);
    if (answeredPlayer === player) {
      throw new RangeError(`response "${response}" is invalid for question "${question.id}"`);
    }
    player = advanceQuiz(declineSecondChance(answeredPlayer, context), context);
  }

  const histories = { ...progress.histories };
  for (const chapterId of getAttemptedChapterIds(player.quiz)) {
    histories[chapterId] = addQuizToHistory(getHistory(chapterId), player.quiz, chapterId);
  }
  return { player, histories };
}
