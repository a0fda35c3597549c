import AsyncStorage from '@react-native-async-storage/async-storage';
import { library } from '@/content/library';
import { PLAYER_INDEX_RECORD } from '@/storage/records';
import { createStorageEntries } from '../simulation/storageEntries';
import { createSampleClass } from './sampleClass';

const KEY_PREFIX = 'sampleClass:';

const addPrefix = (key) => KEY_PREFIX + key;

async function seedStorage() {
  if (await AsyncStorage.getItem(addPrefix(PLAYER_INDEX_RECORD.key))) return;
  const entries = createStorageEntries(createSampleClass(library, new Date()));
  await AsyncStorage.multiSet(entries.map(([key, value]) => [addPrefix(key), value]));
}

/** Holds the sample class under keys of its own, apart from the data of plain `npm run dev`. */
export function createSampleClassStorage() {
  const seeding = seedStorage();
  return {
    getItem: (key) => seeding.then(() => AsyncStorage.getItem(addPrefix(key))),
    setItem: (key, value) => AsyncStorage.setItem(addPrefix(key), value),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(addPrefix)),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length));
    },
  };
}
