import { createWriteQueue } from './writeQueue.js';

export const FORMAT_VERSION = 1;

export class StorageError extends Error {
  /** @param {'unreadable' | 'newerVersion' | 'writeFailed'} reason */
  constructor(reason, key, options) {
    super(`storage key "${key}" failed with reason "${reason}"`, options);
    this.name = 'StorageError';
    this.reason = reason;
    this.key = key;
  }
}

/** A rejection handler for optional storage work. It rethrows every other kind of error. */
export function ignoreStorageError(error) {
  if (!(error instanceof StorageError)) throw error;
}

export function encodeValue(data) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Versioned, validated access to a key-value storage. A record can be saved only after it has
 * loaded. A damaged value is never overwritten: the record continues under `<key>#1`, `<key>#2`, …
 * @param {object} storage An implementation of AsyncStorage's interface.
 * @param {object} listeners
 * @param {(key: string) => void} listeners.onDamage Called when a load finds no intact value.
 * @param {(isFailing: boolean) => void} listeners.onSaveStatusChange
 */
export function createDatabase(storage, { onDamage, onSaveStatusChange }) {
  const writeQueue = createWriteQueue(onSaveStatusChange);
  const writableKeysByRecordKey = new Map();
  const queuedDataByRecordKey = new Map();
  const newerVersionKeys = new Set();

  async function readText(key) {
    try {
      return await storage.getItem(key);
    } catch (cause) {
      throw new StorageError('unreadable', key, { cause });
    }
  }

  /**
   * @returns {Promise<{ data: object | null, isDamaged: boolean }>} `data` is null without a value.
   * @throws {StorageError} When the value cannot be read, or a newer release wrote it.
   */
  async function load({ key, schema }) {
    // While a save is queued, the stored value is out of date.
    if (queuedDataByRecordKey.has(key)) {
      return { data: queuedDataByRecordKey.get(key), isDamaged: false };
    }
    for (let damagedCount = 0; ; damagedCount += 1) {
      const candidateKey = damagedCount === 0 ? key : `${key}#${damagedCount}`;
      const text = await readText(candidateKey);
      if (text === null) {
        writableKeysByRecordKey.set(key, candidateKey);
        if (damagedCount > 0) onDamage(key);
        return { data: null, isDamaged: damagedCount > 0 };
      }
      const value = parseJsonOrNull(text);
      if (value?.formatVersion > FORMAT_VERSION) {
        newerVersionKeys.add(key);
        throw new StorageError('newerVersion', key);
      }
      const result = schema.safeParse(value?.data);
      if (result.success && value.formatVersion === FORMAT_VERSION) {
        writableKeysByRecordKey.set(key, candidateKey);
        return { data: result.data, isDamaged: false };
      }
    }
  }

  function createWrite({ key }, data) {
    if (newerVersionKeys.has(key)) throw new StorageError('newerVersion', key);
    const writableKey = writableKeysByRecordKey.get(key);
    if (!writableKey) throw new StorageError('unreadable', key);
    return () => storage.setItem(writableKey, encodeValue(data));
  }

  /** For a change that is already on screen. It is retried until it is written. */
  function queueSave(record, data) {
    const write = createWrite(record, data);
    queuedDataByRecordKey.set(record.key, data);
    return writeQueue.enqueue(async () => {
      await write();
      if (queuedDataByRecordKey.get(record.key) === data) queuedDataByRecordKey.delete(record.key);
    });
  }

  /** Saves `defaultData` after a damaged value, so that the damage is reported only once. */
  async function loadOrDefault(record, defaultData) {
    const { data, isDamaged } = await load(record);
    if (isDamaged) queueSave(record, defaultData);
    return data ?? defaultData;
  }

  async function runOnce(key, write) {
    try {
      await writeQueue.runOnce(write);
    } catch (cause) {
      throw new StorageError('writeFailed', key, { cause });
    }
  }

  /** For a change that is shown only once it is written. Rejects with a StorageError. */
  async function save(record, data) {
    // The load finds the key to write, and refuses a value that must not be overwritten.
    if (!writableKeysByRecordKey.has(record.key)) await load(record);
    await runOnce(record.key, createWrite(record, data));
  }

  async function removeKeys(keys) {
    // AsyncStorage on Android rejects an empty list of keys.
    if (keys.length === 0) return;
    // A record that is created again must start at its own key, not at a former `<key>#1`.
    keys.forEach((key) => writableKeysByRecordKey.delete(key));
    await runOnce(keys[0], () => storage.multiRemove(keys));
  }

  async function listKeys() {
    try {
      return await storage.getAllKeys();
    } catch (cause) {
      throw new StorageError('unreadable', '*', { cause });
    }
  }

  return {
    load,
    loadOrDefault,
    listKeys,
    /** For damage that only a caller can detect, such as a key that should exist. */
    reportDamage: onDamage,
    flush: writeQueue.flush,
    queueSave,
    save,
    removeKeys,
  };
}
