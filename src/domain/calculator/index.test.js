import * as fc from 'fast-check';
import {
  applyCalculatorKey,
  createCalculatorState,
  getDisplayText,
  getExpressionText,
  isMemoryInUse,
  MAX_TOKEN_COUNT,
} from './index.js';

const ALL_KEYS = [
  ...'0123456789.+-*/()%=C',
  ...['sqrt', 'square', 'pi', 'backspace', 'M+', 'M-', 'MR', 'MC'],
];
const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

/** @param {string} keys Separated by spaces. A number stands for its characters. */
function pressKeys(keys) {
  return keys
    .split(' ')
    .flatMap((word) => (ALL_KEYS.includes(word) ? [word] : [...word]))
    .reduce(applyCalculatorKey, createCalculatorState());
}

function expectDisplayText({ keys, expected }) {
  expect(getDisplayText(pressKeys(keys))).toBe(expected);
}

describe('evaluation', () => {
  it.each([
    { rule: 'multiplies before it adds', keys: '7 + 6 * 5 =', expected: '37' },
    { rule: 'subtracts from left to right', keys: '20 - 8 - 3 =', expected: '9' },
    { rule: 'divides from left to right', keys: '48 / 4 / 2 =', expected: '6' },
    { rule: 'evaluates parentheses first', keys: '( 7 + 6 ) * 5 =', expected: '65' },
    { rule: 'closes open parentheses', keys: '3 * ( 10 - ( 2 + 1 =', expected: '21' },
    { rule: 'leaves no residue from decimals', keys: '0.3 - 0.2 - 0.1 =', expected: '0' },
    { rule: 'leaves no residue from a quotient', keys: '1 / 3 * 3 - 1 =', expected: '0' },
    { rule: 'leaves no residue from a root', keys: 'sqrt 7 * sqrt 7 - 7 =', expected: '0' },
    { rule: 'keeps a small real difference', keys: '1.00000000000001 - 1 =', expected: '1e-14' },
    { rule: 'applies √ to the next operand only', keys: 'sqrt 16 + 9 =', expected: '13' },
    { rule: 'applies x² to the last operand only', keys: '3 * 4 square =', expected: '48' },
    { rule: 'squares before it negates', keys: '- 5 square =', expected: '-25' },
    { rule: 'multiplies by adjacent parentheses', keys: '7 ( 8 ) =', expected: '56' },
    { rule: 'multiplies by an adjacent π', keys: '3 pi =', expected: '9.424777961' },
    { rule: 'gives an implied × the precedence of ×', keys: '12 / 3 ( 2 ) =', expected: '8' },
    { rule: 'adds a percentage of the sum', keys: '80 + 25 % =', expected: '100' },
    { rule: 'subtracts a percentage of the sum', keys: '70 + 10 - 25 % =', expected: '60' },
    { rule: 'takes a lone percentage as hundredths', keys: '35 % =', expected: '0.35' },
    { rule: 'takes % inside a term as hundredths', keys: '80 + 25 % * 4 =', expected: '81' },
  ])('$rule', expectDisplayText);
});

describe('errors', () => {
  it.each([
    { cause: 'division by zero', keys: '8 / 0 =' },
    { cause: 'division by zero inside a divisor', keys: '8 / ( 2 / 0 ) =' },
    { cause: 'the root of a negative number', keys: 'sqrt - 4 =' },
    { cause: 'a missing operand', keys: '8 * =' },
    { cause: 'empty parentheses', keys: '( ) =' },
    { cause: 'overflow', keys: `99 ${'square '.repeat(10)}=` },
  ])('shows Error for $cause', ({ keys }) => {
    expectDisplayText({ keys, expected: 'Error' });
  });

  it.each([
    { rule: 'C clears an error', keys: '8 / 0 = C', expected: '0' },
    { rule: 'a digit replaces an error', keys: '8 / 0 = 5', expected: '5' },
    { rule: 'an operator does not continue from an error', keys: '8 / 0 = +', expected: 'Error' },
    { rule: 'backspace reopens the expression', keys: '8 * = backspace 2 =', expected: '16' },
  ])('$rule', expectDisplayText);
});

