import {
  createChoiceQuestion,
  formatYesNoChoice,
  mapResponse,
  pickChild,
} from '../../../authoring/index.js';
import {
  applyBothTermsMultiplied,
  applyProductAsMixedNumber,
  applyWholeAsNumeratorUnits,
} from '../../../misconceptions/rules/fractions.js';
import { createProduct, drawProduct, explainPieceCount } from '../shared/fractionProducts.js';

export function createEqualProductQuestion(random) {
  const product = drawProduct(random, {
    minMultiplier: 3,
    maxMultiplier: 6,
    denominators: [8, 10, 12],
  });
  const { multiplier, numerator, denominator, pieceName, fractionText, expression } = product;
  const swappedProduct = createProduct(numerator, { numerator: multiplier, denominator });
  return createChoiceQuestion({
    prompt: `Which has the same value as ${expression}?`,
    answer: swappedProduct.expression,
    distractors: [
      {
        response: `${numerator} × ${multiplier}/${multiplier * denominator}`,
        misconceptionId: 'both-terms-multiplied',
      },
      {
        response: `${multiplier + numerator} × 1/${denominator}`,
        misconceptionId: 'whole-as-numerator-units',
      },
      { response: `${multiplier} + ${fractionText}`, misconceptionId: 'product-as-mixed-number' },
    ],
    clue: `Find how many ${pieceName} are in ${expression}. Then do the same for each choice.`,
    steps: [
      explainPieceCount(product),
      explainPieceCount(swappedProduct),
      `Both are ${product.resultText}, so ${expression} = ${swappedProduct.expression}.`,
    ],
  });
}

export function createProductClaimQuestion(random) {
  const child = pickChild(random);
  const product = drawProduct(random, { maxMultiplier: 6 });
  const { multiplier, pieceName, fractionText, expression, resultText } = product;
  const bothTerms = applyBothTermsMultiplied(multiplier, product);
  const mixedNumber = applyProductAsMixedNumber(multiplier, product);
  const addedPieces = applyWholeAsNumeratorUnits({ ...product, whole: multiplier });
  const claim = random.pickInRotation([
    bothTerms.response,
    resultText,
    mixedNumber.response,
    bothTerms.response,
  ]);
  const formatChoice = (result, reason) =>
    formatYesNoChoice(result === claim, `${reason}, so it is ${result}.`);
  const addReason = (distractor, reason) =>
    mapResponse(distractor, (response) => formatChoice(response, reason));
  const answer = formatChoice(resultText, `The pieces stay ${pieceName}`);
  return createChoiceQuestion({
    prompt: `${child.name} writes “${expression} = ${claim}.” Is ${child.subject} right?`,
    answer,
    distractors: [
      addReason(bothTerms, 'The pieces get smaller'),
      addReason(mixedNumber, `The ${multiplier} counts wholes`),
      addReason(addedPieces, `There are ${multiplier} more pieces`),
    ],
    clue: `Draw ${multiplier} groups of ${fractionText}. What happens to the number of pieces? What about their size?`,
    steps: [
      explainPieceCount(product),
      'Making more groups does not change the size of a piece.',
      `Is ${child.name} right? ${answer}`,
    ],
  });
}
