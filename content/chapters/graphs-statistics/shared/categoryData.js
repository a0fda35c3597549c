import { formatList, formatText, sortBy } from '../../../authoring/index.js';

/**
 * The words fit the sentence "20 {unit} {verb} {preposition} {label}".
 * @typedef {object} Situation
 * @property {string} title
 * @property {string} unit A plural noun.
 * @property {string} verb
 * @property {string} preposition May end in "the".
 * @property {string[]} labels In display order.
 * @property {boolean} [hasCommonNouns] Labels are lowercase inside a sentence.
 */

/**
 * Gives each of `values` a random label. `entries` keeps the order of `values`, so a template knows
 * the role of each entry while its position in the figure varies.
 * @param {Situation} situation
 * @returns {Situation & { entries: Array<{ label: string, value: number }> }}
 */
export function drawCategoryData(random, situation, values) {
  const labels = random.shuffleItems(situation.labels.slice(0, values.length));
  return { ...situation, entries: values.map((value, index) => ({ label: labels[index], value })) };
}

/** Like `drawCategoryData`, for values that are given in steps or symbols worth `scaleStep`. */
export function drawScaledData(random, situation, { scaleStep, stepCounts }) {
  const values = stepCounts.map((stepCount) => stepCount * scaleStep);
  return { ...drawCategoryData(random, situation, values), scaleStep };
}

/** Returns `entries` in display order. */
export function sortEntries({ labels }, entries) {
  return sortBy(entries, (entry) => labels.indexOf(entry.label));
}

/** Returns all entries in display order, with `isHidden` set on `hiddenEntry`. */
export function listDisplayEntries(data, hiddenEntry) {
  return sortEntries(data, data.entries).map((entry) => ({
    ...entry,
    isHidden: entry === hiddenEntry,
  }));
}

/** Gives "for apples" or "in March and May together". */
function formatCategories({ preposition, hasCommonNouns, labels }, entries) {
  const names = sortEntries({ labels }, entries).map(({ label }) =>
    hasCommonNouns ? label.toLowerCase() : label,
  );
  return `${preposition} ${formatList(names)}${entries.length > 1 ? ' together' : ''}`;
}

/** Gives "20 people voted for apples". `quantity` is a number or words such as "How many". */
export function formatCategoryAmount(data, quantity, entries) {
  return formatText`${quantity} ${data.unit} ${data.verb} ${formatCategories(data, entries)}`;
}

/** Gives "5 more people voted for apples than for pears" when `quantity` is "5 more". */
export function formatComparison(data, quantity, firstEntries, secondEntries) {
  return `${formatCategoryAmount(data, quantity, firstEntries)} than ${formatCategories(data, secondEntries)}`;
}
