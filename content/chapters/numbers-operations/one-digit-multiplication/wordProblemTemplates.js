import {
  createNumericQuestion,
  formatProductEquation,
  formatText,
  multiplyFactors,
} from '../../../authoring/index.js';
import { drawMultiplicationWork } from '../../../figures/columnArithmetic/index.js';
import {
  drawFactors,
  explainMultiplication,
  listProductDistractors,
} from './multiplicationWork.js';

const SITUATIONS = [
  {
    unit: 'miles',
    minSize: 1100,
    maxSize: 2800,
    formatStory: (size, count) =>
      formatText`A pilot flies the same route ${count} times. Each flight is ${size} miles. How many miles does she fly?`,
  },
  {
    unit: 'riders',
    minSize: 210,
    maxSize: 490,
    formatStory: (size, count) =>
      `A ferry holds ${size} riders. It is full on all ${count} of its trips today. How many riders does it carry today?`,
  },
  {
    unit: 'meters',
    minSize: 1200,
    maxSize: 1900,
    formatStory: (size, count) =>
      formatText`One lap of a bike trail is ${size} meters. How many meters are in ${count} laps?`,
  },
  {
    unit: 'pounds',
    minSize: 150,
    maxSize: 295,
    formatStory: (size, count) =>
      `An elephant eats ${size} pounds of food each day. How many pounds does it eat in ${count} days?`,
  },
  {
    unit: 'lights',
    minSize: 24,
    maxSize: 98,
    formatStory: (size, count) =>
      `A class hangs ${count} strings of lights for a party. Each string has ${size} lights. How many lights are there?`,
  },
  {
    unit: 'bricks',
    minSize: 320,
    maxSize: 890,
    formatStory: (size, count) =>
      `A castle kit has ${size} toy bricks. A club buys ${count} kits. How many bricks does the club get?`,
  },
];

export function createEqualGroupsQuestion(random) {
  const { unit, minSize, maxSize, formatStory } = random.pickInRotation(SITUATIONS);
  const factors = drawFactors(random, () => random.drawInteger(minSize, maxSize));
  const [groupSize, groupCount] = factors;
  return createNumericQuestion({
    prompt: formatStory(groupSize, groupCount),
    answer: multiplyFactors(factors),
    unit,
    distractors: listProductDistractors(factors),
    clue: formatText`Think of ${groupCount} groups of ${groupSize} ${unit}. Work on one place at a time.`,
    steps: [
      formatText`There are ${groupCount} equal groups of ${groupSize}, so multiply.`,
      ...explainMultiplication(factors),
      `${formatProductEquation([groupCount, groupSize])} ${unit}.`,
    ],
    explanationPicture: drawMultiplicationWork(factors),
  });
}
