import {
  BLANK,
  createChoiceQuestion,
  createFraction,
  createFractionQuestion,
  createNumericQuestion,
  formatFraction,
  mapResponse,
  scaleFraction,
} from '../../../authoring/index.js';
import {
  applyEquivalenceAdditive,
  applyEquivalenceOneTermScaled,
  applyNumeratorDenominatorSwap,
} from '../../../misconceptions/rules/fractions.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { applyEquivalenceRules } from '../shared/equivalence.js';
import { drawLabeledBars } from '../shared/fraction.js';
import { explainNumeratorScaling } from './scalingSteps.js';

const SYMBOLIC_SCALINGS = [
  { denominator: 3, factor: 4 },
  { denominator: 5, factor: 2 },
  { denominator: 10, factor: 10 },
  { denominator: 4, factor: 3 },
  { denominator: 6, factor: 2 },
  { denominator: 2, factor: 5 },
  { denominator: 5, factor: 20 },
  { denominator: 4, factor: 2 },
];

// Each base is in simplest form.
const SIMPLIFICATIONS = [
  { base: createFraction(2, 3), factor: 4 },
  { base: createFraction(3, 5), factor: 2 },
  { base: createFraction(1, 4), factor: 3 },
  { base: createFraction(5, 6), factor: 2 },
  { base: createFraction(1, 2), factor: 5 },
  { base: createFraction(3, 4), factor: 2 },
];

/** Draws a pair that may exceed 1. A numerator of 1 would make the answer equal the factor. */
function drawSymbolicPair(random) {
  const { denominator, factor } = random.pickInRotation(SYMBOLIC_SCALINGS);
  const maxNumerator = denominator * factor === 100 ? denominator - 1 : denominator + 2;
  const base = random.drawUntil(
    () => createFraction(random.drawInteger(2, maxNumerator), denominator),
    ({ value }) => !Number.isInteger(value),
  );
  return { base, scaled: scaleFraction(base, factor), factor };
}

export function createMissingNumeratorQuestion(random) {
  const pair = drawSymbolicPair(random);
  const { base, scaled, factor } = pair;
  const { denominator } = scaled;
  return createNumericQuestion({
    prompt: `What numerator makes the fractions equivalent?\n${base} = ${formatFraction(BLANK, denominator)}`,
    answer: scaled.numerator,
    distractors: [
      ...applyEquivalenceRules(base, { denominator }),
      applyIntermediateResultAsAnswer(factor),
    ],
    clue: `Start with the denominators. What do you multiply ${base.denominator} by to get ${denominator}?`,
    steps: [
      ...explainNumeratorScaling(pair),
      `${base} = ${scaled}, so the numerator is ${scaled.numerator}.`,
    ],
  });
}

export function createMissingDenominatorQuestion(random) {
  const { base, scaled, factor } = drawSymbolicPair(random);
  const { numerator } = scaled;
  return createNumericQuestion({
    prompt: `What denominator makes the fractions equivalent?\n${base} = ${formatFraction(numerator, BLANK)}`,
    answer: scaled.denominator,
    distractors: applyEquivalenceRules(base, { numerator }),
    clue: `Start with the numerators. What do you multiply ${base.numerator} by to get ${numerator}?`,
    steps: [
      `The numerator was multiplied by ${factor}: ${base.numerator} × ${factor} = ${numerator}.`,
      `Multiply the denominator by ${factor} too: ${base.denominator} × ${factor} = ${scaled.denominator}.`,
      `${base} = ${scaled}, so the denominator is ${scaled.denominator}.`,
    ],
  });
}

/** Joins `knownTerm` and the missing term that `applyRule` gives into a fraction response. */
function applyRenamingRule(applyRule, fraction, knownTerm) {
  return mapResponse(applyRule(fraction, knownTerm), (missingTerm) =>
    formatFraction(knownTerm.numerator ?? missingTerm, knownTerm.denominator ?? missingTerm),
  );
}

export function createSimplestFormQuestion(random) {
  const { base, factor } = random.pickInRotation(SIMPLIFICATIONS);
  const scaled = scaleFraction(base, factor);
  const { numerator, denominator } = scaled;
  return createFractionQuestion({
    prompt: `Write ${scaled} in **simplest form**.`,
    answer: base,
    answerForm: 'simplest',
    distractors: [
      applyRenamingRule(applyEquivalenceOneTermScaled, scaled, { numerator: base.numerator }),
      applyRenamingRule(applyEquivalenceOneTermScaled, scaled, { denominator: base.denominator }),
      applyRenamingRule(applyEquivalenceAdditive, scaled, { numerator: 1 }),
    ],
    clue: `What is the greatest number that divides both ${numerator} and ${denominator} with nothing left over?`,
    steps: [
      `The greatest number that divides both ${numerator} and ${denominator} is ${factor}.`,
      `Group the parts: ${numerator} ÷ ${factor} = ${base.numerator} and ${denominator} ÷ ${factor} = ${base.denominator}.`,
      `The simplest form of ${scaled} is ${base}.`,
    ],
    explanationPicture: drawLabeledBars([scaled, base]),
  });
}

export function createEquivalentChoiceQuestion(random) {
  const pair = drawSymbolicPair(random);
  const { base, scaled, factor } = pair;
  return createChoiceQuestion({
    prompt: `Which fraction is equivalent to ${base}?`,
    answer: scaled,
    distractors: [
      applyRenamingRule(applyEquivalenceAdditive, base, { numerator: scaled.numerator }),
      applyRenamingRule(applyEquivalenceOneTermScaled, base, { denominator: scaled.denominator }),
      applyNumeratorDenominatorSwap(scaled),
    ],
    clue: `Test each fraction. Were ${base.numerator} and ${base.denominator} both multiplied by the same number?`,
    steps: [
      ...explainNumeratorScaling(pair),
      `Both numbers are multiplied by ${factor}, so ${base} = ${scaled}.`,
    ],
  });
}
