import { format } from 'date-fns/format';

/** Gives "Jan 7, 2027" in the device's time zone. `date` is a Date or an ISO timestamp. */
export function formatDate(date) {
  return format(date, 'MMM d, yyyy');
}
