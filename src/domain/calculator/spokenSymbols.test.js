import { formatSpokenSymbols } from './spokenSymbols.js';

it.each([
  { text: '8 × -2 − 1 =', expected: '8 times negative 2 minus 1 equals' },
  { text: '√9 + π² ÷ 5%', expected: 'square root of 9 plus pi squared divided by 5 percent' },
  { text: '(3)', expected: 'open parenthesis 3 close parenthesis' },
  { text: '1.5e+12', expected: '1.5 times ten to the power of 12' },
  { text: '1e-10', expected: '1 times ten to the power of negative 10' },
  { text: 'Error', expected: 'Error' },
])('reads "$text" as "$expected"', ({ text, expected }) => {
  expect(formatSpokenSymbols(text)).toBe(expected);
});
