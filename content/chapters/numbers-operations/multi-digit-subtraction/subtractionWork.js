import { getSubtractionColumns } from '../../../authoring/columnWork.js';
import {
  capitalizeText,
  drawDistinctDigitNumber,
  formatPlaceCount,
  formatText,
  getDigit,
  getPlaceName,
  replaceDigit,
} from '../../../authoring/index.js';
import { drawColumnArithmetic } from '../../../figures/columnArithmetic/index.js';
import {
  applyBorrowAcrossZero,
  applyBorrowFromZero,
  applyBorrowNoDecrement,
  applySmallerFromLarger,
} from '../../../misconceptions/rules/additionSubtraction.js';

const hasBorrow = ({ regroupedCount }) => regroupedCount >= 10;

/**
 * Draws `[minuend, subtrahend]` with no zeros. At least two columns need a trade, and the two
 * regrouping misconceptions give different results.
 */
export function drawRegroupingOperands(random, digitCount) {
  return random.drawUntil(
    () => [
      drawDistinctDigitNumber(random, digitCount),
      drawDistinctDigitNumber(random, digitCount),
    ],
    ([minuend, subtrahend]) =>
      minuend - subtrahend >= 10 ** (digitCount - 1) &&
      getSubtractionColumns([minuend, subtrahend]).filter(hasBorrow).length >= 2 &&
      applySmallerFromLarger(minuend, subtrahend).response !==
        applyBorrowNoDecrement(minuend, subtrahend).response,
  );
}

/**
 * Draws `[minuend, subtrahend]` where a trade passes through the minuend's zeros. The subtrahend
 * is 40% to 75% of the minuend, so that both parts of a tape diagram have room for a label.
 * @param {{ digitCount: number, zeroPlaceValues: number[] }} shape The places are adjacent and ascending.
 */
export function drawOperandsWithZeros(random, { digitCount, zeroPlaceValues }) {
  const borrowingPlaceValue = zeroPlaceValues[0] / 10;
  const drawNumber = () => drawDistinctDigitNumber(random, digitCount);
  const clearDigit = (value, placeValue) => replaceDigit(value, placeValue, 0);
  return random.drawUntil(
    () => [zeroPlaceValues.reduce(clearDigit, drawNumber()), drawNumber()],
    ([minuend, subtrahend]) =>
      subtrahend >= 0.4 * minuend &&
      subtrahend <= 0.75 * minuend &&
      minuend - subtrahend >= 2 * 10 ** (digitCount - 1) &&
      getDigit(minuend, borrowingPlaceValue) < getDigit(subtrahend, borrowingPlaceValue),
  );
}

export function getRegroupingDistractors(operands) {
  return [applySmallerFromLarger(...operands), applyBorrowNoDecrement(...operands)];
}

/** Returns the distractors for operands from `drawOperandsWithZeros`. */
export function getZeroDistractors(operands) {
  return [
    ...getRegroupingDistractors(operands),
    applyBorrowFromZero(...operands),
    applyBorrowAcrossZero(...operands),
  ];
}

function explainColumn(column, index, columns) {
  const { placeValue, regroupedCount, bottomDigit } = column;
  const heading = capitalizeText(getPlaceName(placeValue));
  const equation = `${regroupedCount} − ${bottomDigit} = ${regroupedCount - bottomDigit}`;
  if (!hasBorrow(column)) return `${heading}: ${equation}.`;

  const higherColumns = columns.slice(index + 1);
  const zeroCount = higherColumns.findIndex(({ topDigit }) => topDigit > 0);
  const source = higherColumns[zeroCount];
  const trade = `trade ${formatPlaceCount(1, source.placeValue)}, which leaves ${formatPlaceCount(source.topDigit - 1, source.placeValue)}.`;
  if (zeroCount === 0) return `${heading}: ${trade} Now ${equation}.`;
  const zeros = zeroCount === 1 ? 'The 0' : 'Each 0';
  return `${heading}: ${trade} ${zeros} becomes 10, then passes 1 on and keeps 9. Now ${equation}.`;
}

export function explainSubtraction(operands) {
  return getSubtractionColumns(operands).map(explainColumn);
}

export function formatDifference([minuend, subtrahend]) {
  return formatText`${minuend} − ${subtrahend}`;
}

export function drawSubtractionWork(operands) {
  const result = operands[0] - operands[1];
  return drawColumnArithmetic({ operator: '−', operands, result, showRegrouping: true });
}
