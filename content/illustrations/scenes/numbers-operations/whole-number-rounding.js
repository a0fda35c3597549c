import { drawShape, drawStroke, mirrorParts, positionParts } from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawRoad, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { helmet } from '../../kit/clothing.js';
import { drawCup } from '../../kit/food.js';
import { drawTable } from '../../kit/furniture.js';
import { drawLettering } from '../../kit/marks.js';
import { drawTree } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';
import { drawBicycle } from '../../kit/vehicles.js';

function drawRestStop({ color, ...transform }) {
  return positionParts(transform, {
    posts: mirrorParts(drawShape('M22 0V-42h5V0Z', materialTones.wood)),
    roof: drawShape('M-35-40L-25-64H25L35-40Z', color),
    lettering: drawLettering('REST', { y: -46 }),
    table: drawTable({ width: 66, scale: 0.5 }),
    drink: drawCup({ y: -21, scale: 0.55, drinkColor: palette.blue }),
  });
}

export default function drawWholeNumberRoundingScene() {
  return createScene({
    altText:
      'A cyclist rides on a road between two rest stops, much nearer to the one on the right.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawRoad(),
        drawSun({ x: 104, y: 30 }),
        drawCloud({ x: 170, y: 44 }),
        drawCloud({ x: 310, y: 34, scale: 0.7 }),
      ],
      tree: drawTree({ x: 120, y: 116, scale: 0.6 }),
      restStops: [
        drawRestStop({ x: 42, y: 125, color: palette.yellow }),
        drawRestStop({ x: 318, y: 125, color: palette.pink }),
      ],
      speedLines: drawStroke('M172 86h26M162 96h30'),
      bicycle: drawBicycle({ x: 232, y: 146, scale: 0.9 }),
      cyclist: drawChild('ava', {
        x: 219,
        y: 127,
        scale: 0.85,
        rotation: 6,
        rightArm: 'low',
        leftArm: 'hip',
        legs: 'pedaling',
        hat: helmet,
      }),
    },
  });
}
