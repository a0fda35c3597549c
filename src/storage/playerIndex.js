import { AVATAR_IDS, getProfile } from '../domain/players.js';
import { getUniqueName } from '../domain/uniqueName.js';
import { ignoreStorageError } from './database.js';
import { getPlayerRecord, parseKey, PLAYER_INDEX_RECORD } from './records.js';

export const EMPTY_INDEX = { profiles: [], discardedPlayerIds: [], stalePlayerIds: [] };

// For a player whose profile is lost from both the index and the player's key.
const PLACEHOLDER_PROFILE = {
  name: 'Player',
  avatarId: AVATAR_IDS[0],
  createdAt: new Date(0).toISOString(),
};

/** Returns `{ id, player }` for each player's key. `player` is absent if the key does not load. */
async function findStoredPlayers(database) {
  const parsedKeys = (await database.listKeys()).map(parseKey);
  const playerKeys = parsedKeys.filter(({ playerId, chapterId }) => playerId && !chapterId);
  const loads = [...new Set(playerKeys.map(({ playerId }) => playerId))].map(async (id) => {
    const result = await database.load(getPlayerRecord(id)).catch(ignoreStorageError);
    return { id, player: result?.data };
  });
  return Promise.all(loads);
}

function buildIndex(storedPlayers) {
  const profiles = storedPlayers.flatMap(({ player }) => (player ? getProfile(player) : []));
  for (const { id } of storedPlayers.filter(({ player }) => !player)) {
    const usedNames = profiles.map((profile) => profile.name);
    profiles.push({
      ...PLACEHOLDER_PROFILE,
      id,
      name: getUniqueName(PLACEHOLDER_PROFILE.name, usedNames),
    });
  }
  return { ...EMPTY_INDEX, profiles };
}

async function loadOrRecoverIndex(database) {
  const { data, isDamaged } = await database.load(PLAYER_INDEX_RECORD);
  if (data) return data;

  const index = buildIndex(await findStoredPlayers(database));
  // The index is written before any player's key, so only a new device has neither.
  if (!isDamaged && index.profiles.length === 0) return index;
  if (!isDamaged) database.reportDamage(PLAYER_INDEX_RECORD.key);
  database.queueSave(PLAYER_INDEX_RECORD, index);
  return index;
}

/**
 * Loads the index, or builds it from the players' keys if it is damaged, missing or unreadable.
 * @returns {Promise<{ index: object, readError?: StorageError }>} After a `readError` the players
 *   can play, but the index must not be saved.
 * @throws {StorageError} When a newer release wrote the index, or no player can be read either.
 */
export async function loadPlayerIndex(database) {
  try {
    return { index: await loadOrRecoverIndex(database) };
  } catch (readError) {
    if (readError.reason !== 'unreadable') throw readError;
    const storedPlayers = await findStoredPlayers(database);
    if (!storedPlayers.some(({ player }) => player)) throw readError;
    return { index: buildIndex(storedPlayers), readError };
  }
}
