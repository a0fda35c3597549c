import {
  drawDisc,
  drawOutlinedStroke,
  drawSmallShape,
  positionParts,
  transformParts,
} from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawBunting, drawTabletop } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { layOutRow } from '../../kit/layout.js';
import { drawGift } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

function drawRibbon(transform) {
  return transformParts(drawSmallShape('M-29-4H29l-4 4l4 4H-29l4-4Z', palette.red), transform);
}

const ribbonSpool = positionParts(
  { x: 6, y: -10 },
  {
    looseEnd: drawOutlinedStroke('M8 0Q18 10 10 18T16 30', palette.red, 2),
    roll: drawDisc({ radius: 11 }, palette.red),
    core: drawDisc({ radius: 4 }, palette.white),
  },
);

export default function drawFractionMultiplicationProblemsScene() {
  return createScene({
    altText:
      'A child wraps gifts. In front of each gift lies a piece of ribbon, and all the pieces are the same length.',
    parts: {
      wall: [drawBackground(palette.lightTeal), drawBunting()],
      child: drawChild('leo', {
        x: 50,
        y: 140,
        scale: 1.15,
        rightArm: 'holding',
        heldItem: ribbonSpool,
      }),
      table: drawTabletop(110),
      gifts: [palette.yellow, palette.purple, palette.blue].map((color, index) =>
        drawGift({ color, x: 156 + index * 76, y: 124, scale: 1.25 }),
      ),
      ribbons: layOutRow({ x: 156, y: 140, count: 3, stepX: 76 }).map(drawRibbon),
    },
  });
}
