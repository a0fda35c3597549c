import {
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  formatList,
  pickChild,
} from '../../../authoring/index.js';
import { applyTrivialFactorsOmitted } from '../../../misconceptions/rules/factorsPatterns.js';
import {
  drawFactorArrays,
  formatFactorPairs,
  listFactors,
  listMultiples,
} from '../shared/factors.js';

const PACK_SITUATIONS = [
  { items: 'hot dog buns', pack: 'bags', packSize: 8 },
  { items: 'juice boxes', pack: 'packs', packSize: 6 },
  { items: 'batteries', pack: 'packs', packSize: 4 },
];

const ARRANGEMENT_SITUATIONS = [
  { verb: 'sets up', items: 'chairs', group: 'row', itemCount: 24 },
  { verb: 'plants', items: 'tulips', group: 'row', itemCount: 16 },
  { verb: 'stacks', items: 'coins', group: 'pile', itemCount: 30 },
  { verb: 'lays out', items: 'photos', group: 'row', itemCount: 21 },
  { verb: 'parks', items: 'toy cars', group: 'line', itemCount: 18 },
];

export function createFullPacksQuestion(random) {
  const child = pickChild(random);
  const { items, pack, packSize } = random.pickInRotation(PACK_SITUATIONS);
  const [packCount, ...otherCounts] = random.pickItems([4, 5, 6, 7, 8, 9], 3);
  const answer = packCount * packSize;
  return createChoiceQuestion({
    prompt: `${capitalizeText(items)} come in ${pack} of ${packSize}. ${child.name} buys only full ${pack}. Which could be the number of ${items} ${child.subject} buys?`,
    answer,
    distractors: [{ response: packSize / 2, misconceptionId: 'factor-multiple-swap' }],
    wrongChoices: otherCounts.map((count) => count * packSize + 2),
    clue: `How many ${items} are in two ${pack}? How many are in three? Keep going.`,
    steps: [
      `The total must be a multiple of ${packSize}: ${listMultiples(packSize, 3).join(', ')}, and so on.`,
      `${packCount} × ${packSize} = ${answer}, so ${packCount} full ${pack} hold ${answer} ${items}.`,
    ],
  });
}

export function createEqualArrangementsQuestion(random) {
  const child = pickChild(random);
  const { verb, items, group, itemCount } = random.pickInRotation(ARRANGEMENT_SITUATIONS);
  const factors = listFactors(itemCount);
  return createNumericQuestion({
    prompt: `${child.name} ${verb} ${itemCount} ${items} in equal ${group}s. Any factor of ${itemCount} can be the size of a ${group}. How many different ${group} sizes can ${child.subject} choose from?`,
    answer: factors.length,
    unit: 'sizes',
    distractors: [applyTrivialFactorsOmitted(factors.length)],
    clue: `List every factor pair of ${itemCount}. Then count the different numbers in your list.`,
    steps: [
      `The factor pairs are ${formatFactorPairs(itemCount)}.`,
      `Either number in a pair works, so a ${group} can have ${formatList(factors, 'or')} ${items}.`,
      `That is ${factors.length} different sizes.`,
    ],
    explanationPicture: drawFactorArrays(itemCount),
  });
}
