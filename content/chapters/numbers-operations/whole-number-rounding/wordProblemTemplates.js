import {
  createChoiceQuestion,
  createNumericQuestion,
  drawNumberWithDigit,
  formatPlaceCount,
  formatText,
  getPlaceName,
} from '../../../authoring/index.js';
import {
  explainRounding,
  formatNearestPlace,
  getRounding,
  listRoundingDistractors,
  needsCarry,
} from './rounding.js';

// Each value has a 9 in the rounding place. Some round down, so that a 9 does not always carry.
const REPORT_SITUATIONS = [
  {
    opening: 'A gray whale swims',
    ending: 'on its trip south',
    unit: 'miles',
    digitCount: 4,
    placeValue: 100,
    minValue: 4000,
    maxValue: 7000,
  },
  {
    opening: 'A library lends',
    ending: 'in one year',
    unit: 'books',
    isRoundedDown: true,
    digitCount: 6,
    placeValue: 10_000,
    minValue: 100_000,
    maxValue: 600_000,
  },
  {
    opening: 'A plane flies',
    ending: 'above the sea',
    unit: 'feet',
    isRoundedDown: true,
    digitCount: 5,
    placeValue: 100,
    minValue: 28_000,
    maxValue: 39_000,
  },
  {
    opening: 'A museum has',
    ending: 'in one month',
    unit: 'visitors',
    digitCount: 5,
    placeValue: 1000,
    minValue: 20_000,
    maxValue: 60_000,
  },
  {
    opening: 'A town recycles',
    ending: 'in the summer',
    unit: 'cans',
    digitCount: 6,
    placeValue: 1000,
    minValue: 100_000,
    maxValue: 500_000,
  },
];

const HEADLINES = [
  'Fans Fill the Stadium',
  'People Watch the Parade',
  'Tulips Bloom in the Park',
  'Runners Finish the Race',
];

export function createRoundedReportQuestion(random) {
  const {
    opening,
    ending,
    unit,
    digitCount,
    placeValue,
    minValue,
    maxValue,
    isRoundedDown = false,
  } = random.pickInRotation(REPORT_SITUATIONS);
  const value = random.drawUntil(
    () => drawNumberWithDigit(random, { digitCount, digit: 9, placeValue }),
    (candidate) =>
      candidate > minValue &&
      candidate < maxValue &&
      needsCarry(candidate, placeValue) !== isRoundedDown,
  );
  return createNumericQuestion({
    prompt: formatText`${opening} ${value} ${unit} ${ending}. How many ${unit} is that, to the **${formatNearestPlace(placeValue)}**?`,
    answer: getRounding(value, placeValue).rounded,
    unit,
    distractors: listRoundingDistractors(value, placeValue),
    clue: formatText`${value} is more than ${formatPlaceCount(Math.floor(value / placeValue), placeValue)}. What comes next when you count by ${getPlaceName(placeValue)}?`,
    steps: explainRounding(value, placeValue),
  });
}

export function createHeadlineQuestion(random) {
  const headline = random.pickInRotation(HEADLINES);
  const rounded = random.drawInteger(2, 5) * 10_000;
  const answer = rounded + random.pickInRotation([-1, -1, 1]) * random.drawInteger(310, 490);
  const drawOffsetPastHalfway = () => random.drawInteger(520, 940);
  return createChoiceQuestion({
    prompt: formatText`A headline says, “About ${rounded} ${headline}!” The number was rounded to the **nearest thousand**. Which could be the exact number?`,
    answer,
    // Each misconception rounds its response to the number in the headline.
    distractors: [
      { response: rounded + drawOffsetPastHalfway(), misconceptionId: 'rounding-truncation' },
      {
        response: rounded - random.drawInteger(1100, 4400),
        misconceptionId: 'rounding-precision-mismatch',
      },
      {
        response: rounded + 9000 + drawOffsetPastHalfway(),
        misconceptionId: 'rounding-carry-omitted',
      },
    ],
    clue: formatText`Round each choice to the nearest thousand. Which one lands on ${rounded}?`,
    steps: [
      formatText`The halfway points on each side of ${rounded} are ${rounded - 500} and ${rounded + 500}.`,
      formatText`Only ${answer} is between them, so the exact number could be ${answer}.`,
    ],
  });
}
