import {
  drawDisc,
  drawDot,
  drawOval,
  drawShape,
  drawStroke,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawPicketFence, drawSignpost } from '../../kit/landscape.js';
import { drawGrassTuft, drawTree } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

function drawGiraffe(transform) {
  const spots = [
    { x: -24, y: -56 },
    { x: -10, y: -48 },
    { x: 0, y: -59 },
    { x: 13, y: -50 },
    { x: 18, y: -68 },
    { x: 25, y: -85 },
    { x: 30, y: -101 },
  ];
  return positionParts(transform, {
    tail: [
      drawShape('M-33-58Q-43-52-43-38'),
      drawOval({ x: -43, y: -34, width: 5, height: 10 }, palette.darkBrown),
    ],
    farLegs: drawShape('M-19-44L-17 0h7L-9-44ZM3-44V0h7L13-44Z', materialTones.gold),
    mane: drawShape('M3-67L22-121L30-118L12-66Z', palette.brown),
    horns: [
      drawShape('M32-124l-1-10M40-124l1-10'),
      drawDisc({ x: 31, y: -135, radius: 2.5 }, palette.brown),
      drawDisc({ x: 41, y: -135, radius: 2.5 }, palette.brown),
    ],
    body: drawShape(
      'M-31 0L-35-50Q-36-68-14-67L8-69L28-116L41-110L27-56L24 0H17L14-38H-21L-24 0Z',
      palette.yellow,
    ),
    spots: spots.map((center) => drawDot({ ...center, radius: 4.3 }, palette.brown)),
    hooves: drawStroke('M-30-2h5M-16-2h5M4-2h5M18-2h5', palette.ink, 5),
    ear: drawShape('M28-120Q20-130 14-125Q17-116 28-117Z', palette.yellow),
    head: drawShape(
      'M26-116C26-132 44-128 50-121C66-118 63-103 50-104Q27-102 26-116Z',
      palette.yellow,
    ),
    face: [
      drawDot({ x: 40, y: -118, radius: 2.2 }),
      drawDot({ x: 56, y: -114, radius: 1.2 }),
      drawDot({ x: 36, y: -111, radius: 3 }, palette.pink),
      drawStroke('M45-111q3 3 7 2'),
    ],
  });
}

export default function drawMultiplicativeComparisonScene() {
  return createScene({
    altText: 'At the zoo, a child waves up at a giraffe that is several times as tall.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawCloud({ x: 100, y: 40 }),
        drawSun({ x: 36, y: 32 }),
        drawCloud({ x: 258, y: 34, scale: 0.7 }),
      ],
      fence: drawPicketFence({ x: 4, y: 118, picketCount: 33, scale: 0.7 }),
      tree: drawTree({ x: 316, y: 130, scale: 1.15 }),
      sign: drawSignpost({ x: 46, y: 144, text: 'ZOO' }),
      giraffe: drawGiraffe({ x: 150, y: 150 }),
      child: drawChild('maya', { x: 234, y: 150, scale: 0.5, leftArm: 'raised' }),
      grass: [drawGrassTuft({ x: 84, y: 150 }), drawGrassTuft({ x: 284, y: 148 })],
    },
  });
}
