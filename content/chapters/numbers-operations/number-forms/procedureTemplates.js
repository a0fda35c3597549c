import {
  BLANK,
  createChoiceQuestion,
  createNumericQuestion,
  formatNumberWords,
  formatPlaceCount,
  formatSum,
  formatText,
  getDigit,
  getExpandedAddends,
  getPlaceName,
  mapResponse,
} from '../../../authoring/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import {
  applyDigitFaceValue,
  applyNumberPartsConcatenated,
  applyPlaceValueOffByOne,
  applyZeroPlaceholderOmitted,
} from '../../../misconceptions/rules/placeValue.js';
import { formatSpokenDigits } from '../shared/spokenDigits.js';
import {
  drawNumberWithZeros,
  explainEmptyPlaces,
  formatNonzeroPlaces,
  solveWordsToDigits,
} from './numbersWithZeros.js';

const WORD_FORM_LAYOUTS = [
  { digitCount: 4, emptyPlaceValues: [100] },
  { digitCount: 5, emptyPlaceValues: [1000, 100] },
  { digitCount: 6, emptyPlaceValues: [10_000, 100, 10] },
  { digitCount: 4, emptyPlaceValues: [10] },
  { digitCount: 5, emptyPlaceValues: [100, 10] },
  { digitCount: 6, emptyPlaceValues: [1000, 100] },
];

// Three addends at most, so that their concatenation fits the keypad.
const EXPANDED_FORM_LAYOUTS = [
  { digitCount: 4, emptyPlaceValues: [100] },
  { digitCount: 5, emptyPlaceValues: [1000, 100] },
  { digitCount: 4, emptyPlaceValues: [10] },
];

export function createWordsToDigitsQuestion(random) {
  const value = drawNumberWithZeros(random, random.pickInRotation(WORD_FORM_LAYOUTS));
  return createNumericQuestion({
    prompt: `Write this number with digits:\n**${formatNumberWords(value)}**`,
    ...solveWordsToDigits(value),
    clue: `Write ${Math.floor(value / 1000)} for the thousands. How many digits must come after it?`,
    explanationPicture: drawPlaceValueChart({ values: [value] }),
  });
}

export function createDigitsToWordsQuestion(random) {
  const emptyPlaceValue = random.pickInRotation([10_000, 1000]);
  const value = drawNumberWithZeros(random, {
    digitCount: 6,
    emptyPlaceValues: [emptyPlaceValue, 100, 1],
  });
  const thousandsGroup = Math.floor(value / 1000);
  const onesGroup = value % 1000;
  const shortThousandsGroup = Number(String(thousandsGroup).replace('0', ''));
  const shifted = applyPlaceValueOffByOne(onesGroup, 1);
  const formatGroups = (thousands, ones) => formatNumberWords(thousands * 1000 + ones);
  return createChoiceQuestion({
    prompt: formatText`What is the word form of ${value}?`,
    spokenPrompt: `What is the word form of ${formatSpokenDigits(value)}?`,
    answer: formatNumberWords(value),
    distractors: [
      {
        response: formatGroups(shortThousandsGroup, onesGroup),
        misconceptionId: 'zero-placeholder-omitted',
      },
      mapResponse(shifted, (response) => formatGroups(thousandsGroup, response)),
    ],
    wrongChoices: [formatGroups(shortThousandsGroup, shifted.response)],
    clue: 'Cover the last three digits. Read what is left, and say “thousand.” Then read the digits you covered.',
    steps: [
      `The group before the comma is ${thousandsGroup}. Say “${formatGroups(thousandsGroup, 0)}.”`,
      `The group after the comma has only ${formatNonzeroPlaces(onesGroup)}. Say “${formatNumberWords(onesGroup)}.”`,
      `The word form is ${formatNumberWords(value)}.`,
    ],
  });
}

export function createShuffledAddendsQuestion(random) {
  const value = drawNumberWithZeros(random, random.pickInRotation(EXPANDED_FORM_LAYOUTS));
  const addends = getExpandedAddends(value);
  const shuffledAddends = random.drawUntil(
    () => random.shuffleItems(addends),
    ([firstAddend]) => firstAddend !== addends[0],
  );
  return createNumericQuestion({
    prompt: `The parts of this expanded form are mixed up. What number do they make?\n${formatSum(shuffledAddends)}`,
    answer: value,
    distractors: [
      applyZeroPlaceholderOmitted(value),
      applyNumberPartsConcatenated(addends),
      applyNumberPartsConcatenated(shuffledAddends),
    ],
    clue: formatText`Start with the greatest part, ${addends[0]}. It tells you how many digits the number has.`,
    steps: [
      `In order, the parts are ${formatNonzeroPlaces(value)}.`,
      explainEmptyPlaces(value),
      formatText`${formatSum(addends)} = ${value}.`,
    ],
  });
}

export function createMissingAddendQuestion(random) {
  const placeValue = random.pickInRotation([100, 1000, 10_000]);
  const otherPlaceValues = [1, 10, 100, 1000, 10_000].filter((other) => other !== placeValue);
  const value = drawNumberWithZeros(random, {
    digitCount: 6,
    emptyPlaceValues: random.pickItems(otherPlaceValues, 2),
  });
  const digit = getDigit(value, placeValue);
  const answer = digit * placeValue;
  const addends = getExpandedAddends(value).map((addend) => (addend === answer ? BLANK : addend));
  return createNumericQuestion({
    prompt: formatText`What number is missing?\n${value} = ${formatSum(addends)}`,
    spokenPrompt: `The expanded form of ${formatSpokenDigits(value)} is ${formatSum(addends)}. What number is missing?`,
    answer,
    distractors: [
      applyDigitFaceValue(value, placeValue),
      applyPlaceValueOffByOne(answer, -1),
      applyPlaceValueOffByOne(answer, 1),
    ],
    clue: formatText`Match each part to a digit of ${value}. Skip the zeros. Which digit has no part yet?`,
    steps: [
      `The ${digit} in the ${getPlaceName(placeValue)} place has no part yet.`,
      formatText`The missing part is ${formatPlaceCount(digit, placeValue)}, or ${answer}.`,
    ],
  });
}
