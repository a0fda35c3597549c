import { createNumericQuestion, pickChild } from '../../../authoring/index.js';
import { applyRemainderRoundingReversed } from '../../../misconceptions/rules/multiplicationDivision.js';
import { drawFactDivision, explainDivision, listDivisionDistractors } from './remainderWork.js';

const SITUATIONS = [
  {
    unit: 'cards',
    recipient: 'player',
    formatStory: (total, count) => `has ${total} cards to deal to ${count} players`,
  },
  {
    unit: 'carrots',
    recipient: 'pony',
    formatStory: (total, count) => `has ${total} carrots to feed ${count} ponies`,
  },
  {
    unit: 'daisies',
    recipient: 'vase',
    formatStory: (total, count) => `picks ${total} daisies for ${count} vases`,
  },
  {
    unit: 'marbles',
    recipient: 'friend',
    formatStory: (total, count) => `has ${total} marbles to give to ${count} friends`,
  },
  {
    unit: 'berries',
    recipient: 'pancake',
    formatStory: (total, count) => `has ${total} berries to put on ${count} pancakes`,
  },
  {
    unit: 'markers',
    recipient: 'table',
    formatStory: (total, count) => `has ${total} markers to hand out to ${count} tables`,
  },
];

export function createEqualShareQuestion(random) {
  const { unit, recipient, formatStory } = random.pickInRotation(SITUATIONS);
  const division = drawFactDivision(random);
  const { dividend, divisor, quotient, remainder } = division;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} ${formatStory(dividend, divisor)}. Each ${recipient} must get the same number. What is the greatest number of ${unit} each ${recipient} can get?`,
    answer: quotient,
    unit,
    distractors: [
      ...listDivisionDistractors(division, 'quotient'),
      applyRemainderRoundingReversed(dividend, divisor, quotient),
    ],
    clue: `Giving one to each ${recipient} uses ${divisor} ${unit}. How many times can you do that?`,
    steps: [
      ...explainDivision(division),
      `Each ${recipient} gets ${quotient} ${unit}, with ${remainder} left over.`,
    ],
  });
}
