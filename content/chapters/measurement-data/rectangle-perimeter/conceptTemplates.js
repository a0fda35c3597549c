import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatAmount,
  formatList,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawRectanglePanels } from '../../../figures/rectangleGrid/index.js';
import {
  formatPerimeterEquation,
  listRectangles,
  pickRectangle,
  SIDE_UNITS,
} from '../shared/rectangles.js';
import { drawOutline } from './perimeterWork.js';

const PANEL_RECTANGLES = listRectangles({ minSide: 2, maxSide: 11 });

/** Pairs each way to write the perimeter with a wrong expression of the same form. */
function listExpressionPairs({ length, width }) {
  return [
    {
      answer: `${length} + ${width} + ${length} + ${width}`,
      wrongChoice: `${length} × ${width} × ${length} × ${width}`,
    },
    { answer: `2 × (${length} + ${width})`, wrongChoice: `(2 × ${length}) + ${width}` },
    { answer: `(2 × ${length}) + (2 × ${width})`, wrongChoice: `(2 + ${length}) + (2 + ${width})` },
  ];
}

export function createPerimeterExpressionQuestion(random) {
  const rectangle = pickRectangle(random, { minSide: 3, maxSide: 15 });
  const unit = random.pickInRotation(SIDE_UNITS);
  const { answer, wrongChoice } = random.pickInRotation(listExpressionPairs(rectangle));
  const { length, width, perimeter } = rectangle;
  return createChoiceQuestion({
    prompt: `Which expression gives the perimeter of this rectangle in ${unit.plural}?`,
    picture: drawOutline(rectangle, unit),
    answer,
    distractors: [
      { response: `${length} + ${width}`, misconceptionId: 'perimeter-two-sides' },
      { response: `${length} × ${width}`, misconceptionId: 'area-perimeter-swap' },
    ],
    wrongChoices: [wrongChoice],
    clue: 'Trace all the way around. Say the length of each side as you pass it.',
    steps: [
      `The trip around has two sides of ${formatAmount(length, unit)} and two sides of ${formatAmount(width, unit)}.`,
      `Only ${answer} adds up all four. It equals ${perimeter}.`,
    ],
  });
}

export function createGivenPerimeterQuestion(random) {
  const perimeter = random.pickInRotation([14, 16, 18, 20]);
  const unit = random.pickInRotation(SIDE_UNITS);
  const rectangles = random.shuffleItems(
    PANEL_RECTANGLES.filter((rectangle) => rectangle.area !== rectangle.perimeter),
  );
  const findByPerimeter = (value) => rectangles.find((rectangle) => rectangle.perimeter === value);
  const target = findByPerimeter(perimeter);
  const nearbyPerimeter = perimeter + random.pickInRotation([-2, 2, -4]);
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: target,
    distractors: [
      { response: findByPerimeter(2 * perimeter), misconceptionId: 'perimeter-two-sides' },
      {
        response: rectangles.find(({ area }) => area === perimeter),
        misconceptionId: 'area-perimeter-swap',
      },
    ],
    wrongOptions: [
      rectangles.find(
        (rectangle) => rectangle.perimeter === nearbyPerimeter && rectangle.area !== perimeter,
      ),
    ],
  });
  return createTapFigureQuestion({
    prompt: `Tap the rectangle with a perimeter of ${formatAmount(perimeter, unit)}.`,
    figure: drawRectanglePanels({ rectangles: options, unit: unit.symbol, measure: 'perimeter' }),
    answer,
    distractors,
    clue: 'Each rectangle has two more sides with no label. Count those sides too.',
    steps: [
      `Add all four sides of each one. The perimeters are ${formatList(options.map((option) => option.perimeter))} ${unit.plural}.`,
      `Rectangle ${answer} is the match: ${formatPerimeterEquation(target, unit)}.`,
    ],
  });
}
