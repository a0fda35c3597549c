import { getLetter } from '../../../figures/parts/panels.js';
import { drawPolygonGallery } from '../../../figures/polygon/index.js';

/** Draws `shapes` with the captions A, B, …, so that an explanation can refer to them. */
export function drawLetteredGallery(shapes, layout) {
  return drawPolygonGallery(
    shapes.map((shape, index) => ({ ...shape, caption: getLetter(index) })),
    layout,
  );
}

/** Returns the gallery letters of the `shapes` for which `isMatch` holds. */
export function getMatchingLetters(shapes, isMatch) {
  return shapes.flatMap((shape, index) => (isMatch(shape) ? [getLetter(index)] : []));
}
