import { createSampleClass } from '../../../dev/sampleClass/sampleClass.js';
import { createStorageEntries } from '../../../dev/simulation/storageEntries.js';
import { buildPlayer, library } from '../../support/progressBuilders.js';

/** An unlocked device with one player, Sam unless `player` is given. */
export function getPlayerEntries(player = buildPlayer()) {
  return createStorageEntries([{ player, histories: {} }]);
}

export function getSampleClassEntries() {
  return createStorageEntries(createSampleClass(library, new Date()));
}
