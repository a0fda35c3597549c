import { sumBy } from '../../src/domain/collections.js';

// The app keeps each value under 1 MB, because Android cannot read one over about 2 MB.
const MAX_VALUE_LENGTH = 1_000_000;
const MAX_TOTAL_LENGTH = 256_000_000;

/**
 * An in-memory AsyncStorage with Android's size limits. To inject a fault, replace `beforeRead` or
 * `beforeWrite` with a function of the key that throws or never resolves.
 * @param {Iterable<[string, string]>} [entries]
 */
export function createFakeStorage(entries = []) {
  const values = new Map(entries);
  let totalLength = sumBy([...values.values()], (value) => value.length);
  const getStoredLength = (key) => values.get(key)?.length ?? 0;

  const storage = {
    values,
    beforeRead() {},
    beforeWrite() {},

    async getItem(key) {
      await storage.beforeRead(key);
      return values.get(key) ?? null;
    },

    async setItem(key, value) {
      await storage.beforeWrite(key);
      const nextTotalLength = totalLength - getStoredLength(key) + value.length;
      if (value.length > MAX_VALUE_LENGTH || nextTotalLength > MAX_TOTAL_LENGTH) {
        throw new RangeError(`value of length ${value.length} at "${key}" exceeds a size limit`);
      }
      totalLength = nextTotalLength;
      values.set(key, value);
    },

    // One key at a time, as on iOS, where the call is not a transaction.
    async multiRemove(keys) {
      for (const key of keys) {
        await storage.beforeWrite(key);
        totalLength -= getStoredLength(key);
        values.delete(key);
      }
    },

    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
