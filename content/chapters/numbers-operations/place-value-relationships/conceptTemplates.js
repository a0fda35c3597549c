import {
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  drawNumberWithDigit,
  formatText,
  getPlaceName,
  getRegionLabel,
  mapResponse,
  NONZERO_DIGITS,
  replaceDigit,
} from '../../../authoring/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';
import { explainPlaceRatio } from './placeRatio.js';

export function createTenTimesDigitQuestion(random) {
  const placeValue = random.pickInRotation([10, 100, 1000]);
  const digit = random.pickInRotation(NONZERO_DIGITS);
  const answer = placeValue * 10;
  const sourceValue = drawNumberWithDigit(random, { digitCount: 4, digit, placeValue });
  const baseValue = drawNumberWithDigit(random, { digitCount: 6, digit, placeValue: answer });
  // The digit appears three times, and the answer is not always the middle occurrence.
  const thirdPlaceValue = random.pickInRotation([answer * 10, placeValue / 10]);
  const chartValue = replaceDigit(
    replaceDigit(baseValue, placeValue, digit),
    thirdPlaceValue,
    digit,
  );
  const figure = drawPlaceValueChart({ values: [chartValue], header: 'letters', isTappable: true });
  return createTapFigureQuestion({
    prompt: formatText`Tap the digit in the chart that is worth **10 times as much** as the ${digit} in ${sourceValue}.`,
    figure,
    answer,
    distractors: [
      applyPlaceValueOffByOne(answer, -1),
      thirdPlaceValue > answer && applyPlaceValueOffByOne(answer, 1),
    ],
    clue: formatText`Name the place of the ${digit} in ${sourceValue}. Which way does a digit move to be worth more?`,
    steps: [
      formatText`The ${digit} in ${sourceValue} is worth ${digit * placeValue}.`,
      formatText`10 × ${digit * placeValue} = ${digit * answer}, so look in the ${getPlaceName(answer)} place.`,
      `That is the ${digit} in ${getRegionLabel(figure, answer)}.`,
    ],
  });
}

export function createEqualDigitsQuestion(random) {
  const ratio = random.pickInRotation([10, 100, 10, 100, 10]);
  const placeValue = random.pickInRotation([10, 100, 1000]);
  const digit = random.pickItem(NONZERO_DIGITS.slice(1));
  const leftPlaceValue = placeValue * ratio;
  const value = replaceDigit(
    drawNumberWithDigit(random, { digitCount: 6, digit, placeValue }),
    leftPlaceValue,
    digit,
  );
  return createNumericQuestion({
    prompt: formatText`The digit ${digit} appears twice in ${value}. The ${digit} on the left is worth how many times as much as the ${digit} on the right?`,
    answer: ratio,
    unit: 'times',
    distractors: [
      { response: 1, misconceptionId: 'digit-face-value' },
      applyPlaceValueOffByOne(ratio, 1),
      ratio > 10 && applyPlaceValueOffByOne(ratio, -1),
    ],
    clue: `Start at the ${digit} on the right. Count the moves to reach the other ${digit}.`,
    steps: [
      formatText`The ${digit} on the left is worth ${digit * leftPlaceValue}. The ${digit} on the right is worth ${digit * placeValue}.`,
      explainPlaceRatio(placeValue, ratio),
      `The ${digit} on the left is worth ${ratio} times as much.`,
    ],
    explanationPicture: drawPlaceValueChart({
      values: [value],
      highlights: [{ placeValue }, { placeValue: leftPlaceValue }],
    }),
  });
}

export function createDigitReasonQuestion(random) {
  const placeValue = random.pickInRotation([100, 1000]);
  const digit = random.pickInRotation(NONZERO_DIGITS.slice(1));
  const [firstValue, secondValue] = [placeValue * 10, placeValue].map((digitPlaceValue) =>
    drawNumberWithDigit(random, { digitCount: 5, digit, placeValue: digitPlaceValue }),
  );
  const formatReason = (relation, lesserValue) =>
    formatText`It is worth ${lesserValue * 10}, which is 10 ${relation} ${lesserValue}.`;
  const digitValue = digit * placeValue;
  const shifted = applyPlaceValueOffByOne(digitValue, random.pickItem([-1, 1]));
  const answer = formatReason('times', digitValue);
  return createChoiceQuestion({
    prompt: formatText`Look at the ${digit} in **${firstValue}**. How does it compare with the ${digit} in ${secondValue}?`,
    answer,
    distractors: [
      mapResponse(shifted, (response) => formatReason('times', response)),
      {
        response: formatReason('more than', digitValue),
        misconceptionId: 'additive-comparison-substituted',
      },
    ],
    wrongChoices: [formatReason('more than', shifted.response)],
    clue: `Write down what the ${digit} is worth in each number. Then compare those two values.`,
    steps: [
      formatText`The ${digit} in ${secondValue} is in the ${getPlaceName(placeValue)} place, so it is worth ${digitValue}.`,
      formatText`The ${digit} in ${firstValue} is one place farther left, in the ${getPlaceName(placeValue * 10)} place.`,
      answer,
    ],
  });
}
