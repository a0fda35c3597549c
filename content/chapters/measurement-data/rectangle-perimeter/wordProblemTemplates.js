import {
  capitalizeText,
  CENTIMETER,
  createNumericQuestion,
  FOOT,
  formatAmount,
  INCH,
  METER,
  pickChild,
  propagateErrors,
  YARD,
} from '../../../authoring/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  formatPerimeterEquation,
  formatSize,
  getPerimeterFields,
  listPerimeterDistractors,
  pickRectangle,
} from '../shared/rectangles.js';
import { explainPerimeter } from './perimeterWork.js';

const BORDER_SITUATIONS = [
  { noun: 'puppy pen', material: 'fence', unit: FOOT, minSide: 6, maxSide: 16 },
  { noun: 'window', material: 'string lights', unit: INCH, minSide: 24, maxSide: 48 },
  { noun: 'dodgeball court', material: 'tape', unit: METER, minSide: 8, maxSide: 18 },
  { noun: 'pillow', material: 'fringe', unit: CENTIMETER, minSide: 30, maxSide: 55 },
  { noun: 'pumpkin patch', material: 'rope', unit: YARD, minSide: 12, maxSide: 35 },
];

const CRAFT_SITUATIONS = [
  { noun: 'card', material: 'ribbon', unit: INCH, minSide: 4, maxSide: 8, supplies: [36, 48, 60] },
  {
    noun: 'name tag',
    material: 'yarn',
    unit: CENTIMETER,
    minSide: 5,
    maxSide: 9,
    supplies: [75, 80],
  },
  { noun: 'banner', material: 'gold trim', unit: FOOT, minSide: 2, maxSide: 7, supplies: [30, 40] },
  { noun: 'photo', material: 'lace', unit: INCH, minSide: 5, maxSide: 10, supplies: [72, 90] },
];

const LAP_SITUATIONS = [
  { noun: 'playground', verb: 'runs', unit: METER, minSide: 20, maxSide: 40 },
  { noun: 'rink', verb: 'skates', unit: YARD, minSide: 15, maxSide: 35 },
  { noun: 'garden', verb: 'walks', unit: FOOT, minSide: 20, maxSide: 45 },
];

export function createBorderLengthQuestion(random) {
  const { noun, material, unit, ...sideRange } = random.pickInRotation(BORDER_SITUATIONS);
  const rectangle = pickRectangle(random, sideRange);
  return createNumericQuestion({
    prompt: `A ${noun} is a rectangle ${formatSize(rectangle, unit)}. How many ${unit.plural} of ${material} will go around it once?`,
    ...getPerimeterFields(rectangle, unit),
    clue: `Sketch the ${noun}, and write a length on every side.`,
    steps: [
      `The ${material} must go around the edge, so find the perimeter.`,
      ...explainPerimeter(rectangle, unit),
    ],
  });
}

export function createLeftoverTrimQuestion(random) {
  const { noun, material, unit, supplies, ...sideRange } = random.pickInRotation(CRAFT_SITUATIONS);
  const child = pickChild(random);
  const rectangle = pickRectangle(random, sideRange);
  const supply = random.pickItem(supplies);
  const answer = supply - rectangle.perimeter;
  return createNumericQuestion({
    prompt: `${child.name} has ${formatAmount(supply, unit)} of ${material}. ${capitalizeText(child.subject)} glues some along all four edges of a ${noun} that is ${formatSize(rectangle, unit)}. How many ${unit.plural} are **left**?`,
    answer,
    unit: unit.plural,
    distractors: [
      applyIntermediateResultAsAnswer(rectangle.perimeter),
      ...propagateErrors(listPerimeterDistractors(rectangle), (usedLength) => supply - usedLength),
    ],
    clue: `First find how much ${material} goes around the ${noun}.`,
    steps: [
      `The edges use ${formatPerimeterEquation(rectangle, unit)}.`,
      `That leaves ${supply} − ${rectangle.perimeter} = ${formatAmount(answer, unit)}.`,
    ],
  });
}

export function createLapDistanceQuestion(random) {
  const { noun, verb, unit, ...sideRange } = random.pickInRotation(LAP_SITUATIONS);
  const rectangle = pickRectangle(random, sideRange);
  const lapCount = random.drawInteger(3, 5);
  const answer = lapCount * rectangle.perimeter;
  return createNumericQuestion({
    prompt: `A ${noun} is a rectangle ${formatSize(rectangle, unit)}. ${pickChild(random).name} ${verb} around its edge ${lapCount} times. How many ${unit.plural} is that?`,
    answer,
    unit: unit.plural,
    distractors: [
      applyIntermediateResultAsAnswer(rectangle.perimeter),
      ...propagateErrors(listPerimeterDistractors(rectangle), (lapLength) => lapCount * lapLength),
    ],
    clue: `How far is one trip around the ${noun}?`,
    steps: [
      `One trip around is ${formatPerimeterEquation(rectangle, unit)}.`,
      `The ${lapCount} trips make ${lapCount} × ${rectangle.perimeter} = ${formatAmount(answer, unit)}.`,
    ],
  });
}
