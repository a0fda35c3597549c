import { format } from 'date-fns/format';

/** Gives "Jan 7, 2027" in the device's time zone. `date` is a Date or an ISO timestamp. */
export function formatDate(date) {
  return format(date, 'MMM d, yyyy');
}

/** Gives "2027-01-07" in the device's time zone, for file names and spreadsheets. */
export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}
