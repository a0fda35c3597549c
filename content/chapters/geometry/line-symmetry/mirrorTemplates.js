import {
  createNumericQuestion,
  createTapFigureQuestion,
  pickChild,
} from '../../../authoring/index.js';
import {
  drawMirrorGrid,
  drawPolygon,
  drawPolygonGallery,
  drawPolygonPanels,
} from '../../../figures/polygon/index.js';
import { createMirroredOutline } from '../../../geometry/outlines.js';
import { isSamePoint, ORIGIN, reflectPoint, rotatePoints } from '../../../geometry/points.js';
import { getSymmetryAxes } from '../../../geometry/polygons.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { getTapResponses } from '../shared/tapResponses.js';

const FOLD_LINE = { point: ORIGIN, degrees: 90 };
const FOLD_TOP = { x: 0, y: -3 };
const FOLD_BOTTOM = { x: 0, y: 3 };

// `corners` lie between FOLD_TOP and FOLD_BOTTOM. The first corner is the one to reflect.
const GRID_DESIGNS = [
  {
    corners: [
      { x: -3, y: 0 },
      { x: -1, y: 0 },
      { x: -1, y: 3 },
    ],
  },
  {
    corners: [
      { x: 4, y: -1 },
      { x: 2, y: 3 },
    ],
  },
  {
    corners: [
      { x: -2, y: -2 },
      { x: -1, y: 0 },
      { x: -4, y: 3 },
    ],
  },
];

const CUTOUTS = [
  { corners: [{ x: 2.5, y: -1.5 }], feature: 'one point near the top' },
  {
    corners: [
      { x: 3, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 3 },
    ],
    feature: 'half of an arrow',
  },
  {
    corners: [
      { x: 3, y: -3 },
      { x: 0.7, y: 1 },
      { x: 1.6, y: 3 },
    ],
    feature: 'half of a trophy cup',
  },
];

function createHalfOutline({ corners }) {
  return [FOLD_TOP, ...corners, FOLD_BOTTOM];
}

export function createMirrorPointQuestion(random) {
  const design = random.pickInRotation(GRID_DESIGNS);
  const [corner] = design.corners;
  const distance = Math.abs(corner.x);
  const wrongDistance = distance > 2 ? distance - 2 : distance + 2;
  const columns = [distance, wrongDistance].map(
    (columnDistance) => -Math.sign(corner.x) * columnDistance,
  );
  const candidates = random.shuffleItems(
    columns.flatMap((x) => [corner.y, corner.y + 2].map((y) => ({ x, y }))),
  );
  const responses = getTapResponses(candidates, (point) =>
    isSamePoint(point, reflectPoint(corner, FOLD_LINE)),
  );
  const [side, mirrorSide] = corner.x < 0 ? ['left', 'right'] : ['right', 'left'];
  return createTapFigureQuestion({
    prompt:
      'The dashed line is a line of symmetry. Half of the shape is missing. Tap the point that matches corner P.',
    figure: drawMirrorGrid({ halfOutline: createHalfOutline(design), markedIndex: 1, candidates }),
    ...responses,
    clue: 'Count the squares from P straight across to the dashed line.',
    steps: [
      `P is ${distance} squares to the ${side} of the line.`,
      `Its partner is straight across, ${distance} squares to the ${mirrorSide} of the line. That is point ${responses.answer}.`,
    ],
  });
}

/** Draws a kite on a horizontal axis. `lowerLabels` are for its long and short sides. */
function drawKite({ shortLength, longLength, unit, lowerLabels = [], lowerDescription }) {
  const halfWidth = shortLength * 0.7;
  const getAxisDistance = (length) => Math.sqrt(length ** 2 - halfWidth ** 2);
  const outline = createMirroredOutline([
    { x: 0, y: -getAxisDistance(shortLength) },
    { x: halfWidth, y: 0 },
    { x: 0, y: getAxisDistance(longLength) },
  ]);
  const vertices = rotatePoints(outline, 90);
  return drawPolygon({
    vertices,
    foldLines: getSymmetryAxes(vertices),
    sideLabels: [`${shortLength} ${unit}`, `${longLength} ${unit}`, ...lowerLabels],
    description: `a four-sided shape with a dashed line from its left corner to its right corner. The upper left side is ${shortLength} ${unit}, and the upper right side is ${longLength} ${unit}. ${lowerDescription}`,
  });
}

