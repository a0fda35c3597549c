import {
  drawDisc,
  drawOutlinedStroke,
  drawShape,
  mirrorParts,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild, drawChildHead } from '../../kit/children.js';
import { drawRuler } from '../../kit/instruments.js';
import { drawStar } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

const TRACK_PATH = 'M130 118C176 118 186 52 230 52S282 104 316 104Q346 104 368 66';

function drawCoasterCar({ riderName, ...transform }) {
  return positionParts(transform, {
    rider: drawChildHead(riderName, { y: -27, scale: 0.5 }),
    car: drawShape('M-15-4V-19H8Q17-17 17-4Z', palette.yellow),
    wheels: mirrorParts(drawDisc({ x: 8, y: -3, radius: 3.5 }, materialTones.slate)),
  });
}

export default function drawCustomaryConversionScene() {
  return createScene({
    altText: 'A child stands tall beside the height post at the entrance of a roller coaster.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawCloud({ x: 156, y: 44, scale: 0.8 }),
        drawSun({ x: 326, y: 28 }),
      ],
      supports: drawOutlinedStroke(
        'M132 120V132M156 112V132M180 86V132M205 62V132M230 54V132M255 62V132M280 86V132M305 104V132M330 102V132M354 86V132M180 104H280',
        palette.white,
        2,
      ),
      track: drawOutlinedStroke(TRACK_PATH, palette.red),
      cars: [
        drawCoasterCar({ riderName: 'maya', x: 213, y: 52, rotation: -24 }),
        drawCoasterCar({ riderName: 'leo', x: 245, y: 51, rotation: 20 }),
      ],
      heightPost: [
        drawRuler({ x: 90, y: 150, rotation: -90, intervalCount: 13 }),
        drawStar({ x: 100, y: 22, scale: 1.4 }),
      ],
      heightMarker: drawOutlinedStroke('M42 46H92', palette.red, 2),
      child: drawChild('mei', { x: 56, y: 150, scale: 1.1, leftArm: 'hip' }),
    },
  });
}
