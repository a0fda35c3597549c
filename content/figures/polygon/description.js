import { formatNumberWords, formatOrdinalWords } from '../../../src/domain/numberFormat.js';
import { formatList } from '../../authoring/wording.js';
import { getCorners, getParallelSidePairs, hasEqualSides } from '../../geometry/polygons.js';

const CORNER_WORDS = { acute: 'narrow', right: 'square', obtuse: 'wide', reflex: 'dented' };

function describeOutline(vertices) {
  if (vertices.length === 3) return 'a triangle';
  const sideNoun = hasEqualSides(vertices) ? 'equal sides' : 'sides, not all equal';
  return `a shape with ${formatNumberWords(vertices.length)} ${sideNoun},`;
}

function describeCorners(vertices) {
  const words = getCorners(vertices).map(({ type }) => CORNER_WORDS[type]);
  return new Set(words).size === 1 ? `all ${words[0]}` : formatList(words);
}

function describeSideDirections(vertices) {
  const pairs = getParallelSidePairs(vertices);
  if (2 * pairs.length === vertices.length) return ['each side runs the same way as its opposite'];
  return pairs.map((sides) => {
    const ordinals = sides.map(({ index }) => formatOrdinalWords(index + 1));
    return `its ${ordinals.join(' and ')} sides run the same way`;
  });
}

/** Returns a noun phrase for alt text that lists visible features and does not classify them. */
export function describePolygon(vertices) {
  const outline = `${describeOutline(vertices)} whose corners are ${describeCorners(vertices)}`;
  return [outline, ...describeSideDirections(vertices)].join('; ');
}
