import {
  addArticle,
  BLANK,
  capitalizeText,
  createChoiceQuestion,
  createTapFigureQuestion,
  formatNumberWords,
  formatPlaceCount,
  formatSum,
  formatText,
  getDigit,
  getExpandedAddends,
  getPlaceName,
  mapResponses,
  NONZERO_DIGITS,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import {
  applyPlaceValueOffByOne,
  applyZeroPlaceholderOmitted,
} from '../../../misconceptions/rules/placeValue.js';
import {
  drawNumberWithZeros,
  formatExpandedForm,
  formatNonzeroPlaces,
} from './numbersWithZeros.js';

export function createChartExpandedFormQuestion(random) {
  const emptyPlaceValue = random.pickInRotation([10, 100]);
  const value = drawNumberWithZeros(random, { digitCount: 5, emptyPlaceValues: [emptyPlaceValue] });
  const addends = getExpandedAddends(value);
  const zerosOmitted = applyZeroPlaceholderOmitted(value);
  const shifted = applyPlaceValueOffByOne(value, 1);
  const lowerPart = value % emptyPlaceValue;
  const zeroMovedToEnd = value - lowerPart + lowerPart * 10;
  return createChoiceQuestion({
    prompt: 'What is the expanded form of the number in the chart?',
    picture: drawPlaceValueChart({ values: [value] }),
    answer: formatSum(addends),
    distractors: mapResponses([zerosOmitted, shifted], formatExpandedForm),
    wrongChoices: [formatExpandedForm(zeroMovedToEnd)],
    clue: `Read the name above the ${getDigit(value, 10_000)} to find its value. Then do the same for each digit.`,
    steps: [
      `The chart shows ${formatNonzeroPlaces(value)}.`,
      `The 0 in the ${getPlaceName(emptyPlaceValue)} place adds nothing.`,
      `The expanded form is ${formatSum(addends)}.`,
    ],
  });
}

export function createZeroColumnQuestion(random) {
  const placeValue = random.pickInRotation([10, 100, 1000, 10_000]);
  const digitCount = placeValue === 10_000 ? 6 : 5;
  const value = drawNumberWithZeros(random, { digitCount, emptyPlaceValues: [placeValue] });
  return createTapFigureQuestion({
    prompt: `This number goes in the chart:\n**${formatNumberWords(value)}**\nTap the column that needs a 0.`,
    figure: drawPlaceValueChart({ values: [BLANK.repeat(digitCount)], isTappable: true }),
    answer: placeValue,
    distractors: [applyPlaceValueOffByOne(placeValue, -1), applyPlaceValueOffByOne(placeValue, 1)],
    clue: `The first box gets ${addArticle(splitIntoPlaces(value)[0].digit)}. Keep filling boxes. Which place do the words skip?`,
    steps: [
      `The words name ${formatNonzeroPlaces(value)}.`,
      formatText`The number is ${value}, with a 0 in the ${getPlaceName(placeValue)} column.`,
    ],
  });
}

function formatGroupForm(value) {
  return `${formatPlaceCount(Math.floor(value / 1000), 1000)} and ${formatPlaceCount(value % 1000, 1)}`;
}

const FORM_FORMATTERS = [
  formatNumberWords,
  formatExpandedForm,
  formatNonzeroPlaces,
  formatGroupForm,
];

export function createDifferentFormQuestion(random) {
  const formatDifferentForm = random.pickInRotation(FORM_FORMATTERS);
  const [leadingDigit, movedDigit, onesDigit] = random.pickItems(NONZERO_DIGITS, 3);
  const [placeValue, otherPlaceValue] = random.shuffleItems([10, 100]);
  const [value, otherValue] = [placeValue, otherPlaceValue].map(
    (movedPlaceValue) => leadingDigit * 10_000 + movedDigit * movedPlaceValue + onesDigit,
  );
  const answer = formatDifferentForm(otherValue);
  return createChoiceQuestion({
    prompt: formatText`Which is **not** a way to write ${value}?`,
    answer,
    wrongChoices: FORM_FORMATTERS.filter((formatForm) => formatForm !== formatDifferentForm).map(
      (formatForm) => formatForm(value),
    ),
    clue: `Write each choice with digits. Watch where the ${movedDigit} lands.`,
    steps: [
      formatText`In ${value}, the ${movedDigit} is worth ${movedDigit * placeValue}. One choice makes it worth ${movedDigit * otherPlaceValue}.`,
      formatText`“${capitalizeText(answer)}” is ${otherValue}, not ${value}.`,
    ],
  });
}
