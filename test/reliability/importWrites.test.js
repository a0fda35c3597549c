import {
  assignChapter,
  getNeedResponse,
  launchWithPlayers,
  NEED_CHAPTER_ID,
} from '../support/sampleDevices.js';
import {
  addPlayers,
  exportBackup,
  findPlayer,
  getDialogTitles,
  getPlayerNames,
  importBackup,
  loadProgresses,
  practiceChapter,
  relaunchDevice,
} from '../support/storeDriver.js';
import { copyDevice, failEachWrite, stopAtEachWrite } from './faultInjection.js';
import { rebuildPlayerCaches } from '../../src/domain/playerRebuild.js';
import { mergeHistories } from '../../src/domain/chapterHistory.js';
import { library } from '../support/progressBuilders.js';
import { rejectAccess } from '../support/storageFaults.js';

let initialDevice;
let sourceDevice;
let backupText;
let expectedProgresses;

const runImport = (device) => importBackup(device, backupText);

// The backup has Ava under her local id, a new Ben, and Sam under another id.
beforeAll(async () => {
  initialDevice = await launchWithPlayers(['Ava']);
  await practiceChapter(initialDevice, 'Ava', 'place-value');
  sourceDevice = await relaunchDevice(initialDevice);
  await addPlayers(initialDevice, ['Sam']);
  await practiceChapter(initialDevice, 'Sam', 'place-value');

  sourceDevice.services.clock.advanceMs(3_600_000);
  await addPlayers(sourceDevice, ['Ben', 'Sam']);
  for (const name of ['Ava', 'Ben', 'Sam']) {
    await assignChapter(sourceDevice, name, 'place-value');
    await practiceChapter(sourceDevice, name, NEED_CHAPTER_ID, getNeedResponse);
    await practiceChapter(sourceDevice, name, 'place-value');
  }
  backupText = await exportBackup(sourceDevice);

  const importedDevice = await copyDevice(initialDevice);
  await runImport(importedDevice);
  expectedProgresses = await loadProgresses(importedDevice);
});

describe('an import that is stopped at each write', () => {
  it('keeps every local attempt and quiz', async () => {
    for (const { device } of await stopAtEachWrite(initialDevice, runImport)) {
      const progresses = await loadProgresses(device);
      for (const initial of await loadProgresses(initialDevice)) {
        const { histories } = progresses.find(({ player }) => player.id === initial.player.id);
        const history = histories['place-value'];
        expect(mergeHistories(history, initial.histories['place-value'])).toEqual(history);
      }
    }
  });

  it('relaunches with caches that agree with the attempts', async () => {
    for (const { device } of await stopAtEachWrite(initialDevice, runImport)) {
      for (const { player, histories } of await loadProgresses(device)) {
        const clearedPlayer = { ...player, chapterSummaries: {}, needs: [], lastSequenceNumber: 0 };
        expect(player).toEqual(rebuildPlayerCaches(clearedPlayer, histories, library));
      }
      expect(getDialogTitles(device)).toEqual([]);
    }
  });

  it('adds a new player with all three keys or with none', async () => {
    const { id } = findPlayer(sourceDevice, 'Ben');
    for (const { device } of await stopAtEachWrite(initialDevice, runImport)) {
      const keys = (await device.services.storage.getAllKeys()).filter((key) => key.includes(id));
      expect(keys).toHaveLength(findPlayer(device, 'Ben') ? 3 : 0);
    }
  });

  it('is completed by importing again', async () => {
    for (const { device } of await stopAtEachWrite(initialDevice, runImport)) {
      await runImport(device);
      expect(await loadProgresses(await relaunchDevice(device))).toEqual(expectedProgresses);
    }
  });
});

describe('an import in which each write fails', () => {
  it('reports success only when everything is stored', async () => {
    for (const { device, result } of await failEachWrite(initialDevice, runImport)) {
      expect(getDialogTitles(device)).toEqual(result.isFinished ? [] : ['That was not saved']);
      if (!result.isFinished) await runImport(device);
      expect(await loadProgresses(await relaunchDevice(device))).toEqual(expectedProgresses);
    }
  });

  it('says how far it got', async () => {
    const results = await failEachWrite(initialDevice, runImport);
    expect([...new Set(results.map(({ result }) => result.message))].sort()).toEqual([
      '1 player added. 2 players up to date.',
      expect.stringContaining(
        'Imported 0 of 3 players. Ava may have only some of the new answers.',
      ),
      expect.stringContaining('Imported 1 of 3 players. Ben was not added.'),
      expect.stringContaining(
        'Imported 2 of 3 players. Sam may have only some of the new answers.',
      ),
    ]);
  });
});

it('restores a deleted player without the keys that the deletion failed to remove', async () => {
  const device = await copyDevice(initialDevice);
  const text = await exportBackup(device);
  await practiceChapter(device, 'Sam', 'multi-digit-addition');
  device.services.storage.beforeWrite = (key) => key !== 'playerIndex' && rejectAccess();
  await device.playerStore.getState().deletePlayer(findPlayer(device, 'Sam').id);
  expect(getPlayerNames(device)).toEqual(['Ava']);

  device.services.storage.beforeWrite = () => {};
  await importBackup(device, text);
  expect(await loadProgresses(await relaunchDevice(device))).toEqual(
    await loadProgresses(initialDevice),
  );
});
