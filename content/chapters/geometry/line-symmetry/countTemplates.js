import {
  createChoiceQuestion,
  createNumericQuestion,
  formatCount,
  pickChild,
} from '../../../authoring/index.js';
import { drawPolygon, drawPolygonGallery } from '../../../figures/polygon/index.js';
import { createRectangle } from '../../../geometry/outlines.js';
import { rotatePoints } from '../../../geometry/points.js';
import {
  classifyQuadrilateral,
  getSymmetryAxes,
  hasEqualSides,
} from '../../../geometry/polygons.js';
import { addSymmetryAxes, FIGURES } from './symmetryShapes.js';

const DIAGONAL_COUNT = 2;
const SQUARE_STEPS = [
  'The 2 folds through the middles of opposite sides match.',
  'All four sides are equal, so the 2 corner-to-corner folds match too.',
];
const RECTANGLE_STEPS = [
  'The 2 folds through the middles of opposite sides match.',
  'A corner-to-corner fold fails, because a long side cannot match a short side.',
];

const COUNT_CASES = [
  { figure: FIGURES.rectangle, steps: RECTANGLE_STEPS },
  {
    figure: FIGURES.pentagon,
    steps: [
      'A fold from any corner to the middle of the opposite side matches. There are 5 corners.',
    ],
  },
  {
    figure: FIGURES.parallelogram,
    steps: [
      'Some lines cut this shape into two parts of the same size.',
      'But a tip sticks out on every fold, because the shape leans.',
    ],
  },
  {
    figure: FIGURES.arrow,
    rotationDegrees: -50,
    steps: ['Only the fold from the tip of the arrow to the middle of its tail matches.'],
  },
  { figure: FIGURES.rectangle, rotationDegrees: 30, steps: RECTANGLE_STEPS },
  {
    figure: FIGURES.hexagon,
    steps: [
      'The 3 folds through opposite corners match.',
      'The 3 folds through the middles of opposite sides match too.',
    ],
  },
  {
    figure: FIGURES.equilateralTriangle,
    rotationDegrees: 180,
    steps: [
      'A fold from any corner to the middle of the opposite side matches. There are 3 corners.',
    ],
  },
  {
    figure: FIGURES.rhombus,
    steps: [
      'All four sides are equal, so the 2 corner-to-corner folds match.',
      'Folds through the middles of the sides fail, because the shape leans.',
    ],
  },
];

const FOLDED_OBJECTS = [
  { noun: 'place mat', length: 18, width: 12 },
  { noun: 'napkin', length: 10, width: 10 },
  { noun: 'beach towel', length: 60, width: 30 },
  { noun: 'note card', length: 7, width: 5 },
  { noun: 'scarf', length: 22, width: 22 },
];

function listCountDistractors(vertices) {
  const axes = getSymmetryAxes(vertices);
  const uprightCount = axes.filter(({ degrees }) => degrees % 90 === 0).length;
  const hasBisectingDiagonals =
    vertices.length === 4 &&
    ['rectangle', 'parallelogram'].includes(classifyQuadrilateral(vertices));
  return [
    hasBisectingDiagonals && {
      response: axes.length + DIAGONAL_COUNT,
      misconceptionId: 'area-bisector-as-symmetry',
    },
    uprightCount < axes.length && {
      response: uprightCount,
      misconceptionId: 'orientation-dependent-classification',
    },
  ];
}

function formatAxisCount(axisCount) {
  return `${formatCount(axisCount, 'line')} of symmetry`;
}

export function createSymmetryCountQuestion(random) {
  const { figure, rotationDegrees = 0, steps } = random.pickInRotation(COUNT_CASES);
  const shape = { ...figure, vertices: rotatePoints(figure.vertices, rotationDegrees) };
  const answer = getSymmetryAxes(shape.vertices).length;
  return createNumericQuestion({
    prompt: hasEqualSides(shape.vertices)
      ? 'All sides of this shape are the same length. How many lines of symmetry does it have?'
      : 'How many lines of symmetry does this shape have?',
    picture: drawPolygon(shape),
    answer,
    distractors: listCountDistractors(shape.vertices),
    clue: 'Test folds through the corners and through the middles of the sides. Count only exact matches.',
    steps: [...steps, `The shape has ${formatAxisCount(answer)}.`],
    explanationPicture: answer > 0 ? drawPolygon(addSymmetryAxes(shape)) : null,
  });
}

export function createFoldedObjectQuestion(random) {
  const { noun, length, width } = random.pickInRotation(FOLDED_OBJECTS);
  const vertices = createRectangle(length, width);
  const shapeName = classifyQuadrilateral(vertices);
  const answer = getSymmetryAxes(vertices).length;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} has a plain ${noun} shaped like a ${shapeName}. It is ${length} inches long and ${width} inches wide. How many lines of symmetry does it have?`,
    answer,
    distractors: listCountDistractors(vertices),
    clue: `Sketch the ${noun}. Try folding it side to side, top to bottom, and corner to corner.`,
    steps: [
      ...(shapeName === 'square' ? SQUARE_STEPS : RECTANGLE_STEPS),
      `The ${noun} has ${formatAxisCount(answer)}.`,
    ],
  });
}

export function createTurnedShapeQuestion(random) {
  const figure = random.pickInRotation([FIGURES.letterT, FIGURES.rectangle, FIGURES.square]);
  const axisCount = getSymmetryAxes(figure.vertices).length;
  const turnedFigure = {
    vertices: rotatePoints(figure.vertices, 25),
    description: 'the same shape, tilted',
  };
  return createChoiceQuestion({
    prompt: `This shape has ${formatAxisCount(axisCount)}. ${pickChild(random).name} turns it a little. How many lines of symmetry does it have now?`,
    picture: drawPolygonGallery(
      [
        { ...addSymmetryAxes(figure), caption: 'Before' },
        { ...turnedFigure, caption: 'After' },
      ],
      { columnCount: 2, itemHeight: 104, hasCommonScale: true },
    ),
    answer: `${axisCount}, because it still folds the same way`,
    distractors: [
      {
        response: '0, because a tilted shape cannot match',
        misconceptionId: 'orientation-dependent-classification',
      },
    ],
    wrongChoices: [
      `${axisCount + 1}, because turning adds one new fold`,
      `${axisCount + 2}, because turning adds two new folds`,
    ],
    clue: 'Imagine creasing a paper shape and then turning it. What happens to the creases?',
    steps: [
      'Turning does not change any side or angle. Each fold line just turns with the shape.',
      `It still has ${formatAxisCount(axisCount)}.`,
    ],
  });
}
