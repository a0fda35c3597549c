import {
  drawDistinctDigitNumber,
  formatPlaceCount,
  formatText,
  getDigit,
  getPlaceName,
  splitIntoPlaces,
} from '../../../authoring/index.js';

export const REVERSED_SYMBOLS = { '<': '>', '>': '<' };
export const SYMBOL_WORDS = { '<': 'less', '>': 'greater' };

/** Draws two numbers of equal length whose first different digit is at `placeValue`. */
export function drawClosePair(random, { digitCount, placeValue }) {
  const base = drawDistinctDigitNumber(random, digitCount);
  const prefix = base - (base % (placeValue * 10));
  const lesserDigit = random.drawInteger(1, 7);
  const greaterDigit = random.drawInteger(lesserDigit + 1, 9);
  // The lesser number has the greater remaining digits, so they cannot be used as a shortcut.
  return {
    lesser: prefix + lesserDigit * placeValue + random.drawInteger(placeValue / 2, placeValue - 1),
    greater: prefix + greaterDigit * placeValue + random.drawInteger(0, placeValue / 2 - 1),
  };
}

/** Draws a pair whose lesser number has one digit fewer than `digitCount`, but the greater first digit. */
export function drawUnequalLengthPair(random, digitCount) {
  const unit = 10 ** (digitCount - 2);
  return {
    lesser: random.drawInteger(6 * unit, 10 * unit - 1),
    greater: random.drawInteger(10 * unit, 50 * unit),
  };
}

/** Returns the true inequality that uses `symbol`. */
export function formatTrueInequality({ lesser, greater }, symbol) {
  return symbol === '<' ? formatText`${lesser} < ${greater}` : formatText`${greater} > ${lesser}`;
}

export function formatFalseInequality({ lesser, greater }, symbol) {
  return formatTrueInequality({ lesser: greater, greater: lesser }, symbol);
}

/** Names the place that decides the comparison of a pair. */
export function explainComparison({ lesser, greater }) {
  const { digit, placeValue } = splitIntoPlaces(greater).find(
    (place) => place.digit !== getDigit(lesser, place.placeValue),
  );
  if (lesser < placeValue) {
    return formatText`${greater} has ${formatPlaceCount(digit, placeValue)}, but ${lesser} has none.`;
  }
  return formatText`${greater} and ${lesser} first differ in the ${getPlaceName(placeValue)} place, where ${digit} is greater than ${getDigit(lesser, placeValue)}.`;
}
