import {
  addQuizToHistory,
  EMPTY_HISTORY,
  getAttemptedChapterIds,
} from '../domain/chapterHistory.js';
import { ignoreStorageError } from './database.js';
import { getChapterHistoryRecord, parseKey } from './records.js';

// An answer reaches the player's key before the chapter's, so the latest quiz is added again here
// in case the app was stopped between the two.
async function loadHistoryEntry(database, player, chapterId) {
  const record = getChapterHistoryRecord(player.id, chapterId);
  const history = await database.loadOrDefault(record, EMPTY_HISTORY);
  return [chapterId, addQuizToHistory(history, player.quiz, chapterId)];
}

/** Loads histories as an object keyed by chapter id. Rejects if any of them does not load. */
export async function loadHistories(database, player, chapterIds) {
  const loads = chapterIds.map((chapterId) => loadHistoryEntry(database, player, chapterId));
  return Object.fromEntries(await Promise.all(loads));
}

/** Like `loadHistories`, but omits a history that does not load, so that it blocks no other. */
export async function loadAvailableHistories(database, player, chapterIds) {
  const loads = chapterIds.map((chapterId) =>
    loadHistoryEntry(database, player, chapterId).catch(ignoreStorageError),
  );
  return Object.fromEntries((await Promise.all(loads)).filter(Boolean));
}

/** Loads every history that `player` has, including those of chapters that have left the bank. */
export async function loadAllHistories(database, player) {
  const storedChapterIds = (await database.listKeys())
    .filter((key) => key.includes(player.id))
    .map(parseKey)
    .filter(({ playerId, chapterId }) => playerId === player.id && chapterId)
    .map(({ chapterId }) => chapterId);
  const chapterIds = new Set([...storedChapterIds, ...getAttemptedChapterIds(player.quiz)]);
  return loadHistories(database, player, [...chapterIds].sort());
}

export function queueSaveHistories(database, playerId, historiesByChapterId) {
  for (const [chapterId, history] of Object.entries(historiesByChapterId)) {
    database.queueSave(getChapterHistoryRecord(playerId, chapterId), history);
  }
}

/** Writes histories one at a time. Rejects with a StorageError at the first that fails. */
export async function saveHistories(database, playerId, historiesByChapterId) {
  for (const [chapterId, history] of Object.entries(historiesByChapterId)) {
    await database.save(getChapterHistoryRecord(playerId, chapterId), history);
  }
}