export function createMirrorSideQuestion(random) {
  const shortLength = random.pickInRotation([4, 7, 9]);
  const longLength = shortLength + random.drawInteger(3, 5);
  const { answer, position, lowerLabels } = random.pickInRotation([
    { answer: shortLength, position: 'left', lowerLabels: [null, '?'] },
    { answer: longLength, position: 'right', lowerLabels: ['?', null] },
  ]);
  return createNumericQuestion({
    prompt:
      'The dashed line is a line of symmetry. How many centimeters long is the side with the question mark?',
    picture: drawKite({
      shortLength,
      longLength,
      unit: 'cm',
      lowerLabels,
      lowerDescription: `The lower ${position} side has a question mark`,
    }),
    answer,
    unit: 'cm',
    clue: 'Imagine folding on the dashed line. Where does the side with the question mark land?',
    steps: [
      `The lower ${position} side folds onto the upper ${position} side.`,
      `Matching sides are the same length, so it is ${answer} cm long.`,
    ],
  });
}

const TRIMMED_OBJECTS = [
  { noun: 'kite', trim: 'ribbon', shortLength: 35 },
  { noun: 'paper fish', trim: 'yarn', shortLength: 12 },
  { noun: 'badge', trim: 'gold string', shortLength: 4 },
];

export function createMirrorBorderQuestion(random) {
  const { noun, trim, shortLength } = random.pickInRotation(TRIMMED_OBJECTS);
  const longLength = random.drawInteger(Math.ceil(shortLength * 1.5), shortLength * 2 - 1);
  const halfLength = shortLength + longLength;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} glues ${trim} all around the edge of this ${noun}. The dashed line is a line of symmetry. How many centimeters of ${trim} does it take?`,
    picture: drawKite({
      shortLength,
      longLength,
      unit: 'cm',
      lowerDescription: 'The lower sides have no labels',
    }),
    answer: 2 * halfLength,
    unit: 'cm',
    distractors: [applyIntermediateResultAsAnswer(halfLength)],
    clue: 'Each side with no label matches a side across the dashed line.',
    steps: [
      `Add the sides above the line: ${shortLength} + ${longLength} = ${halfLength}.`,
      'The sides below the line are the same lengths.',
      `It takes ${halfLength} + ${halfLength} = ${2 * halfLength} cm of ${trim}.`,
    ],
  });
}

function createOpenedShapes(cutout, otherCutout) {
  const halfOutline = createHalfOutline(cutout);
  const mirrorCutout = (source) => ({
    vertices: createMirroredOutline(createHalfOutline(source)),
    description: `${source.feature} on each side, at the same height`,
    source,
  });
  return [
    mirrorCutout(cutout),
    mirrorCutout(otherCutout),
    { vertices: halfOutline, description: `${cutout.feature} on one side only` },
    {
      vertices: [...halfOutline, ...rotatePoints(cutout.corners, 180)],
      description: `${cutout.feature} on one side, and the same part upside down on the other`,
      misconceptionId: 'area-bisector-as-symmetry',
    },
  ];
}

export function createPaperCutoutQuestion(random) {
  const child = pickChild(random);
  const cutout = random.pickInRotation(CUTOUTS);
  const otherCutout = random.pickItem(CUTOUTS.filter((candidate) => candidate !== cutout));
  const shapes = random.shuffleItems(createOpenedShapes(cutout, otherCutout));
  const responses = getTapResponses(shapes, ({ source }) => source === cutout);
  const foldedShape = {
    vertices: createHalfOutline(cutout),
    foldLines: [FOLD_LINE],
    caption: 'Folded paper',
    description: `${cutout.feature}, beside the fold`,
  };
  return createTapFigureQuestion({
    prompt: `${child.name} cuts this shape from folded paper. The dashed line is the fold. Tap the shape ${child.subject} sees after opening it.`,
    picture: drawPolygonGallery([foldedShape], { columnCount: 1 }),
    figure: drawPolygonPanels(shapes),
    ...responses,
    clue: 'The fold becomes a line of symmetry. Picture a mirror standing on it.',
    steps: [
      'The hidden half flips open like a page. Its top stays at the top.',
      `Shape ${responses.answer} shows the cut half next to its mirror image.`,
    ],
  });
}
