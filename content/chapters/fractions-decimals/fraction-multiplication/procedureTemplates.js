import {
  BLANK,
  createFractionQuestion,
  createNumericQuestion,
  formatFraction,
  formatMixedNumber,
  formatPartCount,
} from '../../../authoring/index.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import {
  drawProduct,
  explainPieceCount,
  listPartCountDistractors,
  listProductDistractors,
} from '../shared/fractionProducts.js';

export function createUnitFractionCountQuestion(random) {
  const product = drawProduct(random, { maxMultiplier: 9 });
  const { numerator, denominator, pieceCount, pieceName, fractionText, expression } = product;
  const unitFraction = formatFraction(1, denominator);
  return createNumericQuestion({
    prompt: `What number goes in the box?\n${expression} = ${BLANK} × ${unitFraction}`,
    answer: pieceCount,
    distractors: listPartCountDistractors(product),
    clue: `The box counts ${pieceName}. How many ${pieceName} are in just one group of ${fractionText}?`,
    steps: [
      `One group is ${fractionText} = ${numerator} × ${unitFraction}.`,
      explainPieceCount(product),
      `${expression} = ${pieceCount} × ${unitFraction}, so the number is ${pieceCount}.`,
    ],
  });
}

export function createProductQuestion(random) {
  const product = drawProduct(random, { minMultiplier: 3, maxMultiplier: 9 });
  const { multiplier, denominator, pieceCount, pieceName, fractionText, expression, resultText } =
    product;
  return createFractionQuestion({
    prompt: `Multiply.\n${expression}`,
    answer: resultText,
    distractors: listProductDistractors(product),
    clue: `Picture ${multiplier} groups of ${fractionText}. How many ${pieceName} are there in all?`,
    steps: [
      explainPieceCount(product),
      `The pieces are still ${pieceName}, so the denominator stays ${denominator}.`,
      `${expression} = ${resultText}, or ${formatMixedNumber(pieceCount, denominator)}.`,
    ],
  });
}

export function createMissingMultiplierQuestion(random) {
  const { multiplier, numerator, denominator, pieceCount, pieceName, fractionText, resultText } =
    drawProduct(random, { maxMultiplier: 9 });
  return createNumericQuestion({
    prompt: `What whole number is missing?\n${BLANK} × ${fractionText} = ${resultText}`,
    answer: multiplier,
    distractors: [applyMissingFactorBySubtraction(pieceCount, numerator)],
    clue: `Skip-count by ${fractionText} until you reach ${resultText}. Keep track of the groups.`,
    steps: [
      `There are ${pieceCount} ${pieceName} in all, with ${formatPartCount(numerator, denominator)} in each group.`,
      `${pieceCount} ÷ ${numerator} = ${multiplier}, so the missing number is ${multiplier}.`,
    ],
  });
}
