import { Fraction } from 'fraction.js';
import { sortBy } from '../../../src/domain/collections.js';
import { NUMBER, parseNumber } from '../../authoring/responseValue.js';
import { UNITS_BY_NAME } from './units.js';

// Longest first, so that "ten thousands" is not read as "ten".
const UNIT_NAME = sortBy([...UNITS_BY_NAME.keys()], (name) => -name.length).join('|');
const PREPOSITION_IN = String.raw`in (?:all|total|each|every|the|an?|one|this|that|its|his|her|their)\b`;
const UNIT = String.raw`(?: of an?)?(?: square| sq)? ?(?!${PREPOSITION_IN})(?:${UNIT_NAME})(?![\w-])`;
const MEASURE = String.raw`(?:\$${NUMBER}|${NUMBER}${UNIT})`;
const QUANTITY = `(?:${MEASURE}(?: ${MEASURE})*|${NUMBER})`;
const OPERAND = String.raw`\(*${QUANTITY}\)*`;

/** Matches arithmetic on numbers and measures, such as `(2 hr 5 min − 20 min) × 3`. */
export const EXPRESSION = `${OPERAND}(?: ?[+−×÷] ?${OPERAND})*`;

const NUMBER_PATTERN = new RegExp(NUMBER);
const UNIT_NAME_PATTERN = new RegExp(`(?<![a-z])(?:${UNIT_NAME})$`);
const MEASURE_PATTERN = new RegExp(MEASURE, 'g');
const QUANTITY_PATTERN = new RegExp(`^${QUANTITY}$`);
const TOKEN_PATTERN = new RegExp(`${QUANTITY}|[+−×÷()]`, 'g');

/**
 * @typedef {object} Value
 * @property {Fraction} amount Measured in the dimension's unit of size 1.
 * @property {number} exponent 0 for a bare number, 1 for a measure and 2 for an area.
 */

function parseMeasure(text) {
  const unit = UNITS_BY_NAME.get(
    text.startsWith('$') ? 'dollar' : text.match(UNIT_NAME_PATTERN)[0],
  );
  const exponent = text.includes(' sq') ? 2 : 1;
  const amount = parseNumber(text.match(NUMBER_PATTERN)[0]).mul(unit.size.pow(exponent));
  return { amount, exponent, unit };
}

function findMeasures(text) {
  return (text.match(MEASURE_PATTERN) ?? []).map(parseMeasure);
}

/** Returns the `{ dimension, size }` of each measure in `text`. */
export function findUnits(text) {
  return findMeasures(text).map((measure) => measure.unit);
}

/** Tells whether `text` is one number or one measure, such as `3/4`, `$2.50` or `2 hr 5 min`. */
export function isQuantity(text) {
  return QUANTITY_PATTERN.test(text);
}

function parseQuantity(text) {
  const measures = findMeasures(text);
  if (measures.length === 0) return { amount: parseNumber(text), exponent: 0 };
  const amount = measures.reduce((total, measure) => total.add(measure.amount), new Fraction(0));
  return { amount, exponent: measures[0].exponent };
}

/** Tells whether two texts are quantities of one dimension and value, such as `3 ft` and `1 yd`. */
export function areEqualQuantities(firstText, secondText) {
  if (!isQuantity(firstText) || !isQuantity(secondText)) return false;
  const [first, second] = [firstText, secondText].map((text) => ({
    ...parseQuantity(text),
    dimension: findUnits(text)[0]?.dimension ?? 'number',
  }));
  const isSameExponent = first.dimension === 'number' || first.exponent === second.exponent;
  return (
    first.dimension === second.dimension && isSameExponent && first.amount.equals(second.amount)
  );
}

/** Returns both amounts at the greater exponent, reading a bare number in the implied unit. */
function alignValues(values, impliedUnitSize) {
  const exponent = Math.max(...values.map((value) => value.exponent));
  const amounts = values.map((value) =>
    value.amount.mul(impliedUnitSize.pow(exponent - value.exponent)),
  );
  return { amounts, exponent };
}

// The three functions below are a recursive-descent parser that consumes `tokens`.
function readOperand(tokens, impliedUnitSize) {
  const token = tokens.shift();
  if (token !== '(') return parseQuantity(token);
  const value = readSum(tokens, impliedUnitSize);
  tokens.shift();
  return value;
}

function readProduct(tokens, impliedUnitSize) {
  let product = readOperand(tokens, impliedUnitSize);
  while (tokens[0] === '×' || tokens[0] === '÷') {
    const power = tokens.shift() === '×' ? 1 : -1;
    const { amount, exponent } = readOperand(tokens, impliedUnitSize);
    product = {
      amount: product.amount.mul(amount.pow(power)),
      exponent: product.exponent + exponent * power,
    };
  }
  return product;
}

function readSum(tokens, impliedUnitSize) {
  let sum = readProduct(tokens, impliedUnitSize);
  while (tokens[0] === '+' || tokens[0] === '−') {
    const sign = tokens.shift() === '+' ? 1 : -1;
    const term = readProduct(tokens, impliedUnitSize);
    const { amounts, exponent } = alignValues([sum, term], impliedUnitSize);
    sum = { amount: amounts[0].add(amounts[1].mul(sign)), exponent };
  }
  return sum;
}

/**
 * Compares two matches of `EXPRESSION` exactly. An unmatched outer parenthesis is ignored.
 * @param {Fraction} impliedUnitSize The unit of a bare number that is added to or compared with a
 *   measure: inches in `3 × 12 = 36 in`.
 * @returns {number} Negative, zero or positive as `left` is less than, equal to or greater than
 *   `right`, and NaN after a division by zero.
 */
export function compareExpressions(left, right, impliedUnitSize) {
  try {
    const values = [left, right].map((text) => readSum(text.match(TOKEN_PATTERN), impliedUnitSize));
    const { amounts } = alignValues(values, impliedUnitSize);
    return amounts[0].compare(amounts[1]);
  } catch (error) {
    if (error.message === 'Division by Zero') return NaN;
    throw error;
  }
}
