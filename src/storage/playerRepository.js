import isEqual from 'fast-deep-equal';
import { mergeProgress } from '../domain/backup/progressMerge.js';
import { rebuildPlayerCaches } from '../domain/playerRebuild.js';
import { createPlayer, getProfile } from '../domain/players.js';
import { ignoreStorageError, StorageError } from './database.js';
import { loadAllHistories, saveHistories } from './historyRepository.js';
import { createMutex } from './mutex.js';
import { EMPTY_INDEX, loadPlayerIndex } from './playerIndex.js';
import { getPlayerRecord, parseKey, PLAYER_INDEX_RECORD } from './records.js';

const addIds = (ids, addedIds) => [...new Set([...ids, ...addedIds])];
const removeIds = (ids, removedIds) => ids.filter((id) => !removedIds.includes(id));

/**
 * Stores players. The index alone decides who exists, so one write adds or deletes a player. It
 * also lists unfinished work, which the next launch completes: `discardedPlayerIds` have keys to
 * remove, and `stalePlayerIds` have caches to rebuild. The index holds a copy of the profile in
 * each player's key, so that either can be recovered from the other.
 */
export function createPlayerRepository(database, library) {
  const runExclusively = createMutex();
  let index = EMPTY_INDEX;
  let indexReadError;

  async function updateIndex(changes) {
    const nextIndex = { ...index, ...changes };
    if (isEqual(nextIndex, index)) return;
    if (indexReadError) throw indexReadError;
    await database.save(PLAYER_INDEX_RECORD, nextIndex);
    index = nextIndex;
  }

  function getRefreshedProfiles(players) {
    return index.profiles.map((profile) =>
      getProfile(players.find((player) => player.id === profile.id) ?? profile),
    );
  }

  // Sorting puts a player's own key first. Once it is gone, no index recovery finds that player.
  async function removePlayerKeys(playerIds) {
    const keys = await database.listKeys();
    await database.removeKeys(
      keys.filter((key) => playerIds.includes(parseKey(key).playerId)).sort(),
    );
  }

  /** After a failure the ids stay in the index, and the next launch tries again. */
  async function tryRemoveDiscardedKeys() {
    if (index.discardedPlayerIds.length === 0) return;
    await removePlayerKeys(index.discardedPlayerIds)
      .then(() => updateIndex({ discardedPlayerIds: [] }))
      .catch(ignoreStorageError);
  }

  function queueSavePlayer(player) {
    // A background update can arrive during a deletion, and must not write the key again.
    const isListed = index.profiles.some((profile) => profile.id === player.id);
    if (isListed) database.queueSave(getPlayerRecord(player.id), player);
  }

  async function loadProgress(player) {
    return { player, histories: await loadAllHistories(database, player) };
  }

  // The player's key is last, so that its caches never count an attempt that is not stored.
  async function saveProgress({ player, histories }) {
    await saveHistories(database, player.id, histories);
    await database.save(getPlayerRecord(player.id), player);
  }

  async function loadPlayer(profile) {
    const record = getPlayerRecord(profile.id);
    const { data, isDamaged } = await database.load(record);
    if (data && !index.stalePlayerIds.includes(profile.id)) return data;
    if (!data && !isDamaged) database.reportDamage(record.key);

    const progress = await loadProgress(data ?? createPlayer(profile));
    const player = rebuildPlayerCaches(progress.player, progress.histories, library);
    queueSavePlayer(player);
    return player;
  }

  /** @returns {Promise<{ players: Array, unavailableProfiles: Array, errors: StorageError[] }>} */
  async function loadPlayers() {
    ({ index, readError: indexReadError } = await loadPlayerIndex(database));
    await tryRemoveDiscardedKeys();

    const players = [];
    const unavailableProfiles = [];
    const errors = indexReadError ? [indexReadError] : [];
    const loads = index.profiles.map(async (profile) => {
      try {
        players.push(await loadPlayer(profile));
      } catch (error) {
        if (!(error instanceof StorageError)) throw error;
        unavailableProfiles.push(profile);
        errors.push(error);
      }
    });
    await Promise.all(loads);

    // A failure leaves the players marked as stale, which only repeats their rebuild.
    await updateIndex({
      profiles: getRefreshedProfiles(players),
      stalePlayerIds: index.stalePlayerIds.filter((id) =>
        unavailableProfiles.some((profile) => profile.id === id),
      ),
    }).catch(ignoreStorageError);
    return { players, unavailableProfiles, errors };
  }

  /** Adds all of `progresses`, each a `{ player, histories }`, or none. */
  async function addPlayers(progresses) {
    const profiles = progresses.map(({ player }) => getProfile(player));
    const playerIds = profiles.map((profile) => profile.id);
    await updateIndex({ discardedPlayerIds: addIds(index.discardedPlayerIds, playerIds) });
    try {
      // An imported player may have been deleted here earlier, with some keys not yet removed.
      await removePlayerKeys(playerIds);
      for (const progress of progresses) await saveProgress(progress);
      await updateIndex({
        profiles: [...index.profiles, ...profiles],
        discardedPlayerIds: removeIds(index.discardedPlayerIds, playerIds),
      });
    } finally {
      await tryRemoveDiscardedKeys();
    }
  }

  /** Merges the `imported` progress into `player`'s keys, and returns the merged player. */
  async function mergePlayer(player, imported) {
    const local = await loadProgress(player);
    const merged = mergeProgress(local, imported, library);
    // iOS reads back a value whose write failed, so a merge that failed is always written again.
    if (isEqual(merged, local) && !index.stalePlayerIds.includes(player.id)) return player;

    await updateIndex({ stalePlayerIds: addIds(index.stalePlayerIds, [player.id]) });
    await saveProgress(merged);
    const stalePlayerIds = removeIds(index.stalePlayerIds, [player.id]);
    await updateIndex({ stalePlayerIds }).catch(ignoreStorageError);
    return merged.player;
  }

  async function saveEditedPlayer(player) {
    await database.save(getPlayerRecord(player.id), player);
    // After a failure the next launch copies the profile into the index.
    await updateIndex({ profiles: getRefreshedProfiles([player]) }).catch(ignoreStorageError);
  }

  async function deletePlayer(playerId) {
    await updateIndex({
      profiles: index.profiles.filter((profile) => profile.id !== playerId),
      discardedPlayerIds: addIds(index.discardedPlayerIds, [playerId]),
    });
    await tryRemoveDiscardedKeys();
  }

  // Operations that change the index run one at a time, so that each sees the previous one's result.
  return {
    loadPlayers: () => runExclusively(loadPlayers),
    addPlayers: (progresses) => runExclusively(() => addPlayers(progresses)),
    mergePlayer: (player, imported) => runExclusively(() => mergePlayer(player, imported)),
    saveEditedPlayer: (player) => runExclusively(() => saveEditedPlayer(player)),
    deletePlayer: (playerId) => runExclusively(() => deletePlayer(playerId)),
    getProfiles: () => index.profiles,
    loadProgress,
    queueSavePlayer,
  };
}
