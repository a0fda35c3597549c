/** Returns the point `distance` from `origin`. `degrees` runs counterclockwise from the right. */
export function getPolarPoint(origin, distance, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: origin.x + distance * Math.cos(radians), y: origin.y - distance * Math.sin(radians) };
}

/** Returns the direction from `start` to `end`, in degrees counterclockwise from the right. */
export function getDirectionDegrees(start, end) {
  return (Math.atan2(start.y - end.y, end.x - start.x) * 180) / Math.PI;
}

const EDGE_TOLERANCE = 0.02;

/** Boxes are `{ x, y, width, height }`. Boxes that only share an edge do not overlap. */
export function doBoxesOverlap(first, second) {
  return (
    first.x + first.width > second.x + EDGE_TOLERANCE &&
    second.x + second.width > first.x + EDGE_TOLERANCE &&
    first.y + first.height > second.y + EDGE_TOLERANCE &&
    second.y + second.height > first.y + EDGE_TOLERANCE
  );
}

export function isBoxInside(box, { width, height }) {
  return (
    Math.min(box.x, box.y) >= -EDGE_TOLERANCE &&
    box.x + box.width <= width + EDGE_TOLERANCE &&
    box.y + box.height <= height + EDGE_TOLERANCE
  );
}
