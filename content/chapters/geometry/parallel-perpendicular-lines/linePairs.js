import { getPolarPoint } from '../../../drawing/geometry.js';
import { classifyLinePair } from '../../../geometry/angles.js';
import { ORIGIN } from '../../../geometry/points.js';

export const DEFINITIONS = {
  parallel: 'Parallel lines stay the same distance apart and never meet.',
  perpendicular: 'Perpendicular lines meet at a square corner.',
};

export const RELATIONS = Object.keys(DEFINITIONS);

/** The second line is `offset` points from the middle of the first and turned by `turnDegrees`. */
export const LINE_PAIRS = {
  parallel: { offset: 36, turnDegrees: 0, appearance: 'stay the same distance apart' },
  perpendicular: { offset: 0, turnDegrees: 90, appearance: 'cross at a square corner' },
  crossing: { offset: 0, turnDegrees: 48, appearance: 'cross at narrow and wide corners' },
  converging: { offset: 44, turnDegrees: 18, appearance: 'get closer together at one end' },
};

/** Returns the stroke of a line that extends `halfLength` points each way from `center`. */
export function createLineStroke(center, degrees, halfLength) {
  return {
    kind: 'line',
    start: getPolarPoint(center, -halfLength, degrees),
    end: getPolarPoint(center, halfLength, degrees),
  };
}

/** Returns the line diagram of an entry of `LINE_PAIRS` whose first line runs toward `degrees`. */
export function createPairDiagram({ offset, turnDegrees, appearance }, degrees) {
  const relation = classifyLinePair(0, turnDegrees);
  return {
    strokes: [
      createLineStroke(ORIGIN, degrees, 72),
      createLineStroke(getPolarPoint(ORIGIN, offset, degrees + 90), degrees + turnDegrees, 72),
    ],
    rightAngles: relation === 'perpendicular' ? [{ vertex: ORIGIN, startDegrees: degrees }] : [],
    description: `two lines that ${appearance}`,
    relation,
    isTouching: offset === 0,
  };
}

/**
 * Returns the id of the misconception that takes a pair of lines for `targetRelation`, or null.
 * @param {{ relation: string, isTouching: boolean }} pair `isTouching` refers to the drawn parts.
 */
export function findMisconceptionId({ relation, isTouching }, targetRelation) {
  if (relation === targetRelation) return null;
  if (relation !== 'intersecting') return 'parallel-perpendicular-swap';
  const apparentRelation = isTouching ? 'perpendicular' : 'parallel';
  return apparentRelation === targetRelation ? 'line-relation-by-visible-intersection' : null;
}
