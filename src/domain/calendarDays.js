import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

// A start further in the future than this came from a wrong clock. Waiting for it could take years.
const MAX_CLOCK_SKEW_DAYS = 1;

/** Counts calendar days in the device's current time zone. The dates may be ISO strings. */
export function haveDaysElapsed(dayCount, startDate, endDate) {
  const elapsedDayCount = differenceInCalendarDays(endDate, startDate);
  return elapsedDayCount >= dayCount || elapsedDayCount < -MAX_CLOCK_SKEW_DAYS;
}
