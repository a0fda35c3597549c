import { createClaimQuestion } from '../../../authoring/claimQuestion.js';
import { BLANK, createNumericQuestion, pickChild } from '../../../authoring/index.js';
import { drawRectangle } from '../../../figures/rectangleGrid/index.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import { pickRectangle, SIDE_UNITS } from '../shared/rectangles.js';
import { formatAmount, formatArea } from '../shared/units.js';
import { explainArea } from './areaSteps.js';

const TILING_SITUATIONS = [
  { surface: 'patio', pieces: 'square stones' },
  { surface: 'quilt', pieces: 'square patches' },
  { surface: 'picture', pieces: 'square tiles' },
  { surface: 'play mat', pieces: 'foam squares' },
];

export function createAreaClaimQuestion(random) {
  const child = pickChild(random);
  const rectangle = pickRectangle(random, { minSide: 3, maxSide: 12 });
  const unit = random.pickInRotation(SIDE_UNITS);
  const answer = formatArea(rectangle.area, unit);
  const linearResult = formatAmount(rectangle.area, unit);
  const fourSideResult = formatArea(rectangle.perimeter, unit);
  const twoSideResult = formatAmount(rectangle.length + rectangle.width, unit);
  const methodsByResult = {
    [answer]: 'Multiply length by width',
    [linearResult]: 'Multiply length by width',
    [fourSideResult]: 'Add all four side lengths',
    [twoSideResult]: 'Add the length and width',
  };
  const claim = random.pickInRotation([fourSideResult, answer, linearResult, twoSideResult]);
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} says, “The area of this rectangle is ${claim}.”`,
    picture: drawRectangle({ ...rectangle, unit: unit.symbol }),
    formatStatement: (result) => `${methodsByResult[result]} to get ${result}.`,
    answer,
    distractors: [
      { response: linearResult, misconceptionId: 'area-unit-linear' },
      { response: fourSideResult, misconceptionId: 'area-perimeter-swap' },
    ],
    wrongChoices: [twoSideResult],
    clue: `Find the area yourself. Then check both ${child.possessive} number and ${child.possessive} unit.`,
    steps: explainArea(rectangle, unit),
  });
}

export function createRowCountQuestion(random) {
  const { surface, pieces } = random.pickInRotation(TILING_SITUATIONS);
  const rowCount = random.pickInRotation([4, 6, 7, 8, 9]);
  const rowLength = random.pickItem([5, 6, 7, 8, 9].filter((count) => count !== rowCount));
  const area = rowCount * rowLength;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} makes a ${surface} from ${area} ${pieces}. They form a rectangle with ${rowLength} in each row. How many rows are there?`,
    answer: rowCount,
    unit: 'rows',
    distractors: [applyMissingFactorBySubtraction(area, rowLength)],
    clue: `One row uses ${rowLength}, and two rows use ${2 * rowLength}. How many rows use all ${area}?`,
    steps: [
      `The rows are equal, so ${BLANK} × ${rowLength} = ${area}.`,
      `Divide to find the missing factor: ${area} ÷ ${rowLength} = ${rowCount} rows.`,
    ],
  });
}
