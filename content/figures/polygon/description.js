import { formatNumberWords, formatOrdinalWords } from '../../../src/domain/numberFormat.js';
import { getCorners, getParallelSidePairs, hasEqualSides } from '../../geometry/polygons.js';

const CORNER_WORDS = { acute: 'narrow', right: 'square', obtuse: 'wide', reflex: 'dented' };

function describeCorners(vertices) {
  const words = getCorners(vertices).map(({ type }) => CORNER_WORDS[type]);
  if (new Set(words).size === 1) return `only ${words[0]} corners`;
  return `corners that are ${words.join(', ')}`;
}

function describeSideDirections(vertices) {
  const pairs = getParallelSidePairs(vertices);
  if (2 * pairs.length === vertices.length) return ['each side runs the same way as its opposite'];
  return pairs.map((sides) => {
    const ordinals = sides.map(({ index }) => formatOrdinalWords(index + 1));
    return `its ${ordinals.join(' and ')} sides run the same way`;
  });
}

/** Returns a noun phrase for alt text that lists visible features and does not name the shape. */
export function describePolygon(vertices) {
  const sideNoun = hasEqualSides(vertices) ? 'equal sides' : 'sides';
  const outline = `a shape with ${formatNumberWords(vertices.length)} ${sideNoun} and ${describeCorners(vertices)}`;
  return [outline, ...describeSideDirections(vertices)].join('; ');
}
