import {
  createNumericQuestion,
  createTapFigureQuestion,
  divideWithRemainder,
  formatDivisionEquation,
  formatSum,
  formatText,
  mapResponse,
  sumBy,
} from '../../../authoring/index.js';
import {
  drawAdditionWork,
  drawDivisionWork,
  drawSubtractionWork,
} from '../../../figures/columnArithmetic/index.js';
import { stackFigures } from '../../../figures/parts/stack.js';
import { applySmallerFromLarger } from '../../../misconceptions/rules/additionSubtraction.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import { applyRemainderRoundingReversed } from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { drawDataBarGraph } from '../shared/barGraphs.js';
import { drawScaledData, listDisplayEntries } from '../shared/categoryData.js';

const STEP_COUNTS = [2, 3, 4, 5, 6, 7, 8];

const DRIVES = [
  { title: 'Town Food Drive', unit: 'cans', labels: ['Soup', 'Beans', 'Corn', 'Tuna'] },
  { title: 'Penny Drive', unit: 'pennies', labels: ['March', 'April', 'May', 'June'] },
  { title: 'Trees Planted', unit: 'trees', labels: ['Oak', 'Pine', 'Maple', 'Birch'] },
  { title: 'Beads for Art Class', unit: 'beads', labels: ['Red', 'Blue', 'Green', 'Gold'] },
  { title: 'Read-a-Thon', unit: 'pages', labels: ['Bears', 'Foxes', 'Owls', 'Seals'] },
  { title: 'Bottles Recycled', unit: 'bottles', labels: ['April', 'May', 'June', 'July'] },
  { title: 'Seeds Saved', unit: 'seeds', labels: ['Bean', 'Corn', 'Pea', 'Melon'] },
];

const BAR_RATIOS = [
  { baseStepCount: 2, multiplier: 3 },
  { baseStepCount: 4, multiplier: 2 },
  { baseStepCount: 2, multiplier: 4 },
  { baseStepCount: 3, multiplier: 2 },
  { baseStepCount: 3, multiplier: 3 },
];

const GROUPINGS = [
  {
    title: 'Festival Dinner',
    unit: 'guests',
    labels: ['Children', 'Teens', 'Adults'],
    groupUnit: 'tables',
    roundQuotient: Math.ceil,
    formatPrompt: (size) =>
      `Children, teens, and adults can share tables. Each table seats ${size} guests. What is the least number of tables that will seat everyone?`,
    reason: 'Everyone needs a seat, so the remainder needs one more table',
  },
  {
    title: 'Muffins Baked',
    unit: 'muffins',
    labels: ['Berry', 'Lemon', 'Banana'],
    groupUnit: 'boxes',
    roundQuotient: Math.floor,
    formatPrompt: (size) =>
      `A bakery mixes all these muffins and packs ${size} in each box. How many boxes can it fill completely?`,
    reason: 'The remainder is not enough to fill another box, so leave it out',
  },
  {
    title: 'Apples Picked',
    unit: 'apples',
    labels: ['Red', 'Green', 'Yellow'],
    groupUnit: 'bags',
    roundQuotient: Math.ceil,
    formatPrompt: (size) =>
      `An orchard mixes all these apples. Each bag holds ${size} apples. What is the least number of bags that will hold them all?`,
    reason: 'Every apple must be packed, so the remainder needs one more bag',
  },
  {
    title: 'Flowers Picked',
    unit: 'flowers',
    labels: ['Roses', 'Tulips', 'Daisies'],
    groupUnit: 'bunches',
    roundQuotient: Math.floor,
    formatPrompt: (size) =>
      `A farm mixes all these flowers and ties them in bunches of ${size}. How many full bunches can it make?`,
    reason: 'The remainder is too small for a full bunch, so leave it out',
  },
];

function listBarValues(data) {
  return listDisplayEntries(data).map((entry) => entry.value);
}

function sumBars(data) {
  return sumBy(listBarValues(data));
}

function explainBarTotal(data) {
  return formatText`Read the bars and add: ${formatSum(listBarValues(data))} = ${sumBars(data)} ${data.unit}.`;
}

