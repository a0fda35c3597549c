import {
  addQuizToHistory,
  EMPTY_HISTORY,
  getAttemptedChapterIds,
} from '../domain/chapterHistory.js';
import { getChapterHistoryRecord, parseKey } from './records.js';

/**
 * Loads histories as an object keyed by chapter id. An answer reaches the player's key before the
 * chapter's, so the latest quiz is added again here in case the app was stopped between the two.
 */
export async function loadHistories(database, player, chapterIds) {
  const entries = await Promise.all(
    chapterIds.map(async (chapterId) => {
      const record = getChapterHistoryRecord(player.id, chapterId);
      const history = await database.loadOrDefault(record, EMPTY_HISTORY);
      return [chapterId, addQuizToHistory(history, player.quiz, chapterId)];
    }),
  );
  return Object.fromEntries(entries);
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
