import {
  CENTIMETER,
  FOOT,
  formatAmount,
  formatArea,
  formatSquareUnit,
  formatSum,
  INCH,
  listIntegers,
  METER,
  YARD,
} from '../../../authoring/index.js';
import {
  applyAreaPerimeterSwap,
  applyPerimeterTwoSides,
} from '../../../misconceptions/rules/measurement.js';

export const SIDE_UNITS = [CENTIMETER, FOOT, METER, INCH, YARD];

export function createRectangle(length, width) {
  return { length, width, area: length * width, perimeter: 2 * (length + width) };
}

/** Lists each rectangle whose `width` is at least `minSide` and whose `length` is at most `maxSide`. */
export function listRectangles({ minSide, maxSide }) {
  const sides = listIntegers(minSide, maxSide);
  return sides.flatMap((length) =>
    sides.filter((width) => width <= length).map((width) => createRectangle(length, width)),
  );
}

/** Picks a rectangle that is neither square nor very thin, and whose two measures differ. */
export function pickRectangle(random, sideRange) {
  return random.pickItem(
    listRectangles(sideRange).filter(
      ({ length, width, area, perimeter }) =>
        length > width && length <= 3 * width && area !== perimeter,
    ),
  );
}

/** Gives "7 feet long and 4 feet wide". */
export function formatSize({ length, width }, unit) {
  return `${formatAmount(length, unit)} long and ${formatAmount(width, unit)} wide`;
}

export function formatAreaEquation({ length, width, area }, unit) {
  return `${length} × ${width} = ${formatArea(area, unit)}`;
}

export function formatPerimeterEquation({ length, width, perimeter }, unit) {
  return `${formatSum([length, width, length, width])} = ${formatAmount(perimeter, unit)}`;
}

export function listPerimeterDistractors(rectangle) {
  return [applyPerimeterTwoSides(rectangle), applyAreaPerimeterSwap(rectangle, 'perimeter')];
}

/** Returns the `answer`, `unit` and `distractors` of a typed question about the area. */
export function getAreaFields(rectangle, unit) {
  const distractors = [applyAreaPerimeterSwap(rectangle, 'area')];
  return { answer: rectangle.area, unit: formatSquareUnit(unit), distractors };
}

/** Returns the `answer`, `unit` and `distractors` of a typed question about the perimeter. */
export function getPerimeterFields(rectangle, unit) {
  const distractors = listPerimeterDistractors(rectangle);
  return { answer: rectangle.perimeter, unit: unit.plural, distractors };
}
