import {
  drawDisc,
  drawFill,
  drawShape,
  drawStroke,
  positionParts,
  transformParts,
} from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawEasel } from '../../kit/furniture.js';
import { getAccentColor, layOutPile, layOutRow } from '../../kit/layout.js';
import { drawCan } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

const pictureGraph = [4, 2, 3].map((count, rowIndex) =>
  positionParts(
    { y: -58 + rowIndex * 25 },
    {
      marker: drawDisc({ x: -41, y: -9, radius: 5 }, getAccentColor(rowIndex)),
      axis: drawStroke('M-29-21V4'),
      cans: layOutRow({
        x: -16,
        count,
        stepX: 18,
        scale: 0.85,
        color: getAccentColor(rowIndex),
      }).map(drawCan),
    },
  ),
);

function drawRecyclingBin(transform) {
  const arrow = [
    drawStroke('M-5-7L0-15L4-8', palette.white, 3),
    drawFill('M8-1L-1-5.5L8.5-11Z', palette.white),
  ];
  return positionParts(transform, {
    cans: layOutRow({ x: -18, y: -44, count: 3, stepX: 16, rotation: 12 }).map((slot, index) =>
      drawCan({ ...slot, color: getAccentColor(index) }),
    ),
    bin: drawShape('M-24 0L-29-44H29L24 0Z', palette.darkBlue),
    rim: drawShape('M-32-42v-7H32v7Z', palette.blue),
    arrows: [0, 120, 240].map((rotation) => transformParts(arrow, { y: -19, rotation })),
  });
}

export default function drawScaledPictureGraphsScene() {
  return createScene({
    altText:
      'At a recycling drive, a child drops a can in a bin beside a poster with rows of can pictures.',
    parts: {
      backdrop: [drawMeadow(), drawSun({ x: 326, y: 28 }), drawCloud({ x: 250, y: 40 })],
      poster: drawEasel({ x: 72, y: 146, contents: pictureGraph }),
      bin: drawRecyclingBin({ x: 250, y: 150 }),
      child: drawChild('finn', {
        x: 170,
        y: 150,
        rightArm: 'raised',
        heldItem: drawCan({ x: 2, rotation: 50, color: palette.purple }),
      }),
      canPile: layOutPile({ x: 320, y: 150, rowCount: 3, stepX: 16, stepY: 22 }).map(
        (slot, index) => drawCan({ ...slot, color: getAccentColor(index) }),
      ),
    },
  });
}
