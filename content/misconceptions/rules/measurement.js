import { sumBy } from '../../../src/domain/collections.js';
import { MINUTES_PER_HOUR } from '../../authoring/quantityFormat.js';

function splitMinutes(totalMinutes) {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

/**
 * Gives the measure of the rectangle that the question does not ask for.
 * @param {'area' | 'perimeter'} askedMeasure
 */
export function applyAreaPerimeterSwap({ length, width }, askedMeasure) {
  const response = askedMeasure === 'area' ? 2 * (length + width) : length * width;
  return { response, misconceptionId: 'area-perimeter-swap' };
}

export function applyPerimeterTwoSides({ length, width }) {
  return { response: length + width, misconceptionId: 'perimeter-two-sides' };
}

/** The variant for an unknown side: subtracts `knownSide` from the whole `perimeter`. */
export function applyPerimeterTwoSidesToMissingSide(perimeter, knownSide) {
  return { response: perimeter - knownSide, misconceptionId: 'perimeter-two-sides' };
}

/** Divides instead of multiplying. `value` is a multiple of `factor`. */
export function applyConversionDirectionReversed(value, factor) {
  return { response: value / factor, misconceptionId: 'conversion-direction-reversed' };
}

/** `smallUnitCount` is the second part of a compound measure, such as the 40 of 3 kg 40 g. */
export function applyConversionFactorSubstituted(value, wrongFactor, smallUnitCount = 0) {
  const response = value * wrongFactor + smallUnitCount;
  return { response, misconceptionId: 'conversion-factor-substituted' };
}

/** Converts hours and minutes, or minutes and seconds, with a factor of 100. */
export function applyTimeBase100(largeUnitCount, smallUnitCount = 0) {
  return { response: 100 * largeUnitCount + smallUnitCount, misconceptionId: 'time-base-100' };
}

/** Subtracts clock times as whole numbers. Both times are minutes after midnight. */
export function applyTimeBase100ToElapsedTime(startTime, endTime) {
  const [start, end] = [startTime, endTime].map(splitMinutes);
  return applyTimeBase100(end.hours - start.hours, end.minutes - start.minutes);
}

/** Adds `amounts` without their units. An amount that is taken away is negative. */
export function applyMixedUnitsNotConverted(amounts) {
  return { response: Math.abs(sumBy(amounts)), misconceptionId: 'mixed-units-not-converted' };
}

/**
 * Both times are minutes after midnight. Differs from the answer only when the minute part of
 * `endTime` is less than that of `startTime`.
 */
export function applyElapsedTimeComponentwise(startTime, endTime) {
  const [start, end] = [startTime, endTime].map(splitMinutes);
  const response =
    MINUTES_PER_HOUR * (end.hours - start.hours) + Math.abs(end.minutes - start.minutes);
  return { response, misconceptionId: 'elapsed-time-componentwise' };
}

/** @param {number | string} endReading The scale value at the far end of the object or angle. */
export function applyScaleOffsetIgnored(endReading) {
  return { response: endReading, misconceptionId: 'scale-offset-ignored' };
}
