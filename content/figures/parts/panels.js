import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import { createRect } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from './figure.js';
import { createLabel } from './label.js';

const COLUMN_COUNT = 2;
const PANEL_GAP = 8;

/**
 * Lays out lettered panels in a grid. Each panel is a tap region whose id is its letter.
 * @param {object} options
 * @param {Array} options.items One per panel.
 * @param {(item, box) => { elements: Array, description: string }} options.drawItem Draws an item
 *   inside `box`, an `{ x, y, width, height }` below the panel's letter.
 * @param {string} options.noun Starts each region label, as in "Shape A".
 */
export function createPanelFigure({ type, items, drawItem, noun, panelHeight = 128 }) {
  const width = (FIGURE_WIDTH - 2 - PANEL_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  const panels = items.map((item, index) => {
    const letter = getLetter(index);
    const x = 1 + (index % COLUMN_COUNT) * (width + PANEL_GAP);
    const y = 1 + Math.floor(index / COLUMN_COUNT) * (panelHeight + PANEL_GAP);
    const frame = { x, y, width, height: panelHeight };
    const innerBox = { x: x + 8, y: y + 22, width: width - 16, height: panelHeight - 30 };
    const { elements, description } = drawItem(item, innerBox);
    return {
      region: { id: letter, label: `${noun} ${letter}`, ...frame },
      altText: `${noun} ${letter}: ${description}.`,
      elements: [
        createRect({ ...frame, rx: 12, stroke: palette.gridLine, strokeWidth: 1.5 }),
        createLabel(letter, { x: x + 14, y: y + 13, color: palette.mutedInk }),
        elements,
      ],
    };
  });
  return createFigure({
    type,
    height: panels.at(-1).region.y + panelHeight + 1,
    elements: panels.map((panel) => panel.elements),
    altText: panels.map((panel) => panel.altText).join(' '),
    regions: panels.map((panel) => panel.region),
  });
}
