import {
  addArticle,
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  formatCount,
  getUnitName,
  pickChild,
} from '../../../authoring/index.js';
import { applyRemainderRoundingReversed } from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { drawProductJumps } from '../shared/fractionProducts.js';
import {
  explainProduct,
  formatGroupAmount,
  getProductTotal,
  pickStoryProduct,
} from './productWork.js';

const ESTIMATE_SITUATIONS = [
  {
    action: 'runs',
    groups: 'laps around a park',
    link: 'Each lap is',
    unit: 'mile',
    total: 'distance',
    denominators: [5],
  },
  {
    action: 'picks',
    groups: 'baskets of berries',
    link: 'Each holds',
    unit: 'pound',
    total: 'weight',
    denominators: [4],
  },
  {
    action: 'makes',
    groups: 'bows',
    link: 'The ribbon for each is',
    unit: 'yard',
    total: 'length of ribbon',
    denominators: [6],
  },
  {
    action: 'watches',
    groups: 'nature shows',
    link: 'Each lasts',
    unit: 'hour',
    total: 'time',
    denominators: [3],
  },
  {
    action: 'stacks',
    groups: 'boxes',
    link: 'The height of each is',
    unit: 'foot',
    total: 'height',
    denominators: [8],
  },
];

const SHOPPING_SITUATIONS = [
  {
    group: 'pot of cocoa',
    groups: 'pots',
    material: 'milk',
    unit: 'quart',
    container: 'carton',
    denominators: [3],
    maxMultiplier: 7,
  },
  {
    group: 'pizza',
    groups: 'pizzas',
    material: 'cheese',
    unit: 'pound',
    container: 'bag',
    denominators: [8],
  },
  {
    group: 'bench',
    groups: 'benches',
    material: 'paint',
    unit: 'liter',
    container: 'can',
    denominators: [5],
    maxMultiplier: 4,
  },
  {
    group: 'pie',
    groups: 'pies',
    material: 'berries',
    unit: 'quart',
    container: 'basket',
    denominators: [4],
  },
  {
    group: 'vase',
    groups: 'vases',
    material: 'clay',
    unit: 'kilogram',
    container: 'block',
    denominators: [10],
  },
];

export function createBetweenWholesQuestion(random) {
  const { action, groups, link, unit, total, denominators } =
    random.pickInRotation(ESTIMATE_SITUATIONS);
  const product = pickStoryProduct(random, { denominators, maxMultiplier: 7 });
  const productTotal = getProductTotal(product);
  const { whole } = productTotal;
  const formatRange = (lowerBound) =>
    `Between ${lowerBound} and ${formatCount(lowerBound + 1, unit, getUnitName(productTotal, unit))}`;
  return createChoiceQuestion({
    prompt: `${pickChild(random).name} ${action} ${product.multiplier} ${groups}. ${link} ${formatGroupAmount(product, unit)}. Which describes the total ${total}?`,
    answer: formatRange(whole),
    distractors: [
      { response: formatRange(0), misconceptionId: 'both-terms-multiplied' },
      { response: formatRange(product.multiplier), misconceptionId: 'product-as-mixed-number' },
    ],
    wrongChoices: random.shuffleItems([whole - 1, whole + 1]).map(formatRange),
    clue: `Find the total number of ${product.pieceName}. How many of them make 1 whole ${unit}?`,
    steps: [...explainProduct(product, unit), `That is ${formatRange(whole).toLowerCase()}.`],
    explanationPicture: drawProductJumps(product),
  });
}

export function createWholeContainersQuestion(random) {
  const {
    group,
    groups,
    material,
    unit,
    container,
    denominators,
    maxMultiplier = 9,
  } = random.pickInRotation(SHOPPING_SITUATIONS);
  const child = pickChild(random);
  // One container per group must be too many, or the answer would need no multiplication.
  const product = random.drawUntil(
    () => pickStoryProduct(random, { denominators, maxMultiplier }),
    (candidate) => getProductTotal(candidate).value < candidate.multiplier - 1,
  );
  const { whole, fraction } = getProductTotal(product);
  const answer = whole + 1;
  return createNumericQuestion({
    prompt: `Each ${group} needs ${formatGroupAmount(product, unit)} of ${material}. The store sells only 1-${unit} ${container}s. What is the **least** number of ${container}s ${child.name} can buy to have enough for ${product.multiplier} ${groups}?`,
    answer,
    unit: `${container}s`,
    distractors: [
      applyRemainderRoundingReversed(product.pieceCount, product.denominator, answer),
      applyIntermediateResultAsAnswer(product.pieceCount),
    ],
    clue: `Find the total ${unit}s of ${material}. Which two whole numbers is that between?`,
    steps: [
      ...explainProduct(product, unit),
      `With ${formatCount(whole, container)}, ${child.name} would be ${fraction} of ${addArticle(unit)} short.`,
      `${capitalizeText(child.subject)} must buy ${formatCount(answer, container)}.`,
    ],
  });
}
