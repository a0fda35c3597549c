import {
  CENT,
  CENTIMETER,
  CUP,
  DAY,
  DOLLAR,
  FOOT,
  formatAmount,
  GALLON,
  GRAM,
  HOUR,
  INCH,
  KILOGRAM,
  KILOMETER,
  LITER,
  METER,
  MILLILITER,
  MINUTE,
  OUNCE,
  PINT,
  POUND,
  QUART,
  SECOND,
  WEEK,
  YARD,
} from '../../../authoring/index.js';

/**
 * @typedef {object} Conversion
 * @property {object} largeUnit
 * @property {object} smallUnit
 * @property {number} factor The number of small units in one large unit.
 * @property {number[]} wrongFactors The factors that children use instead, most common first.
 * @property {boolean} [isFactorGiven] The standard does not require `factor`, so prompts state it.
 */

export const METERS_TO_CENTIMETERS = {
  largeUnit: METER,
  smallUnit: CENTIMETER,
  factor: 100,
  wrongFactors: [1000, 10],
};
export const KILOMETERS_TO_METERS = {
  largeUnit: KILOMETER,
  smallUnit: METER,
  factor: 1000,
  wrongFactors: [100, 10],
};
export const KILOGRAMS_TO_GRAMS = { ...KILOMETERS_TO_METERS, largeUnit: KILOGRAM, smallUnit: GRAM };
export const LITERS_TO_MILLILITERS = {
  ...KILOMETERS_TO_METERS,
  largeUnit: LITER,
  smallUnit: MILLILITER,
};

export const METRIC_CONVERSIONS = [
  KILOMETERS_TO_METERS,
  METERS_TO_CENTIMETERS,
  KILOGRAMS_TO_GRAMS,
  LITERS_TO_MILLILITERS,
];

export const FEET_TO_INCHES = {
  largeUnit: FOOT,
  smallUnit: INCH,
  factor: 12,
  wrongFactors: [10, 16],
};
export const YARDS_TO_FEET = {
  largeUnit: YARD,
  smallUnit: FOOT,
  factor: 3,
  wrongFactors: [12, 10],
};
export const POUNDS_TO_OUNCES = {
  largeUnit: POUND,
  smallUnit: OUNCE,
  factor: 16,
  wrongFactors: [10, 12],
};
export const GALLONS_TO_QUARTS = {
  largeUnit: GALLON,
  smallUnit: QUART,
  factor: 4,
  wrongFactors: [2],
  isFactorGiven: true,
};
export const QUARTS_TO_CUPS = { ...GALLONS_TO_QUARTS, largeUnit: QUART, smallUnit: CUP };
export const QUARTS_TO_PINTS = {
  largeUnit: QUART,
  smallUnit: PINT,
  factor: 2,
  wrongFactors: [4],
  isFactorGiven: true,
};
export const PINTS_TO_CUPS = { ...QUARTS_TO_PINTS, largeUnit: PINT, smallUnit: CUP };

export const HOURS_TO_MINUTES = {
  largeUnit: HOUR,
  smallUnit: MINUTE,
  factor: 60,
  wrongFactors: [100],
};
export const MINUTES_TO_SECONDS = { ...HOURS_TO_MINUTES, largeUnit: MINUTE, smallUnit: SECOND };
export const DAYS_TO_HOURS = {
  largeUnit: DAY,
  smallUnit: HOUR,
  factor: 24,
  wrongFactors: [60, 12],
};
export const WEEKS_TO_DAYS = { largeUnit: WEEK, smallUnit: DAY, factor: 7, wrongFactors: [10] };

export const DOLLARS_TO_CENTS = {
  largeUnit: DOLLAR,
  smallUnit: CENT,
  factor: 100,
  wrongFactors: [10],
};

/** Gives "1 foot = 12 inches". */
export function formatConversionFact({ largeUnit, smallUnit, factor }) {
  return `${formatAmount(1, largeUnit)} = ${formatAmount(factor, smallUnit)}`;
}

/** Adds the conversion fact below `prompt` when `conversion.isFactorGiven` is set. */
export function appendGivenFact(prompt, conversion) {
  return conversion.isFactorGiven ? `${prompt}\n(${formatConversionFact(conversion)})` : prompt;
}

/** Returns a clue that asks for the factor or, when the prompt states it, for its first use. */
export function formatFactorClue({ largeUnit, smallUnit, isFactorGiven }) {
  return `How many ${smallUnit.plural} are in ${formatAmount(isFactorGiven ? 2 : 1, largeUnit)}?`;
}
