import { addArticle, capitalizeText, createNumericQuestion } from '../../../authoring/index.js';
import {
  applyAdditiveComparisonSubstituted,
  applySubtractiveComparisonSubstituted,
} from '../../../misconceptions/rules/wordProblems.js';
import { createComparisonStory, pickCollectors } from '../shared/comparisonStories.js';
import { drawSolvedComparisonTapes } from '../shared/comparisonTapes.js';

// Every size and multiplier gives a true-to-life size for both animals.
const ANIMAL_PAIRS = [
  {
    smallAnimal: 'goat',
    largeAnimal: 'giraffe',
    adjective: 'tall',
    unit: 'feet',
    sizes: [3],
    multipliers: [5, 6],
  },
  {
    smallAnimal: 'penguin',
    largeAnimal: 'ostrich',
    adjective: 'tall',
    unit: 'feet',
    sizes: [2],
    multipliers: [4],
  },
  {
    smallAnimal: 'gecko',
    largeAnimal: 'iguana',
    adjective: 'long',
    unit: 'inches',
    sizes: [8, 9],
    multipliers: [6, 7],
  },
  {
    smallAnimal: 'dolphin',
    largeAnimal: 'whale',
    adjective: 'long',
    unit: 'feet',
    sizes: [7, 8, 9],
    multipliers: [5, 6],
  },
  {
    smallAnimal: 'puffin',
    largeAnimal: 'flamingo',
    adjective: 'tall',
    unit: 'inches',
    sizes: [11, 12],
    multipliers: [4],
  },
  {
    smallAnimal: 'mouse',
    largeAnimal: 'squirrel',
    adjective: 'long',
    unit: 'inches',
    sizes: [6, 7],
    multipliers: [3],
  },
];

// The known amount divides evenly by the multiplier, so the numbers do not reveal the operation.
const TWO_WAY_COMPARISONS = [
  { smaller: 12, multiplier: 3, unknownRole: 'larger' },
  { smaller: 3, multiplier: 4, unknownRole: 'smaller' },
  { smaller: 8, multiplier: 4, unknownRole: 'larger' },
  { smaller: 5, multiplier: 2, unknownRole: 'smaller' },
  { smaller: 10, multiplier: 5, unknownRole: 'larger' },
];

export function createAnimalSizeQuestion(random) {
  const { smallAnimal, largeAnimal, adjective, unit, sizes, multipliers } =
    random.pickInRotation(ANIMAL_PAIRS);
  const smaller = random.pickItem(sizes);
  const multiplier = random.pickItem(multipliers);
  const answer = multiplier * smaller;
  const names = {
    smallerName: capitalizeText(smallAnimal),
    largerName: capitalizeText(largeAnimal),
  };
  return createNumericQuestion({
    prompt: `A ${smallAnimal} is ${smaller} ${unit} ${adjective}. ${capitalizeText(addArticle(largeAnimal))} is ${multiplier} times as ${adjective} as the ${smallAnimal}. How many ${unit} ${adjective} is the ${largeAnimal}?`,
    answer,
    unit,
    distractors: [applyAdditiveComparisonSubstituted(smaller, multiplier)],
    clue: `Draw a short tape for the ${smallAnimal}. How many copies of it make the ${largeAnimal}’s tape?`,
    steps: [
      `${multiplier} times as ${adjective} means ${multiplier} copies of ${smaller} ${unit}.`,
      `${multiplier} × ${smaller} = ${answer}, so the ${largeAnimal} is ${answer} ${unit} ${adjective}.`,
    ],
    explanationPicture: drawSolvedComparisonTapes(names, { multiplier, smaller }),
  });
}

export function createWhoHasMoreQuestion(random) {
  const collectors = pickCollectors(random);
  const { largerName, smallerName, items } = collectors;
  const { smaller, multiplier, unknownRole } = random.pickInRotation(TWO_WAY_COMPARISONS);
  const fact = { smaller, multiplier, larger: smaller * multiplier };
  const { text, unknown } = createComparisonStory(collectors, fact, unknownRole);
  const isLargerUnknown = unknownRole === 'larger';
  return createNumericQuestion({
    prompt: `${text} How many ${items} does ${unknown.name} have?`,
    answer: unknown.amount,
    unit: items,
    distractors: [
      {
        response: isLargerUnknown ? smaller / multiplier : fact.larger * multiplier,
        misconceptionId: 'comparison-roles-reversed',
      },
      isLargerUnknown
        ? applyAdditiveComparisonSubstituted(smaller, multiplier)
        : applySubtractiveComparisonSubstituted(fact.larger, multiplier),
    ],
    clue: `Read the first sentence again. Does ${unknown.name} get the long tape or the short tape?`,
    steps: [
      `${largerName} has more. ${largerName}’s tape is ${multiplier} copies of ${smallerName}’s tape.`,
      isLargerUnknown
        ? `Each copy is ${smaller}.`
        : `Ask: ${multiplier} copies of what number make ${fact.larger}?`,
      `${multiplier} × ${smaller} = ${fact.larger}, so ${unknown.name} has ${unknown.amount} ${items}.`,
    ],
    explanationPicture: drawSolvedComparisonTapes(collectors, fact),
  });
}
