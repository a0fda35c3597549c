import { drawShape, positionParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawTapeMeasure } from '../../kit/instruments.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

function drawPaperAirplane({ color, ...transform }) {
  return positionParts(transform, {
    keel: drawShape('M-20 0L-22 16L32 0Z', palette.white),
    upperWing: drawShape('M-32-16L32 0L-20 2Z', color),
    lowerWing: drawShape('M-14 6L32 0L-6 20Z', color),
  });
}

export default function drawDecimalComparisonScene() {
  return createScene({
    altText:
      'Two children throw paper airplanes in a distance contest. One plane is a little ahead of the other.',
    parts: {
      backdrop: [drawMeadow(), drawCloud({ x: 50, y: 32, scale: 0.8 })],
      tapeMeasure: drawTapeMeasure({ x: 126, y: 138, intervalCount: 23 }),
      flightPaths: drawDashedStroke('M70 66Q140 8 270 32M142 92Q180 70 222 78'),
      airplanes: [
        drawPaperAirplane({ x: 304, y: 36, rotation: 6, color: palette.yellow }),
        drawPaperAirplane({ x: 254, y: 80, rotation: 6, color: palette.red }),
      ],
      throwers: [
        drawChild('omar', { x: 38, y: 134, scale: 0.9, legs: 'walking', rightArm: 'raised' }),
        drawChild('mei', { x: 100, y: 152, scale: 0.95, legs: 'walking', rightArm: 'pointing' }),
      ],
    },
  });
}
