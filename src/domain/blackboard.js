// A drawing is the array of its actions, oldest first, so that undo removes the last one:
//   { type: 'stroke', toolId, path }  `path` is SVG path data, in points from the top left corner
//   { type: 'clear' }

export const EMPTY_DRAWING = [];

// In points. Shorter moves are touch jitter.
const MIN_MOVE_DISTANCE = 1.5;
// A nonzero length, so that every renderer draws the round caps of a tap as a dot.
const DOT_SEGMENT = 'h0.1';

// A non-finite number in path data throws a native exception on Android.
function isFinitePoint({ x, y }) {
  return Number.isFinite(x) && Number.isFinite(y);
}

function formatPoint({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns a stroke in progress, or null if `point` is not finite. */
export function startStroke(toolId, point) {
  if (!isFinitePoint(point)) return null;
  return { toolId, curvePath: `M${formatPoint(point)}${DOT_SEGMENT}`, lastPoint: point };
}

/**
 * Appends a quadratic curve that ends halfway to `point`. Its control point is the previous touch
 * point, so consecutive curves share a tangent. Returns `stroke` itself if `point` is ignored.
 */
export function extendStroke(stroke, point) {
  const { curvePath, lastPoint } = stroke;
  const midpoint = { x: (lastPoint.x + point.x) / 2, y: (lastPoint.y + point.y) / 2 };
  const distance = Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y);
  if (![point, midpoint].every(isFinitePoint) || distance < MIN_MOVE_DISTANCE) return stroke;
  return {
    ...stroke,
    curvePath: `${curvePath}Q${formatPoint(lastPoint)} ${formatPoint(midpoint)}`,
    lastPoint: point,
  };
}

/** Returns the path data of a stroke in progress, up to its last touch point. */
export function getStrokePath({ curvePath, lastPoint }) {
  return `${curvePath}L${formatPoint(lastPoint)}`;
}

export function addStroke(drawing, stroke) {
  return [...drawing, { type: 'stroke', toolId: stroke.toolId, path: getStrokePath(stroke) }];
}

export function clearDrawing(drawing) {
  return [...drawing, { type: 'clear' }];
}

export function undoLastAction(drawing) {
  return drawing.slice(0, -1);
}

/** Returns the strokes since the last Clear, in painting order. */
export function getVisibleStrokes(drawing) {
  return drawing.slice(drawing.findLastIndex((action) => action.type === 'clear') + 1);
}
