import {
  createChoiceQuestion,
  createNumericQuestion,
  formatSum,
  formatText,
  sumBy,
} from '../../../authoring/index.js';
import { drawAdditionWork, drawSubtractionWork } from '../../../figures/columnArithmetic/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { stackFigures } from '../../../figures/parts/stack.js';
import { applySmallerFromLarger } from '../../../misconceptions/rules/additionSubtraction.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { formatCategoryAmount, formatComparison, sortEntries } from '../shared/categoryData.js';
import { drawEntryTable, drawTableData, drawTableValues } from './tables.js';

const COLUMN_SITUATIONS = [
  {
    title: 'Steps Walked',
    unit: 'steps',
    verb: 'walk',
    labelHeader: 'Time',
    labels: ['Morning', 'Afternoon', 'Evening'],
    names: ['Priya', 'Mateo'],
  },
  {
    title: 'Pinball Points',
    unit: 'points',
    verb: 'score',
    labelHeader: 'Round',
    labels: ['First', 'Second'],
    names: ['Jamal', 'Nora'],
  },
  {
    title: 'Cans Recycled',
    unit: 'cans',
    verb: 'recycle',
    labelHeader: 'Season',
    labels: ['Fall', 'Spring'],
    names: ['Oak School', 'Elm School'],
  },
  {
    title: 'Pages Read',
    unit: 'pages',
    verb: 'read',
    labelHeader: 'Month',
    labels: ['March', 'April'],
    names: ['Room 4', 'Room 7'],
  },
  {
    title: 'Pumpkins Grown',
    unit: 'pumpkins',
    verb: 'grow',
    labelHeader: 'Size',
    labels: ['Small', 'Large'],
    names: ['Hill Farm', 'Lake Farm'],
  },
];

export function createTableEquationQuestion(random) {
  const data = drawTableData(random, drawTableValues(random, 4));
  const [third, unneeded, ...addends] = data.entries;
  const [first, second] = sortEntries(data, addends);
  const sumEquation = formatText`n = ${first.value} + ${second.value}`;
  const answer = formatText`${sumEquation} − ${third.value}`;
  return createChoiceQuestion({
    prompt: `${formatComparison(data, 'How many more', [first, second], [third])}?\nWhich equation gives the answer, n?`,
    picture: drawEntryTable(data),
    answer,
    distractors: [
      applyIntermediateResultAsAnswer(sumEquation),
      {
        response: formatText`${sumEquation} + ${third.value}`,
        misconceptionId: 'keyword-operation-inverted',
      },
    ],
    wrongChoices: [formatText`${sumEquation} − ${unneeded.value}`],
    clue: 'Which two rows go together? Which row are they compared with? One row is not needed.',
    steps: [
      formatText`Put the ${first.label} and ${second.label} rows together with ${first.value} + ${second.value}.`,
      `To find how many more, subtract the ${third.label} row.`,
      `The equation is ${answer}.`,
    ],
  });
}

export function createHiddenCellQuestion(random) {
  const data = drawTableData(random, drawTableValues(random, 3));
  const [hidden, ...knownEntries] = data.entries;
  const [first, second] = sortEntries(data, knownEntries);
  const knownTotal = first.value + second.value;
  const total = knownTotal + hidden.value;
  return createNumericQuestion({
    prompt: `One number is missing from the table. ${formatCategoryAmount(data, 'How many', [hidden])}?`,
    picture: drawEntryTable(data, { hiddenEntry: hidden, total }),
    answer: hidden.value,
    unit: data.unit,
    distractors: [
      ...[knownTotal, total - first.value, total - second.value].map(
        applyIntermediateResultAsAnswer,
      ),
      applySmallerFromLarger(total, knownTotal),
    ],
    clue: `How much of the total do the ${first.label} and ${second.label} rows make together?`,
    steps: [
      formatText`Add the rows you know: ${first.value} + ${second.value} = ${knownTotal}.`,
      formatText`The rest of the total is the missing number: ${total} − ${knownTotal} = ${hidden.value} ${data.unit}.`,
    ],
    explanationPicture: stackFigures(
      drawAdditionWork([first.value, second.value]),
      drawSubtractionWork([total, knownTotal]),
    ),
  });
}

export function createColumnTotalsQuestion(random) {
  const { title, unit, verb, labelHeader, labels, names } =
    random.pickInRotation(COLUMN_SITUATIONS);
  const drawColumn = (name) => {
    const values = drawTableValues(random, labels.length);
    return { name, values, total: sumBy(values) };
  };
  const [greater, lesser] = random.drawUntil(
    () => random.shuffleItems(names).map(drawColumn),
    ([first, second]) => first.total > second.total + 200,
  );
  const columns = random.shuffleItems([greater, lesser]);
  const difference = greater.total - lesser.total;
  return createNumericQuestion({
    prompt: `In all, how many more ${unit} did ${greater.name} ${verb} than ${lesser.name}?`,
    picture: drawDataTable({
      title,
      headers: [labelHeader, ...columns.map(({ name }) => name)],
      rows: labels.map((label, index) => [label, ...columns.map(({ values }) => values[index])]),
    }),
    answer: difference,
    unit,
    distractors: [
      applyIntermediateResultAsAnswer(greater.total),
      applySmallerFromLarger(greater.total, lesser.total),
    ],
    clue: `Add down each column to find a total for ${greater.name} and a total for ${lesser.name}.`,
    steps: [
      ...columns.map(
        ({ name, values, total }) => formatText`${name}: ${formatSum(values)} = ${total}.`,
      ),
      formatText`Compare the totals: ${greater.total} − ${lesser.total} = ${difference} more ${unit}.`,
    ],
    explanationPicture: drawSubtractionWork([greater.total, lesser.total]),
  });
}
