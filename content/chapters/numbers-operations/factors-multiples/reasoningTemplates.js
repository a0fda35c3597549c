import { createNumericQuestion, formatList, pickChild } from '../../../authoring/index.js';
import {
  formatFactorPairs,
  listFactorPairs,
  listFactors,
  listMultiples,
} from '../shared/factors.js';

const RIDDLES = [
  { smallBase: 4, largeBase: 7, answer: 56 },
  { smallBase: 5, largeBase: 9, answer: 45 },
  { smallBase: 3, largeBase: 8, answer: 72 },
];

const OUTER_FACTOR_TASKS = [
  {
    request: 'Add the least factor and the greatest factor.',
    operator: '+',
    combineValues: (greatest, least) => greatest + least,
  },
  {
    request: 'Subtract the least factor from the greatest factor.',
    operator: '−',
    combineValues: (greatest, least) => greatest - least,
  },
];

export function createMissingFactorQuestion(random) {
  const child = pickChild(random);
  const value = random.pickInRotation([40, 42, 54]);
  const [partner, answer] = random.pickItem(listFactorPairs(value).slice(1));
  const listedFactors = listFactors(value).filter((factor) => factor !== answer);
  return createNumericQuestion({
    prompt: `${child.name} lists the factors of ${value}:\n${listedFactors.join(', ')}\nWhich factor did ${child.subject} leave out?`,
    answer,
    clue: `Match the numbers in pairs that multiply to make ${value}. Which number has no partner?`,
    steps: [
      `The factor pairs are ${formatFactorPairs(value)}.`,
      `The list has ${partner}, but not its partner. The missing factor is ${answer}.`,
    ],
  });
}

export function createOuterFactorsQuestion(random) {
  const value = random.pickInRotation([14, 22, 33, 50]);
  const { request, operator, combineValues } = random.pickInRotation(OUTER_FACTOR_TASKS);
  const factors = listFactors(value);
  const answer = combineValues(value, 1);
  return createNumericQuestion({
    prompt: `Think of all the factors of ${value}. ${request} What do you get?`,
    answer,
    distractors: [
      {
        response: combineValues(factors.at(-2), factors[1]),
        misconceptionId: 'trivial-factors-omitted',
      },
    ],
    clue: `Picture the longest, thinnest array of ${value} dots. Which factor pair does it show?`,
    steps: [
      `The factors of ${value} are ${formatList(factors)}.`,
      'The least factor is always 1. The greatest is the number itself.',
      `${value} ${operator} 1 = ${answer}.`,
    ],
  });
}

export function createMultipleRiddleQuestion(random) {
  const { smallBase, largeBase, answer } = random.pickInRotation(RIDDLES);
  const min = Math.floor(answer / 10) * 10 - 10;
  const max = min + 30;
  const candidates = listMultiples(largeBase, 12).filter(
    (multiple) => multiple > min && multiple < max,
  );
  return createNumericQuestion({
    prompt: `I am between ${min} and ${max}.\nI am a multiple of ${largeBase}.\n${smallBase} is one of my factors.\nWhat number am I?`,
    answer,
    clue: `List the multiples of ${largeBase} that fit the first line of the riddle. Then test each one.`,
    steps: [
      `The multiples of ${largeBase} between ${min} and ${max} are ${formatList(candidates)}.`,
      `Only one has ${smallBase} as a factor: ${smallBase} × ${answer / smallBase} = ${answer}.`,
      `The number is ${answer}.`,
    ],
  });
}
