import {
  capitalizeText,
  drawDistinctDigitNumber,
  formatPlaceCount,
  formatSum,
  getAdditionColumns,
  getPlaceName,
  sumBy,
} from '../../../authoring/index.js';

/** Returns the columns that make a new unit, starting from the right. */
function getRegroupingColumns(addends) {
  return getAdditionColumns(addends).filter(({ total }) => total >= 10);
}

export function findColumn(addends, placeValue) {
  return getAdditionColumns(addends).find((column) => column.placeValue === placeValue);
}

/** Draws addends of the given lengths. Their sum is no longer than the longest of them. */
export function drawAddends(random, digitCounts, isAccepted) {
  return random.drawUntil(
    () => digitCounts.map((digitCount) => drawDistinctDigitNumber(random, digitCount)),
    (addends) =>
      sumBy(addends) < 10 ** Math.max(...digitCounts) && isAccepted(getRegroupingColumns(addends)),
  );
}

/** Gives "1 + 6 + 7 = 14", with the carry first. */
export function formatColumnSum({ digits, carry, total }) {
  const terms = carry > 0 ? [carry, ...digits] : digits;
  return terms.length > 1 ? `${formatSum(terms)} = ${total}` : `write the ${total}`;
}

export function explainColumn(column) {
  const { placeValue, total } = column;
  const sentence = `${capitalizeText(getPlaceName(placeValue))}: ${formatColumnSum(column)}.`;
  if (total < 10) return sentence;
  const newUnits = formatPlaceCount(Math.floor(total / 10), placeValue * 10);
  return `${sentence} Write ${total % 10} and regroup ${newUnits}.`;
}

export function explainAddition(addends) {
  return getAdditionColumns(addends).map(explainColumn);
}
