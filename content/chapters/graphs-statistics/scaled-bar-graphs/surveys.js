import { sortBy } from '../../../authoring/index.js';
import { drawScaledData } from '../shared/categoryData.js';

const SITUATIONS = [
  {
    title: 'Favorite Fruits',
    unit: 'people',
    verb: 'voted',
    preposition: 'for',
    labels: ['Apples', 'Grapes', 'Pears', 'Plums'],
    hasCommonNouns: true,
  },
  {
    title: 'Puppet Show Tickets',
    unit: 'tickets',
    verb: 'were sold',
    preposition: 'on',
    labels: ['Thursday', 'Friday', 'Saturday', 'Sunday'],
    orientation: 'horizontal',
  },
  {
    title: 'Birds at the Lake',
    unit: 'birds',
    verb: 'were seen',
    preposition: 'in',
    labels: ['March', 'April', 'May', 'June'],
  },
  {
    title: 'Field Day Scores',
    unit: 'points',
    verb: 'were scored',
    preposition: 'by the',
    labels: ['Bears', 'Foxes', 'Hawks', 'Otters'],
  },
  {
    title: 'Summer Sports',
    unit: 'children',
    verb: 'signed up',
    preposition: 'for',
    labels: ['Soccer', 'Tennis', 'Karate', 'Baseball'],
    hasCommonNouns: true,
    orientation: 'horizontal',
  },
];

export const BAR_STEP_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Returns four different bar lengths, in steps, longest first. */
export function drawDescendingStepCounts(random) {
  return sortBy(random.pickItems(BAR_STEP_COUNTS, 4), (stepCount) => -stepCount);
}

/** @param {{ scaleStep: number, stepCounts: number[] }} scale */
export function drawSurvey(random, scale) {
  return drawScaledData(random, random.pickInRotation(SITUATIONS), scale);
}
