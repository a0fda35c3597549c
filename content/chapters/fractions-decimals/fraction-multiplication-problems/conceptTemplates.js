import {
  createChoiceQuestion,
  createFractionQuestion,
  createTapFigureQuestion,
  mapResponse,
  pickChild,
  shuffleOptions,
} from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import {
  applyBothTermsMultiplied,
  applyProductAsMixedNumber,
  applyWholeAsNumeratorUnits,
} from '../../../misconceptions/rules/fractions.js';
import { createProduct, explainPieceCount } from '../shared/fractionProducts.js';
import {
  createGroupSegments,
  drawGroupTape,
  explainProduct,
  formatGroupAmount,
  getProductFields,
  pickStoryProduct,
} from './productWork.js';

const DAILY_SITUATIONS = [
  { action: 'walks', unit: 'mile', ending: 'each day', denominators: [8, 10], maxMultiplier: 7 },
  {
    action: 'feeds a cat',
    unit: 'cup',
    ending: 'of food each day',
    denominators: [3],
    maxMultiplier: 8,
  },
  {
    action: 'plays the violin',
    unit: 'hour',
    ending: 'each day',
    denominators: [4],
    maxMultiplier: 9,
  },
  {
    action: 'gives a plant',
    unit: 'liter',
    ending: 'of water each day',
    denominators: [5],
    maxMultiplier: 7,
  },
];

const TAPE_SITUATIONS = [
  {
    action: 'cuts',
    groups: 'ribbons',
    link: 'Each is',
    unit: 'meter',
    product: createProduct(4, { numerator: 2, denominator: 3 }),
  },
  {
    action: 'fills',
    groups: 'jars',
    link: 'Each holds',
    unit: 'liter',
    product: createProduct(3, { numerator: 4, denominator: 5 }),
  },
  {
    action: 'bikes',
    groups: 'laps',
    link: 'Each is',
    unit: 'mile',
    product: createProduct(4, { numerator: 5, denominator: 6 }),
  },
  {
    action: 'buys',
    groups: 'bags of nuts',
    link: 'Each weighs',
    unit: 'pound',
    product: createProduct(2, { numerator: 3, denominator: 4 }),
  },
];

const DIAGRAM_SITUATIONS = [
  {
    subject: 'boards laid end to end',
    question: 'What is their total length in yards?',
    unit: 'yard',
    denominators: [3],
  },
  {
    subject: 'equal parts of a relay race',
    question: 'How many miles long is the whole race?',
    unit: 'mile',
    denominators: [8],
  },
  {
    subject: 'a row of beads',
    question: 'How many centimeters long is the row?',
    unit: 'centimeter',
    denominators: [10],
  },
  {
    subject: 'the cars of a toy train',
    question: 'How many feet long is the train?',
    unit: 'foot',
    denominators: [12],
  },
  {
    subject: 'chairs pushed together in a line',
    question: 'How many meters long is the line?',
    unit: 'meter',
    denominators: [5],
  },
];

export function createStoryExpressionQuestion(random) {
  const { action, unit, ending, ...limits } = random.pickInRotation(DAILY_SITUATIONS);
  const product = pickStoryProduct(random, limits);
  const { multiplier, numerator, denominator, fractionText, expression, resultText } = product;
  const answer = `${expression} = ${resultText}`;
  const formatEquation = (leftSide, distractor) =>
    mapResponse(distractor, (response) => `${leftSide} = ${response}`);
  return createChoiceQuestion({
    prompt: `${pickChild(random).name} ${action} ${formatGroupAmount(product, unit)} ${ending} for ${multiplier} days. Which equation shows the total number of ${unit}s?`,
    answer,
    distractors: [
      formatEquation(expression, applyBothTermsMultiplied(multiplier, product)),
      formatEquation(
        `${multiplier} + ${fractionText}`,
        applyProductAsMixedNumber(multiplier, product),
      ),
      formatEquation(
        `${multiplier} + ${fractionText}`,
        applyWholeAsNumeratorUnits({ whole: multiplier, numerator, denominator }),
      ),
    ],
    clue: `What amount repeats each day? Think about how many ${product.pieceName} there are after two days.`,
    steps: [
      `Each day is one group of ${fractionText}, and there are ${multiplier} days.`,
      explainPieceCount(product),
      `The equation is ${answer}.`,
    ],
  });
}

export function createStoryTapeQuestion(random) {
  const { action, groups, link, unit, product } = random.pickInRotation(TAPE_SITUATIONS);
  const { multiplier, numerator, denominator, fractionText } = product;
  const segments = createGroupSegments(product);
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: segments,
    distractors: [
      {
        response: [...createEqualSegments(multiplier, { label: 1 }), segments[0]],
        misconceptionId: 'product-as-mixed-number',
      },
    ],
    wrongOptions: [numerator, denominator].map((count) => createEqualSegments(count, segments[0])),
  });
  return createTapFigureQuestion({
    prompt: `${pickChild(random).name} ${action} ${multiplier} ${groups}. ${link} ${formatGroupAmount(product, unit)}. Tap the tape that shows the total number of ${unit}s.`,
    figure: drawTapeDiagram({
      tapes: options.map((option) => ({ segments: option })),
      tapTarget: 'tape',
    }),
    answer,
    distractors,
    clue: `Each part of the tape stands for one of the ${groups}. How many parts do you need, and what goes in each?`,
    steps: [
      `There are ${multiplier} ${groups}, so the tape needs ${multiplier} equal parts.`,
      `Every part must be ${fractionText}. Tape ${answer} shows ${product.expression}.`,
    ],
  });
}

export function createDiagramTotalQuestion(random) {
  const { subject, question, unit, denominators } = random.pickInRotation(DIAGRAM_SITUATIONS);
  const product = pickStoryProduct(random, { denominators, maxMultiplier: 7 });
  const fields = getProductFields(product, unit);
  return createFractionQuestion({
    ...fields,
    prompt: `The diagram shows ${subject}. Each one is ${formatGroupAmount(product, unit)}. ${question}`,
    picture: drawGroupTape(product, `? ${fields.unit}`),
    clue: `Count the equal parts. How many ${product.pieceName} are in each part?`,
    steps: [`The diagram has ${product.multiplier} equal parts.`, ...explainProduct(product, unit)],
  });
}
