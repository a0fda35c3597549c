import { createRange, sortBy } from '../../../authoring/index.js';
import { isPrime, listFactorPairs } from '../shared/factors.js';

export const ONE_EXPLANATION = 'The number 1 has only one factor, so it is not prime.';

/** Gives "21 = 3 × 7", with the least factor above 1 of a composite `value`. */
export function formatCompositeProduct(value) {
  return `${value} = ${listFactorPairs(value)[1].join(' × ')}`;
}

/** Lists one product for each of the composite `values`, in ascending order. */
export function formatCompositeProducts(values) {
  return sortBy(values, Number).map(formatCompositeProduct).join('; ');
}

/** Groups the integers from `min` (at least 2) to `max` by primality and parity. */
export function classifyRange(min, max) {
  const values = createRange(max + 1).slice(min);
  const composites = values.filter((value) => !isPrime(value));
  return {
    primes: values.filter(isPrime),
    oddComposites: composites.filter((value) => value % 2 === 1),
    evenComposites: composites.filter((value) => value % 2 === 0),
  };
}
