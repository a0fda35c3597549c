import {
  createChoiceQuestion,
  createNumericQuestion,
  formatDenominatorWords,
} from '../../../authoring/index.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import { drawEquivalentPair, drawNonUnitPair, drawSubdividedBar } from '../shared/equivalence.js';
import { drawLabeledBars } from '../shared/fraction.js';

export function createPictureMultiplierQuestion(random) {
  const { base, scaled, factor } = drawEquivalentPair(random);
  return createNumericQuestion({
    prompt: `The picture shows that ${base} = ${scaled}. What number do you multiply both ${base.numerator} and ${base.denominator} by to get ${scaled}?`,
    picture: drawLabeledBars([base, scaled]),
    answer: factor,
    distractors: [applyMissingFactorBySubtraction(scaled.denominator, base.denominator)],
    clue: `Find one ${formatDenominatorWords(base.denominator, 1)} in the top bar. How many smaller parts fit under it?`,
    steps: [
      `Every part of the top bar was split into ${factor} smaller parts.`,
      `${base.numerator} × ${factor} = ${scaled.numerator} and ${base.denominator} × ${factor} = ${scaled.denominator}.`,
      `Both numbers were multiplied by ${factor}.`,
    ],
  });
}

export function createGroupingStepQuestion(random) {
  const { base, scaled, factor } = drawNonUnitPair(random);
  const bothTerms = `${scaled.numerator} and ${scaled.denominator}`;
  return createChoiceQuestion({
    prompt: `The bar shows ${scaled}, with its small parts in groups of ${factor}. Which step gives an equivalent fraction?`,
    picture: drawSubdividedBar(base, factor),
    answer: `Divide both ${bothTerms} by ${factor}.`,
    distractors: [
      {
        response: `Subtract ${factor} from both ${bothTerms}.`,
        misconceptionId: 'equivalence-additive',
      },
      {
        response: `Divide only the ${scaled.denominator} by ${factor}.`,
        misconceptionId: 'equivalence-one-term-scaled',
      },
    ],
    wrongChoices: [`Subtract ${factor} from only the ${scaled.numerator}.`],
    clue: `Count the shaded groups, then all the groups. How can you get those numbers from ${bothTerms}?`,
    steps: [
      `The shaded parts make ${scaled.numerator} ÷ ${factor} = ${base.numerator} groups.`,
      `The whole bar makes ${scaled.denominator} ÷ ${factor} = ${base.denominator} groups.`,
      `Divide both ${bothTerms} by ${factor} to get ${base}.`,
    ],
  });
}
