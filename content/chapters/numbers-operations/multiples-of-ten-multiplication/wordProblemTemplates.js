import {
  createNumericQuestion,
  formatProductEquation,
  formatText,
} from '../../../authoring/index.js';
import { drawFact, explainUnitProduct, listProductDistractors, scaleFact } from './unitProducts.js';

const SITUATIONS = [
  {
    unit: 'sheets',
    placeValues: [1, 100],
    formatStory: (count, size) =>
      `The school office orders ${count} packs of paper. Each pack has ${size} sheets. How many sheets is that?`,
  },
  {
    unit: 'pieces',
    placeValues: [1, 100],
    formatStory: (count, size) =>
      `A puzzle club finishes ${count} puzzles. Each puzzle has ${size} pieces. How many pieces are there in all?`,
  },
  {
    unit: 'stickers',
    placeValues: [1, 10],
    formatStory: (count, size) =>
      `One sheet holds ${size} stickers. A teacher buys ${count} sheets. How many stickers does he buy?`,
  },
  {
    unit: 'oranges',
    placeValues: [10, 10],
    formatStory: (count, size) =>
      `A truck carries ${count} crates with ${size} oranges in each crate. How many oranges does it carry?`,
  },
  {
    unit: 'fish',
    placeValues: [1, 1000],
    formatStory: (count, size) =>
      formatText`A fish farm has ${count} ponds. Each pond holds ${size} baby fish. How many baby fish are there?`,
  },
  {
    unit: 'minutes',
    placeValues: [10, 10],
    formatStory: (count, size) =>
      `A swimmer practices for ${size} minutes each day. How many minutes does she practice in ${count} days?`,
  },
];

export function createEqualPacksQuestion(random) {
  const { unit, placeValues, formatStory } = random.pickInRotation(SITUATIONS);
  const unitProduct = scaleFact(drawFact(random), placeValues);
  const [groupCount, groupSize] = unitProduct.factors;
  return createNumericQuestion({
    prompt: formatStory(groupCount, groupSize),
    answer: unitProduct.product,
    unit,
    distractors: listProductDistractors(unitProduct),
    clue: formatText`There are ${groupCount} equal groups of ${groupSize}. Which basic fact can help you?`,
    steps: [
      'The groups are equal, so multiply.',
      ...explainUnitProduct(unitProduct),
      `${formatProductEquation(unitProduct.factors)} ${unit}.`,
    ],
  });
}
