// A recursive descent parser. Each `read` function removes its tokens from the front of `queue`.
// `isPercentage` marks a factor or term whose outermost operation is %.
import { addValues, Decimal, divideValues } from './arithmetic.js';

export const PI = Decimal.acos(-1);

function startsWithType(queue, types) {
  return types.includes(queue[0]?.type);
}

function readOperand(queue) {
  if (queue.length === 0) return new Decimal(NaN);
  const token = queue.shift();
  if (token.type === 'number') return new Decimal(token.text);
  if (token.type === 'value') return token.value;
  if (token.type === 'pi') return PI;

  // `token` is "(", and the token after the sum is its ")".
  const value = readSum(queue);
  queue.shift();
  return value;
}

function readFactor(queue) {
  if (startsWithType(queue, ['negate', 'sqrt'])) {
    const { type } = queue.shift();
    const { value } = readFactor(queue);
    return { value: type === 'sqrt' ? value.squareRoot() : value.negated(), isPercentage: false };
  }
  let value = readOperand(queue);
  let isPercentage = false;
  while (startsWithType(queue, ['square', '%'])) {
    isPercentage = queue.shift().type === '%';
    value = isPercentage ? value.dividedBy(100) : value.times(value);
  }
  return { value, isPercentage };
}

function readTerm(queue) {
  let term = readFactor(queue);
  while (startsWithType(queue, ['*', '/'])) {
    const { type } = queue.shift();
    const factor = readFactor(queue).value;
    const value = type === '*' ? term.value.times(factor) : divideValues(term.value, factor);
    term = { value, isPercentage: false };
  }
  return term;
}

function readSum(queue) {
  let sum = readTerm(queue).value;
  while (startsWithType(queue, ['+', '-'])) {
    const { type } = queue.shift();
    const term = readTerm(queue);
    const addend = term.isPercentage ? sum.times(term.value) : term.value;
    sum = addValues(sum, type === '+' ? addend : addend.negated());
  }
  return sum;
}

/** Returns an unrounded Decimal, which is not finite if `tokens` is incomplete or invalid. */
export function evaluateExpression(tokens) {
  return readSum([...tokens]);
}
