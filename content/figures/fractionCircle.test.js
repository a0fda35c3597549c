import { findSvgElements } from '../../test/support/svgElements.js';
import { getDirectionDegrees } from '../drawing/geometry.js';
import { palette } from '../drawing/palette.js';
import { drawFractionCircle, drawFractionCirclePanels } from './fractionCircle.js';

describe('drawFractionCircle', () => {
  it.each([
    { numerator: 1, denominator: 4, expectedDegrees: 0 },
    { numerator: 3, denominator: 8, expectedDegrees: -45 },
    { numerator: 5, denominator: 6, expectedDegrees: 150 },
  ])(
    'shades $numerator/$denominator from the top to $expectedDegrees degrees',
    ({ expectedDegrees, ...circle }) => {
      const { svg } = drawFractionCircle({ circles: [circle] });
      const [outline] = findSvgElements(svg, 'circle');
      const [sector] = findSvgElements(svg, 'path');
      const [x, y] = sector.d.match(/[\d.]+/g).map(Number);
      expect(getDirectionDegrees({ x: outline.cx, y: outline.cy }, { x, y })).toBeCloseTo(
        expectedDegrees,
        1,
      );
    },
  );

  it('fills one circle for each whole of an amount above 1', () => {
    const { svg } = drawFractionCircle({ circles: [{ numerator: 9, denominator: 4 }] });
    const fills = findSvgElements(svg, 'circle').map((circle) => circle.fill);
    expect(fills).toEqual([palette.purple, palette.purple, palette.white]);
  });

  it('shrinks a radius by its scale', () => {
    const half = { numerator: 1, denominator: 2 };
    const { svg } = drawFractionCircle({ circles: [half, { ...half, scale: 0.5 }] });
    const [large, small] = findSvgElements(svg, 'circle');
    expect(small.r).toBe(large.r / 2);
  });

  it('describes part counts without stating the fraction', () => {
    expect(drawFractionCircle({ circles: [{ numerator: 3, denominator: 8 }] }).altText).toBe(
      'A circle cut into 8 equal parts, with 3 parts shaded.',
    );
  });

  it.each([
    { numerator: 0, expectedShading: 'no parts' },
    { numerator: 8, expectedShading: 'all parts' },
    { numerator: 9, expectedShading: '2 full circles and 1 part of the last circle' },
  ])(
    'describes $numerator fourths as $expectedShading shaded',
    ({ numerator, expectedShading }) => {
      const { altText } = drawFractionCircle({ circles: [{ numerator, denominator: 4 }] });
      expect(altText).toContain(`with ${expectedShading} shaded.`);
    },
  );
});

describe('drawFractionCirclePanels', () => {
  it('makes each circle a lettered region', () => {
    const circles = [2, 3].map((denominator) => ({ numerator: 1, denominator }));
    expect(drawFractionCirclePanels({ circles }).regions).toMatchObject([
      { id: 'A', label: 'Circle A' },
      { id: 'B', label: 'Circle B' },
    ]);
  });
});
