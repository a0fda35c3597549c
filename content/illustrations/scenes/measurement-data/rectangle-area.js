import { createRange } from '../../../../src/domain/collections.js';
import {
  drawDisc,
  drawDot,
  drawOutlinedStroke,
  drawShape,
  drawStroke,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawBird, drawCat } from '../../kit/animals.js';
import { drawBackground, drawCloud } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { createScene } from '../../kit/scene.js';

const TILE_SIZE = 18;
const ROW_COUNT = 3;
const LAID_TILE_COUNT = 22;

function drawTile({ fill, ...transform }) {
  return transformParts(
    createRect({ width: TILE_SIZE, height: TILE_SIZE, fill, strokeWidth: 2 }),
    transform,
  );
}

/** Tiles fill the floor column by column. */
function drawLaidTile(index) {
  return drawTile({
    x: Math.floor(index / ROW_COUNT) * TILE_SIZE,
    y: (index % ROW_COUNT) * TILE_SIZE,
    fill: index % 2 === 0 ? palette.blue : palette.white,
  });
}

export default function drawRectangleAreaScene() {
  return createScene({
    altText: 'High in a treehouse, a child covers the floor with square tiles, leaving no gaps.',
    parts: {
      sky: [
        drawBackground(),
        drawCloud({ x: 32, y: 148 }),
        drawCloud({ x: 330, y: 152, scale: 0.7 }),
      ],
      tree: positionParts(
        { x: 180 },
        {
          branches: mirrorParts(drawOutlinedStroke('M0 162Q130 130 152 70', palette.brown, 10)),
          trunk: drawShape('M-28 165V120h56v45Z', palette.brown),
          leaves: drawShape(
            'M-185-5H185V70Q172 94 146 80Q120 96 100 66H-104Q-120 96-146 82Q-172 96-185 72Z',
            palette.green,
          ),
        },
      ),
      bird: [drawOutlinedStroke('M72 56H22', palette.brown, 2), drawBird({ x: 42, y: 53 })],
      wall: [
        drawShape('M72 72V24H288V72Z', materialTones.wood),
        drawStroke('M75 41H285M75 56H285', palette.brown),
      ],
      roof: drawShape('M60 26L84 6H276L300 26Z', palette.red),
      door: [
        drawShape('M96 72V48a14 14 0 0 1 28 0V72Z', palette.yellow),
        drawDot({ x: 118, y: 58, radius: 2 }),
      ],
      window: [
        drawDisc({ x: 176, y: 48, radius: 13 }, palette.lightBlue),
        drawStroke('M163 48h26M176 35v26'),
      ],
      floor: drawShape('M72 72H288V126H72Z', palette.sand),
      tiles: transformParts(createRange(LAID_TILE_COUNT).map(drawLaidTile), { x: 72, y: 72 }),
      floorBeam: drawShape('M66 126H294v7H66Z', materialTones.wood),
      ladder: drawOutlinedStroke(
        'M98 130V165M120 130V165M98 143h22M98 155h22',
        materialTones.wood,
        2,
      ),
      cat: drawCat({ x: 142, y: 112, scale: 0.75 }),
      child: drawChild('omar', {
        x: 256,
        y: 118,
        scale: 0.9,
        isFlipped: true,
        rightArm: 'low',
        heldItem: drawTile({ fill: palette.white, rotation: 10, scale: 1.1 }),
      }),
    },
  });
}
