// A need is a misconception that a player has shown. `player.needs` holds them between quizzes.
import isEqual from 'fast-deep-equal';
import { sortBySequence } from './attempts.js';
import { indexById, sortBy } from './collections.js';
import { getQuestionChapterId } from './contentLibrary.js';
import { formatDate } from './dateFormat.js';
import { isChapterPlayable } from './entitlements.js';
import { detectMisconceptions, getTestedMisconceptionIds } from './misconceptions.js';

/** Lists the needs with `status`, latest first, except any whose misconception has left the bank. */
export function getNeeds(player, status, library) {
  const needs = player.needs.filter(
    (need) => need.status === status && library.getMisconception(need.misconceptionId),
  );
  return sortBy(needs, (need) => -need.sequenceNumber);
}

/** Returns the ids of the chapters that hold an example of an active need. */
export function getActiveNeedChapterIds(player, library) {
  return getNeeds(player, 'active', library)
    .flatMap((need) => need.examples)
    .map((example) => getQuestionChapterId(example.questionId));
}

/** Returns the ids of the misconceptions whose status `attempts` may have changed. */
export function getAffectedMisconceptionIds(player, attempts, library) {
  const questions = attempts.flatMap((attempt) => library.getQuestion(attempt.questionId) ?? []);
  const testedIds = new Set(questions.flatMap(getTestedMisconceptionIds));
  const activeNeeds = player.needs.filter((need) => need.status === 'active');
  const candidateIds = [...attempts, ...activeNeeds].map((entry) => entry.misconceptionId);
  return [...new Set(candidateIds)].filter((id) => testedIds.has(id));
}

/**
 * Returns `player` with its needs brought up to date, or the same object if they already are.
 * @param {string[]} [misconceptionIds] Limits the update, for when `historiesByChapterId` has only
 *   the chapters that test these misconceptions.
 */
export function refreshNeeds(player, historiesByChapterId, library, misconceptionIds) {
  const histories = Object.values(historiesByChapterId);
  const isInScope = (entry) => misconceptionIds?.includes(entry.misconceptionId) ?? true;
  const getQuestion = (attempt) => library.getQuestion(attempt.questionId);
  const attempts = histories
    .flatMap((history) => history.attempts)
    .filter((attempt) => getQuestion(attempt)?.misconceptionResponses.some(isInScope));
  const questionsById = indexById(attempts.map(getQuestion));
  const needs = [
    ...player.needs.filter((need) => !isInScope(need)),
    ...detectMisconceptions(sortBySequence(attempts), questionsById, player.needs).filter(
      isInScope,
    ),
  ];
  const sortedNeeds = sortBy(needs, (need) => need.misconceptionId);
  return isEqual(sortedNeeds, player.needs) ? player : { ...player, needs: sortedNeeds };
}

/**
 * Returns the chapter in which to work on `need`: the one that teaches the idea, unless it is
 * locked or still ahead of the child. Then it is the chapter in which the need was last seen.
 */
export function getNeedChapter(need, player, { library, entitlements }) {
  const homeChapter = library.getChapter(library.getMisconception(need.misconceptionId).chapterId);
  const seenChapterId = getQuestionChapterId(need.examples.at(-1).questionId);
  const isHomeReached =
    homeChapter.id in player.chapterSummaries ||
    library.getPrerequisiteIds(seenChapterId).has(homeChapter.id);
  if (isHomeReached && isChapterPlayable(homeChapter, entitlements)) return homeChapter;
  return library.getChapter(seenChapterId) ?? homeChapter;
}

export function describeNeedFrequency({ matchCount, attemptCount, updatedAt }) {
  return `Seen in ${matchCount} of ${attemptCount} recent questions that could show it, last on ${formatDate(updatedAt)}.`;
}
