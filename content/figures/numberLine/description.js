import { formatCount } from '../../../src/domain/numberFormat.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { areValuesEqual } from './scale.js';

/** Names a tick by its label or, so that its value stays hidden, by its distance from a label. */
function describeTick(ticks, tickIndex) {
  if (ticks[tickIndex].label === '?') return 'the question mark';
  if (ticks[tickIndex].label) return ticks[tickIndex].label;
  const labeledIndex = ticks.findLastIndex((tick, index) => tick.label && index < tickIndex);
  const spaces = formatCount(tickIndex - Math.max(labeledIndex, 0), 'space');
  return `the mark ${spaces} after ${ticks[labeledIndex]?.label ?? 'the start'}`;
}

function describePosition(value, ticks) {
  const tickIndex = ticks.findIndex((tick) => areValuesEqual(tick.value, value));
  if (tickIndex >= 0) return `at ${describeTick(ticks, tickIndex)}`;
  const nextIndex = ticks.findIndex((tick) => tick.value > value);
  const previousName = describeTick(ticks, nextIndex - 1);
  const nextName = describeTick(ticks, nextIndex);
  const midpoint = (ticks[nextIndex - 1].value + ticks[nextIndex].value) / 2;
  const interval = `between ${previousName} and ${nextName}`;
  if (areValuesEqual(value, midpoint)) return `halfway ${interval}`;
  return `${interval}, closer to ${value < midpoint ? previousName : nextName}`;
}

function describeJump({ from, to, label }, ticks) {
  const subject = label ? `A jump labeled ${label}` : 'A jump';
  return `${subject} starts ${describePosition(from, ticks)} and ends ${describePosition(to, ticks)}.`;
}

export function describeScale(scale) {
  const { ticks, title, intervalCount, points, jumps, candidateValues } = scale;
  const subject = title ? `A number line titled ${title}` : 'A number line';
  const spaces = intervalCount > 1 ? ` with ${intervalCount} equal spaces` : '';
  const labels = ticks.flatMap((tick) => tick.label ?? []).join('; ');
  return [
    `${subject}${spaces}, labeled ${labels}.`,
    ...points.map(
      ({ value, label }) =>
        `${label ? `A dot labeled ${label}` : 'A dot'} is ${describePosition(value, ticks)}.`,
    ),
    ...jumps.map((jump) => describeJump(jump, ticks)),
    ...candidateValues.map(
      (value, index) => `Point ${getLetter(index)} is ${describePosition(value, ticks)}.`,
    ),
  ].join(' ');
}
