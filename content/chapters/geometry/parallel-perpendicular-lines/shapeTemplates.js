import {
  createNumericQuestion,
  createTapFigureQuestion,
  formatCount,
  getLetter,
  getTapResponses,
} from '../../../authoring/index.js';
import { getDirectionDegrees } from '../../../drawing/geometry.js';
import { drawLineGrid } from '../../../figures/lineDiagram/index.js';
import { describeGridMove } from '../../../figures/parts/pointGrid.js';
import { drawPolygon } from '../../../figures/polygon/index.js';
import { classifyLinePair } from '../../../geometry/angles.js';
import { createTrapezoid } from '../../../geometry/outlines.js';
import { rotatePoints } from '../../../geometry/points.js';
import { countCorners, getParallelSidePairs, getSides } from '../../../geometry/polygons.js';
import { markRightAngles, SHAPES } from '../shared/shapes.js';
import { DEFINITIONS, findMisconceptionId } from './linePairs.js';

const SIDE_APPEARANCES = {
  parallel: 'stays the same distance from the thick side',
  perpendicular: 'meets the thick side at a square corner',
  intersecting: 'meets the thick side on a slant',
};

const RELATED_SIDE_CASES = [
  { targetRelation: 'perpendicular', leftDegrees: 90, rightDegrees: 60, rotationDegrees: 20 },
  { targetRelation: 'parallel', leftDegrees: 90, rightDegrees: 55, rotationDegrees: 195 },
  { targetRelation: 'perpendicular', leftDegrees: 58, rightDegrees: 90, rotationDegrees: 160 },
];

const PAIR_COUNT_CASES = [
  { shape: SHAPES.rectangle, relation: 'parallel' },
  { shape: SHAPES.rightTriangle, relation: 'perpendicular' },
  { shape: SHAPES.hexagon, relation: 'parallel' },
  { shape: SHAPES.isoscelesTrapezoid, relation: 'parallel' },
  { shape: SHAPES.square, relation: 'perpendicular' },
  { shape: SHAPES.parallelogram, relation: 'parallel' },
  { shape: SHAPES.rightTrapezoid, relation: 'perpendicular' },
  { shape: SHAPES.kite, relation: 'parallel' },
];

const GRID_CASES = [
  {
    segmentStart: { x: -4, y: -1 },
    segmentEnd: { x: 0, y: -3 },
    point: { x: 0, y: 1 },
    candidates: [
      { x: 4, y: -3 },
      { x: 4, y: -1 },
      { x: 4, y: 1 },
      { x: 1, y: 3 },
    ],
  },
  {
    segmentStart: { x: 0, y: -3 },
    segmentEnd: { x: 3, y: 0 },
    point: { x: -3, y: 0 },
    candidates: [
      { x: -5, y: 2 },
      { x: -3, y: 3 },
      { x: 0, y: 3 },
      { x: 0, y: 1 },
    ],
  },
  {
    segmentStart: { x: -4, y: 2 },
    segmentEnd: { x: -3, y: -1 },
    point: { x: 0, y: 1 },
    candidates: [
      { x: 1, y: -2 },
      { x: 3, y: -2 },
      { x: 4, y: 0 },
      { x: 3, y: 2 },
    ],
  },
];

export function createRelatedSideQuestion(random) {
  const { targetRelation, rotationDegrees, ...baseAngles } =
    random.pickInRotation(RELATED_SIDE_CASES);
  const vertices = rotatePoints(
    createTrapezoid({ base: 7, height: 4, ...baseAngles }),
    rotationDegrees,
  );
  const [boldSide, ...otherSides] = getSides(vertices);
  const candidates = otherSides.map(({ degrees }) => {
    const relation = classifyLinePair(boldSide.degrees, degrees);
    const isTouching = relation !== 'parallel';
    return {
      relation,
      misconceptionId: findMisconceptionId({ relation, isTouching }, targetRelation),
    };
  });
  const responses = getTapResponses(candidates, ({ relation }) => relation === targetRelation);
  const descriptions = candidates.map(
    ({ relation }, index) => `Side ${getLetter(index)} ${SIDE_APPEARANCES[relation]}.`,
  );
  return createTapFigureQuestion({
    prompt: `Tap the letter of the side that is **${targetRelation}** to the thick side.`,
    figure: {
      ...drawPolygon({
        ...markRightAngles(vertices),
        boldSideIndex: boldSide.index,
        tapTargets: 'sides',
      }),
      altText: `A four-sided shape with one thick side. ${descriptions.join(' ')}`,
    },
    ...responses,
    clue: 'Turn the picture until the thick side lies flat. Then check how each other side runs.',
    steps: [
      DEFINITIONS[targetRelation],
      `Side ${responses.answer} ${SIDE_APPEARANCES[targetRelation]}, so those two are ${targetRelation}.`,
    ],
  });
}

