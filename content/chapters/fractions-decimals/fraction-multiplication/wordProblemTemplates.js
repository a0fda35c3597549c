import {
  addArticle,
  createFractionQuestion,
  createRange,
  formatCount,
  formatMixedNumber,
  formatPartCount,
  pickChild,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import {
  drawProduct,
  explainPieceCount,
  listProductDistractors,
} from '../shared/fractionProducts.js';

const SITUATIONS = [
  {
    action: 'fills',
    group: 'bottle',
    measure: 'holds',
    unit: 'liter',
    denominators: [10],
    question: 'How many liters do the bottles hold in all?',
  },
  {
    action: 'buys',
    group: 'cucumber',
    measure: 'weighs',
    unit: 'pound',
    denominators: [5, 8],
    question: 'How many pounds do the cucumbers weigh in all?',
  },
  {
    action: 'runs',
    group: 'lap',
    measure: 'is',
    unit: 'mile',
    denominators: [8, 10],
    question: 'How many miles is that in all?',
  },
  {
    action: 'makes',
    group: 'smoothie',
    measure: 'needs',
    unit: 'cup',
    suffix: ' of yogurt',
    denominators: [3, 4],
    question: 'How many cups of yogurt is that in all?',
  },
  {
    action: 'stacks',
    group: 'book',
    measure: 'is',
    unit: 'inch',
    pluralUnit: 'inches',
    suffix: ' thick',
    denominators: [8],
    question: 'How many inches tall is the stack?',
  },
  {
    action: 'takes',
    group: 'swim lesson',
    measure: 'lasts',
    unit: 'hour',
    denominators: [3, 4],
    question: 'How many hours do the lessons last in all?',
  },
];

export function createEqualAmountsQuestion(random) {
  const { name } = pickChild(random);
  const {
    action,
    group,
    measure,
    unit,
    pluralUnit = `${unit}s`,
    suffix = '',
    denominators,
    question,
  } = random.pickInRotation(SITUATIONS);
  // A total above 1 keeps the plural unit correct, and at most 4 wholes keep the picture short.
  const product = random.drawUntil(
    () => drawProduct(random, { maxMultiplier: 6, denominators }),
    ({ pieceCount, denominator }) => pieceCount > denominator && pieceCount < 4 * denominator,
  );
  const {
    multiplier,
    numerator,
    denominator,
    pieceCount,
    pieceName,
    fractionText,
    expression,
    resultText,
  } = product;
  return createFractionQuestion({
    prompt: `${name} ${action} ${formatCount(multiplier, group)}. Each ${group} ${measure} ${fractionText} of ${addArticle(unit)}${suffix}. ${question}`,
    answer: resultText,
    unit: pluralUnit,
    distractors: listProductDistractors(product),
    clue: `Each ${group} is one group of ${formatPartCount(numerator, denominator)}. Count the ${pieceName} in all the groups.`,
    steps: [
      `The ${group}s are equal groups, so find ${expression}.`,
      explainPieceCount(product),
      `The total is ${resultText}, or ${formatMixedNumber(pieceCount, denominator)} ${pluralUnit}.`,
    ],
    explanationPicture: drawFractionBar({
      bars: [{ denominator, groupSizes: createRange(multiplier).map(() => numerator) }],
    }),
  });
}
