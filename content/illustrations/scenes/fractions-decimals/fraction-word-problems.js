import {
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  positionParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawBucket } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

const SECTION_COLORS = [
  palette.purple,
  palette.purple,
  palette.purple,
  palette.white,
  palette.white,
  palette.white,
  palette.yellow,
  palette.yellow,
];

function drawPaintbrush(color) {
  return positionParts(
    { rotation: 50 },
    {
      handle: drawOutlinedStroke('M0 4V-10', palette.brown, 1.5),
      bristles: drawSmallShape('M-6-14L-8-26H8L6-14Z', color),
      ferrule: drawSmallShape('M-6-9v-6H6v6Z', materialTones.silver),
    },
  );
}

export default function drawFractionWordProblemsScene() {
  return createScene({
    altText:
      'Two children paint a fence made of equal sections. Some sections are purple, some are yellow and some are not painted yet.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawCloud({ x: 120, y: 32, scale: 0.8 }),
        drawSun({ x: 250, y: 24, scale: 0.85 }),
      ],
      fence: SECTION_COLORS.map((color, index) =>
        transformParts(drawShape('M0 0V-72L12-84L24-72V0Z', color), { x: 84 + index * 24, y: 132 }),
      ),
      buckets: [
        drawBucket({ x: 118, y: 154, color: palette.purple }),
        drawBucket({ x: 256, y: 154, color: palette.yellow }),
      ],
      painters: [
        drawChild('finn', {
          x: 44,
          y: 150,
          rightArm: 'pointing',
          heldItem: drawPaintbrush(palette.darkPurple),
        }),
        drawChild('zara', {
          x: 314,
          y: 150,
          isFlipped: true,
          rightArm: 'pointing',
          heldItem: drawPaintbrush(materialTones.gold),
        }),
      ],
    },
  });
}
