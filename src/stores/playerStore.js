import { createStore } from 'zustand/vanilla';
import { addAssignment, cancelAssignment } from '../domain/assignments.js';
import { addAliases, restoreProgress } from '../domain/backup/progressMerge.js';
import {
  createPlayer,
  getNameError,
  MAX_PLAYER_COUNT,
  normalizeName,
  sortPlayersByName,
} from '../domain/players.js';

export function selectPlayer(state, playerId) {
  return state.players.find((player) => player.id === playerId);
}

export function selectActivePlayer(state) {
  return selectPlayer(state, state.activePlayerId);
}

/** Includes the players that failed to load, whose names are still taken. Returns a new array. */
export function selectAllProfiles(state) {
  return [...state.players, ...state.unavailableProfiles];
}

export function createPlayerStore({
  playerRepository,
  library,
  services,
  runStorageTask,
  reportProblem,
}) {
  return createStore((set, get) => {
    // The forms show these errors before they call the store.
    function assertValidProfiles(changedProfiles) {
      const changedIds = changedProfiles.map((profile) => profile.id);
      const otherProfiles = selectAllProfiles(get()).filter(({ id }) => !changedIds.includes(id));
      const names = otherProfiles.map((profile) => profile.name);
      for (const { name } of changedProfiles) {
        const nameError = getNameError(name, names);
        if (nameError) throw new RangeError(`name "${name}" is invalid: ${nameError}`);
        names.push(name);
      }
      if (names.length > MAX_PLAYER_COUNT) {
        throw new RangeError(
          `player count must be at most ${MAX_PLAYER_COUNT}, received ${names.length}`,
        );
      }
    }

    async function addProgresses(progresses) {
      const players = progresses.map((progress) => progress.player);
      assertValidProfiles(players);
      await playerRepository.addPlayers(progresses);
      set({ players: sortPlayersByName([...get().players, ...players]) });
    }

    function replacePlayer(player) {
      set({ players: get().players.map((other) => (other.id === player.id ? player : other)) });
    }

    return {
      /** Sorted by name. */
      players: [],
      unavailableProfiles: [],
      activePlayerId: null,

      async loadPlayers() {
        const { players, unavailableProfiles, errors } = await playerRepository.loadPlayers();
        set({ players: sortPlayersByName(players), unavailableProfiles });
        errors.forEach((error) => reportProblem(error));
      },

      activatePlayer: (playerId) => set({ activePlayerId: playerId }),

      /** Shows the result of `getNextPlayer(player)` at once, and saves it in the background. */
      updatePlayer(playerId, getNextPlayer) {
        const player = selectPlayer(get(), playerId);
        const nextPlayer = player && getNextPlayer(player);
        if (nextPlayer === player) return;
        replacePlayer(nextPlayer);
        playerRepository.queueSavePlayer(nextPlayer);
      },

      /**
       * @param {Array<{ name, avatarId, autoReadOn? }>} entries
       * @returns {Promise<boolean>} Whether the players were saved.
       */
      addPlayers: (entries) =>
        runStorageTask(async () => {
          const createdAt = services.getCurrentDate().toISOString();
          const players = entries.map(({ name, avatarId, autoReadOn = false }) => ({
            ...createPlayer({
              id: services.createId(),
              name: normalizeName(name),
              avatarId,
              createdAt,
            }),
            autoReadOn,
          }));
          await addProgresses(players.map((player) => ({ player, histories: {} })));
        }),

      /** Adds a backup's `{ player, histories }` under `name`. Rejects with a StorageError. */
      addImportedPlayer: (imported, name) =>
        addProgresses([restoreProgress(imported, name, library)]),

      /** Merges a backup's `{ player, histories }` into a player. Rejects with a StorageError. */
      async mergeImportedPlayer(playerId, imported) {
        // Saved first, so that an interrupted merge is completed without asking again.
        get().updatePlayer(playerId, (player) => addAliases(player, imported.player));
        replacePlayer(await playerRepository.mergePlayer(selectPlayer(get(), playerId), imported));
      },

      editPlayer: (playerId, { name, avatarId, autoReadOn }) =>
        runStorageTask(async () => {
          const changes = { name: normalizeName(name), avatarId, autoReadOn };
          const editedPlayer = { ...selectPlayer(get(), playerId), ...changes };
          assertValidProfiles([editedPlayer]);
          await playerRepository.saveEditedPlayer(editedPlayer);
          get().updatePlayer(playerId, (player) => ({ ...player, ...changes }));
          set({ players: sortPlayersByName(get().players) });
        }),

      deletePlayer: (playerId) =>
        runStorageTask(async () => {
          await playerRepository.deletePlayer(playerId);
          set(({ players, activePlayerId }) => ({
            players: players.filter((player) => player.id !== playerId),
            activePlayerId: activePlayerId === playerId ? null : activePlayerId,
          }));
        }),

      /** @param {{ chapterId: string, misconceptionId: string | null }} target */
      addAssignment(playerId, target) {
        const createdAt = services.getCurrentDate().toISOString();
        const assignment = { ...target, id: services.createId(), createdAt };
        get().updatePlayer(playerId, (player) => addAssignment(player, assignment));
      },

      cancelAssignment(playerId, assignmentId) {
        get().updatePlayer(playerId, (player) => cancelAssignment(player, assignmentId));
      },
    };
  });
}
