import {
  areItemsDistinct,
  BLANK,
  createChoiceQuestion,
  createNumericQuestion,
  createRange,
  drawDistinctDigitNumber,
  formatNumber,
  formatNumberWords,
  formatSum,
  formatText,
  getExpandedAddends,
  joinDigits,
  mapResponse,
  NONZERO_DIGITS,
  replaceDigit,
  sortBy,
} from '../../../authoring/index.js';
import { drawNumberGrid } from '../../../figures/numberGrid.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import { applyZeroPlaceholderOmitted } from '../../../misconceptions/rules/placeValue.js';
import {
  drawClosePair,
  drawUnequalLengthPair,
  explainComparison,
  formatFalseInequality,
  formatTrueInequality,
  REVERSED_SYMBOLS,
  SYMBOL_WORDS,
} from './numberPairs.js';

// `placeValues` locate one digit in P and in Q. A wrong choice has it at `misreadPlaceValue` in Q.
const MIXED_FORM_CASES = [
  { symbol: '<', placeValues: [10, 100], misreadSymbol: '=', misreadPlaceValue: 10 },
  { symbol: '>', placeValues: [100, 10], misreadSymbol: '=', misreadPlaceValue: 100 },
  { symbol: '=', placeValues: [100, 100], misreadSymbol: '>', misreadPlaceValue: 10 },
];

export function createTrueStatementQuestion(random) {
  const symbol = random.pickInRotation(['<', '>']);
  const drawEqualLengthPair = () =>
    drawClosePair(random, { digitCount: 5, placeValue: random.pickItem([100, 1000]) });
  const pair = random.pickItem([drawEqualLengthPair(), drawUnequalLengthPair(random, 6)]);
  const answer = formatTrueInequality(pair, symbol);
  const valueWithZero = replaceDigit(drawDistinctDigitNumber(random, 5), 1000, 0);
  const zeroOmitted = applyZeroPlaceholderOmitted(valueWithZero);
  return createChoiceQuestion({
    prompt: 'Which comparison is true?',
    answer,
    distractors: [
      {
        response: formatFalseInequality(drawEqualLengthPair(), random.pickItem(['<', '>'])),
        misconceptionId: 'comparison-symbol-reversed',
      },
      {
        response: formatFalseInequality(drawUnequalLengthPair(random, 5), symbol),
        misconceptionId: 'leading-digit-comparison',
      },
      mapResponse(zeroOmitted, (response) => formatText`${valueWithZero} = ${response}`),
    ],
    clue: 'In each pair, count the digits and find the greater number. Does the open side of the symbol face it?',
    steps: [
      explainComparison(pair),
      formatText`The open side of the symbol must face ${pair.greater}.`,
      `So ${answer} is true.`,
    ],
  });
}

/** Draws three five-digit numbers, in ascending order, that differ only in digit order. */
function drawRearrangedValues(random) {
  const firstDigit = random.drawInteger(3, 6);
  const otherDigits = random.pickItems([0, ...NONZERO_DIGITS], 4);
  const values = random.drawUntil(
    () => createRange(3).map(() => joinDigits([firstDigit, ...random.shuffleItems(otherDigits)])),
    areItemsDistinct,
  );
  return sortBy(values, Number);
}

export function createNumberCardQuestion(random) {
  const symbol = random.pickInRotation(['<', '>']);
  const [lesser, target, greater] = drawRearrangedValues(random);
  const [answer, reversedCard] = symbol === '<' ? [lesser, greater] : [greater, lesser];
  // This card fits the inequality by its first digit, but not by its length.
  const misleadingCard =
    symbol === '<' ? random.drawInteger(100_000, 299_999) : random.drawInteger(7000, 9999);
  const cards = random.shuffleItems([answer, reversedCard, misleadingCard, target]);
  return createNumericQuestion({
    prompt: formatText`Which card makes this true? Write its number.\n${BLANK} ${symbol} ${target}`,
    picture: drawNumberGrid({ values: cards, columnCount: 2 }),
    answer,
    distractors: [
      { response: reversedCard, misconceptionId: 'comparison-symbol-reversed' },
      { response: misleadingCard, misconceptionId: 'leading-digit-comparison' },
    ],
    clue: formatText`Do you need a number that is greater or less than ${target}? Count the digits on each card first.`,
    steps: [
      formatText`The card must be ${SYMBOL_WORDS[symbol]} than ${target}.`,
      explainComparison({ lesser: Math.min(answer, target), greater: Math.max(answer, target) }),
      formatText`So ${answer} ${symbol} ${target}. The card is ${answer}.`,
    ],
  });
}

