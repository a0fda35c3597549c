import * as fc from 'fast-check';
import { formatNumber } from '../../../src/domain/numberFormat.js';
import { evaluateStatements } from './statements.js';

function getVerdicts(text) {
  return evaluateStatements(text).map((statement) => statement.isTrue);
}

describe('evaluateStatements', () => {
  it.each([
    '2 + 3 × 4 = 14',
    '(2 + 3) × 4 = 20',
    '20 − 5 − 3 = 12',
    '24 ÷ 4 ÷ 2 = 3',
    '0.1 + 0.2 = 0.3',
    '2 3/4 + 1/4 = 2 4/4 = 3',
    'So **1,200 + 34 = 1,234** fans came.',
    'Add (3 + 4 = 7) first.',
    '3 + 4 = 7, 7 + 1 = 8 and 8 + 1 = 9.',
    '1/4 < 1/2 < 0.75',
    '3 + 4 ≠ 8',
    '38 ÷ 5 = 7 R 3',
    '$3.45 = 345¢',
    '$5.00 − $1.25 = $3.75',
    '2 dollars and 5 cents = 205 cents',
    '1 dime = 1/10 of a dollar',
    '180° − 45° = 135°',
    '1/4 of 360° = 90°',
    '3 ft = 36 in',
    '3 ft = 3 × 12 = 36 inches',
    '2 ft + 3 ft = 5 in all.',
    '2 hr 5 min = 120 + 5 = 125 min',
    '1 kg > 900 g',
    '5 ft × 4 ft = 20 square feet',
    '4 tens = 40',
    '34 = 3 tens and 4 ones',
    '8 + 5 = 13 tens',
    '4 tens × 3 tens = 12 hundreds',
    '10 ten thousands = 1 hundred thousand',
    '4 hundreds, 3 tens and 2 ones = 432',
    '3 eighths + 2 eighths = 5/8',
    '8/8 = 1 whole',
  ])('finds "%s" true', (text) => {
    expect(new Set(getVerdicts(text))).toEqual(new Set([true]));
  });

  it.each([
    '2 + 3 × 4 = 20',
    '3 + 4 = 7 + 1 = 8',
    'She has 3 × 4 = 14 apples.',
    '3/10 + 4/10 = 7/20 of the trail.',
    '1/3 = 0.33',
    '1/2 = 3/8 and 3/4 = 6/8.',
    'The 5 in 4,500 is 5 × 100 = 50.',
    'So 0.5 < 0.45.',
    '1/2 ≠ 2/4',
    '4 ÷ 0 = 0',
    '38 ÷ 5 = 7',
    '38 ÷ 5 = 7 R 2',
    '38 ÷ 5 = 6 R 8',
    '$3.05 = 350¢',
    '3 ft = 30 in',
    '3 ft = 3 in',
    '3 ft + 4 in = 7 in',
    '2 hr 5 min = 205 min',
    '4 tens = 400',
    '1/4 of 360° = 80°',
    '3 + 4 = 7 and 7 + 1 = 9.',
  ])('finds "%s" false', (text) => {
    expect(getVerdicts(text)).toContain(false);
  });

  it.each([
    'Sam wrote “3 + 4 = 8”.',
    '□ + 4 = 7',
    '7 = 4 + □',
    '34 = 3 tens and □ ones',
    '38 ÷ 5 = 7 R □',
    'n + 3 = 10',
    '(n + 3) × 2 = 10',
    '3/4 = □/8',
    '3/4 = 6/□',
    '11/4 = 2 □/4',
    '4□2 < 45',
    'Is 3/8 > 1/2?',
    '2:45 + 15 min = 3:00',
    '1 star = 5 votes',
    'Step 3 = 12 tiles',
    '3 groups of 4 = 12',
    '12 = 3 groups of 4',
    'Half of 1 hr = 30 min',
    '90° = 1/4 turn',
    '3 tenths = 30 cents',
    '48 × 5 ≈ 250',
  ])('omits "%s"', (text) => {
    expect(getVerdicts(text)).toEqual([]);
  });

  it('accepts a result exactly when it equals integer arithmetic', () => {
    const operand = fc.integer({ min: 1, max: 9999 });
    const property = fc.property(
      operand,
      operand,
      operand,
      fc.integer({ min: -1, max: 1 }),
      (addend, multiplier, multiplicand, offset) => {
        const result = addend + multiplier * multiplicand + offset;
        const expression = `${formatNumber(addend)} + ${formatNumber(multiplier)} × ${formatNumber(multiplicand)}`;
        expect(getVerdicts(`${expression} = ${formatNumber(result)}.`)).toEqual([offset === 0]);
      },
    );
    fc.assert(property, { seed: 4 });
  });
});
