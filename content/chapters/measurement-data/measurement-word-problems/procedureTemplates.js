import { createNumericQuestion, formatFraction, pickChild } from '../../../authoring/index.js';
import { createMeasureDifferenceQuestion } from '../shared/conversionQuestions.js';
import {
  formatFactorClue,
  HOURS_TO_MINUTES,
  KILOGRAMS_TO_GRAMS,
  KILOMETERS_TO_METERS,
  METERS_TO_CENTIMETERS,
  POUNDS_TO_OUNCES,
} from '../shared/conversions.js';
import { getFractionOfUnitFields } from '../shared/fractionOfUnit.js';

const FRACTION_SITUATIONS = [
  {
    conversion: KILOGRAMS_TO_GRAMS,
    fraction: { numerator: 1, denominator: 4 },
    verb: 'packs',
    ending: 'of raisins',
  },
  {
    conversion: POUNDS_TO_OUNCES,
    fraction: { numerator: 1, denominator: 2 },
    verb: 'buys',
    ending: 'of cheese',
  },
  {
    conversion: KILOMETERS_TO_METERS,
    fraction: { numerator: 7, denominator: 10 },
    verb: 'paddles',
    ending: 'across a lake',
  },
  {
    conversion: METERS_TO_CENTIMETERS,
    fraction: { numerator: 3, denominator: 4 },
    verb: 'cuts',
    ending: 'of string',
  },
];

const REMAINDER_SITUATIONS = [
  {
    conversion: METERS_TO_CENTIMETERS,
    largeCounts: [4, 6],
    subtrahends: [85, 135, 160],
    formatPrompt: ({ child, amount, smallAmount }) =>
      `${child.name} has ${amount} of rope and uses ${smallAmount} to hang a lantern. How many centimeters are left?`,
  },
  {
    conversion: POUNDS_TO_OUNCES,
    largeCounts: [2, 3],
    subtrahends: [9, 11, 14],
    formatPrompt: ({ amount, smallAmount }) =>
      `A bag holds ${amount} of marshmallows. The campers roast ${smallAmount}. How many ounces are left?`,
  },
  {
    conversion: KILOGRAMS_TO_GRAMS,
    largeCounts: [2, 3],
    subtrahends: [375, 450, 625],
    formatPrompt: ({ child, amount, smallAmount }) =>
      `A box has ${amount} of pancake mix. ${child.name} uses ${smallAmount}. How many grams are left?`,
  },
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [3, 4],
    subtrahends: [35, 45, 55],
    formatPrompt: ({ child, amount, smallAmount }) =>
      `A flashlight battery lasts ${amount}. ${child.name} uses it for ${smallAmount}. How many minutes of light are left?`,
  },
];

export function createFractionOfUnitQuestion(random) {
  const { conversion, fraction, verb, ending } = random.pickInRotation(FRACTION_SITUATIONS);
  const { numerator, denominator } = fraction;
  return createNumericQuestion({
    ...getFractionOfUnitFields(conversion, fraction),
    prompt: `${pickChild(random).name} ${verb} ${formatFraction(numerator, denominator)} of a ${conversion.largeUnit.singular} ${ending}. How many **${conversion.smallUnit.plural}** is that?`,
    clue: `${formatFactorClue(conversion)} Split them into ${denominator} equal parts.`,
  });
}

export function createAmountLeftQuestion(random) {
  return createMeasureDifferenceQuestion(random, REMAINDER_SITUATIONS);
}
