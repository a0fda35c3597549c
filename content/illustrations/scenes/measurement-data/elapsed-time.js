import {
  drawShape,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawCloud, drawGround, drawMeadow } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { backpack } from '../../kit/clothing.js';
import { drawDial } from '../../kit/instruments.js';
import { layOutRow } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';
import { drawSpokedWheel, drawWheel } from '../../kit/vehicles.js';

function drawLocomotive(transform) {
  return positionParts(transform, {
    funnel: drawShape('M24-52L20-74H40L36-52Z', materialTones.charcoal),
    dome: drawShape('M-2-52c0-14 14-14 14 0Z', palette.yellow),
    boiler: createRect({ x: -20, y: -54, width: 70, height: 36, rx: 12, fill: palette.green }),
    bands: drawStroke('M14-51V-21M34-51V-21', palette.yellow, 3),
    cab: [
      drawShape('M-48-18V-70H-10V-18Z', palette.red),
      drawShape('M-53-70v-7H-5v7Z', materialTones.charcoal),
      drawSmallShape('M-40-62h22v19h-22Z', palette.white),
    ],
    chassis: drawShape('M-62-20H50L62-4H44V-13H-62Z', palette.yellow),
    wheels: [
      drawSpokedWheel({ x: -28, y: -17 }),
      drawWheel({ x: 6, y: -11 }),
      drawWheel({ x: 31, y: -11 }),
    ],
  });
}

function drawCarriage(transform) {
  return positionParts(transform, {
    body: drawShape('M-40-13V-62H40V-13Z', palette.blue),
    roof: drawShape('M-44-62Q0-78 44-62Z', materialTones.charcoal),
    windows: layOutRow({ x: -32, y: -54, count: 3, stepX: 23 }).map(({ x, y }) =>
      drawSmallShape(`M${x} ${y}h18v18h-18Z`, palette.white),
    ),
    wheels: mirrorParts(drawWheel({ x: 22, y: -11 })),
  });
}

export default function drawElapsedTimeScene() {
  return createScene({
    altText: 'A train pulls into a station, where a traveler waves beside a big clock.',
    parts: {
      backdrop: drawMeadow(),
      steam: [
        drawCloud({ x: 176, y: 58, scale: 0.55 }),
        drawCloud({ x: 140, y: 44, scale: 0.8 }),
        drawCloud({ x: 82, y: 38 }),
      ],
      railway: [
        drawGround(142, palette.gray),
        drawStroke(`M6 147${'h9m11 0'.repeat(12)}`, palette.darkBrown, 5),
      ],
      train: [drawLocomotive({ x: 154, y: 140 }), drawCarriage({ x: 52, y: 140 })],
      platform: drawShape('M230 128H365V165H230Z', palette.sand),
      clock: [
        drawShape('M308 128l4-12V70h8v46l4 12Z', palette.darkTeal),
        drawDial({ x: 316, y: 46, scale: 1.15, color: palette.teal, handsPath: 'M0 0V-16M0 0H11' }),
      ],
      traveler: drawChild('maya', {
        x: 262,
        y: 127,
        scale: 0.75,
        isFlipped: true,
        rightArm: 'raised',
        backItem: backpack,
      }),
    },
  });
}
