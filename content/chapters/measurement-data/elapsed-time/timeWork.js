import {
  formatClockTime,
  formatDuration,
  formatShortAmount,
  formatSum,
  HOUR,
  MINUTE,
  MINUTES_PER_HOUR,
} from '../../../authoring/index.js';
import { drawOpenNumberLine } from '../../../figures/numberLine/index.js';
import {
  applyElapsedTimeComponentwise,
  applyTimeBase100ToElapsedTime,
} from '../../../misconceptions/rules/measurement.js';
import { splitIntoJumps } from './timeIntervals.js';

function formatJumpLabel(duration) {
  return duration < MINUTES_PER_HOUR
    ? formatShortAmount(duration, MINUTE)
    : formatShortAmount(duration / MINUTES_PER_HOUR, HOUR);
}

/** `hiddenTime`, the start or the end of `interval`, is labeled with a question mark. */
export function drawTimeline(interval, { isBackward, hiddenTime } = {}) {
  const times = [interval.start, ...splitIntoJumps(interval).map((jump) => jump.end)];
  return drawOpenNumberLine({
    stops: times.map((time) => ({
      value: time,
      label: time === hiddenTime ? '?' : formatClockTime(time),
    })),
    formatJump: formatJumpLabel,
    isBackward,
  });
}

/** Returns the `clocks` parameter of a clock figure. */
export function listIntervalClocks({ start, end }) {
  return [
    { time: start, caption: 'Start' },
    { time: end, caption: 'End' },
  ];
}

/** Returns the steps that find the duration of `interval` in minutes. */
function explainDuration(interval) {
  const jumps = splitIntoJumps(interval);
  const explainJump = ({ start, end, duration }) => {
    const conversionText = duration < MINUTES_PER_HOUR ? '' : `, or ${duration} minutes`;
    return `From ${formatClockTime(start)} to ${formatClockTime(end)} is ${formatDuration(duration)}${conversionText}.`;
  };
  return [
    ...jumps.map(explainJump),
    `Add the jumps: ${formatSum(jumps.map((jump) => jump.duration))} = ${interval.duration} minutes.`,
  ];
}

/** Returns the steps that count from one end of `interval` to the other. */
export function explainCounting(interval, { isBackward } = {}) {
  const jumps = splitIntoJumps(interval);
  return (isBackward ? jumps.toReversed() : jumps).map((jump) => {
    const stop = isBackward ? jump.start : jump.end;
    const remainingMinutes = isBackward ? stop - interval.start : interval.end - stop;
    const remainderText =
      remainingMinutes > 0 ? ` That leaves ${formatDuration(remainingMinutes)} to go.` : '';
    return `Jump ${isBackward ? 'back' : 'ahead'} ${formatDuration(jump.duration)} to ${formatClockTime(stop)}.${remainderText}`;
  });
}

/** Returns the fields of a typed question that asks for the duration of `interval` in minutes. */
export function getDurationFields(interval) {
  const { start, end, duration } = interval;
  const [firstJump] = splitIntoJumps(interval);
  return {
    answer: duration,
    unit: MINUTE.plural,
    distractors: [
      applyElapsedTimeComponentwise(start, end),
      applyTimeBase100ToElapsedTime(start, end),
    ],
    clue: `Jump to the next full hour first. How long is it from ${formatClockTime(start)} to ${formatClockTime(firstJump.end)}?`,
    steps: explainDuration(interval),
  };
}
