import {
  addArticle,
  createTapFigureQuestion,
  getTapResponses,
  shuffleCandidates,
  sortBy,
} from '../../../authoring/index.js';
import { drawPolygon, drawPolygonPanels } from '../../../figures/polygon/index.js';
import { rotatePoints } from '../../../geometry/points.js';
import { classifyTriangle, getCorners } from '../../../geometry/polygons.js';
import { ANGLE_TYPES } from '../shared/angleTypes.js';
import { tiltShape } from '../shared/shapes.js';
import { pickTriangle, pickTriangles, TRIANGLE_DEFINITIONS, TRIANGLE_TYPES } from './triangles.js';

export function createTriangleTypeQuestion(random) {
  const targetType = random.pickInRotation(['right', 'obtuse', 'acute', 'obtuse']);
  const { swappedType } = ANGLE_TYPES[targetType];
  const repeatedType = targetType === 'right' ? 'acute' : 'right';
  const shapes = random.shuffleItems(
    TRIANGLE_TYPES.flatMap((type) =>
      pickTriangles(random, type, type === repeatedType ? 2 : 1).map((vertices) => ({
        vertices: tiltShape(random, vertices),
        misconceptionId: type === swappedType && 'acute-obtuse-swap',
      })),
    ),
  );
  const responses = getTapResponses(
    shapes,
    ({ vertices }) => classifyTriangle(vertices) === targetType,
  );
  return createTapFigureQuestion({
    prompt: `Tap the **${targetType}** triangle. You can test the angles with the corner of a sheet of paper.`,
    figure: drawPolygonPanels(shapes),
    ...responses,
    clue: 'Find the widest corner of each triangle. Is it narrower than a square corner, wider, or the same?',
    steps: [
      TRIANGLE_DEFINITIONS[targetType],
      `The largest angle of shape ${responses.answer} ${ANGLE_TYPES[targetType].comparison}.`,
    ],
  });
}

export function createNonRightTriangleQuestion(random) {
  const type = random.pickInRotation(['acute', 'obtuse']);
  const [tiltedTriangle, ...uprightTriangles] = pickTriangles(random, 'right', 3);
  const shapes = shuffleCandidates(random, [
    { vertices: pickTriangle(random, type) },
    {
      vertices: tiltShape(random, tiltedTriangle),
      misconceptionId: 'orientation-dependent-classification',
    },
    ...uprightTriangles.map((vertices) => ({
      vertices: rotatePoints(vertices, random.pickItem([0, 90, 180])),
    })),
  ]);
  const responses = getTapResponses(
    shapes,
    ({ vertices }) => classifyTriangle(vertices) !== 'right',
  );
  return createTapFigureQuestion({
    prompt: 'Three of these are right triangles. Tap the one that is **not**.',
    figure: drawPolygonPanels(shapes),
    ...responses,
    clue: 'Hunt for a square corner in each triangle. You may need to turn the picture.',
    steps: [
      `Two triangles have upright square corners. Shape ${responses.distractors[0].response} has a tilted one.`,
      `Shape ${responses.answer} has no square corner. It is an ${type} triangle.`,
    ],
  });
}

export function createDecidingCornerQuestion(random) {
  const { type, startIndex } = random.pickInRotation([
    { type: 'obtuse', startIndex: 1 },
    { type: 'right', startIndex: 2 },
    { type: 'obtuse', startIndex: 0 },
  ]);
  const triangle = rotatePoints(pickTriangle(random, type), random.pickItem([20, 40, 200, 225]));
  const vertices = [...triangle.slice(startIndex), ...triangle.slice(0, startIndex)];
  const corners = getCorners(vertices);
  const [narrowestCorner] = sortBy(corners, ({ degrees }) => degrees);
  const candidates = corners.map((corner) => ({
    ...corner,
    misconceptionId: type === 'obtuse' && corner === narrowestCorner && 'acute-obtuse-swap',
  }));
  const figure = drawPolygon({ vertices, tapTargets: 'corners' });
  const responses = getTapResponses(candidates, (corner) => corner.type === type);
  return createTapFigureQuestion({
    prompt: `This is ${addArticle(type)} triangle. Tap the letter of the corner that gives it that name.`,
    figure: { ...figure, altText: `${figure.altText} In that order, they are A, B, and C.` },
    ...responses,
    clue: `Compare each corner with the corner of a page. Which one is ${addArticle(type)} angle?`,
    steps: [
      TRIANGLE_DEFINITIONS[type],
      `Two corners are acute, but corner ${responses.answer} ${ANGLE_TYPES[type].comparison}.`,
    ],
  });
}