export function createTimesBarQuestion(random) {
  const { baseStepCount, multiplier } = random.pickInRotation(BAR_RATIOS);
  const usedCounts = [baseStepCount, baseStepCount * multiplier, baseStepCount + multiplier];
  const otherCount = random.pickItem(STEP_COUNTS.filter((count) => !usedCounts.includes(count)));
  const data = drawScaledData(random, random.pickInRotation(DRIVES), {
    scaleStep: random.pickInRotation([100, 200, 1000]),
    stepCounts: [...usedCounts, otherCount],
  });
  const [base, product, sum] = data.entries;
  return createTapFigureQuestion({
    prompt: `Tap the bar that shows **${multiplier} times as many** ${data.unit} as the ${base.label} bar.`,
    figure: drawDataBarGraph(data, { isTappable: true }),
    answer: product.label,
    distractors: [{ response: sum.label, misconceptionId: 'additive-comparison-substituted' }],
    clue: `Read the ${base.label} bar. How much would ${multiplier} copies of it be?`,
    steps: [
      formatText`The ${base.label} bar shows ${base.value} ${data.unit}.`,
      formatText`${multiplier} × ${base.value} = ${product.value}, and the ${product.label} bar shows that many.`,
    ],
  });
}

export function createGoalGapQuestion(random) {
  const scaleStep = random.pickInRotation([100, 200, 500]);
  const [fullStepCount, ...otherCounts] = random.pickItems(STEP_COUNTS, 3);
  const stepCounts = [fullStepCount - 0.5, ...otherCounts];
  const data = drawScaledData(random, random.pickInRotation(DRIVES), { scaleStep, stepCounts });
  const [halfwayBar] = data.entries;
  const total = sumBars(data);
  const goal = (Math.ceil(total / 1000) + 1) * 1000;
  return createNumericQuestion({
    prompt: formatText`The goal is ${goal} ${data.unit} in all. The graph shows the ${data.unit} so far. How many more are needed?`,
    picture: drawDataBarGraph(data),
    answer: goal - total,
    unit: data.unit,
    distractors: [applyIntermediateResultAsAnswer(total), applySmallerFromLarger(goal, total)],
    clue: `Find the total so far first. The ${halfwayBar.label} bar ends halfway between two lines.`,
    steps: [
      formatText`Each step is ${scaleStep}, so half a step is ${scaleStep / 2}. The ${halfwayBar.label} bar shows ${halfwayBar.value}.`,
      explainBarTotal(data),
      formatText`Subtract from the goal: ${goal} − ${total} = ${goal - total} more ${data.unit}.`,
    ],
    explanationPicture: stackFigures(
      drawAdditionWork(listBarValues(data)),
      drawSubtractionWork([goal, total]),
    ),
  });
}

export function createGroupCountQuestion(random) {
  const grouping = random.pickInRotation(GROUPINGS);
  const scaleStep = random.pickInRotation([20, 50, 100]);
  const groupSize = random.pickItem([6, 8, 9]);
  const data = random.drawUntil(
    () =>
      drawScaledData(random, grouping, {
        scaleStep,
        stepCounts: random.pickItems([1, 2, 3, 4, 5, 6], 3),
      }),
    (candidate) => sumBars(candidate) % groupSize !== 0,
  );
  const total = sumBars(data);
  const division = divideWithRemainder(total, groupSize);
  const { quotient, remainder } = division;
  const countGroups = (itemCount) => grouping.roundQuotient(itemCount / groupSize);
  const groupCount = countGroups(total);
  return createNumericQuestion({
    prompt: grouping.formatPrompt(groupSize),
    picture: drawDataBarGraph(data),
    answer: groupCount,
    unit: grouping.groupUnit,
    distractors: [
      applyRemainderRoundingReversed(total, groupSize, groupCount),
      applyIntermediateResultAsAnswer(total),
      mapResponse(applyScaleIntervalAsOne(total, scaleStep), countGroups),
    ],
    clue: `How many ${data.unit} are there in all? Find that before you make groups of ${groupSize}.`,
    steps: [
      explainBarTotal(data),
      formatText`${formatDivisionEquation(division)}, because ${quotient} × ${groupSize} = ${total - remainder}, with ${remainder} left over.`,
      `${grouping.reason}: ${groupCount} ${grouping.groupUnit}.`,
    ],
    explanationPicture: drawDivisionWork(division),
  });
}
