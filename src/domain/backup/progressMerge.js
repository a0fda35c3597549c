// A progress is one child's `{ player, histories }`, with `histories` keyed by chapter id.
import { keepLatestBy } from '../attempts.js';
import { EMPTY_HISTORY, mergeHistories } from '../chapterHistory.js';
import { refreshChapterSummaries } from '../chapterSummary.js';
import { groupBy, sortBy, unionById } from '../collections.js';
import { rebuildPlayerCaches } from '../playerRebuild.js';
import { getUnreplayableNeeds, mergeObservedNeeds, recordObservedNeeds } from './needsMerge.js';

/** Returns the player's own id, then the ids that the same child has on other devices. */
export function getPlayerIds({ id, aliasIds = [] }) {
  return [id, ...aliasIds];
}

/** Records that `importedPlayer` is the same child. Returns `player` itself if that is known. */
export function addAliases(player, importedPlayer) {
  const knownIds = getPlayerIds(player);
  const addedIds = getPlayerIds(importedPlayer).filter((id) => !knownIds.includes(id));
  if (addedIds.length === 0) return player;
  return { ...player, aliasIds: [...(player.aliasIds ?? []), ...addedIds].sort() };
}

/** Unites `objects`. `mergeValues` receives all the values that they have for one key. */
function mergeByKey(objects, mergeValues) {
  const entriesByKey = groupBy(objects.flatMap(Object.entries), ([key]) => key);
  return Object.fromEntries(
    [...entriesByKey].map(([key, entries]) => [
      key,
      mergeValues(entries.map(([, value]) => value)),
    ]),
  );
}

function mergeAllHistories(progresses) {
  return mergeByKey(
    progresses.map((progress) => progress.histories),
    (histories) => histories.reduce(mergeHistories, EMPTY_HISTORY),
  );
}

// The result lasts only where no history can replace it, as after damage to a chapter's key.
function mergeSummaries(summaries) {
  return {
    ...sortBy(summaries, (summary) => summary.sequenceNumber).at(-1),
    bestScore: Math.max(...summaries.map((summary) => summary.bestScore)),
  };
}

function mergeAssignmentCopies(copies, histories) {
  const quizRecords = histories[copies[0].chapterId]?.quizRecords ?? [];
  const allScores = copies.flatMap((copy) => copy.quizScores);
  // A quiz that was resumed on two devices has two scores, of which the higher counts.
  const quizScores = unionById(
    [],
    sortBy(allScores, ({ score }) => -score),
  );
  return {
    ...copies[0],
    quizScores: sortBy(quizScores, ({ id }) => quizRecords.findIndex((record) => record.id === id)),
    isCancelled: copies.some((copy) => copy.isCancelled),
  };
}

function mergeAssignments(players, histories) {
  const allCopies = players.flatMap((player) => player.assignments);
  const assignments = [...groupBy(allCopies, ({ id }) => id).values()].map((copies) =>
    mergeAssignmentCopies(copies, histories),
  );
  return sortBy(assignments, ({ createdAt, id }) => createdAt + id);
}

function mergeDiagnosticResults(players) {
  const results = players.flatMap((player) => player.diagnosticResults);
  return keepLatestBy(results, (result) => result.themeId);
}

function getQuizSequenceNumber({ quiz, lastSequenceNumber }) {
  if (quiz === null) return -1;
  return quiz.attempts.at(-1)?.sequenceNumber ?? lastSequenceNumber;
}

/** Prepares an imported progress for a device that does not have the child yet. */
export function restoreProgress(imported, name, library) {
  const histories = mergeAllHistories([imported]);
  const player = refreshChapterSummaries({ ...imported.player, name }, histories, library);
  return { player, histories };
}

/**
 * Unites two progresses of one child. The profile, the read-aloud setting and the power-ups stay
 * those of `local`. Everything else depends on neither the order nor the repetition of merges.
 */
export function mergeProgress(local, imported, library) {
  const players = [imported.player, local.player];
  const histories = mergeAllHistories([local, imported]);
  const observedNeeds = mergeObservedNeeds(players);
  // The sort is stable, so a tie keeps the local quiz.
  const { quiz, previousQuiz, lastChapterId } = sortBy(players, getQuizSequenceNumber).at(-1);
  const unitedPlayer = {
    ...addAliases(local.player, imported.player),
    quiz,
    previousQuiz,
    lastChapterId,
    lastSequenceNumber: Math.max(...players.map((player) => player.lastSequenceNumber)),
    chapterSummaries: mergeByKey(
      players.map((player) => player.chapterSummaries),
      mergeSummaries,
    ),
    needs: getUnreplayableNeeds(observedNeeds, histories, library),
    assignments: mergeAssignments(players, histories),
    diagnosticResults: mergeDiagnosticResults(players),
  };
  const player = rebuildPlayerCaches(unitedPlayer, histories, library);
  return { player: recordObservedNeeds(player, observedNeeds), histories };
}

/**
 * Counts what `imported` adds to `local`, which is null for a new player.
 * @returns {{ answerCount: number, quizCount: number, assignmentCount: number }}
 */
export function countAdditions(local, imported) {
  const histories = local ? mergeAllHistories([local, imported]) : imported.histories;

  function countAddedIds(getRecords) {
    const localIds = new Set(local ? getRecords(local).map(({ id }) => id) : []);
    const ids = getRecords({ ...imported, histories }).map(({ id }) => id);
    return new Set(ids.filter((id) => !localIds.has(id))).size;
  }

  const getHistoryRecords = (progress, field) =>
    Object.values(progress.histories).flatMap((history) => history[field]);
  return {
    answerCount: countAddedIds((progress) => getHistoryRecords(progress, 'attempts')),
    quizCount: countAddedIds((progress) => getHistoryRecords(progress, 'quizRecords')),
    assignmentCount: countAddedIds((progress) => progress.player.assignments),
  };
}
