import { sumBy } from '../../../src/domain/collections.js';
import { getColumnDigits, joinColumnDigits, joinColumnsWithoutCarries } from './columnDigits.js';

/** Returns top digit minus bottom digit for each column, ones first. */
function getColumnDifferences(minuend, subtrahend) {
  const bottomDigits = getColumnDigits(subtrahend);
  return getColumnDigits(minuend).map((digit, index) => digit - (bottomDigits[index] ?? 0));
}

/** Adds two or more `addends` and drops every carry. */
export function applyAdditionCarryOmitted(addends) {
  const columnSums = getColumnDigits(Math.max(...addends)).map((_, columnIndex) =>
    sumBy(addends, (addend) => getColumnDigits(addend)[columnIndex] ?? 0),
  );
  const response = joinColumnsWithoutCarries(columnSums);
  return { response, misconceptionId: 'addition-carry-omitted' };
}

/** Pads the shorter `addends` with zeros on the right. */
export function applyOperandsLeftAligned(addends) {
  const digitCount = String(Math.max(...addends)).length;
  const response = sumBy(addends, (addend) => Number(String(addend).padEnd(digitCount, '0')));
  return { response, misconceptionId: 'operands-left-aligned' };
}

/** Takes the smaller digit from the larger digit in every column. */
export function applySmallerFromLarger(minuend, subtrahend) {
  const digits = getColumnDifferences(minuend, subtrahend).map(Math.abs);
  return { response: joinColumnDigits(digits), misconceptionId: 'smaller-from-larger' };
}

/** Adds 10 to a column that needs it, and leaves the next column unchanged. */
export function applyBorrowNoDecrement(minuend, subtrahend) {
  const differences = getColumnDifferences(minuend, subtrahend);
  const digits = differences.map((difference) => (difference + 10) % 10);
  return { response: joinColumnDigits(digits), misconceptionId: 'borrow-no-decrement' };
}

/** `applyBorrow(topDigits, columnIndex)` mutates the digits to the left of a column that borrows. */
function subtractWithBorrowRule(minuend, subtrahend, applyBorrow) {
  const topDigits = getColumnDigits(minuend);
  getColumnDigits(subtrahend).forEach((bottomDigit, columnIndex) => {
    if (topDigits[columnIndex] < bottomDigit) {
      applyBorrow(topDigits, columnIndex);
      topDigits[columnIndex] += 10;
    }
    topDigits[columnIndex] -= bottomDigit;
  });
  return joinColumnDigits(topDigits);
}

/** Changes a 0 to 9 and stops. Differs from the answer only when a borrow reaches a 0. */
export function applyBorrowFromZero(minuend, subtrahend) {
  const response = subtractWithBorrowRule(minuend, subtrahend, (topDigits, columnIndex) => {
    topDigits[columnIndex + 1] = (topDigits[columnIndex + 1] + 9) % 10;
  });
  return { response, misconceptionId: 'borrow-from-zero' };
}

/** Skips each 0 to borrow. Differs from the answer only when a borrow reaches a 0. */
export function applyBorrowAcrossZero(minuend, subtrahend) {
  const response = subtractWithBorrowRule(minuend, subtrahend, (topDigits, columnIndex) => {
    const sourceIndex = topDigits.findIndex((digit, index) => index > columnIndex && digit > 0);
    if (sourceIndex !== -1) topDigits[sourceIndex] -= 1;
  });
  return { response, misconceptionId: 'borrow-across-zero' };
}
