import { cat, dog, rabbit } from '../../art/avatars/domesticAnimals.js';
import { bear } from '../../art/avatars/forestAnimals.js';
import {
  drawDisc,
  drawDot,
  drawOutlinedStroke,
  drawOval,
  drawShape,
  drawSmallShape,
  drawStroke,
  getOvalPath,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import { createGroup } from '../../drawing/svg.js';
import { layOutRow } from './layout.js';

function drawSittingAnimal({ face, color, tail }, transform) {
  return positionParts(transform, {
    tail,
    body: drawShape('M-16-2C-20-38 20-38 16-2Z', color),
    frontLegs: drawStroke('M0-14V-3'),
    paws: mirrorParts(drawSmallShape('M1 0C0-9 17-9 17 0Z', palette.white)),
    head: createGroup([transformParts(face, { y: -39, scale: 0.64 })], { strokeWidth: 4.2 }),
  });
}

export function drawPuppy(transform) {
  const color = materialTones.wood;
  return drawSittingAnimal(
    { face: dog, color, tail: drawOutlinedStroke('M14-7Q26-9 26-21', color, 3) },
    transform,
  );
}

export function drawCat(transform) {
  const color = palette.gray;
  return drawSittingAnimal(
    { face: cat, color, tail: drawOutlinedStroke('M14-5C31-4 19-20 28-24', color, 3) },
    transform,
  );
}

export function drawRabbit(transform) {
  const color = palette.white;
  return drawSittingAnimal(
    { face: rabbit, color, tail: drawDisc({ x: 19, y: -8, radius: 6 }, color) },
    transform,
  );
}

export function drawFishbowl(transform) {
  return positionParts(transform, {
    glass: drawShape('M-13 0C-29-9-27-32-15-40H15C27-32 29-9 13 0Z', palette.white),
    water: drawShape('M-13 0Q-28-10-23-29H23Q28-10 13 0Z', palette.lightBlue),
    fish: drawSmallShape('M-7-15C0-26 12-22 15-15C12-8 0-4-7-15L-15-9V-21Z', palette.brightOrange),
    eye: drawDot({ x: 8, y: -16, radius: 1.5 }),
  });
}

export function drawBird(transform) {
  return positionParts(transform, {
    legs: drawStroke('M-2 0v-5M3 0v-5'),
    beak: drawSmallShape('M10-20l7 3l-7 3Z', palette.yellow),
    body: drawSmallShape('M-17-17L-4-15C-4-29 13-27 11-14C10-1-12-1-17-17Z', palette.blue),
    wing: drawStroke('M-6-11q5 4 8-2'),
    eye: drawDot({ x: 5, y: -19, radius: 1.5 }),
  });
}

export function drawSnail({ color, ...transform }) {
  return positionParts(transform, {
    eyeStalks: [
      drawStroke('M22-24l-3-11M28-24l4-11'),
      drawDot({ x: 19, y: -36, radius: 2.5 }),
      drawDot({ x: 32, y: -36, radius: 2.5 }),
    ],
    body: drawShape('M-32 0Q-20-10 14-10C12-32 37-32 35-14Q34 0 20 0Z', palette.lightYellow),
    shell: drawDisc({ x: -4, y: -23, radius: 18 }, color),
    spiral: drawStroke('M-4-23a3 3 0 0 1 6 0a7 7 0 0 1-14 0a10 10 0 0 1 20-2q1 12-9 19'),
    face: [
      drawDot({ x: 22, y: -18, radius: 1.7 }),
      drawDot({ x: 30, y: -18, radius: 1.7 }),
      drawStroke('M23-13q3 3 6 0'),
    ],
  });
}

/** Seen from above, centered on the origin. */
export function drawLadybug({ color = palette.red, ...transform }) {
  return positionParts(transform, {
    legs: mirrorParts(drawStroke('M9-6l8-4M11 1h8M9 8l7 5M3-17l4-6')),
    head: drawDisc({ y: -12, radius: 7 }, materialTones.charcoal),
    eyes: mirrorParts(drawDot({ x: 3, y: -15, radius: 1.5 }, palette.white)),
    wings: [drawDisc({ y: 1, radius: 12.5 }, color), drawStroke('M0-11V13')],
    spots: mirrorParts(
      drawDot({ x: 5.5, y: -3, radius: 2.4 }),
      drawDot({ x: 5.5, y: 5.5, radius: 2 }),
    ),
  });
}

export function drawCaterpillar(transform) {
  return positionParts(transform, {
    segments: layOutRow({ x: -28, count: 5, stepX: 11 }).map(({ x }, index) =>
      positionParts(
        { x, y: -3 * (index % 2) },
        {
          leg: drawStroke('M0-4V1'),
          segment: drawDisc({ y: -10, radius: 7.5 }, palette.yellow),
        },
      ),
    ),
    antennae: drawStroke('M24-23l-3-7M30-23l3-7'),
    head: drawDisc({ x: 27, y: -14, radius: 10 }, palette.orange),
    face: [
      drawDot({ x: 24, y: -16, radius: 1.5 }),
      drawDot({ x: 31, y: -16, radius: 1.5 }),
      drawStroke('M25-11q2.5 2 5 0'),
    ],
  });
}

/** Centered on the origin, and exactly symmetric about its body. */
export function drawButterfly(transform) {
  return positionParts(transform, {
    lowerWings: mirrorParts(
      drawShape('M2 0C66-8 66 54 32 52Q8 48 2 0Z', palette.purple),
      drawDisc({ x: 32, y: 28, radius: 10 }, palette.yellow),
    ),
    upperWings: mirrorParts(
      drawShape('M2-6C22-58 82-62 76-24Q70 12 2 6Z', palette.brightOrange),
      drawDisc({ x: 51, y: -24, radius: 12 }, palette.lightYellow),
      drawDot({ x: 51, y: -24, radius: 5 }, palette.darkPurple),
      drawDisc({ x: 26, y: -10, radius: 5 }, palette.white),
    ),
    antennae: mirrorParts(drawStroke('M3-32Q6-48 15-51'), drawDot({ x: 16, y: -51, radius: 3 })),
    body: drawOval({ y: 10, width: 14, height: 60 }, palette.darkBrown),
    head: drawDisc({ y: -24, radius: 11 }, palette.lightYellow),
    face: [mirrorParts(drawDot({ x: 4, y: -26, radius: 1.7 })), drawStroke('M-3-20q3 3 6 0')],
  });
}

export function drawCrab(transform) {
  return positionParts(transform, {
    legs: mirrorParts(drawStroke('M10-7l8 2l2 5M8-4l4 4M10-12l7-6M4-15v-5')),
    claws: mirrorParts(
      drawSmallShape('M17-17C9-21 13-29 17-29L18-23L23-27Q27-18 17-17Z', palette.red),
    ),
    shell: drawSmallShape(getOvalPath({ y: -9, width: 25, height: 15 }), palette.red),
    face: [mirrorParts(drawDot({ x: 4, y: -21, radius: 2.4 })), drawStroke('M-3-10q3 3 6 0')],
  });
}

export function drawTeddyBear(transform) {
  return drawSittingAnimal({ face: bear, color: palette.brown }, transform);
}
