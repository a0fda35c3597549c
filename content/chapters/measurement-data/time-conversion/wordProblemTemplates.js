import { createNumericQuestion, formatText, pickChild } from '../../../authoring/index.js';
import { createMeasureDifferenceQuestion } from '../shared/conversionQuestions.js';
import { HOURS_TO_MINUTES, MINUTES_TO_SECONDS, WEEKS_TO_DAYS } from '../shared/conversions.js';
import {
  explainConversion,
  formatMeasure,
  listTwoStepDistractors,
  pickMeasure,
} from '../shared/measures.js';

const COMPARISON_SITUATIONS = [
  {
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [3],
    smallCounts: [15, 20, 40],
    subtrahends: [145, 155, 170],
    formatPrompt: ({ amount, smallAmount }) =>
      `A dance song lasts ${amount}. A lullaby lasts ${smallAmount}. How many seconds longer is the dance song?`,
  },
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [2],
    subtrahends: [75, 85, 95],
    formatPrompt: ({ amount, smallAmount }) =>
      `A space movie lasts ${amount}. A dinosaur movie lasts ${smallAmount}. How many minutes longer is the space movie?`,
  },
  {
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [2],
    smallCounts: [5, 10],
    subtrahends: [98, 108, 112],
    formatPrompt: ({ child, amount, smallAmount }) =>
      `Last week, ${child.name} solved a puzzle cube in ${amount}. Today it takes ${child.object} ${smallAmount}. How many seconds faster is that?`,
  },
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [3, 4],
    smallCounts: [15, 30],
    subtrahends: [50, 55],
    formatPrompt: ({ amount, smallAmount }) =>
      `A trip takes ${amount} by car. It takes ${smallAmount} by plane. How many minutes longer is the car trip?`,
  },
  {
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [4, 5],
    subtrahends: [35, 40, 45],
    formatPrompt: ({ amount, smallAmount }) =>
      `A sea otter stays underwater for ${amount}. A duck stays under for ${smallAmount}. How many seconds longer does the otter stay under?`,
  },
];

const RATE_SITUATIONS = [
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [2, 3],
    rates: [4, 6, 8],
    items: 'drops',
    formatPrompt: ({ rate, amount }) =>
      `A leaky faucet drips ${rate} drops each minute. How many drops fall in ${amount}?`,
  },
  {
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [3, 4],
    rates: [2],
    items: 'jumps',
    formatPrompt: ({ child, rate, amount }) =>
      `${child.name} jumps rope, making ${rate} jumps each second. How many jumps does ${child.subject} make in ${amount}?`,
  },
  {
    conversion: WEEKS_TO_DAYS,
    largeCounts: [3, 4],
    rates: [6, 8, 9],
    items: 'pages',
    formatPrompt: ({ child, rate, amount }) =>
      `${child.name} reads ${rate} pages every day. How many pages does ${child.subject} read in ${amount}?`,
  },
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [4, 5],
    rates: [3, 7],
    items: 'pretzels',
    formatPrompt: ({ rate, amount }) =>
      `A machine twists ${rate} pretzels each minute. How many pretzels does it twist in ${amount}?`,
  },
];

export function createTimeDifferenceQuestion(random) {
  return createMeasureDifferenceQuestion(random, COMPARISON_SITUATIONS);
}

export function createSteadyRateQuestion(random) {
  const { rates, items, formatPrompt, ...situation } = random.pickInRotation(RATE_SITUATIONS);
  const { smallUnit } = situation.conversion;
  const measure = pickMeasure(random, situation);
  const rate = random.pickItem(rates);
  const answer = measure.total * rate;
  return createNumericQuestion({
    prompt: formatPrompt({ child: pickChild(random), rate, amount: formatMeasure(measure) }),
    answer,
    unit: items,
    distractors: listTwoStepDistractors(measure, (total) => total * rate),
    clue: `The story tells about one ${smallUnit.singular}. How many ${smallUnit.plural} are in ${formatMeasure(measure)}?`,
    steps: [
      ...explainConversion(measure),
      formatText`There are ${rate} ${items} for each ${smallUnit.singular}: ${measure.total} × ${rate} = ${answer} ${items}.`,
    ],
  });
}
