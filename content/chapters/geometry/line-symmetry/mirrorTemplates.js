import { createTapFigureQuestion, getTapResponses, pickChild } from '../../../authoring/index.js';
import {
  drawMirrorGrid,
  drawPolygonGallery,
  drawPolygonPanels,
} from '../../../figures/polygon/index.js';
import { createMirroredOutline } from '../../../geometry/outlines.js';
import { isSamePoint, ORIGIN, reflectPoint, rotatePoints } from '../../../geometry/points.js';

const FOLD_LINE = { point: ORIGIN, degrees: 90 };
const FOLD_TOP = { x: 0, y: -3 };
const FOLD_BOTTOM = { x: 0, y: 3 };

// `corners` lie between FOLD_TOP and FOLD_BOTTOM. The first corner is the one to reflect.
// Each pair from `candidateColumns` and `candidateRows` is a tap target.
const GRID_DESIGNS = [
  {
    candidateColumns: [1, 3],
    candidateRows: [-2, 0],
    corners: [
      { x: -3, y: 0 },
      { x: -1, y: 0 },
      { x: -1, y: 3 },
    ],
  },
  {
    candidateColumns: [-4, -2],
    candidateRows: [-3, -1],
    corners: [
      { x: 4, y: -1 },
      { x: 2, y: 3 },
    ],
  },
  {
    candidateColumns: [2, 4],
    candidateRows: [-2, 0],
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
  const candidates = design.candidateRows.flatMap((y) =>
    design.candidateColumns.map((x) => ({ x, y })),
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
