import { formatCount, INCH } from '../../../authoring/index.js';
import { drawRuler } from '../../../figures/measurementScale/index.js';
import { applyTickCountAsIntervalCount } from '../../../misconceptions/rules/graphs.js';
import { applyScaleOffsetIgnored } from '../../../misconceptions/rules/measurement.js';
import { convertMeasurement, formatMeasurement, formatTick } from '../shared/linePlots.js';

/**
 * @typedef {object} MeasuredObject
 * @property {string} noun An object kind of `drawRuler`.
 * @property {2 | 4} denominator Ruler spaces in one inch.
 * @property {number} start The whole inch at the object's left end.
 * @property {number} numerator The object's length in spaces, never a whole number of inches.
 */

const RULER_INCH_COUNT = 5;

export const OBJECT_TYPES = [
  { noun: 'shell', pluralNoun: 'shells', title: 'Our Shells', wholeInches: [1, 2] },
  { noun: 'crayon', pluralNoun: 'crayons', title: 'Crayons in the Box', wholeInches: [2, 3] },
  { noun: 'leaf', pluralNoun: 'leaves', title: 'Leaves We Found', wholeInches: [1, 2, 3] },
  { noun: 'pencil', pluralNoun: 'pencils', title: 'Short Pencils', wholeInches: [2, 3] },
  { noun: 'ribbon', pluralNoun: 'ribbons', title: 'Ribbon Scraps', wholeInches: [1, 2, 3] },
];

/**
 * @param {{ startsAtZero: boolean, denominator?: 2 | 4 }} options
 * @returns {MeasuredObject}
 */
export function drawMeasuredObject(random, { startsAtZero, denominator = 4 }) {
  const { wholeInches, ...names } = random.pickInRotation(OBJECT_TYPES);
  const whole = random.pickItem(wholeInches);
  const spaceCount = denominator === 2 ? 1 : random.pickInRotation([1, 3, 2]);
  const start = startsAtZero ? 0 : random.drawInteger(1, RULER_INCH_COUNT - 1 - whole);
  return { ...names, unit: INCH, denominator, start, numerator: whole * denominator + spaceCount };
}

/** Returns the ruler reading at the object's right end, in spaces. */
export function getEndNumerator({ start, numerator, denominator }) {
  return start * denominator + numerator;
}

/** @param {MeasuredObject[]} objects They share one denominator. */
export function drawInchRuler(objects, { isTappable } = {}) {
  const [{ denominator }] = objects;
  return drawRuler({
    max: RULER_INCH_COUNT,
    intervalCount: RULER_INCH_COUNT * denominator,
    labelInterval: denominator,
    unit: INCH.plural,
    objects: objects.map((object) => ({
      kind: object.noun,
      start: object.start,
      end: getEndNumerator(object) / denominator,
    })),
    isTappable,
  });
}

export function listReadingDistractors(object) {
  const tickError = applyTickCountAsIntervalCount(convertMeasurement(object, object.numerator));
  const offsetError = applyScaleOffsetIgnored(formatTick(object, getEndNumerator(object)));
  return object.start === 0 ? [tickError] : [offsetError, tickError];
}

export function explainReading(object, name = `The ${object.noun}`) {
  const { start } = object;
  const { whole, numerator, denominator } = convertMeasurement(object, object.numerator);
  const halfInchNote = numerator === 2 ? ' That is 2/4 inch, the same as 1/2 inch.' : '';
  return [
    `${name} starts at ${start}. From ${start} to ${start + whole} is ${formatCount(whole, 'whole inch', 'whole inches')}.`,
    `It goes on for ${formatCount(numerator, 'more space')}, and each space is 1/${denominator} inch.${halfInchNote}`,
    `${name} is ${formatMeasurement(object, object.numerator)} long.`,
  ];
}
