import { createFigure, FIGURE_WIDTH } from './figure.js';
import { createLabel } from './label.js';

const CAPTION_HEIGHT = 26;
const CELL_PADDING = 4;
// Keeps a caption nearer to its own drawing than to the one below.
const ROW_GAP = 12;

/**
 * Lays out drawings in a grid with a caption below each. A gallery has no tap regions.
 * @param {object} options
 * @param {Array<{ caption: string }>} options.items One per cell.
 * @param {(item, box) => { elements: Array, description: string }} options.drawItem
 * @param {number} options.itemHeight The height of each drawing's box, in points.
 */
export function createGalleryFigure({ type, items, drawItem, columnCount, itemHeight }) {
  const cellWidth = FIGURE_WIDTH / columnCount;
  const cellHeight = CELL_PADDING + itemHeight + CAPTION_HEIGHT + ROW_GAP;
  const cells = items.map((item, index) => {
    const x = (index % columnCount) * cellWidth;
    const y = Math.floor(index / columnCount) * cellHeight + CELL_PADDING;
    const box = { x: x + CELL_PADDING, y, width: cellWidth - 2 * CELL_PADDING, height: itemHeight };
    const { elements, description } = drawItem(item, box);
    const captionCenter = { x: x + cellWidth / 2, y: y + itemHeight + CAPTION_HEIGHT / 2 };
    return {
      elements: [elements, createLabel(item.caption, captionCenter)],
      altText: `${item.caption}: ${description}.`,
    };
  });
  return createFigure({
    type,
    height: Math.ceil(items.length / columnCount) * cellHeight - ROW_GAP,
    elements: cells.map((cell) => cell.elements),
    altText: cells.map((cell) => cell.altText).join(' '),
  });
}
