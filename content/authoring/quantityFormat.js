// Every function takes integers, so no floating-point error reaches the text.
import {
  formatCount,
  formatDenominatorWords,
  formatNumber,
} from '../../src/domain/numberFormat.js';

export const MINUTES_PER_HOUR = 60;

/** Gives "3/4", without simplifying. Either term may be `BLANK`. */
export function formatFraction(numerator, denominator) {
  return `${numerator}/${denominator}`;
}

/** Formats the terms as a child would enter them, without regrouping: "5/16", "2 9/8". */
export function formatFractionTerms({ whole = 0, numerator, denominator }) {
  const fractionText = formatFraction(numerator, denominator);
  return whole === 0 ? fractionText : `${whole} ${fractionText}`;
}

/** Takes out the wholes, without simplifying: 6/4 gives "1 2/4", 8/4 "2" and 3/4 "3/4". */
export function formatMixedNumber(numerator, denominator) {
  const wholeCount = Math.floor(numerator / denominator);
  const remainder = numerator % denominator;
  if (remainder === 0) return String(wholeCount);
  return formatFractionTerms({ whole: wholeCount, numerator: remainder, denominator });
}

/** Gives a fraction in unit form: "1 half", "3 fourths". */
export function formatPartCount(numerator, denominator) {
  return `${numerator} ${formatDenominatorWords(denominator, numerator)}`;
}

/** Gives two decimal places: 150 hundredths gives "1.50". */
export function formatHundredths(hundredths) {
  if (!Number.isInteger(hundredths) || hundredths < 0) {
    throw new RangeError(`hundredths must be a non-negative integer, received ${hundredths}`);
  }
  return formatNumber((hundredths / 100).toFixed(2));
}

/** Gives a decimal without trailing zeros: 150 hundredths gives "1.5", and 200 gives "2". */
export function formatDecimal(hundredths) {
  return formatHundredths(hundredths).replace(/(\.00|0)$/, '');
}

/** Gives "$3.50" for 350 cents. */
export function formatMoney(cents) {
  return `$${formatHundredths(cents)}`;
}

/** Gives the 12-hour time, "2:05", for 845 minutes after midnight. */
export function formatClockTime(minutesAfterMidnight) {
  const hour = Math.floor(minutesAfterMidnight / MINUTES_PER_HOUR) % 12 || 12;
  return `${hour}:${String(minutesAfterMidnight % MINUTES_PER_HOUR).padStart(2, '0')}`;
}

/** Gives "2:05 p.m.". Its last period also ends a sentence. */
export function formatTimeOfDay(minutesAfterMidnight) {
  const isMorning = (minutesAfterMidnight / MINUTES_PER_HOUR) % 24 < 12;
  return `${formatClockTime(minutesAfterMidnight)} ${isMorning ? 'a.m.' : 'p.m.'}`;
}

/** Gives "45 minutes", "2 hours" or "1 hour 5 minutes". */
export function formatDuration(minuteCount) {
  const hoursText = formatCount(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour');
  const minutesText = formatCount(minuteCount % MINUTES_PER_HOUR, 'minute');
  if (minuteCount < MINUTES_PER_HOUR) return minutesText;
  return minuteCount % MINUTES_PER_HOUR === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
