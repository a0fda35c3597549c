import { getLetter } from '../../../authoring/index.js';
import { drawPolygonGallery } from '../../../figures/polygon/index.js';

/** Draws `shapes` with the captions A, B, …, so that an explanation can refer to them. */
export function drawLetteredGallery(shapes, layout) {
  return drawPolygonGallery(
    shapes.map((shape, index) => ({ ...shape, caption: getLetter(index) })),
    layout,
  );
}
