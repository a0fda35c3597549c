import {
  createChoiceQuestion,
  createTapFigureQuestion,
  getOptionLetter,
} from '../../../authoring/index.js';
import { drawDotArrayPanels } from '../../../figures/dotArray.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';

// The sides of the distractor array add up to the product. At most 8 columns keep its dots countable.
const ARRAY_SIZES = [
  { rowCount: 4, columnCount: 3 },
  { rowCount: 2, columnCount: 5 },
  { rowCount: 3, columnCount: 3 },
];

export function createFactorArrayQuestion(random) {
  const answerArray = random.pickInRotation(ARRAY_SIZES);
  const { rowCount, columnCount } = answerArray;
  const product = rowCount * columnCount;
  const subtraction = applyMissingFactorBySubtraction(product, rowCount);
  const subtractionArray = { rowCount, columnCount: subtraction.response };
  const arrays = random.shuffleItems([
    answerArray,
    subtractionArray,
    { rowCount, columnCount: columnCount + 1 },
    { rowCount: rowCount + 1, columnCount: columnCount - 1 },
  ]);
  const answer = getOptionLetter(arrays, answerArray);
  return createTapFigureQuestion({
    prompt: `Tap the array that shows a factor pair of **${product}**.`,
    figure: drawDotArrayPanels({ arrays }),
    answer,
    distractors: [{ ...subtraction, response: getOptionLetter(arrays, subtractionArray) }],
    clue: `For each array, multiply the rows by the dots in a row. You need exactly ${product}.`,
    steps: [
      `The two numbers in a factor pair of ${product} multiply to make ${product}.`,
      `Array ${answer} has ${rowCount} rows of ${columnCount}, and ${rowCount} × ${columnCount} = ${product}.`,
    ],
  });
}

export function createFactorSentenceQuestion(random) {
  const factor = random.pickInRotation([6, 7, 8, 9]);
  const cofactor = random.drawUntil(
    () => random.drawInteger(3, 9),
    (candidate) => candidate !== factor,
  );
  const product = factor * cofactor;
  const nonMultiple = product + random.pickItem([-2, 2, 3]);
  const [term, otherTerm] = random.pickInRotation([
    ['factor', 'multiple'],
    ['multiple', 'factor'],
  ]);
  const formatSentence = (relation, greaterNumber) =>
    term === 'factor'
      ? `${factor} is a ${relation} of ${greaterNumber}.`
      : `${greaterNumber} is a ${relation} of ${factor}.`;
  return createChoiceQuestion({
    prompt: `Which sentence about ${factor} is true?`,
    answer: formatSentence(term, product),
    distractors: [
      { response: formatSentence(otherTerm, product), misconceptionId: 'factor-multiple-swap' },
    ],
    wrongChoices: [formatSentence(term, nonMultiple), formatSentence(otherTerm, nonMultiple)],
    clue: `Find the number that is in the ${factor} times table, and write its fact. Which numbers in that fact are factors?`,
    steps: [
      `Counting by ${factor} skips ${nonMultiple}, but ${cofactor} × ${factor} = ${product}.`,
      'The numbers you multiply are factors. The result is a multiple.',
      `So ${formatSentence(term, product)}`,
    ],
  });
}
