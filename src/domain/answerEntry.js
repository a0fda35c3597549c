// The answer that a child is composing, before Check. A choice, a region id and a number are held
// in `value`; a fraction is held in `whole`, `numerator` and `denominator`.
import { formatNumber } from './numberFormat.js';

// The longest entries are 8 digits or 7 with a decimal point, which fit a 320 pt screen.
const MAX_FIELD_LENGTHS = { value: 8, whole: 3, numerator: 4, denominator: 4 };
const NEXT_FRACTION_FIELDS = { whole: 'numerator', numerator: 'denominator', denominator: 'whole' };

export function createAnswerEntry(question) {
  const firstFractionField = question.answerForm === 'mixed' ? 'whole' : 'numerator';
  const activeField = question.kind === 'fraction' ? firstFractionField : 'value';
  return { value: '', whole: '', numerator: '', denominator: '', activeField };
}

/** @param {string} key A digit, `.`, `backspace` or `nextField`. */
export function applyKeypadKey(entry, key) {
  const { activeField } = entry;
  const text = entry[activeField];
  if (key === 'nextField') return { ...entry, activeField: NEXT_FRACTION_FIELDS[activeField] };
  if (key === 'backspace') return { ...entry, [activeField]: text.slice(0, -1) };
  if (text.length >= MAX_FIELD_LENGTHS[activeField]) return entry;
  return { ...entry, [activeField]: text + key };
}

/** Adds thousands commas, which the keypad has no key for, unless `text` starts with 0 or a point. */
export function formatTypedNumber(text) {
  return /^[1-9]/.test(text) ? formatNumber(text) : text;
}

/** Returns the string that `gradeAnswer` takes. */
export function getEntryResponse({ value, whole, numerator, denominator }) {
  if (numerator === '' && denominator === '') return value || whole;
  return `${whole} ${numerator}/${denominator}`.trim();
}

/** Splits a typed response into the text of each of its fields. */
export function splitResponseFields(kind, response) {
  if (kind === 'numeric') return { value: response };
  const [denominator, numerator, whole = ''] = response.split(/[ /]/).reverse();
  return numerator === undefined ? { whole: response } : { whole, numerator, denominator };
}

/** @param {'numeric' | 'fraction'} kind */
export function canEnterOnKeypad(kind, response) {
  const keyPattern = kind === 'numeric' ? /^[\d.]*$/ : /^\d*$/;
  return Object.entries(splitResponseFields(kind, response)).every(
    ([field, text]) => keyPattern.test(text) && text.length <= MAX_FIELD_LENGTHS[field],
  );
}
