import { parseKey } from '../../src/storage/records.js';
import { launchWithPlayers } from '../support/sampleDevices.js';
import {
  addPlayers,
  findPlayer,
  getDialogTitles,
  getPlayerNames,
  getPlayers,
  loadProgresses,
  practiceChapter,
  relaunchDevice,
} from '../support/storeDriver.js';
import { copyDevice, failEachWrite, stopAtEachWrite } from './faultInjection.js';

let initialDevice;

beforeAll(async () => {
  initialDevice = await launchWithPlayers(['Ava', 'Sam']);
  await practiceChapter(initialDevice, 'Ava', 'place-value');
  await practiceChapter(initialDevice, 'Sam', 'place-value');
  await practiceChapter(initialDevice, 'Sam', 'multi-digit-addition');
});

function getStoredPlayerIds(device) {
  const keys = [...device.services.storage.values.keys()];
  return new Set(keys.flatMap((key) => parseKey(key).playerId ?? []));
}

function deleteSam(device) {
  return device.playerStore.getState().deletePlayer(findPlayer(device, 'Sam').id);
}

function renameSam(device) {
  const changes = { name: 'Samuel', avatarId: 'owl', autoReadOn: true };
  return device.playerStore.getState().editPlayer(findPlayer(device, 'Sam').id, changes);
}

describe.each([
  {
    change: 'adding players',
    applyChange: (device) => addPlayers(device, ['Ben', 'Zoe']),
    expectedNames: ['Ava', 'Ben', 'Sam', 'Zoe'],
  },
  { change: 'editing a player', applyChange: renameSam, expectedNames: ['Ava', 'Samuel'] },
  { change: 'deleting a player', applyChange: deleteSam, expectedNames: ['Ava'] },
])('$change', ({ applyChange, expectedNames }) => {
  let changedDevice;

  beforeAll(async () => {
    changedDevice = await copyDevice(initialDevice);
    await applyChange(changedDevice);
  });

  it('lasts through a relaunch, with no key left over', async () => {
    const device = await relaunchDevice(changedDevice);
    expect(getPlayerNames(device)).toEqual(expectedNames);
    expect(getStoredPlayerIds(device)).toEqual(new Set(getPlayers(device).map(({ id }) => id)));
  });

  it('happens wholly or not at all when the app is stopped at each write', async () => {
    const validStates = [initialDevice, changedDevice].map(
      ({ services }) => services.storage.values,
    );
    for (const { device } of await stopAtEachWrite(initialDevice, applyChange)) {
      expect(validStates).toContainEqual(device.services.storage.values);
      expect(getDialogTitles(device)).toEqual([]);
    }
  });

  it('either succeeds or says that it was not saved when each write fails', async () => {
    for (const { device, result: isSaved } of await failEachWrite(initialDevice, applyChange)) {
      const expectedDevice = isSaved ? changedDevice : initialDevice;
      const { services } = await relaunchDevice(device);
      expect(getDialogTitles(device)).toEqual(isSaved ? [] : ['That was not saved']);
      expect(await loadProgresses(device)).toEqual(await loadProgresses(expectedDevice));
      expect(services.storage.values).toEqual(expectedDevice.services.storage.values);
    }
  });
});

describe('a deleted player', () => {
  it('does not return once the first write of the deletion is done', async () => {
    const [, ...results] = await stopAtEachWrite(initialDevice, deleteSam);
    expect(results.map(({ device }) => getPlayerNames(device))).toEqual(Array(4).fill(['Ava']));
  });

  it('is not written again by an update that arrives during the deletion', async () => {
    const device = await copyDevice(initialDevice);
    const { id } = findPlayer(device, 'Sam');
    const { updatePlayer } = device.playerStore.getState();
    device.services.storage.beforeWrite = (key) => {
      if (parseKey(key).chapterId) updatePlayer(id, (player) => ({ ...player }));
    };
    await deleteSam(device);
    await device.flushSaves();
    expect(getStoredPlayerIds(device)).not.toContain(id);
  });
});
