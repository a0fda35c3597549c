import { FORMAT_VERSION } from '../../src/storage/database.js';
import { parseKey } from '../../src/storage/records.js';
import { createStores } from '../../src/stores/createStores.js';
import { library } from '../support/progressBuilders.js';
import { getNeedResponse, launchWithPlayers, NEED_CHAPTER_ID } from '../support/sampleDevices.js';
import {
  addPlayers,
  exportBackup,
  findPlayer,
  finishQuiz,
  getDialogTitles,
  getPlayerNames,
  getPlayers,
  importBackup,
  loadProgresses,
  openQuiz,
  relaunchDevice,
} from '../support/storeDriver.js';
import { copyDevice } from './faultInjection.js';
import { AD_REMOVAL_PRODUCT_ID } from '../../src/domain/entitlements.js';
import { rejectAccess } from '../support/storageFaults.js';

const CHAPTER_IDS = ['place-value', NEED_CHAPTER_ID];
const FEEDBACK = { category: 'Other', message: 'A message for the author.' };
const DAMAGED_TITLE = 'Some saved data was damaged';

const truncateValue = ({ values }, key) => values.set(key, values.get(key).slice(0, -5));
const changeShape = ({ values }, key) =>
  values.set(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data: { id: 7 } }));
const raiseVersion = ({ values }, key) =>
  values.set(key, JSON.stringify({ formatVersion: FORMAT_VERSION + 1, data: {} }));
const removeValue = ({ values }, key) => values.delete(key);

function failReads(storage, key) {
  storage.beforeRead = (readKey) => readKey === key && rejectAccess();
}

let initialDevice;
let keys;
let playerKey;

beforeAll(async () => {
  initialDevice = await launchWithPlayers(['Ava', 'Sam']);
  await exerciseEveryRecord(initialDevice);
  keys = await initialDevice.services.storage.getAllKeys();
  playerKey = `player/${findPlayer(initialDevice, 'Sam').id}`;
});

/** Makes the app load each kind of record, and try to save it. */
async function exerciseEveryRecord(device) {
  if (device.launchStore.getState().failure) return;
  for (const name of getPlayerNames(device)) {
    for (const chapterId of CHAPTER_IDS) {
      const isOpen = await openQuiz(device, name, { mode: 'practice', chapterId });
      if (isOpen) await finishQuiz(device, getNeedResponse);
    }
  }
  await addPlayers(device, [`Zoe ${device.services.createId().slice(0, 4)}`]);
  await device.settingsStore.getState().updateSettings({ soundOn: false });
  await device.purchaseStore.getState().buyProduct(AD_REMOVAL_PRODUCT_ID);
  await device.feedbackStore.getState().submitItem(FEEDBACK);
  await new Promise(setImmediate);
}

async function launchCorrupted(corruptValue, ...corruptedKeys) {
  const { services } = await copyDevice(initialDevice);
  corruptedKeys.forEach((key) => corruptValue(services.storage, key));
  const device = { services, ...createStores(services, library) };
  await device.launchStore.getState().loadState();
  await device.flushSaves();
  return device;
}

function getMessageTitles(device) {
  const { failure } = device.launchStore.getState();
  return failure ? [failure.title] : getDialogTitles(device);
}

