import { formatCount } from '../../../authoring/index.js';
import { countCorners, getParallelSidePairs, hasEqualSides } from '../../../geometry/polygons.js';

/** `text` completes "It has …". `trapezoid` is omitted because its definition varies. */
export const CLASS_RULES = {
  parallelogram: {
    pluralName: 'parallelograms',
    text: '2 pairs of parallel sides',
    isMatch: (vertices) => getParallelSidePairs(vertices).length === 2,
  },
  rectangle: {
    pluralName: 'rectangles',
    text: '4 right angles',
    isMatch: (vertices) => countCorners(vertices, 'right') === 4,
  },
  rhombus: { pluralName: 'rhombuses', text: '4 equal sides', isMatch: hasEqualSides },
};

/** Returns the figure parameters of a shape whose right angles and equal sides are marked. */
export function markSidesAndAngles(vertices) {
  return { vertices, marks: ['rightAngles', 'equalSides'] };
}

/** Gives "2 pairs of parallel sides and no right angles". */
export function describeProperties(vertices) {
  const pairCount = getParallelSidePairs(vertices).length;
  const rightAngleCount = countCorners(vertices, 'right');
  const sidePhrases = [
    'no parallel sides',
    'exactly 1 pair of parallel sides',
    '2 pairs of parallel sides',
  ];
  const anglePhrase =
    rightAngleCount === 0 ? 'no right angles' : formatCount(rightAngleCount, 'right angle');
  return `${sidePhrases[pairCount]} and ${anglePhrase}`;
}
