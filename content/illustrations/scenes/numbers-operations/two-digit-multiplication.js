import {
  drawFill,
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawGround } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { layOutGrid } from '../../kit/layout.js';
import { drawStar } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

function drawSeat(transform) {
  return positionParts(transform, {
    armrests: drawSmallShape('M-16 0V-9H16V0Z', palette.darkBrown),
    back: drawShape('M-12 0V-12Q-12-19-5-19H5Q12-19 12-12V0Z', palette.red),
  });
}

export default function drawTwoDigitMultiplicationScene() {
  return createScene({
    altText:
      'A theater with equal rows of seats facing a stage, where a child performs between red curtains.',
    parts: {
      backdrop: drawBackground(palette.darkPurple),
      stars: [
        { x: 104, y: 42 },
        { x: 122, y: 68, scale: 0.7 },
        { x: 254, y: 44 },
        { x: 238, y: 70, scale: 0.7 },
      ].map(drawStar),
      spotlight: drawFill('M166 0H194L226 90H134Z', palette.lightYellow),
      stage: [drawGround(86, materialTones.wood), drawGround(100, palette.lightPurple)],
      performer: drawChild('jay', {
        x: 180,
        y: 94,
        scale: 0.72,
        leftArm: 'raised',
        rightArm: 'pointing',
      }),
      curtains: transformParts(
        mirrorParts(
          drawShape('M96-5H185V92H138Q138 74 148 62Q104 44 96-5Z', palette.red),
          drawStroke('M122 10Q128 42 156 58M152 10Q152 36 166 58M158 70l-4 20', palette.darkRed),
          drawOutlinedStroke('M148 62H185', palette.yellow, 2),
        ),
        { x: 180 },
      ),
      valance: drawShape(`M0-5V8${'q20 16 40 0'.repeat(9)}V-5Z`, palette.red),
      seats: layOutGrid({ x: 27, y: 124, rowCount: 3, columnCount: 10, stepX: 34, stepY: 17 }).map(
        drawSeat,
      ),
    },
  });
}
