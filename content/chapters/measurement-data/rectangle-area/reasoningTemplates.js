import {
  BLANK,
  createClaimQuestion,
  createNumericQuestion,
  FOOT,
  formatAmount,
  formatArea,
  formatCount,
  pickChild,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawRectangle } from '../../../figures/rectangleGrid/index.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import { pickRectangle, SIDE_UNITS } from '../shared/rectangles.js';
import { explainArea } from './areaSteps.js';

const TILING_SITUATIONS = [
  { surface: 'patio', pieces: 'square stones' },
  { surface: 'quilt', pieces: 'square patches' },
  { surface: 'picture', pieces: 'square tiles' },
  { surface: 'play mat', pieces: 'foam squares' },
];

const LENGTH_NOTES = [
  { label: 'Door height', value: 7 },
  { label: 'Hose length', value: 25 },
  { label: 'Desk width', value: 4 },
  { label: 'Pool depth', value: 6 },
];

const AREA_NOTES = [
  { label: 'Rug area', value: 24 },
  { label: 'Patio area', value: 80 },
  { label: 'Wall area', value: 96 },
  { label: 'Quilt area', value: 42 },
];

// Each table has 5 rows, so the count of correct rows never equals the count of wrong rows.
const NOTE_SETS = [
  { lengthCount: 2, areaCount: 3, wrongAreaCount: 2 },
  { lengthCount: 1, areaCount: 4, wrongAreaCount: 3 },
  { lengthCount: 3, areaCount: 2, wrongAreaCount: 1 },
  { lengthCount: 3, areaCount: 2, wrongAreaCount: 2 },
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

export function createUnitCheckQuestion(random) {
  const { lengthCount, areaCount, wrongAreaCount } = random.pickInRotation(NOTE_SETS);
  const lengthRows = random
    .pickItems(LENGTH_NOTES, lengthCount)
    .map(({ label, value }) => [label, formatAmount(value, FOOT)]);
  const areaNotes = random.pickItems(AREA_NOTES, areaCount);
  const areaRows = areaNotes.map(({ label, value }, index) => [
    label,
    index < wrongAreaCount ? formatAmount(value, FOOT) : formatArea(value, FOOT),
  ]);
  const rows = random.shuffleItems([...lengthRows, ...areaRows]);
  const answer = rows.length - wrongAreaCount;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} measured some things and made this table. How many rows use the **correct** kind of unit?`,
    picture: drawDataTable({ headers: ['Measured', 'Result'], rows }),
    answer,
    unit: 'rows',
    distractors: [{ response: rows.length, misconceptionId: 'area-unit-linear' }],
    clue: 'Take one row at a time. Is it measured along a line, or does it cover a flat space?',
    steps: [
      'A distance along a line is measured in feet. An area is measured in square feet.',
      ...areaNotes
        .slice(0, wrongAreaCount)
        .map(
          ({ label, value }) => `The ${label.toLowerCase()} should be ${formatArea(value, FOOT)}.`,
        ),
      `That leaves ${formatCount(answer, 'correct row')}.`,
    ],
  });
}
