import {
  assignLetters,
  BLANK,
  createChoiceQuestion,
  createFraction,
  createNumericQuestion,
  createTapFigureQuestion,
  formatFraction,
  formatList,
  sortBy,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { sortByValue } from '../shared/comparison.js';
import { DENOMINATORS, drawLabeledBars, PROPER_FRACTIONS } from '../shared/fraction.js';
import { findCommonDenominator, formatRenamings } from './strategies.js';

const EXTREMES = [
  {
    superlative: 'greatest',
    pieceSize: 'biggest',
    partCount: 'fewest',
    answerIndex: 0,
    oppositeIndex: -1,
  },
  {
    superlative: 'least',
    pieceSize: 'smallest',
    partCount: 'most',
    answerIndex: -1,
    oppositeIndex: 0,
  },
];

const DENOMINATOR_PAIRS = [
  [2, 3],
  [4, 6],
  [2, 5],
];

/** Draws four fractions with one numerator, and asks for the greatest or the least in turn. */
function drawSameNumeratorSet(random) {
  const extreme = random.pickInRotation(EXTREMES);
  const numerator = random.pickInRotation([2, 3, 4]);
  const candidates = PROPER_FRACTIONS.filter((fraction) => fraction.numerator === numerator);
  const fractions = random.pickItems(candidates, 4);
  const byDenominator = sortBy(fractions, ({ denominator }) => denominator);
  return {
    ...extreme,
    numerator,
    fractions,
    target: byDenominator.at(extreme.answerIndex),
    opposite: byDenominator.at(extreme.oppositeIndex),
  };
}

export function createSameNumeratorBarQuestion(random) {
  const { superlative, pieceSize, partCount, numerator, fractions, target, opposite } =
    drawSameNumeratorSet(random);
  const { answer, distractors } = assignLetters(fractions, {
    answer: target,
    distractors: [{ response: opposite, misconceptionId: 'larger-denominator-is-larger' }],
  });
  return createTapFigureQuestion({
    prompt: `Imagine shading ${numerator} parts of each bar. Tap the bar that would show the **${superlative}** fraction.`,
    figure: drawFractionBar({
      bars: fractions.map(({ denominator }) => ({ denominator })),
      isTappable: true,
    }),
    answer,
    distractors,
    clue: `Every bar gets ${numerator} shaded parts, so compare the sizes of the parts.`,
    steps: [
      `The bar with the ${partCount} parts has the ${pieceSize} parts: ${target.partsName}.`,
      `${target} is the ${superlative} fraction, in Bar ${answer}.`,
    ],
  });
}

export function createDenominatorCardQuestion(random) {
  const { superlative, pieceSize, partCount, numerator, fractions, target, opposite } =
    drawSameNumeratorSet(random);
  const denominators = fractions.map(({ denominator }) => denominator);
  return createNumericQuestion({
    prompt: `You may use ${formatList(denominators, 'or')} as the denominator. Which one makes the **${superlative}** fraction?\n${formatFraction(numerator, BLANK)}`,
    answer: target.denominator,
    distractors: [
      { response: opposite.denominator, misconceptionId: 'larger-denominator-is-larger' },
    ],
    clue: `You get ${numerator} pieces no matter what. What happens to the pieces when a whole is cut into more parts?`,
    steps: [
      `The ${superlative} fraction needs the ${pieceSize} pieces, so cut the whole into the ${partCount} parts.`,
      `Use ${target.denominator} to make ${target}.`,
    ],
    explanationPicture: drawLabeledBars(sortByValue(fractions)),
  });
}

export function createCommonDenominatorQuestion(random) {
  const [smaller, larger] = random.pickInRotation(DENOMINATOR_PAIRS);
  const fractions = [smaller, larger].map((denominator) =>
    createFraction(random.pickItem([1, denominator - 1]), denominator),
  );
  const answer = findCommonDenominator(fractions);
  const singleMultiples = DENOMINATORS.filter(
    (candidate) => (candidate % smaller === 0) !== (candidate % larger === 0),
  );
  return createChoiceQuestion({
    prompt: `You want to compare ${formatList(fractions)}. Which number works as a **common denominator**?`,
    answer,
    wrongChoices: random.shuffleItems(singleMultiples),
    clue: `Skip-count by ${smaller}, then by ${larger}. Which number is in both lists?`,
    steps: [
      `A common denominator must be a multiple of both ${smaller} and ${larger}.`,
      `The number ${answer} works: ${formatRenamings(fractions, answer)}.`,
    ],
  });
}
