import { createRange } from '../../../src/domain/collections.js';
import {
  drawDisc,
  drawDot,
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  drawStroke,
  getOvalPath,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createLines, createRect } from '../../drawing/svg.js';
import { getSectorPath, layOutRow, ORIGIN } from './layout.js';

/** The origin is the top left corner. Every fourth tick is long, and every second one medium. */
export function drawRuler({ intervalCount, tickSpacing = 8, height = 20, ...transform }) {
  const tickLengthRatios = [0.6, 0.25, 0.42, 0.25];
  const ticks = layOutRow({ x: tickSpacing, count: intervalCount + 1, stepX: tickSpacing }).map(
    ({ x }, index) => [
      { x, y: 0 },
      { x, y: height * tickLengthRatios[index % tickLengthRatios.length] },
    ],
  );
  return positionParts(transform, {
    body: createRect({
      width: (intervalCount + 2) * tickSpacing,
      height,
      rx: 3,
      fill: palette.yellow,
    }),
    ticks: createLines(ticks, { strokeWidth: 2 }),
  });
}

/** The origin is the top left corner of the tape. The case is at its right end. */
export function drawTapeMeasure({ intervalCount, ...transform }) {
  const tickSpacing = 8;
  return positionParts(transform, {
    tape: drawRuler({ intervalCount, tickSpacing, height: 11 }),
    case: positionParts(
      { x: (intervalCount + 3) * tickSpacing },
      {
        shell: createRect({ x: -12, y: -12, width: 25, height: 24, rx: 8, fill: palette.red }),
        hub: drawDisc({ radius: 5 }, palette.white),
      },
    ),
  });
}

/** The origin is the center, and the radius is 30 pt. `handsPath` starts from the origin. */
export function drawDial({ color, handsPath, ...transform }) {
  return positionParts(transform, {
    rim: drawDisc({ radius: 30 }, color),
    face: drawDisc({ radius: 24 }, palette.white),
    ticks: createRange(12).map((index) =>
      transformParts(drawStroke('M0-20v2', palette.ink, 1.5), { rotation: index * 30 }),
    ),
    hands: drawShape(handsPath),
    pin: drawDot({ radius: 2.5 }),
  });
}

/** The origin is the end of the handle, and the lens is above it. */
export function drawMagnifier(transform) {
  return positionParts(transform, {
    handle: drawOutlinedStroke('M0 2V-12', palette.darkBrown, 2),
    frame: drawDisc({ y: -27, radius: 16 }, materialTones.gold),
    lens: drawSmallShape(getOvalPath({ y: -27, width: 23, height: 23 }), palette.lightBlue),
    glint: drawStroke('M-7-28q1-5 6-6', palette.white, 3),
  });
}

/** The origin is the center of the baseline, and the radius is 90 pt. Ticks are 10° apart. */
export function drawProtractor(transform) {
  const radius = 90;
  const ticks = createRange(19).map((index) =>
    [radius, index % 3 === 0 ? 76 : 82].map((distance) =>
      getPolarPoint(ORIGIN, distance, index * 10),
    ),
  );
  return positionParts(transform, {
    body: drawShape(getSectorPath({ radius, sweepDegrees: 180 }), palette.lightYellow),
    innerArc: drawSmallShape(getSectorPath({ radius: 58, sweepDegrees: 180 }), palette.white),
    ticks: createLines(ticks, { strokeWidth: 2 }),
  });
}
