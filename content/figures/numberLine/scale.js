import { createRange, sortBy } from '../../../src/domain/collections.js';
import { formatNumber } from '../../../src/domain/numberFormat.js';
import {
  formatClockTime,
  formatDecimal,
  formatFraction,
  formatMixedNumber,
} from '../../authoring/quantityFormat.js';

/** Values closer than this share a tick. It absorbs floating-point error in values such as 1/3. */
const VALUE_TOLERANCE = 1e-6;

export function areValuesEqual(first, second) {
  return Math.abs(first - second) < VALUE_TOLERANCE;
}

function formatImproperLabel(value, denominator) {
  return formatFraction(Math.round(value * denominator), denominator);
}

function formatFractionLabel(value, denominator) {
  const isWhole = areValuesEqual(value, Math.round(value));
  return isWhole ? String(Math.round(value)) : formatImproperLabel(value, denominator);
}

const LABEL_FORMATTERS = {
  whole: formatNumber,
  decimal: (value) => formatDecimal(Math.round(value * 100)),
  fraction: formatFractionLabel,
  improper: formatImproperLabel,
  mixed: (value, denominator) => formatMixedNumber(Math.round(value * denominator), denominator),
  time: formatClockTime,
};

/** Fills in a line's defaults and adds `ticks`, an ascending list of `{ value, label? }`. */
export function resolveScale(line) {
  const { min = 0, max, intervalCount, labelFormat = 'whole', labeledTicks } = line;
  const { points = [], jumps = [], candidateValues = [] } = line;
  const denominator = line.denominator ?? Math.round(intervalCount / (max - min));
  const regularValues = createRange(intervalCount + 1).map(
    (index) => min + (index * (max - min)) / intervalCount,
  );
  const labeled = (labeledTicks ?? regularValues).map((tick) =>
    typeof tick === 'number'
      ? { value: tick, label: LABEL_FORMATTERS[labelFormat](tick, denominator) }
      : tick,
  );
  const unlabeled = regularValues
    .filter((value) => !labeled.some((tick) => areValuesEqual(tick.value, value)))
    .map((value) => ({ value }));
  const outsideValue = [
    ...[...labeled, ...points].map((mark) => mark.value),
    ...jumps.flatMap((jump) => [jump.from, jump.to]),
    ...candidateValues,
  ].find((value) => value < min - VALUE_TOLERANCE || value > max + VALUE_TOLERANCE);
  if (outsideValue !== undefined) {
    throw new RangeError(
      `numberLine values must be from ${min} to ${max}, received ${outsideValue}`,
    );
  }
  const ticks = sortBy([...labeled, ...unlabeled], (tick) => tick.value);
  return { ...line, min, points, jumps, candidateValues, ticks };
}
