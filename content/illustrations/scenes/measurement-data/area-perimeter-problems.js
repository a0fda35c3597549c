import { drawDisc, drawShape, drawSmallShape, positionParts } from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawGround } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { sunHat } from '../../kit/clothing.js';
import { drawTapeMeasure } from '../../kit/instruments.js';
import { drawPicketFence } from '../../kit/landscape.js';
import { layOutRing, layOutRow } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

function drawCarrot(transform) {
  return positionParts(transform, {
    leaves: drawSmallShape('M0-6L-9-17L-3-15L0-22L3-15L9-17Z', palette.green),
    root: drawSmallShape('M-6 0C-8-11 8-11 6 0Z', palette.brightOrange),
  });
}

function drawLettuce(transform) {
  return positionParts(transform, {
    leaves: layOutRing({ radius: 6, count: 6 }).map((center) =>
      drawDisc({ ...center, radius: 5.5 }, palette.green),
    ),
    heart: drawDisc({ radius: 5.5 }, palette.lightGreen),
  });
}

export default function drawAreaPerimeterProblemsScene() {
  return createScene({
    altText: 'A gardener measures one side of a rectangular vegetable bed with a tape measure.',
    parts: {
      backdrop: [
        drawBackground(),
        drawGround(42, palette.grass),
        drawPicketFence({ x: 4, y: 46, picketCount: 23 }),
      ],
      bed: [
        drawShape('M112 58H328V130H112Z', materialTones.wood),
        drawSmallShape('M118 64H322V124H118Z', palette.brown),
      ],
      carrots: layOutRow({ x: 138, y: 90, count: 6, stepX: 33 }).map(drawCarrot),
      lettuces: layOutRow({ x: 138, y: 108, count: 6, stepX: 33 }).map(drawLettuce),
      tapeMeasure: drawTapeMeasure({ x: 104, y: 137, intervalCount: 26 }),
      gardener: drawChild('omar', {
        x: 58,
        y: 150,
        scale: 1.1,
        hat: sunHat,
        leftArm: 'hip',
        rightArm: 'low',
      }),
    },
  });
}
