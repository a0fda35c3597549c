import {
  capitalizeText,
  createNumericQuestion,
  FOOT,
  formatAmount,
  formatArea,
  formatSquareUnit,
  INCH,
  METER,
  YARD,
} from '../../../authoring/index.js';
import { drawLShape, drawRectangleBorder } from '../../../figures/rectangleGrid/index.js';
import {
  applyAreaPerimeterSwap,
  applyPerimeterTwoSidesToMissingSide,
} from '../../../misconceptions/rules/measurement.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  createRectangle,
  formatAreaEquation,
  pickRectangle,
  SIDE_UNITS,
} from '../shared/rectangles.js';
import { drawMissingWidth, listSideFromAreaDistractors } from './missingSide.js';

const L_SHAPED_SURFACES = [
  { noun: 'deck', unit: METER },
  { noun: 'flower bed', unit: FOOT },
  { noun: 'lawn', unit: YARD },
];

const BORDER_SITUATIONS = [
  { name: 'pool', border: 'deck', unit: METER, lengths: [8, 10], widths: [5, 6], borderWidth: 2 },
  { name: 'photo', border: 'frame', unit: INCH, lengths: [7], widths: [5], borderWidth: 1 },
  { name: 'pond', border: 'path', unit: YARD, lengths: [9, 10], widths: [4, 6], borderWidth: 1 },
];

export function createSideFromAreaQuestion(random) {
  // A `width` of 2 or 4 makes a distractor equal `length`, which a child may copy from the label.
  const width = random.pickInRotation([3, 5, 6, 7, 8]);
  const rectangle = createRectangle(random.pickInRotation([7, 8, 7, 9, 9]), width);
  const unit = random.pickInRotation(SIDE_UNITS);
  const { length, area } = rectangle;
  return createNumericQuestion({
    prompt: `Use the area to find the width, w, of this rectangle in ${unit.plural}.`,
    picture: drawMissingWidth(rectangle, 'area', unit),
    answer: width,
    unit: unit.plural,
    distractors: listSideFromAreaDistractors(area, length),
    clue: `One row holds ${length} squares. How many rows make ${area} squares?`,
    steps: [
      `Length times width is the area, so ${length} × w = ${area}.`,
      `Divide to find the width: ${area} ÷ ${length} = ${formatAmount(width, unit)}.`,
    ],
  });
}

export function createSideFromPerimeterQuestion(random) {
  const rectangle = pickRectangle(random, { minSide: 4, maxSide: 20 });
  const unit = random.pickInRotation(SIDE_UNITS);
  const { length, width, perimeter } = rectangle;
  const halfPerimeter = length + width;
  return createNumericQuestion({
    prompt: `Use the perimeter to find the width, w, of this rectangle in ${unit.plural}.`,
    picture: drawMissingWidth(rectangle, 'perimeter', unit),
    answer: width,
    unit: unit.plural,
    distractors: [
      applyPerimeterTwoSidesToMissingSide(perimeter, length),
      applyIntermediateResultAsAnswer(halfPerimeter),
      applyIntermediateResultAsAnswer(2 * width),
      perimeter % length === 0 && {
        response: perimeter / length,
        misconceptionId: 'area-perimeter-swap',
      },
    ],
    clue: `It is ${formatAmount(perimeter, unit)} all the way around. How far is halfway around?`,
    steps: [
      `One length and one width make half of the perimeter: ${perimeter} ÷ 2 = ${halfPerimeter}.`,
      `Take away the length to find the width: ${halfPerimeter} − ${length} = ${formatAmount(width, unit)}.`,
    ],
  });
}

export function createLShapeAreaQuestion(random) {
  const { noun, unit } = random.pickInRotation(L_SHAPED_SURFACES);
  const left = createRectangle(random.drawInteger(3, 5), random.drawInteger(7, 9));
  const right = createRectangle(random.drawInteger(4, 7), random.drawInteger(3, 5));
  const outer = createRectangle(left.length + right.length, left.width);
  const cutout = { length: right.length, width: left.width - right.width };
  const shape = { ...outer, cutout, unit: unit.symbol };
  const answer = left.area + right.area;
  return createNumericQuestion({
    prompt: `This ${noun} is made of two rectangles. What is its area in ${formatSquareUnit(unit)}?`,
    picture: drawLShape(shape),
    answer,
    unit: formatSquareUnit(unit),
    distractors: [
      // An L shape has the perimeter of its bounding rectangle.
      applyAreaPerimeterSwap(outer, 'area'),
      ...[left, right, outer].map(({ area }) => applyIntermediateResultAsAnswer(area)),
    ],
    clue: 'Cut straight down from the inside corner. What are the sides of each rectangle?',
    steps: [
      `Cut down from the inside corner. The left part covers ${formatAreaEquation(left, unit)}.`,
      `The length of the right part is ${outer.length} − ${left.length} = ${formatAmount(right.length, unit)}.`,
      `The right part covers ${formatAreaEquation(right, unit)}.`,
      `The whole ${noun} covers ${left.area} + ${right.area} = ${formatArea(answer, unit)}.`,
    ],
    explanationPicture: drawLShape({ ...shape, isSplit: true }),
  });
}

export function createBorderAreaQuestion(random) {
  const { name, border, unit, lengths, widths, borderWidth } =
    random.pickInRotation(BORDER_SITUATIONS);
  const inner = createRectangle(random.pickItem(lengths), random.pickItem(widths));
  const addedLength = 2 * borderWidth;
  const outer = createRectangle(inner.length + addedLength, inner.width + addedLength);
  const answer = outer.area - inner.area;
  return createNumericQuestion({
    prompt: `The shaded part is a ${border} around a ${name}. What is the area of **just the ${border}** in ${formatSquareUnit(unit)}?`,
    picture: drawRectangleBorder({
      ...outer,
      cutout: { ...inner, name: capitalizeText(name) },
      unit: unit.symbol,
    }),
    answer,
    unit: formatSquareUnit(unit),
    distractors: [
      applyAreaPerimeterSwap(outer, 'area'),
      ...[outer, inner].map(({ area }) => applyIntermediateResultAsAnswer(area)),
    ],
    clue: `Start with the area of the big rectangle. Which part of it is not the ${border}?`,
    steps: [
      `The ${border} and the ${name} together cover ${formatAreaEquation(outer, unit)}.`,
      `The ${name} covers ${formatAreaEquation(inner, unit)}.`,
      `The ${border} is the rest: ${outer.area} − ${inner.area} = ${formatArea(answer, unit)}.`,
    ],
  });
}
