import { drawProtractor, LABEL_STEP_DEGREES } from '../../../figures/protractor.js';
import { STRAIGHT_ANGLE_DEGREES } from '../../../geometry/angles.js';

/** `getDirection` converts a reading on the scale to degrees counterclockwise from the right. */
export const INNER_SCALE = {
  name: 'inner',
  otherName: 'outer',
  zeroSide: 'right',
  getDirection: (reading) => reading,
};
export const OUTER_SCALE = {
  name: 'outer',
  otherName: 'inner',
  zeroSide: 'left',
  getDirection: (reading) => STRAIGHT_ANGLE_DEGREES - reading,
};
export const SCALES = [INNER_SCALE, OUTER_SCALE];

/** Draws a protractor with a ray at each of the `readings` of `scale`. */
export function drawReadings(scale, readings) {
  return drawProtractor({ rayDegrees: readings.map(scale.getDirection) });
}

export function explainScaleChoice({ name, zeroSide }) {
  return `The flat ray points ${zeroSide}, to the 0 of the ${name} scale.`;
}

/** Explains how to count from the nearest lower label to `reading`. */
export function explainReading(reading) {
  const extraDegrees = reading % LABEL_STEP_DEGREES;
  if (extraDegrees === 0) return `Follow that scale up to the mark for ${reading}.`;
  const label = reading - extraDegrees;
  if (label === 0) return `Count every mark by 5s from that 0 up to ${reading}.`;
  return `Follow that scale to ${label}, then count ${extraDegrees} more: ${label} + ${extraDegrees} = ${reading}.`;
}
