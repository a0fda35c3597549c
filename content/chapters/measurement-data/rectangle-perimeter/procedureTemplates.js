import {
  CENTIMETER,
  createNumericQuestion,
  FOOT,
  formatAmount,
  INCH,
  METER,
} from '../../../authoring/index.js';
import { drawRectangle } from '../../../figures/rectangleGrid/index.js';
import {
  createRectangle,
  formatPerimeterEquation,
  getPerimeterFields,
  pickRectangle,
  SIDE_UNITS,
} from '../shared/rectangles.js';
import { drawOutline, explainPerimeter } from './perimeterWork.js';

const SQUARE_OBJECTS = [
  { noun: 'game board', unit: INCH, minSide: 14, maxSide: 20 },
  { noun: 'dance floor', unit: METER, minSide: 5, maxSide: 9 },
  { noun: 'floor tile', unit: CENTIMETER, minSide: 21, maxSide: 35 },
  { noun: 'patio', unit: FOOT, minSide: 10, maxSide: 13 },
];

export function createGridEdgesQuestion(random) {
  const rectangle = pickRectangle(random, { minSide: 2, maxSide: 9 });
  const unit = random.pickInRotation(SIDE_UNITS);
  return createNumericQuestion({
    prompt: `Each small square is 1 ${unit.singular} on a side. What is the **perimeter** of the whole rectangle in ${unit.plural}?`,
    picture: drawRectangle({ ...rectangle, tiling: 'full', measure: 'perimeter', sideLabels: {} }),
    ...getPerimeterFields(rectangle, unit),
    clue: 'Start at a corner. Count the steps along the outside edge until you are back at that corner.',
    steps: [
      `The top and the bottom are each ${formatAmount(rectangle.length, unit)} long.`,
      `The left and right sides are each ${formatAmount(rectangle.width, unit)} long.`,
      `The perimeter is ${formatPerimeterEquation(rectangle, unit)}.`,
    ],
  });
}

export function createLabeledSidesQuestion(random) {
  const rectangle = pickRectangle(random, { minSide: 6, maxSide: 30 });
  const unit = random.pickInRotation(SIDE_UNITS);
  return createNumericQuestion({
    prompt: `What is the perimeter of this rectangle in ${unit.plural}?`,
    picture: drawOutline(rectangle, unit),
    ...getPerimeterFields(rectangle, unit),
    clue: 'Opposite sides match. How long are the two sides with no label?',
    steps: explainPerimeter(rectangle, unit),
  });
}

export function createSquarePerimeterQuestion(random) {
  const { noun, unit, minSide, maxSide } = random.pickInRotation(SQUARE_OBJECTS);
  const side = random.drawInteger(minSide, maxSide);
  const square = createRectangle(side, side);
  return createNumericQuestion({
    prompt: `One side of a **square** ${noun} is ${formatAmount(side, unit)} long. What is the perimeter of the ${noun} in ${unit.plural}?`,
    ...getPerimeterFields(square, unit),
    clue: 'How many sides does a square have? What do you know about their lengths?',
    steps: [
      `A square has 4 equal sides, so each side is ${formatAmount(side, unit)} long.`,
      `The perimeter is 4 × ${side} = ${formatAmount(square.perimeter, unit)}.`,
    ],
  });
}
