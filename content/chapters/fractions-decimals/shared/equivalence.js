import { createFraction, mapResponses, scaleFraction } from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import {
  applyEquivalenceAdditive,
  applyEquivalenceOneTermScaled,
} from '../../../misconceptions/rules/fractions.js';
import { drawProperFraction } from './fraction.js';

/** Cuts that keep both denominators at 12 or less, ordered so that neighbors differ. */
const DRAWABLE_SCALINGS = [
  { denominator: 3, factor: 2 },
  { denominator: 4, factor: 3 },
  { denominator: 5, factor: 2 },
  { denominator: 2, factor: 4 },
  { denominator: 6, factor: 2 },
  { denominator: 3, factor: 4 },
  { denominator: 4, factor: 2 },
  { denominator: 2, factor: 3 },
];

/** Returns `{ base, scaled, factor }` for a fraction below 1, taking `scalings` in rotation. */
export function drawEquivalentPair(random, scalings = DRAWABLE_SCALINGS) {
  const { denominator, factor } = random.pickInRotation(scalings);
  const base = drawProperFraction(random, [denominator]);
  return { base, scaled: scaleFraction(base, factor), factor };
}

/** Like `drawEquivalentPair`, with a `base.numerator` of at least 2. */
export function drawNonUnitPair(random) {
  const scalings = DRAWABLE_SCALINGS.filter(({ denominator }) => denominator > 2);
  return random.drawUntil(
    () => drawEquivalentPair(random, scalings),
    ({ base }) => base.numerator > 1,
  );
}

/**
 * Returns the distractors for the missing term of a fraction that equals `fraction`.
 * @param {{ numerator: number } | { denominator: number }} knownTerm
 */
export function applyEquivalenceRules(fraction, knownTerm) {
  return [
    applyEquivalenceOneTermScaled(fraction, knownTerm),
    applyEquivalenceAdditive(fraction, knownTerm),
  ].filter(({ response }) => response > 0);
}

/** Returns distractors whose responses are wrong renamings of `fraction` with `denominator`. */
export function createWrongRenamings(fraction, denominator) {
  return mapResponses(applyEquivalenceRules(fraction, { denominator }), (response) =>
    createFraction(response, denominator),
  );
}

/** Draws a fraction up to 1, with the denominator of `scaled`, that no rule gives for `base`. */
export function drawUnrelatedRenaming(random, { base, scaled }) {
  const { numerator, denominator } = scaled;
  const usedNumerators = [
    numerator,
    ...applyEquivalenceRules(base, { denominator }).map(({ response }) => response),
  ];
  return random.drawUntil(
    () => createFraction(random.drawInteger(1, denominator), denominator),
    (fraction) => !usedNumerators.includes(fraction.numerator),
  );
}

/** Draws `base` as a bar whose parts dashed lines cut into `factor` pieces each. */
export function drawSubdividedBar(base, factor) {
  return drawFractionBar({ bars: [{ ...base, subdivisionCount: factor }] });
}
