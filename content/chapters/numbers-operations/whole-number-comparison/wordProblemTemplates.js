import {
  createNumericQuestion,
  formatList,
  formatText,
  getPlaceName,
  sortBy,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { explainComparison } from './numberPairs.js';

// Each table has values on both sides of `boundary`, so they differ in digit count.
const TABLE_SITUATIONS = [
  {
    headers: ['Mountain', 'Height (feet)'],
    names: ['Elk Peak', 'Mount Pine', 'Snow Cap', 'Hawk Ridge'],
    boundary: 10_000,
    unit: 'feet',
    rankIndex: 1,
    question:
      'A hiker will climb the **second-highest** of these mountains. How many feet high is it?',
    conclusion: 'is the second-highest mountain, at',
  },
  {
    headers: ['City', 'People'],
    names: ['Oakton', 'Bayview', 'Red Rock', 'Millbrook'],
    boundary: 100_000,
    unit: 'people',
    rankIndex: 3,
    question:
      'A new park will go in the city with the **fewest** people. How many people live there?',
    conclusion: 'is the smallest city, with',
  },
  {
    headers: ['Player', 'Points'],
    names: ['Amir', 'Hana', 'Mateo', 'Zoe'],
    boundary: 100_000,
    unit: 'points',
    rankIndex: 1,
    question:
      'In a video game contest, the **second-highest** score wins silver. How many points does the silver winner have?',
    conclusion: 'wins silver, with',
  },
  {
    headers: ['Elephant', 'Weight (pounds)'],
    names: ['Tembo', 'Raja', 'Peanut', 'Kibo'],
    boundary: 10_000,
    unit: 'pounds',
    rankIndex: 0,
    question: 'A vet weighs four elephants. How many pounds does the **heaviest** one weigh?',
    conclusion: 'is the heaviest elephant, at',
  },
  {
    headers: ['Day', 'Steps'],
    names: ['Monday', 'Tuesday', 'Wednesday', 'Thursday'],
    boundary: 10_000,
    unit: 'steps',
    rankIndex: 0,
    question:
      'A dog walker counts her steps each day. What is the **greatest** number of steps she takes in a day?',
    conclusion: 'is her busiest day, with',
  },
];

/** Draws two different values from `min` to `max`, greatest first. */
function drawDescendingPair(random, min, max) {
  return random.drawUntil(
    () => [random.drawInteger(min, max), random.drawInteger(min, max)],
    ([first, second]) => first > second,
  );
}

export function createTableRankQuestion(random) {
  const { headers, names, boundary, unit, rankIndex, question, conclusion } =
    random.pickInRotation(TABLE_SITUATIONS);
  const longValues = drawDescendingPair(random, boundary, (boundary * 13) / 10);
  const shortValues = drawDescendingPair(random, (boundary * 8) / 10, boundary - 1);
  const descendingValues = [...longValues, ...shortValues];
  const values = random.shuffleItems(descendingValues);
  const answer = descendingValues[rankIndex];
  const [greater, lesser] = longValues.includes(answer) ? longValues : shortValues;
  return createNumericQuestion({
    prompt: question,
    picture: drawDataTable({ headers, rows: names.map((name, index) => [name, values[index]]) }),
    answer,
    unit,
    distractors: [
      {
        response: sortBy(values, String).reverse()[rankIndex],
        misconceptionId: 'leading-digit-comparison',
      },
    ],
    clue: `Which numbers have a digit in the ${getPlaceName(boundary)} place? Sort the four numbers into two groups first.`,
    steps: [
      `${formatList(longValues)} have more digits, so they are greater than the other two numbers.`,
      explainComparison({ lesser, greater }),
      formatText`${names[values.indexOf(answer)]} ${conclusion} ${answer} ${unit}.`,
    ],
  });
}
