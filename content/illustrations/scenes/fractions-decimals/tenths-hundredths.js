import {
  drawDot,
  drawOval,
  drawShape,
  drawSparkle,
  drawStroke,
  mirrorParts,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawBackground, drawTabletop } from '../../kit/backdrops.js';
import { layOutGrid, layOutPile } from '../../kit/layout.js';
import { drawCoin } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

function drawPiggyBank(transform) {
  const color = materialTones.rose;
  return positionParts(transform, {
    tail: drawShape('M-50-50c-16 2-16-14-8-12s-2 12-10 4'),
    legs: mirrorParts(drawShape('M14-16V0H31L34-22Z', color)),
    body: drawOval({ y: -48, width: 104, height: 78 }, color),
    ear: drawShape('M16-78L30-95Q40-84 36-70', palette.pink),
    snout: [
      createRect({ x: 44, y: -57, width: 17, height: 24, rx: 7, fill: palette.pink }),
      drawStroke('M51-47v4M56-47v4'),
    ],
    face: [
      drawDot({ x: 31, y: -57, radius: 3.5 }),
      drawDot({ x: 22, y: -44, radius: 6 }, palette.pink),
      drawStroke('M29-34q5 6 12 4'),
    ],
    slot: drawStroke('M-20-77Q-8-81 4-79', palette.ink, 4),
  });
}

const DIME = { text: '10¢', radius: 18, color: materialTones.silver };
const PENNY = { text: '1¢', radius: 19, color: palette.orange };

export default function drawTenthsHundredthsScene() {
  return createScene({
    altText: 'A piggy bank stands between silver dimes and copper pennies.',
    parts: {
      backdrop: [drawBackground(palette.lightPurple), drawTabletop(118)],
      piggyBank: drawPiggyBank({ x: 166, y: 144 }),
      dimes: layOutPile({ ...DIME, x: 52, y: 125, rowCount: 2, stepX: 37, stepY: 32 }).map(
        drawCoin,
      ),
      pennies: layOutGrid({
        ...PENNY,
        x: 274,
        y: 87,
        rowCount: 2,
        columnCount: 2,
        stepX: 39,
        stepY: 38,
      }).map(drawCoin),
      sparkles: [
        { x: 120, y: 30 },
        { x: 196, y: 22 },
        { x: 46, y: 46 },
      ].map(drawSparkle),
    },
  });
}
