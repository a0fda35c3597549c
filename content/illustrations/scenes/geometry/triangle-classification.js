import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawSun, drawWater } from '../../kit/backdrops.js';
import { createScene } from '../../kit/scene.js';
import { drawSailboat } from '../../kit/vehicles.js';

export default function drawTriangleClassificationScene() {
  return createScene({
    altText:
      'Three sailboats have different triangle sails: one with a square corner, one with equal sides and one with a wide corner.',
    parts: {
      sky: [
        drawBackground(),
        drawSun({ x: 328, y: 26 }),
        drawCloud({ x: 118, y: 38 }),
        drawCloud({ x: 226, y: 30, scale: 0.6 }),
      ],
      sea: drawWater(92),
      rightTriangleBoat: drawSailboat({
        x: 62,
        y: 138,
        sailPath: 'M-20-26V-116L38-26Z',
        sailColor: palette.red,
        hullColor: materialTones.wood,
      }),
      equilateralTriangleBoat: drawSailboat({
        x: 176,
        y: 142,
        sailPath: 'M-44-26L0-102.2L44-26Z',
        sailColor: palette.yellow,
        hullColor: palette.green,
      }),
      obtuseTriangleBoat: drawSailboat({
        x: 294,
        y: 136,
        sailPath: 'M-14-26L-48-94L48-26Z',
        sailColor: palette.purple,
        hullColor: palette.brightOrange,
      }),
    },
  });
}
