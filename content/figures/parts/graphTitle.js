import { FIGURE_WIDTH } from './figure.js';
import { createLabel } from './label.js';

export const GRAPH_TITLE_HEIGHT = 26;

/** Draws a graph's title, centered in the top `GRAPH_TITLE_HEIGHT` points of the figure. */
export function createGraphTitle(title) {
  return createLabel(title, { x: FIGURE_WIDTH / 2, y: 10, fontSize: 16 });
}
