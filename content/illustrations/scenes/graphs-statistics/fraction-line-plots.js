import { drawOutlinedStroke, drawShape, drawStroke, stackParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCaterpillar, drawLadybug } from '../../kit/animals.js';
import { drawBackground } from '../../kit/backdrops.js';
import { drawRuler } from '../../kit/instruments.js';
import { createScene } from '../../kit/scene.js';

export default function drawFractionLinePlotsScene() {
  return createScene({
    altText: 'Bugs of different lengths crawl on a big leaf that lies beside a ruler.',
    parts: {
      background: drawBackground(palette.lightTeal),
      leaf: stackParts({
        stalk: drawOutlinedStroke('M16 76Q30 66 52 66', palette.green),
        blade: drawShape('M46 66C70-8 250-8 340 60C260 126 76 132 46 66Z', palette.green),
        veins: drawStroke(
          'M50 66Q190 56 326 60M84 63l30-38M84 64l32 36M160 60l32-40M160 60l34 44M236 59l22-26M236 59l22 30',
          palette.darkGreen,
        ),
      }),
      ladybug: drawLadybug({ x: 98, y: 62, rotation: 70, scale: 1.25 }),
      caterpillar: drawCaterpillar({ x: 184, y: 88, scale: 1.25 }),
      beetle: drawLadybug({ x: 274, y: 58, rotation: -60, color: palette.blue }),
      smallBeetle: drawLadybug({ x: 166, y: 32, rotation: 100, scale: 0.7, color: palette.orange }),
      ruler: drawRuler({ x: 37, y: 124, intervalCount: 24, tickSpacing: 11, height: 26 }),
    },
  });
}
