import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatList,
  formatProduct,
  getExpandedAddends,
  getLeadingDigit,
  getLetter,
  getPartialFactors,
  multiplyFactors,
  pickChild,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import { createCellLabels, drawFactors, explainCell, explainSplit } from './twoDigitFactors.js';

export function createWrongCellQuestion(random) {
  const child = pickChild(random);
  const wrongIndex = random.pickInRotation([0, 1, 2]);
  // A correct cell whose basic fact ends in 0 looks wrong to a child who only counts zeros.
  const zeroEndingIndex = wrongIndex === 0 ? 1 : 0;
  const factors = random.drawUntil(
    () => drawFactors(random),
    (candidates) =>
      multiplyFactors(getPartialFactors(candidates)[zeroEndingIndex].map(getLeadingDigit)) % 10 ===
      0,
  );
  const parts = getPartialFactors(factors)[wrongIndex];
  const wrongProduct = multiplyFactors(parts) / 10;
  const cellLabels = createCellLabels(wrongIndex, wrongProduct);
  return createTapFigureQuestion({
    prompt: `${child.name} made this model for ${formatProduct(factors)}. Tap the box with a mistake.`,
    figure: drawProductModel(factors, { cellLabels, tapTarget: 'cell' }),
    answer: getLetter(wrongIndex),
    distractors: [
      { response: getLetter(zeroEndingIndex), misconceptionId: 'trailing-zero-omitted' },
    ],
    clue: 'Multiply the two sides of each box yourself. Does that box count ones, tens, or hundreds?',
    steps: [
      ...explainCell(parts),
      `${child.name} wrote ${wrongProduct}, so the mistake is in Box ${getLetter(wrongIndex)}.`,
    ],
  });
}

export function createMissingProductsQuestion(random) {
  const child = pickChild(random);
  const factors = drawFactors(random);
  const [tensByTens, tensByOnes, onesByTens, onesByOnes] = getPartialFactors(factors);
  const crossFactors = [tensByOnes, onesByTens];
  const formatPairs = (pairs) => formatList(pairs.map(formatProduct));
  return createChoiceQuestion({
    prompt: `To find ${formatProduct(factors)}, ${child.name} adds ${formatPairs([tensByTens, onesByOnes])}. What else does ${child.subject} need to add?`,
    answer: formatPairs(crossFactors),
    distractors: [
      { response: 'Nothing else', misconceptionId: 'cross-products-omitted' },
      {
        response: formatPairs(crossFactors.map((pair) => pair.map(getLeadingDigit))),
        misconceptionId: 'partial-product-unshifted',
      },
    ],
    wrongChoices: [formatPairs(factors.map(getExpandedAddends))],
    clue: `Sketch the area model for ${formatProduct(factors)}. Which boxes has ${child.name} filled in?`,
    steps: [
      explainSplit(factors),
      'The tens of each factor must also multiply the ones of the other factor.',
      `${child.name} still needs to add ${formatPairs(crossFactors)}.`,
    ],
    explanationPicture: drawProductModel(factors),
  });
}
