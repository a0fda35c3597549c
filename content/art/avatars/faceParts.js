// Faces are centered on the origin and fit a circle of radius 48.
import { palette } from '../../drawing/palette.js';
import {
  drawDisc,
  drawDot,
  drawFill,
  drawOval,
  drawShape,
  drawSmallShape,
  drawStroke,
  getOvalPath,
  mirrorParts,
} from '../shapes.js';

export function drawEyes({ x = 11, y = 1 } = {}) {
  return [-x, x].map((eyeX) => [
    drawDot({ x: eyeX, y, radius: 3.4 }),
    drawDot({ x: eyeX + 1, y: y - 1.2, radius: 1.1 }, palette.white),
  ]);
}

export function drawCheeks({ x = 19, y = 10 } = {}) {
  return mirrorParts(drawFill(getOvalPath({ x, y, width: 8, height: 5.5 }), palette.pink));
}

export function drawHead(color) {
  return drawOval({ y: 4, width: 60, height: 52 }, color);
}

export function drawSmile(y) {
  return drawStroke(`M-6 ${y}q6 7 12 0`, palette.ink, 2.5);
}

export function drawNoseAndMouth(noseColor = palette.ink) {
  return [
    drawStroke('M0 11v4m-6 1q3 4 6-1q3 5 6 1'),
    drawSmallShape('M-3.5 8H3.5Q3 12 0 12Q-3 12-3.5 8Z', noseColor),
  ];
}

export function drawMuzzle() {
  return drawFill(getOvalPath({ y: 14, width: 25, height: 20 }), palette.cream);
}

export function drawRoundEars({ color, innerColor, x = 21, y = -18, radius = 10 }) {
  return mirrorParts(
    drawDisc({ x, y, radius }, color),
    drawDot({ x, y, radius: radius * 0.55 }, innerColor),
  );
}

export function drawPointedEars({ color, innerColor }) {
  return mirrorParts(
    drawShape('M6-19L25-32Q31-18 27-5Z', color),
    drawFill('M14-19L23-25Q26-18 24-11Z', innerColor),
  );
}

export function drawBeak() {
  return drawSmallShape('M-7 9Q0 2 7 9L0 17Z', palette.brightOrange);
}
