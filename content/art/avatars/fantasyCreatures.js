import { palette } from '../../drawing/palette.js';
import { createRect } from '../../drawing/svg.js';
import {
  drawDisc,
  drawDot,
  drawOval,
  drawShape,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  stackParts,
} from '../shapes.js';
import { materialTones } from '../tones.js';
import { drawCheeks, drawEyes, drawSmile } from './faceParts.js';

export const unicorn = stackParts({
  mane: drawShape(
    'M0-22C34-28 38 2 32 12Q38 28 20 28H-20Q-38 28-32 12C-38 2-34-28 0-22Z',
    palette.purple,
  ),
  ears: mirrorParts(drawShape('M11-18Q15-30 24-30Q28-19 21-10Z', palette.white)),
  head: drawOval({ y: 6, width: 48, height: 52 }, palette.white),
  muzzle: drawOval({ y: 22, width: 35, height: 22 }, materialTones.rose),
  forelock: drawShape('M-20-8Q-14-26 6-21Q18-19 19-10Q8-7 3-13Q-6-4-20-8Z', palette.pink),
  horn: [drawShape('M-6-18L0-42L6-18Q0-15-6-18Z', palette.yellow), drawStroke('M-4-23l7-4')],
  nostrils: mirrorParts(drawDot({ x: 6, y: 18, radius: 1.5 })),
  face: [drawEyes({ y: 3 }), drawSmile(23)],
});

export const dragon = stackParts({
  horns: mirrorParts(drawShape('M10-19Q19-25 20-35Q30-24 22-11Z', palette.yellow)),
  frills: mirrorParts(drawShape('M23-9L39-11L34-2L40 5L33 8L34 16L22 13Z', palette.brightOrange)),
  crest: drawShape('M-7-20L0-32L7-20Z', palette.brightOrange),
  head: drawOval({ y: 2, width: 52, height: 48 }, palette.teal),
  snout: drawOval({ y: 18, width: 42, height: 26 }, palette.lightTeal),
  fangs: mirrorParts(drawSmallShape('M4 22l4 5l2-7', palette.white)),
  mouth: drawStroke('M-13 18Q0 26 13 18'),
  nostrils: mirrorParts(drawDot({ x: 6, y: 13, radius: 1.8 })),
  eyes: drawEyes({ y: -3 }),
});

export const robot = stackParts({
  antenna: [drawShape('M0-20V-30'), drawDisc({ y: -33, radius: 5 }, palette.red)],
  bolts: mirrorParts(
    createRect({ x: 24, y: -5, width: 11, height: 18, rx: 4, fill: palette.yellow }),
  ),
  head: createRect({ x: -28, y: -20, width: 56, height: 49, rx: 12, fill: materialTones.slate }),
  screen: createRect({ x: -21, y: -12, width: 42, height: 33, rx: 8, fill: palette.lightTeal }),
  face: [drawEyes({ x: 9 }), drawCheeks({ x: 14 }), drawSmile(10)],
});

export const alien = stackParts({
  antennae: mirrorParts(
    drawShape('M11-19L18-30'),
    drawDisc({ x: 19, y: -32, radius: 4.5 }, palette.yellow),
  ),
  head: drawShape('M-31-1C-31-29 31-29 31-1C31 16 12 33 0 33S-31 16-31-1Z', palette.grass),
  eyes: [
    { x: -16, y: 2 },
    { x: 0, y: -6 },
    { x: 16, y: 2 },
  ].map((center) => [
    drawDisc({ ...center, radius: 7 }, palette.white),
    drawDot({ ...center, radius: 3.2 }),
  ]),
  face: [drawCheeks({ x: 15, y: 15 }), drawSmile(17)],
});
