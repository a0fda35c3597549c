import { drawSmallShape } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawBunting, drawRoom } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawPizza } from '../../kit/food.js';
import { createScene } from '../../kit/scene.js';

export default function drawUnitFractionMultiplesScene() {
  return createScene({
    altText: 'Two friends hold up a big pizza in its box. The pizza is cut into equal slices.',
    parts: {
      room: [drawRoom(palette.lightPurple), drawBunting()],
      box: [
        createRect({ x: 119, y: 27, width: 122, height: 122, rx: 6, fill: palette.red }),
        drawSmallShape('M125 33h110v110H125Z', palette.cream),
      ],
      pizza: drawPizza({ x: 180, y: 88, sliceCount: 8 }),
      leftFriend: drawChild('jay', {
        x: 80,
        y: 150,
        scale: 1.2,
        leftArm: 'raised',
        rightArm: 'holding',
      }),
      rightFriend: drawChild('mei', {
        x: 280,
        y: 150,
        scale: 1.2,
        leftArm: 'holding',
        rightArm: 'raised',
      }),
    },
  });
}
