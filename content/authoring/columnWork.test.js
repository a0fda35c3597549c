import { assert, integer, property } from 'fast-check';
import { sumBy } from '../../src/domain/collections.js';
import {
  getAdditionColumns,
  getMultiplicationColumns,
  getSubtractionColumns,
} from './columnWork.js';

const operandArbitrary = integer({ min: 1, max: 1_000_000 });

const assertProperty = (...parameters) => assert(property(...parameters), { seed: 4 });

/** Reads the result as it is written: one digit per column, and the last column in full. */
function readResult(columns) {
  const lastColumn = columns.at(-1);
  const lowerValue = sumBy(
    columns.slice(0, -1),
    ({ total, placeValue }) => (total % 10) * placeValue,
  );
  return lastColumn.total * lastColumn.placeValue + lowerValue;
}

describe('getAdditionColumns', () => {
  it('gives column totals that spell the sum', () => {
    assertProperty(operandArbitrary, operandArbitrary, operandArbitrary, (...addends) => {
      expect(readResult(getAdditionColumns(addends))).toBe(sumBy(addends));
    });
  });
});

describe('getMultiplicationColumns', () => {
  it('gives column totals that spell the product', () => {
    assertProperty(operandArbitrary, integer({ min: 2, max: 9 }), (...factors) => {
      expect(readResult(getMultiplicationColumns(factors))).toBe(factors[0] * factors[1]);
    });
  });
});

describe('getSubtractionColumns', () => {
  it('gives column differences that spell the difference', () => {
    assertProperty(operandArbitrary, operandArbitrary, (subtrahend, difference) => {
      const columns = getSubtractionColumns([subtrahend + difference, subtrahend]);
      const digits = columns.map((column) => column.regroupedCount - column.bottomDigit);
      expect(Number(digits.reverse().join(''))).toBe(difference);
    });
  });
});
