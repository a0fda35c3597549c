import { measureRayDirections } from '../../test/support/svgDirections.js';
import { palette } from '../drawing/palette.js';
import { drawProtractor } from './protractor.js';

describe('drawProtractor', () => {
  it('draws each ray in its direction', () => {
    expect(measureRayDirections(drawProtractor({ rayDegrees: [25, 140] }).svg)).toEqual([25, 140]);
  });

  it.each([
    { rayDegrees: [0, 50], isShaded: true },
    { rayDegrees: [0], isShaded: false },
  ])('shades an angle only between two rays: $rayDegrees', ({ rayDegrees, isShaded }) => {
    expect(drawProtractor({ rayDegrees }).svg.includes(palette.grass)).toBe(isShaded);
  });

  it('starts the outer scale at the left and the inner scale at the right', () => {
    const { svg } = drawProtractor({ rayDegrees: [0, 50] });
    const endLabels = [...svg.matchAll(/<text x="([\d.]+)"[^>]*>(0|180)</g)]
      .sort((first, second) => first[1] - second[1])
      .map((match) => match[2]);
    expect(endLabels).toEqual(['0', '180', '0', '180']);
  });

  it('gives both readings of a ray in the alt text', () => {
    expect(drawProtractor({ rayDegrees: [0, 50] }).altText).toContain(
      '50 on the inner scale and 130 on the outer scale',
    );
  });

  it('creates a region for each candidate direction', () => {
    const { regions } = drawProtractor({ rayDegrees: [0], candidateDegrees: [25, 55, 155] });
    expect(regions.map(({ label }) => label)).toEqual(['Point A', 'Point B', 'Point C']);
  });
});
