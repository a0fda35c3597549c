import { CENT, DOLLAR, formatAmount, formatMoney, mapResponse } from '../../../authoring/index.js';
import { drawOpenNumberLine } from '../../../figures/numberLine/index.js';
import { applyDecimalPlaceholderOmitted } from '../../../misconceptions/rules/decimals.js';
import { DOLLARS_TO_CENTS } from '../shared/conversions.js';

export const CENTS_PER_DOLLAR = DOLLARS_TO_CENTS.factor;

/** Gives "235 cents". */
export function formatCents(centCount) {
  return formatAmount(centCount, CENT);
}

/** Gives "3 dollars and 5 cents". Both counts of `measure` are positive. */
export function formatDollarsAndCents({ largeCount, smallCount }) {
  return `${formatAmount(largeCount, DOLLAR)} and ${formatCents(smallCount)}`;
}

/** Gives $3.50, in cents, for 3 dollars and 5 cents. `measure.smallCount` is from 1 to 9. */
export function omitTenthsPlaceholder({ largeCount, smallCount }) {
  const distractor = applyDecimalPlaceholderOmitted({ whole: largeCount, numerator: smallCount });
  return mapResponse(distractor, (response) => Math.round(response * CENTS_PER_DOLLAR));
}

/** Explains how to write `measure`, whose `smallCount` is from 2 to 9, with a dollar sign. */
export function explainTenthsPlaceholder({ largeCount, smallCount, total }) {
  return [
    `Write the ${formatAmount(largeCount, DOLLAR)} before the decimal point.`,
    `${formatCents(smallCount)} is ${smallCount} hundredths of a dollar, so the ${smallCount} goes in the hundredths place.`,
    `There are no tenths, so a 0 holds that place: ${formatMoney(total)}.`,
  ];
}

/** Draws counting up from `cost` to the next dollar, and then to `payment`. Both are in cents. */
export function drawChangeLine(cost, payment) {
  const stops = [
    ...new Set([cost, Math.ceil(cost / CENTS_PER_DOLLAR) * CENTS_PER_DOLLAR, payment]),
  ];
  const formatJump = (cents) => (cents < CENTS_PER_DOLLAR ? `${cents}¢` : formatMoney(cents));
  return drawOpenNumberLine({
    stops: stops.map((value) => ({ value, label: formatMoney(value) })),
    formatJump,
  });
}
