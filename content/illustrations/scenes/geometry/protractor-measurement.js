import {
  drawDisc,
  drawOutlinedStroke,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { getPolarPoint } from '../../../drawing/geometry.js';
import { palette } from '../../../drawing/palette.js';
import { createPolygon } from '../../../drawing/svg.js';
import { drawCloud, drawGround, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { helmet } from '../../kit/clothing.js';
import { drawProtractor } from '../../kit/instruments.js';
import { drawFlag } from '../../kit/landscape.js';
import { getSectorPath, ORIGIN } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

const RAMP_DEGREES = 30;
const rampTop = getPolarPoint(ORIGIN, 136, RAMP_DEGREES);

function drawSkateboarder(transform) {
  return positionParts(transform, {
    wheels: mirrorParts(drawDisc({ x: 17, y: -4, radius: 4.5 }, palette.yellow)),
    deck: drawOutlinedStroke('M-31-15l6 4H25l6-4', palette.red, 1.5),
    rider: drawChild('omar', {
      y: -14,
      legs: 'walking',
      hat: helmet,
      leftArm: 'low',
      rightArm: 'pointing',
    }),
  });
}

export default function drawProtractorMeasurementScene() {
  return createScene({
    altText:
      'A skateboarder rolls toward a ramp. A big protractor is lined up with the ramp to measure its angle.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawGround(126, palette.gray),
        drawSun({ x: 326, y: 28 }),
        drawCloud({ x: 132, y: 38 }),
      ],
      measuredRamp: positionParts(
        { x: 218, y: 144 },
        {
          protractor: drawProtractor({ scale: 1.1 }),
          ramp: createPolygon([ORIGIN, rampTop, { x: rampTop.x, y: 0 }], {
            fill: materialTones.wood,
          }),
          planks: drawStroke('M56-2V-30M76-2V-41M96-2V-53', palette.brown),
          angle: drawSmallShape(
            getSectorPath({ radius: 38, sweepDegrees: RAMP_DEGREES }),
            palette.red,
          ),
          flag: drawFlag({ ...rampTop, scale: 0.7 }),
          vertex: drawDisc({ radius: 4 }, palette.white),
        },
      ),
      skateboarder: drawSkateboarder({ x: 60, y: 146 }),
    },
  });
}
