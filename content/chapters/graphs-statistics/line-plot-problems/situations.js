import { FOOT, INCH, MILE, POUND, YARD } from '../../../authoring/index.js';

// Each noun takes "s" in the plural. `abovePhrase` fits "the bags {abovePhrase} 1/2 pound".
const SITUATIONS = [
  {
    title: 'Rain in Our Gauge',
    noun: 'day',
    measure: 'rainfall',
    preposition: 'for',
    unit: INCH,
    abovePhrase: 'when it rained more than',
    greatestAdjective: 'wettest',
    leastAdjective: 'driest',
  },
  {
    title: 'Craft Ribbons',
    noun: 'ribbon',
    measure: 'length',
    unit: YARD,
    abovePhrase: 'that are longer than',
    greatestAdjective: 'longest',
    leastAdjective: 'shortest',
  },
  {
    title: 'Bags of Cherries',
    noun: 'bag',
    measure: 'weight',
    unit: POUND,
    abovePhrase: 'that weigh more than',
    greatestAdjective: 'heaviest',
    leastAdjective: 'lightest',
  },
  {
    title: 'Walks with the Dog',
    noun: 'walk',
    measure: 'distance',
    unit: MILE,
    abovePhrase: 'that were longer than',
    greatestAdjective: 'longest',
    leastAdjective: 'shortest',
  },
  {
    title: 'Our Rock Collection',
    noun: 'rock',
    measure: 'weight',
    unit: POUND,
    abovePhrase: 'that are heavier than',
    greatestAdjective: 'heaviest',
    leastAdjective: 'lightest',
  },
  {
    title: 'Snail Trails',
    noun: 'snail trail',
    measure: 'length',
    unit: FOOT,
    abovePhrase: 'that are longer than',
    greatestAdjective: 'longest',
    leastAdjective: 'shortest',
  },
  {
    title: 'Books on the Shelf',
    noun: 'book',
    measure: 'thickness',
    unit: INCH,
    abovePhrase: 'that are thicker than',
    greatestAdjective: 'thickest',
    leastAdjective: 'thinnest',
  },
  {
    title: 'Packages to Mail',
    noun: 'package',
    measure: 'weight',
    unit: POUND,
    abovePhrase: 'that weigh more than',
    greatestAdjective: 'heaviest',
    leastAdjective: 'lightest',
  },
  {
    title: 'Scooter Rides',
    noun: 'ride',
    measure: 'distance',
    unit: MILE,
    abovePhrase: 'that were longer than',
    greatestAdjective: 'longest',
    leastAdjective: 'shortest',
  },
  {
    title: 'Paper Chains',
    noun: 'chain',
    measure: 'length',
    unit: YARD,
    abovePhrase: 'that are longer than',
    greatestAdjective: 'longest',
    leastAdjective: 'shortest',
  },
  {
    title: 'Eggplants We Grew',
    noun: 'eggplant',
    measure: 'weight',
    unit: POUND,
    abovePhrase: 'that weigh more than',
    greatestAdjective: 'heaviest',
    leastAdjective: 'lightest',
  },
  {
    title: 'Frog Jumps',
    noun: 'jump',
    measure: 'length',
    unit: FOOT,
    abovePhrase: 'that were longer than',
    greatestAdjective: 'longest',
    leastAdjective: 'shortest',
  },
];

/** Gives "total length of" or "total rainfall for". */
export function formatTotalPhrase({ measure, preposition = 'of' }) {
  return `total ${measure} ${preposition}`;
}

/** Returns the question's situation on an axis of eighths from 0 to 1, unless `axis` differs. */
export function pickSituation(random, axis) {
  return { ...random.pickInRotation(SITUATIONS), denominator: 8, startNumerator: 0, ...axis };
}
