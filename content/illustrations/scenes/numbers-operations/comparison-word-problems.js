import { drawShape } from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawCrab } from '../../kit/animals.js';
import { drawBackground, drawCloud, drawSun, drawWater } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawShell } from '../../kit/landscape.js';
import { layOutPile } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

const SHELL_COLORS = [materialTones.rose, palette.white, palette.orange, palette.lightPurple];

function drawShellPile({ shellCount, ...options }) {
  const transforms = layOutPile({ ...options, stepX: 16, stepY: 11, scale: 0.7 });
  return transforms
    .slice(-shellCount)
    .map((transform, index) =>
      drawShell({ ...transform, color: SHELL_COLORS[index % SHELL_COLORS.length] }),
    );
}

export default function drawComparisonWordProblemsScene() {
  return createScene({
    altText:
      'Two children at the beach. One has a small pile of shells and the other has a big pile.',
    parts: {
      sky: [
        drawBackground(),
        drawSun({ x: 180, y: 30 }),
        drawCloud({ x: 104, y: 36, scale: 0.8 }),
        drawCloud({ x: 256, y: 42, scale: 0.7 }),
      ],
      sea: drawWater(66),
      sand: drawShape('M-5 102Q80 90 170 100T365 96V165H-5Z', palette.lightYellow),
      smallPile: drawShellPile({ x: 104, y: 148, rowCount: 3, shellCount: 6 }),
      bigPile: drawShellPile({ x: 234, y: 148, rowCount: 7, shellCount: 24 }),
      crab: drawCrab({ x: 152, y: 128, scale: 0.85 }),
      children: [
        drawChild('leo', { x: 46, y: 148, rightArm: 'low' }),
        drawChild('maya', { x: 316, y: 148, leftArm: 'raised', rightArm: 'raised' }),
      ],
    },
  });
}
