import { createNumericQuestion, pickChild } from '../../../authoring/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { applyPartCountRules } from '../shared/mixedArithmetic.js';
import { drawMixedNumber, explainPartCounting } from './conversions.js';

const SITUATIONS = [
  {
    denominator: 4,
    unit: 'scoops',
    formatStory: ({ name }, amount) =>
      `${name} needs ${amount} cups of flour. The scoop holds 1/4 cup. How many scoops does ${name} need?`,
  },
  {
    denominator: 8,
    unit: 'slices',
    formatStory: ({ name }, amount) =>
      `After ${name}’s party, ${amount} pizzas are left. Each slice is 1/8 of a pizza. How many slices are left?`,
  },
  {
    denominator: 3,
    unit: 'bows',
    formatStory: ({ name }, amount) =>
      `${name} has ${amount} yards of ribbon. One bow takes 1/3 yard. How many bows can ${name} make?`,
  },
  {
    denominator: 5,
    unit: 'laps',
    formatStory: ({ name }, amount) =>
      `${name} bikes ${amount} miles around a pond. Each lap is 1/5 mile. How many laps does ${name} ride?`,
  },
  {
    denominator: 6,
    unit: 'wedges',
    formatStory: ({ name }, amount) =>
      `${name}’s team eats ${amount} oranges. Each wedge is 1/6 of an orange. How many wedges does the team eat?`,
  },
];

export function createPartCountStoryQuestion(random) {
  const { denominator, unit, formatStory } = random.pickInRotation(SITUATIONS);
  const amount = drawMixedNumber(random, { denominators: [denominator], minWhole: 2, maxWhole: 4 });
  const { whole, improper } = amount;
  return createNumericQuestion({
    prompt: formatStory(pickChild(random), amount),
    answer: improper.numerator,
    unit,
    distractors: [
      ...applyPartCountRules(amount),
      applyIntermediateResultAsAnswer(whole * denominator),
    ],
    clue: `How many ${improper.partsName} are in 1 whole? Use that to count the ${improper.partsName} in ${whole} wholes.`,
    steps: [
      ...explainPartCounting(amount),
      `${amount} = ${improper}, which makes ${improper.numerator} ${unit}.`,
    ],
  });
}
