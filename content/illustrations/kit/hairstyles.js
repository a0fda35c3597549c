// A hairstyle has a `back` and a `front` layer around a head of radius 17, centered on the origin.
import { drawDisc, drawFill, drawShape, drawSmallShape, mirrorParts } from '../../art/shapes.js';
import { palette } from '../../drawing/palette.js';

const PARTED_FRINGE_PATH = 'M-18 0C-22-26 22-26 18 0Q8-3 2-11Q-6-3-18 0Z';

export function drawShortHair(color) {
  return { front: drawShape('M-17-1C-24-27 24-27 17-1L13-9Q0-6-12-10Z', color) };
}

export function drawSpikyHair(color) {
  return {
    front: drawShape(
      'M-17-1Q-21-12-15-17L-16-23L-8-21L-3-26L2-21L10-24L11-19Q21-14 17-1L11-9L5-6L0-10L-11-8Z',
      color,
    ),
  };
}

export function drawCurlyHair(color) {
  return {
    front: drawShape(
      'M-17 0a7 7 0 0 1-2-13a8 8 0 0 1 11-9a10 10 0 0 1 16 0a8 8 0 0 1 11 9a7 7 0 0 1-2 13Q14-10 0-9Q-14-10-17 0Z',
      color,
    ),
  };
}

export function drawHairPuffs(color) {
  return {
    back: mirrorParts(drawDisc({ x: 16, y: -16, radius: 9 }, color)),
    front: drawShape('M-17-2C-18-24 18-24 17-2Q10-11 0-11T-17-2Z', color),
  };
}

export function drawPonytail(color) {
  return {
    back: [
      drawShape('M-12-15C-28-28-34-6-29 9Q-17 4-17-8Z', color),
      drawDisc({ x: -16, y: -14, radius: 4 }, palette.yellow),
    ],
    front: drawShape(PARTED_FRINGE_PATH, color),
  };
}

export function drawBobbedHair(color) {
  return {
    back: drawShape('M-21 14C-27-32 27-32 21 14Q0 18-21 14Z', color),
    front: drawFill('M-19-4C-17-25 17-25 19-4Q0-9-19-4Z', color),
  };
}

export function drawHijab(color) {
  return {
    back: drawShape(
      'M-21 0C-22-29 22-29 21 0Q21 12 14 18Q12 28 0 29Q-12 28-14 18Q-21 12-21 0Z',
      color,
    ),
    front: drawSmallShape('M-16-5C-12-22 12-22 16-5Q0-15-16-5Z', palette.white),
  };
}
