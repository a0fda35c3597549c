import {
  createNumericQuestion,
  drawNumberWithDigit,
  formatPlaceCount,
  formatText,
  getPlaceName,
  mapResponse,
  NONZERO_DIGITS,
} from '../../../authoring/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import {
  applyDigitFaceValue,
  applyPlaceValueOffByOne,
} from '../../../misconceptions/rules/placeValue.js';
import { formatSpokenDigits } from '../shared/spokenDigits.js';

// A 9 could regroup and a leading 1 could become 0, and the explanation covers neither.
const ADJUSTABLE_DIGITS = [2, 3, 4, 5, 6, 7, 8];
const DIRECTIONS = [
  { sign: 1, comparative: 'more', movement: 'up' },
  { sign: -1, comparative: 'less', movement: 'down' },
];

export function createDigitValueQuestion(random) {
  const placeValue = random.pickInRotation([100, 1000, 10_000, 100_000]);
  const digit = random.pickInRotation(NONZERO_DIGITS);
  const value = drawNumberWithDigit(random, { digitCount: 6, digit, placeValue });
  const answer = digit * placeValue;
  return createNumericQuestion({
    prompt: formatText`What is the value of the ${digit} in ${value}?`,
    spokenPrompt: `What is the value of the ${digit} in ${formatSpokenDigits(value)}?`,
    answer,
    distractors: [
      applyDigitFaceValue(value, placeValue),
      applyPlaceValueOffByOne(answer, -1),
      placeValue < 100_000 && applyPlaceValueOffByOne(answer, 1),
    ],
    clue: `Name the places from the right until you reach the ${digit}. Which place is it in?`,
    steps: [
      `The ${digit} is in the ${getPlaceName(placeValue)} place.`,
      formatText`It stands for ${formatPlaceCount(digit, placeValue)}, so its value is ${answer}.`,
    ],
    explanationPicture: drawPlaceValueChart({ values: [value], highlights: [{ placeValue }] }),
  });
}

export function createMoreOrLessQuestion(random) {
  const placeValue = random.pickInRotation([1000, 10_000, 100_000]);
  const { sign, comparative, movement } = random.pickInRotation(DIRECTIONS);
  const digit = random.pickItem(ADJUSTABLE_DIGITS);
  const value = drawNumberWithDigit(random, { digitCount: 6, digit, placeValue });
  const answer = value + sign * placeValue;
  const shiftedAmount = applyPlaceValueOffByOne(placeValue);
  return createNumericQuestion({
    prompt: formatText`What number is ${placeValue} **${comparative}** than ${value}?`,
    answer,
    distractors: [mapResponse(shiftedAmount, (response) => value + sign * response)],
    clue: formatText`Find the ${getPlaceName(placeValue)} digit in ${value}. How will it change?`,
    steps: [
      formatText`${placeValue} is ${formatPlaceCount(1, placeValue)}, so look at the ${getPlaceName(placeValue)} place.`,
      `That digit goes ${movement} from ${digit} to ${digit + sign}. The other digits stay the same.`,
      formatText`${placeValue} ${comparative} than ${value} is ${answer}.`,
    ],
  });
}
