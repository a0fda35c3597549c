import { createRange, sumBy } from '../../../src/domain/collections.js';
import { palette } from '../../drawing/palette.js';
import { createGroup, createRect } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createLabel } from '../parts/label.js';

const MAX_TILE_SIZE = 20;
const MIN_STEP_GAP = 34;
const TOP_Y = 2;
const CAPTION_HEIGHT = 24;

function drawStep(columnHeights, { leftX, baseY, tileSize }) {
  const tiles = columnHeights.map((columnHeight, columnIndex) =>
    createRange(columnHeight).map((rowIndex) =>
      createRect({
        x: leftX + columnIndex * tileSize,
        y: baseY - (rowIndex + 1) * tileSize,
        width: tileSize,
        height: tileSize,
      }),
    ),
  );
  return createGroup(tiles, { fill: palette.teal, strokeWidth: 1.5 });
}

/**
 * Draws the steps of a growing tile design, captioned "Step 1", "Step 2" and so on.
 * @param {object} parameters
 * @param {number[][]} parameters.steps 2 to 4 designs. Each lists the tile count of its columns from
 *   left to right, so `[3, 1, 1]` is an L.
 */
export function drawTilePattern({ steps }) {
  const countColumns = (designs) => sumBy(designs, (columnHeights) => columnHeights.length);
  const availableWidth = FIGURE_WIDTH - steps.length * MIN_STEP_GAP;
  const tileSize = Math.min(MAX_TILE_SIZE, availableWidth / countColumns(steps));
  const gap = (FIGURE_WIDTH - countColumns(steps) * tileSize) / steps.length;
  const baseY = TOP_Y + Math.max(...steps.flat()) * tileSize;
  const elements = steps.map((columnHeights, index) => {
    const leftX = (index + 0.5) * gap + countColumns(steps.slice(0, index)) * tileSize;
    const centerX = leftX + (columnHeights.length * tileSize) / 2;
    return [
      drawStep(columnHeights, { leftX, baseY, tileSize }),
      createLabel(`Step ${index + 1}`, { x: centerX, y: baseY + 14, color: palette.mutedInk }),
    ];
  });
  const descriptions = steps.map(
    (columnHeights, index) =>
      `Tiles in each column of step ${index + 1}: ${columnHeights.join(', ')}.`,
  );
  return createFigure({
    type: 'patternSequence',
    height: baseY + CAPTION_HEIGHT,
    elements,
    altText: `A growing design of square tiles. ${descriptions.join(' ')}`,
  });
}
