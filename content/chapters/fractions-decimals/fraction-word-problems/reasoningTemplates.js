import {
  capitalizeText,
  createChoiceQuestion,
  createFraction,
  createMixedNumber,
  formatFractionAmount,
  formatList,
  formatYesNoChoice,
  getUnitName,
  pickChild,
  subtractMixedNumbers,
  sumMixedNumbers,
} from '../../../authoring/index.js';
import { sortByValue } from '../shared/comparison.js';
import { drawRegroupingAddends, explainRegroupedSum } from '../shared/mixedArithmetic.js';

const SITUATIONS = [
  {
    denominator: 4,
    unit: 'cup',
    material: 'flour',
    firstUse: 'for muffins',
    secondUse: 'for pancakes',
  },
  {
    denominator: 8,
    unit: 'yard',
    material: 'fabric',
    firstUse: 'for a cape',
    secondUse: 'for a flag',
  },
  {
    denominator: 6,
    unit: 'foot',
    material: 'wood',
    firstUse: 'for a sign',
    secondUse: 'for its post',
  },
  {
    denominator: 10,
    unit: 'meter',
    material: 'string',
    firstUse: 'for a banner',
    secondUse: 'for a mobile',
  },
];

export function createEnoughMaterialQuestion(random) {
  const { denominator, unit, material, firstUse, secondUse } = random.pickInRotation(SITUATIONS);
  const isEnough = random.pickInRotation([false, true]);
  const child = pickChild(random);
  const parts = drawRegroupingAddends(random, { denominator, maxWhole: 2 });
  const [smaller, larger] = sortByValue(parts);
  const total = sumMixedNumbers(parts);
  const supply = isEnough ? total.whole + 1 : total.whole;
  const pluralUnit = getUnitName(total, unit);
  const formatChoice = (amount) =>
    formatYesNoChoice(
      amount.value <= supply,
      `${capitalizeText(child.subject)} needs ${formatFractionAmount(amount, unit)} in all.`,
    );
  const addedDenominators = createMixedNumber(
    smaller.whole + larger.whole,
    createFraction(smaller.numerator + larger.numerator, 2 * denominator),
  );
  return createChoiceQuestion({
    prompt: `${child.name} has ${supply} ${pluralUnit} of ${material}. ${capitalizeText(child.subject)} needs ${formatFractionAmount(parts[0], unit)} ${firstUse} and ${formatFractionAmount(parts[1], unit)} ${secondUse}. Does ${child.subject} have enough ${material} for both?`,
    answer: formatChoice(total),
    distractors: [
      { response: formatChoice(addedDenominators), misconceptionId: 'denominators-added' },
      {
        response: formatChoice(subtractMixedNumbers(larger, smaller)),
        misconceptionId: 'keyword-operation-inverted',
      },
    ],
    wrongChoices: [formatChoice(createMixedNumber(total.whole + 1, total.fraction))],
    clue: `Find the total of ${formatList(parts)}. Then compare it with ${supply}.`,
    steps: [
      ...explainRegroupedSum(parts),
      isEnough
        ? `The total, ${total}, is less than ${supply}. Yes, there is enough ${material}.`
        : `The total, ${total}, is more than ${supply}. No, there is not enough ${material}.`,
    ],
  });
}
