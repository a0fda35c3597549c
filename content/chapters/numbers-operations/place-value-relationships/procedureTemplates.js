import {
  BLANK,
  createNumericQuestion,
  formatPlaceCount,
  formatText,
  getPlaceName,
  joinDigits,
  NONZERO_DIGITS,
} from '../../../authoring/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';
import { explainPlaceRatio } from './placeRatio.js';

const RENAMINGS = [
  { fromPlaceValue: 1000, toPlaceValue: 100 },
  { fromPlaceValue: 1000, toPlaceValue: 10 },
  { fromPlaceValue: 10_000, toPlaceValue: 1000 },
  { fromPlaceValue: 10_000, toPlaceValue: 100 },
  { fromPlaceValue: 100_000, toPlaceValue: 10_000 },
];

function formatUnitForm(digits, placeValue) {
  return `${formatPlaceCount(digits[0], placeValue * 10)} and ${formatPlaceCount(digits[1], placeValue)}`;
}

export function createUnitFormQuestion(random) {
  const isProduct = random.pickInRotation([true, false]);
  const placeValue = random.pickInRotation([10, 100, 1000]);
  const digits = random.pickItems(NONZERO_DIGITS, 2);
  const answerPlaceValue = isProduct ? placeValue * 10 : placeValue / 10;
  const value = joinDigits(digits) * placeValue;
  const answer = joinDigits(digits) * answerPlaceValue;
  const shiftDirection = isProduct ? 'left' : 'right';
  return createNumericQuestion({
    prompt: `Start with ${formatUnitForm(digits, placeValue)}. **${isProduct ? 'Multiply' : 'Divide'}** that number by 10. What number do you get?`,
    answer,
    distractors: [
      applyPlaceValueOffByOne(answer, 1),
      answerPlaceValue > 1 && applyPlaceValueOffByOne(answer, -1),
    ],
    clue: `Put the ${digits[0]} and the ${digits[1]} in a place value chart. Which way will they move?`,
    steps: [
      `Each digit moves one place to the ${shiftDirection}.`,
      `That makes ${formatUnitForm(digits, answerPlaceValue)}.`,
      formatText`${value} ${isProduct ? '×' : '÷'} 10 = ${answer}.`,
    ],
    explanationPicture: drawPlaceValueChart({ values: [value, answer], shiftDirection }),
  });
}

export function createDigitQuotientQuestion(random) {
  const ratio = random.pickInRotation([10, 100]);
  const placeValue = random.pickInRotation([10, 100, 1000]);
  const digit = random.pickInRotation(NONZERO_DIGITS.slice(1));
  const divisor = digit * placeValue;
  const dividend = divisor * ratio;
  return createNumericQuestion({
    prompt: formatText`Use place value to divide.\n${dividend} ÷ ${divisor} = ${BLANK}`,
    answer: ratio,
    distractors: [
      applyPlaceValueOffByOne(ratio, 1),
      ratio > 10 && applyPlaceValueOffByOne(ratio, -1),
      { response: 1, misconceptionId: 'digit-face-value' },
    ],
    clue: formatText`How many places does the ${digit} move to turn ${divisor} into ${dividend}?`,
    steps: [
      `Compare ${formatPlaceCount(digit, placeValue * ratio)} with ${formatPlaceCount(digit, placeValue)}.`,
      explainPlaceRatio(placeValue, ratio),
      formatText`${dividend} ÷ ${divisor} = ${ratio}.`,
    ],
  });
}

export function createRenameUnitsQuestion(random) {
  const { fromPlaceValue, toPlaceValue } = random.pickInRotation(RENAMINGS);
  const count = random.pickInRotation(NONZERO_DIGITS.slice(1));
  const ratio = fromPlaceValue / toPlaceValue;
  const answer = count * ratio;
  const amount = formatPlaceCount(count, fromPlaceValue);
  return createNumericQuestion({
    prompt: `How many **${getPlaceName(toPlaceValue)}** make ${amount}?`,
    answer,
    unit: getPlaceName(toPlaceValue),
    distractors: [applyPlaceValueOffByOne(answer, 1), applyPlaceValueOffByOne(answer, -1)],
    clue: `First trade just ${formatPlaceCount(1, fromPlaceValue)} for ${getPlaceName(toPlaceValue)}. How many do you get?`,
    steps: [
      `${formatPlaceCount(1, fromPlaceValue)} is the same as ${formatPlaceCount(ratio, toPlaceValue)}.`,
      `${count} × ${ratio} = ${answer}, so ${formatPlaceCount(answer, toPlaceValue)} make ${amount}.`,
    ],
  });
}
