// A square grid whose origin is its center. Coordinates run from -6 to 6 in x and -4 to 4 in y.
import { createRange } from '../../../src/domain/collections.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import { createLines } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from './figure.js';
import { createHandle } from './geometryMarks.js';

export const GRID_EXTENT = { x: 6, y: 4 };

const CELL_SIZE = 22;
const FIGURE_HEIGHT = 2 * (GRID_EXTENT.y + 1) * CELL_SIZE;

export function getGridPosition({ x, y }) {
  return { x: FIGURE_WIDTH / 2 + x * CELL_SIZE, y: FIGURE_HEIGHT / 2 + y * CELL_SIZE };
}

/** Describes the move between two distinct grid points: "3 right and 1 up". */
export function describeGridMove(start, end) {
  const moves = [
    { distance: Math.abs(end.x - start.x), direction: end.x > start.x ? 'right' : 'left' },
    { distance: Math.abs(end.y - start.y), direction: end.y > start.y ? 'down' : 'up' },
  ];
  return moves
    .filter(({ distance }) => distance > 0)
    .map(({ distance, direction }) => `${distance} ${direction}`)
    .join(' and ');
}

function createGridLines() {
  const getCoordinates = (extent) => createRange(2 * extent + 1).map((index) => index - extent);
  const lines = [
    ...getCoordinates(GRID_EXTENT.x).map((x) =>
      [-GRID_EXTENT.y, GRID_EXTENT.y].map((y) => ({ x, y })),
    ),
    ...getCoordinates(GRID_EXTENT.y).map((y) =>
      [-GRID_EXTENT.x, GRID_EXTENT.x].map((x) => ({ x, y })),
    ),
  ];
  const positions = lines.map((line) => line.map(getGridPosition));
  return createLines(positions, { stroke: palette.gridLine, strokeWidth: 1 });
}

/**
 * Draws `elements` on the grid, with a lettered tap target on each of `candidates`.
 * @param {object} options
 * @param {Array<{ x, y }>} options.candidates Grid points, at least 2 apart in x or in y.
 * @param {(point) => string} options.describeCandidate Completes "Point A is …" in the alt text.
 */
export function createPointGridFigure({ type, elements, altText, candidates, describeCandidate }) {
  const handles = candidates.map((point, index) =>
    createHandle('Point', getLetter(index), getGridPosition(point)),
  );
  const descriptions = candidates.map(
    (point, index) => `Point ${getLetter(index)} is ${describeCandidate(point)}.`,
  );
  return createFigure({
    type,
    height: FIGURE_HEIGHT,
    elements: [createGridLines(), elements, handles.map((handle) => handle.elements)],
    altText: [altText, ...descriptions].join(' '),
    regions: handles.map((handle) => handle.region),
  });
}
