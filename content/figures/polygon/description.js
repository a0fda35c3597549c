import { formatNumberWords, formatOrdinalWords } from '../../../src/domain/numberFormat.js';
import { getCorners, getParallelSidePairs, hasEqualSides } from '../../geometry/polygons.js';

const CORNER_WORDS = { acute: 'narrow', right: 'square', obtuse: 'wide', reflex: 'dented' };

/** Returns a noun phrase for alt text that lists visible features and does not name the shape. */
export function describePolygon(vertices) {
  const sideNoun = hasEqualSides(vertices) ? 'equal sides' : 'sides';
  const cornerWords = getCorners(vertices).map(({ type }) => CORNER_WORDS[type]);
  const directionPhrases = getParallelSidePairs(vertices).map((sides) => {
    const ordinals = sides.map(({ index }) => formatOrdinalWords(index + 1));
    return `its ${ordinals.join(' and ')} sides run the same way`;
  });
  return [
    `a shape with ${formatNumberWords(vertices.length)} ${sideNoun}, whose corners in order are ${cornerWords.join(', ')}`,
    ...directionPhrases,
  ].join('; ');
}
