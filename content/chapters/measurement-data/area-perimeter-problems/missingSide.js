import {
  capitalizeText,
  formatAmount,
  formatArea,
  formatShortAmount,
  propagateErrors,
} from '../../../authoring/index.js';
import { drawRectangle } from '../../../figures/rectangleGrid/index.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';

/** Gives the `measure` of `rectangle`, 'area' or 'perimeter', with its unit. */
export function formatGivenMeasure(rectangle, measure, unit) {
  return measure === 'area'
    ? formatArea(rectangle.area, unit)
    : formatAmount(rectangle.perimeter, unit);
}

/** Draws `rectangle` with its `measure` inside and the letter w for its width. */
export function drawMissingWidth(rectangle, measure, unit) {
  return drawRectangle({
    ...rectangle,
    measure,
    sideLabels: { top: formatShortAmount(rectangle.length, unit), left: 'w' },
    centerLabel: `${capitalizeText(measure)}:\n${formatGivenMeasure(rectangle, measure, unit)}`,
  });
}

export function listSideFromAreaDistractors(area, knownSide) {
  const areaAsPerimeter = { response: area, misconceptionId: 'area-perimeter-swap' };
  return [
    applyMissingFactorBySubtraction(area, knownSide),
    ...propagateErrors([areaAsPerimeter], (perimeter) => perimeter / 2 - knownSide),
  ];
}
