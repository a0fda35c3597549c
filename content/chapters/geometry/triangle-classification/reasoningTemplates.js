import { capitalizeText, createChoiceQuestion, pickChild } from '../../../authoring/index.js';
import { drawPolygon } from '../../../figures/polygon/index.js';
import { createTriangle } from '../../../geometry/outlines.js';
import { classifyTriangle, countCorners } from '../../../geometry/polygons.js';
import { ANGLE_TYPES } from '../shared/angleTypes.js';
import { markRightAngles, tiltShape } from '../shared/shapes.js';
import { createSortingQuestion } from '../shared/sortingRule.js';
import { pickTriangle, pickTriangles, TRIANGLE_DEFINITIONS, TRIANGLE_TYPES } from './triangles.js';

const CLAIMS = [
  {
    type: 'obtuse',
    claim: 'This has an acute angle, so it is an acute triangle.',
    answer: 'No. Its largest angle is obtuse.',
    distractor: {
      response: 'Yes. Its largest angle is acute.',
      misconceptionId: 'acute-obtuse-swap',
    },
    wrongChoices: ['Yes. One acute angle is enough.', 'No. Its largest angle is right.'],
  },
  {
    type: 'right',
    claim: 'This is a right triangle.',
    answer: 'Yes. It has one square corner.',
    distractor: {
      response: 'No. A right triangle cannot tilt.',
      misconceptionId: 'orientation-dependent-classification',
    },
    wrongChoices: ['No. It needs three square corners.', 'Yes. All of its angles are right.'],
  },
  {
    type: 'acute',
    claim: 'This is an acute triangle.',
    answer: 'Yes. All three angles are acute.',
    distractor: {
      response: 'No. All three angles are obtuse.',
      misconceptionId: 'acute-obtuse-swap',
    },
    wrongChoices: ['Yes. One acute angle is enough.', 'No. One of its angles is right.'],
  },
  {
    type: 'right',
    claim: 'I turned my right triangle, so now it is acute.',
    answer: 'No. It still has a right angle.',
    distractor: {
      response: 'Yes. Turning changed its angles.',
      misconceptionId: 'orientation-dependent-classification',
    },
    wrongChoices: ['Yes. Two acute angles are enough.', 'No. Now it has an obtuse angle.'],
  },
];

const RULES = {
  acute: {
    text: 'three acute angles',
    isMatch: (vertices) => countCorners(vertices, 'acute') === 3,
  },
  right: { text: 'a right angle', isMatch: (vertices) => countCorners(vertices, 'right') > 0 },
  obtuse: { text: 'an obtuse angle', isMatch: (vertices) => countCorners(vertices, 'obtuse') > 0 },
  anyAcute: {
    text: 'at least one acute angle',
    isMatch: (vertices) => countCorners(vertices, 'acute') > 0,
  },
};

const TWO_NAME_CASES = [
  { leftDegrees: 45, rightDegrees: 45 },
  { leftDegrees: 90, rightDegrees: 30 },
  { leftDegrees: 30, rightDegrees: 30 },
];

export function createTriangleClaimQuestion(random) {
  const child = pickChild(random);
  const { type, claim, answer, distractor, wrongChoices } = random.pickInRotation(CLAIMS);
  return createChoiceQuestion({
    prompt: `${child.name} says, “${claim}” Is ${child.subject} correct? Choose the best reason.`,
    picture: drawPolygon(markRightAngles(tiltShape(random, pickTriangle(random, type)))),
    answer,
    distractors: [distractor],
    wrongChoices,
    clue: 'Check all three corners. Which one decides the name of a triangle?',
    steps: [
      `The largest angle ${ANGLE_TYPES[type].comparison}, no matter how the triangle is turned.`,
      TRIANGLE_DEFINITIONS[type],
      answer,
    ],
  });
}

export function createSortingRuleQuestion(random) {
  const memberType = random.pickInRotation(TRIANGLE_TYPES);
  const { comparison, swappedType } = ANGLE_TYPES[memberType];
  return createSortingQuestion(random, {
    members: pickTriangles(random, memberType, 3).map((vertices) => tiltShape(random, vertices)),
    others: TRIANGLE_TYPES.filter((type) => type !== memberType).map((type) =>
      pickTriangle(random, type),
    ),
    rules: Object.values(RULES),
    confusion: swappedType && { rule: RULES[swappedType], misconceptionId: 'acute-obtuse-swap' },
    observation: `In each triangle that fits, the largest angle ${comparison}.`,
  });
}

export function createTwoNamesQuestion(random) {
  const baseAngles = random.pickInRotation(TWO_NAME_CASES);
  const vertices = createTriangle(baseAngles);
  const type = classifyTriangle(vertices);
  const isIsosceles = baseAngles.leftDegrees === baseAngles.rightDegrees;
  const bothChoice = `Both ${type} and isosceles`;
  const angleOnlyChoice = `${capitalizeText(type)}, but not isosceles`;
  const answer = isIsosceles ? bothChoice : angleOnlyChoice;
  const sideFact = isIsosceles
    ? 'Two sides have matching marks.'
    : 'All three sides have different lengths.';
  const picture = drawPolygon({ vertices, marks: ['rightAngles', 'equalSides'] });
  return createChoiceQuestion({
    prompt:
      'An **isosceles** triangle has at least two equal sides. Matching marks show equal sides. Which describes this triangle?',
    picture: { ...picture, altText: `${picture.altText} ${sideFact}` },
    answer,
    distractors: [
      isIsosceles && { response: angleOnlyChoice, misconceptionId: 'shape-classes-exclusive' },
    ],
    wrongChoices: [bothChoice, `Isosceles, but not ${type}`, `Neither ${type} nor isosceles`],
    clue: 'Make two separate checks: first the largest angle, then the side lengths.',
    steps: [
      `The largest angle ${ANGLE_TYPES[type].comparison}.`,
      sideFact,
      `The triangle is ${answer.toLowerCase()}.`,
    ],
  });
}
