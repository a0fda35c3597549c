import { formatCount, formatText } from '../../../authoring/index.js';

export const CENTIMETER = { singular: 'centimeter', plural: 'centimeters', symbol: 'cm' };
export const METER = { singular: 'meter', plural: 'meters', symbol: 'm' };
export const KILOMETER = { singular: 'kilometer', plural: 'kilometers', symbol: 'km' };
export const GRAM = { singular: 'gram', plural: 'grams', symbol: 'g' };
export const KILOGRAM = { singular: 'kilogram', plural: 'kilograms', symbol: 'kg' };
export const MILLILITER = { singular: 'milliliter', plural: 'milliliters', symbol: 'mL' };
export const LITER = { singular: 'liter', plural: 'liters', symbol: 'L' };

export const INCH = { singular: 'inch', plural: 'inches', symbol: 'in' };
export const FOOT = { singular: 'foot', plural: 'feet', symbol: 'ft' };
export const YARD = { singular: 'yard', plural: 'yards', symbol: 'yd' };
export const OUNCE = { singular: 'ounce', plural: 'ounces', symbol: 'oz' };
export const POUND = { singular: 'pound', plural: 'pounds', symbol: 'lb' };
export const CUP = { singular: 'cup', plural: 'cups' };
export const PINT = { singular: 'pint', plural: 'pints', symbol: 'pt' };
export const QUART = { singular: 'quart', plural: 'quarts', symbol: 'qt' };
export const GALLON = { singular: 'gallon', plural: 'gallons', symbol: 'gal' };

export const SECOND = { singular: 'second', plural: 'seconds', symbol: 'sec' };
export const MINUTE = { singular: 'minute', plural: 'minutes', symbol: 'min' };
export const HOUR = { singular: 'hour', plural: 'hours', symbol: 'hr' };
export const DAY = { singular: 'day', plural: 'days' };
export const WEEK = { singular: 'week', plural: 'weeks' };

export const CENT = { singular: 'cent', plural: 'cents' };
export const DOLLAR = { singular: 'dollar', plural: 'dollars' };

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
