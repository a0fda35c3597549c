import {
  BLANK,
  createChoiceQuestion,
  createFraction,
  createNumericQuestion,
  formatFraction,
  formatList,
  mapResponse,
} from '../../../authoring/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { createWrongRenamings, drawNonUnitPair } from '../shared/equivalence.js';
import { drawLabeledBars } from '../shared/fraction.js';

const BOUNDS = [
  { superlative: 'greatest', symbol: '<', offset: -1, comparative: 'fewer' },
  { superlative: 'least', symbol: '>', offset: 1, comparative: 'more' },
];

export function createBoundaryNumeratorQuestion(random) {
  const { superlative, symbol, offset, comparative } = random.pickInRotation(BOUNDS);
  const { base, scaled } = drawNonUnitPair(random);
  const answer = createFraction(scaled.numerator + offset, scaled.denominator);
  return createNumericQuestion({
    prompt: `What is the **${superlative}** numerator that makes this true?\n${formatFraction(BLANK, scaled.denominator)} ${symbol} ${base}`,
    answer: answer.numerator,
    distractors: [
      { response: base.numerator + offset, misconceptionId: 'numerator-only-comparison' },
      applyIntermediateResultAsAnswer(scaled.numerator),
    ],
    clue: `Rename ${base} as ${scaled.partsName} so that the pieces are the same size.`,
    steps: [
      `${base} = ${scaled}, so you need ${comparative} than ${scaled.unitForm}.`,
      `${answer} ${symbol} ${scaled}, so the ${superlative} number that works is ${answer.numerator}.`,
    ],
  });
}

export function createValidReasonQuestion(random) {
  const { base, scaled } = drawNonUnitPair(random);
  const lesser = createFraction(
    random.drawInteger(base.numerator + 1, scaled.numerator - 1),
    scaled.denominator,
  );
  const [, additiveRenaming] = createWrongRenamings(base, scaled.denominator);
  const fractions = random.shuffleItems([base, lesser]);
  return createChoiceQuestion({
    prompt: `Which is greater, ${formatList(fractions, 'or')}? Choose the answer with a correct reason.`,
    answer: `${base}, because it is equal to ${scaled}`,
    distractors: [
      {
        response: `${lesser}, because ${lesser.numerator} is more than ${base.numerator}`,
        misconceptionId: 'numerator-only-comparison',
      },
      {
        response: `${lesser}, because ${lesser.partsName} are bigger pieces`,
        misconceptionId: 'larger-denominator-is-larger',
      },
      mapResponse(additiveRenaming, (response) => `${base}, because it is equal to ${response}`),
    ],
    clue: `How many ${scaled.partsName} make the same amount as ${base}?`,
    steps: [
      `Make the pieces the same size: ${base} = ${scaled}.`,
      `${scaled} > ${lesser}, so ${base} is greater.`,
    ],
    explanationPicture: drawLabeledBars(fractions),
  });
}
