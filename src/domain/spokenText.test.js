import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/support/domainBuilders.js';
import { getSpokenText } from './spokenText.js';

const CASES_BY_TOPIC = {
  fractions: [
    { text: '5/6', expected: 'five sixths' },
    { text: '4 1/2', expected: 'four and one half' },
    { text: '3/2', expected: 'three halves' },
    { text: '1/100', expected: 'one hundredth' },
    { text: '7/200', expected: 'seven over two hundred' },
    { text: '□/12', expected: 'blank twelfths' },
    { text: '?/12', expected: 'blank twelfths' },
    { text: '5/□', expected: 'five over blank' },
    { text: '5/0', expected: 'five over zero' },
  ],
  symbols: [
    { text: '7 × □ = 56', expected: '7 times blank equals 56' },
    { text: '9 - 2 < 8', expected: '9 minus 2 is less than 8' },
    { text: '23 ÷ 5 = 4 R 3', expected: '23 divided by 5 equals 4 remainder 3' },
    { text: '4 R3', expected: '4 remainder 3' },
    { text: '2 × (5 + 3)', expected: '2 times open parenthesis, 5 plus 3, close parenthesis' },
    { text: 'Use the symbol >.', expected: 'Use the greater-than symbol.' },
    { text: 'Write < or >.', expected: 'Write the less-than symbol or the greater-than symbol.' },
    { text: '4□,512', expected: '4 blank 5 1 2' },
    { text: '0.□5', expected: '0 point blank 5' },
    { text: 'Feet: ?. Why?', expected: 'Feet: question mark. Why?' },
    { text: 'Name **ray** PQ.', expected: 'Name ray P Q.' },
    { text: 'Sam said .5', expected: 'Sam said .5' },
  ],
  units: [
    { text: '1 ft = 12 in', expected: '1 foot equals 12 inches' },
    { text: '2,001 m', expected: '2,001 meters' },
    { text: '30 sq ft', expected: '30 square feet' },
    { text: '□ mL', expected: 'blank milliliters' },
    { text: '9 in long', expected: '9 inches long' },
    { text: '9 in all', expected: '9 in all' },
    { text: 'Which place is the 9 in?', expected: 'Which place is the 9 in?' },
    { text: 'It is 65°.', expected: 'It is 65 degrees.' },
    { text: 'a 65° angle', expected: 'a 65 degree angle' },
    { text: 'n°', expected: 'n degrees' },
    { text: '3/8 in', expected: 'three eighths of an inch' },
    { text: '3/8 miles', expected: 'three eighths of a mile' },
    { text: '1 3/8 mi', expected: 'one and three eighths miles' },
    { text: 'a 1/3 cup scoop', expected: 'a one third cup scoop' },
    { text: '1 kilogram (kg)', expected: '1 kilogram (written K G)' },
    { text: 'Mass (kg)', expected: 'Mass (kilograms)' },
  ],
  money: [
    { text: '$1.01', expected: '1 dollar and 1 cent' },
    { text: '$0.60', expected: '60 cents' },
    { text: '$2,400.00', expected: '2,400 dollars' },
    { text: '85¢', expected: '85 cents' },
    { text: 'a $20 bill', expected: 'a 20 dollar bill' },
    { text: `$${'9'.repeat(22)}`, expected: `${'9'.repeat(22)} dollars` },
  ],
  times: [
    { text: '6:00', expected: 'six o’clock' },
    { text: '6:05', expected: 'six oh five' },
    {
      text: '8:15 a.m. to 1:40 p.m. How long?',
      expected: 'eight fifteen A M to one forty P M. How long?',
    },
  ],
};

describe.each(Object.entries(CASES_BY_TOPIC))('%s', (_topic, cases) => {
  it.each(cases)('reads "$text" as "$expected"', ({ text, expected }) => {
    expect(getSpokenText(text)).toBe(expected);
  });
});

it('leaves no math symbol and no undefined value in any text', () => {
  const unit = fc.constantFrom(...'019/ □?$.,:()+−×=<°¢%', ' in', ' cm', '9999999999');
  const property = fc.property(fc.string({ unit }), (text) => {
    expect(getSpokenText(text)).not.toMatch(/undefined|NaN|[□$+−×=<°¢%]/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
