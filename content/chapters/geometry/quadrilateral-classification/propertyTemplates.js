import {
  createChoiceQuestion,
  createTapFigureQuestion,
  getLetter,
  getTapResponses,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawPolygonGallery, drawPolygonPanels } from '../../../figures/polygon/index.js';
import { rotatePoints } from '../../../geometry/points.js';
import { countCorners, getParallelSidePairs } from '../../../geometry/polygons.js';
import { markRightAngles, SHAPES, tiltShape } from '../shared/shapes.js';
import { createSortingQuestion } from '../shared/sortingRule.js';
import { CLASS_RULES, describeProperties, markSidesAndAngles } from './quadrilaterals.js';

const { square, rectangle, rhombus, parallelogram, isoscelesTrapezoid, rightTrapezoid, kite } =
  SHAPES;

const PARALLEL_RULE = {
  text: 'some parallel sides',
  isMatch: (vertices) => getParallelSidePairs(vertices).length > 0,
};
const PERPENDICULAR_RULE = {
  text: 'some perpendicular sides',
  isMatch: (vertices) => countCorners(vertices, 'right') > 0,
};
const RULES = [PARALLEL_RULE, PERPENDICULAR_RULE, CLASS_RULES.rhombus, CLASS_RULES.rectangle];

// `tiltedShape` differs from `target` only by its right angles, which a tilt disguises.
const PROPERTY_SEARCHES = [
  { target: parallelogram, tiltedShape: rectangle, others: [isoscelesTrapezoid, kite] },
  { target: isoscelesTrapezoid, tiltedShape: rightTrapezoid, others: [parallelogram, square] },
  { target: rhombus, tiltedShape: square, others: [rightTrapezoid, isoscelesTrapezoid] },
];

const SHAPE_PAIRS = [
  [rectangle, isoscelesTrapezoid],
  [kite, square],
  [rhombus, rightTrapezoid],
  [rightTrapezoid, kite],
];

const SORTINGS = [
  {
    members: [rightTrapezoid, square, kite],
    others: [parallelogram, isoscelesTrapezoid, rhombus],
    confusion: { rule: PARALLEL_RULE, misconceptionId: 'parallel-perpendicular-swap' },
    observation: 'Every shape that fits has two sides that meet at a right angle.',
  },
  {
    members: [isoscelesTrapezoid, rectangle, rhombus],
    others: [rotatePoints(kite, 90), SHAPES.rightTriangle],
    confusion: { rule: PERPENDICULAR_RULE, misconceptionId: 'parallel-perpendicular-swap' },
    observation: 'Every shape that fits has two sides that stay the same distance apart.',
  },
  {
    members: [rectangle, rotatePoints(square, 45), rotatePoints(rectangle, 60)],
    others: [rightTrapezoid, rhombus, parallelogram],
    observation: 'In every shape that fits, all the corners are square.',
  },
];

export function createPropertySearchQuestion(random) {
  const { target, tiltedShape, others } = random.pickInRotation(PROPERTY_SEARCHES);
  const properties = describeProperties(target);
  const shapes = random.shuffleItems([
    ...[target, ...others].map(markRightAngles),
    {
      ...markRightAngles(tiltShape(random, tiltedShape)),
      misconceptionId: 'orientation-dependent-classification',
    },
  ]);
  const responses = getTapResponses(
    shapes,
    ({ vertices }) => describeProperties(vertices) === properties,
  );
  return createTapFigureQuestion({
    prompt: `Tap the shape with ${properties}.`,
    figure: drawPolygonPanels(shapes),
    ...responses,
    clue: 'Rule out every shape with a square corner. Then check the opposite sides of the rest.',
    steps: [
      `Shape ${responses.distractors[0].response} has the parallel sides you need, but it has right angles too.`,
      `Only shape ${responses.answer} has ${properties}.`,
    ],
  });
}

export function createSharedPropertyQuestion(random) {
  const pair = random.pickInRotation(SHAPE_PAIRS);
  const rule = RULES.find(({ isMatch }) => pair.every(isMatch));
  const swappedRule = rule === PARALLEL_RULE ? PERPENDICULAR_RULE : PARALLEL_RULE;
  const formatChoice = ({ text }) => `Both have ${text}.`;
  return createChoiceQuestion({
    prompt: 'What do these two shapes have in common?',
    picture: drawPolygonGallery(
      pair.map((vertices, index) => ({
        ...markSidesAndAngles(vertices),
        caption: `Shape ${getLetter(index)}`,
      })),
      { columnCount: 2, itemHeight: 104 },
    ),
    answer: formatChoice(rule),
    distractors: [
      { response: formatChoice(swappedRule), misconceptionId: 'parallel-perpendicular-swap' },
    ],
    wrongChoices: RULES.map(formatChoice),
    clue: 'List what is true of shape A. Then cross out anything that is not true of shape B.',
    steps: [
      ...pair.map(
        (vertices, index) => `Shape ${getLetter(index)} has ${describeProperties(vertices)}.`,
      ),
      rule === PERPENDICULAR_RULE && 'Sides that meet at a right angle are perpendicular.',
      formatChoice(rule),
    ],
  });
}

export function createSortingTableQuestion(random) {
  const vertices = rotatePoints(
    random.pickInRotation([rightTrapezoid, square, kite, parallelogram]),
    25,
  );
  const pairCount = getParallelSidePairs(vertices).length;
  const hasRightAngle = PERPENDICULAR_RULE.isMatch(vertices);
  const getRowLetters = (rowIndex) => [getLetter(2 * rowIndex), getLetter(2 * rowIndex + 1)];
  const [rightAngleLetter, noRightAngleLetter] = getRowLetters(pairCount);
  const answer = hasRightAngle ? rightAngleLetter : noRightAngleLetter;
  const table = drawDataTable({
    headers: ['Parallel sides', 'Has a right angle', 'No right angles'],
    rows: ['None', 'Just 1 pair', '2 pairs'].map((name, index) => [name, ...getRowLetters(index)]),
    tapTarget: 'cell',
  });
  return createTapFigureQuestion({
    prompt: 'Tap the box in the table where this tile belongs.',
    picture: drawPolygonGallery([{ ...markRightAngles(vertices), caption: 'Tile' }], {
      columnCount: 1,
      itemHeight: 96,
    }),
    figure: {
      ...table,
      regions: table.regions.map((region) => ({ ...region, label: `Box ${region.id}` })),
    },
    answer,
    distractors: [
      hasRightAngle && {
        response: noRightAngleLetter,
        misconceptionId: 'orientation-dependent-classification',
      },
    ],
    clue: 'Count the pairs of parallel sides to find the row. Then check the corners to find the column.',
    steps: [
      `The tile has ${describeProperties(vertices)}.`,
      `That row and that column meet at box ${answer}.`,
    ],
  });
}

export function createSortingRuleQuestion(random) {
  return createSortingQuestion(random, { ...random.pickInRotation(SORTINGS), rules: RULES });
}
