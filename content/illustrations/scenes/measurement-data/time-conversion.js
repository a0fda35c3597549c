import { drawShape, drawStroke, positionParts, transformParts } from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawGround } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawDial } from '../../kit/instruments.js';
import { createScene } from '../../kit/scene.js';

function drawStopwatch(transform) {
  const button = drawShape('M-3-29v-5h-3v-5H6v5H3v5Z', materialTones.silver);
  return positionParts(transform, {
    buttons: [0, 42].map((rotation) => transformParts(button, { rotation })),
    dial: drawDial({ color: palette.yellow, handsPath: 'M0 0L14 8' }),
  });
}

export default function drawTimeConversionScene() {
  return createScene({
    altText: 'Two children race along a running track toward a big stopwatch.',
    parts: {
      backdrop: [
        drawBackground(),
        drawGround(96, palette.grass),
        drawCloud({ x: 44, y: 34 }),
        drawCloud({ x: 216, y: 36, scale: 0.7 }),
      ],
      track: [
        drawGround(118, palette.pink),
        drawStroke('M0 139H360', palette.white),
        drawStroke('M214 122L230 160', palette.white, 5),
      ],
      stopwatch: drawStopwatch({ x: 296, y: 84, scale: 1.65 }),
      speedLines: drawStroke('M14 76h20M8 86h20M112 66h16M106 78h16'),
      runners: [
        drawChild('ava', {
          x: 168,
          y: 133,
          legs: 'running',
          rotation: 6,
          leftArm: 'hip',
          rightArm: 'holding',
        }),
        drawChild('jay', {
          x: 68,
          y: 153,
          legs: 'running',
          rotation: 6,
          leftArm: 'hip',
          rightArm: 'holding',
        }),
      ],
    },
  });
}
