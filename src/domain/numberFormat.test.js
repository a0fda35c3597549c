import {
  formatCount,
  formatDenominatorWords,
  formatNumber,
  formatNumberWords,
} from './numberFormat.js';

it.each([
  { value: 999, expected: '999' },
  { value: 1000000, expected: '1,000,000' },
  { value: 4200.1255, expected: '4,200.1255' },
])('formatNumber gives $expected', ({ value, expected }) => {
  expect(formatNumber(value)).toBe(expected);
});

it.each([
  { count: 0, nouns: ['day'], expected: '0 days' },
  { count: 1, nouns: ['box', 'boxes'], expected: '1 box' },
  { count: 3000, nouns: ['box', 'boxes'], expected: '3,000 boxes' },
])('formatCount gives $expected', ({ count, nouns, expected }) => {
  expect(formatCount(count, ...nouns)).toBe(expected);
});

it.each([
  { value: 0, expected: 'zero' },
  { value: 19, expected: 'nineteen' },
  { value: 80, expected: 'eighty' },
  { value: 307, expected: 'three hundred seven' },
  { value: 512043, expected: 'five hundred twelve thousand, forty-three' },
  { value: 1000000, expected: 'one million' },
])('formatNumberWords spells $value', ({ value, expected }) => {
  expect(formatNumberWords(value)).toBe(expected);
});

it.each([
  { denominator: 1, partCount: 3, expected: 'wholes' },
  { denominator: 2, partCount: 1, expected: 'half' },
  { denominator: 8, partCount: 0, expected: 'eighths' },
  { denominator: 20, partCount: 1, expected: 'twentieth' },
  { denominator: 25, partCount: 2, expected: 'twenty-fifths' },
  { denominator: 100, partCount: 9, expected: 'hundredths' },
])('formatDenominatorWords gives $expected', ({ denominator, partCount, expected }) => {
  expect(formatDenominatorWords(denominator, partCount)).toBe(expected);
});
