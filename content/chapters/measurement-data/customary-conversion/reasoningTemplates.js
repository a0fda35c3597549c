import {
  capitalizeText,
  createTapFigureQuestion,
  getLetter,
  getOptionLetter,
  mapResponses,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { createFactorClaimQuestion } from '../shared/conversionQuestions.js';
import { FEET_TO_INCHES, POUNDS_TO_OUNCES, YARDS_TO_FEET } from '../shared/conversions.js';
import { drawMeasureComparison } from '../shared/measureComparison.js';
import { formatShortMeasure, formatTotal } from '../shared/measures.js';

const CLAIM_SITUATIONS = [
  { conversion: FEET_TO_INCHES, claimedFactor: 10, largeCounts: [3, 5], smallCounts: [2, 4, 7] },
  { conversion: POUNDS_TO_OUNCES, claimedFactor: 16, largeCounts: [2, 3], smallCounts: [5, 6, 9] },
  { conversion: POUNDS_TO_OUNCES, claimedFactor: 10, largeCounts: [4, 5], smallCounts: [3, 7, 8] },
  { conversion: YARDS_TO_FEET, claimedFactor: 12, largeCounts: [4, 6, 7], smallCounts: [1, 2] },
];

const PET_SITUATIONS = [
  {
    animal: 'kitten',
    names: ['Mittens', 'Pepper', 'Tiger', 'Luna'],
    largeCounts: [2],
    superlative: 'heaviest',
    selectValue: Math.max,
    targetForm: 'large',
  },
  {
    animal: 'puppy',
    names: ['Biscuit', 'Scout', 'Daisy', 'Rocky'],
    largeCounts: [5, 6],
    superlative: 'heaviest',
    selectValue: Math.max,
    targetForm: 'small',
  },
  {
    animal: 'rabbit',
    names: ['Clover', 'Snowy', 'Hazel', 'Nibbles'],
    largeCounts: [3],
    superlative: 'lightest',
    selectValue: Math.min,
    targetForm: 'compound',
  },
  {
    animal: 'hen',
    names: ['Goldie', 'Pearl', 'Dot', 'Maple'],
    largeCounts: [4],
    superlative: 'lightest',
    selectValue: Math.min,
    targetForm: 'small',
  },
];

export function createConversionClaimQuestion(random) {
  return createFactorClaimQuestion(random, CLAIM_SITUATIONS);
}

export function createPetWeightsQuestion(random) {
  const { animal, names, superlative, ...situation } = random.pickInRotation(PET_SITUATIONS);
  const { measures, target, distractors, steps } = drawMeasureComparison(random, {
    ...situation,
    conversion: POUNDS_TO_OUNCES,
    step: 1,
  });
  const targetIndex = measures.indexOf(target);
  return createTapFigureQuestion({
    prompt: `A vet weighs each ${animal} in this table. Tap the row of the **${superlative}** one.`,
    figure: drawDataTable({
      headers: [capitalizeText(animal), 'Weight'],
      rows: measures.map((measure, index) => [names[index], formatShortMeasure(measure)]),
      tapTarget: 'row',
    }),
    answer: getLetter(targetIndex),
    distractors: mapResponses(distractors, (measure) => getOptionLetter(measures, measure)),
    clue: 'The table mixes pounds (lb) and ounces (oz). Change every weight to ounces.',
    steps: [...steps, `${names[targetIndex]} is the ${superlative}, at ${formatTotal(target)}.`],
  });
}
