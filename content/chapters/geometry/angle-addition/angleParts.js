import { sumBy } from '../../../authoring/index.js';
import { drawAngleDiagram } from '../../../figures/angleDiagram/index.js';
import { FULL_TURN_DEGREES } from '../../../geometry/angles.js';
import { createMeasuredPart } from '../shared/degrees.js';

/** Draws an angle of `totalDegrees` as parts of `knownMeasures` followed by one unknown part. */
export function drawMissingPart({
  totalDegrees,
  knownMeasures,
  unknownLabel = '?',
  pointNames,
  rotationDegrees,
}) {
  const unknownPart = { degrees: totalDegrees - sumBy(knownMeasures), label: unknownLabel };
  return drawAngleDiagram({
    parts: [...knownMeasures.map(createMeasuredPart), unknownPart],
    rayLength: totalDegrees === FULL_TURN_DEGREES ? 90 : 125,
    pointNames,
    rotationDegrees,
  });
}
