import {
  createNumericQuestion,
  createTapFigureQuestion,
  formatArea,
  formatList,
  formatSquareUnit,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawRectangle, drawRectanglePanels } from '../../../figures/rectangleGrid/index.js';
import {
  formatAreaEquation,
  getAreaFields,
  listRectangles,
  pickRectangle,
  SIDE_UNITS,
} from '../shared/rectangles.js';

const PANEL_RECTANGLES = listRectangles({ minSide: 3, maxSide: 10 });

export function createPartialTilingQuestion(random) {
  const rectangle = pickRectangle(random, { minSide: 3, maxSide: 10 });
  const unit = random.pickInRotation(SIDE_UNITS);
  return createNumericQuestion({
    prompt: `Each small square covers 1 square ${unit.singular}. What is the area of the **whole** rectangle?`,
    picture: drawRectangle({ ...rectangle, tiling: 'partial', sideLabels: {} }),
    ...getAreaFields(rectangle, unit),
    clue: 'Count the squares in the top row. How many rows like that will fill the rectangle?',
    steps: [
      `The top row has ${rectangle.length} squares.`,
      `The left column shows that ${rectangle.width} rows fit, counting the top row.`,
      `The area is ${formatAreaEquation(rectangle, unit)}.`,
    ],
  });
}

export function createGivenAreaQuestion(random) {
  const area = random.pickInRotation([20, 24, 28, 30, 32]);
  const unit = random.pickInRotation(SIDE_UNITS);
  const target = random.pickItem(PANEL_RECTANGLES.filter((rectangle) => rectangle.area === area));
  const others = random.shuffleItems(
    PANEL_RECTANGLES.filter((rectangle) => rectangle.area !== area),
  );
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: target,
    distractors: [
      {
        response: others.find(({ perimeter }) => perimeter === area),
        misconceptionId: 'area-perimeter-swap',
      },
    ],
    wrongOptions: others
      .filter((rectangle) => rectangle.perimeter !== area && Math.abs(rectangle.area - area) <= 8)
      .slice(0, 2),
  });
  return createTapFigureQuestion({
    prompt: `Tap the rectangle with an area of ${formatArea(area, unit)}.`,
    figure: drawRectanglePanels({ rectangles: options, unit: unit.symbol }),
    answer,
    distractors,
    clue: 'Take one rectangle at a time. How many rows of squares would cover it, and how many are in a row?',
    steps: [
      `Multiply each length by its width. The areas are ${formatList(options.map((option) => option.area))} ${formatSquareUnit(unit)}.`,
      `Rectangle ${answer} is the match: ${formatAreaEquation(target, unit)}.`,
    ],
  });
}
