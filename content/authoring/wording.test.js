import {
  addArticle,
  capitalizeText,
  formatList,
  formatOrdinal,
  formatSum,
  formatText,
} from './wording.js';

describe('wording', () => {
  it('adds commas to interpolated numbers but not to strings', () => {
    expect(formatText`${12_500}\n${'1000'}`).toBe('12,500\n1000');
  });

  it('capitalizes only the first letter', () => {
    expect(capitalizeText('her dog Max')).toBe('Her dog Max');
  });

  it.each([
    { phrase: 'acute angle', expected: 'an acute angle' },
    { phrase: 'hour', expected: 'an hour' },
    { phrase: 'unit', expected: 'a unit' },
    { phrase: '11-inch ribbon', expected: 'an 11-inch ribbon' },
    { phrase: '$8 ticket', expected: 'an $8 ticket' },
    { phrase: 110, expected: 'a 110' },
    { phrase: 18_000, expected: 'an 18,000' },
  ])('gives "$expected" for $phrase', ({ phrase, expected }) => {
    expect(addArticle(phrase)).toBe(expected);
  });

  it.each([
    { items: [2], expected: '2' },
    { items: [2, 3], conjunction: 'or', expected: '2 or 3' },
    { items: [2, 3, 5000], expected: '2, 3, and 5,000' },
  ])('lists $items as "$expected"', ({ items, conjunction, expected }) => {
    expect(formatList(items, conjunction)).toBe(expected);
  });

  it('joins addends with plus signs', () => {
    expect(formatSum([4000, '1/2'])).toBe('4,000 + 1/2');
  });
});

describe('formatOrdinal', () => {
  it.each([
    { position: 1, expectedText: '1st' },
    { position: 12, expectedText: '12th' },
    { position: 22, expectedText: '22nd' },
    { position: 23, expectedText: '23rd' },
  ])('formats $position as $expectedText', ({ position, expectedText }) => {
    expect(formatOrdinal(position)).toBe(expectedText);
  });
});
