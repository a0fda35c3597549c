// Reads a class list that was pasted from a document, a spreadsheet or an email.
import Papa from 'papaparse';
import { getLeastUsedAvatarId, getNameError, MAX_PLAYER_COUNT, normalizeName } from './players.js';

export const MAX_NAME_LIST_LENGTH = 10_000;
const MAX_LINE_COUNT = 200;

const LINE_END_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const QUOTED_CELL_PATTERN = /(?:^|\t)"[^"]*"(?=\t|$)/gm;
// A comma that a space follows belongs to the name, as in "Lee, Sam".
const CSV_DELIMITER_PATTERN = /[,;](?! )/;
// U+F0A7 and U+F0B7 are the bullets that Word copies.
const BULLET_PATTERN = /^[-–—*•◦▪▫■□●○‣⁃·☐☑✓✔➢\uf0a7\uf0b7] ?/;
const LIST_NUMBER_PATTERN = /^[(#]?\d+(?:[.):]+| ?[-–—]| )(?!\d) ?/;
// A row number, an id, a date, a score or an email address.
const DETAIL_CELL_PATTERN = /^[\d\s.,:/%#()-]*$|\w@\w/;
// Matches "Name", "Last name, First name", "No. Name Grade" and "Students", but not "Student 1".
const HEADER_PATTERN =
  /(?:^|[ _]|first|last)names?(?:[ ,:]|$)|^(?:students?:?|first last|last first)$/i;
const SEVERAL_NAMES_PATTERN = /;|,.*,/;

function splitNonBlankLines(text) {
  return text
    .replace(LINE_END_PATTERN, '\n')
    .trim()
    .replace(QUOTED_CELL_PATTERN, (cell) => cell.replaceAll('\n', ' '))
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

// Each line is parsed alone, so that an unmatched quotation mark cannot join it to the next.
function splitCells(line) {
  const csvDelimiter = line.includes('\t') ? undefined : CSV_DELIMITER_PATTERN.exec(line)?.[0];
  const { data, errors } = Papa.parse(line, { delimiter: csvDelimiter ?? '\t' });
  return errors.length > 0 ? [line] : data[0];
}

/** Returns an empty string for a line without a name, such as a bullet alone. */
function extractName(line) {
  const cells = splitCells(line);
  const nameCells = cells.filter((cell) => !DETAIL_CELL_PATTERN.test(cell));
  const text = normalizeName((cells.length > 1 ? nameCells : cells).join(' '));
  return text.replace(BULLET_PATTERN, '').replace(LIST_NUMBER_PATTERN, '');
}

function getEntryError(name, takenNames) {
  if (SEVERAL_NAMES_PATTERN.test(name)) return 'Put one name on each line';
  const nameError = getNameError(name, takenNames);
  if (nameError || takenNames.length < MAX_PLAYER_COUNT) return nameError;
  return `No room: this device holds ${MAX_PLAYER_COUNT} players`;
}

/** The length is checked first, so the cost is bounded for any `text`. */
export function isNameListTooLong(text) {
  return text.length > MAX_NAME_LIST_LENGTH || splitNonBlankLines(text).length > MAX_LINE_COUNT;
}

/**
 * Reads one name per line, skipping column headers.
 * @param {string[]} existingNames The names of all players on the device.
 * @returns {Array<{ line: string, name: string, error: string | null }>} `error` is the message to
 *   show beside a name that cannot be added.
 */
export function parseNameList(text, existingNames) {
  const takenNames = [...existingNames];
  const entries = [];
  for (const line of splitNonBlankLines(text)) {
    const name = extractName(line);
    if (name === '' || HEADER_PATTERN.test(name)) continue;
    const error = getEntryError(name, takenNames);
    if (!error) takenNames.push(name);
    entries.push({ line, name, error });
  }
  return entries;
}

/** Returns a `{ name, avatarId }` for each of `names`, repeating avatars as little as possible. */
export function assignAvatars(names, existingProfiles) {
  const profiles = [];
  for (const name of names) {
    profiles.push({ name, avatarId: getLeastUsedAvatarId([...existingProfiles, ...profiles]) });
  }
  return profiles;
}