describe.each([
  { fault: 'invalid JSON', corruptValue: truncateValue, expectedTitle: DAMAGED_TITLE },
  { fault: 'a wrong shape', corruptValue: changeShape, expectedTitle: DAMAGED_TITLE },
  { fault: 'a read error', corruptValue: failReads, expectedTitle: 'Some saved data did not open' },
  {
    fault: 'a newer version',
    corruptValue: raiseVersion,
    expectedTitle: 'Please update Fourleaf Math',
  },
])('with $fault at each key in turn', ({ corruptValue, expectedTitle }) => {
  it('says what happened, in one message', async () => {
    for (const key of keys) {
      const device = await launchCorrupted(corruptValue, key);
      await exerciseEveryRecord(device);
      expect({ key, titles: getMessageTitles(device) }).toEqual({ key, titles: [expectedTitle] });
    }
  });

  it('never overwrites that key', async () => {
    for (const key of keys) {
      const device = await launchCorrupted(corruptValue, key);
      const expectedStorage = { values: new Map(initialDevice.services.storage.values) };
      corruptValue(expectedStorage, key);
      await exerciseEveryRecord(device);
      expect(device.services.storage.values.get(key)).toBe(expectedStorage.values.get(key));
    }
  });

  it('keeps every other key', async () => {
    for (const key of keys) {
      const { services } = await launchCorrupted(corruptValue, key);
      const otherEntries = [...initialDevice.services.storage.values].filter(
        ([otherKey]) => otherKey !== key,
      );
      expect([...services.storage.values]).toEqual(expect.arrayContaining(otherEntries));
    }
  });

  it('opens every other player', async () => {
    for (const key of keys.filter((candidateKey) => candidateKey !== 'playerIndex')) {
      const device = await launchCorrupted(corruptValue, key);
      const otherPlayers = getPlayers(initialDevice).filter(
        ({ id }) => id !== parseKey(key).playerId,
      );
      expect(getPlayers(device)).toEqual(expect.arrayContaining(otherPlayers));
    }
  });

  it('lets a player practice another chapter than the corrupted one of their latest quiz', async () => {
    const device = await launchCorrupted(corruptValue, `${playerKey}/chapter/${NEED_CHAPTER_ID}`);
    expect(await openQuiz(device, 'Sam', { mode: 'practice', chapterId: 'place-value' })).toBe(
      true,
    );
  });
});

describe('recovery', () => {
  it.each([
    { fault: 'damaged', corruptValue: truncateValue },
    { fault: 'missing', corruptValue: removeValue },
    { fault: 'unreadable', corruptValue: failReads },
  ])('opens every player when the index is $fault', async ({ corruptValue }) => {
    const device = await launchCorrupted(corruptValue, 'playerIndex');
    expect(getPlayers(device)).toEqual(getPlayers(initialDevice));
    expect(getDialogTitles(device)).toHaveLength(1);
  });

  it.each([
    { fault: 'damaged', corruptValue: truncateValue },
    { fault: 'missing', corruptValue: removeValue },
  ])('rebuilds summaries and needs when a player’s key is $fault', async ({ corruptValue }) => {
    const device = await launchCorrupted(corruptValue, playerKey);
    const { chapterSummaries, needs, lastSequenceNumber } = findPlayer(initialDevice, 'Sam');
    expect(findPlayer(device, 'Sam')).toMatchObject({
      chapterSummaries,
      needs,
      lastSequenceNumber,
    });
    expect(getDialogTitles(device)).toEqual([DAMAGED_TITLE]);
  });

  it('keeps a player’s progress under a placeholder name when the index is damaged too', async () => {
    const device = await launchCorrupted(truncateValue, playerKey, 'playerIndex');
    expect(findPlayer(device, 'Player').chapterSummaries).toEqual(
      findPlayer(initialDevice, 'Sam').chapterSummaries,
    );
  });

  it('reports each damaged key only once', async () => {
    for (const key of keys) {
      const damagedDevice = await launchCorrupted(truncateValue, key);
      await exerciseEveryRecord(damagedDevice);
      const device = await relaunchDevice(damagedDevice);
      await exerciseEveryRecord(device);
      expect({ key, titles: getDialogTitles(device) }).toEqual({ key, titles: [] });
    }
  });

  it('restores a damaged chapter from a backup', async () => {
    const device = await launchCorrupted(truncateValue, `${playerKey}/chapter/place-value`);
    await importBackup(device, await exportBackup(initialDevice));
    expect(await loadProgresses(await relaunchDevice(device))).toEqual(
      await loadProgresses(initialDevice),
    );
  });

  it('removes a damaged value together with its player', async () => {
    const device = await launchCorrupted(truncateValue, playerKey);
    await device.playerStore.getState().deletePlayer(findPlayer(device, 'Sam').id);
    const remainingKeys = await device.services.storage.getAllKeys();
    expect(remainingKeys.filter((key) => key.startsWith(playerKey))).toEqual([]);
  });

  it('imports nothing into a player who did not open', async () => {
    const device = await launchCorrupted(raiseVersion, playerKey);
    const expectedValues = new Map(device.services.storage.values);
    await importBackup(device, await exportBackup(initialDevice));
    expect(device.services.storage.values).toEqual(expectedValues);
  });
});
