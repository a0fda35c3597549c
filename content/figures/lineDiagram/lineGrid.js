import { getDirectionDegrees } from '../../drawing/geometry.js';
import { createLine } from '../../drawing/svg.js';
import { BOLD_STROKE_WIDTH, createDot, createOffsetLabel } from '../parts/geometryMarks.js';
import { createPointGridFigure, describeGridMove, getGridPosition } from '../parts/pointGrid.js';

function createNamedDot(name, point, labelDegrees) {
  const position = getGridPosition(point);
  return [createDot(position), createOffsetLabel(name, position, labelDegrees)];
}

/**
 * Draws segment PQ and point R on a grid, with tap targets A, B, … for the other end of a segment
 * from R. All four parameters are in the grid coordinates of `pointGrid.js`.
 */
export function drawLineGrid({ segmentStart, segmentEnd, point, candidates }) {
  const degrees = getDirectionDegrees(segmentStart, segmentEnd);
  return createPointGridFigure({
    type: 'lineDiagram',
    elements: [
      createLine([segmentStart, segmentEnd].map(getGridPosition), {
        strokeWidth: BOLD_STROKE_WIDTH,
      }),
      createNamedDot('P', segmentStart, degrees + 180),
      createNamedDot('Q', segmentEnd, degrees),
      createNamedDot('R', point, degrees + 180),
    ],
    altText: `A grid with segment PQ and point R. Point Q is ${describeGridMove(segmentStart, segmentEnd)} from P.`,
    candidates,
    describeCandidate: (candidate) => `${describeGridMove(point, candidate)} from R`,
  });
}
