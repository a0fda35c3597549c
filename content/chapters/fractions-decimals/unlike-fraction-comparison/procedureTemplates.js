import {
  createChoiceQuestion,
  createFraction,
  createNumericQuestion,
  formatList,
  getComplement,
  sortBy,
} from '../../../authoring/index.js';
import { applyFractionOrderRules } from '../../../misconceptions/rules/fractionComparison.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { createOrderQuestion, hasMisleadingNumerators, sortByValue } from '../shared/comparison.js';
import { drawEquivalentPair } from '../shared/equivalence.js';
import { drawLabeledBars, drawProperFraction, hasDistinctValues } from '../shared/fraction.js';
import {
  drawComparablePair,
  drawMisleadingSet,
  explainComparison,
  findCommonDenominator,
  formatRenamings,
  renameFraction,
} from './strategies.js';

// Each pair is a different number of parts apart.
const RENAMABLE_PAIRS = [
  { greater: createFraction(5, 6), lesser: createFraction(1, 4) },
  { greater: createFraction(3, 4), lesser: createFraction(5, 8) },
  { greater: createFraction(7, 10), lesser: createFraction(2, 5) },
  { greater: createFraction(3, 4), lesser: createFraction(1, 3) },
  { greater: createFraction(5, 6), lesser: createFraction(1, 2) },
];

/** Tells whether the lesser fraction has the greater numerator, and both can be renamed. */
function isMisleadingPair(greater, lesser) {
  return lesser.numerator > greater.numerator && Boolean(findCommonDenominator([greater, lesser]));
}

function drawTrueStatement(random) {
  const symbol = random.pickInRotation(['>', '<', '=', '<', '>']);
  if (symbol === '=') {
    const { base, scaled, factor } = drawEquivalentPair(random);
    return {
      statement: `${base} = ${scaled}`,
      reason: `Multiplying both numbers in ${base} by ${factor} gives ${scaled}.`,
      fractions: [base, scaled],
    };
  }
  const { greater, lesser } = drawComparablePair(random, isMisleadingPair);
  const fractions = symbol === '>' ? [greater, lesser] : [lesser, greater];
  return {
    statement: fractions.join(` ${symbol} `),
    reason: explainComparison(greater, lesser),
    fractions,
  };
}

/** Draws three false statements, each of which only its own misconception accepts. */
function drawFalseStatements(random) {
  const hasSameNumerator = (greater, lesser) => greater.numerator === lesser.numerator;
  const sizePair = drawComparablePair(random, hasSameNumerator);
  const countPair = drawComparablePair(
    random,
    (greater, lesser) =>
      hasSameNumerator(greater, lesser) && greater.numerator !== sizePair.greater.numerator,
  );
  const obviousPair = drawComparablePair(
    random,
    (greater, lesser) =>
      greater.denominator > lesser.denominator &&
      getComplement(greater).numerator < getComplement(lesser).numerator,
  );
  return [
    {
      response: `${sizePair.lesser} > ${sizePair.greater}`,
      misconceptionId: 'larger-denominator-is-larger',
    },
    {
      response: `${countPair.greater} = ${countPair.lesser}`,
      misconceptionId: 'numerator-only-comparison',
    },
    {
      response: `${obviousPair.greater} < ${obviousPair.lesser}`,
      misconceptionId: 'comparison-symbol-reversed',
    },
  ];
}

export function createTrueStatementQuestion(random) {
  const { statement, reason, fractions } = drawTrueStatement(random);
  return createChoiceQuestion({
    prompt: 'Which statement is true?',
    answer: statement,
    distractors: drawFalseStatements(random),
    clue: 'Test one pair at a time. If the numerators match, compare piece sizes. If nothing matches, rename.',
    steps: [reason, `The true statement is ${statement}.`],
    explanationPicture: drawLabeledBars(fractions),
  });
}

export function createPartsApartQuestion(random) {
  const { greater, lesser } = random.pickInRotation(RENAMABLE_PAIRS);
  const denominator = findCommonDenominator([greater, lesser]);
  const fractions = random.shuffleItems([greater, lesser]);
  const [greaterCount, lesserCount] = [greater, lesser].map(
    (fraction) => renameFraction(fraction, denominator).numerator,
  );
  const gap = createFraction(greaterCount - lesserCount, denominator);
  return createNumericQuestion({
    prompt: `Think of ${formatList(fractions)} as ${gap.partsName}. How many more ${gap.partsName} does the greater fraction have?`,
    answer: gap.numerator,
    distractors: [
      {
        response: Math.abs(greater.numerator - lesser.numerator),
        misconceptionId: 'numerator-only-comparison',
      },
      applyIntermediateResultAsAnswer(greaterCount),
    ],
    clue: `The pieces must be the same size first. How many ${gap.partsName} is each fraction?`,
    steps: [
      `Rename: ${formatRenamings(fractions, denominator)}.`,
      `Compare the counts: ${greaterCount} − ${lesserCount} = ${gap.numerator}.`,
      `${greater} is greater by ${gap.unitForm}.`,
    ],
  });
}

export function createGreatestFractionQuestion(random) {
  const { greatest, others, distractors, steps } = drawMisleadingSet(random);
  return createChoiceQuestion({
    prompt: 'Which fraction is the **greatest**?',
    answer: greatest,
    distractors,
    wrongChoices: others,
    clue: `Compare two at a time, starting with ${formatList(others.slice(0, 2))}. Keep the greater one each time.`,
    steps: [...steps, `The greatest fraction is ${greatest}.`],
  });
}

export function createOrderByRenamingQuestion(random) {
  const denominator = 12;
  const denominators = random.pickInRotation([
    [3, 4, 12],
    [2, 4, 6],
    [3, 6, 12],
  ]);
  const fractions = random.drawUntil(
    () => denominators.map((partCount) => drawProperFraction(random, [partCount])),
    (drawnFractions) =>
      hasDistinctValues(drawnFractions) &&
      hasMisleadingNumerators(sortByValue(drawnFractions)) &&
      applyFractionOrderRules(drawnFractions).length > 0,
  );
  const ascendingFractions = sortByValue(fractions);
  const renamedFractions = ascendingFractions.map((fraction) =>
    renameFraction(fraction, denominator),
  );
  return createOrderQuestion(random, {
    ascendingFractions,
    clue: `Find one denominator that works for ${formatList(sortBy(fractions, (fraction) => fraction.denominator))}.`,
    steps: [
      `Rename as twelfths: ${formatRenamings(ascendingFractions, denominator)}.`,
      `Now the pieces match: ${renamedFractions.join(' < ')}.`,
    ],
  });
}
