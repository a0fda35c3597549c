import { capitalizeText, createRange } from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawCategoryData, listDisplayEntries } from '../shared/categoryData.js';

// `unlistedLabel` is a category that a three-row table leaves out.
const TABLE_SITUATIONS = [
  {
    title: 'County Fair',
    labelHeader: 'Day',
    unit: 'tickets',
    verb: 'were sold',
    preposition: 'on',
    labels: ['Friday', 'Saturday', 'Sunday', 'Monday'],
    unlistedLabel: 'Thursday',
    unanswerableQuestion: 'How many of the tickets sold on Friday were for children?',
  },
  {
    title: 'City Library',
    labelHeader: 'Month',
    unit: 'books',
    verb: 'were borrowed',
    preposition: 'in',
    labels: ['May', 'June', 'July', 'August'],
    unlistedLabel: 'April',
    unanswerableQuestion: 'How many different people borrowed books in June?',
  },
  {
    title: 'Harbor Ferry',
    labelHeader: 'Season',
    unit: 'people',
    verb: 'rode the ferry',
    preposition: 'in',
    labels: ['Spring', 'Summer', 'Fall', 'Winter'],
    hasCommonNouns: true,
    unlistedLabel: 'Winter',
    unanswerableQuestion: 'How many more trips did the ferry make in summer than in fall?',
  },
  {
    title: 'Post Office',
    labelHeader: 'Day',
    unit: 'letters',
    verb: 'were mailed',
    preposition: 'on',
    labels: ['Monday', 'Tuesday', 'Wednesday', 'Thursday'],
    unlistedLabel: 'Friday',
    unanswerableQuestion: 'How many of the letters mailed on Monday were birthday cards?',
  },
  {
    title: 'New Park Vote',
    labelHeader: 'Choice',
    unit: 'people',
    verb: 'voted',
    preposition: 'for',
    labels: ['Swings', 'Slides', 'Gardens', 'Trails'],
    hasCommonNouns: true,
    unlistedLabel: 'Fountains',
    unanswerableQuestion: 'How many of the people who voted for slides were children?',
  },
  {
    title: 'Toy Factory',
    labelHeader: 'Month',
    unit: 'robots',
    verb: 'were built',
    preposition: 'in',
    labels: ['January', 'February', 'March', 'April'],
    unlistedLabel: 'May',
    unanswerableQuestion: 'How many of the robots built in March were painted red?',
  },
  {
    title: 'Sea Turtle Beach',
    labelHeader: 'Month',
    unit: 'turtles',
    verb: 'hatched',
    preposition: 'in',
    labels: ['July', 'August', 'September', 'October'],
    unlistedLabel: 'June',
    unanswerableQuestion: 'How many of the turtles that hatched in July reached the sea?',
  },
];

/** Draws one row per entry. `hiddenEntry` shows a question mark, and `total` adds a last row. */
export function drawEntryTable(data, { hiddenEntry, total } = {}) {
  const rows = listDisplayEntries(data, hiddenEntry).map(({ label, value, isHidden }) => [
    label,
    isHidden ? '?' : value,
  ]);
  const hasTotalRow = total !== undefined;
  return drawDataTable({
    title: data.title,
    headers: [data.labelHeader, capitalizeText(data.unit)],
    rows: hasTotalRow ? [...rows, ['Total', total]] : rows,
    hasTotalRow,
  });
}

/** Any two of the values add up to more than any one. */
export function drawTableValues(random, count) {
  return createRange(count).map(() => random.drawInteger(2100, 4150));
}

/** Returns category data for the question's situation, with one entry per value. */
export function drawTableData(random, values) {
  return drawCategoryData(random, random.pickInRotation(TABLE_SITUATIONS), values);
}
