import { text as readText } from 'node:stream/consumers';
import * as fc from 'fast-check';
import { BACKUP_TEXT, editBackup } from '../../test/support/backupFixture.js';
import {
  assertBackupSize,
  BackupError,
  generateBackupChunks,
  parseBackup,
} from './backupFormat.js';

const MEGABYTE = 2 ** 20;

function getRejectionReason(text) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    return error.reason;
  }
}

const editHeader = (changes) => editBackup((backup) => Object.assign(backup, changes));
const editPlayer = (changes) =>
  editBackup(({ players }) => Object.assign(players[0].player, changes));

describe('the frozen version 1 backup', () => {
  it('has its players', () => {
    const names = parseBackup(BACKUP_TEXT).players.map(({ player }) => player.name);
    expect(names).toEqual(['Ava', 'José 🦊', 'Sam']);
  });

  it('loses no field', () => {
    expect(parseBackup(BACKUP_TEXT)).toMatchObject(JSON.parse(BACKUP_TEXT));
  });

  it('gets back the values that an attempt omits', () => {
    const [attempt] = parseBackup(BACKUP_TEXT).players[1].histories['place-value'].attempts;
    expect(attempt).toMatchObject({
      quizMode: 'practice',
      sequenceNumber: Date.parse('2027-01-04T12:00:20.000Z'),
      clued: false,
      powerUpUsed: 'none',
      calculatorUsed: false,
      misconceptionId: null,
    });
  });
});

describe('parseBackup', () => {
  it.each([
    { change: 'a byte-order mark', text: `\ufeff${BACKUP_TEXT}` },
    { change: 'CRLF line ends', text: BACKUP_TEXT.replaceAll('\n', '\r\n') },
    { change: 'CR line ends', text: BACKUP_TEXT.replaceAll('\n', '\r') },
    { change: 'tab indentation', text: JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t') },
    { change: 'no indentation', text: JSON.stringify(JSON.parse(BACKUP_TEXT)) },
    { change: 'decomposed accents', text: BACKUP_TEXT.normalize('NFD') },
    { change: 'an added entitlement', text: editHeader({ entitlements: ['full_content'] }) },
  ])('reads the same backup with $change', ({ text }) => {
    expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
  });

  it.each([
    { input: 'an empty file', text: '', expectedReason: 'truncated' },
    { input: 'half a file', text: BACKUP_TEXT.slice(0, 9000), expectedReason: 'truncated' },
    { input: 'the first bytes', text: '{"format":"four', expectedReason: 'truncated' },
    { input: 'a CSV', text: 'Name,Mastery\nSam,40', expectedReason: 'foreign' },
    { input: 'null', text: 'null', expectedReason: 'foreign' },
    { input: 'another app’s JSON', text: '{"formatVersion":9}', expectedReason: 'foreign' },
    {
      input: 'version 2',
      text: editHeader({ formatVersion: 2, players: {} }),
      expectedReason: 'newerVersion',
    },
    { input: 'version 0', text: editHeader({ formatVersion: 0 }), expectedReason: 'damaged' },
    { input: 'no players', text: editHeader({ players: [] }), expectedReason: 'damaged' },
    {
      input: 'a repeated player',
      text: editBackup(({ players }) => players.push(players[0])),
      expectedReason: 'damaged',
    },
    { input: 'a blank name', text: editPlayer({ name: ' ' }), expectedReason: 'damaged' },
    { input: 'a long name', text: editPlayer({ name: 'a'.repeat(21) }), expectedReason: 'damaged' },
    { input: 'an id with a slash', text: editPlayer({ id: 'a/b' }), expectedReason: 'damaged' },
    {
      input: 'a sequence number that cannot grow',
      text: editPlayer({ lastSequenceNumber: Number.MAX_SAFE_INTEGER }),
      expectedReason: 'damaged',
    },
  ])('rejects $input as $expectedReason', ({ text, expectedReason }) => {
    expect(getRejectionReason(text)).toBe(expectedReason);
  });

  it('names the invalid field', () => {
    expect(() => parseBackup(editPlayer({ powerUps: null }))).toThrow('players.0.player.powerUps');
  });

  it('throws nothing but a BackupError when any one value is replaced', () => {
    const lines = BACKUP_TEXT.split('\n');
    const property = fc.property(
      fc.nat(lines.length - 1),
      fc.json({ maxDepth: 1 }),
      (index, json) => {
        const line = lines[index].replace(/(?<=: ).*?(?=,?$)/, () => json);
        expect(() => getRejectionReason(lines.with(index, line).join('\n'))).not.toThrow();
      },
    );
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe('assertBackupSize', () => {
  it('accepts 128 MB', () => {
    expect(() => assertBackupSize(128 * MEGABYTE)).not.toThrow();
  });

  it('rejects one byte more', () => {
    expect(() => assertBackupSize(128 * MEGABYTE + 1)).toThrow('tooLarge');
  });
});

describe('generateBackupChunks', () => {
  const backup = parseBackup(BACKUP_TEXT);

  it('writes what parseBackup reads', async () => {
    const chunks = generateBackupChunks(backup.players, new Date(backup.exportedAt));
    expect(parseBackup(await readText(chunks))).toEqual(backup);
  });

  it('throws instead of finishing a file whose UTF-8 bytes exceed the import limit', async () => {
    const progress = { player: { name: '€'.repeat(MEGABYTE) }, histories: {} };
    const chunks = generateBackupChunks(Array(43).fill(progress), new Date(0));
    await expect(readText(chunks)).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});
