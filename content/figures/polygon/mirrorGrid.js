import { formatCount } from '../../../src/domain/numberFormat.js';
import { palette } from '../../drawing/palette.js';
import { createLine } from '../../drawing/svg.js';
import { getCorners } from '../../geometry/polygons.js';
import {
  BOLD_STROKE_WIDTH,
  createDot,
  createOffsetLabel,
  DASHED_STYLE,
} from '../parts/geometryMarks.js';
import {
  createPointGridFigure,
  describeGridMove,
  getGridPosition,
  GRID_EXTENT,
} from '../parts/pointGrid.js';

/**
 * Draws half of a shape beside a vertical fold line, with tap targets A, B, … for the mirror image
 * of its corner P. Points are in the grid coordinates of `pointGrid.js`.
 * @param {object} parameters
 * @param {Array<{ x, y }>} parameters.halfOutline Starts and ends on the fold line.
 * @param {number} parameters.markedIndex The index of corner P in `halfOutline`.
 * @param {Array<{ x, y }>} parameters.candidates
 */
export function drawMirrorGrid({ halfOutline, markedIndex, candidates }) {
  const foldX = halfOutline[0].x;
  const foldEnds = [-1, 1].map((sign) => ({ x: foldX, y: sign * (GRID_EXTENT.y + 0.6) }));
  const { vertex, startDegrees, degrees } = getCorners(halfOutline)[markedIndex];
  const distance = formatCount(Math.abs(vertex.x - foldX), 'square');
  return createPointGridFigure({
    type: 'polygon',
    elements: [
      createLine(halfOutline.map(getGridPosition), {
        fill: palette.green,
        fillOpacity: 0.35,
        strokeWidth: BOLD_STROKE_WIDTH,
      }),
      createLine(foldEnds.map(getGridPosition), DASHED_STYLE),
      createDot(getGridPosition(vertex)),
      createOffsetLabel('P', getGridPosition(vertex), startDegrees + degrees / 2 + 180, 5),
    ],
    altText: `Half of a shape on a grid, beside a dashed line that runs up and down. Corner P is ${distance} to the ${vertex.x < foldX ? 'left' : 'right'} of the line.`,
    candidates,
    describeCandidate: (candidate) => `${describeGridMove(vertex, candidate)} from P`,
  });
}
