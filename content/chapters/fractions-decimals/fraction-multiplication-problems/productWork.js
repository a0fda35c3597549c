import {
  addArticle,
  convertToMixedNumber,
  formatFractionAmount,
  getUnitName,
} from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import {
  drawProduct,
  explainPieceCount,
  listProductDistractors,
} from '../shared/fractionProducts.js';

/** Picks a product that lies between two whole numbers and is greater than 1. */
export function pickStoryProduct(random, { denominators, maxMultiplier }) {
  return random.drawUntil(
    () => drawProduct(random, { denominators, maxMultiplier }),
    ({ multiplier, pieceCount, denominator }) => multiplier > 2 && pieceCount > denominator,
  );
}

/** Gives "3/4 of a cup": the amount in one group of `product`. */
export function formatGroupAmount({ fractionText }, unit) {
  return `${fractionText} of ${addArticle(unit)}`;
}

export function getProductTotal({ pieceCount, denominator }) {
  return convertToMixedNumber({ numerator: pieceCount, denominator });
}

/** Returns the steps that multiply, and then take out the wholes. */
export function explainProduct(product, unit) {
  return [
    explainPieceCount(product),
    `${product.expression} = ${product.resultText}, or ${formatFractionAmount(getProductTotal(product), unit)}.`,
  ];
}

/** Returns the `answer`, `unit` and `distractors` of a typed question about `product`. */
export function getProductFields(product, unit) {
  return {
    answer: product.resultText,
    unit: getUnitName(getProductTotal(product), unit),
    distractors: listProductDistractors(product),
  };
}

export function createGroupSegments({ multiplier, numerator, denominator, fractionText }) {
  return createEqualSegments(multiplier, { value: numerator / denominator, label: fractionText });
}

export function drawGroupTape(product, totalLabel) {
  return drawTapeDiagram({
    tapes: [{ segments: createGroupSegments(product), braces: [{ label: totalLabel }] }],
  });
}

/** Draws one group above all the groups. `names` labels the short tape and the long tape. */
export function drawTimesAsLongTapes(product, { names, totalLabel }) {
  const segments = createGroupSegments(product);
  return drawTapeDiagram({
    tapes: [
      { label: names[0], segments: segments.slice(0, 1) },
      { label: names[1], segments, braces: [{ label: totalLabel, side: 'below' }] },
    ],
  });
}
