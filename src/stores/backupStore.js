import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';
import {
  findFutureTimestamp,
  isImportStep,
  matchPlayers,
  planImport,
} from '../domain/backup/importPlan.js';
import { countAdditions } from '../domain/backup/progressMerge.js';
import { createFileName } from '../domain/fileName.js';
import {
  assertBackupSize,
  generateBackupChunks,
  parseBackupEnvelope,
  parseBackupPlayer,
} from '../storage/backupFormat.js';
import { StorageError } from '../storage/database.js';
import {
  describeFinishedImport,
  describeStoppedImport,
  getExportFailureMessage,
  getRejectedFileMessage,
} from './backupMessages.js';
import { selectAllProfiles, selectPlayer } from './playerStore.js';

async function readEnvelope(file) {
  try {
    assertBackupSize(file.byteCount);
    return parseBackupEnvelope(await file.readText());
  } finally {
    file.release();
  }
}

export function createBackupStore({
  services,
  playerRepository,
  reportProblem,
  runStorageTask,
  dialogStore,
  playerStore,
}) {
  const getProfiles = () => selectAllProfiles(playerStore.getState());

  return createStore((set, get) => {
    /** Yields `[index, item]` pairs. Before each, it moves the progress bar and lets it render. */
    async function* trackProgress(stage, items) {
      for (const [index, item] of items.entries()) {
        set({ task: { stage, doneCount: index, totalCount: items.length } });
        await new Promise((resolve) => setTimeout(resolve, 0));
        yield [index, item];
      }
      set({ task: { stage, doneCount: items.length, totalCount: items.length } });
    }

    /** Runs one task at a time. `getFailureMessage` describes any error that is not storage's. */
    async function runTask(task, getFailureMessage) {
      if (get().isBusy) return;
      set({ isBusy: true, outcome: null });
      try {
        await task();
      } catch (error) {
        if (error instanceof StorageError) reportProblem(error);
        else if (getFailureMessage) dialogStore.getState().showMessage(getFailureMessage(error));
        else throw error;
      } finally {
        set({ isBusy: false, task: null });
      }
    }

    async function* loadProgresses(players) {
      for await (const [, player] of trackProgress('exporting', players)) {
        yield await playerRepository.loadProgress(player);
      }
      // The share sheet opens next, and the screen must not stay locked for as long as it is open.
      set({ task: null });
    }

    function shareBackup(players) {
      const now = services.getCurrentDate();
      const subject = players.length === 1 ? players[0].name : `${players.length} players`;
      // The time keeps apart the files of tablets that are exported on the same day.
      const nameParts = ['Fourleaf Math backup', subject, format(now, 'yyyy-MM-dd HHmmss')];
      return services.files.shareTextFile({
        fileName: createFileName(nameParts, 'json'),
        mimeType: 'application/json',
        chunks: generateBackupChunks(loadProgresses(players), now),
      });
    }

    async function readBackup(file) {
      set({ task: { stage: 'opening', doneCount: 0, totalCount: 0 } });
      const backup = await readEnvelope(file);
      for await (const [index, entry] of trackProgress('checking', backup.players)) {
        // Replacing the entry frees its unvalidated copy.
        backup.players[index] = parseBackupPlayer(entry, index);
      }
      return backup;
    }

    async function createEntry(progress, { matchedBy, localProfile }) {
      const localPlayer = selectPlayer(playerStore.getState(), localProfile?.id);
      const local = localPlayer
        ? await playerRepository.loadProgress(localPlayer).catch(reportProblem)
        : null;
      return {
        progress,
        matchedBy,
        localProfile,
        choice: null,
        isLocalUnavailable: matchedBy !== null && !local,
        totalCounts: countAdditions(null, progress),
        addedCounts: local ? countAdditions(local, progress) : null,
        futureTimestamp: findFutureTimestamp(progress, services.getCurrentDate()),
      };
    }

    async function previewPickedFile() {
      const file = await services.filePicker.pickFile();
      if (file === null) return;
      const { exportedAt, players: progresses } = await readBackup(file);
      const matches = matchPlayers(
        progresses.map((progress) => progress.player),
        getProfiles(),
      );
      const entries = [];
      for await (const [index, progress] of trackProgress('comparing', progresses)) {
        entries.push(await createEntry(progress, matches[index]));
      }
      set({ preview: { exportedAt, steps: planImport(entries, getProfiles()) } });
    }

    function runStep({ action, progress, name, localProfile }) {
      const { addImportedPlayer, mergeImportedPlayer } = playerStore.getState();
      return action === 'add'
        ? addImportedPlayer(progress, name)
        : mergeImportedPlayer(localProfile.id, progress);
    }

    async function runSteps(allSteps) {
      const steps = allSteps.filter(isImportStep);
      for await (const [index, step] of trackProgress('importing', steps)) {
        const isSaved = await runStorageTask(() => runStep(step));
        if (!isSaved) return { isFinished: false, message: describeStoppedImport(steps, index) };
      }
      return { isFinished: true, message: describeFinishedImport(allSteps) };
    }

    return {
      isBusy: false,
      /** The `{ stage, doneCount, totalCount }` of the work in progress, counted in players. */
      task: null,
      /** The `{ exportedAt, steps }` of a backup that awaits confirmation. See `planImport`. */
      preview: null,
      /** The `{ isFinished, message }` of the latest import. */
      outcome: null,

      exportPlayers: (players) => runTask(() => shareBackup(players), getExportFailureMessage),

      /** Lets the adult pick a file, and sets `preview`. It changes no player. */
      pickBackup: () => runTask(previewPickedFile, getRejectedFileMessage),

      /**
       * @param {string[]} importedIds Players of the backup who matched a local player by name.
       * @param {'sameChild' | 'keepBoth'} choice
       */
      resolveNameConflicts(importedIds, choice) {
        const { preview } = get();
        const entries = preview.steps.map((step) =>
          importedIds.includes(step.progress.player.id) ? { ...step, choice } : step,
        );
        set({ preview: { ...preview, steps: planImport(entries, getProfiles()) } });
      },

      confirmImport: () =>
        runTask(async () => {
          const outcome = await runSteps(get().preview.steps);
          set({ preview: null, outcome });
        }),

      clearImport: () => set({ preview: null, outcome: null }),
    };
  });
}
