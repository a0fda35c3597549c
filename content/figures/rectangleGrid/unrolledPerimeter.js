import { sumBy } from '../../../src/domain/collections.js';
import { formatList } from '../../authoring/wording.js';
import { palette } from '../../drawing/palette.js';
import { createLine } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createArrow, createDot } from '../parts/geometryMarks.js';
import { createLabel } from '../parts/label.js';
import { drawSideLabels, formatSideLength, LABEL_ROW_HEIGHT } from './rectangle.js';

const MARGIN = 6;
const ARROW_LENGTH = 20;
const SIDE_COLORS = [palette.brightOrange, palette.darkBlue];

/** Joins `corners` with sides whose colors alternate between lengths and widths. */
function drawSides(corners) {
  const sides = corners
    .slice(1)
    .map((corner, index) =>
      createLine([corners[index], corner], { stroke: SIDE_COLORS[index % 2], strokeWidth: 4 }),
    );
  return [sides, corners.map(createDot)];
}

/**
 * Draws a rectangle above its four sides laid end to end, both on one scale.
 * @param {{ length: number, width: number, unit: string }} parameters `length` is at most 3 times
 *   `width`, which leaves room for the labels.
 */
export function drawUnrolledPerimeter({ length, width, unit }) {
  const sideLengths = [length, width, length, width];
  const labels = sideLengths.map((sideLength) => formatSideLength(sideLength, unit));
  const [top, right, bottom, left] = labels;
  const scale = (FIGURE_WIDTH - 2 * MARGIN) / sumBy(sideLengths);
  const centerX = FIGURE_WIDTH / 2;
  const box = {
    x: centerX - (length * scale) / 2,
    y: LABEL_ROW_HEIGHT,
    width: length * scale,
    height: width * scale,
  };
  const corners = [
    { x: box.x, y: box.y },
    { x: box.x + box.width, y: box.y },
    { x: box.x + box.width, y: box.y + box.height },
    { x: box.x, y: box.y + box.height },
  ];
  const arrowY = box.y + box.height + LABEL_ROW_HEIGHT + MARGIN;
  const lineY = arrowY + ARROW_LENGTH + 2 * MARGIN;
  const getLineX = (sideCount) => MARGIN + sumBy(sideLengths.slice(0, sideCount)) * scale;
  return createFigure({
    type: 'rectangleGrid',
    height: lineY + LABEL_ROW_HEIGHT + MARGIN,
    elements: [
      drawSides([...corners, corners[0]]),
      drawSideLabels({ top, right, bottom, left }, box),
      createArrow(
        { x: centerX, y: arrowY },
        { x: centerX, y: arrowY + ARROW_LENGTH },
        palette.mutedInk,
      ),
      drawSides([0, 1, 2, 3, 4].map((sideCount) => ({ x: getLineX(sideCount), y: lineY }))),
      labels.map((label, index) =>
        createLabel(label, { x: (getLineX(index) + getLineX(index + 1)) / 2, y: lineY + 15 }),
      ),
    ],
    altText: `A rectangle that is ${top} by ${left}. Below it, its four sides are laid end to end in one line: ${formatList(labels)}.`,
  });
}
