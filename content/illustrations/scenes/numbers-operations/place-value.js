import { createRange } from '../../../../src/domain/collections.js';
import {
  drawDisc,
  drawShape,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  positionParts,
} from '../../../art/shapes.js';
import { skinTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawGround } from '../../kit/backdrops.js';
import { drawSkyline } from '../../kit/buildings.js';
import { drawFlag } from '../../kit/landscape.js';
import { getAccentColor, layOutRow } from '../../kit/layout.js';
import { drawLettering } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

function drawFan(transform, index) {
  const skinColors = Object.values(skinTones);
  return positionParts(transform, {
    shirt: drawSmallShape('M-6 0C-6-10 6-10 6 0Z', getAccentColor(index * 2)),
    head: drawDisc({ y: -10, radius: 4 }, skinColors[index % skinColors.length]),
  });
}

function drawSeatingTier(tierIndex) {
  const count = 21 - tierIndex;
  const stepX = 14;
  const halfWidth = (count * stepX) / 2;
  return positionParts(
    { x: 180, y: 82 + tierIndex * 19 },
    {
      stand: drawShape(`M${-halfWidth - 3} 0l-7-19H${halfWidth + 10}l-7 19Z`, palette.cream),
      fans: layOutRow({ x: stepX / 2 - halfWidth, count, stepX }).map((seat, index) =>
        drawFan(seat, index + tierIndex * 7),
      ),
    },
  );
}

export default function drawPlaceValueScene() {
  return createScene({
    altText:
      'A soccer stadium packed with rows and rows of fans, with tall city buildings behind it.',
    parts: {
      sky: [drawBackground(), drawCloud({ x: 132, y: 28, scale: 0.7 })],
      city: [
        drawSkyline({ x: 58, y: 92, scale: 0.8 }),
        drawSkyline({ x: 300, y: 92, scale: 0.8, isFlipped: true }),
      ],
      plaza: drawGround(92, palette.sand),
      scoreboard: [
        drawShape('M162 63V48M198 63V48'),
        drawShape('M150 24h60v26h-60Z', palette.yellow),
        drawLettering('GO!', { x: 180, y: 43 }),
      ],
      flags: [drawFlag({ x: 116, y: 63 }), drawFlag({ x: 226, y: 63, color: palette.blue })],
      outerWall: drawShape('M23 63L18 165H342L337 63Z', palette.blue),
      crowd: createRange(3).map(drawSeatingTier),
      pitch: positionParts(
        { x: 180, y: 120 },
        {
          turf: drawShape('M-136 0H136L170 45H-170Z', palette.green),
          markings: mirrorParts(
            drawStroke('M0 4V45M0 12C40 12 40 32 0 32M138 10H98L112 33H156', palette.white),
          ),
          ball: drawDisc({ x: 48, y: 22, radius: 5 }, palette.white),
        },
      ),
    },
  });
}
