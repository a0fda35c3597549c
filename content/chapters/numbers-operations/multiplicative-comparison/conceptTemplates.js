import {
  createNumericQuestion,
  createTapFigureQuestion,
  getOptionLetter,
  mapResponse,
  pickChild,
} from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import {
  applyAdditiveComparisonSubstituted,
  applyMissingFactorBySubtraction,
} from '../../../misconceptions/rules/wordProblems.js';
import { drawComparisonFact, pickCollectors } from '../shared/comparisonStories.js';
import { drawComparisonTapes } from '../shared/comparisonTapes.js';

// Each product stays small enough for a child to count the parts of every tape.
const TAPE_COMPARISONS = [
  { partCount: 2, multiplier: 4, otherLength: 4 },
  { partCount: 3, multiplier: 3, otherLength: 12 },
  { partCount: 4, multiplier: 2, otherLength: 12 },
  { partCount: 2, multiplier: 5, otherLength: 5 },
];

export function createLongerTapeQuestion(random) {
  const { name } = pickChild(random);
  const { partCount, multiplier, otherLength } = random.pickInRotation(TAPE_COMPARISONS);
  const product = partCount * multiplier;
  const additive = applyAdditiveComparisonSubstituted(partCount, multiplier);
  const lengths = random.shuffleItems([product, additive.response, otherLength]);
  const getTapeLetter = (length) => getOptionLetter(lengths, length);
  const tapes = [
    { label: name, segments: createEqualSegments(partCount), isReference: true },
    ...lengths.map((length) => ({
      label: getTapeLetter(length),
      segments: createEqualSegments(length),
    })),
  ];
  return createTapFigureQuestion({
    prompt: `Tap the tape that is **${multiplier} times as long** as ${name}’s tape.`,
    figure: drawTapeDiagram({ tapes, tapTarget: 'tape' }),
    answer: getTapeLetter(product),
    distractors: [mapResponse(additive, getTapeLetter)],
    clue: `Count the parts in ${name}’s tape. Picture ${multiplier} copies of that tape in a row.`,
    steps: [
      `${name}’s tape has ${partCount} parts.`,
      `${multiplier} copies of it have ${multiplier} × ${partCount} = ${product} parts.`,
      `Tape ${getTapeLetter(product)} has ${product} parts.`,
    ],
  });
}

export function createReadMultiplierQuestion(random) {
  const { largerName, smallerName, items } = pickCollectors(random);
  const { multiplier, smaller, larger } = drawComparisonFact(random, 7);
  return createNumericQuestion({
    prompt: `The tapes show two friends’ ${items}. ${largerName} has how many **times as many** ${items} as ${smallerName}?`,
    picture: drawComparisonTapes({
      smallerName,
      largerName,
      multiplier,
      smallerLabel: smaller,
      largerLabel: larger,
    }),
    answer: multiplier,
    unit: 'times',
    distractors: [applyMissingFactorBySubtraction(larger, smaller)],
    clue: `How many copies of ${smallerName}’s tape fit in ${largerName}’s tape?`,
    steps: [
      `${largerName}’s tape is ${multiplier} copies of ${smallerName}’s tape.`,
      `Check with the numbers: ${multiplier} × ${smaller} = ${larger}.`,
      `${largerName} has ${multiplier} times as many ${items}.`,
    ],
  });
}
