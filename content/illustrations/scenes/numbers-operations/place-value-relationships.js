import {
  drawDisc,
  drawOutlinedStroke,
  drawShape,
  drawStroke,
  positionParts,
  stackParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawRoom } from '../../kit/backdrops.js';
import { drawCrate } from '../../kit/furniture.js';
import { getAccentColor, layOutRow } from '../../kit/layout.js';
import { drawCrayon } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

function drawCrayonBox(transform) {
  return positionParts(transform, {
    crayons: layOutRow({ x: -14, y: -12, count: 5, stepX: 7, scale: 0.8 }).map((slot, index) =>
      drawCrayon({ ...slot, color: getAccentColor(index) }),
    ),
    carton: drawShape('M-19 0V-28Q0-20 19-28V0Z', palette.yellow),
    badge: drawDisc({ y: -11, radius: 6 }, palette.red),
  });
}

function drawConveyor(transform) {
  return positionParts(transform, {
    legs: drawShape('M30 14v26h8V14ZM190 14v26h8V14Z', materialTones.slate),
    belt: createRect({ width: 226, height: 16, rx: 8, fill: materialTones.charcoal }),
    rollers: layOutRow({ x: 10, y: 8, count: 10, stepX: 23, radius: 4 }).map((circle) =>
      drawDisc(circle, materialTones.silver),
    ),
  });
}

const packedBoxes = layOutRow({ x: -17, y: 4, count: 3, stepX: 17, scale: 0.45 }).map(
  drawCrayonBox,
);

export default function drawPlaceValueRelationshipsScene() {
  return createScene({
    altText:
      'In a crayon factory, single crayons and boxes of crayons ride a belt toward big crates.',
    parts: {
      room: [
        drawRoom(palette.lightOrange),
        drawOutlinedStroke('M36 50V20H365', materialTones.silver, 7),
      ],
      lamps: layOutRow({ x: 110, y: 26, count: 2, stepX: 84 }).map((hook) =>
        transformParts(drawShape('M0 0V8M-12 20C-12 4 12 4 12 20Z', palette.teal), hook),
      ),
      conveyor: drawConveyor({ x: 6, y: 106 }),
      machine: stackParts({
        housing: createRect({ x: 12, y: 44, width: 50, height: 62, rx: 8, fill: palette.blue }),
        gauge: [drawDisc({ x: 37, y: 66, radius: 12 }, palette.white), drawStroke('M37 66l6-6')],
        buttons: layOutRow({ x: 25, y: 92, count: 3, stepX: 12, radius: 4 }).map((circle, index) =>
          drawDisc(circle, getAccentColor(index)),
        ),
      }),
      crayons: layOutRow({ x: 78, y: 104, count: 3, stepX: 18 }).map((slot, index) =>
        drawCrayon({ ...slot, color: getAccentColor(index * 2) }),
      ),
      boxes: layOutRow({ x: 154, y: 105, count: 2, stepX: 47 }).map(drawCrayonBox),
      crates: [
        drawCrate({ x: 267, y: 146 }),
        drawCrate({ x: 324, y: 146 }),
        drawCrate({ x: 267, y: 116 }),
        drawCrate({ x: 324, y: 116 }),
        drawCrate({ x: 296, y: 86, contents: packedBoxes }),
      ],
    },
  });
}
