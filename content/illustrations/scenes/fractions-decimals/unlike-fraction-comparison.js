import { drawShape, drawStroke, stackParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawSnail } from '../../kit/animals.js';
import { drawBackground, drawCloud, drawGround } from '../../kit/backdrops.js';
import { drawFlag } from '../../kit/landscape.js';
import { layOutGrid } from '../../kit/layout.js';
import { drawPoppy, drawTulip } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

function drawLane(y) {
  const squares = layOutGrid({ x: 312, y, rowCount: 4, columnCount: 3, stepX: 9, stepY: 9 });
  return stackParts({
    surface: drawShape(`M20 ${y}H339v36H20Z`, palette.lightOrange),
    finishLine: squares.map((corner, index) =>
      createRect({
        ...corner,
        width: 9,
        height: 9,
        strokeWidth: 1,
        fill: index % 2 === 0 ? palette.ink : palette.white,
      }),
    ),
  });
}

export default function drawUnlikeFractionComparisonScene() {
  return createScene({
    altText:
      'Two snails race along lanes of equal length toward a checkered finish line. One is just ahead.',
    parts: {
      backdrop: [
        drawBackground(),
        drawCloud({ x: 150, y: 32, scale: 0.8 }),
        drawGround(48, palette.grass),
      ],
      flowers: [
        drawPoppy({ x: 34, y: 56 }),
        drawTulip({ x: 64, y: 56 }),
        drawPoppy({ x: 94, y: 56, scale: 0.8 }),
      ],
      lanes: [64, 112].map(drawLane),
      flag: drawFlag({ x: 312, y: 64, height: 34, scale: 1.3 }),
      trails: drawStroke('M26 89H155M26 137H179', palette.white, 5),
      snails: [
        drawSnail({ x: 177, y: 91, scale: 1.1, color: palette.purple }),
        drawSnail({ x: 201, y: 139, scale: 1.1, color: palette.brightOrange }),
      ],
    },
  });
}
