import {
  drawDisc,
  drawShape,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import { drawFlag } from './landscape.js';
import { layOutGrid, layOutRow } from './layout.js';
import { drawLettering } from './marks.js';

const FLOOR_HEIGHT = 15;

function drawWindowPane(transform) {
  return transformParts(drawSmallShape('M-4 0h8v8h-8Z', palette.lightYellow), transform);
}

export function drawTower({ floorCount, color, ...transform }) {
  const height = floorCount * FLOOR_HEIGHT + 10;
  return positionParts(transform, {
    walls: drawShape(`M-18 0V${-height}H18V0Z`, color),
    windows: layOutGrid({
      x: -7,
      y: 8 - height,
      rowCount: floorCount,
      columnCount: 2,
      stepX: 14,
      stepY: FLOOR_HEIGHT,
    }).map(drawWindowPane),
  });
}

/** The origin is the center. */
export function drawHouse({ color, ...transform }) {
  return positionParts(transform, {
    walls: drawShape('M-14-2H14V16H-14Z', color),
    roof: drawShape('M-18-2L0-16L18-2Z', palette.red),
    door: drawSmallShape('M-9 16V4h7V16Z', palette.brown),
    window: drawWindowPane({ x: 6, y: 3, scale: 0.8 }),
  });
}

export function drawSkyline(transform) {
  return positionParts(transform, {
    middleTower: drawTower({ floorCount: 6, color: palette.purple }),
    leftTower: drawTower({ x: -36, floorCount: 4, color: palette.teal }),
    rightTower: drawTower({ x: 36, floorCount: 5, color: palette.orange }),
  });
}

export function drawSchool(transform) {
  return positionParts(transform, {
    wings: drawShape('M-54 0V-46H54V0Z', palette.pink),
    wingRoof: drawShape('M-59-46L-52-57H52L59-46Z', palette.darkBrown),
    hall: drawShape('M-20 0V-66L0-84L20-66V0Z', palette.red),
    door: [drawShape('M-11 0V-20a11 11 0 0 1 22 0V0Z', palette.cream), drawStroke('M0 0V-30')],
    windows: mirrorParts(
      layOutGrid({ x: 30, y: -37, rowCount: 2, columnCount: 2, stepX: 14, stepY: 17 }).map(
        drawWindowPane,
      ),
    ),
    clock: [drawDisc({ y: -55, radius: 10 }, palette.white), drawStroke('M0-61v6h5')],
    flag: drawFlag({ y: -84, color: palette.yellow, scale: 0.8 }),
  });
}

/** Draws a market stall, 140 pt wide, whose counter is 36 pt high. `vendor` stands behind it. */
export function drawStall({ color, text, vendor, ...transform }) {
  return positionParts(transform, {
    posts: mirrorParts(drawShape('M60-36V-112h6V-36Z', materialTones.wood)),
    vendor,
    front: drawShape('M-66 0V-30H66V0Z', palette.cream),
    counter: drawShape('M-70-29v-7H70v7Z', materialTones.wood),
    lettering: text && drawLettering(text, { y: -9 }),
    awning: layOutRow({ x: -60, y: -112, count: 7, stepX: 20 }).map((stripe, index) =>
      transformParts(
        drawShape('M-10 0V-18H10V0a10 8 0 0 1-20 0Z', index % 2 === 0 ? color : palette.white),
        stripe,
      ),
    ),
  });
}
