import {
  drawNumberWithDigit,
  formatNumber,
  formatPlaceCount,
  formatText,
  getDigit,
  getPlaceName,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import {
  applyRoundingCarryOmitted,
  applyRoundingPrecisionMismatch,
  applyRoundingTruncation,
} from '../../../misconceptions/rules/placeValue.js';

/** Returns the multiples of `placeValue` around `value`, their midpoint, and the nearer multiple. */
export function getRounding(value, placeValue) {
  const lower = value - (value % placeValue);
  const upper = lower + placeValue;
  const midpoint = lower + placeValue / 2;
  return { lower, midpoint, upper, rounded: value >= midpoint ? upper : lower };
}

/** Gives "nearest ten thousand" for 10,000. */
export function formatNearestPlace(placeValue) {
  return `nearest ${getPlaceName(placeValue).replace(/s$/, '')}`;
}

export function needsCarry(value, placeValue) {
  return getDigit(value, placeValue) === 9 && getRounding(value, placeValue).rounded > value;
}

/** Draws a number that has a 9 at `placeValue` and rounds up there. */
export function drawCarryValue(random, { digitCount, placeValue }) {
  return random.drawUntil(
    () => drawNumberWithDigit(random, { digitCount, digit: 9, placeValue }),
    (value) => needsCarry(value, placeValue),
  );
}

export function drawRoundingLine(value, placeValue) {
  const { lower, midpoint, upper } = getRounding(value, placeValue);
  return drawNumberLine({
    min: lower,
    max: upper,
    intervalCount: 10,
    labeledTicks: [lower, midpoint, upper],
    points: [{ value, label: formatNumber(value) }],
  });
}

/** Returns the distractor of each rounding misconception that changes the result. */
export function listRoundingDistractors(value, placeValue) {
  return [
    getRounding(value, placeValue).rounded > value && applyRoundingTruncation(value, placeValue),
    applyRoundingPrecisionMismatch(value, placeValue),
    needsCarry(value, placeValue) && applyRoundingCarryOmitted(value, placeValue),
  ].filter(Boolean);
}

function describeMidpointRelation(value, midpoint) {
  if (value === midpoint) return 'exactly halfway, so it rounds up';
  return value > midpoint ? 'past halfway, so it rounds up' : 'before halfway, so it rounds down';
}

export function explainRounding(value, placeValue) {
  const { lower, midpoint, upper, rounded } = getRounding(value, placeValue);
  return [
    formatText`Count by ${getPlaceName(placeValue)}. ${value} is between ${lower} and ${upper}.`,
    needsCarry(value, placeValue) &&
      `The ${getPlaceName(placeValue * 10)} digit changes too, because ${formatPlaceCount(10, placeValue)} make ${formatPlaceCount(1, placeValue * 10)}.`,
    formatText`The halfway point is ${midpoint}.`,
    formatText`${value} is ${describeMidpointRelation(value, midpoint)} to ${rounded}.`,
  ];
}
