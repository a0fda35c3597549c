import {
  createChoiceQuestion,
  createFraction,
  createTapFigureQuestion,
  formatSum,
  repeatItem,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { createSumBar } from '../shared/fraction.js';
import { adjustGreatestAddend, splitDenominator } from './splits.js';

// A bar can also show twice each denominator.
const BAR_ADDENDS = [
  [createFraction(1, 4), createFraction(2, 4)],
  [createFraction(3, 5), createFraction(1, 5)],
  [createFraction(2, 6), createFraction(3, 6)],
  [createFraction(4, 6), createFraction(1, 6)],
];

// Each numerator divides its denominator, so that a split denominator is a whole number.
const UNIT_SUM_FRACTIONS = [
  createFraction(3, 6),
  createFraction(4, 8),
  createFraction(3, 12),
  createFraction(4, 12),
];

export function createSumBarQuestion(random) {
  const addends = random.pickInRotation(BAR_ADDENDS);
  const [first, second] = addends;
  const bar = createSumBar(addends);
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: bar,
    distractors: [
      {
        response: { ...bar, denominator: 2 * bar.denominator },
        misconceptionId: 'denominators-added',
      },
    ],
    wrongOptions: [-1, 1].map((partCount) =>
      createSumBar(adjustGreatestAddend(addends, partCount)),
    ),
  });
  return createTapFigureQuestion({
    prompt: `Tap the bar that shows ${first} + ${second}.`,
    figure: drawFractionBar({ bars: options, isTappable: true }),
    answer,
    distractors,
    clue: `Find the bars that are cut into ${first.partsName}. Then count the parts in each pattern.`,
    steps: [
      `The parts are ${first.partsName}, so the whole bar has ${bar.denominator} parts.`,
      `Bar ${answer} has ${first} shaded and ${second} striped.`,
    ],
  });
}

export function createUnitSumQuestion(random) {
  const fraction = random.pickInRotation(UNIT_SUM_FRACTIONS);
  const { numerator, denominator } = fraction;
  const addends = repeatItem(createFraction(1, denominator), numerator);
  return createChoiceQuestion({
    prompt: `Which sum is equal to ${fraction}?`,
    answer: formatSum(addends),
    distractors: [
      { response: formatSum(splitDenominator(addends)), misconceptionId: 'denominators-added' },
      {
        response: formatSum(repeatItem(createFraction(denominator, 1), numerator)),
        misconceptionId: 'numerator-denominator-swap',
      },
    ],
    wrongChoices: [formatSum(addends.slice(1))],
    clue: `Picture ${fraction} on a bar. What fraction is just one piece?`,
    steps: [
      `${fraction} is ${numerator} pieces, and each piece is ${fraction.unitFraction}.`,
      `${fraction} = ${formatSum(addends)}.`,
    ],
    explanationPicture: drawFractionBar({ bars: [{ ...fraction, hasPartLabels: true }] }),
  });
}
