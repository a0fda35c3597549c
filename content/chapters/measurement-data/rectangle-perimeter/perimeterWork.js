import { formatAmount } from '../../../authoring/index.js';
import { drawRectangle } from '../../../figures/rectangleGrid/index.js';

export function explainPerimeter({ length, width, perimeter }, unit) {
  return [
    `One length and one width go halfway around: ${length} + ${width} = ${formatAmount(length + width, unit)}.`,
    `All the way around is 2 × ${length + width} = ${formatAmount(perimeter, unit)}.`,
  ];
}

export function drawOutline(rectangle, unit) {
  return drawRectangle({ ...rectangle, unit: unit.symbol, measure: 'perimeter' });
}
