import { createNumericQuestion, pickChild } from '../../../authoring/index.js';
import { applySequenceProportionalScaling } from '../../../misconceptions/rules/factorsPatterns.js';
import { createArithmeticSequence, listAdjacentTermDistractors } from './sequences.js';

const GROWTH_SITUATIONS = [
  {
    period: 'Week',
    unit: 'dollars',
    formatStory: ({ child, start, step, position }) =>
      `In Week 1, ${child.name} has $${start} in a jar. Each week after that, ${child.subject} adds $${step}. How many dollars are in the jar in Week ${position}?`,
  },
  {
    period: 'Day',
    unit: 'pages',
    formatStory: ({ child, start, step, position }) =>
      `${child.name} reads ${start} pages on Day 1. Each day after that, ${child.subject} reads ${step} pages. How many pages has ${child.subject} read in all by the end of Day ${position}?`,
  },
  {
    period: 'Row',
    unit: 'seats',
    formatStory: ({ start, step, position }) =>
      `An outdoor theater has ${start} seats in Row 1. Each row has ${step} more seats than the row before it. How many seats are in Row ${position}?`,
  },
  {
    period: 'Week',
    unit: 'inches',
    formatStory: ({ start, step, position }) =>
      `A sunflower is ${start} inches tall in Week 1. It grows ${step} inches each week after that. How many inches tall is it in Week ${position}?`,
  },
  {
    period: 'Level',
    unit: 'coins',
    formatStory: ({ start, step, position }) =>
      `Level 1 of a game has ${start} coins. Each level has ${step} more coins than the level before it. How many coins are in Level ${position}?`,
  },
  {
    period: 'Day',
    unit: 'sit-ups',
    formatStory: ({ child, start, step, position }) =>
      `${child.name} does ${start} sit-ups on Day 1. Each day, ${child.subject} does ${step} more than the day before. How many sit-ups does ${child.subject} do on Day ${position}?`,
  },
];

export function createGrowingTotalQuestion(random) {
  const { period, unit, formatStory } = random.pickInRotation(GROWTH_SITUATIONS);
  const step = random.pickInRotation([3, 4, 5, 6]);
  const start = random.drawInteger(11, 20);
  const position = random.drawInteger(6, 10);
  const getTerm = createArithmeticSequence(start, step);
  const answer = getTerm(position);
  return createNumericQuestion({
    prompt: formatStory({ child: pickChild(random), start, step, position }),
    answer,
    unit,
    distractors: [
      ...listAdjacentTermDistractors(getTerm, position),
      applySequenceProportionalScaling(position, step),
    ],
    clue: `Make a table. Write ${start} next to ${period} 1. What goes next to ${period} 2?`,
    steps: [
      `From ${period} 1 to ${period} ${position}, the number goes up ${position - 1} times.`,
      `That adds ${position - 1} × ${step} = ${answer - start} ${unit}.`,
      `${start} + ${answer - start} = ${answer} ${unit}.`,
    ],
  });
}
