import {
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatList,
  sortBy,
} from '../../../authoring/index.js';
import { drawDotArrays } from '../../../figures/dotArray.js';
import { drawNumberGrid } from '../../../figures/numberGrid.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import {
  drawFactorArrays,
  formatFactorPairs,
  listFactors,
  listMultiples,
} from '../shared/factors.js';

// `nonFactor` looks plausible in the list of factors of `value`.
const FACTOR_LIST_CASES = [
  { value: 18, nonFactor: 4 },
  { value: 28, nonFactor: 8 },
  { value: 32, nonFactor: 6 },
  { value: 45, nonFactor: 7 },
];

export function createFactorPairQuestion(random) {
  const factor = random.pickInRotation([3, 4, 6]);
  const answer = random.drawInteger(12, 16);
  const product = factor * answer;
  return createNumericQuestion({
    prompt: `One factor pair of ${product} is ${factor} and another number. What is the other number?`,
    answer,
    distractors: [applyMissingFactorBySubtraction(product, factor)],
    clue: `${factor} times what number makes ${product}? Start with ${factor} × 10 and see what is left.`,
    steps: [
      `${factor} × 10 = ${factor * 10}, which leaves ${product - factor * 10}.`,
      `${factor} × ${answer - 10} = ${product - factor * 10}, and 10 + ${answer - 10} = ${answer}.`,
      `${factor} × ${answer} = ${product}, so the other factor is ${answer}.`,
    ],
    explanationPicture: drawDotArrays({
      arrays: [
        { rowCount: factor, columnCount: answer, caption: `${factor} × ${answer} = ${product}` },
      ],
    }),
  });
}

export function createFactorListQuestion(random) {
  const { value, nonFactor } = random.pickInRotation(FACTOR_LIST_CASES);
  const factors = listFactors(value);
  return createChoiceQuestion({
    prompt: `Which list shows **all** the factors of ${value}, and no other numbers?`,
    answer: factors.join(', '),
    distractors: [
      { response: factors.slice(1, -1).join(', '), misconceptionId: 'trivial-factors-omitted' },
      { response: listMultiples(value, 4).join(', '), misconceptionId: 'factor-multiple-swap' },
    ],
    wrongChoices: [sortBy([...factors, nonFactor], Number).join(', ')],
    clue: `Write the pairs that multiply to make ${value}. Go in order, so that you miss none.`,
    steps: [
      `The factor pairs are ${formatFactorPairs(value)}.`,
      `In order, the factors are ${factors.join(', ')}.`,
    ],
    explanationPicture: drawFactorArrays(value),
  });
}

export function createOnlyMultipleQuestion(random) {
  const base = random.pickInRotation([4, 6, 8, 9]);
  const [multiplier, ...otherMultipliers] = random.pickItems([3, 4, 5, 6, 7, 8, 9, 10], 7);
  const answer = base * multiplier;
  const factor = listFactors(base).at(-2);
  const nonMultiples = otherMultipliers.map(
    (other) => base * other + random.drawInteger(1, base - 1),
  );
  return createTapFigureQuestion({
    prompt: `Tap the only **multiple** of ${base}.`,
    figure: drawNumberGrid({
      values: random.shuffleItems([answer, factor, ...nonMultiples]),
      columnCount: 4,
      isTappable: true,
    }),
    answer,
    distractors: [{ response: factor, misconceptionId: 'factor-multiple-swap' }],
    clue: `Skip-count by ${base}. Stop when you say a number that is on a card.`,
    steps: [
      `Count by ${base}: ${listMultiples(base, multiplier).join(', ')}.`,
      `${multiplier} × ${base} = ${answer}, so ${answer} is a multiple of ${base}.`,
    ],
  });
}

export function createOnlyFactorQuestion(random) {
  const value = random.pickInRotation([27, 35, 40, 42]);
  const smallNumbers = [3, 4, 5, 6, 7, 8, 9];
  const answer = random.pickItem(smallNumbers.filter((candidate) => value % candidate === 0));
  const nonFactors = random.pickItems(
    smallNumbers.filter((candidate) => value % candidate > 0),
    3,
  );
  const multiple = value * 2;
  const cards = sortBy([answer, multiple, ...nonFactors], Number);
  return createNumericQuestion({
    prompt: `Only one card shows a **factor** of ${value}. Write that number.`,
    picture: drawNumberGrid({ values: cards, columnCount: cards.length }),
    answer,
    distractors: [{ response: multiple, misconceptionId: 'factor-multiple-swap' }],
    clue: `Which number divides ${value} with nothing left over?`,
    steps: [
      `${multiple} is too big to be a factor of ${value}. It is a multiple.`,
      `Dividing ${value} by ${formatList(sortBy(nonFactors, Number), 'or')} leaves some over.`,
      `${answer} × ${value / answer} = ${value}, so the factor is ${answer}.`,
    ],
  });
}
