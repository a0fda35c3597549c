import * as fc from 'fast-check';
import { createFileName } from './fileName.js';

describe('createFileName', () => {
  it.each([
    { name: 'Mary Ann', expected: 'Report-Mary-Ann.pdf' },
    { name: 'José 🦊', expected: 'Report-José.pdf' },
    { name: '小明', expected: 'Report-小明.pdf' },
    { name: '<b>&"', expected: 'Report-b.pdf' },
    { name: '../a/b%20#?', expected: 'Report-a-b-20.pdf' },
    { name: '❤️', expected: 'Report.pdf' },
  ])('returns $expected for the name $name', ({ name, expected }) => {
    expect(createFileName(['Report', name], 'pdf')).toBe(expected);
  });

  it('returns one visible path segment of at most 255 bytes for any text', () => {
    const property = fc.property(
      fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
      (text) => {
        const fileName = createFileName([text], 'json');
        expect(fileName).toMatch(/^[^\s./\\:*?"<>|%#]+\.json$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    );
    fc.assert(property, { seed: 1, examples: [['']] });
  });
});
