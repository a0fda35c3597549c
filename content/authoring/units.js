import { formatCount } from '../../src/domain/numberFormat.js';
import { formatText } from './wording.js';

function getPluralName(singular) {
  if (singular === 'foot') return 'feet';
  return /(s|x|ch|sh)$/.test(singular) ? `${singular}es` : `${singular}s`;
}

function createUnit(singular, symbol) {
  return { singular, plural: getPluralName(singular), symbol };
}

export const CENTIMETER = createUnit('centimeter', 'cm');
export const METER = createUnit('meter', 'm');
export const KILOMETER = createUnit('kilometer', 'km');
export const GRAM = createUnit('gram', 'g');
export const KILOGRAM = createUnit('kilogram', 'kg');
export const MILLILITER = createUnit('milliliter', 'mL');
export const LITER = createUnit('liter', 'L');

export const INCH = createUnit('inch', 'in');
export const FOOT = createUnit('foot', 'ft');
export const YARD = createUnit('yard', 'yd');
export const MILE = createUnit('mile');
export const OUNCE = createUnit('ounce', 'oz');
export const POUND = createUnit('pound', 'lb');
export const CUP = createUnit('cup');
export const PINT = createUnit('pint', 'pt');
export const QUART = createUnit('quart', 'qt');
export const GALLON = createUnit('gallon', 'gal');

export const SECOND = createUnit('second', 'sec');
export const MINUTE = createUnit('minute', 'min');
export const HOUR = createUnit('hour', 'hr');
export const DAY = createUnit('day');
export const WEEK = createUnit('week');

export const CENT = createUnit('cent');
export const DOLLAR = createUnit('dollar');

/** Gives "1 foot" or "3 feet". */
export function formatAmount(count, unit) {
  return formatCount(count, unit.singular, unit.plural);
}

/** Gives "3 ft". `unit` must have a `symbol`. */
export function formatShortAmount(count, unit) {
  return formatText`${count} ${unit.symbol}`;
}

/** Gives "square feet". */
export function formatSquareUnit(unit) {
  return `square ${unit.plural}`;
}

/** Gives "28 square feet". `area` is greater than 1. */
export function formatArea(area, unit) {
  return formatText`${area} ${formatSquareUnit(unit)}`;
}

/** Gives `singular` for a fraction or mixed number `amount` of at most 1, and otherwise its plural. */
export function getUnitName(amount, singular) {
  return amount.value <= 1 ? singular : getPluralName(singular);
}

/** Gives "3/4 cup" or "1 1/4 cups". */
export function formatFractionAmount(amount, singular) {
  return `${amount} ${getUnitName(amount, singular)}`;
}
