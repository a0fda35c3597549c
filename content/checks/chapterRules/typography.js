import { createTextRule } from '../rule.js';
import { findPatternFaults, removeBoldMarkup, removeQuotations } from '../texts.js';

const FORBIDDEN_PATTERNS = [
  { pattern: /\d+( [x*] |[x*])\d+/, advice: 'multiply with ×' },
  { pattern: /[\d□)] [-–] [$\d□(]/, advice: 'subtract with − (U+2212)' },
  { pattern: /(?<![\w□°])-\d+/, advice: 'grade 4 has no negative numbers' },
  { pattern: /\d+ \/ \d+/, advice: 'divide with ÷, or write a fraction without spaces' },
  {
    pattern: /\b(undefined|null|NaN|Infinity)\b|\[object|\$\{/,
    advice: 'fix the interpolated value',
  },
  { pattern: /\d\.\d{6,}/, advice: 'compute with integers to avoid floating-point error' },
  { pattern: /\S* {2,}\S*|^ \S*|\S* $|\w+ [.,](?![\d.])/m, advice: 'remove the extra space' },
  { pattern: /\w+\.\.(?!\.)/, advice: 'remove the second period' },
  { pattern: /"/, advice: 'use curly quotes “ ”' },
  { pattern: /\w*'\w*/, advice: 'use a curly apostrophe ’' },
  { pattern: /\*\*/, advice: 'close the bold markup on the same line' },
];

// A quotation may show a number as a child miswrote it.
const FORBIDDEN_UNQUOTED_PATTERNS = [
  { pattern: /(?<![\d.])[1-9]\d{3,}/, advice: 'add thousands commas with formatNumber' },
  { pattern: /\d+,\d{1,2}(?![\d□?])/, advice: 'put a space after a comma that separates numbers' },
];

export default createTextRule('typography', ({ text }) => {
  const plainText = removeBoldMarkup(text);
  return [
    ...findPatternFaults(plainText, FORBIDDEN_PATTERNS),
    ...findPatternFaults(removeQuotations(plainText), FORBIDDEN_UNQUOTED_PATTERNS),
  ];
});
