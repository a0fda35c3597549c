import { rebuildPlayerCaches } from '../domain/playerRebuild.js';
import { createPlayer, getProfile } from '../domain/players.js';
import { StorageError } from './database.js';
import { loadAllHistories } from './historyRepository.js';
import { getPlayerRecord, parseKey, PLAYER_INDEX_RECORD } from './records.js';

const EMPTY_INDEX = { profiles: [], discardedPlayerIds: [], stalePlayerIds: [] };

/**
 * Stores players. The index alone decides who exists, so one write adds or deletes a player. It
 * also lists unfinished work, which the next launch completes: `discardedPlayerIds` have keys to
 * remove, and `stalePlayerIds` have caches to rebuild. A profile is kept in both the index and the
 * player's key, so that either can be recovered from the other.
 */
export function createPlayerRepository(database, library) {
  let index = EMPTY_INDEX;
  let lastIndexUpdate = Promise.resolve();

  /** Updates run one at a time, so that each `getChanges(index)` sees the previous one's result. */
  function updateIndex(getChanges) {
    const update = lastIndexUpdate.then(async () => {
      const nextIndex = { ...index, ...getChanges(index) };
      await database.save(PLAYER_INDEX_RECORD, nextIndex);
      index = nextIndex;
    });
    lastIndexUpdate = Promise.allSettled([update]);
    return update;
  }

  async function recoverIndex() {
    const keys = await database.listKeys();
    const playerIds = new Set(keys.flatMap((key) => parseKey(key).playerId ?? []));
    const results = await Promise.all(
      [...playerIds].map((id) => database.load(getPlayerRecord(id))),
    );
    const profiles = results.filter(({ data }) => data).map(({ data }) => getProfile(data));
    const recoveredIndex = { ...EMPTY_INDEX, profiles };
    database.queueSave(PLAYER_INDEX_RECORD, recoveredIndex);
    return recoveredIndex;
  }

  async function removeDiscardedKeys() {
    const playerIds = index.discardedPlayerIds;
    if (playerIds.length === 0) return;
    const allKeys = await database.listKeys();
    const keys = allKeys.filter((key) => playerIds.includes(parseKey(key).playerId));
    // AsyncStorage on Android rejects an empty list of keys.
    if (keys.length > 0) await database.removeKeys(keys);
    await updateIndex(({ discardedPlayerIds }) => ({
      discardedPlayerIds: discardedPlayerIds.filter((id) => !playerIds.includes(id)),
    }));
  }

  // After a failure the ids stay in the index, and the next launch tries again.
  const tryRemoveDiscardedKeys = () => Promise.allSettled([removeDiscardedKeys()]);

  function queueSavePlayer(player) {
    return database.queueSave(getPlayerRecord(player.id), player);
  }

  async function loadPlayer(profile) {
    const { data } = await database.load(getPlayerRecord(profile.id));
    if (data && !index.stalePlayerIds.includes(profile.id)) return data;

    const storedPlayer = data ?? createPlayer(profile);
    const histories = await loadAllHistories(database, storedPlayer);
    const player = rebuildPlayerCaches(storedPlayer, histories, library);
    queueSavePlayer(player);
    // A failure leaves the player marked as stale, which only repeats the rebuild.
    await Promise.allSettled([
      updateIndex(({ stalePlayerIds }) => ({
        stalePlayerIds: stalePlayerIds.filter((id) => id !== profile.id),
      })),
    ]);
    return player;
  }

  /** @returns {Promise<{ players: Array, failures: Array<{ profile, error: StorageError }> }>} */
  async function loadPlayers() {
    const { data, isDamaged } = await database.load(PLAYER_INDEX_RECORD);
    index = isDamaged ? await recoverIndex() : (data ?? EMPTY_INDEX);
    await tryRemoveDiscardedKeys();

    const players = [];
    const failures = [];
    const loads = index.profiles.map(async (profile) => {
      try {
        players.push(await loadPlayer(profile));
      } catch (error) {
        if (!(error instanceof StorageError)) throw error;
        failures.push({ profile, error });
      }
    });
    await Promise.all(loads);
    return { players, failures };
  }

  async function addPlayers(players) {
    await Promise.all(players.map((player) => database.load(getPlayerRecord(player.id))));
    await updateIndex(({ profiles }) => ({ profiles: [...profiles, ...players.map(getProfile)] }));
    await Promise.all(players.map(queueSavePlayer));
  }

  function updateProfile(player) {
    return updateIndex(({ profiles }) => ({
      profiles: profiles.map((profile) =>
        profile.id === player.id ? getProfile(player) : profile,
      ),
    }));
  }

  async function deletePlayer(playerId) {
    await updateIndex(({ profiles, discardedPlayerIds }) => ({
      profiles: profiles.filter((profile) => profile.id !== playerId),
      discardedPlayerIds: [...discardedPlayerIds, playerId],
    }));
    await tryRemoveDiscardedKeys();
  }

  return {
    loadPlayers,
    addPlayers,
    updateProfile,
    deletePlayer,
    queueSavePlayer,
    updateIndex,
    removeDiscardedKeys,
  };
}
