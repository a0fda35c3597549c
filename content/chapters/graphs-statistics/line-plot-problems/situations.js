import { INCH } from '../shared/linePlots.js';

// Each noun takes "s" in the plural. `abovePhrase` fits "the bags {abovePhrase} 1/2 pound".
const SITUATIONS = [
  {
    title: 'Rain in Our Gauge',
    noun: 'day',
    measure: 'rainfall',
    unit: INCH,
    abovePhrase: 'that had more than',
    greatestAdjective: 'wettest',
    leastAdjective: 'driest',
  },
  {
    title: 'Craft Ribbons',
    noun: 'ribbon',
    measure: 'length',
    unit: { singular: 'yard', plural: 'yards' },
    abovePhrase: 'that are longer than',
    greatestAdjective: 'longest',
    leastAdjective: 'shortest',
  },
  {
    title: 'Bags of Cherries',
    noun: 'bag',
    measure: 'weight',
    unit: { singular: 'pound', plural: 'pounds' },
    abovePhrase: 'that weigh more than',
    greatestAdjective: 'heaviest',
    leastAdjective: 'lightest',
  },
  {
    title: 'Walks with the Dog',
    noun: 'walk',
    measure: 'distance',
    unit: { singular: 'mile', plural: 'miles' },
    abovePhrase: 'that were longer than',
    greatestAdjective: 'longest',
    leastAdjective: 'shortest',
  },
  {
    title: 'Our Rock Collection',
    noun: 'rock',
    measure: 'weight',
    unit: { singular: 'pound', plural: 'pounds' },
    abovePhrase: 'that are heavier than',
    greatestAdjective: 'heaviest',
    leastAdjective: 'lightest',
  },
];

/** Returns the question's situation on an axis of eighths from 0 to 1, unless `axis` differs. */
export function pickSituation(random, axis) {
  return { ...random.pickInRotation(SITUATIONS), denominator: 8, startNumerator: 0, ...axis };
}
