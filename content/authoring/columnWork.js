// The steps of the column algorithms, shared by the figures and the explanations.
// Each function returns one entry per place of the longest operand, starting with the ones.
import { sumBy } from '../../src/domain/collections.js';
import { getDigit, splitIntoPlaces } from './placeValue.js';

function getPlaceValuesFromRight(value) {
  return splitIntoPlaces(value)
    .map(({ placeValue }) => placeValue)
    .reverse();
}

/** `carry` comes from the column to the right, and `total` includes it. */
export function getAdditionColumns(addends) {
  return getPlaceValuesFromRight(Math.max(...addends)).map((placeValue) => {
    const digits = addends
      .filter((addend) => addend >= placeValue)
      .map((addend) => getDigit(addend, placeValue));
    const carry = Math.floor(sumBy(addends, (addend) => addend % placeValue) / placeValue);
    return { placeValue, digits, carry, total: sumBy(digits) + carry };
  });
}

/** `regroupedCount`, from 0 to 18, replaces `topDigit` once every trade has been made. */
export function getSubtractionColumns([minuend, subtrahend]) {
  const countBorrows = (placeValue) => Number(minuend % placeValue < subtrahend % placeValue);
  return getPlaceValuesFromRight(minuend).map((placeValue) => {
    const topDigit = getDigit(minuend, placeValue);
    const regroupedCount = topDigit - countBorrows(placeValue) + 10 * countBorrows(placeValue * 10);
    return { placeValue, topDigit, bottomDigit: getDigit(subtrahend, placeValue), regroupedCount };
  });
}

/** `multiplier` has one digit. `carry` comes from the column to the right, and `total` includes it. */
export function getMultiplicationColumns([multiplicand, multiplier]) {
  return getPlaceValuesFromRight(multiplicand).map((placeValue) => {
    const digit = getDigit(multiplicand, placeValue);
    const carry = Math.floor(((multiplicand % placeValue) * multiplier) / placeValue);
    return { placeValue, digit, carry, total: digit * multiplier + carry };
  });
}
