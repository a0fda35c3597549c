import { getLetter } from '../../authoring/tapOptions.js';
import { getPolarPoint } from '../../drawing/geometry.js';
import { getCorners, getSides, isCounterclockwise } from '../../geometry/polygons.js';
import { createHandle, createOffsetLabel } from '../parts/geometryMarks.js';

const HANDLE_OFFSET = 16;

// An anchor is a point on the outline and the direction that leads away from the polygon there.

function getSideAnchors(vertices) {
  const outwardOffset = isCounterclockwise(vertices) ? -90 : 90;
  return getSides(vertices).map(({ midpoint, degrees }) => ({
    point: midpoint,
    degrees: degrees + outwardOffset,
  }));
}

function getCornerAnchors(vertices) {
  return getCorners(vertices).map(({ vertex, startDegrees, degrees }) => ({
    point: vertex,
    degrees: startDegrees + degrees / 2 + 180,
  }));
}

export function createSideLabels(vertices, sideLabels) {
  return getSideAnchors(vertices).map(
    ({ point, degrees }, index) =>
      sideLabels[index] && createOffsetLabel(sideLabels[index], point, degrees, 4),
  );
}

/** Returns lettered handles on every corner, or on every side except `boldSideIndex`. */
export function createPolygonHandles(vertices, { tapTargets, boldSideIndex }) {
  const hasCornerTargets = tapTargets === 'corners';
  const anchors = hasCornerTargets
    ? getCornerAnchors(vertices)
    : getSideAnchors(vertices).filter((_, index) => index !== boldSideIndex);
  return anchors.map(({ point, degrees }, index) =>
    createHandle(
      hasCornerTargets ? 'Corner' : 'Side',
      getLetter(index),
      getPolarPoint(point, HANDLE_OFFSET, degrees),
    ),
  );
}
