import {
  createChoiceQuestion,
  createNumericQuestion,
  formatList,
} from '../../../authoring/index.js';
import { applyTrivialFactorsOmitted } from '../../../misconceptions/rules/factorsPatterns.js';
import { drawFactorArrays, formatFactorPairs, isPrime, listFactors } from '../shared/factors.js';

const PRIME_REASON = 'Prime, because it has exactly two factors.';
const COMPOSITE_REASON = 'Composite, because it has more than two factors.';

export function createClassifyArraysQuestion(random) {
  const value = random.pickInRotation([9, 13, 15, 11]);
  const answer = isPrime(value) ? PRIME_REASON : COMPOSITE_REASON;
  return createChoiceQuestion({
    prompt: `The picture shows every rectangle that ${value} dots can make. Is ${value} prime or composite, and why?`,
    picture: drawFactorArrays(value),
    answer,
    distractors: [
      {
        response: 'Prime, because all odd numbers are prime.',
        misconceptionId: 'parity-as-primality',
      },
    ],
    wrongChoices: [PRIME_REASON, COMPOSITE_REASON, 'Composite, because it can make one long row.'],
    clue: `The sides of a rectangle are factors of ${value}. How many different factors do you see?`,
    steps: [
      `The sides show the factors ${formatList(listFactors(value))}.`,
      `So ${value} is ${answer.toLowerCase()}`,
    ],
  });
}

export function createFactorCountQuestion(random) {
  const value = random.pickInRotation([25, 19, 27, 20]);
  const factors = listFactors(value);
  return createNumericQuestion({
    prompt: `To decide whether ${value} is prime, count its factors. How many different factors does ${value} have?`,
    answer: factors.length,
    unit: 'factors',
    distractors: [applyTrivialFactorsOmitted(factors.length)],
    clue: `Think of every rectangle you can make with ${value} dots. One long row counts too.`,
    steps: [
      `Find every factor pair: ${formatFactorPairs(value)}.`,
      `The factors are ${formatList(factors)}.`,
      `${value} is ${isPrime(value) ? 'prime' : 'composite'}, because it has ${factors.length} factors.`,
    ],
    explanationPicture: drawFactorArrays(value),
  });
}
