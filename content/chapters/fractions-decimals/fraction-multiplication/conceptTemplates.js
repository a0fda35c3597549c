import {
  assignLetters,
  createChoiceQuestion,
  createFractionQuestion,
  createRange,
  createTapFigureQuestion,
  formatFraction,
  formatMixedNumber,
  formatSum,
  sortBy,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import {
  createFractionLine,
  createProduct,
  drawProduct,
  drawProductBars,
  drawProductJumps,
  explainPieceCount,
  listPartCountDistractors,
  listProductDistractors,
} from '../shared/fractionProducts.js';

// `otherTicks` are wrong candidates, as counts of unit fractions, spaced to fit their tap regions.
// No case is 2 groups of 2 pieces, where adding the two numbers also gives the answer.
const JUMP_CASES = [
  { animal: 'frog', multiplier: 2, numerator: 5, denominator: 6, otherTicks: [1, 5] },
  { animal: 'rabbit', multiplier: 3, numerator: 3, denominator: 4, otherTicks: [3, 6] },
  { animal: 'cricket', multiplier: 2, numerator: 3, denominator: 8, otherTicks: [12, 24] },
  { animal: 'squirrel', multiplier: 4, numerator: 2, denominator: 3, otherTicks: [2, 11] },
  { animal: 'grasshopper', multiplier: 2, numerator: 3, denominator: 5, otherTicks: [3, 9] },
];

export function createMatchingProductQuestion(random) {
  const product = drawProduct(random, { maxMultiplier: 4, denominators: [4, 5, 6, 8] });
  const { multiplier, numerator, denominator, fractionText, expression } = product;
  return createChoiceQuestion({
    prompt: 'Each bar is one whole. Which expression shows the total amount that is shaded?',
    picture: drawProductBars(product),
    answer: expression,
    distractors: [
      { response: `${multiplier} + ${fractionText}`, misconceptionId: 'product-as-mixed-number' },
    ],
    wrongChoices: [
      `${multiplier} × ${formatFraction(denominator - numerator, denominator)}`,
      `${numerator} × ${fractionText}`,
    ],
    clue: `Each bar has ${denominator} equal parts. What fraction of one bar is shaded, and how many bars are there?`,
    steps: [
      `Each bar has ${fractionText} shaded.`,
      `There are ${multiplier} equal groups of ${fractionText}, which is ${expression}.`,
    ],
  });
}

export function createJumpLandingQuestion(random) {
  const { animal, multiplier, otherTicks, ...fraction } = random.pickInRotation(JUMP_CASES);
  const product = createProduct(multiplier, fraction);
  const { denominator, pieceCount, fractionText, resultText } = product;
  const [sum, mixedNumber] = listPartCountDistractors(product);
  const ticks = sortBy([pieceCount, mixedNumber.response, ...otherTicks], Number);
  const { answer, distractors } = assignLetters(ticks, {
    answer: pieceCount,
    distractors: [mixedNumber, sum],
  });
  const mixedForm =
    pieceCount > denominator ? `, or ${formatMixedNumber(pieceCount, denominator)}` : '';
  return createTapFigureQuestion({
    prompt: `A ${animal} starts at 0 and makes ${multiplier} jumps. Each jump is ${fractionText} of a meter. Tap the point where it lands.`,
    figure: drawNumberLine({
      ...createFractionLine(multiplier + 1, denominator),
      title: 'Meters',
      candidateValues: ticks.map((tick) => tick / denominator),
    }),
    answer,
    distractors,
    clue: `Each small space is 1/${denominator} of a meter. How many spaces does one jump cover?`,
    steps: [
      explainPieceCount(product),
      `Count ${pieceCount} spaces from 0 to reach ${resultText}${mixedForm}.`,
      `The ${animal} lands on Point ${answer}.`,
    ],
  });
}

export function createRepeatedSumQuestion(random) {
  const product = random.drawUntil(
    () => drawProduct(random, { maxMultiplier: 5, denominators: [3, 4, 5, 8] }),
    ({ multiplier, pieceCount }) => multiplier > 2 && pieceCount <= 16,
  );
  const { multiplier, fractionText, expression, resultText } = product;
  return createFractionQuestion({
    prompt: `Use multiplication to find this sum.\n${formatSum(createRange(multiplier).map(() => fractionText))}`,
    answer: resultText,
    distractors: listProductDistractors(product),
    clue: `Count how many times ${fractionText} is added. That is the number of groups.`,
    steps: [
      `The sum is ${multiplier} groups of ${fractionText}.`,
      explainPieceCount(product),
      `${expression} = ${resultText}.`,
    ],
    explanationPicture: drawProductJumps(product),
  });
}
