import {
  createChoiceQuestion,
  createFraction,
  createRange,
  createTapFigureQuestion,
  formatSum,
  getLetter,
  pickChild,
  pickChildren,
  subtractFractions,
  sumFractions,
} from '../../../authoring/index.js';
import { applyDenominatorsAdded } from '../../../misconceptions/rules/fractions.js';
import { drawAddends } from '../shared/fraction.js';
import { drawComparisonTapes } from './diagrams.js';

// A total story gives both parts. A part story gives the total and the first part.
const EQUATION_STORIES = [
  {
    isTotalUnknown: true,
    denominator: 4,
    reason: 'The starting amount is the total of the used part and the part that is left.',
    formatStory: ({ name }, [used, left]) =>
      `${name} uses ${used} pound of cheese and has ${left} pound left. How much cheese was there at first?`,
  },
  {
    isTotalUnknown: false,
    denominator: 10,
    reason: 'The whole walk is the total, and the part still to go is missing.',
    formatStory: ({ name }, [total, part]) =>
      `The walk to school is ${total} mile. ${name} has gone ${part} mile. How much farther is there to walk?`,
  },
  {
    isTotalUnknown: true,
    denominator: 10,
    reason: 'The plant is the shorter one, so the stick matches the plant plus the gap.',
    formatStory: ({ name }, [height, gap]) =>
      `${name}’s plant is ${height} meter tall. It is ${gap} meter shorter than the stick beside it. How tall is the stick?`,
  },
  {
    isTotalUnknown: false,
    denominator: 12,
    reason: 'The time in all is the total, and the part spent on math is missing.',
    formatStory: ({ name }, [total, part]) =>
      `${name} spends ${total} of an hour on spelling and math. Spelling takes ${part} of an hour. How long does math take?`,
  },
  {
    isTotalUnknown: false,
    denominator: 8,
    reason: 'The story compares two lengths, and the gap between them is missing.',
    formatStory: ({ name }, [longer, shorter]) =>
      `${name} finds a beetle ${longer} inch long and an ant ${shorter} inch long. How much longer is the beetle?`,
  },
];

const ACTIVITIES = [
  { pastVerb: 'swam', verb: 'swim', unit: 'mile' },
  { pastVerb: 'jogged', verb: 'jog', unit: 'mile' },
  { pastVerb: 'paddled', verb: 'paddle', unit: 'kilometer' },
  { pastVerb: 'skated', verb: 'skate', unit: 'kilometer' },
];

// Each smaller amount and each gap is wide enough for its brace to be a region.
const COMPARED_AMOUNTS = [
  { larger: createFraction(5, 8), smaller: createFraction(3, 8) },
  { larger: createFraction(9, 10), smaller: createFraction(5, 10) },
  { larger: createFraction(7, 10), smaller: createFraction(4, 10) },
  { larger: createFraction(3, 5), smaller: createFraction(2, 5) },
];

export function createStoryEquationQuestion(random) {
  const { isTotalUnknown, denominator, reason, formatStory } =
    random.pickInRotation(EQUATION_STORIES);
  const amounts = random.drawUntil(
    () => drawAddends(random, { denominator }),
    ([first, second]) => first.numerator > second.numerator,
  );
  const sumEquation = `${formatSum(amounts)} = ${sumFractions(amounts)}`;
  const difference = subtractFractions(...amounts);
  const formatDifference = (result) => `${amounts.join(' − ')} = ${result}`;
  const [answer, opposite] = isTotalUnknown
    ? [sumEquation, formatDifference(difference)]
    : [formatDifference(difference), sumEquation];
  const addedDenominators = applyDenominatorsAdded(amounts);
  const wrongSumEquation = `${formatSum(amounts)} = ${addedDenominators.response}`;
  return createChoiceQuestion({
    prompt: `${formatStory(pickChild(random), amounts)} Choose the equation that solves it.`,
    answer,
    distractors: [
      { response: opposite, misconceptionId: 'keyword-operation-inverted' },
      { ...addedDenominators, response: wrongSumEquation },
    ],
    wrongChoices: [formatDifference(difference.numerator)],
    clue: `Picture the story. Should the answer be greater or less than ${amounts[0]}?`,
    steps: [reason, `${isTotalUnknown ? 'Add' : 'Subtract'} and keep the denominator: ${answer}.`],
  });
}

export function createUnknownBraceQuestion(random) {
  const { pastVerb, verb, unit } = random.pickInRotation(ACTIVITIES);
  const { larger, smaller } = random.pickInRotation(COMPARED_AMOUNTS);
  const [first, second] = pickChildren(random, 2);
  const letters = random.shuffleItems(createRange(4).map(getLetter));
  const [largerLetter, smallerLetter, gapLetter, totalLetter] = letters;
  const { question, answer, opposite, meaning } = random.pickInRotation([
    {
      question: `How much farther did ${first.name} ${verb}?`,
      answer: gapLetter,
      opposite: totalLetter,
      meaning: 'the gap between the two distances',
    },
    {
      question: `How far did they ${verb} in all?`,
      answer: totalLetter,
      opposite: gapLetter,
      meaning: 'both distances put together',
    },
  ]);
  return createTapFigureQuestion({
    prompt: `${first.name} ${pastVerb} ${larger} ${unit}, and ${second.name} ${pastVerb} ${smaller} ${unit}. ${question} Tap the letter that marks this distance.`,
    figure: drawComparisonTapes({ first, second, larger, smaller, letters }),
    answer,
    distractors: [{ response: opposite, misconceptionId: 'keyword-operation-inverted' }],
    clue: `First find the letters for ${larger} and ${smaller}. What do the other two letters mark?`,
    steps: [
      `Letter ${largerLetter} marks ${first.name}’s ${larger} ${unit}, and letter ${smallerLetter} marks ${second.name}’s ${smaller} ${unit}.`,
      `The question asks for ${meaning}, which is letter ${answer}.`,
    ],
  });
}
