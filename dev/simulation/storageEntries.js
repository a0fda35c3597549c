import { FULL_CONTENT_PRODUCT_ID } from '../../src/domain/entitlements.js';
import { getProfile } from '../../src/domain/players.js';
import { encodeValue } from '../../src/storage/database.js';
import { EMPTY_INDEX } from '../../src/storage/playerIndex.js';
import {
  ENTITLEMENTS_RECORD,
  getChapterHistoryRecord,
  getPlayerRecord,
  PLAYER_INDEX_RECORD,
} from '../../src/storage/records.js';
import { createEntitlement } from '../fakes/fakeBilling.js';

export const UNLOCKED_ENTITLEMENTS = [createEntitlement(FULL_CONTENT_PRODUCT_ID)];

export function createStorageEntry(record, data) {
  return [record.key, encodeValue(data)];
}

/**
 * Returns the `[key, value]` pairs of an unlocked device that holds the given players.
 * @param {Array<{ player: object, histories: object }>} progresses
 */
export function createStorageEntries(progresses) {
  const profiles = progresses.map(({ player }) => getProfile(player));
  return [
    createStorageEntry(ENTITLEMENTS_RECORD, UNLOCKED_ENTITLEMENTS),
    ...progresses.flatMap(({ player, histories }) => [
      createStorageEntry(getPlayerRecord(player.id), player),
      ...Object.entries(histories).map(([chapterId, history]) =>
        createStorageEntry(getChapterHistoryRecord(player.id, chapterId), history),
      ),
    ]),
    createStorageEntry(PLAYER_INDEX_RECORD, { ...EMPTY_INDEX, profiles }),
  ];
}
