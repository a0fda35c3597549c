import {
  addArticle,
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  formatCount,
  formatList,
  getMatchingLetters,
} from '../../../authoring/index.js';
import { classifyAngle, STRAIGHT_ANGLE_DEGREES } from '../../../geometry/angles.js';
import { classifyTriangle } from '../../../geometry/polygons.js';
import { ANGLE_TYPES, DEGREE_RANGES } from '../shared/angleTypes.js';
import { createCornerCountQuestion } from '../shared/cornerCount.js';
import { drawLetteredGallery } from '../shared/shapeGallery.js';
import { markRightAngles, tiltShape } from '../shared/shapes.js';
import { pickTriangle, pickTriangles, TRIANGLE_TYPES } from './triangles.js';

const GALLERY_SIZE = 4;
// Large enough to test an unmarked angle with the corner of a page.
const GALLERY_LAYOUT = { columnCount: 2, itemHeight: 120 };

const RIGHT_TRIANGLE_SETS = [
  { uprightCount: 1, tiltedCount: 1 },
  { uprightCount: 2, tiltedCount: 1 },
  { uprightCount: 0, tiltedCount: 1 },
  { uprightCount: 1, tiltedCount: 2 },
];

const ANGLE_COUNT_CASES = [
  { triangleType: 'obtuse', angleType: 'acute' },
  { triangleType: 'acute', angleType: 'acute' },
  { triangleType: 'right', angleType: 'acute' },
  { triangleType: 'obtuse', angleType: 'obtuse' },
];

export function createTypeFromMeasuresQuestion(random) {
  const noun = random.pickInRotation(['sail', 'flag', 'garden', 'tile']);
  const largestDegrees = random.pickInRotation([
    random.drawInteger(92, 99),
    random.drawInteger(76, 88),
    90,
    random.drawInteger(110, 130),
  ]);
  const remainingDegrees = STRAIGHT_ANGLE_DEGREES - largestDegrees;
  const smallestDegrees = Math.floor(remainingDegrees / 2) - random.drawInteger(2, 9);
  const measures = random.shuffleItems([
    largestDegrees,
    smallestDegrees,
    remainingDegrees - smallestDegrees,
  ]);
  const type = classifyAngle(largestDegrees);
  const { swappedType } = ANGLE_TYPES[type];
  const formatChoice = (namedType) => `${capitalizeText(addArticle(namedType))} triangle`;
  return createChoiceQuestion({
    prompt: `A three-sided ${noun} has angles of ${formatList(measures.map((degrees) => `${degrees}°`))}. What kind of triangle is it?`,
    answer: formatChoice(type),
    distractors: [
      swappedType && { response: formatChoice(swappedType), misconceptionId: 'acute-obtuse-swap' },
    ],
    wrongChoices: [
      ...TRIANGLE_TYPES.map(formatChoice),
      type === 'right' ? 'Both acute and right' : 'Both acute and obtuse',
    ],
    clue: 'Find the largest of the three angles. Compare it with a square corner.',
    steps: [
      `The largest angle is ${largestDegrees}°.`,
      `An angle that is ${DEGREE_RANGES[type]} is ${addArticle(type)} angle.`,
      `The ${noun} is ${addArticle(type)} triangle.`,
    ],
  });
}

export function createRightTriangleCountQuestion(random) {
  const { uprightCount, tiltedCount } = random.pickInRotation(RIGHT_TRIANGLE_SETS);
  const rightTriangles = pickTriangles(random, 'right', uprightCount + tiltedCount);
  const otherCount = GALLERY_SIZE - rightTriangles.length;
  const triangles = random.shuffleItems([
    ...rightTriangles.map((vertices, index) =>
      index < uprightCount ? vertices : tiltShape(random, vertices),
    ),
    ...pickTriangles(random, 'acute', Math.ceil(otherCount / 2)),
    ...pickTriangles(random, 'obtuse', Math.floor(otherCount / 2)).map((vertices) =>
      tiltShape(random, vertices),
    ),
  ]);
  const letters = getMatchingLetters(
    triangles,
    (vertices) => classifyTriangle(vertices) === 'right',
  );
  const names = letters.map((letter) => `Triangle ${letter}`);
  return createNumericQuestion({
    prompt:
      'How many of these are **right** triangles? The right angles are not marked, so test with the corner of a page.',
    picture: drawLetteredGallery(
      triangles.map((vertices) => ({ vertices })),
      GALLERY_LAYOUT,
    ),
    answer: letters.length,
    distractors: [
      { response: uprightCount, misconceptionId: 'orientation-dependent-classification' },
    ],
    clue: 'Test the widest corner of each triangle. A square corner can point in any direction.',
    steps: [
      `There is a square corner in ${formatList(names)}. A tilted square corner counts too.`,
      `That makes ${formatCount(letters.length, 'right triangle')}.`,
    ],
    explanationPicture: {
      ...drawLetteredGallery(triangles.map(markRightAngles), GALLERY_LAYOUT),
      altText: `The same triangles, with a small square on one corner of ${formatList(letters)}.`,
    },
  });
}

export function createAngleCountQuestion(random) {
  const { triangleType, angleType } = random.pickInRotation(ANGLE_COUNT_CASES);
  return createCornerCountQuestion(random, {
    shape: pickTriangle(random, triangleType),
    angleType,
    noun: 'triangle',
  });
}