describe('entry', () => {
  it.each([
    { rule: 'shows the number being typed', keys: '4 + 2.50', expected: '2.50' },
    { rule: 'drops leading zeros', keys: '007', expected: '7' },
    { rule: 'puts a zero before a leading decimal point', keys: '.5', expected: '0.5' },
    { rule: 'ignores a second decimal point', keys: '3.1.4', expected: '3.14' },
    { rule: 'accepts a trailing decimal point', keys: '3. + 1 =', expected: '4' },
    { rule: 'replaces an operator with the next', keys: '9 + * 2 =', expected: '18' },
    { rule: 'negates with a minus after ×', keys: '9 * - 2 =', expected: '-18' },
    { rule: 'negates with a minus after ÷', keys: '9 / - 2 =', expected: '-4.5' },
    { rule: 'replaces an operator together with its minus', keys: '9 * - + 2 =', expected: '11' },
    { rule: 'starts from 0 when an operator comes first', keys: '* 6 =', expected: '0' },
    { rule: 'ignores an unmatched closing parenthesis', keys: '6 ) + 1 =', expected: '7' },
    { rule: 'deletes one digit', keys: '789 backspace', expected: '78' },
    { rule: 'deletes an operator', keys: '7 + backspace 8 =', expected: '78' },
    { rule: 'limits a number to 16 characters', keys: '7'.repeat(20), expected: '7'.repeat(16) },
  ])('$rule', expectDisplayText);

  it('ignores tokens beyond MAX_TOKEN_COUNT', () => {
    const state = pressKeys('('.repeat(MAX_TOKEN_COUNT + 5));
    expect(getExpressionText(state)).toBe('('.repeat(MAX_TOKEN_COUNT));
  });

  it('throws for an unknown key', () => {
    expect(() => applyCalculatorKey(createCalculatorState(), 'sin')).toThrow('received sin');
  });
});

describe('after =', () => {
  it.each([
    { rule: 'an operator uses the unrounded result', keys: '2 / 3 = * 3 - 2 =', expected: '0' },
    { rule: 'a digit starts a new expression', keys: '6 * 7 = 3 + 1 =', expected: '4' },
    { rule: 'a second = is ignored', keys: '6 * 7 = =', expected: '42' },
    { rule: '√ applies to the result', keys: '40 + 9 = sqrt', expected: '7' },
    { rule: '√ and a number start a new root', keys: '40 + 9 = sqrt 25 =', expected: '5' },
    { rule: '√ and ( start a new root', keys: '40 + 9 = sqrt ( 1 + 3 =', expected: '2' },
    { rule: 'x² applies to the signed result', keys: '2 - 6 = square', expected: '16' },
  ])('$rule', expectDisplayText);
});

describe('memory', () => {
  it.each([
    { rule: 'M+ evaluates first', keys: '6 * 7 M+', expected: '42' },
    { rule: 'M+ accumulates', keys: '6 M+ 7 M+ MR', expected: '13' },
    { rule: 'M− evaluates and subtracts', keys: '50 M+ 6 * 7 M- MR', expected: '8' },
    { rule: 'C keeps the memory', keys: '6 M+ C MR', expected: '6' },
    { rule: 'MC clears the memory', keys: '6 M+ MC MR', expected: '0' },
    { rule: 'MR supplies an operand', keys: '6 M+ 30 / MR =', expected: '5' },
    { rule: 'MR replaces the number being typed', keys: '6 M+ 30 MR =', expected: '6' },
    { rule: 'an error leaves the memory unchanged', keys: '6 M+ 1 / 0 M+ MR', expected: '6' },
  ])('$rule', expectDisplayText);

  it.each([
    { keys: '6', expected: false },
    { keys: '6 M+ C', expected: true },
    { keys: '6 M+ MC', expected: false },
  ])('isMemoryInUse is $expected after $keys', ({ keys, expected }) => {
    expect(isMemoryInUse(pressKeys(keys))).toBe(expected);
  });
});

describe('result format', () => {
  it.each([
    { rule: 'has 10 significant digits', keys: '50 / 7 =', expected: '7.142857143' },
    { rule: 'rounds half up', keys: '4.0000000025 =', expected: '4.000000003' },
    { rule: 'has no trailing zeros', keys: '1.25 * 2.0 =', expected: '2.5' },
    { rule: 'never shows -0', keys: '0 * - 4 =', expected: '0' },
    { rule: 'is plain below 1e10', keys: '99999 * 100000 =', expected: '9999900000' },
    { rule: 'has an exponent from 1e10', keys: '100000 square =', expected: '1e+10' },
    { rule: 'is plain from 1e-9', keys: '0.001 / 1000000 =', expected: '0.000000001' },
    { rule: 'has an exponent below 1e-9', keys: '0.0009 / 1000000 =', expected: '9e-10' },
  ])('$rule', expectDisplayText);
});

describe('getExpressionText', () => {
  it.each([
    { keys: '5 C', expected: '' },
    { keys: '1200 / ( 3 -', expected: '1,200 ÷ (3 −' },
    { keys: '2 ( sqrt 9 + pi square =', expected: '2 × (√9 + π²) =' },
    { keys: '2 - 6 = square', expected: '(-4)² =' },
  ])('gives "$expected" after $keys', ({ keys, expected }) => {
    expect(getExpressionText(pressKeys(keys))).toBe(expected);
  });
});

it('never throws or shows NaN, Infinity or undefined for any key sequence', () => {
  const keySequences = fc.array(fc.constantFrom(...ALL_KEYS), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(keySequences, (keys) => {
      let state = createCalculatorState();
      const texts = keys.flatMap((key) => {
        state = applyCalculatorKey(state, key);
        return [getExpressionText(state), getDisplayText(state)];
      });
      expect(texts.join('\n')).not.toMatch(/NaN|Infinity|undefined/);
    }),
    PROPERTY_OPTIONS,
  );
});
