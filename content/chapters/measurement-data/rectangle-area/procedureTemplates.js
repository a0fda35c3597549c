import {
  CENTIMETER,
  createChoiceQuestion,
  createNumericQuestion,
  FOOT,
  formatAmount,
  formatArea,
  formatShortAmount,
  formatSquareUnit,
  INCH,
  mapResponse,
  METER,
  YARD,
} from '../../../authoring/index.js';
import { drawRectangle } from '../../../figures/rectangleGrid/index.js';
import { applyAreaPerimeterSwap } from '../../../misconceptions/rules/measurement.js';
import {
  createRectangle,
  formatSize,
  getAreaFields,
  pickRectangle,
  SIDE_UNITS,
} from '../shared/rectangles.js';
import { explainArea } from './areaSteps.js';

const FLAT_OBJECTS = [
  { noun: 'sticker', unit: CENTIMETER, minSide: 3, maxSide: 8 },
  { noun: 'rug', unit: FOOT, minSide: 4, maxSide: 10 },
  { noun: 'photo', unit: INCH, minSide: 4, maxSide: 10 },
  { noun: 'swimming pool', unit: METER, minSide: 5, maxSide: 12 },
  { noun: 'stage', unit: YARD, minSide: 5, maxSide: 11 },
  { noun: 'lunch tray', unit: INCH, minSide: 7, maxSide: 12 },
];

export function createLabeledSidesQuestion(random) {
  const rectangle = pickRectangle(random, { minSide: 3, maxSide: 12 });
  const unit = random.pickInRotation(SIDE_UNITS);
  return createNumericQuestion({
    prompt: `What is the area of this rectangle in ${formatSquareUnit(unit)}?`,
    picture: drawRectangle({ ...rectangle, unit: unit.symbol }),
    ...getAreaFields(rectangle, unit),
    clue: `A row of ${rectangle.length} squares fits along the top. How many rows cover the rectangle?`,
    steps: explainArea(rectangle, unit),
  });
}

export function createSquareAreaQuestion(random) {
  const side = random.pickInRotation([5, 6, 7, 8, 11, 12]);
  const square = createRectangle(side, side);
  const unit = random.pickInRotation(SIDE_UNITS);
  const sideLabel = formatShortAmount(side, unit);
  return createNumericQuestion({
    prompt: `This shape is a **square**. What is its area in ${formatSquareUnit(unit)}?`,
    picture: {
      ...drawRectangle({ ...square, sideLabels: { top: sideLabel } }),
      altText: `A square: the top side is labeled ${sideLabel}.`,
    },
    ...getAreaFields(square, unit),
    clue: 'Only one side has a label. What do you know about the other sides of a square?',
    steps: [
      `All sides of a square are equal, so the width is ${formatAmount(side, unit)} too.`,
      ...explainArea(square, unit),
    ],
  });
}

export function createAreaUnitQuestion(random) {
  const { noun, unit, ...sideRange } = random.pickInRotation(FLAT_OBJECTS);
  const rectangle = pickRectangle(random, sideRange);
  const { length, width, area } = rectangle;
  const swap = applyAreaPerimeterSwap(rectangle, 'area');
  return createChoiceQuestion({
    prompt: `A ${noun} is a rectangle ${formatSize(rectangle, unit)}. What is its area?`,
    answer: formatArea(area, unit),
    distractors: [
      { response: formatAmount(area, unit), misconceptionId: 'area-unit-linear' },
      mapResponse(swap, (perimeter) => formatArea(perimeter, unit)),
      mapResponse(swap, (perimeter) => formatAmount(perimeter, unit)),
    ],
    clue: `Both the number and the unit matter. What would you count to cover the ${noun}?`,
    steps: [
      `It takes ${length} × ${width} = ${area} squares to cover the ${noun}.`,
      `Each square is 1 square ${unit.singular}, so the area is ${formatArea(area, unit)}.`,
    ],
  });
}
