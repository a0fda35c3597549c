import {
  capitalizeText,
  convertToMixedNumber,
  createFraction,
  createFractionQuestion,
  formatFractionAmount,
  getUnitName,
  pickChild,
  subtractFractions,
} from '../../../authoring/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { createProduct } from '../shared/fractionProducts.js';
import {
  drawTimesAsLongTapes,
  explainProduct,
  formatGroupAmount,
  getProductFields,
  getProductTotal,
  pickStoryProduct,
} from './productWork.js';

const RECIPES = [
  { dish: 'muffins', ingredient: 'milk', unit: 'cup', denominators: [3], maxMultiplier: 8 },
  { dish: 'granola', ingredient: 'oats', unit: 'pound', denominators: [8], maxMultiplier: 6 },
  { dish: 'pancakes', ingredient: 'salt', unit: 'teaspoon', denominators: [4], maxMultiplier: 7 },
  { dish: 'fruit punch', ingredient: 'juice', unit: 'liter', denominators: [10], maxMultiplier: 8 },
  { dish: 'slime', ingredient: 'glue', unit: 'cup', denominators: [8], maxMultiplier: 9 },
  { dish: 'bubble mix', ingredient: 'water', unit: 'liter', denominators: [5], maxMultiplier: 8 },
];

// Each `shorter` noun takes "s" in the plural.
const LENGTH_COMPARISONS = [
  {
    shorter: 'ribbon',
    longer: 'streamer',
    unit: 'yard',
    product: createProduct(5, { numerator: 7, denominator: 8 }),
  },
  {
    shorter: 'bridge',
    longer: 'tunnel',
    unit: 'mile',
    product: createProduct(6, { numerator: 3, denominator: 10 }),
  },
  {
    shorter: 'ladybug',
    longer: 'caterpillar',
    unit: 'centimeter',
    product: createProduct(8, { numerator: 3, denominator: 5 }),
  },
  {
    shorter: 'lizard',
    longer: 'snake',
    unit: 'foot',
    product: createProduct(4, { numerator: 5, denominator: 6 }),
  },
  {
    shorter: 'skateboard',
    longer: 'canoe',
    unit: 'yard',
    product: createProduct(8, { numerator: 2, denominator: 3 }),
  },
  {
    shorter: 'stingray',
    longer: 'shark',
    unit: 'meter',
    product: createProduct(7, { numerator: 3, denominator: 4 }),
  },
];

const SUPPLY_SITUATIONS = [
  { material: 'ribbon', uses: 'gifts', unit: 'yard', denominators: [8] },
  { material: 'yogurt', uses: 'smoothies', unit: 'cup', denominators: [4] },
  { material: 'clay', uses: 'bowls', unit: 'pound', denominators: [6] },
  { material: 'water', uses: 'plants', unit: 'liter', denominators: [5] },
  { material: 'rice', uses: 'burritos', unit: 'cup', denominators: [3] },
];

export function createScaledRecipeQuestion(random) {
  const { dish, ingredient, unit, ...limits } = random.pickInRotation(RECIPES);
  const product = pickStoryProduct(random, limits);
  return createFractionQuestion({
    ...getProductFields(product, unit),
    prompt: `One batch of ${dish} takes ${formatGroupAmount(product, unit)} of ${ingredient}. How many ${unit}s of ${ingredient} does ${pickChild(random).name} need for ${product.multiplier} batches?`,
    clue: `Each batch is one group. Skip-count the ${product.pieceName}, one batch at a time.`,
    steps: ['Every batch takes the same amount, so multiply.', ...explainProduct(product, unit)],
  });
}

export function createTimesAsLongQuestion(random) {
  const { shorter, longer, unit, product } = random.pickInRotation(LENGTH_COMPARISONS);
  return createFractionQuestion({
    ...getProductFields(product, unit),
    prompt: `A ${shorter} is ${formatGroupAmount(product, unit)} long. A ${longer} is ${product.multiplier} times as long. How many ${getUnitName(getProductTotal(product), unit)} long is the ${longer}?`,
    clue: `Draw one box for the ${shorter}. How many boxes like it show the ${longer}?`,
    steps: [
      `The ${longer} is as long as ${product.multiplier} ${shorter}s in a row.`,
      ...explainProduct(product, unit),
    ],
    explanationPicture: drawTimesAsLongTapes(product, {
      names: [shorter, longer].map(capitalizeText),
      totalLabel: formatFractionAmount(getProductTotal(product), unit),
    }),
  });
}

export function createSupplyLeftQuestion(random) {
  const { material, uses, unit, denominators } = random.pickInRotation(SUPPLY_SITUATIONS);
  const child = pickChild(random);
  const product = pickStoryProduct(random, { denominators, maxMultiplier: 6 });
  const used = getProductTotal(product);
  // More than 1 whole is left, which keeps the plural unit correct.
  const supply = used.whole + random.drawInteger(2, 3);
  const supplyParts = createFraction(supply * product.denominator, product.denominator);
  const remainder = subtractFractions(supplyParts, used.improper);
  return createFractionQuestion({
    prompt: `${child.name} has ${supply} ${unit}s of ${material}. ${capitalizeText(child.subject)} uses ${formatGroupAmount(product, unit)} for each of ${product.multiplier} ${uses}. How many ${unit}s are **left**?`,
    answer: String(remainder),
    unit: `${unit}s`,
    distractors: [applyIntermediateResultAsAnswer(product.resultText)],
    clue: `First find how much ${material} all ${product.multiplier} ${uses} take.`,
    steps: [
      `The ${uses} take ${product.expression} = ${formatFractionAmount(used.improper, unit)}.`,
      `Write the starting amount in ${product.pieceName}: ${supply} = ${supplyParts}.`,
      `That leaves ${supplyParts} − ${used.improper} = ${remainder}, or ${formatFractionAmount(convertToMixedNumber(remainder), unit)}.`,
    ],
  });
}
