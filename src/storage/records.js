// A record is a storage key with the schema of its value.
import { feedbackQueueSchema } from './feedbackQueueSchema.js';
import {
  chapterHistorySchema,
  entitlementsSchema,
  playerIndexSchema,
  playerSchema,
  settingsSchema,
} from './schemas.js';

const PLAYER_KEY_PATTERN = /^player\/([\w-]+)(?:\/chapter\/([\w-]+))?/;

export const PLAYER_INDEX_RECORD = { key: 'playerIndex', schema: playerIndexSchema };
export const SETTINGS_RECORD = { key: 'settings', schema: settingsSchema };
export const ENTITLEMENTS_RECORD = { key: 'entitlements', schema: entitlementsSchema };
export const FEEDBACK_QUEUE_RECORD = { key: 'feedbackQueue', schema: feedbackQueueSchema };

export function getPlayerRecord(playerId) {
  return { key: `player/${playerId}`, schema: playerSchema };
}

export function getChapterHistoryRecord(playerId, chapterId) {
  return { key: `player/${playerId}/chapter/${chapterId}`, schema: chapterHistorySchema };
}

/** Returns the `{ playerId, chapterId }` in `key`. Either is undefined where the key has none. */
export function parseKey(key) {
  const [, playerId, chapterId] = PLAYER_KEY_PATTERN.exec(key) ?? [];
  return { playerId, chapterId };
}
