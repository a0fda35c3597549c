import { measurePathDirections } from '../../../test/support/svgDirections.js';
import { createRectangle, createTrapezoid } from '../../geometry/outlines.js';
import { getSymmetryAxes } from '../../geometry/polygons.js';
import { drawMirrorGrid, drawPolygon } from './index.js';

const trapezoid = createTrapezoid({ base: 6, height: 3, leftDegrees: 90, rightDegrees: 50 });

describe('drawPolygon', () => {
  it('preserves the direction of a side when it scales a shape', () => {
    const { svg } = drawPolygon({ vertices: trapezoid, boldSideIndex: 1 });
    expect(measurePathDirections(svg, 'stroke-width="7"')).toEqual([130]);
  });

  it('draws a mark at each right angle and no other corner', () => {
    const { svg } = drawPolygon({ vertices: trapezoid, marks: ['rightAngles'] });
    expect(svg.match(/stroke-width="1.5"/g)).toHaveLength(2);
  });

  it('draws each fold line in its direction', () => {
    const vertices = createRectangle(2, 2);
    const { svg } = drawPolygon({ vertices, foldLines: getSymmetryAxes(vertices) });
    expect(new Set(measurePathDirections(svg, 'stroke-dasharray'))).toEqual(
      new Set([0, 45, 90, 135]),
    );
  });

  it('creates a region for every side except the bold side', () => {
    const { regions } = drawPolygon({ vertices: trapezoid, boldSideIndex: 0, tapTargets: 'sides' });
    expect(regions.map(({ label }) => label)).toEqual(['Side A', 'Side B', 'Side C']);
  });

  it('lists the corners in the alt text', () => {
    expect(drawPolygon({ vertices: trapezoid }).altText).toContain(
      'square, narrow, wide, and square',
    );
  });

  it.each([
    { width: 3, expectedText: 'four equal sides' },
    { width: 5, expectedText: 'four sides, not all equal' },
  ])('describes a $width × 3 rectangle as "$expectedText"', ({ width, expectedText }) => {
    expect(drawPolygon({ vertices: createRectangle(width, 3) }).altText).toContain(expectedText);
  });
});

describe('drawMirrorGrid', () => {
  it('gives the distance from corner P to the fold line in the alt text', () => {
    const { altText } = drawMirrorGrid({
      halfOutline: [
        { x: 1, y: -2 },
        { x: -2, y: 0 },
        { x: 1, y: 2 },
      ],
      markedIndex: 1,
      candidates: [{ x: 4, y: 0 }],
    });
    expect(altText).toContain('Corner P is 3 squares to the left of the line.');
  });
});
