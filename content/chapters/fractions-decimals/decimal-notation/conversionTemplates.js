import {
  createChoiceQuestion,
  createFractionQuestion,
  createNumericQuestion,
  formatDenominatorWords,
  formatFractionTerms,
  formatNumberWords,
  pickChild,
} from '../../../authoring/index.js';
import { drawDecimalGrid } from '../../../figures/decimalGrid.js';
import { applyDecimalPointAsFractionBar } from '../../../misconceptions/rules/decimals.js';
import {
  createPlaceValueDistractor,
  drawDecimal,
  explainPlaces,
  FEW_HUNDREDTHS,
  formatUnitForm,
  listConversionDistractors,
  MANY_HUNDREDTHS,
  TENTHS,
} from './decimals.js';

const STORIES = [
  {
    form: FEW_HUNDREDTHS,
    unit: 'meter',
    formatOpening: (name, amount) => `${name} finds a caterpillar that is ${amount} long.`,
  },
  {
    form: TENTHS,
    unit: 'mile',
    formatOpening: (name, amount) => `${name} rides a scooter ${amount} to school.`,
  },
  {
    form: MANY_HUNDREDTHS,
    unit: 'liter',
    formatOpening: (name, amount) => `${name} has ${amount} of water left in a bottle.`,
  },
  {
    form: FEW_HUNDREDTHS,
    unit: 'inch',
    formatOpening: (name, amount) => `After a light shower, ${name}’s rain gauge shows ${amount}.`,
  },
];

export function createFractionToDecimalQuestion(random) {
  const { form, whole } = random.pickInRotation([
    { form: TENTHS, whole: 0 },
    { form: FEW_HUNDREDTHS, whole: 0 },
    { form: MANY_HUNDREDTHS, whole: 0 },
    { form: FEW_HUNDREDTHS, whole: random.drawInteger(2, 9) },
    { form: FEW_HUNDREDTHS, whole: 0 },
    { form: TENTHS, whole: random.drawInteger(11, 19) },
  ]);
  const decimal = drawDecimal(random, form, whole);
  const { fractionText, decimalText } = decimal;
  return createNumericQuestion({
    prompt: `Write ${fractionText} as a decimal.`,
    answer: decimalText,
    distractors: listConversionDistractors(decimal),
    clue: `How many places after the decimal point do ${formatDenominatorWords(decimal.denominator, decimal.numerator)} need?`,
    steps: [
      whole === 0
        ? 'There are no wholes, so write 0 before the decimal point.'
        : `The ${whole} wholes go before the decimal point.`,
      explainPlaces(decimal),
      `${fractionText} = ${decimalText}.`,
    ],
  });
}

export function createDecimalToFractionQuestion(random) {
  const { form, whole } = random.pickInRotation([
    { form: TENTHS, whole: 1 },
    { form: FEW_HUNDREDTHS, whole: 0 },
    { form: MANY_HUNDREDTHS, whole: random.drawInteger(2, 9) },
    { form: TENTHS, whole: 0 },
    { form: FEW_HUNDREDTHS, whole: random.drawInteger(1, 5) },
    { form: TENTHS, whole: 5 },
  ]);
  const decimal = drawDecimal(random, form, whole);
  const { numerator, denominator, fractionText, decimalText } = decimal;
  const otherDenominator = denominator === 10 ? 100 : 10;
  return createFractionQuestion({
    prompt: `Write ${decimalText} as a ${whole === 0 ? 'fraction' : 'mixed number or a fraction'}.`,
    answer: fractionText,
    distractors: [
      {
        response: formatFractionTerms({ ...decimal, denominator: otherDenominator }),
        misconceptionId: 'place-value-off-by-one',
      },
      whole > 0 && applyDecimalPointAsFractionBar(decimalText),
    ],
    clue: `In which place is the last digit of ${decimalText}? That place names the denominator.`,
    steps: [
      `The last digit is in the ${formatDenominatorWords(denominator, numerator)} place, so ${decimalText} is ${formatUnitForm(decimal)}.`,
      `${decimalText} = ${fractionText}.`,
    ],
  });
}

export function createWordsToDecimalQuestion(random) {
  const form = random.pickInRotation([FEW_HUNDREDTHS, TENTHS, FEW_HUNDREDTHS, MANY_HUNDREDTHS]);
  const decimal = drawDecimal(random, form, random.drawInteger(2, 30));
  const { whole, numerator, denominator, decimalText } = decimal;
  const words = `${formatNumberWords(whole)} and ${formatNumberWords(numerator)} ${formatDenominatorWords(denominator, numerator)}`;
  return createNumericQuestion({
    prompt: `Write **${words}** as a decimal.`,
    answer: decimalText,
    distractors: [createPlaceValueDistractor(decimal)],
    clue: 'The word “and” marks the decimal point. The last word names the place of the last digit.',
    steps: [
      `The words before “and” name the wholes. Write ${whole} and then a decimal point.`,
      explainPlaces(decimal),
      `The decimal is ${decimalText}.`,
    ],
  });
}

export function createStoryDecimalQuestion(random) {
  const { form, unit, formatOpening } = random.pickInRotation(STORIES);
  const decimal = drawDecimal(random, form);
  const { fractionText, decimalText } = decimal;
  const opening = formatOpening(pickChild(random).name, `${fractionText} ${unit}`);
  return createNumericQuestion({
    prompt: `${opening} Write this measurement as a decimal.`,
    answer: decimalText,
    unit,
    distractors: listConversionDistractors(decimal),
    clue: `${fractionText} is less than one whole ${unit}. Which digit belongs before the decimal point?`,
    steps: [
      `There is no whole ${unit}, so the ones digit is 0.`,
      explainPlaces(decimal),
      `${fractionText} ${unit} is ${decimalText} ${unit}.`,
    ],
  });
}

export function createEqualDecimalsQuestion(random) {
  const digit = random.pickInRotation([3, 6, 8, 5]);
  const tenths = `0.${digit}`;
  const paddedTenths = `0.${digit}0`;
  const hundredths = `0.0${digit}`;
  const formatPair = (first, second) => `Only ${first} and ${second} are equal.`;
  return createChoiceQuestion({
    prompt: `Which of these decimals name the same amount?\n${random.shuffleItems([tenths, paddedTenths, hundredths]).join(', ')}`,
    answer: formatPair(tenths, paddedTenths),
    distractors: [
      { response: formatPair(tenths, hundredths), misconceptionId: 'decimal-placeholder-omitted' },
    ],
    wrongChoices: [formatPair(hundredths, paddedTenths), 'All three of them are equal.'],
    clue: `Find the place of the ${digit} in each decimal. Is it counting tenths or hundredths?`,
    steps: [
      `${tenths} is ${digit} tenths, and ${paddedTenths} is ${digit}0 hundredths. Both fill ${digit} columns of a grid.`,
      `${hundredths} is just ${digit} hundredths, or ${digit} small squares.`,
      formatPair(tenths, paddedTenths),
    ],
    explanationPicture: drawDecimalGrid({
      grids: [
        { partCount: 10, shadedCount: digit, label: tenths },
        { partCount: 100, shadedCount: digit * 10, label: paddedTenths },
        { partCount: 100, shadedCount: digit, label: hundredths },
      ],
    }),
  });
}
