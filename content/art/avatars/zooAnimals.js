import { createRange } from '../../../src/domain/collections.js';
import { palette } from '../../drawing/palette.js';
import {
  drawDot,
  drawFill,
  drawOutlinedStroke,
  drawOval,
  drawShape,
  drawStroke,
  mirrorParts,
  stackParts,
  transformParts,
} from '../shapes.js';
import { materialTones, skinTones } from '../tones.js';
import {
  drawBeak,
  drawCheeks,
  drawEyes,
  drawHead,
  drawMuzzle,
  drawNoseAndMouth,
  drawRoundEars,
  drawSmile,
} from './faceParts.js';

export const panda = stackParts({
  ears: drawRoundEars({ color: materialTones.charcoal, innerColor: palette.ink }),
  head: drawHead(palette.white),
  eyePatches: mirrorParts(
    drawFill('M5-3C9-14 25-2 21 7C16 14 3 6 5-3Z', materialTones.charcoal),
    drawDot({ x: 12, radius: 4.6 }, palette.white),
  ),
  face: [drawEyes({ x: 12, y: 0 }), drawCheeks({ x: 18, y: 15 }), drawNoseAndMouth()],
});

export const lion = stackParts({
  mane: createRange(12).map((index) =>
    transformParts(drawShape('M-9-32C-8-43 8-43 9-32', palette.brightOrange), {
      y: 1,
      rotation: index * 30,
    }),
  ),
  maneCenter: drawDot({ y: 1, radius: 33 }, palette.brightOrange),
  ears: drawRoundEars({
    color: palette.yellow,
    innerColor: palette.brown,
    x: 17,
    y: -17,
    radius: 8,
  }),
  head: drawOval({ y: 3, width: 50, height: 47 }, palette.yellow),
  face: [drawMuzzle(), drawEyes({ x: 10, y: -1 }), drawNoseAndMouth(palette.darkBrown)],
});

export const tiger = stackParts({
  ears: drawRoundEars({ color: palette.brightOrange, innerColor: palette.cream }),
  head: drawHead(palette.brightOrange),
  foreheadStripes: drawShape('M0-22v13M-7-16H7M-4-11H4'),
  cheekStripes: mirrorParts(drawFill('M29-3L19 3L30 4ZM29 9L18 11L26 16Z', palette.ink)),
  face: [drawMuzzle(), drawEyes({ y: -1 }), drawNoseAndMouth(palette.pink)],
});

export const koala = stackParts({
  ears: drawRoundEars({
    color: materialTones.slate,
    innerColor: palette.white,
    x: 25,
    y: -11,
    radius: 14,
  }),
  head: drawOval({ y: 5, width: 56, height: 50 }, materialTones.slate),
  nose: drawOval({ y: 8, width: 12, height: 17 }, materialTones.charcoal),
  face: [drawEyes({ x: 14 }), drawCheeks({ y: 12 }), drawSmile(20)],
});

export const monkey = stackParts({
  ears: drawRoundEars({ color: palette.darkBrown, innerColor: skinTones.tan, x: 30, y: 3 }),
  tuft: drawShape('M-7-21L-5-32L1-27L7-32V-21Z', palette.darkBrown),
  head: drawOval({ y: 3, width: 56, height: 54 }, palette.darkBrown),
  skin: drawFill('M0-8C-14-22-28-2-17 8C-26 32 26 32 17 8C28-2 14-22 0-8Z', skinTones.light),
  nostrils: mirrorParts(drawDot({ x: 2.5, y: 8, radius: 1.3 })),
  face: [drawEyes({ x: 9, y: -1 }), drawSmile(15)],
});

export const penguin = stackParts({
  head: drawOval({ y: 2, width: 62, height: 58 }, materialTones.charcoal),
  feathers: drawFill('M0-4C-8-24-27-12-26 7C-22 36 22 36 26 7C27-12 8-24 0-4Z', palette.white),
  face: [drawEyes({ x: 12 }), drawCheeks({ x: 17, y: 11 }), drawBeak()],
});

export const elephant = stackParts({
  ears: mirrorParts(
    drawShape('M14-16C42-36 50 2 34 16Q22 22 16 8Z', palette.blue),
    drawFill('M22-11C38-22 41 0 32 10Q25 14 22 6Z', materialTones.rose),
  ),
  headAndTrunk: drawShape(
    'M-7 18C-32 14-28-25 0-25S32 14 7 17Q6 29 16 25L19 33C2 41-8 32-7 18Z',
    palette.blue,
  ),
  wrinkles: drawStroke('M-3 10h6M-3 16h5'),
  face: [drawEyes({ x: 10, y: -4 }), drawCheeks({ x: 14, y: 5 })],
});

export const octopus = stackParts({
  arms: mirrorParts(
    ['M16 4Q34 10 36-3', 'M15 11Q28 23 35 14', 'M10 14Q15 32 25 28', 'M4 14Q2 33 9 36'].map(
      (pathData) => drawOutlinedStroke(pathData, palette.purple, 5),
    ),
  ),
  head: drawShape('M-25-3C-27-41 27-41 25-3C24 24-24 24-25-3Z', palette.purple),
  spots: [
    drawDot({ x: 9, y: -21, radius: 3 }, palette.lightPurple),
    drawDot({ x: 16, y: -15, radius: 2 }, palette.lightPurple),
  ],
  face: [drawEyes({ x: 10, y: -4 }), drawCheeks({ x: 16, y: 4 }), drawSmile(5)],
});
