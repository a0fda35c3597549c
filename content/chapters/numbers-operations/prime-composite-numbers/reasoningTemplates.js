import {
  createChoiceQuestion,
  createNumericQuestion,
  createRange,
  formatList,
  formatNumberWords,
  formatYesNoChoice,
  pickChild,
  sumBy,
} from '../../../authoring/index.js';
import { formatFactorPairs } from '../shared/factors.js';
import { classifyRange, formatCompositeProduct, ONE_EXPLANATION } from './primality.js';

const SPECIAL_NUMBER_CLAIMS = [
  { value: 1, claimedClass: 'prime' },
  { value: 2, claimedClass: 'composite' },
  { value: 1, claimedClass: 'neither prime nor composite' },
  { value: 2, claimedClass: 'prime' },
];

// The first argument for each number is the correct one.
const ARGUMENTS_BY_VALUE = {
  1: [
    {
      numberClass: 'neither prime nor composite',
      reason: 'With one factor, it is neither prime nor composite.',
    },
    {
      numberClass: 'prime',
      reason: 'It cannot be split up, so it is prime.',
      misconceptionId: 'one-classified-as-prime',
    },
    {
      numberClass: 'prime',
      reason: 'It is an odd number, so it is prime.',
      misconceptionId: 'parity-as-primality',
    },
    { numberClass: 'composite', reason: 'It divides every number, so it is composite.' },
  ],
  2: [
    { numberClass: 'prime', reason: 'It has exactly two factors, so it is prime.' },
    {
      numberClass: 'composite',
      reason: 'It is an even number, so it is composite.',
      misconceptionId: 'parity-as-primality',
    },
    {
      numberClass: 'neither prime nor composite',
      reason: 'With no factors, it is neither prime nor composite.',
      misconceptionId: 'trivial-factors-omitted',
    },
    { numberClass: 'prime', reason: 'It has only one digit, so it is prime.' },
  ],
};

const FALSE_CLAIMS = [
  {
    claim: 'Every odd number is prime.',
    goal: 'is odd but not prime',
    counterexamples: [27, 33, 35],
    otherNumbers: [13, 17, 29, 24],
  },
  {
    claim: 'Every composite number is even.',
    goal: 'is composite but not even',
    counterexamples: [25, 45, 49],
    otherNumbers: [18, 23, 37, 40],
  },
  {
    claim: 'Every number that ends in 3 is prime.',
    goal: 'ends in 3 but is not prime',
    counterexamples: [63, 93],
    otherNumbers: [23, 53, 73, 36],
  },
];

const multiplyValues = (values) => values.reduce((product, value) => product * value);

const LEAST_PRIME_TASKS = [
  { verb: 'Add', operator: '+', primeCount: 2, combineValues: sumBy },
  { verb: 'Add', operator: '+', primeCount: 4, combineValues: sumBy },
  { verb: 'Multiply', operator: '×', primeCount: 3, combineValues: multiplyValues },
];

export function createSpecialNumberQuestion(random) {
  const child = pickChild(random);
  const { value, claimedClass } = random.pickInRotation(SPECIAL_NUMBER_CLAIMS);
  const [correctChoice, ...otherChoices] = ARGUMENTS_BY_VALUE[value].map(
    ({ numberClass, reason, misconceptionId }) => ({
      response: formatYesNoChoice(numberClass === claimedClass, `${reason}`),
      misconceptionId,
    }),
  );
  return createChoiceQuestion({
    prompt: `${child.name} says, “The number ${value} is ${claimedClass}.” Is ${child.subject} right?`,
    answer: correctChoice.response,
    distractors: otherChoices.filter((choice) => choice.misconceptionId),
    wrongChoices: otherChoices.map((choice) => choice.response),
    clue: `List the different factors of ${value}. How many factors does a prime need?`,
    steps: [
      'A prime has exactly two different factors. A composite has more than two.',
      `The only factor pair of ${value} is ${formatFactorPairs(value)}.`,
      `Is ${child.name} right? ${correctChoice.response}`,
    ],
  });
}

export function createCounterexampleQuestion(random) {
  const child = pickChild(random);
  const { claim, goal, counterexamples, otherNumbers } = random.pickInRotation(FALSE_CLAIMS);
  const answer = random.pickItem(counterexamples);
  return createChoiceQuestion({
    prompt: `${child.name} says, “${claim}” Which number shows that this is **not** true?`,
    answer,
    wrongChoices: random.shuffleItems(otherNumbers),
    clue: `One example is enough to break a rule. Look for a number that ${goal}.`,
    steps: [
      `You need a number that ${goal}.`,
      `${formatCompositeProduct(answer)}, so it is composite.`,
      `The number ${answer} breaks ${child.name}’s rule.`,
    ],
  });
}

export function createLeastPrimesQuestion(random) {
  const { verb, operator, primeCount, combineValues } = random.pickInRotation(LEAST_PRIME_TASKS);
  const primes = classifyRange(2, 10).primes.slice(0, primeCount);
  const oddNumbers = createRange(primeCount).map((index) => 2 * index + 1);
  const countWord = formatNumberWords(primeCount);
  const answer = combineValues(primes);
  return createNumericQuestion({
    prompt: `A secret number opens a lock. ${verb} the ${countWord} smallest prime numbers to find it. What is the secret number?`,
    answer,
    distractors: [
      {
        response: combineValues([1, ...primes.slice(0, -1)]),
        misconceptionId: 'one-classified-as-prime',
      },
      { response: combineValues(oddNumbers), misconceptionId: 'parity-as-primality' },
    ],
    clue: `Count up from 1, and keep only numbers with exactly two factors. Stop when you have ${countWord}.`,
    steps: [
      ONE_EXPLANATION,
      `The ${countWord} smallest primes are ${formatList(primes)}.`,
      `${primes.join(` ${operator} `)} = ${answer}.`,
    ],
  });
}
