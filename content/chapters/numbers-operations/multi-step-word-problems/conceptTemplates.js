import { createChoiceQuestion, formatProduct, pickChild } from '../../../authoring/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { drawSupplyStory, explainSupplyStory } from './supplyStories.js';

const PURCHASED_ITEMS = ['notebook', 'movie ticket', 'comic book'];

export function createStoryEquationQuestion(random) {
  const [operator, inverseOperator] = random.pickInRotation([
    ['+', '−'],
    ['−', '+'],
  ]);
  const story = drawSupplyStory(random, operator);
  const { items, groups, groupCount, groupSize, change } = story;
  const productText = formatProduct([groupCount, groupSize]);
  const answer = `n = (${productText}) ${operator} ${change}`;
  return createChoiceQuestion({
    prompt: `${story.text}\nThe letter n stands for the answer. Which equation fits the story?`,
    answer,
    distractors: [
      applyIntermediateResultAsAnswer(`n = ${productText}`),
      {
        response: `n = (${productText}) ${inverseOperator} ${change}`,
        misconceptionId: 'keyword-operation-inverted',
      },
    ],
    wrongChoices: [`n = (${groupCount} × ${change}) ${operator} ${groupSize}`],
    clue: `Start with the ${groupCount} ${groups}. After that, does the number of ${items} go up or down?`,
    steps: [...explainSupplyStory(story), `Both steps together make ${answer}.`],
  });
}

export function createHiddenStepQuestion(random) {
  const { name, subject } = pickChild(random);
  const item = random.pickInRotation(PURCHASED_ITEMS);
  const items = `${item}s`;
  const [count, laterCount] = random.pickItems([3, 4, 5], 2);
  const price = random.drawInteger(6, 9);
  const cost = count * price;
  const variants = [
    {
      story: `${name} buys ${count} ${items} for $${price} each and pays with a $50 bill. How much change does ${subject} get?`,
      hiddenQuestion: `What do ${count} ${items} cost together?`,
      reason:
        'To find the change, you must take the total cost from $50. The story does not give that total.',
    },
    {
      story: `${name} pays $${cost} for ${count} ${items}, all at the same price. How much would ${laterCount} ${items} cost?`,
      hiddenQuestion: `What is the price of just one ${item}?`,
      reason: `To find the cost of ${laterCount} ${items}, you need the price of one. The story does not give that price.`,
    },
  ];
  const { story, hiddenQuestion, reason } = random.pickInRotation(variants);
  return createChoiceQuestion({
    prompt: `${story}\nWhich hidden question must you work out first?`,
    answer: hiddenQuestion,
    wrongChoices: [
      ...variants.map((variant) => variant.hiddenQuestion),
      `How many ${items} does ${name} buy?`,
      `How many ${items} are still for sale?`,
    ],
    clue: `Look for a number that ${name} needs but that the story does not tell you.`,
    steps: [reason, `So first ask, “${hiddenQuestion}”`],
  });
}
