import {
  createChoiceQuestion,
  formatClaimConclusion,
  formatYesNoChoice,
  pickChild,
  pickChildren,
  sortBy,
} from '../../../authoring/index.js';
import { drawDecimalGrid } from '../../../figures/decimalGrid.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import {
  drawAscendingDecimals,
  drawUnequalLengthPair,
  explainOrder,
  explainTenthsComparison,
  misreadTenthsAsHundredths,
} from './comparisons.js';

const SQUARE_WHOLES = [
  { verb: 'eats', noun: 'pan of cornbread', pluralNoun: 'pans' },
  { verb: 'paints', noun: 'poster', pluralNoun: 'posters' },
  { verb: 'rakes', noun: 'lawn', pluralNoun: 'lawns' },
];

export function createBetweenDecimalQuestion(random) {
  const whole = random.pickInRotation([0, 4, 1]);
  const [tooSmall, lower, answer, upper, tooLarge] = drawAscendingDecimals(
    random,
    [2, 2, 1, 1, 2],
    whole,
  );
  return createChoiceQuestion({
    prompt: `Which decimal is **between** ${lower} and ${upper}?`,
    answer,
    // Read as whole numbers, 0.21 is between 0.6 and 0.35. If shorter is greater, 0.82 is.
    distractors: [
      { response: tooSmall, misconceptionId: 'decimal-longer-is-larger' },
      { response: tooLarge, misconceptionId: 'decimal-shorter-is-larger' },
    ],
    wrongChoices: [misreadTenthsAsHundredths(answer)],
    clue: `Write ${upper} with two decimal places. Do the same for any choice that has only one.`,
    steps: [...explainOrder([lower, answer, upper]), `So ${answer} is between them.`],
  });
}

export function createDigitCountClaimQuestion(random) {
  const child = pickChild(random);
  const [lesser, greater] = drawUnequalLengthPair(random, random.drawInteger(0, 5));
  const [shorter, longer] = sortBy([lesser, greater], (decimal) => decimal.length);
  const claimedGreater = random.pickInRotation([lesser, lesser, greater]);
  const claimedLesser = claimedGreater === greater ? lesser : greater;
  const formatChoice = (decimal, reason) =>
    formatYesNoChoice(
      decimal === claimedGreater,
      `${decimal} is greater because it has ${reason}.`,
    );
  return createChoiceQuestion({
    prompt: `${child.name} says, “${claimedGreater} is greater than ${claimedLesser}.” Is ${child.subject} right, and why?`,
    answer: formatChoice(greater, 'more tenths'),
    distractors: [
      {
        response: formatChoice(longer, 'more digits'),
        misconceptionId: 'decimal-longer-is-larger',
      },
      {
        response: formatChoice(shorter, 'fewer digits'),
        misconceptionId: 'decimal-shorter-is-larger',
      },
    ],
    wrongChoices: [formatChoice(lesser, 'more tenths')],
    clue: 'Line up the decimal points. What is the first place where the digits are different?',
    steps: [
      explainTenthsComparison(lesser, greater),
      `The number of digits does not matter. ${greater} is greater, so ${formatClaimConclusion(child, claimedGreater === greater)}`,
    ],
    explanationPicture: drawPlaceValueChart({
      values: [greater, lesser],
      highlights: [{ placeValue: 0.1 }],
    }),
  });
}

export function createDifferentWholesQuestion(random) {
  const { verb, noun, pluralNoun } = random.pickInRotation(SQUARE_WHOLES);
  const [largeOwner, smallOwner] = pickChildren(random, 2).map(({ name }) => name);
  const tenthCount = random.pickInRotation([2, 5, 7]);
  const decimal = `0.${tenthCount}`;
  const portions = random.shuffleItems([
    { label: largeOwner, size: 'large', scale: 1 },
    { label: smallOwner, size: 'small', scale: 0.6 },
  ]);
  const story = portions.map(
    ({ label, size }) => `${label} ${verb} ${decimal} of a ${size} ${noun}.`,
  );
  return createChoiceQuestion({
    prompt: `${story.join(' ')} Who ${verb} more?`,
    picture: drawDecimalGrid({
      grids: portions.map(({ label, scale }) => ({
        partCount: 10,
        shadedCount: tenthCount,
        label,
        scale,
      })),
    }),
    answer: `${largeOwner}, because each tenth is bigger.`,
    distractors: [
      {
        response: `Neither, because both parts are ${decimal}.`,
        misconceptionId: 'whole-size-ignored',
      },
    ],
    wrongChoices: [
      `${smallOwner}, because each tenth is smaller.`,
      `${largeOwner}, because there are more tenths.`,
    ],
    clue: `Look at the two ${pluralNoun}. Is one tenth of each the same size?`,
    steps: [
      `Each child ${verb} ${tenthCount} tenths, but the two wholes are different sizes.`,
      `A larger whole has bigger tenths, so ${largeOwner} ${verb} more.`,
    ],
  });
}
