import {
  createClaimQuestion,
  createTapFigureQuestion,
  FOOT,
  formatAmount,
  formatArea,
  getLetter,
  getOptionLetter,
  METER,
  pickChild,
  YARD,
} from '../../../authoring/index.js';
import { drawRectanglePanels } from '../../../figures/rectangleGrid/index.js';
import {
  formatPerimeterEquation,
  listPerimeterDistractors,
  listRectangles,
  pickRectangle,
  SIDE_UNITS,
} from '../shared/rectangles.js';
import { drawOutline, explainPerimeter } from './perimeterWork.js';

const PEN_RECTANGLES = listRectangles({ minSide: 2, maxSide: 20 });

const PEN_VARIANTS = [
  { animal: 'rabbit', area: 24, unit: FOOT, superlative: 'least', selectPerimeter: Math.min },
  { animal: 'goat', area: 36, unit: METER, superlative: 'least', selectPerimeter: Math.min },
  { animal: 'chicken', area: 48, unit: FOOT, superlative: 'most', selectPerimeter: Math.max },
  { animal: 'sheep', area: 60, unit: YARD, superlative: 'least', selectPerimeter: Math.min },
];

export function createPerimeterClaimQuestion(random) {
  const child = pickChild(random);
  const rectangle = pickRectangle(random, { minSide: 4, maxSide: 12 });
  const unit = random.pickInRotation(SIDE_UNITS);
  const { length, width, area, perimeter } = rectangle;
  const threeSideSum = perimeter - width;
  const methodsByResult = {
    [perimeter]: `Add ${length} and ${width}, then double`,
    [threeSideSum]: `Double ${length}, then add ${width}`,
    [length + width]: `Add the sides ${length} and ${width}`,
    [area]: `Multiply the sides ${length} and ${width}`,
  };
  const claim = random.pickInRotation([length + width, perimeter, length + width, area]);
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} says, “The perimeter of this rectangle is ${formatAmount(claim, unit)}.”`,
    picture: drawOutline(rectangle, unit),
    formatStatement: (result) => `${methodsByResult[result]} to get ${result}.`,
    answer: perimeter,
    distractors: listPerimeterDistractors(rectangle),
    wrongChoices: [threeSideSum],
    clue: `Picture a string ${formatAmount(claim, unit)} long. Would it fit around the rectangle exactly once?`,
    steps: explainPerimeter(rectangle, unit),
  });
}

export function createEqualAreaPensQuestion(random) {
  const { animal, area, unit, superlative, selectPerimeter } = random.pickInRotation(PEN_VARIANTS);
  const pens = random.shuffleItems(PEN_RECTANGLES.filter((pen) => pen.area === area));
  const perimeters = pens.map((pen) => pen.perimeter);
  const answer = getOptionLetter(perimeters, selectPerimeter(...perimeters));
  return createTapFigureQuestion({
    prompt: `Each ${animal} pen has an area of ${formatArea(area, unit)}. Tap the pen that needs the **${superlative}** fence.`,
    figure: drawRectanglePanels({
      rectangles: pens,
      unit: unit.symbol,
      measure: 'perimeter',
      noun: 'Pen',
    }),
    answer,
    clue: 'Equal areas can have different perimeters. Find the distance around each pen.',
    steps: [
      ...pens.map(
        (pen, index) => `Pen ${getLetter(index)}: ${formatPerimeterEquation(pen, unit)}.`,
      ),
      `Pen ${answer} needs the ${superlative} fence.`,
    ],
  });
}
