import { MINUTES_PER_HOUR } from '../../../authoring/index.js';

// A time is a count of minutes after midnight, and an interval is `{ start, end, duration }`.

export function createTime(hour, minute) {
  return hour * MINUTES_PER_HOUR + minute;
}

export function getMinutePart(time) {
  return time % MINUTES_PER_HOUR;
}

export function createInterval(start, duration) {
  return { start, end: start + duration, duration };
}

/**
 * Picks an interval on the 5-minute marks whose end has a smaller minute part than its start, so
 * that subtracting the times as whole numbers fails.
 * @param {{ startHours: number[], durations: number[] }} situation Hours are from 0 to 23. The
 *   minute part of each duration is a multiple of 5, and at least 15.
 */
export function pickInterval(random, { startHours, durations }) {
  const duration = random.pickItem(durations);
  return random.drawUntil(
    () =>
      createInterval(
        createTime(random.pickItem(startHours), 5 * random.drawInteger(2, 11)),
        duration,
      ),
    ({ start, end }) => getMinutePart(end) > 0 && getMinutePart(end) < getMinutePart(start),
  );
}

/** Splits an interval that crosses a full hour at its first and last full hours. */
export function splitIntoJumps({ start, end }) {
  const firstFullHour = Math.ceil(start / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
  const stops = [...new Set([start, firstFullHour, end - getMinutePart(end), end])];
  return stops.slice(1).map((stop, index) => createInterval(stops[index], stop - stops[index]));
}
