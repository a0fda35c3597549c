import { OUTLINE_WIDTH } from '../../art/shapes.js';
import { serializeSvg } from '../../drawing/svg.js';

const SCENE_SIZE = { width: 360, height: 160 };

/**
 * Assembles a chapter illustration. Unless its comment says otherwise, a kit drawing has its origin
 * at its bottom center, faces right and accepts the options of `transformParts`.
 * @param {{ altText: string, parts: object }} scene `parts` is keyed by name, from back to front.
 */
export function createScene({ altText, parts }) {
  const svg = serializeSvg({
    ...SCENE_SIZE,
    elements: Object.values(parts),
    strokeWidth: OUTLINE_WIDTH,
  });
  return { type: 'illustration', svg, ...SCENE_SIZE, altText };
}
