import { createRange } from '../../../src/domain/collections.js';
import {
  drawDisc,
  drawDot,
  drawFill,
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  drawStroke,
  getOvalPath,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import { createCircle, createRect } from '../../drawing/svg.js';
import { getSectorPath, layOutGrid, layOutRing } from './layout.js';

/** Seen from above, centered on the origin. */
export function drawPlate({ radius, ...transform }) {
  return positionParts(transform, {
    plate: drawDisc({ radius }, palette.white),
    rim: createCircle({ r: radius - 4.5, stroke: palette.lightBlue }),
  });
}

/** The origin is the center. */
export function drawApple(transform) {
  return positionParts(transform, {
    fruit: drawSmallShape('M0-4C9-10 10 7 0 6C-10 7-9-10 0-4Z', palette.red),
    stalk: drawStroke('M0-4l1-4'),
  });
}

export function drawMuffin(transform) {
  return positionParts(transform, {
    paperCup: [
      drawSmallShape('M-8 0L-10-11H10L8 0Z', palette.pink),
      drawStroke('M-3-9v7M3-9v7', palette.ink, 1),
    ],
    top: drawSmallShape('M-10-10C-18-14-8-24 0-23C8-24 18-14 10-10Z', materialTones.wood),
    berries: [
      { x: -6, y: -15 },
      { x: 0, y: -19 },
      { x: 5, y: -14 },
    ].map((center) => drawDot({ ...center, radius: 1.7 }, palette.darkPurple)),
  });
}

/** The origin is the center. */
export function drawCookie(transform) {
  return positionParts(transform, {
    dough: drawSmallShape(getOvalPath({ width: 19, height: 17 }), materialTones.wood),
    chips: layOutRing({ radius: 4, count: 3 }).map((center) =>
      drawDot({ ...center, radius: 1.7 }, palette.darkBrown),
    ),
  });
}

export function drawCup({ drinkColor, ...transform }) {
  return positionParts(transform, {
    glass: drawSmallShape('M-7 0L-10-22H10L7 0Z', palette.white),
    drink: drinkColor && drawSmallShape('M-7 0L-9-15H9L7 0Z', drinkColor),
  });
}

/** The origin is the center. `sliceCount` equal slices each get the same toppings. */
export function drawPizza({ sliceCount, ...transform }) {
  const sweepDegrees = 360 / sliceCount;
  const sector = { startDegrees: -sweepDegrees / 2, sweepDegrees };
  const slice = positionParts(
    { x: 3 },
    {
      crust: drawSmallShape(getSectorPath({ ...sector, radius: 48 }), palette.brown),
      cheese: drawSmallShape(getSectorPath({ ...sector, radius: 41 }), palette.yellow),
      pepperoni: drawDisc({ x: 30, y: -2, radius: 4.8 }, palette.red),
      basil: drawStroke('M17 0l3 1M34 8l2-1', palette.darkGreen, 2.5),
    },
  );
  return transformParts(
    createRange(sliceCount).map((index) =>
      transformParts(slice, { rotation: (index + 0.5) * sweepDegrees }),
    ),
    transform,
  );
}

/** One sixth of a pie of radius 42, with its tip at the origin, opening to the right. */
export function drawPieSlice(transform) {
  const sector = { startDegrees: -30, sweepDegrees: 60 };
  return positionParts(transform, {
    crust: drawSmallShape(getSectorPath({ ...sector, radius: 42 }), materialTones.wood),
    filling: drawSmallShape(getSectorPath({ ...sector, radius: 35 }), palette.purple),
    berries: [{ x: 14 }, { x: 26, y: -6 }, { x: 26, y: 6 }].map((center) =>
      drawDot({ ...center, radius: 3 }, palette.darkPurple),
    ),
  });
}

/** One fourth of a waffle of radius 32, with its corner at the origin. */
export function drawWaffleQuarter(transform) {
  return positionParts(transform, {
    batter: drawSmallShape(getSectorPath({ radius: 32, sweepDegrees: 90 }), materialTones.gold),
    pockets: drawFill(
      'M4-4h5v-5h-5ZM12-4h5v-5h-5ZM20-4h5v-5h-5ZM4-12h5v-5h-5ZM12-12h5v-5h-5ZM20-12h5l-2-5h-3ZM4-20h5v-5h-5ZM12-20h5v-3l-5-2Z',
      palette.darkOrange,
    ),
  });
}

/** Draws a 120 × 44 pt bar of equal pieces, centered on the origin. */
export function drawChocolateBar({ rowCount, columnCount, ...transform }) {
  const width = 120 / columnCount;
  const height = 44 / rowCount;
  const pieces = layOutGrid({
    x: -60,
    y: -22,
    rowCount,
    columnCount,
    stepX: width,
    stepY: height,
  }).map(({ x, y }) => [
    createRect({ x, y, width, height, fill: palette.darkBrown }),
    createRect({
      x: x + 5,
      y: y + 5,
      width: width - 10,
      height: height - 10,
      rx: 2,
      stroke: palette.brown,
      strokeWidth: 2,
    }),
  ]);
  return transformParts(pieces, transform);
}

/** The spout is on the right and the handle on the left. */
export function drawJug({ color = palette.white, drinkColor, ...transform }) {
  return positionParts(transform, {
    handle: drawOutlinedStroke('M-13-34C-29-36-29-12-15-12', palette.white, 2),
    glass: drawShape('M-14 0Q-19-20-13-42H20L13-33Q19-16 14 0Z', color),
    drink: drinkColor && drawSmallShape('M-14 0Q-17-14-16-26H15Q18-12 14 0Z', drinkColor),
  });
}
