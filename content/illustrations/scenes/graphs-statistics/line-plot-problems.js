import {
  drawOval,
  drawShape,
  drawSmallShape,
  drawStroke,
  getOvalPath,
  positionParts,
  stackParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { layOutGrid } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

const umbrella = stackParts({
  shaft: drawShape('M0-76V8q0 6-6 5'),
  canopy: drawShape('M-48-46C-42-84 42-84 48-46q-16-9-32 0q-16-9-32 0q-16-9-32 0Z', palette.red),
  middlePanel: drawShape('M-16-46Q-14-66 0-74Q14-66 16-46q-16-9-32 0Z', palette.white),
});

function drawRainGauge(transform) {
  return positionParts(transform, {
    post: drawShape('M14 0V-66H28V0Z', palette.brown),
    tube: drawShape('M-14-16V-80L-23-94H23L14-80V-16Q14-8 0-8T-14-16Z', palette.white),
    water: drawShape('M-14-16V-48H14V-16Q14-8 0-8T-14-16Z', palette.blue),
    opening: drawOval({ y: -94, width: 46, height: 10 }, palette.lightBlue),
    ticks: drawStroke('M-14-24h7M-14-32h12M-14-40h7M-14-56h7M-14-64h12M-14-72h7M-14-80H14'),
  });
}

function drawRaindrop({ x, y }, index) {
  return drawStroke(`M${x} ${y + (index % 2) * 12}l-2 7`, palette.darkBlue);
}

export default function drawLinePlotProblemsScene() {
  return createScene({
    altText: 'A child under an umbrella checks a rain gauge that is filling up in the rain.',
    parts: {
      backdrop: drawMeadow(),
      rain: layOutGrid({ x: 176, y: 38, rowCount: 3, columnCount: 8, stepX: 24, stepY: 26 }).map(
        drawRaindrop,
      ),
      nearRain: layOutGrid({ x: 14, y: 38, rowCount: 3, columnCount: 2, stepX: 24, stepY: 26 }).map(
        drawRaindrop,
      ),
      clouds: [26, 194, 262, 330].map((x) => drawCloud({ x, y: 32, color: materialTones.slate })),
      puddles: [
        { x: 186, y: 144, width: 58, height: 11 },
        { x: 316, y: 140, width: 44, height: 9 },
      ].map((bounds) => drawSmallShape(getOvalPath(bounds), palette.blue)),
      gauge: drawRainGauge({ x: 250, y: 148 }),
      child: drawChild('omar', {
        x: 96,
        y: 150,
        rightArm: 'holding',
        heldItem: transformParts(umbrella, { rotation: -14, scale: 1.1 }),
      }),
    },
  });
}
