import {
  drawDisc,
  drawDot,
  drawFill,
  drawOutlinedStroke,
  drawOval,
  drawShape,
  drawSmallShape,
  drawStroke,
  positionParts,
  stackParts,
  transformParts,
} from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawBackground } from '../../kit/backdrops.js';
import { drawHouse } from '../../kit/buildings.js';
import { layOutRing, layOutRow } from '../../kit/layout.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

function drawCarFromAbove({ color, ...transform }) {
  return positionParts(transform, {
    body: createRect({ x: -14, y: -7, width: 28, height: 14, rx: 5, fill: color, strokeWidth: 2 }),
    windows: drawSmallShape('M3-4l5-1V5L3 4ZM-6-4H-9V4H-6Z', palette.white),
  });
}

function drawTreetop(center) {
  return transformParts(
    [
      layOutRing({ radius: 7, count: 6 }).map((point) =>
        drawDisc({ ...point, radius: 6 }, palette.green),
      ),
      drawDot({ radius: 10 }, palette.green),
    ],
    center,
  );
}

const HOUSE_CENTERS = [
  { x: 48, y: 22 },
  { x: 146, y: 22 },
  { x: 214, y: 22 },
  { x: 304, y: 22 },
  { x: 28, y: 96 },
  { x: 146, y: 96 },
  { x: 332, y: 96 },
];

export default function drawParallelPerpendicularLinesScene() {
  return createScene({
    altText:
      'A map of a town. Streets run side by side or cross at square corners, and two train rails stay the same distance apart.',
    parts: {
      lawn: drawBackground(palette.grass),
      streets: drawOutlinedStroke('M-5 59H365M100-5V165M260-5V165', palette.gray, 24),
      centerLines: drawDashedStroke('M0 59H360M100 0V160M260 0V160', palette.white),
      railway: stackParts({
        ballast: drawFill('M0 122H360V152H0Z', palette.sand),
        ties: layOutRow({ x: 6, count: 30, stepX: 12 }).map(({ x }) =>
          drawStroke(`M${x} 126v22`, palette.brown, 4),
        ),
        rails: drawShape('M0 131H360M0 143H360'),
      }),
      houses: HOUSE_CENTERS.map((center, index) =>
        drawHouse({ ...center, color: [palette.white, palette.yellow, palette.purple][index % 3] }),
      ),
      pond: drawOval({ x: 208, y: 97, width: 54, height: 28 }, palette.blue),
      trees: [
        { x: 180, y: 22 },
        { x: 342, y: 24 },
        { x: 67, y: 97 },
        { x: 293, y: 97 },
      ].map(drawTreetop),
      cars: [
        drawCarFromAbove({ x: 170, y: 61, color: palette.red }),
        drawCarFromAbove({ x: 260, y: 24, rotation: 90, color: palette.blue }),
        drawCarFromAbove({ x: 40, y: 61, color: palette.yellow }),
      ],
    },
  });
}
