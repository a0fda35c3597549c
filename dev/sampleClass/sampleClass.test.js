import { getNeedGroups } from '../../src/domain/classProgress.js';
import { library } from '../../test/support/progressBuilders.js';
import { getDialogTitles, getPlayers, launchDevice } from '../../test/support/storeDriver.js';
import { createStorageEntries, UNLOCKED_ENTITLEMENTS } from '../simulation/storageEntries.js';
import { createSampleClass } from './sampleClass.js';

const storageEntries = createStorageEntries(createSampleClass(library, new Date(2027, 0, 11)));

it('fits in 3 MB, half of what Expo Go can store on Android', () => {
  expect(Buffer.byteLength(storageEntries.flat().join(''))).toBeLessThan(3_000_000);
});

it('opens as 25 players with no message', async () => {
  const device = await launchDevice({ storageEntries });

  expect(getPlayers(device)).toHaveLength(25);
  expect(getDialogTitles(device)).toEqual([]);
});

it('has a small group for each misconception that it deals out', async () => {
  const players = getPlayers(await launchDevice({ storageEntries }));
  const groups = getNeedGroups(players, { library, entitlements: UNLOCKED_ENTITLEMENTS });

  expect(groups.map((group) => group.misconception.id)).toEqual(
    expect.arrayContaining(['denominators-added', 'smaller-from-larger', 'area-perimeter-swap']),
  );
});
