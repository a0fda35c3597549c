import { createNumericQuestion, formatDivision, formatText } from '../../../authoring/index.js';
import { drawDivisionWork } from '../../../figures/columnArithmetic/index.js';
import { drawExactDivision, explainDivision, listQuotientDistractors } from './divisionWork.js';

const SHARING_SITUATIONS = [
  {
    unit: 'beads',
    divisor: 6,
    formatStory: (total, count) =>
      formatText`A craft club splits ${total} beads equally among ${count} jars. How many beads go in each jar?`,
  },
  {
    unit: 'books',
    divisor: 4,
    formatStory: (total, count) =>
      formatText`A book drive collects ${total} books. Then ${count} schools share them equally. How many books does each school get?`,
  },
  {
    unit: 'miles',
    divisor: 3,
    formatStory: (total, count) =>
      formatText`A train travels ${total} miles in ${count} days. It goes the same distance each day. How many miles does it go in one day?`,
  },
  {
    unit: 'trees',
    divisor: 7,
    formatStory: (total, count) =>
      formatText`A city plants ${total} trees in ${count} parks. Each park gets the same number. How many trees does each park get?`,
  },
  {
    unit: 'tickets',
    divisor: 5,
    formatStory: (total, count) =>
      formatText`At an arcade, ${count} cousins win ${total} tickets. They share them equally. How many tickets does each cousin get?`,
  },
];

const GROUPING_SITUATIONS = [
  {
    unit: 'teams',
    items: 'students',
    divisor: 4,
    formatStory: (total, size) =>
      formatText`A state math contest has ${total} students. They work in teams of ${size}. How many teams are there?`,
  },
  {
    unit: 'packs',
    items: 'juice boxes',
    divisor: 6,
    formatStory: (total, size) =>
      formatText`A factory puts ${total} juice boxes into packs of ${size}. How many packs does it make?`,
  },
  {
    unit: 'cans',
    items: 'balls',
    divisor: 3,
    formatStory: (total, size) =>
      formatText`A machine puts ${size} tennis balls in each can. How many cans can it fill with ${total} balls?`,
  },
  {
    unit: 'bags',
    items: 'lemons',
    divisor: 8,
    formatStory: (total, size) =>
      formatText`A farm packs ${total} lemons in bags of ${size}. How many bags does it fill?`,
  },
];

function createStoryQuestion(random, situations, formatClue) {
  const situation = random.pickInRotation(situations);
  const { unit, divisor, formatStory } = situation;
  const shape = random.pickInRotation([{ digitCount: 3 }, { digitCount: 3, zeroPlaceValue: 10 }]);
  const division = drawExactDivision(random, { ...shape, divisor });
  return createNumericQuestion({
    prompt: formatStory(division.dividend, divisor),
    answer: division.quotient,
    unit,
    distractors: listQuotientDistractors(division),
    clue: formatClue(division, situation),
    steps: [
      `The groups are equal, so find ${formatDivision(division)}.`,
      ...explainDivision(division),
      `The answer is ${division.quotient} ${unit}.`,
    ],
    explanationPicture: drawDivisionWork(division),
  });
}

export function createEqualShareQuestion(random) {
  return createStoryQuestion(
    random,
    SHARING_SITUATIONS,
    ({ dividend, divisor }, { unit }) =>
      formatText`Split ${dividend} into ${divisor} equal parts. How many hundreds of ${unit} can go in each part?`,
  );
}

export function createGroupCountQuestion(random) {
  return createStoryQuestion(
    random,
    GROUPING_SITUATIONS,
    ({ dividend, divisor }, { unit, items }) =>
      formatText`It takes ${divisor * 100} ${items} to fill 100 ${unit}. How many times can you take ${divisor * 100} out of ${dividend}?`,
  );
}
