import { formatProductEquation } from '../../../authoring/index.js';
import { drawNearbyNumber } from '../shared/nearbyNumber.js';

const SITUATIONS = [
  {
    items: 'pencils',
    groups: 'boxes',
    groupSizes: [18, 32, 48, 72],
    formatOpening: (count, size) => `A teacher has ${count} boxes of ${size} pencils.`,
    formatDecrease: (amount) => `She hands out ${amount} pencils.`,
    formatIncrease: (amount) => `She finds ${amount} more in a closet.`,
    question: 'How many pencils does she have now?',
  },
  {
    items: 'rolls',
    groups: 'trays',
    groupSizes: [28, 32, 42, 48],
    formatOpening: (count, size) => `A baker makes ${count} trays of ${size} rolls.`,
    formatDecrease: (amount) => `He sells ${amount} rolls.`,
    formatIncrease: (amount) => `Later he bakes ${amount} more rolls.`,
    question: 'How many rolls does he have now?',
  },
  {
    items: 'cards',
    groups: 'packs',
    groupSizes: [18, 32, 48, 52],
    formatOpening: (count, size) => `You start with ${count} packs of ${size} trading cards.`,
    formatDecrease: (amount) => `You give ${amount} cards to a cousin.`,
    formatIncrease: (amount) => `A cousin gives you ${amount} more cards.`,
    question: 'How many cards do you have now?',
  },
  {
    items: 'peaches',
    groups: 'crates',
    groupSizes: [42, 48, 52, 72],
    formatOpening: (count, size) => `A market has ${count} crates of ${size} peaches.`,
    formatDecrease: (amount) => `Shoppers buy ${amount} peaches.`,
    formatIncrease: (amount) => `A farmer brings ${amount} more peaches.`,
    question: 'How many peaches does the market have now?',
  },
  {
    items: 'balloons',
    groups: 'bags',
    groupSizes: [42, 48, 72],
    formatOpening: (count, size) => `A clown brings ${count} bags of ${size} balloons to a fair.`,
    formatDecrease: (amount) => `She gives away ${amount} balloons.`,
    formatIncrease: (amount) => `She buys ${amount} more balloons there.`,
    question: 'How many balloons does she have now?',
  },
  {
    items: 'stickers',
    groups: 'sheets',
    groupSizes: [18, 28, 32, 42],
    formatOpening: (count, size) => `A dentist has ${count} sheets of ${size} stickers.`,
    formatDecrease: (amount) => `He gives ${amount} stickers to children.`,
    formatIncrease: (amount) => `He gets ${amount} more stickers in the mail.`,
    question: 'How many stickers does he have now?',
  },
  {
    items: 'fish',
    groups: 'buckets',
    groupSizes: [28, 32, 38, 52],
    formatOpening: (count, size) => `A zookeeper has ${count} buckets with ${size} fish in each.`,
    formatDecrease: (amount) => `She feeds ${amount} fish to the penguins.`,
    formatIncrease: (amount) => `A helper brings her ${amount} more fish.`,
    question: 'How many fish does she have now?',
  },
  {
    items: 'bottles',
    groups: 'cases',
    groupSizes: [18, 28, 32, 48],
    formatOpening: (count, size) => `A coach has ${count} cases of ${size} water bottles.`,
    formatDecrease: (amount) => `He hands out ${amount} bottles on field day.`,
    formatIncrease: (amount) => `Parents bring him ${amount} more bottles.`,
    question: 'How many bottles does he have now?',
  },
];

/**
 * Draws a story in which equal groups make a `product`, and then a `change` is added or taken away.
 * `groupSize` and `change` are within 2 of a multiple of ten, so that an estimate is close.
 * @param {'+' | '−'} operator
 */
export function drawSupplyStory(random, operator) {
  const situation = random.pickInRotation(SITUATIONS);
  const groupCount = random.pickInRotation([4, 7, 5, 8, 6]);
  const groupSize = random.pickItem(situation.groupSizes);
  const product = groupCount * groupSize;
  const roundedChange =
    10 * random.drawInteger(Math.round(product * 0.03), Math.round(product * 0.07));
  const change = drawNearbyNumber(random, roundedChange, 2);
  const isIncrease = operator === '+';
  const sign = isIncrease ? 1 : -1;
  const formatChange = isIncrease ? situation.formatIncrease : situation.formatDecrease;
  const text = `${situation.formatOpening(groupCount, groupSize)} ${formatChange(change)} ${situation.question}`;
  const { items, groups } = situation;
  const result = product + sign * change;
  const roundedSize = Math.round(groupSize / 10) * 10;
  const estimate = {
    groupSize: roundedSize,
    change: roundedChange,
    result: groupCount * roundedSize + sign * roundedChange,
  };
  return {
    text,
    items,
    groups,
    groupCount,
    groupSize,
    product,
    operator,
    change,
    result,
    estimate,
  };
}

export function explainSupplyStory(story) {
  const { items, groups, groupCount, groupSize, product, operator, change, result } = story;
  const action = operator === '+' ? 'add the extra ones' : 'subtract the ones that are gone';
  return [
    `First count the ${items} from all the ${groups}: ${formatProductEquation([groupCount, groupSize])}.`,
    `Then ${action}: ${product} ${operator} ${change} = ${result} ${items}.`,
  ];
}