export function createOrderedChainQuestion(random) {
  const symbol = random.pickInRotation(['<', '>']);
  const closePair = random.drawUntil(
    () => drawClosePair(random, { digitCount: 5, placeValue: random.pickItem([100, 1000]) }),
    ({ greater }) => greater < 50_000,
  );
  const least = random.drawInteger(7000, 9999);
  const greatest = random.drawInteger(50_000, 69_999);
  const values = [least, closePair.lesser, closePair.greater, greatest];
  const formatChain = (ascendingValues) =>
    (symbol === '<' ? ascendingValues : ascendingValues.toReversed())
      .map(formatNumber)
      .join(` ${symbol} `);
  return createChoiceQuestion({
    prompt: 'Which list is in order, with every symbol correct?',
    answer: formatChain(values),
    distractors: [
      { response: formatChain(values.toReversed()), misconceptionId: 'comparison-symbol-reversed' },
      {
        response: formatChain(sortBy(values, String)),
        misconceptionId: 'leading-digit-comparison',
      },
    ],
    wrongChoices: [formatChain([least, closePair.greater, closePair.lesser, greatest])],
    clue: formatText`Should the list start with the least number or the greatest? Then decide where ${least} goes.`,
    steps: [
      formatText`${least} has no ten thousands, so it is least. ${greatest} has the most ten thousands, so it is greatest.`,
      explainComparison(closePair),
      `Each number must be ${SYMBOL_WORDS[symbol]} than the next: ${formatChain(values)}.`,
    ],
  });
}

export function createMixedFormsQuestion(random) {
  const { symbol, placeValues, misreadSymbol, misreadPlaceValue } =
    random.pickInRotation(MIXED_FORM_CASES);
  const [firstDigit, movedDigit, onesDigit] = random.pickItems(NONZERO_DIGITS.slice(1), 3);
  const getValue = (placeValue) => firstDigit * 10_000 + movedDigit * placeValue + onesDigit;
  const [first, second] = placeValues.map(getValue);
  const [lesser, greater] = sortBy([first, second], Number);
  const isEqual = first === second;
  const zerosOmitted = applyZeroPlaceholderOmitted(second);
  const formatChoice = (relation, secondValue) =>
    formatText`P is ${first} and Q is ${secondValue}, so P ${relation} Q.`;
  return createChoiceQuestion({
    prompt: [
      `**P** is ${formatSum(getExpandedAddends(first))}.`,
      `**Q** is ${formatNumberWords(second)}.`,
      'Which sentence writes and compares them correctly?',
    ].join('\n'),
    answer: formatChoice(symbol, second),
    distractors: [
      !isEqual && {
        response: formatChoice(REVERSED_SYMBOLS[symbol], second),
        misconceptionId: 'comparison-symbol-reversed',
      },
      mapResponse(zerosOmitted, (response) => formatChoice('>', response)),
    ],
    wrongChoices: [
      formatChoice(misreadSymbol, getValue(misreadPlaceValue)),
      formatChoice('<', getValue(1000)),
    ],
    clue: `Write both numbers with digits. What is the ${movedDigit} worth in each one?`,
    steps: [
      'Write both numbers with digits, using 0 for each empty place.',
      isEqual ? 'The digits match in every place.' : explainComparison({ lesser, greater }),
      formatChoice(symbol, second),
    ],
    explanationPicture: drawPlaceValueChart({
      values: [first, second],
      highlights: isEqual ? [] : [{ placeValue: 100 }],
    }),
  });
}
