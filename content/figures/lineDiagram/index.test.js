import { measureRayDirections } from '../../../test/support/svgDirections.js';
import { drawLineDiagram, drawLineGrid, drawStreetMap } from './index.js';

const start = { x: 0, y: 0 };
const end = { x: 3, y: -3 };

describe('drawLineDiagram', () => {
  it.each([
    { kind: 'segment', expectedCounts: { dots: 2, arrowheads: 0 } },
    { kind: 'ray', expectedCounts: { dots: 1, arrowheads: 1 } },
    { kind: 'line', expectedCounts: { dots: 0, arrowheads: 2 } },
  ])('draws the ends of a $kind', ({ kind, expectedCounts }) => {
    const { svg } = drawLineDiagram({ strokes: [{ kind, start, end }], description: kind });
    const countMatches = (pattern) => [...svg.matchAll(pattern)].length;
    expect({ dots: countMatches(/<circle/g), arrowheads: countMatches(/Z"/g) }).toEqual(
      expectedCounts,
    );
  });

  it('preserves direction when it scales a diagram', () => {
    const { svg } = drawLineDiagram({
      strokes: [{ kind: 'ray', start, end }],
      description: 'a ray',
    });
    expect(measureRayDirections(svg)).toEqual([45]);
  });
});

describe('drawLineGrid', () => {
  it('describes each candidate relative to point R', () => {
    const { altText } = drawLineGrid({
      segmentStart: start,
      segmentEnd: end,
      point: { x: -2, y: 3 },
      candidates: [{ x: 2, y: 2 }],
    });
    expect(altText).toContain('Point A is 4 right and 1 up from R.');
  });
});

describe('drawStreetMap', () => {
  it('creates regions for target streets only', () => {
    const { regions } = drawStreetMap([
      { name: 'Main', sign: { x: 0, y: 0 }, degrees: 0 },
      { name: 'Oak', sign: { x: 0, y: 60 }, degrees: 0, isTarget: true },
    ]);
    expect(regions.map(({ label }) => label)).toEqual(['Oak Street']);
  });
});
