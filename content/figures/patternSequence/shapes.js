import { createRange } from '../../../src/domain/collections.js';
import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createCircle, createPath, createPolygon, createRect } from '../../drawing/svg.js';

const RADIUS = 16;

export const SHAPE_COLORS = {
  circle: palette.blue,
  square: palette.purple,
  triangle: palette.teal,
  star: palette.yellow,
  heart: palette.pink,
};

function drawCircle({ x, y }) {
  return createCircle({ cx: x, cy: y, r: RADIUS - 2, fill: SHAPE_COLORS.circle });
}

function drawSquare({ x, y }) {
  const size = RADIUS * 1.6;
  return createRect({
    x: x - size / 2,
    y: y - size / 2,
    width: size,
    height: size,
    fill: SHAPE_COLORS.square,
  });
}

function drawTriangle({ x, y }) {
  const corners = [90, 210, 330].map((degrees) =>
    getPolarPoint({ x, y: y + 4 }, RADIUS + 1, degrees),
  );
  return createPolygon(corners, { fill: SHAPE_COLORS.triangle });
}

function drawStar({ x, y }) {
  const corners = createRange(10).map((index) =>
    getPolarPoint({ x, y: y + 1 }, index % 2 === 0 ? RADIUS : RADIUS / 2, 90 + index * 36),
  );
  return createPolygon(corners, { fill: SHAPE_COLORS.star });
}

function drawHeart({ x, y }) {
  return createPath(`M${x} ${y + 13}c-26 -16 -10 -33 0 -20c10 -13 26 4 0 20Z`, {
    fill: SHAPE_COLORS.heart,
  });
}

export const SHAPE_DRAWERS = {
  circle: drawCircle,
  square: drawSquare,
  triangle: drawTriangle,
  star: drawStar,
  heart: drawHeart,
};
