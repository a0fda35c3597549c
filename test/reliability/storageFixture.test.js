import { readFileSync } from 'node:fs';
import {
  findPlayer,
  getDialogTitles,
  getPlayerNames,
  launchDevice,
  loadProgresses,
  practiceChapter,
} from '../support/storeDriver.js';

// Maps each key to its parsed value. A string stands for a damaged value's exact text.
const FIXTURE = JSON.parse(readFileSync('test/fixtures/storage-v1.json', 'utf8'));
const STORAGE_ENTRIES = Object.entries(FIXTURE).map(([key, value]) => [
  key,
  typeof value === 'string' ? value : JSON.stringify(value),
]);

const getFixtureData = (key) => (FIXTURE[`${key}#1`] ?? FIXTURE[key]).data;

describe('the frozen version 1 storage', () => {
  let device;

  beforeEach(async () => {
    device = await launchDevice({ storageEntries: STORAGE_ENTRIES });
  });

  it('opens its players with no message', () => {
    expect(getPlayerNames(device)).toEqual(['Ava', 'José 🦊', 'Sam']);
    expect(getDialogTitles(device)).toEqual([]);
  });

  it.each([
    { name: 'Ava', chapterIds: [] },
    {
      name: 'José 🦊',
      chapterIds: ['factors-multiples', 'place-value', 'prime-composite-numbers'],
    },
    { name: 'Sam', chapterIds: ['multi-digit-subtraction'] },
  ])('keeps every field of $name', async ({ name, chapterIds }) => {
    const progress = (await loadProgresses(device)).find(({ player }) => player.name === name);
    const playerKey = `player/${progress.player.id}`;
    const historyEntries = chapterIds.map((id) => [
      id,
      getFixtureData(`${playerKey}/chapter/${id}`),
    ]);
    expect(progress).toMatchObject({
      player: getFixtureData(playerKey),
      histories: Object.fromEntries(historyEntries),
    });
  });

  it('keeps the settings', () => {
    expect(device.settingsStore.getState().settings).toMatchObject(getFixtureData('settings'));
  });

  it('keeps the entitlements', () => {
    expect(device.purchaseStore.getState().entitlements).toMatchObject(
      getFixtureData('entitlements'),
    );
  });

  it('keeps the feedback queue', async () => {
    device.services.network.isOnline = async () => false;
    await device.feedbackStore.getState().sendQueuedItems();
    expect(device.feedbackStore.getState().items).toMatchObject(getFixtureData('feedbackQueue'));
  });

  it('has its unfinished deletion completed', async () => {
    const [discardedId] = getFixtureData('playerIndex').discardedPlayerIds;
    expect(await device.services.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(discardedId),
    );
  });

  it('can be played on', async () => {
    await practiceChapter(device, 'José 🦊', 'place-value');
    expect(findPlayer(device, 'José 🦊').chapterSummaries['place-value'].quizCount).toBe(2);
  });
});
