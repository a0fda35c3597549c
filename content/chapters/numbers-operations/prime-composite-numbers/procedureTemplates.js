import {
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatList,
  sortBy,
} from '../../../authoring/index.js';
import { drawNumberGrid } from '../../../figures/numberGrid.js';
import {
  classifyRange,
  formatCompositeProduct,
  formatCompositeProducts,
  ONE_EXPLANATION,
} from './primality.js';

export function createOnlyPrimeQuestion(random) {
  const { primes, oddComposites, evenComposites } = classifyRange(17, 57);
  const answer = random.pickInRotation(primes);
  const oddCards = random.pickItems(oddComposites, 2);
  const evenCards = random.pickItems(evenComposites, 4);
  return createTapFigureQuestion({
    prompt: 'Tap the only **prime** number.',
    figure: drawNumberGrid({
      values: random.shuffleItems([1, answer, ...oddCards, ...evenCards]),
      columnCount: 4,
      isTappable: true,
    }),
    answer,
    distractors: [
      { response: 1, misconceptionId: 'one-classified-as-prime' },
      ...oddCards.map((response) => ({ response, misconceptionId: 'parity-as-primality' })),
    ],
    clue: `${evenCards[0]} is out, because 2 is one of its factors. Test the other numbers with 2, 3, 5, and 7.`,
    steps: [
      `The even numbers here all have 2 as an extra factor. ${ONE_EXPLANATION}`,
      `Two odd numbers are composite: ${formatCompositeProducts(oddCards)}.`,
      `The only factors of ${answer} are 1 and itself, so ${answer} is prime.`,
    ],
  });
}

export function createOnlyCompositeQuestion(random) {
  const answer = random.pickInRotation([39, 57, 91]);
  const oddPrimes = random.pickItems(classifyRange(23, 97).primes, 2);
  return createChoiceQuestion({
    prompt: 'Three of these numbers are prime. Which one is **composite**?',
    answer,
    distractors: [{ response: 2, misconceptionId: 'parity-as-primality' }],
    wrongChoices: oddPrimes,
    clue: 'A composite number has a factor besides 1 and itself. Try dividing the odd numbers by 3, 5, and 7.',
    steps: [
      `${formatList(sortBy([2, ...oddPrimes], Number))} each have exactly two factors.`,
      `${formatCompositeProduct(answer)}, so ${answer} is composite.`,
    ],
  });
}

export function createNextPrimeQuestion(random) {
  // The next odd number after each of these primes is composite.
  const prime = random.pickInRotation([7, 19, 23, 37, 47]);
  const [answer] = classifyRange(prime + 1, 100).primes;
  const { oddComposites } = classifyRange(prime + 1, answer);
  return createNumericQuestion({
    prompt: `${prime} is a prime number. What is the next prime number after ${prime}?`,
    answer,
    distractors: [{ response: prime + 2, misconceptionId: 'parity-as-primality' }],
    clue: `Count up from ${prime}. Test whether 2, 3, 5, or 7 divides each number.`,
    steps: [
      'Skip the even numbers. They all have 2 as a factor.',
      `Skip ${formatList(oddComposites)} too: ${formatCompositeProducts(oddComposites)}.`,
      `${answer} has no factors but 1 and itself. The next prime is ${answer}.`,
    ],
  });
}

export function createPrimeCountQuestion(random) {
  const { primes, oddComposites, evenComposites } = classifyRange(3, 35);
  const answer = random.pickInRotation([2, 3, 4]);
  const primeCards = sortBy([2, ...random.pickItems(primes, answer - 1)], Number);
  const composites = [
    ...random.pickItems(oddComposites, 2),
    ...random.pickItems(evenComposites, 5 - answer),
  ];
  const cards = sortBy([1, ...primeCards, ...composites], Number);
  return createNumericQuestion({
    prompt: 'How many of these numbers are **prime**?',
    picture: drawNumberGrid({ values: cards, columnCount: 4 }),
    answer,
    distractors: [
      { response: answer + 1, misconceptionId: 'one-classified-as-prime' },
      {
        response: cards.filter((card) => card % 2 === 1).length,
        misconceptionId: 'parity-as-primality',
      },
    ],
    clue: `Check the numbers in order, all the way to ${cards.at(-1)}. Count only those with exactly two different factors.`,
    steps: [
      ONE_EXPLANATION,
      `These are composite: ${formatCompositeProducts(composites)}.`,
      `That leaves ${formatList(primeCards)}. There are ${answer} primes.`,
    ],
  });
}
