import {
  BLANK,
  CENTIMETER,
  createNumericQuestion,
  FOOT,
  formatAmount,
  formatArea,
  formatList,
  formatSquareUnit,
  getExpandedAddends,
  INCH,
  METER,
  propagateErrors,
  YARD,
} from '../../../authoring/index.js';
import {
  applyAreaPerimeterSwap,
  applyPerimeterTwoSides,
} from '../../../misconceptions/rules/measurement.js';
import {
  applyAdditiveComparisonSubstituted,
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
  applyMissingFactorBySubtraction,
} from '../../../misconceptions/rules/wordProblems.js';
import {
  createRectangle,
  formatAreaEquation,
  formatPerimeterEquation,
} from '../shared/rectangles.js';
import { listSideFromAreaDistractors } from './missingSide.js';

const LONG_SURFACES = [
  { noun: 'hallway floor', unit: FOOT, widths: [6, 7, 8], minLength: 21, maxLength: 45 },
  { noun: 'parade banner', unit: FOOT, widths: [3, 4], minLength: 12, maxLength: 19 },
  { noun: 'bookmark', unit: CENTIMETER, widths: [4, 5, 6], minLength: 14, maxLength: 19 },
  { noun: 'shelf', unit: INCH, widths: [7, 8, 9], minLength: 24, maxLength: 36 },
];

const FENCED_PLOTS = [
  { noun: 'vegetable garden', unit: METER },
  { noun: 'chicken pen', unit: FOOT },
  { noun: 'dog run', unit: YARD },
  { noun: 'strawberry patch', unit: FOOT },
  { noun: 'goat pen', unit: METER },
];

const SCALED_SURFACES = [
  { noun: 'mural', unit: FOOT, widths: [5, 6, 7] },
  { noun: 'boat dock', unit: METER, widths: [2, 3] },
  { noun: 'scarf', unit: INCH, widths: [8, 9] },
  { noun: 'label', unit: CENTIMETER, widths: [3, 4] },
];

export function createLengthFromAreaQuestion(random) {
  const { noun, unit, widths, minLength, maxLength } = random.pickInRotation(LONG_SURFACES);
  const { length, width, area } = createRectangle(
    random.drawInteger(minLength, maxLength),
    random.pickItem(widths),
  );
  const partialDivisions = getExpandedAddends(length).map(
    (quotient) => `${quotient * width} ÷ ${width} = ${quotient}`,
  );
  return createNumericQuestion({
    prompt: `A ${noun} is a rectangle that covers ${formatArea(area, unit)}. It is ${formatAmount(width, unit)} wide. How many ${unit.plural} long is it?`,
    answer: length,
    unit: unit.plural,
    distractors: [
      ...listSideFromAreaDistractors(area, width),
      applyKeywordOperationInverted(area, '÷', width),
    ],
    clue: `Is ${area} the area or the perimeter? Write an equation with a box for the length.`,
    steps: [
      `The area is ${formatArea(area, unit)}, so ${BLANK} × ${width} = ${area}.`,
      `Dividing undoes multiplying, so divide ${area} by ${width}.`,
      partialDivisions.length > 1 && `Split it into easy parts: ${formatList(partialDivisions)}.`,
      `So ${area} ÷ ${width} = ${length}. The ${noun} is ${formatAmount(length, unit)} long.`,
    ],
  });
}

export function createFenceFromAreaQuestion(random) {
  const { noun, unit } = random.pickInRotation(FENCED_PLOTS);
  const width = random.pickInRotation([3, 4, 5, 6, 7]);
  const rectangle = createRectangle(random.drawInteger(width + 1, 9), width);
  const { length, area, perimeter } = rectangle;
  return createNumericQuestion({
    prompt: `A ${noun} is a rectangle with an area of ${formatArea(area, unit)}. It is ${formatAmount(length, unit)} long. How many ${unit.plural} of fence go around it?`,
    answer: perimeter,
    unit: unit.plural,
    distractors: [
      applyIntermediateResultAsAnswer(width),
      applyPerimeterTwoSides(rectangle),
      ...propagateErrors(
        [applyMissingFactorBySubtraction(area, length)],
        (wrongWidth) => createRectangle(length, wrongWidth).perimeter,
      ),
      applyAreaPerimeterSwap(rectangle, 'perimeter'),
    ],
    clue: 'You need both sides to measure the fence. How can the area give you the width?',
    steps: [
      `First find the width: ${area} ÷ ${length} = ${formatAmount(width, unit)}.`,
      `The fence is the perimeter: ${formatPerimeterEquation(rectangle, unit)}.`,
    ],
  });
}

export function createScaledLengthQuestion(random) {
  const { noun, unit, widths } = random.pickInRotation(SCALED_SURFACES);
  const width = random.pickItem(widths);
  const multiplier = random.drawInteger(3, 5);
  const rectangle = createRectangle(multiplier * width, width);
  return createNumericQuestion({
    prompt: `A ${noun} is a rectangle ${formatAmount(width, unit)} wide. It is ${multiplier} times as long as it is wide. What is its area in ${formatSquareUnit(unit)}?`,
    answer: rectangle.area,
    unit: formatSquareUnit(unit),
    distractors: [
      applyIntermediateResultAsAnswer(rectangle.length),
      applyAreaPerimeterSwap(rectangle, 'area'),
      ...propagateErrors(
        [applyAdditiveComparisonSubstituted(width, multiplier)],
        (wrongLength) => wrongLength * width,
      ),
    ],
    clue: `The story does not give the length of the ${noun}. Find that first.`,
    steps: [
      `The length is ${multiplier} × ${width} = ${formatAmount(rectangle.length, unit)}.`,
      `The area is ${formatAreaEquation(rectangle, unit)}.`,
    ],
  });
}
