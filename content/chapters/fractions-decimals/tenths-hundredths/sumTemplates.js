import {
  createClaimQuestion,
  createFractionQuestion,
  formatFraction,
  pickChild,
} from '../../../authoring/index.js';
import { applyTenthsNotConverted } from '../../../misconceptions/rules/decimals.js';
import { applyDenominatorsAdded } from '../../../misconceptions/rules/fractions.js';
import { drawAddends, drawSumGrid, explainRenaming } from './addends.js';

const STORIES = [
  {
    unit: 'mile',
    formatPrompt: ({ name, subject }, first, second) =>
      `${name} walks ${first} mile to the library and then ${second} mile to the park. What fraction of a mile does ${subject} walk in all?`,
  },
  {
    unit: 'liter',
    formatPrompt: ({ name }, first, second) =>
      `${name} mixes ${first} liter of mango juice with ${second} liter of orange juice. What fraction of a liter is the mix?`,
  },
  {
    unit: 'meter',
    formatPrompt: ({ name }, first, second) =>
      `${name}’s sunflower grew ${first} meter in June and ${second} meter in July. What fraction of a meter did it grow in the two months?`,
  },
  {
    unit: 'kilogram',
    formatPrompt: ({ name }, first, second) =>
      `${name} makes a snack mix from ${first} kilogram of nuts and ${second} kilogram of raisins. What fraction of a kilogram is the mix?`,
  },
  {
    unit: 'kilometer',
    formatPrompt: ({ name, subject }, first, second) =>
      `${name} paddles ${first} kilometer to an island and then ${second} kilometer to a dock. What fraction of a kilometer does ${subject} paddle in all?`,
  },
  {
    unit: 'pound',
    formatPrompt: ({ name }, first, second) =>
      `${name} buys ${first} pound of grapes and ${second} pound of cherries. What fraction of a pound does the fruit weigh in all?`,
  },
];

function listSumDistractors({ tenthCount, hundredthCount }) {
  return [
    applyTenthsNotConverted(tenthCount, hundredthCount),
    applyDenominatorsAdded([
      { numerator: tenthCount, denominator: 10 },
      { numerator: hundredthCount, denominator: 100 },
    ]),
  ];
}

function explainSum(addends, ending = '') {
  const { tenthCount, hundredths, sum } = addends;
  return [
    explainRenaming(addends),
    `Add the hundredths: ${tenthCount * 10}/100 + ${hundredths} = ${sum}${ending}.`,
  ];
}

/** `firstStep` precedes the shared explanation, and `ending` follows its sum. */
function createTypedSumQuestion(addends, { firstStep, ending, ...fields }) {
  return createFractionQuestion({
    ...fields,
    answer: addends.sum,
    distractors: [
      ...listSumDistractors(addends),
      applyTenthsNotConverted(addends.tenthCount, addends.hundredthCount, 10),
    ],
    steps: [firstStep, ...explainSum(addends, ending)],
  });
}

export function createGridSumQuestion(random) {
  const addends = drawAddends(random, random.drawInteger(2, 9));
  const { tenthCount, hundredthCount, tenths, hundredths } = addends;
  return createTypedSumQuestion(addends, {
    prompt:
      'The grid is one whole. What fraction of it do the shaded columns and the striped squares cover together?',
    picture: drawSumGrid(addends),
    clue: 'A column and a small square are not the same size. How many small squares are in the shaded columns?',
    firstStep: `The ${tenthCount} columns are ${tenths}, and the ${hundredthCount} striped squares are ${hundredths}.`,
    ending: ' of the grid',
  });
}

export function createNumberSumQuestion(random) {
  const addends = drawAddends(random, random.drawInteger(3, 29));
  const [first, second] = random.shuffleItems([addends.tenths, addends.hundredths]);
  return createTypedSumQuestion(addends, {
    prompt: `What is ${first} + ${second}?`,
    clue: `The parts are different sizes. How many hundredths is ${addends.tenths}?`,
  });
}

export function createStorySumQuestion(random) {
  const { unit, formatPrompt } = random.pickInRotation(STORIES);
  const addends = drawAddends(random, random.pickItem([12, 15, 18, 24, 25, 27]));
  const [first, second] = random.shuffleItems([addends.tenths, addends.hundredths]);
  return createTypedSumQuestion(addends, {
    prompt: formatPrompt(pickChild(random), first, second),
    unit,
    clue: `Before you add, write ${addends.tenths} ${unit} as hundredths of a ${unit}.`,
    firstStep: `Two amounts are put together, so find ${first} + ${second}.`,
    ending: ` ${unit}`,
  });
}

export function createCoinSumQuestion(random) {
  const { name, possessive } = pickChild(random);
  const addends = drawAddends(random, random.pickInRotation([8, 3, 12, 6]));
  const coins = `${addends.tenthCount} dimes and ${addends.hundredthCount} pennies`;
  const opening = random.pickInRotation([
    `${name} shakes ${coins} out of ${possessive} piggy bank.`,
    `${name} finds ${coins} under the couch.`,
    `${name} pays for a sticker with ${coins}.`,
    `${name} drops ${coins} into a tip jar.`,
  ]);
  return createTypedSumQuestion(addends, {
    prompt: `${opening} What fraction of a dollar is that?`,
    clue: 'It takes 10 dimes or 100 pennies to make a dollar. How many pennies are the dimes worth?',
    firstStep: `The dimes are ${addends.tenths} of a dollar, and the pennies are ${addends.hundredths} of a dollar.`,
    ending: ' of a dollar',
  });
}

export function createSumClaimQuestion(random) {
  const child = pickChild(random);
  const addends = drawAddends(random, random.drawInteger(2, 9));
  const { tenthCount, hundredthCount, tenths, hundredths, sum } = addends;
  const distractors = listSumDistractors(addends);
  const [unconvertedSum, addedDenominators] = distractors.map(({ response }) => response);
  const claim = random.pickInRotation([unconvertedSum, sum, unconvertedSum, addedDenominators]);
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} writes “${tenths} + ${hundredths} = ${claim}.”`,
    formatStatement: (value) => `The sum is ${value}.`,
    answer: sum,
    distractors,
    wrongChoices: [formatFraction(hundredthCount * 10 + tenthCount, 100)],
    clue: `Picture ${tenthCount} full columns and ${hundredthCount} small squares. How many small squares is that in all?`,
    steps: explainSum(addends),
  });
}
