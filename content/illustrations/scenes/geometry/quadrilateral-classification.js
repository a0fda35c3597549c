import { robot } from '../../../art/avatars/fantasyCreatures.js';
import {
  drawDisc,
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  drawStroke,
  positionParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawRoom } from '../../kit/backdrops.js';
import { getAccentColor, layOutGrid, layOutRow } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

const SQUARE_PATH = 'M-17-17H17V17H-17Z';

const TILE_PATHS = {
  rectangle: 'M-25-14H25V14H-25Z',
  rhombus: 'M-26 0L0-17L26 0L0 17Z',
  trapezoid: 'M-25 15L-13-15H13L25 15Z',
  parallelogram: 'M-26 14L-14-14H26L14 14Z',
  kite: 'M0-22L17-8L0 23L-17-8Z',
  square: SQUARE_PATH,
};

const tileCenters = layOutGrid({
  x: 194,
  y: 46,
  rowCount: 2,
  columnCount: 3,
  stepX: 59,
  stepY: 48,
});

function drawRobotBuilder(transform) {
  return positionParts(transform, {
    arms: drawOutlinedStroke('M-20-56Q-40-52-38-32M20-56Q48-48 52-68', materialTones.silver, 5),
    treads: [
      createRect({ x: -28, y: -18, width: 56, height: 18, rx: 9, fill: materialTones.charcoal }),
      layOutRow({ x: -17, y: -9, count: 3, stepX: 17, radius: 4.5 }).map((circle) =>
        drawDisc(circle, materialTones.silver),
      ),
    ],
    body: createRect({ x: -23, y: -68, width: 46, height: 50, rx: 8, fill: palette.brightOrange }),
    panel: [
      drawSmallShape('M-14-56H14V-36H-14Z', palette.white),
      drawStroke('M-10-46h5l3-5l4 10l3-5h5', palette.darkGreen),
    ],
    head: transformParts(robot, { y: -93, scale: 0.9 }),
    tile: transformParts(drawShape(SQUARE_PATH, palette.teal), { x: 60, y: -89, rotation: 12 }),
    grippers: [
      { x: -38, y: -30 },
      { x: 52, y: -70 },
    ].map((center) => drawDisc({ ...center, radius: 6 }, palette.yellow)),
  });
}

export default function drawQuadrilateralClassificationScene() {
  return createScene({
    altText:
      'A robot builder holds a square tile beside a board of four-sided tiles: a rectangle, a rhombus, a trapezoid, a parallelogram, a kite and a square.',
    parts: {
      room: drawRoom(palette.lightGreen),
      board: [
        drawOutlinedStroke('M186 120l-5 26M320 120l5 26', palette.brown),
        createRect({ x: 158, y: 16, width: 190, height: 108, rx: 6, fill: palette.white }),
      ],
      tiles: Object.values(TILE_PATHS).map((pathData, index) =>
        transformParts(drawShape(pathData, getAccentColor(index)), tileCenters[index]),
      ),
      builder: drawRobotBuilder({ x: 64, y: 150 }),
    },
  });
}
