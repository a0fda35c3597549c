import {
  createNumericQuestion,
  formatList,
  formatSum,
  pickChild,
  sumBy,
} from '../../../authoring/index.js';
import { drawPolygon } from '../../../figures/polygon/index.js';
import { createMirroredOutline } from '../../../geometry/outlines.js';
import { ORIGIN, rotatePoints } from '../../../geometry/points.js';
import { getSymmetryAxes } from '../../../geometry/polygons.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';

// `sides` run along one half of a shape, from one end of its axis to the other. `length` is in
// centimeters, and `endOffset` is the distance from the end of the side to the axis.

const MIRROR_SIDE_CASES = [
  {
    position: 'left',
    sides: [
      { length: 7, endOffset: 5 },
      { length: 11, endOffset: 3 },
      { length: 5, endOffset: 0 },
    ],
  },
  {
    position: 'middle',
    sides: [
      { length: 6, endOffset: 4.5 },
      { length: 9, endOffset: 6.5 },
      { length: 8, endOffset: 0 },
    ],
  },
  {
    position: 'right',
    sides: [
      { length: 4, endOffset: 3.5 },
      { length: 8, endOffset: 3.5 },
      { length: 10, endOffset: 0 },
    ],
  },
];

const TRIMMED_OBJECTS = [
  {
    noun: 'kite',
    trim: 'ribbon',
    sides: [
      { length: 35, endOffset: 27 },
      { length: 60, endOffset: 0 },
    ],
  },
  {
    noun: 'paper lantern',
    trim: 'yarn',
    sides: [
      { length: 14, endOffset: 12 },
      { length: 17, endOffset: 9 },
      { length: 10, endOffset: 0 },
    ],
  },
  {
    noun: 'badge',
    trim: 'gold string',
    sides: [
      { length: 4, endOffset: 3.9 },
      { length: 3, endOffset: 3.9 },
      { length: 6, endOffset: 0 },
    ],
  },
];

/** Returns the vertices of a shape with a vertical axis, whose right half consists of `sides`. */
function createOutline(sides) {
  const halfOutline = [ORIGIN];
  for (const { length, endOffset } of sides) {
    const start = halfOutline.at(-1);
    const height = Math.sqrt(length ** 2 - (endOffset - start.x) ** 2);
    halfOutline.push({ x: endOffset, y: start.y + height });
  }
  return createMirroredOutline(halfOutline);
}

function formatSideLength({ length }) {
  return `${length} cm`;
}

export function createMirrorSideQuestion(random) {
  const { position, sides } = random.pickInRotation(MIRROR_SIDE_CASES);
  const mirroredSide = sides[['left', 'middle', 'right'].indexOf(position)];
  const vertices = rotatePoints(createOutline(sides), 90);
  const upperLabels = sides.map(formatSideLength);
  const lowerLabels = sides.map((side) => (side === mirroredSide ? '?' : null)).reverse();
  return createNumericQuestion({
    prompt:
      'The dashed line is a line of symmetry. How many centimeters long is the side with the question mark?',
    picture: drawPolygon({
      vertices,
      foldLines: getSymmetryAxes(vertices),
      sideLabels: [...upperLabels, ...lowerLabels],
      description: `a six-sided shape with a dashed line from its left corner to its right corner. From left to right, the upper sides are ${formatList(upperLabels)}. The lower ${position} side has a question mark`,
    }),
    answer: mirroredSide.length,
    unit: 'cm',
    clue: 'Imagine folding on the dashed line. Where does the side with the question mark land?',
    steps: [
      `The lower ${position} side folds onto the upper ${position} side.`,
      `Matching sides are the same length, so it is ${formatSideLength(mirroredSide)} long.`,
    ],
  });
}

export function createMirrorBorderQuestion(random) {
  const { noun, trim, sides } = random.pickInRotation(TRIMMED_OBJECTS);
  const vertices = createOutline(sides);
  const sideLabels = sides.map(formatSideLength);
  const lengths = sides.map(({ length }) => length);
  const halfLength = sumBy(lengths);
  return createNumericQuestion({
    prompt: `${pickChild(random).name} glues ${trim} all around the edge of this ${noun}. The dashed line is a line of symmetry. How many centimeters of ${trim} does it take?`,
    picture: drawPolygon({
      vertices,
      foldLines: getSymmetryAxes(vertices),
      sideLabels,
      description: `a ${noun} with a dashed line from its top corner to its bottom corner. The sides on the right are ${formatList(sideLabels)}. The sides on the left have no labels`,
    }),
    answer: 2 * halfLength,
    unit: 'cm',
    distractors: [applyIntermediateResultAsAnswer(halfLength)],
    clue: 'Each side with no label matches a side across the dashed line.',
    steps: [
      `Add the sides on the right: ${formatSum(lengths)} = ${halfLength}.`,
      'The sides on the left are the same lengths.',
      `It takes ${halfLength} + ${halfLength} = ${2 * halfLength} cm of ${trim}.`,
    ],
  });
}
