import { createChoiceQuestion, pickChild } from '../../../authoring/index.js';
import { drawPolygon } from '../../../figures/polygon/index.js';
import { getCentroid } from '../../../geometry/points.js';
import { classifyTriangle, getDiagonal } from '../../../geometry/polygons.js';
import { ANGLE_TYPES } from '../shared/angleTypes.js';
import { SHAPES } from '../shared/shapes.js';
import { TRIANGLE_TYPES } from './triangles.js';

// Each cut is the diagonal from the vertex at one of `cutIndexes`.
const CUT_STORIES = [
  {
    noun: 'a sandwich shaped like a rectangle',
    vertices: SHAPES.rectangle,
    cutIndexes: [1],
    description: 'a rectangle with a dashed line between two opposite corners',
    observation: 'Each piece keeps one square corner of the rectangle.',
  },
  {
    noun: 'a quilt patch',
    vertices: SHAPES.rhombus,
    cutIndexes: [0],
    description:
      'a slanted shape with four equal sides. A dashed line joins its two narrow corners',
    observation: 'The cut splits the two narrow corners. Each piece keeps one wide corner.',
  },
  {
    noun: 'a square slice of toast',
    vertices: SHAPES.square,
    cutIndexes: [0, 1],
    description:
      'a square with two dashed lines that join opposite corners and cross in the middle',
    observation: 'Four equal corners meet in the middle, so each is a quarter turn.',
  },
  {
    noun: 'a piece of cookie dough',
    vertices: SHAPES.rhombus,
    cutIndexes: [1],
    description: 'a slanted shape with four equal sides. A dashed line joins its two wide corners',
    observation: 'The cut splits both wide corners in half, leaving only narrow corners.',
  },
];

/** Returns the vertices of one of the congruent triangles that the cuts make. */
function getPiece(vertices, cutIndexes) {
  if (cutIndexes.length === 2) return [vertices[0], vertices[1], getCentroid(vertices)];
  return vertices.slice(cutIndexes[0], cutIndexes[0] + 3);
}

export function createDiagonalCutQuestion(random) {
  const { noun, vertices, cutIndexes, description, observation } =
    random.pickInRotation(CUT_STORIES);
  const type = classifyTriangle(getPiece(vertices, cutIndexes));
  const { comparison, swappedType } = ANGLE_TYPES[type];
  const hasTwoCuts = cutIndexes.length === 2;
  const formatChoice = (namedType) => `Only ${namedType} triangles`;
  return createChoiceQuestion({
    prompt: `${pickChild(random).name} cuts ${noun} along the dashed ${hasTwoCuts ? 'lines' : 'line'}. What kind of pieces does that make?`,
    picture: drawPolygon({
      vertices,
      foldLines: cutIndexes.map((index) => getDiagonal(vertices, index)),
      description,
    }),
    answer: formatChoice(type),
    distractors: [
      swappedType && { response: formatChoice(swappedType), misconceptionId: 'acute-obtuse-swap' },
      hasTwoCuts && {
        response: formatChoice('acute'),
        misconceptionId: 'orientation-dependent-classification',
      },
    ],
    wrongChoices: [...TRIANGLE_TYPES.map(formatChoice), 'Two kinds of triangles'],
    clue: 'Look at one piece at a time. Find its largest angle.',
    steps: [
      observation,
      `The largest angle of each piece ${comparison}.`,
      `The pieces are ${type} triangles.`,
    ],
  });
}
