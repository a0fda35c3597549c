import { getQuestionChapterId } from './contentLibrary.js';

export const MAX_DIAGNOSTIC_QUESTION_COUNT = 12;
export const MISS_COUNT_FOR_UNKNOWN = 2;

/**
 * Replays a check-up. It asks about the middle undecided chapter, and again after a miss. A right
 * answer clears the chapter and its prerequisites; two misses narrow the search to its prerequisites.
 * @param {string[]} chapterIds The chapters under test, in teaching order.
 * @param {Array} attempts The check-up's attempts so far.
 * @returns {{ nextChapterId: string | null, knownChapterIds: string[], startChapterId: string }}
 *   `nextChapterId` is null when the check-up is over.
 */
export function evaluateDiagnostic(chapterIds, attempts, library) {
  const knownIds = new Set();
  let undecidedIds = chapterIds;
  let unknownId = null;
  let missCount = 0;

  for (const attempt of attempts) {
    const chapterId = getQuestionChapterId(attempt.questionId);
    const prerequisiteIds = library.getPrerequisiteIds(chapterId);
    // "I haven't learned this yet" has a null response. It cannot be a slip, so it decides at once.
    const isUnknown = attempt.response === null || missCount + 1 === MISS_COUNT_FOR_UNKNOWN;
    if (attempt.correct) {
      [chapterId, ...prerequisiteIds].forEach((id) => knownIds.add(id));
      undecidedIds = undecidedIds.filter((id) => !knownIds.has(id));
      missCount = 0;
    } else if (isUnknown) {
      unknownId = chapterId;
      undecidedIds = undecidedIds.filter((id) => prerequisiteIds.has(id));
      missCount = 0;
    } else {
      missCount += 1;
    }
  }

  const isOver = undecidedIds.length === 0 || attempts.length >= MAX_DIAGNOSTIC_QUESTION_COUNT;
  return {
    nextChapterId: isOver ? null : undecidedIds[Math.floor((undecidedIds.length - 1) / 2)],
    knownChapterIds: chapterIds.filter((id) => knownIds.has(id)),
    startChapterId: unknownId ?? undecidedIds[0] ?? chapterIds.at(-1),
  };
}
