import {
  createNumericQuestion,
  drawNumberWithDigit,
  formatText,
  getPlaceName,
} from '../../../authoring/index.js';
import { applyRoundingPrecisionMismatch } from '../../../misconceptions/rules/placeValue.js';
import {
  drawCarryValue,
  drawRoundingLine,
  explainRounding,
  formatNearestPlace,
  getRounding,
  listRoundingDistractors,
} from './rounding.js';

// `nextDigit` is the digit to the right of the rounding place.
const ROUNDING_CASES = [
  { digitCount: 5, placeValue: 1000, nextDigit: 7 },
  { digitCount: 6, placeValue: 10_000, nextDigit: 4 },
  { digitCount: 5, placeValue: 100, nextDigit: 6 },
  { digitCount: 6, placeValue: 100_000, nextDigit: 5 },
  { digitCount: 6, placeValue: 1000, nextDigit: 2 },
  { digitCount: 5, placeValue: 1000, nextDigit: 5, isMidpoint: true },
];

const CARRY_CASES = [
  { digitCount: 4, placeValue: 100 },
  { digitCount: 5, placeValue: 1000 },
  { digitCount: 6, placeValue: 10_000 },
  { digitCount: 5, placeValue: 100 },
  { digitCount: 6, placeValue: 1000 },
];

function getRoundingFields(value, placeValue) {
  return {
    prompt: formatText`Round ${value} to the **${formatNearestPlace(placeValue)}**.`,
    answer: getRounding(value, placeValue).rounded,
    distractors: listRoundingDistractors(value, placeValue),
    steps: explainRounding(value, placeValue),
  };
}

export function createNamedPlaceQuestion(random) {
  const { digitCount, placeValue, nextDigit, isMidpoint } = random.pickInRotation(ROUNDING_CASES);
  const drawnValue = drawNumberWithDigit(random, {
    digitCount,
    digit: nextDigit,
    placeValue: placeValue / 10,
  });
  const value = isMidpoint ? getRounding(drawnValue, placeValue).midpoint : drawnValue;
  const fields = getRoundingFields(value, placeValue);
  return createNumericQuestion({
    ...fields,
    distractors: [
      ...fields.distractors,
      value > placeValue * 10 && applyRoundingPrecisionMismatch(value, placeValue, 1),
    ],
    clue: formatText`Which two ${getPlaceName(placeValue)} is ${value} between? Find the number halfway between them.`,
  });
}

export function createCarryQuestion(random) {
  const { digitCount, placeValue } = random.pickInRotation(CARRY_CASES);
  const value = drawCarryValue(random, { digitCount, placeValue });
  return createNumericQuestion({
    ...getRoundingFields(value, placeValue),
    clue: formatText`One neighbor is ${getRounding(value, placeValue).lower}. Add ${placeValue} to find the other neighbor.`,
    explanationPicture: drawRoundingLine(value, placeValue),
  });
}
