import {
  areItemsDistinct,
  createChoiceQuestion,
  createNumericQuestion,
  drawDistinctDigitNumber,
  formatText,
  formatYesNo,
  getPlaceName,
  mapResponses,
  pickChild,
} from '../../../authoring/index.js';
import {
  drawCarryValue,
  explainRounding,
  formatNearestPlace,
  getRounding,
  listRoundingDistractors,
} from './rounding.js';

const ROUNDING_PLACE_VALUES = [100, 1000, 10_000, 100_000];

function solveLeastValue(rounded, placeValue) {
  const answer = rounded - placeValue / 2;
  return {
    superlative: 'least',
    answer,
    distractors: [
      { response: rounded, misconceptionId: 'rounding-truncation' },
      { response: rounded - placeValue / 20, misconceptionId: 'rounding-precision-mismatch' },
    ],
    clue: formatText`Picture a number line from ${rounded - placeValue} to ${rounded}. Where do numbers start to round up?`,
    steps: [
      formatText`Halfway between ${rounded - placeValue} and ${rounded} is ${answer}.`,
      formatText`The halfway point rounds up, but ${answer - 1} rounds down.`,
      formatText`The least number is ${answer}.`,
    ],
  };
}

function solveGreatestValue(rounded, placeValue) {
  const { midpoint, upper } = getRounding(rounded, placeValue);
  return {
    superlative: 'greatest',
    answer: midpoint - 1,
    distractors: [
      { response: upper - 1, misconceptionId: 'rounding-truncation' },
      { response: rounded + placeValue / 20 - 1, misconceptionId: 'rounding-precision-mismatch' },
    ],
    clue: formatText`Picture a number line from ${rounded} to ${upper}. How far can you go and still round down?`,
    steps: [
      formatText`Halfway between ${rounded} and ${upper} is ${midpoint}.`,
      'The halfway point rounds up, so stop just before it.',
      formatText`The greatest number is ${midpoint - 1}.`,
    ],
  };
}

export function createRoundingRangeQuestion(random) {
  const solveValue = random.pickInRotation([solveLeastValue, solveGreatestValue]);
  const placeValue = random.pickInRotation([100, 1000, 10_000]);
  const rounded = drawDistinctDigitNumber(random, 2) * placeValue;
  const { superlative, ...solution } = solveValue(rounded, placeValue);
  return createNumericQuestion({
    prompt: formatText`A mystery whole number is rounded to the ${formatNearestPlace(placeValue)}. The result is ${rounded}. What is the **${superlative}** number it could be?`,
    ...solution,
  });
}

export function createWhichPlaceQuestion(random) {
  const child = pickChild(random);
  const placeValue = random.pickInRotation([100, 1000, 10_000]);
  const listRoundedValues = (value) =>
    ROUNDING_PLACE_VALUES.map((place) => getRounding(value, place).rounded);
  const value = random.drawUntil(
    () => drawDistinctDigitNumber(random, 6),
    (candidate) => areItemsDistinct(listRoundedValues(candidate)),
  );
  const { rounded } = getRounding(value, placeValue);
  return createChoiceQuestion({
    prompt: formatText`${child.name} rounds ${value} and gets ${rounded}. To which place did ${child.subject} round?`,
    answer: formatNearestPlace(placeValue),
    distractors: [
      {
        response: formatNearestPlace(placeValue * 10),
        misconceptionId: 'rounding-precision-mismatch',
      },
    ],
    wrongChoices: ROUNDING_PLACE_VALUES.map(formatNearestPlace),
    clue: formatText`Find the last digit of ${rounded} that is not 0. Try rounding to that place.`,
    steps: [
      formatText`${rounded} has only zeros after the ${getPlaceName(placeValue)} place, so try that place.`,
      ...explainRounding(value, placeValue),
      `${child.name} rounded to the ${formatNearestPlace(placeValue)}.`,
    ],
  });
}

export function createRoundingClaimQuestion(random) {
  const child = pickChild(random);
  const placeValue = random.pickInRotation([100, 1000, 10_000]);
  const value = drawCarryValue(random, { digitCount: Math.log10(placeValue) + 2, placeValue });
  const { rounded } = getRounding(value, placeValue);
  const distractors = listRoundingDistractors(value, placeValue);
  const claim = random.pickInRotation([rounded, ...distractors.map(({ response }) => response)]);
  const formatChoice = (result) =>
    formatText`${formatYesNo(result === claim)}, it rounds to ${result}.`;
  return createChoiceQuestion({
    prompt: formatText`${child.name} says, “To the ${formatNearestPlace(placeValue)}, ${value} rounds to ${claim}.” Is ${child.subject} right?`,
    answer: formatChoice(rounded),
    distractors: mapResponses(distractors, formatChoice),
    clue: formatText`Round ${value} yourself first. Then compare your number with ${child.name}’s.`,
    steps: [
      ...explainRounding(value, placeValue),
      `Is ${child.name} right? ${formatChoice(rounded)}`,
    ],
  });
}
