import { createRange } from '../../../../src/domain/collections.js';
import {
  drawDisc,
  drawFill,
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  positionParts,
} from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawPuppy } from '../../kit/animals.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { getSectorPath } from '../../kit/layout.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

const SPRAY = { radius: 108, startDegrees: 45, sweepDegrees: 90 };
const JET_COUNT = 7;

function drawJet(index) {
  const degrees = SPRAY.startDegrees + (index * SPRAY.sweepDegrees) / (JET_COUNT - 1);
  return positionParts(
    { rotation: -degrees },
    {
      stream: drawDashedStroke('M12 0H96', palette.darkBlue),
      drop: drawSmallShape('M98 0C116-13 116 13 98 0Z', palette.blue),
    },
  );
}

export default function drawDegreeMeasureScene() {
  return createScene({
    altText:
      'A lawn sprinkler sweeps an arc of water across the grass while a child and a puppy play nearby.',
    parts: {
      backdrop: [drawMeadow(), drawSun({ x: 324, y: 30 }), drawCloud({ x: 44, y: 32, scale: 0.8 })],
      sprinkler: positionParts(
        { x: 186, y: 128 },
        {
          mist: drawFill(getSectorPath(SPRAY), palette.white),
          jets: createRange(JET_COUNT).map(drawJet),
          hose: drawOutlinedStroke('M10 14Q50 8 60 20T110 40', palette.green, 3),
          base: drawShape('M-18 18Q-16 8-4 8V0H4V8Q16 8 18 18Z', palette.yellow),
          nozzle: drawDisc({ radius: 6 }, palette.red),
        },
      ),
      child: drawChild('jay', {
        x: 62,
        y: 150,
        legs: 'running',
        leftArm: 'raised',
        rightArm: 'raised',
      }),
      puppy: drawPuppy({ x: 302, y: 142, scale: 1.1 }),
    },
  });
}
