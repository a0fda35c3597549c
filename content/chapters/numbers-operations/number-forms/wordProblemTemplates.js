import {
  createNumericQuestion,
  formatNumberWords,
  formatPlaceCount,
  formatSum,
  formatText,
  joinDigits,
  NONZERO_DIGITS,
  sumBy,
} from '../../../authoring/index.js';
import {
  applyNumberPartsConcatenated,
  applyZeroPlaceholderOmitted,
} from '../../../misconceptions/rules/placeValue.js';
import {
  drawNumberWithZeros,
  formatNonzeroPlaces,
  solveWordsToDigits,
} from './numbersWithZeros.js';

const WRITTEN_AMOUNTS = [
  {
    opening: 'A prize check is for',
    noun: 'dollars',
    unit: '$',
    digitCount: 5,
    emptyPlaceValues: [100, 1],
  },
  {
    opening: 'A pilot says that today’s flight is',
    noun: 'miles',
    unit: 'miles',
    digitCount: 4,
    emptyPlaceValues: [100, 10],
  },
  {
    opening: 'A reporter says that the big game had',
    noun: 'fans',
    unit: 'fans',
    digitCount: 5,
    emptyPlaceValues: [100],
  },
  {
    opening: 'A sign says that a town is home to',
    noun: 'people',
    unit: 'people',
    digitCount: 5,
    emptyPlaceValues: [1000, 10],
  },
];

const LARGE_PACK_SIZE = 1000;
const SMALL_PACK_SIZE = 10;
const STOCK_SITUATIONS = [
  { shop: 'craft store', items: 'beads', largePack: 'tubs', smallPack: 'bags' },
  { shop: 'hardware store', items: 'nails', largePack: 'buckets', smallPack: 'packs' },
  { shop: 'post office', items: 'stamps', largePack: 'boxes', smallPack: 'strips' },
  { shop: 'garden shop', items: 'seeds', largePack: 'jars', smallPack: 'packets' },
  { shop: 'party store', items: 'balloons', largePack: 'cartons', smallPack: 'bags' },
];

export function createWrittenAmountQuestion(random) {
  const { opening, noun, unit, ...layout } = random.pickInRotation(WRITTEN_AMOUNTS);
  const value = drawNumberWithZeros(random, layout);
  return createNumericQuestion({
    prompt: `${opening} **${formatNumberWords(value)}** ${noun}. Write the number of ${noun} with digits.`,
    ...solveWordsToDigits(value),
    unit,
    clue: `Draw three boxes after the thousands. Which boxes does “${formatNumberWords(value % 1000)}” fill?`,
  });
}

export function createStockCountQuestion(random) {
  const { shop, items, largePack, smallPack } = random.pickInRotation(STOCK_SITUATIONS);
  const largeCount = joinDigits([random.drawInteger(1, 3), random.pickItem(NONZERO_DIGITS)]);
  const smallCount = random.drawInteger(2, 9);
  const parts = [largeCount * LARGE_PACK_SIZE, smallCount * SMALL_PACK_SIZE];
  const answer = sumBy(parts);
  return createNumericQuestion({
    prompt: formatText`A ${shop} has ${largeCount} ${largePack} of ${LARGE_PACK_SIZE} ${items} and ${smallCount} ${smallPack} of ${SMALL_PACK_SIZE} ${items}. How many ${items} is that in all?`,
    answer,
    unit: items,
    distractors: [applyZeroPlaceholderOmitted(answer), applyNumberPartsConcatenated(parts)],
    clue: `The ${largePack} hold ${formatPlaceCount(largeCount, LARGE_PACK_SIZE)}. Write that number with digits first.`,
    steps: [
      formatText`The ${largePack} hold ${formatPlaceCount(largeCount, LARGE_PACK_SIZE)}. That is ${formatNonzeroPlaces(parts[0])}, or ${parts[0]}.`,
      formatText`The ${smallPack} hold ${formatPlaceCount(smallCount, SMALL_PACK_SIZE)}, or ${parts[1]}.`,
      formatText`${formatSum(parts)} = ${answer} ${items}.`,
    ],
  });
}
