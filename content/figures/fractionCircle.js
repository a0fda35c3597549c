import { createRange, sumBy } from '../../src/domain/collections.js';
import { formatCount } from '../../src/domain/numberFormat.js';
import { capitalizeText } from '../authoring/wording.js';
import { getPolarPoint } from '../drawing/geometry.js';
import { palette } from '../drawing/palette.js';
import { createCircle, createLines } from '../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from './parts/figure.js';
import { createSector } from './parts/geometryMarks.js';
import { createLabel, measureLabel } from './parts/label.js';
import { createPanelFigure } from './parts/panels.js';

const MAX_RADIUS = 56;
const CIRCLE_GAP = 12;
const MARGIN = 2;
const LABEL_FONT_SIZE = 16;
const TOP_DEGREES = 90;

const countWholes = ({ numerator, denominator }) => Math.max(1, Math.ceil(numerator / denominator));

/** Shades clockwise from the top. A `numerator` of `denominator` or more fills the circle. */
function drawWhole({ numerator, denominator }, center, radius) {
  const partDegrees = 360 / denominator;
  const degrees = numerator * partDegrees;
  const shadedAngle = { vertex: center, startDegrees: TOP_DEGREES - degrees, degrees };
  const outline = { cx: center.x, cy: center.y, r: radius };
  const isFull = numerator >= denominator;
  const dividers = createRange(denominator).map((index) => [
    center,
    getPolarPoint(center, radius, TOP_DEGREES - index * partDegrees),
  ]);
  return [
    createCircle({ ...outline, fill: isFull ? palette.purple : palette.white }),
    numerator > 0 && !isFull && createSector(shadedAngle, radius, { fill: palette.purple }),
    createLines(dividers),
  ];
}

function describeShading(circle) {
  const { numerator, denominator } = circle;
  if (numerator === 0) return 'no parts';
  if (numerator % denominator === 0) return 'all parts';
  const fullCount = countWholes(circle) - 1;
  const lastParts = formatCount(numerator - fullCount * denominator, 'part');
  if (fullCount === 0) return lastParts;
  return `${formatCount(fullCount, 'full circle')} and ${lastParts} of the last circle`;
}

function describeCircle(circle) {
  const { denominator, scale = 1 } = circle;
  const noun = scale < 1 ? 'smaller circle' : 'circle';
  const wholeCount = countWholes(circle);
  const subject = wholeCount === 1 ? `a ${noun}` : `${wholeCount} ${noun}s, each`;
  return `${subject} cut into ${denominator} equal parts, with ${describeShading(circle)} shaded`;
}

/**
 * Draws fractions as circles in one row, at most 4 wholes in all.
 * @param {object} parameters
 * @param {Array<object>} parameters.circles
 * @param {number} parameters.circles[].numerator An amount above 1 takes one circle per whole.
 * @param {number} parameters.circles[].denominator From 2 to 12.
 * @param {number} [parameters.circles[].scale] A value below 1 shrinks the radius of the whole.
 * @param {string} [parameters.circles[].label] Math text, centered below the fraction's circles.
 */
export function drawFractionCircle({ circles }) {
  const wholeCount = sumBy(circles, countWholes);
  const pitch = Math.min(2 * (MAX_RADIUS + CIRCLE_GAP), FIGURE_WIDTH / wholeCount);
  const radius = Math.min(MAX_RADIUS, (pitch - CIRCLE_GAP) / 2);
  const getCenterX = (wholeIndex) => FIGURE_WIDTH / 2 + (wholeIndex - (wholeCount - 1) / 2) * pitch;
  const circleRowHeight = 2 * (radius + MARGIN);
  const labelRowHeight = Math.max(
    ...circles.map(({ label }) => (label ? measureLabel(label, LABEL_FONT_SIZE).height + 10 : 0)),
  );
  const labelStyle = { y: circleRowHeight + labelRowHeight / 2, fontSize: LABEL_FONT_SIZE };
  const elements = circles.map((circle, index) => {
    const { numerator, denominator, label, scale = 1 } = circle;
    const firstIndex = sumBy(circles.slice(0, index), countWholes);
    const wholes = createRange(countWholes(circle)).map((offset) => {
      const center = { x: getCenterX(firstIndex + offset), y: circleRowHeight / 2 };
      return drawWhole(
        { numerator: numerator - offset * denominator, denominator },
        center,
        radius * scale,
      );
    });
    const labelX = getCenterX(firstIndex + (wholes.length - 1) / 2);
    return [wholes, label && createLabel(label, { x: labelX, ...labelStyle })];
  });
  const descriptions = circles.map((circle) =>
    circle.label
      ? `Labeled ${circle.label}: ${describeCircle(circle)}.`
      : `${capitalizeText(describeCircle(circle))}.`,
  );
  return createFigure({
    type: 'fractionCircle',
    height: circleRowHeight + labelRowHeight,
    elements,
    altText: descriptions.join(' '),
  });
}

/**
 * Draws up to four lettered circles. Each is a region (id "A", label "Circle A").
 * @param {{ circles: Array<{ numerator: number, denominator: number }> }} parameters Each fraction
 *   is at most 1.
 */
export function drawFractionCirclePanels({ circles }) {
  return createPanelFigure({
    type: 'fractionCircle',
    items: circles,
    noun: 'Circle',
    drawItem: (circle, { x, y, width, height }) => ({
      elements: drawWhole(circle, { x: x + width / 2, y: y + height / 2 - 5 }, height / 2),
      description: describeCircle(circle),
    }),
  });
}
