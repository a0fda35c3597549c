import {
  BLANK,
  createChoiceQuestion,
  createNumericQuestion,
  drawDistinctDigitNumber,
  formatNumber,
  formatText,
  formatYesNo,
  joinDigits,
  NONZERO_DIGITS,
  pickChild,
  replaceDigit,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import {
  drawUnequalLengthPair,
  explainComparison,
  formatFalseInequality,
  formatTrueInequality,
  REVERSED_SYMBOLS,
  SYMBOL_WORDS,
} from './numberPairs.js';

// With the symbol read backwards, every digit beyond the answer fits, up to `reversedDigit`.
const DIGIT_GOALS = [
  { symbol: '<', superlative: 'greatest', stepAfterFailure: -1, reversedDigit: 9 },
  { symbol: '>', superlative: 'least', stepAfterFailure: 1, reversedDigit: 0 },
];

export function createMissingDigitQuestion(random) {
  const { symbol, superlative, stepAfterFailure, reversedDigit } =
    random.pickInRotation(DIGIT_GOALS);
  const doesTieFit = random.pickInRotation([true, true, false, false]);
  const firstDigit = random.pickItem(NONZERO_DIGITS);
  const tiedDigit = random.drawInteger(2, 7);
  const drawValue = () => joinDigits([firstDigit, tiedDigit, drawDistinctDigitNumber(random, 3)]);
  const [tiedValue, target] = random.drawUntil(
    () => [drawValue(), drawValue()],
    ([left, right]) =>
      left !== right && (symbol === '<' ? left < right : left > right) === doesTieFit,
  );
  const answer = doesTieFit ? tiedDigit : tiedDigit + stepAfterFailure;
  return createNumericQuestion({
    prompt: formatText`One digit is hidden. What is the **${superlative}** digit that makes this true?\n${firstDigit}${BLANK},${tiedValue % 1000} ${symbol} ${target}`,
    answer,
    distractors: [{ response: reversedDigit, misconceptionId: 'comparison-symbol-reversed' }],
    clue: formatText`Try the digit that makes the thousands tie. Is your number ${SYMBOL_WORDS[symbol]} than ${target}?`,
    steps: [
      formatText`The number must be ${SYMBOL_WORDS[symbol]} than ${target}, so the digit cannot be ${SYMBOL_WORDS[REVERSED_SYMBOLS[symbol]]} than ${tiedDigit}.`,
      !doesTieFit &&
        formatText`${tiedDigit} does not work, because ${tiedValue} ${REVERSED_SYMBOLS[symbol]} ${target}.`,
      formatText`${answer} works, because ${replaceDigit(tiedValue, 1000, answer)} ${symbol} ${target}.`,
      `The ${superlative} digit that works is ${answer}.`,
    ],
  });
}

export function createFirstDigitClaimQuestion(random) {
  const child = pickChild(random);
  const isClaimTrue = random.pickInRotation([false, false, true, true]);
  const digitCount = random.pickInRotation([5, 6]);
  const { lesser, greater } = drawUnequalLengthPair(random, digitCount);
  const [lesserPlace, greaterPlace] = [lesser, greater].map((value) => splitIntoPlaces(value)[0]);
  const [lesserAmount, greaterAmount] = [lesserPlace, greaterPlace].map(({ digit, placeValue }) =>
    formatNumber(digit * placeValue),
  );
  const [verdict, wrongVerdict] = [isClaimTrue, !isClaimTrue].map(formatYesNo);
  const formatClaim = isClaimTrue ? formatTrueInequality : formatFalseInequality;
  const symbol = random.pickItem(['<', '>']);
  const valueReason = `because ${greaterAmount} is more than ${lesserAmount}.`;
  const digitReason = `because ${lesserPlace.digit} is more than ${greaterPlace.digit}.`;
  const answer = `${verdict}, ${valueReason}`;
  return createChoiceQuestion({
    prompt: `${child.name} writes “${formatClaim({ lesser, greater }, symbol)}.” Is ${child.subject} right?`,
    answer,
    distractors: [
      { response: `${wrongVerdict}, ${digitReason}`, misconceptionId: 'leading-digit-comparison' },
      {
        response: `${wrongVerdict}, ${valueReason}`,
        misconceptionId: 'comparison-symbol-reversed',
      },
    ],
    wrongChoices: [`${verdict}, ${digitReason}`],
    clue: `What is the first digit of each number worth? Check the places of the ${lesserPlace.digit} and the ${greaterPlace.digit}.`,
    steps: [
      explainComparison({ lesser, greater }),
      `The open side faces the greater number: ${formatTrueInequality({ lesser, greater }, symbol)}.`,
      `Is ${child.name} right? ${answer}`,
    ],
  });
}
