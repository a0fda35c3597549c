import { palette } from '../../drawing/palette.js';
import {
  drawDot,
  drawFill,
  drawShape,
  drawSmallShape,
  drawStroke,
  getOvalPath,
  mirrorParts,
  stackParts,
} from '../shapes.js';
import { materialTones } from '../tones.js';
import {
  drawBeak,
  drawCheeks,
  drawEyes,
  drawHead,
  drawMuzzle,
  drawNoseAndMouth,
  drawPointedEars,
  drawRoundEars,
} from './faceParts.js';

const POINTED_HEAD_PATH = 'M-33 9C-28-31 28-31 33 9Q20 29 0 30Q-20 29-33 9Z';

export const fox = stackParts({
  ears: drawPointedEars({ color: palette.brightOrange, innerColor: palette.cream }),
  fur: drawFill(POINTED_HEAD_PATH, palette.brightOrange),
  muzzle: drawFill('M-33 9Q-14 0 0 12Q14 0 33 9Q20 29 0 30Q-20 29-33 9Z', palette.white),
  outline: drawShape(POINTED_HEAD_PATH),
  face: [drawEyes({ y: -1 }), drawCheeks({ y: 13 }), drawNoseAndMouth()],
});

export const frog = stackParts({
  head: drawShape(
    'M-27-7C-35-30-4-33-4-15H4C4-33 35-30 27-7C42 14 24 28 0 28S-42 14-27-7Z',
    palette.green,
  ),
  eyeWhites: mirrorParts(drawDot({ x: 16, y: -14, radius: 7 }, palette.white)),
  nostrils: mirrorParts(drawDot({ x: 3, y: 1, radius: 1.2 })),
  mouth: drawStroke('M-14 9Q0 23 14 9', palette.ink, 2.5),
  face: [drawEyes({ x: 16, y: -14 }), drawCheeks({ x: 22, y: 7 })],
});

export const bear = stackParts({
  ears: drawRoundEars({ color: palette.brown, innerColor: palette.sand }),
  head: drawHead(palette.brown),
  face: [drawMuzzle(), drawEyes({ y: -1 }), drawCheeks({ x: 20 }), drawNoseAndMouth()],
});

export const owl = stackParts({
  head: drawShape(
    'M-27-28L-12-21Q0-24 12-21L27-28L26-11C38 16 20 31 0 31S-38 16-26-11Z',
    palette.brown,
  ),
  eyeRings: mirrorParts(
    drawSmallShape(getOvalPath({ x: 12, y: -1, width: 24, height: 24 }), palette.cream),
  ),
  irises: mirrorParts(drawDot({ x: 12, y: -1, radius: 6.5 }, palette.yellow)),
  feathers: drawStroke('M-15 20q3 4 6 0M-3 23q3 4 6 0M9 20q3 4 6 0', palette.darkBrown),
  face: [drawEyes({ x: 12, y: -1 }), drawBeak()],
});

export const raccoon = stackParts({
  ears: drawPointedEars({ color: materialTones.slate, innerColor: palette.white }),
  head: drawShape(POINTED_HEAD_PATH, materialTones.slate),
  mask: mirrorParts(
    drawFill('M0-3Q22-17 30 8Q16 15 0 5Z', materialTones.charcoal),
    drawDot({ x: 13, y: 1, radius: 5.2 }, palette.white),
  ),
  eyebrows: mirrorParts(drawStroke('M7-10q7-4 13 0', palette.white, 3)),
  face: [drawMuzzle(), drawEyes({ x: 13 }), drawNoseAndMouth()],
});
