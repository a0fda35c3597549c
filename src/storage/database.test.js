import { z } from 'zod/v3';
import { createFakeStorage } from '../../dev/fakes/fakeStorage.js';
import { rejectAccess } from '../../test/support/storageFaults.js';
import { createDatabase, encodeValue, FORMAT_VERSION, ignoreStorageError } from './database.js';

const RECORD = { key: 'count', schema: z.number() };
const NEWER_TEXT = JSON.stringify({ formatVersion: FORMAT_VERSION + 1, data: 1 });

function openDatabase(textsByKey = {}) {
  const storage = createFakeStorage(Object.entries(textsByKey));
  const onDamage = jest.fn();
  const database = createDatabase(storage, { onDamage, onSaveStatusChange() {} });
  return { storage, database, onDamage, getTexts: () => Object.fromEntries(storage.values) };
}

describe('load', () => {
  it('returns null data for a missing key', async () => {
    expect(await openDatabase().database.load(RECORD)).toEqual({ data: null, isDamaged: false });
  });

  it.each([
    { fault: 'an empty string', text: '' },
    { fault: 'invalid JSON', text: '{"formatVersion":1,' },
    { fault: 'null', text: 'null' },
    { fault: 'a missing version', text: '{"data":1}' },
    { fault: 'a wrong shape', text: encodeValue('one') },
  ])('reports $fault as damage', async ({ text }) => {
    const { database, onDamage } = openDatabase({ count: text });
    expect(await database.load(RECORD)).toEqual({ data: null, isDamaged: true });
    expect(onDamage).toHaveBeenCalledWith('count');
  });

  it('returns the first intact value after damaged ones, with no report', async () => {
    const { database, onDamage } = openDatabase({
      count: '{',
      'count#1': '[',
      'count#2': encodeValue(3),
    });
    expect((await database.load(RECORD)).data).toBe(3);
    expect(onDamage).not.toHaveBeenCalled();
  });

  it('rejects a value from a newer version', async () => {
    const { database } = openDatabase({ count: NEWER_TEXT });
    await expect(database.load(RECORD)).rejects.toMatchObject({ reason: 'newerVersion' });
  });

  it('returns queued data while its write is failing', async () => {
    const { database, storage } = openDatabase({ count: encodeValue(1) });
    await database.load(RECORD);
    storage.beforeWrite = rejectAccess;
    await database.queueSave(RECORD, 2);
    expect((await database.load(RECORD)).data).toBe(2);
  });
});

describe('loadOrDefault', () => {
  it('saves the default beside a damaged value', async () => {
    const { database, getTexts } = openDatabase({ count: '{' });
    expect(await database.loadOrDefault(RECORD, 0)).toBe(0);
    await database.flush();
    expect(getTexts()).toEqual({ count: '{', 'count#1': encodeValue(0) });
  });
});

describe('queueSave', () => {
  it('throws before the record has loaded', () => {
    const { database } = openDatabase({ count: encodeValue(1) });
    expect(() => database.queueSave(RECORD, 2)).toThrow('reason "unreadable"');
  });

  it('throws for a record from a newer version', async () => {
    const { database } = openDatabase({ count: NEWER_TEXT });
    await Promise.allSettled([database.load(RECORD)]);
    expect(() => database.queueSave(RECORD, 2)).toThrow('reason "newerVersion"');
  });
});

describe('save', () => {
  it('does not overwrite a value that cannot be read', async () => {
    const { database, storage, getTexts } = openDatabase({ count: encodeValue(1) });
    storage.beforeRead = rejectAccess;
    await expect(database.save(RECORD, 2)).rejects.toMatchObject({ reason: 'unreadable' });
    expect(getTexts()).toEqual({ count: encodeValue(1) });
  });

  it('rejects when the write fails', async () => {
    const { database, storage } = openDatabase();
    storage.beforeWrite = rejectAccess;
    await expect(database.save(RECORD, 2)).rejects.toMatchObject({ reason: 'writeFailed' });
  });

  it('returns to the record’s own key after its damaged value is removed', async () => {
    const { database, getTexts } = openDatabase({ count: '{' });
    await database.save(RECORD, 1);
    await database.removeKeys(['count', 'count#1']);
    await database.save(RECORD, 2);
    expect(getTexts()).toEqual({ count: encodeValue(2) });
  });
});

describe('removeKeys', () => {
  it('makes no storage call for an empty list', async () => {
    const { database, storage } = openDatabase();
    storage.multiRemove = jest.fn();
    await database.removeKeys([]);
    expect(storage.multiRemove).not.toHaveBeenCalled();
  });
});

describe('ignoreStorageError', () => {
  it('rethrows an error of another kind', () => {
    expect(() => ignoreStorageError(new TypeError('unrelated'))).toThrow('unrelated');
  });
});
