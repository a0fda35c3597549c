// A need is a misconception that a player has shown. `player.needs` holds them between quizzes.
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

/** Returns the ids of the misconceptions whose status `attempts` may have changed. */
export function getAffectedMisconceptionIds(player, attempts, library) {
  const questions = attempts.flatMap((attempt) => library.getQuestion(attempt.questionId) ?? []);
  const testedIds = new Set(questions.flatMap(getTestedMisconceptionIds));
  const activeNeeds = player.needs.filter((need) => need.status === 'active');
  const candidateIds = [...attempts, ...activeNeeds].map((entry) => entry.misconceptionId);
  return [...new Set(candidateIds)].filter((id) => testedIds.has(id));
}

/**
 * Returns `player` with its needs brought up to date.
 * @param {string[]} [misconceptionIds] Limits the update, for when `historiesByChapterId` has only
 *   the chapters that test these misconceptions.
 */
export function refreshNeeds(player, historiesByChapterId, library, misconceptionIds) {
  const histories = Object.values(historiesByChapterId);
  const attempts = sortBySequence(histories.flatMap((history) => history.attempts));
  const questions = attempts.flatMap((attempt) => library.getQuestion(attempt.questionId) ?? []);
  const isInScope = (need) => misconceptionIds?.includes(need.misconceptionId) ?? true;
  const needs = [
    ...player.needs.filter((need) => !isInScope(need)),
    ...detectMisconceptions(attempts, indexById(questions), player.needs).filter(isInScope),
  ];
  return { ...player, needs: sortBy(needs, (need) => need.misconceptionId) };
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
