import * as fc from 'fast-check';
import {
  addStroke,
  clearDrawing,
  EMPTY_DRAWING,
  extendStroke,
  getStrokePath,
  getVisibleStrokes,
  startStroke,
  undoLastAction,
} from './blackboard.js';

const whiteDot = startStroke('whiteChalk', { x: 10, y: 20 });
const blueDot = startStroke('blueChalk', { x: 30, y: 40 });
const drawing = [whiteDot, blueDot].reduce(addStroke, EMPTY_DRAWING);

function getVisibleToolIds(currentDrawing) {
  return getVisibleStrokes(currentDrawing).map((stroke) => stroke.toolId);
}

describe('a stroke', () => {
  it('has a nonzero length after a tap', () => {
    expect(getStrokePath(whiteDot)).toBe('M10.0 20.0h0.1L10.0 20.0');
  });

  it('curves through the midpoints of its touch points and ends at the last', () => {
    const stroke = extendStroke(extendStroke(whiteDot, { x: 30, y: 20 }), { x: 30, y: 60 });
    expect(getStrokePath(stroke)).toMatch(/Q10.0 20.0 20.0 20.0Q30.0 20.0 30.0 40.0L30.0 60.0$/);
  });

  it('ignores jitter', () => {
    expect(extendStroke(whiteDot, { x: 10.5, y: 20.5 })).toBe(whiteDot);
  });

  it('does not start at a non-finite point', () => {
    expect(startStroke('whiteChalk', { x: NaN, y: 20 })).toBeNull();
  });

  it('never has a non-finite number in its path', () => {
    const coordinate = fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, undefined, null));
    fc.assert(
      fc.property(fc.array(fc.record({ x: coordinate, y: coordinate })), (points) => {
        expect(getStrokePath(points.reduce(extendStroke, whiteDot))).toMatch(/^[MQLh\d.e+\- ]+$/);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

describe('a drawing', () => {
  it('shows its strokes oldest first', () => {
    expect(getVisibleToolIds(drawing)).toEqual(['whiteChalk', 'blueChalk']);
  });

  it('loses its last stroke on undo', () => {
    expect(getVisibleToolIds(undoLastAction(drawing))).toEqual(['whiteChalk']);
  });

  it('shows only the strokes since Clear', () => {
    expect(getVisibleToolIds(addStroke(clearDrawing(drawing), blueDot))).toEqual(['blueChalk']);
  });

  it('is restored by an undo of Clear', () => {
    expect(undoLastAction(clearDrawing(drawing))).toEqual(drawing);
  });
});
