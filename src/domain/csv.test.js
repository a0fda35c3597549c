import * as fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsv } from './csv.js';

function roundTripCell(value) {
  const csv = formatCsv({ fields: ['id', 'value'], rows: [[1, value]] });
  return Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data[0].value;
}

describe('formatCsv', () => {
  it('writes a byte order mark, the headings and CRLF-separated rows', () => {
    const csv = formatCsv({ fields: ['name', 'score'], rows: [['José', 7]] });
    expect(csv).toBe('\ufeffname,score\r\nJosé,7');
  });

  it('orders the values of an object row by fields', () => {
    const csv = formatCsv({ fields: ['name', 'score'], rows: [{ score: null, name: 'Sam' }] });
    expect(csv).toBe('\ufeffname,score\r\nSam,');
  });

  it('writes only the headings when rows is empty', () => {
    expect(formatCsv({ fields: ['name', 'score'], rows: [] }).trim()).toBe('name,score');
  });

  it.each([
    { text: '=1+1' },
    { text: '+1+1' },
    { text: '-1+1' },
    { text: '@SUM(A1)' },
    { text: '\tSUM(A1)' },
    { text: ' =1+1' },
    { text: '＝1+1' },
    { text: '=1+1\nsecond line' },
  ])('prefixes the formula $text with an apostrophe', ({ text }) => {
    expect(roundTripCell(text)).toBe(`'${text}`);
  });

  it('leaves a negative number numeric', () => {
    expect(roundTripCell(-3)).toBe('-3');
  });

  it('preserves text with quotes, commas and line breaks', () => {
    const suffixes = fc.string({
      unit: fc.constantFrom('"', ',', '\r', '\n', ' ', '=', '語', '🍀'),
    });
    fc.assert(
      fc.property(suffixes, (suffix) => {
        expect(roundTripCell(`text${suffix}`)).toBe(`text${suffix}`);
      }),
      { seed: 1 },
    );
  });
});
