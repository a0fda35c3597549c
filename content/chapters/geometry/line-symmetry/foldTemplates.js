import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatList,
  getTapResponses,
  pickChild,
  shuffleCandidates,
} from '../../../authoring/index.js';
import { drawPolygon, drawPolygonPanels } from '../../../figures/polygon/index.js';
import { createParallelogram } from '../../../geometry/outlines.js';
import {
  getBoundingBox,
  getBoxCenter,
  rotatePoint,
  rotatePoints,
} from '../../../geometry/points.js';
import { getSymmetryAxes, isSymmetryAxis } from '../../../geometry/polygons.js';
import { tiltShape } from '../shared/shapes.js';
import { addDiagonal, addSymmetryAxes, FIGURES } from './symmetryShapes.js';

const ONE_AXIS_FIGURES = [
  FIGURES.arrow,
  FIGURES.house,
  FIGURES.letterT,
  FIGURES.butterfly,
  FIGURES.kite,
];

function tiltFigure(random, { vertices, description }) {
  return { vertices: tiltShape(random, vertices), description: `${description} that is tilted` };
}

function addHorizontalLine({ vertices, description }) {
  return {
    vertices,
    foldLines: [{ point: getBoxCenter(getBoundingBox(vertices)), degrees: 0 }],
    description: `${description} with a dashed line that separates its top from its bottom`,
  };
}

function rotateWithFoldLines(shape, rotationDegrees) {
  return {
    ...shape,
    vertices: rotatePoints(shape.vertices, rotationDegrees),
    foldLines: shape.foldLines.map(({ point, degrees }) => ({
      point: rotatePoint(point, rotationDegrees),
      degrees: degrees + rotationDegrees,
    })),
  };
}

export function createTrueFoldQuestion(random) {
  const symmetricFigure = random.pickInRotation(ONE_AXIS_FIGURES);
  const otherFigures = random.pickItems(
    ONE_AXIS_FIGURES.filter((figure) => figure !== symmetricFigure),
    2,
  );
  const bisectedFigure = random.pickInRotation([FIGURES.rectangle, FIGURES.parallelogram]);
  const rotations = random.shuffleItems([0, 0, 35, -50]);
  const shapes = shuffleCandidates(random, [
    {
      ...addSymmetryAxes(symmetricFigure),
      description: `${symmetricFigure.description} with a dashed line that separates its left from its right`,
    },
    { ...addDiagonal(bisectedFigure), misconceptionId: 'area-bisector-as-symmetry' },
    ...otherFigures.map(addHorizontalLine),
  ]).map((shape, index) => rotateWithFoldLines(shape, rotations[index]));
  const responses = getTapResponses(shapes, ({ vertices, foldLines }) =>
    isSymmetryAxis(vertices, foldLines[0]),
  );
  return createTapFigureQuestion({
    prompt: 'Tap the shape whose dashed line is a line of symmetry.',
    figure: drawPolygonPanels(shapes),
    ...responses,
    clue: 'Imagine folding each shape on its dashed line. Would any part stick out?',
    steps: [
      `Shape ${responses.distractors[0].response} has two parts of the same size, but their tips stick out when you fold it.`,
      `Only shape ${responses.answer} folds so that every corner lands on its partner.`,
    ],
  });
}

export function createNoSymmetryQuestion(random) {
  const asymmetricFigure = random.pickInRotation([
    FIGURES.parallelogram,
    FIGURES.scaleneTriangle,
    FIGURES.rightTrapezoid,
  ]);
  const [tiltedFigure, ...uprightFigures] = random.pickItems(ONE_AXIS_FIGURES, 3);
  const shapes = random.shuffleItems([
    asymmetricFigure,
    {
      ...tiltFigure(random, tiltedFigure),
      misconceptionId: 'orientation-dependent-classification',
    },
    ...uprightFigures,
  ]);
  const responses = getTapResponses(
    shapes,
    ({ vertices }) => getSymmetryAxes(vertices).length === 0,
  );
  return createTapFigureQuestion({
    prompt: 'Tap the shape that has **no** line of symmetry.',
    figure: drawPolygonPanels(shapes),
    ...responses,
    clue: 'Look for a matching fold in each shape. Remember that a fold can be slanted.',
    steps: [
      `Two shapes fold straight down the middle. Shape ${responses.distractors[0].response} is ${tiltedFigure.description}, and it folds on a slant.`,
      `No fold makes the parts of shape ${responses.answer} match.`,
    ],
  });
}

// `base` and `side` are in centimeters.
const DIAGONAL_SHAPES = [
  { base: 8, side: 5, degrees: 90, noun: 'a rectangle' },
  { base: 6, side: 6, degrees: 90, noun: 'a square' },
  { base: 7, side: 4, degrees: 60, noun: 'a slanted shape' },
  { base: 5, side: 5, degrees: 60, noun: 'a slanted shape' },
];

const SYMMETRIC_DIAGONAL = {
  answer: 'Yes. The parts match when folded.',
  steps: [
    'All four sides are equal, so each side folds onto a side of the same length.',
    'Yes, the parts match when folded. It is a line of symmetry.',
  ],
};

const ASYMMETRIC_DIAGONAL = {
  answer: 'No. The tips stick out when folded.',
  steps: [
    'A long side and a short side meet at each end of the line. They cannot match.',
    'No, the tips stick out when folded. It is not a line of symmetry.',
  ],
};

export function createDiagonalClaimQuestion(random) {
  const child = pickChild(random);
  const { base, side, degrees, noun } = random.pickInRotation(DIAGONAL_SHAPES);
  const sideLabels = [base, side, base, side].map((length) => `${length} cm`);
  const shape = addDiagonal({
    vertices: createParallelogram({ base, side, degrees }),
    description: `${noun} whose sides are ${formatList(sideLabels)},`,
  });
  const isSymmetric = isSymmetryAxis(shape.vertices, shape.foldLines[0]);
  return createChoiceQuestion({
    prompt: `${child.name} says the dashed line is a line of symmetry. Is ${child.subject} right? Choose the best reason.`,
    picture: drawPolygon({ ...shape, sideLabels }),
    ...(isSymmetric ? SYMMETRIC_DIAGONAL : ASYMMETRIC_DIAGONAL),
    distractors: [
      {
        response: 'Yes. Any two same-size parts will do.',
        misconceptionId: 'area-bisector-as-symmetry',
      },
      {
        response: 'No. Slanted folds fail on every shape.',
        misconceptionId: 'orientation-dependent-classification',
      },
    ],
    wrongChoices: [SYMMETRIC_DIAGONAL.answer, ASYMMETRIC_DIAGONAL.answer],
    clue: 'Look at the two sides that meet at one end of the dashed line. Are they the same length?',
  });
}
