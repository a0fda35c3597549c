import { formatAreaEquation } from '../shared/rectangles.js';

export function explainArea(rectangle, unit) {
  return [
    `Picture ${rectangle.width} rows of ${rectangle.length} squares. Each square is 1 square ${unit.singular}.`,
    `The area is ${formatAreaEquation(rectangle, unit)}.`,
  ];
}
