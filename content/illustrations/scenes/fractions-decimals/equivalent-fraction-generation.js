import {
  drawOutlinedStroke,
  drawOval,
  drawShape,
  drawSmallShape,
  drawStroke,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawTabletop } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { chefHat } from '../../kit/clothing.js';
import { drawWindow } from '../../kit/furniture.js';
import { drawLettering } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

function drawScoop({ color, ...transform }) {
  return positionParts(transform, {
    handle: drawOutlinedStroke('M18-23H38', color),
    flour: drawSmallShape('M-18-28Q0-44 18-28Z', palette.white),
    cup: drawShape('M-21-28H21L18-5Q17 0 12 0H-12Q-17 0-18-5Z', color),
  });
}

const woodenSpoon = positionParts(
  { rotation: 15 },
  {
    handle: drawOutlinedStroke('M0 8V-16', palette.brown, 1.5),
    bowl: drawOval({ y: -22, width: 12, height: 17 }, palette.brown),
  },
);

export default function drawEquivalentFractionGenerationScene() {
  return createScene({
    altText: 'A child bakes with a mixing bowl, a bag of flour, a big scoop and a small scoop.',
    parts: {
      wall: [drawBackground(palette.lightPurple), drawWindow({ x: 286, y: 44 })],
      baker: drawChild('ava', {
        x: 144,
        y: 132,
        scale: 1.15,
        hat: chefHat,
        rightArm: 'holding',
        heldItem: woodenSpoon,
      }),
      table: drawTabletop(106),
      flourBag: positionParts(
        { x: 50, y: 138 },
        {
          bag: drawShape('M-32 0Q-38-34-28-62H28Q38-34 32 0Z', palette.white),
          fold: drawShape('M-30-62v-10H30v10Z', palette.blue),
          lettering: drawLettering('FLOUR', { y: -34 }),
          wheat: drawStroke('M0-7V-26M-6-24l6 6l6-6M-6-17l6 6l6-6', materialTones.gold, 3),
        },
      ),
      mixingBowl: [
        drawShape('M104 108C106 154 182 154 184 108Z', palette.teal),
        drawOval({ x: 144, y: 108, width: 80, height: 15 }, palette.lightYellow),
      ],
      bigScoop: drawScoop({ x: 228, y: 142, scale: 1.2, color: palette.red }),
      smallScoop: drawScoop({ x: 310, y: 142, scale: 0.8, color: palette.yellow }),
    },
  });
}
