import * as fc from 'fast-check';
import { createRange } from './collections.js';
import { assignAvatars, isNameListTooLong, parseNameList } from './nameList.js';
import { getNameError } from './players.js';

const getNames = (text) => parseNameList(text, []).map((entry) => entry.name);
const getErrors = (text, existingNames) =>
  parseNameList(text, existingNames).map((entry) => entry.error);

describe('parseNameList', () => {
  it.each([
    { form: 'blank lines', text: '\n Ava Lee \n\n\t\nBen\n' },
    { form: 'CRLF line ends', text: 'Ava Lee\r\nBen\r\n' },
    { form: 'CR line ends', text: 'Ava Lee\rBen' },
    { form: 'Unicode line separators', text: 'Ava Lee\u2028Ben' },
    { form: 'a byte-order mark', text: '\ufeff"Ava Lee"\nBen' },
    { form: 'numbers with periods', text: '1. Ava Lee\n2.Ben\n3.' },
    { form: 'numbers with parentheses', text: '1) Ava Lee\n(2) Ben' },
    { form: 'numbers with a dash or a hash', text: '1 - Ava Lee\n#2 Ben' },
    { form: 'bullets', text: '• Ava Lee\n- Ben\n*' },
    { form: 'Word bullets', text: '\uf0b7\tAva Lee\n\uf0b7\tBen' },
    { form: 'spreadsheet columns', text: '1\tAva\tLee\n2\tBen\t' },
    { form: 'id and email columns', text: 'Ava Lee\t10482\nBen\tben@example.com' },
    { form: 'a quoted cell with a line break', text: '"Ava\r\nLee"\r\n"Ben"' },
    { form: 'CSV', text: '1,"Ava","Lee"\n2;Ben;' },
    { form: 'a header row', text: 'No.\tStudent name\tGrade\n1\tAva Lee\t4\n2\tBen\t4' },
  ])('ignores $form', ({ text }) => {
    expect(getNames(text)).toEqual(['Ava Lee', 'Ben']);
  });

  it.each([
    'José 🦊',
    '小明',
    '<b>&"',
    '=1+1',
    'Lee, Sam',
    '"AJ" Kim',
    '"Ava',
    'Student 1',
    '12',
    'Kaname',
  ])('keeps %s and the line after it', (name) => {
    expect(getNames(`${name}\nBen`)).toEqual([name, 'Ben']);
  });

  it.each([
    { line: ' sam ', expectedError: 'Name already used' },
    { line: 'AVA', expectedError: 'Name already used' },
    { line: 'x'.repeat(21), expectedError: 'Use 20 characters or fewer' },
    { line: 'Kai, Mei, Zoe', expectedError: 'Put one name on each line' },
  ])('refuses only the line "$line"', ({ line, expectedError }) => {
    expect(getErrors(`Ava\n${line}\nBen`, ['Sam'])).toEqual([null, expectedError, null]);
  });

  it('counts only accepted names toward the player limit', () => {
    const existingNames = createRange(49).map((index) => `Player ${index}`);

    expect(getErrors('Player 0\nAva\nBen', existingNames)).toEqual([
      'Name already used',
      null,
      'No room: this device holds 50 players',
    ]);
  });

  it('accepts only valid, distinct names from any text', () => {
    const unit = fc.constantFrom(...'aAb1.",;-• \t\r\n\ufeff\u200d🦊');
    const property = fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), (text) => {
      const names = parseNameList(text, []).flatMap(({ name, error }) => (error ? [] : name));

      expect(names.filter((name, index) => getNameError(name, names.slice(0, index)))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('isNameListTooLong', () => {
  it.each([
    { size: '10,000 characters', text: 'x'.repeat(10_000), expected: false },
    { size: '10,001 characters', text: 'x'.repeat(10_001), expected: true },
    { size: '200 lines between blank ones', text: 'Ava\n\n'.repeat(200), expected: false },
    { size: '201 lines', text: 'Ava\n'.repeat(201), expected: true },
  ])('returns $expected for $size', ({ text, expected }) => {
    expect(isNameListTooLong(text)).toBe(expected);
  });
});

describe('assignAvatars', () => {
  it('gives each name an unused avatar', () => {
    expect(assignAvatars(['Ava', 'Ben'], [{ avatarId: 'fox' }])).toEqual([
      { name: 'Ava', avatarId: 'frog' },
      { name: 'Ben', avatarId: 'bear' },
    ]);
  });
});
