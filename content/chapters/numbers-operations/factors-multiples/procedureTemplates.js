import {
  BLANK,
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

// Each `wrongList` has one extra number or lacks a factor pair, so length does not reveal the answer.
const FACTOR_LIST_CASES = [
  { value: 18, wrongList: [1, 2, 3, 4, 6, 9, 18] },
  { value: 28, wrongList: [1, 2, 14, 28] },
  { value: 32, wrongList: [1, 2, 4, 6, 8, 16, 32] },
  { value: 36, wrongList: [1, 2, 3, 4, 9, 12, 18, 36] },
];

export function createFactorPairQuestion(random) {
  const factor = random.pickInRotation([3, 4, 6]);
  const answer = random.drawInteger(12, 16);
  const product = factor * answer;
  return createNumericQuestion({
    prompt: `What number completes this factor pair of ${product}?\n${factor} and ${BLANK}`,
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
  const { value, wrongList } = random.pickInRotation(FACTOR_LIST_CASES);
  const factors = listFactors(value);
  return createChoiceQuestion({
    prompt: `Which list shows **all** the factors of ${value}, and no other numbers?`,
    answer: factors.join(', '),
    distractors: [
      { response: factors.slice(1, -1).join(', '), misconceptionId: 'trivial-factors-omitted' },
      { response: listMultiples(value, 4).join(', '), misconceptionId: 'factor-multiple-swap' },
    ],
    wrongChoices: [wrongList.join(', ')],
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
  // A remainder of 2 on half of the cards keeps the answer from being the only even number.
  const nonMultiples = otherMultipliers.map(
    (other, index) => base * other + (index % 2 === 0 ? 2 : random.drawInteger(1, base - 1)),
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
