import {
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  drawDistinctDigitNumber,
  drawNumberWithDigit,
  formatList,
  formatPlaceCount,
  formatText,
  getDigit,
  getPlaceName,
  joinDigits,
  NONZERO_DIGITS,
  pickChild,
  replaceDigit,
  sortBy,
} from '../../../authoring/index.js';
import { drawNumberGrid } from '../../../figures/numberGrid.js';
import {
  applyDigitFaceValue,
  applyPlaceValueOffByOne,
  applyZeroPlaceholderOmitted,
} from '../../../misconceptions/rules/placeValue.js';

// One claim is true, so that answering "No" every time does not work.
const CLAIMS = [
  { comparative: 'more', verdict: 'No', wrongVerdict: 'Yes', conclusion: 'not right' },
  { comparative: 'less', verdict: 'Yes', wrongVerdict: 'No', conclusion: 'right' },
];

/** Draws a number whose `left` digit is less than its `right` digit, yet worth more. */
function drawMisleadingDigits(random) {
  const placeValues = [10_000, random.pickInRotation([10, 100, 1000])];
  const value = random.drawUntil(
    () => drawDistinctDigitNumber(random, 5),
    (candidate) => getDigit(candidate, placeValues[0]) < getDigit(candidate, placeValues[1]),
  );
  const [left, right] = placeValues.map((placeValue) => {
    const digit = getDigit(value, placeValue);
    return { digit, placeValue, digitValue: digit * placeValue };
  });
  return { value, left, right };
}

function explainDigitValue({ digit, placeValue, digitValue }) {
  return formatText`The ${digit} is in the ${getPlaceName(placeValue)} place, so it is worth ${digitValue}.`;
}

export function createDigitClaimQuestion(random) {
  const child = pickChild(random);
  const { comparative, verdict, wrongVerdict, conclusion } = random.pickInRotation(CLAIMS);
  const { value, left, right } = drawMisleadingDigits(random);
  const columnShift = random.pickItem([-1, 1]);
  const shiftValue = ({ digitValue }) => applyPlaceValueOffByOne(digitValue, columnShift).response;
  const formatReason = (leftValue, rightValue) =>
    formatText`The ${left.digit} is worth ${leftValue}, and the ${right.digit} is worth ${rightValue}.`;
  const swappedReason = formatReason(left.digit * right.placeValue, right.digit * left.placeValue);
  return createChoiceQuestion({
    prompt: formatText`${child.name} says, “In ${value}, the ${right.digit} is worth ${comparative} than the ${left.digit}.” Is ${child.subject} right?`,
    answer: `${verdict}. ${formatReason(left.digitValue, right.digitValue)}`,
    distractors: [
      {
        response: `${wrongVerdict}. ${formatReason(left.digit, right.digit)}`,
        misconceptionId: 'digit-face-value',
      },
      {
        response: `${verdict}. ${formatReason(shiftValue(left), shiftValue(right))}`,
        misconceptionId: 'place-value-off-by-one',
      },
    ],
    wrongChoices: [`${wrongVerdict}. ${swappedReason}`],
    clue: `Find the place of the ${left.digit} and the place of the ${right.digit}. What is each digit worth there?`,
    steps: [
      explainDigitValue(left),
      explainDigitValue(right),
      formatText`${right.digitValue} is less than ${left.digitValue}. ${verdict}, ${child.name} is ${conclusion}.`,
    ],
  });
}

function arrangeGreatestNumber(ascendingDigits) {
  const digits = ascendingDigits.toReversed();
  return {
    superlative: 'greatest',
    answer: joinDigits(digits),
    steps: [
      `The ten thousands place is worth the most, so put the greatest digit there: ${digits[0]}.`,
      `Put the other cards in order from greatest to least: ${digits.slice(1).join(', ')}.`,
    ],
  };
}

function arrangeLeastNumber([zero, leadingDigit, ...greaterDigits]) {
  const otherDigits = [zero, ...greaterDigits];
  const answer = joinDigits([leadingDigit, ...otherDigits]);
  return {
    superlative: 'least',
    answer,
    distractors: [applyZeroPlaceholderOmitted(answer)],
    steps: [
      'The ten thousands place is worth the most, so it needs a small digit.',
      `A five-digit number cannot start with 0, so start with ${leadingDigit}.`,
      `Put the other cards in order from least to greatest: ${otherDigits.join(', ')}.`,
    ],
  };
}

export function createDigitCardsQuestion(random) {
  const arrangeNumber = random.pickInRotation([arrangeGreatestNumber, arrangeLeastNumber]);
  const digits = sortBy([0, ...random.pickItems(NONZERO_DIGITS, 4)], (digit) => digit);
  const { superlative, answer, distractors, steps } = arrangeNumber(digits);
  const cards = random.drawUntil(
    () => random.shuffleItems(digits),
    (shuffledDigits) => joinDigits(shuffledDigits) !== answer,
  );
  return createNumericQuestion({
    prompt: `Use each card once. What is the **${superlative}** five-digit number you can make?`,
    picture: {
      ...drawNumberGrid({ values: cards, columnCount: cards.length }),
      altText: `Cards with the digits ${formatList(cards)}.`,
    },
    answer,
    distractors,
    clue: 'Which place is worth the most? Choose the card for that place first.',
    steps: [...steps, formatText`The ${superlative} number is ${answer}.`],
  });
}

export function createChangedDigitQuestion(random) {
  const child = pickChild(random);
  const placeValue = random.pickInRotation([100, 1000, 10_000]);
  const digit = random.pickInRotation(NONZERO_DIGITS);
  const startValue = drawNumberWithDigit(random, { digitCount: 6, digit, placeValue });
  const endValue = replaceDigit(startValue, placeValue, 0);
  const answer = digit * placeValue;
  return createNumericQuestion({
    prompt: formatText`${child.name} types ${startValue} into a calculator. ${capitalizeText(child.subject)} subtracts one number, and the screen shows ${endValue}. What number did ${child.subject} subtract?`,
    answer,
    distractors: [
      applyDigitFaceValue(startValue, placeValue),
      applyPlaceValueOffByOne(answer, -1),
      applyPlaceValueOffByOne(answer, 1),
    ],
    clue: formatText`Only one digit of ${startValue} changed. What was that digit worth?`,
    steps: [
      `Only the ${getPlaceName(placeValue)} digit changed. It went from ${digit} to 0.`,
      formatText`${child.name} subtracted ${formatPlaceCount(digit, placeValue)}, which is ${answer}.`,
    ],
  });
}
