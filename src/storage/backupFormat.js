// Reads and writes backup files. docs/storage.md describes the format.
import { z } from 'zod/v3';
import { getNameError, MAX_PLAYER_COUNT, normalizeName } from '../domain/players.js';
import {
  attemptSchema,
  chapterHistorySchema,
  idSchema,
  playerSchema,
  timestampSchema,
} from './schemas.js';

const FORMAT_NAME = 'fourleaf-math-backup';
const BACKUP_VERSION = 1;
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;
const FILE_SUFFIX = '\n]}\n';

export const MAX_BACKUP_MEGABYTES = 128;
const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 2 ** 20;

// An attempt omits these values. With them, 50 full histories would not fit in the size limit.
const ATTEMPT_DEFAULTS = {
  quizMode: 'practice',
  clued: false,
  powerUpUsed: 'none',
  calculatorUsed: false,
  misconceptionId: null,
};

export class BackupError extends Error {
  /** @param {'tooLarge' | 'truncated' | 'foreign' | 'newerVersion' | 'damaged'} reason */
  constructor(reason, detail, options) {
    super(`backup rejected with reason "${reason}": ${detail}`, options);
    this.name = 'BackupError';
    this.reason = reason;
  }
}

// Later answers count up from an imported number, which must leave them safe integers.
const sequenceNumberSchema = attemptSchema.shape.sequenceNumber.max(2 ** 52);

const backupAttemptSchema = attemptSchema
  .extend({
    ...Object.fromEntries(
      Object.entries(ATTEMPT_DEFAULTS).map(([field, value]) => [
        field,
        attemptSchema.shape[field].default(value),
      ]),
    ),
    sequenceNumber: sequenceNumberSchema.optional(),
  })
  .transform((attempt) => ({ sequenceNumber: Date.parse(attempt.answeredAt), ...attempt }));

const progressSchema = z.object({
  player: playerSchema.extend({
    name: z
      .string()
      .transform(normalizeName)
      .refine((name) => getNameError(name, []) === null),
    lastSequenceNumber: sequenceNumberSchema,
  }),
  histories: z.record(
    idSchema,
    chapterHistorySchema.extend({ attempts: z.array(backupAttemptSchema) }),
  ),
});

const envelopeSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  players: z
    .array(z.object({ player: z.object({ id: idSchema }).passthrough() }).passthrough())
    .min(1)
    .max(MAX_PLAYER_COUNT)
    .refine(
      (entries) => new Set(entries.map(({ player }) => player.id)).size === entries.length,
      'Player ids must be distinct',
    ),
});

function validateValue(schema, value, path = []) {
  const { success, data, error } = schema.safeParse(value, { path });
  if (success) return data;
  const [issue] = error.issues;
  throw new BackupError('damaged', `${issue.path.join('.')}: ${issue.message}`);
}

function parseJson(text) {
  // trim also removes a byte-order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (cause) {
    const isBackup = FILE_PREFIX.startsWith(json) || json.includes(FORMAT_NAME);
    throw new BackupError(isBackup ? 'truncated' : 'foreign', 'text is not JSON', { cause });
  }
}

/** @throws {BackupError} When `byteCount` is over the limit that export and import share. */
export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(
      'tooLarge',
      `byteCount must be at most ${MAX_BACKUP_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

/** The first step of `parseBackup`. Each of the result's `players` needs `parseBackupPlayer`. */
export function parseBackupEnvelope(text) {
  assertBackupSize(text.length);
  const value = parseJson(text);
  if (value?.format !== FORMAT_NAME) {
    throw new BackupError('foreign', `format must be "${FORMAT_NAME}"`);
  }
  if (Number.isInteger(value.formatVersion) && value.formatVersion > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `formatVersion must be at most ${BACKUP_VERSION}, received ${value.formatVersion}`,
    );
  }
  return validateValue(envelopeSchema, value);
}

/** Validates one player, so that a caller can update the screen between players. */
export function parseBackupPlayer(entry, index) {
  return validateValue(progressSchema, entry, ['players', index]);
}

/**
 * @returns {{ format, formatVersion, exportedAt, players: Array<{ player, histories }> }}
 * @throws {BackupError} When `text` is not a backup that this release can import.
 */
export function parseBackup(text) {
  const envelope = parseBackupEnvelope(text);
  return { ...envelope, players: envelope.players.map(parseBackupPlayer) };
}

function omitDefaults(attempt) {
  const defaults = { ...ATTEMPT_DEFAULTS, sequenceNumber: Date.parse(attempt.answeredAt) };
  return Object.fromEntries(
    Object.entries(attempt).filter(([field, value]) => value !== defaults[field]),
  );
}

function serializeProgress({ player, histories }) {
  const historyEntries = Object.entries(histories).map(([chapterId, history]) => [
    chapterId,
    { ...history, attempts: history.attempts.map(omitDefaults) },
  ]);
  return JSON.stringify({ player, histories: Object.fromEntries(historyEntries) });
}

/**
 * Yields the text of a backup file, one player to a line.
 * @param {AsyncIterable<{ player, histories }> | Iterable} progresses At least one.
 * @throws {BackupError} When the file would be too large to import.
 */
export async function* generateBackupChunks(progresses, now) {
  const header = `${FILE_PREFIX},"formatVersion":${BACKUP_VERSION},"exportedAt":"${now.toISOString()}","players":[`;
  let byteCount = header.length + FILE_SUFFIX.length;
  let separator = '\n';
  yield header;
  for await (const progress of progresses) {
    const chunk = separator + serializeProgress(progress);
    byteCount += new TextEncoder().encode(chunk).length;
    assertBackupSize(byteCount);
    yield chunk;
    separator = ',\n';
  }
  yield FILE_SUFFIX;
}
