import { formatList } from '../../authoring/wording.js';
import { palette } from '../../drawing/palette.js';
import { createLine, createPolygon, createRect } from '../../drawing/svg.js';
import { createFigure } from '../parts/figure.js';
import { DASHED_STYLE } from '../parts/geometryMarks.js';
import { layOutRectangle } from './layouts.js';
import {
  describeSideLabels,
  drawCenterLabel,
  drawSideLabels,
  formatSideLength,
  resolveRectangle,
  STYLES,
} from './rectangle.js';

/**
 * Draws a rectangle without its top right corner, to scale. The four outer sides are labeled.
 * @param {object} parameters
 * @param {number} parameters.length The bottom side.
 * @param {number} parameters.width The left side.
 * @param {{ length: number, width: number }} parameters.cutout The corner that is removed.
 * @param {string} parameters.unit
 * @param {boolean} [parameters.isSplit] Dashes the line between the left and right rectangles.
 */
export function drawLShape({ length, width, cutout, unit, isSplit = false }) {
  const sideLabels = {
    top: formatSideLength(length - cutout.length, unit),
    left: formatSideLength(width, unit),
    bottom: formatSideLength(length, unit),
    right: formatSideLength(width - cutout.width, unit),
  };
  const { scale, box, height } = layOutRectangle({ length, width, sideLabels });
  const [rightX, bottomY] = [box.x + box.width, box.y + box.height];
  const innerCorner = { x: rightX - cutout.length * scale, y: box.y + cutout.width * scale };
  const vertices = [
    { x: box.x, y: box.y },
    { x: innerCorner.x, y: box.y },
    innerCorner,
    { x: rightX, y: innerCorner.y },
    { x: rightX, y: bottomY },
    { x: box.x, y: bottomY },
  ];
  const { top, right, ...fullSideLabels } = sideLabels;
  const subject = isSplit ? 'An L shape split into a left and a right rectangle' : 'An L shape';
  return createFigure({
    type: 'rectangleGrid',
    height,
    elements: [
      createPolygon(vertices, { fill: STYLES.area.fill }),
      isSplit && createLine([innerCorner, { x: innerCorner.x, y: bottomY }], DASHED_STYLE),
      drawSideLabels(fullSideLabels, box),
      drawSideLabels({ top }, { ...box, width: innerCorner.x - box.x }),
      drawSideLabels({ right }, { ...box, y: innerCorner.y, height: bottomY - innerCorner.y }),
    ],
    altText: `${subject}, tall on the left and short on the right: ${formatList(describeSideLabels(sideLabels))}.`,
  });
}

/**
 * Draws a shaded border around a centered, unshaded rectangle, to scale.
 * @param {object} parameters
 * @param {number} parameters.length The outer horizontal side.
 * @param {number} parameters.width The outer vertical side.
 * @param {{ length: number, width: number, name: string }} parameters.cutout The inner rectangle.
 *   Its name and size are printed inside it, which needs about half of each outer side.
 * @param {string} parameters.unit
 */
export function drawRectangleBorder({ cutout, ...parameters }) {
  const rectangle = resolveRectangle(parameters);
  const { scale, box, height } = layOutRectangle(rectangle);
  const innerBox = {
    x: box.x + ((rectangle.length - cutout.length) * scale) / 2,
    y: box.y + ((rectangle.width - cutout.width) * scale) / 2,
    width: cutout.length * scale,
    height: cutout.width * scale,
  };
  const sizeText = [cutout.length, cutout.width]
    .map((sideLength) => formatSideLength(sideLength, rectangle.unit))
    .join(' by ');
  return createFigure({
    type: 'rectangleGrid',
    height,
    elements: [
      createRect({ ...box, fill: palette.lightOrange }),
      drawSideLabels(rectangle.sideLabels, box),
      createRect({ ...innerBox, fill: palette.white }),
      drawCenterLabel(`${cutout.name}\n${sizeText}`, innerBox),
    ],
    altText: `A shaded rectangle: ${formatList(describeSideLabels(rectangle.sideLabels))}. An unshaded rectangle in its middle is labeled ${cutout.name}, ${sizeText}.`,
  });
}
