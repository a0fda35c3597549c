import { drawSmallShape, drawStroke, stackParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCat, drawFishbowl, drawPuppy, drawRabbit } from '../../kit/animals.js';
import { drawBunting, drawRoom } from '../../kit/backdrops.js';
import { drawEasel, drawTable } from '../../kit/furniture.js';
import { getAccentColor } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

const barGraph = stackParts({
  gridLines: drawStroke('M-42-26H44M-42-42H44M-42-58H44M-42-74H44', palette.gridLine),
  bars: [64, 48, 16, 40].map((height, index) =>
    drawSmallShape(`M${-36 + index * 21} -10v${-height}h14v${height}Z`, getAccentColor(index)),
  ),
  axes: drawStroke('M-43-76V-10H46'),
});

export default function drawScaledBarGraphsScene() {
  return createScene({
    altText:
      'A dog, a cat, a fish and a rabbit sit beside a bar graph of a class vote for the favorite pet.',
    parts: {
      room: [drawRoom(palette.lightTeal), drawBunting()],
      chart: drawEasel({ x: 180, y: 144, contents: barGraph }),
      dog: drawPuppy({ x: 39, y: 148, isFlipped: true }),
      cat: drawCat({ x: 94, y: 148 }),
      fish: [
        drawTable({ x: 268, y: 146, width: 66, scale: 0.75 }),
        drawFishbowl({ x: 268, y: 115 }),
      ],
      rabbit: drawRabbit({ x: 325, y: 148, scale: 1.05 }),
    },
  });
}
