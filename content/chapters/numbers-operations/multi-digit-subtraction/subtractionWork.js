import {
  capitalizeText,
  drawDistinctDigitNumber,
  formatPlaceCount,
  formatText,
  getDigit,
  getPlaceName,
  getSubtractionColumns,
  replaceDigit,
} from '../../../authoring/index.js';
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
 * @param {[number, number]} digitCounts The lengths of the minuend and the subtrahend.
 */
export function drawRegroupingOperands(random, digitCounts) {
  return random.drawUntil(
    () => digitCounts.map((digitCount) => drawDistinctDigitNumber(random, digitCount)),
    ([minuend, subtrahend]) =>
      minuend - subtrahend >= 10 ** (digitCounts[0] - 1) &&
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
  const borrowingPlaceValue = Math.max(1, zeroPlaceValues[0] / 10);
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

export function listRegroupingDistractors(operands) {
  return [applySmallerFromLarger(...operands), applyBorrowNoDecrement(...operands)];
}

/** Returns the distractors for operands from `drawOperandsWithZeros`. */
export function listZeroDistractors(operands) {
  return [
    ...listRegroupingDistractors(operands),
    applyBorrowFromZero(...operands),
    applyBorrowAcrossZero(...operands),
  ];
}

/** A column whose `topDigit` is 0 has received 10 from its left before it gives 1. */
function explainTrade({ placeValue, topDigit }) {
  const remainingCount = topDigit === 0 ? 9 : topDigit - 1;
  return `trade ${formatPlaceCount(1, placeValue)} for ${formatPlaceCount(10, placeValue / 10)}, leaving ${formatPlaceCount(remainingCount, placeValue)}.`;
}

function explainColumn(column, index, columns) {
  const { placeValue, regroupedCount, bottomDigit } = column;
  const heading = capitalizeText(getPlaceName(placeValue));
  const equation = `${regroupedCount} − ${bottomDigit} = ${regroupedCount - bottomDigit}`;
  if (!hasBorrow(column)) return `${heading}: ${equation}.`;

  const higherColumns = columns.slice(index + 1);
  const sourceIndex = higherColumns.findIndex(({ topDigit }) => topDigit > 0);
  const trades = higherColumns
    .slice(0, sourceIndex + 1)
    .toReversed()
    .map(explainTrade);
  const reason =
    sourceIndex > 0 ? `there are no ${getPlaceName(placeValue * 10)} to trade. First ` : '';
  return `${heading}: ${reason}${trades.join(' Then ')} Now ${equation}.`;
}

export function explainSubtraction(operands) {
  return getSubtractionColumns(operands).map(explainColumn);
}

export function formatDifference([minuend, subtrahend]) {
  return formatText`${minuend} − ${subtrahend}`;
}
