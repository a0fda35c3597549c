import {
  capitalizeText,
  drawDistinctDigitNumber,
  formatList,
  formatNumberWords,
  formatPlaceCount,
  formatSum,
  formatText,
  getExpandedAddends,
  getPlaceName,
  replaceDigit,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import {
  applyGroupPaddingOmitted,
  applyNumberPartsConcatenated,
  applyZeroPlaceholderOmitted,
} from '../../../misconceptions/rules/placeValue.js';

/** Draws a number with a 0 at each of `emptyPlaceValues` and distinct nonzero digits elsewhere. */
export function drawNumberWithZeros(random, { digitCount, emptyPlaceValues }) {
  return emptyPlaceValues.reduce(
    (value, placeValue) => replaceDigit(value, placeValue, 0),
    drawDistinctDigitNumber(random, digitCount),
  );
}

/** Gives "4 thousands, 6 tens, and 2 ones" for 4,062. */
export function formatNonzeroPlaces(value) {
  const places = splitIntoPlaces(value).filter(({ digit }) => digit > 0);
  return formatList(places.map(({ digit, placeValue }) => formatPlaceCount(digit, placeValue)));
}

export function explainEmptyPlaces(value) {
  const names = splitIntoPlaces(value)
    .filter(({ digit }) => digit === 0)
    .map(({ placeValue }) => getPlaceName(placeValue));
  return names.length === 1
    ? `The ${names[0]} place is empty, so it gets a 0.`
    : `The ${formatList(names)} places are empty, so each gets a 0.`;
}

/** Returns the answer, distractors and steps for writing the name of `value` with digits. */
export function solveWordsToDigits(value) {
  const onesGroup = value % 1000;
  const thousands = value - onesGroup;
  const zerosOmitted = applyZeroPlaceholderOmitted(value);
  const paddingOmitted = applyGroupPaddingOmitted(value);
  return {
    answer: value,
    distractors: [
      applyNumberPartsConcatenated([thousands, onesGroup]),
      zerosOmitted,
      ![value, zerosOmitted.response].includes(paddingOmitted.response) && paddingOmitted,
    ],
    steps: [
      formatText`${capitalizeText(formatNumberWords(thousands))} is ${thousands}, and ${formatNumberWords(onesGroup)} is ${onesGroup}.`,
      explainEmptyPlaces(value),
      formatText`${thousands} + ${onesGroup} = ${value}.`,
    ],
  };
}

/** Gives "4,000 + 60 + 2" for 4,062. */
export function formatExpandedForm(value) {
  return formatSum(getExpandedAddends(value));
}
