// Each function draws an object that spans exactly `left` to `right`, centered vertically on `y`.
import { palette } from '../../drawing/palette.js';
import { createCircle, createPath, createRect } from '../../drawing/svg.js';

function drawPencil({ left, right, y }) {
  const coneX = right - 16;
  return [
    createRect({ x: left, y: y - 7, width: coneX - left, height: 14, fill: palette.yellow }),
    createRect({ x: left, y: y - 7, width: 10, height: 14, fill: palette.pink }),
    createPath(`M${coneX} ${y - 7}l16 7-16 7z`, { fill: palette.lightOrange }),
    createPath(`M${right} ${y}l-5-2v4z`, { fill: palette.ink }),
  ];
}

function drawCrayon({ left, right, y }) {
  const wrapper = { x: left + 6, y: y - 7, width: right - left - 25, height: 14 };
  return [
    createPath(`M${left} ${y - 7}H${right - 13}v2l13 4v2l-13 4v2H${left}z`, { fill: palette.red }),
    createRect({ ...wrapper, fill: palette.pink }),
  ];
}

function drawRibbon({ left, right, y }) {
  return [
    createRect({ x: left, y: y - 7, width: right - left, height: 14, fill: palette.purple }),
    createPath(`M${left + 5} ${y}H${right - 4}`, { stroke: palette.white, strokeDasharray: '4 5' }),
  ];
}

/** The leaf has no stem, which would make its length ambiguous. */
function drawLeaf({ left, right, y }) {
  const controlX = left + (right - left) * 0.45;
  return [
    createPath(
      `M${left} ${y}Q${controlX} ${y - 26} ${right} ${y}Q${controlX} ${y + 26} ${left} ${y}`,
      { fill: palette.green },
    ),
    createPath(`M${left} ${y}H${right - 14}`),
  ];
}

function drawShell({ left, right, y }) {
  const shoulderX = left + 16;
  const ridges = [0.2, 0.4, 0.6, 0.8].map((ratio) => {
    const radius = 13 * (1 - ratio);
    return `M${shoulderX + (right - shoulderX) * ratio} ${y - radius}q4 ${radius} 0 ${2 * radius}`;
  });
  return [
    createPath(`M${right} ${y}L${shoulderX} ${y - 13}a16 13 0 0 0 0 26z`, {
      fill: palette.lightOrange,
    }),
    createPath(`M${left + 5} ${y + 2}q6-9 14 0q-6 9-14 0z`, { fill: palette.pink }),
    createPath(ridges.join('')),
  ];
}

function drawFish({ left, right, y }) {
  const tailX = left + 14;
  const controlX = left + (right - left) * 0.75;
  return [
    createPath(`M${left} ${y - 10}l18 10-18 10z`, { fill: palette.brightOrange }),
    createPath(
      `M${tailX} ${y}Q${controlX} ${y - 26} ${right} ${y}Q${controlX} ${y + 26} ${tailX} ${y}`,
      { fill: palette.orange },
    ),
    createCircle({ cx: right - 13, cy: y - 2, r: 1.2, fill: palette.ink }),
    createPath(`M${right - 21} ${y - 6}q-4 6 0 12`),
  ];
}

export const RULER_OBJECT_RENDERERS = {
  pencil: drawPencil,
  crayon: drawCrayon,
  ribbon: drawRibbon,
  leaf: drawLeaf,
  shell: drawShell,
  fish: drawFish,
};
