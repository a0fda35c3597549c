import {
  createChoiceQuestion,
  createFraction,
  createNumericQuestion,
  formatList,
  mapResponses,
  pickChildren,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawBelowHalfOptions, explainHalfComparison } from './halfBenchmark.js';

// `requiredFractions` keep the greatest numerator from identifying the answer.
const HALFWAY_SITUATIONS = [
  {
    opening: 'Four friends hike the same trail.',
    header: 'Part hiked',
    aboveHalf: createFraction(5, 8),
    requiredFractions: [createFraction(5, 12), createFraction(20, 100)],
  },
  {
    opening: 'Four friends read the same book.',
    header: 'Part read',
    aboveHalf: createFraction(7, 12),
    requiredFractions: [createFraction(45, 100)],
  },
  {
    opening: 'Four friends climb the same wall.',
    header: 'Part climbed',
    aboveHalf: createFraction(8, 12),
  },
  {
    opening: 'Four friends bike the same path.',
    header: 'Part biked',
    aboveHalf: createFraction(6, 10),
    requiredFractions: [createFraction(30, 100)],
  },
];

const WHOLE_SITUATIONS = [
  { whole: 'ribbon', unit: 'inches', minHalf: 6, maxHalf: 18 },
  { whole: 'book', unit: 'pages', minHalf: 20, maxHalf: 45 },
  { whole: 'puzzle', unit: 'pieces', minHalf: 18, maxHalf: 40 },
  { whole: 'card collection', unit: 'cards', minHalf: 12, maxHalf: 35 },
  { whole: 'bus ride', unit: 'minutes', minHalf: 5, maxHalf: 20 },
];

export function createPastHalfwayQuestion(random) {
  const { opening, header, aboveHalf, requiredFractions } =
    random.pickInRotation(HALFWAY_SITUATIONS);
  const { belowHalf, distractors } = drawBelowHalfOptions(random, {
    aboveHalf,
    requiredFractions,
    misconceptionIds: ['term-difference-comparison'],
  });
  const fractions = random.shuffleItems([aboveHalf, ...belowHalf]);
  const children = pickChildren(random, fractions.length);
  const getName = (fraction) => children[fractions.indexOf(fraction)].name;
  return createChoiceQuestion({
    prompt: `${opening} Who is more than halfway done?`,
    picture: drawDataTable({
      headers: ['Name', header],
      rows: fractions.map((fraction) => [getName(fraction), String(fraction)]),
    }),
    answer: getName(aboveHalf),
    distractors: mapResponses(distractors, getName),
    wrongChoices: belowHalf.map(getName),
    clue: `Start with the top row. Is ${fractions[0].numerator} more than half of ${fractions[0].denominator}? Test each row that way.`,
    steps: [
      `In ${formatList(belowHalf)}, the numerator is less than half of the denominator.`,
      explainHalfComparison(aboveHalf),
      `Only ${getName(aboveHalf)} is more than halfway done.`,
    ],
  });
}

export function createHalfOfWholeQuestion(random) {
  const { whole, unit, minHalf, maxHalf } = random.pickInRotation(WHOLE_SITUATIONS);
  const [first, second] = pickChildren(random, 2);
  const firstHalf = random.drawInteger(minHalf, maxHalf);
  const secondHalf = random.drawInteger(minHalf, maxHalf);
  const secondWhole = 2 * secondHalf;
  return createNumericQuestion({
    prompt: `Half of ${first.name}’s ${whole} is ${firstHalf} ${unit}. ${second.name}’s whole ${whole} is ${secondWhole} ${unit}. How many ${unit} are in 1/2 of ${second.name}’s ${whole}?`,
    answer: secondHalf,
    unit,
    distractors: [{ response: firstHalf, misconceptionId: 'whole-size-ignored' }],
    clue: `The size of a half depends on its whole. Whose ${whole} does the question ask about?`,
    steps: [
      `${first.name}’s whole ${whole} is ${2 * firstHalf} ${unit}, and ${second.name}’s is ${secondWhole}. Different wholes have different halves.`,
      `Half of ${second.name}’s ${whole} is ${secondWhole} ÷ 2 = ${secondHalf} ${unit}.`,
    ],
  });
}
