import {
  drawDisc,
  drawOutlinedStroke,
  drawSmallShape,
  positionParts,
} from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { createCircle, createLines } from '../../../drawing/svg.js';
import { drawCloud, drawMeadow } from '../../kit/backdrops.js';
import { drawStall } from '../../kit/buildings.js';
import { drawChild } from '../../kit/children.js';
import { getAccentColor, layOutRing, ORIGIN } from '../../kit/layout.js';
import { drawLettering } from '../../kit/marks.js';
import { drawBalloon } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

function drawGondola(pivot, index) {
  return positionParts(pivot, {
    frame: drawSmallShape('M-8 9V6a8 7 0 0 1 16 0V9Z', palette.white),
    tub: drawSmallShape('M-11 9H11Q11 19 0 19T-11 9Z', getAccentColor(index)),
  });
}

function drawFerrisWheel(transform) {
  const radius = 52;
  const pivots = layOutRing({ radius, count: 8 });
  return positionParts(transform, {
    rims: [drawDisc({ radius }), createCircle({ r: 32, stroke: palette.red })],
    spokes: createLines(
      pivots.map((pivot) => [ORIGIN, pivot]),
      { strokeWidth: 2 },
    ),
    legs: drawOutlinedStroke('M-28 76L0 0L28 76Z', palette.white, 3),
    hub: drawDisc({ radius: 8 }, palette.yellow),
    gondolas: pivots.map(drawGondola),
  });
}

export default function drawMultiDigitAdditionScene() {
  return createScene({
    altText: 'Visitors arrive at a fair with a ticket booth and a big Ferris wheel.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawCloud({ x: 176, y: 34 }),
        drawCloud({ x: 36, y: 38, scale: 0.7 }),
      ],
      ferrisWheel: drawFerrisWheel({ x: 288, y: 62 }),
      ticketBooth: drawStall({
        x: 178,
        y: 132,
        scale: 0.58,
        color: palette.red,
        vendor: drawChild('omar', { y: -4, leftArm: 'raised' }),
      }),
      boothSign: drawLettering('FAIR', { x: 178, y: 129.5 }),
      visitors: [
        drawChild('finn', { x: 36, y: 150, scale: 0.8, rightArm: 'raised' }),
        drawChild('maya', {
          x: 94,
          y: 150,
          scale: 0.8,
          legs: 'walking',
          rightArm: 'raised',
          heldItem: drawBalloon({ color: palette.purple }),
        }),
      ],
    },
  });
}
