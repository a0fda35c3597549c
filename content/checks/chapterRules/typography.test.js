import { getTextMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import rule from './typography.js';

describe('typography', () => {
  it.each([
    '**3** × 4 − 2 = 10',
    'A 2-digit number, 1,000,000 and 0.25.',
    '4,5□2 > 4,561',
    'Count 5, 10, 15, ...',
    'She wrote “30045”.',
    '3 + 4 = ?',
  ])('accepts "%s"', (text) => {
    expect(getTextMessages(rule, text)).toEqual([]);
  });

  it.each([
    { text: '3 x 4', expected: '×' },
    { text: '7 - 4', expected: '−' },
    { text: 'It is -3.', expected: 'negative' },
    { text: '8 / 4', expected: '÷' },
    { text: 'It has 1250 seats.', expected: 'thousands commas' },
    { text: 'Add 3,4 and 5.', expected: 'space after a comma' },
    { text: 'Add undefined apples.', expected: 'interpolated' },
    { text: 'It is NaN.', expected: 'interpolated' },
    { text: '0.30000000000000004', expected: 'floating-point' },
    { text: 'A **factor.', expected: 'bold markup' },
    { text: 'Add  them.', expected: 'extra space' },
    { text: 'It ends at 3 p.m..', expected: 'second period' },
    { text: "Count Mei's coins.", expected: 'curly apostrophe' },
    { text: 'Say "ten".', expected: 'curly quotes' },
  ])('rejects "$text"', ({ text, expected }) => {
    expect(getTextMessages(rule, text)).toEqual(matchMessage(expected));
  });
});
