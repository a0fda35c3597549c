import { formatNumber } from '../../../src/domain/numberFormat.js';

/** Gives a number its thousands commas, and leaves math text as it is. */
export function formatLabelText(value = '') {
  return typeof value === 'number' ? formatNumber(value) : value;
}
