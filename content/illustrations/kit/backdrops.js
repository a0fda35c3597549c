// Backdrops extend past the scene's edges, which hides their side and bottom outlines.
import { createRange } from '../../../src/domain/collections.js';
import {
  drawDisc,
  drawFill,
  drawShape,
  drawSmallShape,
  drawStroke,
  positionParts,
  stackParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import { getAccentColor, layOutRow } from './layout.js';
import { drawDashedStroke } from './marks.js';

export function drawBackground(color = palette.lightBlue) {
  return drawFill('M-5-5H365V165H-5Z', color);
}

/** Fills the scene from `y` down. */
export function drawGround(y, color) {
  return drawShape(`M-5 ${y}H365V165H-5Z`, color);
}

export function drawMeadow() {
  return stackParts({
    sky: drawBackground(),
    farHills: drawFill('M-5 96Q50 66 120 94T240 90T365 92V165H-5Z', palette.lightGreen),
    lawn: drawShape('M-5 114Q90 100 180 110T365 108V165H-5Z', palette.grass),
  });
}

export function drawTrail() {
  return drawShape('M-5 128Q90 122 180 127T365 126V152Q270 158 180 153T-5 154Z', palette.sand);
}

export function drawRoad() {
  return [drawGround(126, palette.gray), drawDashedStroke('M0 151H360', palette.white)];
}

export function drawRoom(wallColor) {
  return stackParts({
    wall: drawBackground(wallColor),
    baseboard: drawFill('M0 114H360V124H0Z', palette.white),
    floor: drawGround(124, palette.sand),
    floorboards: drawStroke(
      'M0 137H360M0 150H360M70 137v13M190 137v13M310 137v13',
      palette.gridLine,
    ),
  });
}

/** Draws a table in the foreground, from `y` down. */
export function drawTabletop(y) {
  return [
    drawGround(y, materialTones.wood),
    drawStroke('M16 151h44M150 155h40M296 153h46', palette.brown),
  ];
}

export function drawWater(y) {
  return stackParts({
    surface: drawShape(`M-10 ${y}${'q16 7 32 0'.repeat(12)}V165H-10Z`, palette.blue),
    ripples: drawStroke(
      'M20 150q8 4 16 0M118 153q8 4 16 0M226 151q8 4 16 0M322 152q8 4 16 0',
      palette.white,
    ),
  });
}

/** The origin is the center. */
export function drawSun(transform) {
  return positionParts(transform, {
    rays: createRange(8).map((index) =>
      transformParts(drawStroke('M0-17v-4', materialTones.gold, 3), { rotation: index * 45 }),
    ),
    disc: drawDisc({ radius: 12 }, palette.yellow),
  });
}

export function drawCloud({ color = palette.white, ...transform }) {
  return transformParts(
    drawFill('M-20 0a8 8 0 0 1 1-16a13 13 0 0 1 24-4a9 9 0 0 1 14 6a7 7 0 0 1 1 14Z', color),
    transform,
  );
}

/** Draws a string of pennants across the top of the scene. */
export function drawBunting() {
  return layOutRow({ x: 15, y: 5, count: 12, stepX: 30 }).map((transform, index) =>
    positionParts(transform, {
      string: drawStroke('M-15-1Q0 2 15-1'),
      pennant: drawSmallShape('M-8 0H8L0 14Z', getAccentColor(index)),
    }),
  );
}
