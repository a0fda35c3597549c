import {
  drawDisc,
  drawShape,
  drawSmallShape,
  drawStroke,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { palette } from '../../drawing/palette.js';
import { layOutRing } from './layout.js';

export function drawTree(transform) {
  return positionParts(transform, {
    trunk: drawShape('M-7 0L-5-36H5L7 0Z', palette.brown),
    crown: drawShape(
      'M-18-30C-38-30-40-54-25-59C-26-82 10-88 18-68C38-68 44-34 20-30Q0-24-18-30Z',
      palette.green,
    ),
    highlight: drawStroke('M-16-61q2-9 11-10', palette.grass, 3),
  });
}

export function drawPine(transform) {
  return positionParts(transform, {
    trunk: drawShape('M-4 0V-14H4V0Z', palette.brown),
    branches: drawShape('M0-70L14-48H8L20-30H13L25-11H-25L-13-30H-20L-8-48H-14Z', palette.green),
  });
}

export function drawBush(transform) {
  return transformParts(
    drawShape('M-20 0C-29-8-21-20-12-16C-9-29 10-29 12-16C22-20 29-8 20 0Z', palette.green),
    transform,
  );
}

export function drawGrassTuft(transform) {
  return transformParts(drawStroke('M-3 0l-3-5M0 0v-8M3 0l3-5', palette.darkGreen), transform);
}

function drawStem() {
  return [drawSmallShape('M0-4Q1-15 10-16Q10-6 0-4Z', palette.green), drawShape('M0 0V-24')];
}

export function drawTulip(transform) {
  return positionParts(transform, {
    stem: drawStem(),
    bloom: drawShape('M-9-42L-4-37L0-43L4-37L9-42C14-17-14-17-9-42Z', palette.purple),
  });
}

export function drawPoppy(transform) {
  return positionParts(transform, {
    stem: drawStem(),
    petals: transformParts(
      layOutRing({ radius: 6.5, count: 5 }).map((center) =>
        drawDisc({ ...center, radius: 5.5 }, palette.red),
      ),
      { y: -32 },
    ),
    center: drawDisc({ y: -32, radius: 4 }, palette.yellow),
  });
}
