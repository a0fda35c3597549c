import {
  createChoiceQuestion,
  createTapFigureQuestion,
  FOOT,
  formatAmount,
  formatArea,
  formatList,
  getLetter,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawRectanglePanels } from '../../../figures/rectangleGrid/index.js';
import {
  createRectangle,
  formatAreaEquation,
  formatPerimeterEquation,
  listRectangles,
  SIDE_UNITS,
} from '../shared/rectangles.js';
import { formatGivenMeasure } from './missingSide.js';

const RECTANGLES = listRectangles({ minSide: 2, maxSide: 12 });

// Each shares its area with one of the `RECTANGLES`, and its perimeter with another.
const TARGET_RECTANGLES = [
  createRectangle(6, 4),
  createRectangle(10, 3),
  createRectangle(9, 4),
  createRectangle(5, 4),
  createRectangle(8, 5),
  createRectangle(6, 2),
];

const MEASURE_PAIRS = [
  { equalMeasure: 'perimeter', differentMeasure: 'area', formatEquation: formatPerimeterEquation },
  { equalMeasure: 'area', differentMeasure: 'perimeter', formatEquation: formatAreaEquation },
];

/** `matches.area` has only the area of `target`, and `matches.perimeter` has only its perimeter. */
function pickRelatedRectangles(random) {
  const target = random.pickInRotation(TARGET_RECTANGLES);
  const hasEqualArea = ({ area }) => area === target.area;
  const hasEqualPerimeter = ({ perimeter }) => perimeter === target.perimeter;
  const similarRectangles = random.shuffleItems(
    RECTANGLES.filter(({ area }) => Math.abs(area - target.area) <= 10),
  );
  return {
    target,
    matches: {
      area: similarRectangles.find((other) => hasEqualArea(other) && !hasEqualPerimeter(other)),
      perimeter: similarRectangles.find(
        (other) => hasEqualPerimeter(other) && !hasEqualArea(other),
      ),
    },
    unrelatedRectangles: similarRectangles.filter(
      (other) => !hasEqualArea(other) && !hasEqualPerimeter(other),
    ),
  };
}

export function createBothMeasuresQuestion(random) {
  const { target, matches, unrelatedRectangles } = pickRelatedRectangles(random);
  const unit = random.pickInRotation(SIDE_UNITS);
  const { options, answer } = shuffleOptions(random, {
    answer: target,
    wrongOptions: [matches.area, matches.perimeter, unrelatedRectangles[0]],
  });
  const equalAreaLetters = options.flatMap(({ area }, index) =>
    area === target.area ? getLetter(index) : [],
  );
  return createTapFigureQuestion({
    prompt: `Tap the rectangle that has an area of ${formatArea(target.area, unit)} **and** a perimeter of ${formatAmount(target.perimeter, unit)}.`,
    figure: drawRectanglePanels({ rectangles: options, unit: unit.symbol }),
    answer,
    clue: 'More than one rectangle has the right area. Find those first, and then check their perimeters.',
    steps: [
      `Rectangles ${formatList(equalAreaLetters)} both have an area of ${formatArea(target.area, unit)}.`,
      `Of those two, only Rectangle ${answer} has the right perimeter: ${formatPerimeterEquation(target, unit)}.`,
    ],
  });
}

export function createOneEqualMeasureQuestion(random) {
  const { equalMeasure, differentMeasure, formatEquation } = random.pickInRotation(MEASURE_PAIRS);
  const noun = random.pickInRotation(['rug', 'sandbox', 'flower bed']);
  const { target, matches, unrelatedRectangles } = pickRelatedRectangles(random);
  const match = matches[equalMeasure];
  const formatSides = ({ length, width }) => `${length} feet by ${width} feet`;
  const differentAmounts = [target, match].map((rectangle) =>
    formatGivenMeasure(rectangle, differentMeasure, FOOT),
  );
  return createChoiceQuestion({
    prompt: `A ${noun} is ${formatSides(target)}. Which size has the **same ${equalMeasure}** but a different ${differentMeasure}?`,
    answer: formatSides(match),
    distractors: [
      { response: formatSides(matches[differentMeasure]), misconceptionId: 'area-perimeter-swap' },
    ],
    wrongChoices: unrelatedRectangles.map(formatSides),
    clue: `Find the ${equalMeasure} of the ${noun} first. Then test each size.`,
    steps: [
      `The ${equalMeasure} of the ${noun} is ${formatEquation(target, FOOT)}.`,
      `One other size has that ${equalMeasure}: ${formatEquation(match, FOOT)}.`,
      `The two ${differentMeasure}s are different: ${formatList(differentAmounts)}. So the size is ${formatSides(match)}.`,
    ],
  });
}
