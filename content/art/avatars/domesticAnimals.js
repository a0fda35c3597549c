import { palette } from '../../drawing/palette.js';
import {
  drawDot,
  drawFill,
  drawOval,
  drawShape,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  positionParts,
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
  drawSmile,
} from './faceParts.js';

export const cat = stackParts({
  ears: drawPointedEars({ color: palette.gray, innerColor: palette.pink }),
  head: drawHead(palette.gray),
  stripes: drawStroke('M0-19v9M-7-18v6M7-18v6', materialTones.charcoal, 3),
  whiskers: mirrorParts(drawStroke('M20 10l16-3M20 15l15 3')),
  face: [drawEyes(), drawNoseAndMouth(palette.pink)],
});

export const dog = stackParts({
  head: drawHead(materialTones.wood),
  eyePatch: drawDot({ x: 11, radius: 8 }, palette.brown),
  ears: mirrorParts(drawShape('M15-21C32-27 42-2 36 10C28 20 21 2 15-21Z', palette.darkBrown)),
  muzzle: drawMuzzle(),
  tongue: drawSmallShape('M-4 18L0 16L4 18C5 28-5 28-4 18Z', palette.pink),
  face: [drawEyes(), drawNoseAndMouth()],
});

export const rabbit = positionParts(
  { y: 7 },
  {
    ears: mirrorParts(
      drawShape('M4-16C-1-56 31-58 19-13Z', palette.white),
      drawFill('M9-19C7-45 22-46 16-18Z', materialTones.rose),
    ),
    head: drawOval({ y: 6, width: 56, height: 47 }, palette.white),
    teeth: drawSmallShape('M-3 18v5h6v-5', palette.white),
    face: [drawEyes(), drawCheeks(), drawNoseAndMouth(palette.pink)],
  },
);

export const pig = stackParts({
  ears: drawPointedEars({ color: materialTones.rose, innerColor: palette.pink }),
  head: drawHead(materialTones.rose),
  snout: drawOval({ y: 11, width: 22, height: 15 }, palette.pink),
  nostrils: mirrorParts(drawStroke('M4 10v2', palette.ink, 3)),
  face: [drawEyes({ x: 13, y: -2 }), drawCheeks({ x: 21 }), drawStroke('M-4 23q4 3 8 0')],
});

export const mouse = stackParts({
  ears: drawRoundEars({ color: palette.gray, innerColor: materialTones.rose, y: -15, radius: 15 }),
  head: drawShape('M-26 6C-26-24 26-24 26 6C26 20 10 30 0 30S-26 20-26 6Z', palette.gray),
  whiskers: mirrorParts(drawStroke('M15 13l18-1M14 17l16 6')),
  face: [drawEyes({ x: 10 }), drawNoseAndMouth(palette.pink)],
});

export const chick = stackParts({
  tuft: drawShape('M-5-20Q-17-32-5-30Q0-42 5-30Q17-32 5-20Z', palette.yellow),
  head: drawHead(palette.yellow),
  face: [drawEyes({ x: 12 }), drawCheeks(), drawBeak()],
});

export const cow = stackParts({
  horns: mirrorParts(drawShape('M10-21Q17-25 17-34Q28-26 20-15Z', palette.lightYellow)),
  ears: mirrorParts(drawShape('M22-13Q33-20 40-11Q35 0 24-3Z', materialTones.rose)),
  head: drawOval({ y: 2, width: 52, height: 52 }, palette.white),
  spot: drawSmallShape('M0-24Q18-23 24-8C14-4 0-10 0-24Z', materialTones.charcoal),
  muzzle: drawOval({ y: 19, width: 44, height: 25 }, materialTones.rose),
  nostrils: mirrorParts(drawDot({ x: 8, y: 15, radius: 2 })),
  face: [drawEyes({ y: -1 }), drawSmile(21)],
});
