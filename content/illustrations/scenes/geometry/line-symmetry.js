import { drawButterfly } from '../../kit/animals.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { drawPoppy, drawTulip } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

export default function drawLineSymmetryScene() {
  return createScene({
    altText:
      'A big butterfly in a flower garden. A dashed line down its middle shows that its two sides match.',
    parts: {
      backdrop: [drawMeadow(), drawSun({ x: 322, y: 32 }), drawCloud({ x: 48, y: 42 })],
      flowers: [
        drawTulip({ x: 28, y: 146, scale: 1.3 }),
        drawPoppy({ x: 62, y: 140, scale: 1.5 }),
        drawTulip({ x: 96, y: 152 }),
        drawPoppy({ x: 266, y: 152 }),
        drawTulip({ x: 298, y: 142, scale: 1.5 }),
        drawPoppy({ x: 334, y: 148, scale: 1.2 }),
      ],
      lineOfSymmetry: drawDashedStroke('M180 5V158'),
      butterfly: drawButterfly({ x: 180, y: 78, scale: 1.15 }),
    },
  });
}