function getParallelCountFields(vertices) {
  const answer = getParallelSidePairs(vertices).length;
  const oppositePairCount = vertices.length / 2;
  const hasConvergingSides = answer < oppositePairCount;
  return {
    answer,
    distractors: [
      { response: countCorners(vertices, 'right'), misconceptionId: 'parallel-perpendicular-swap' },
      hasConvergingSides && {
        response: oppositePairCount,
        misconceptionId: 'line-relation-by-visible-intersection',
      },
    ],
    clue: 'Look at each side and the side across from it. Would they meet if they kept going?',
    steps: [
      `Check the ${oppositePairCount} pairs of opposite sides. Parallel sides stay the same distance apart.`,
      hasConvergingSides
        ? 'Sides that lean toward each other would meet, so they do not count.'
        : 'Here, no pair of opposite sides would ever meet.',
      `The shape has ${formatCount(answer, 'pair')} of parallel sides.`,
    ],
  };
}

function getPerpendicularCountFields(vertices) {
  const answer = countCorners(vertices, 'right');
  return {
    answer,
    distractors: [
      {
        response: getParallelSidePairs(vertices).length,
        misconceptionId: 'parallel-perpendicular-swap',
      },
      answer < vertices.length && {
        response: vertices.length,
        misconceptionId: 'line-relation-by-visible-intersection',
      },
    ],
    clue: 'A pair of sides meets at every corner. What kind of corner do perpendicular sides make?',
    steps: [
      `Perpendicular sides meet at a right angle. This shape has ${formatCount(answer, 'right angle')}.`,
      `So it has ${formatCount(answer, 'pair')} of perpendicular sides.`,
    ],
  };
}

export function createSidePairCountQuestion(random) {
  const { shape, relation } = random.pickInRotation(PAIR_COUNT_CASES);
  const vertices = rotatePoints(shape, random.pickItem([15, 165, 200]));
  return createNumericQuestion({
    prompt: `How many pairs of **${relation}** sides does this shape have?`,
    picture: drawPolygon(markRightAngles(vertices)),
    ...(relation === 'parallel'
      ? getParallelCountFields(vertices)
      : getPerpendicularCountFields(vertices)),
  });
}

export function createParallelSegmentQuestion(random) {
  const grid = random.pickInRotation(GRID_CASES);
  const segmentDegrees = getDirectionDegrees(grid.segmentStart, grid.segmentEnd);
  const candidates = grid.candidates.map((candidate) => {
    const relation = classifyLinePair(segmentDegrees, getDirectionDegrees(grid.point, candidate));
    return {
      relation,
      misconceptionId: relation === 'perpendicular' && 'parallel-perpendicular-swap',
    };
  });
  const responses = getTapResponses(candidates, ({ relation }) => relation === 'parallel');
  return createTapFigureQuestion({
    prompt:
      'A new segment starts at R. It must be **parallel** to segment PQ. Tap the point where it could end.',
    figure: drawLineGrid(grid),
    ...responses,
    clue: 'Count the squares across, and then up or down, to get from P to Q.',
    steps: [
      `From P to Q, you move ${describeGridMove(grid.segmentStart, grid.segmentEnd)}.`,
      'A parallel segment has the same slant, so make the same move from R.',
      `You land on point ${responses.answer}.`,
    ],
  });
}
