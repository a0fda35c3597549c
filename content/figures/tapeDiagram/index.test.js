import { findSvgElements } from '../../../test/support/svgElements.js';
import { createEqualSegments, drawTapeDiagram } from './index.js';

const TAPES = [
  { label: 'Ben', segments: [{ label: 1200 }], braces: [{ label: 'A' }] },
  { label: 'Ana', segments: createEqualSegments(3), braces: [{ label: 'B', side: 'below' }] },
];

describe('drawTapeDiagram', () => {
  it('draws all tapes on one scale', () => {
    const [shortTape, longTape] = findSvgElements(drawTapeDiagram({ tapes: TAPES }).svg, 'rect');
    expect(longTape.width / shortTape.width).toBeCloseTo(3);
  });

  it.each([
    { tapTarget: 'tape', expectedLabels: ['Tape Ben', 'Tape Ana'] },
    { tapTarget: 'brace', expectedLabels: ['Brace A', 'Brace B', 'Brace C'] },
    { tapTarget: undefined, expectedLabels: [] },
  ])('names the regions when tapTarget is $tapTarget', ({ tapTarget, expectedLabels }) => {
    const { regions } = drawTapeDiagram({ tapes: TAPES, totalLabel: 'C', tapTarget });
    expect(regions.map((region) => region.label)).toEqual(expectedLabels);
  });

  it('gives a reference tape no region', () => {
    const tapes = [{ ...TAPES[0], isReference: true }, TAPES[1]];
    expect(drawTapeDiagram({ tapes, tapTarget: 'tape' }).regions).toMatchObject([{ id: 'Ana' }]);
  });

  it('counts equal segments in the alt text', () => {
    expect(drawTapeDiagram({ tapes: TAPES }).altText).toContain('Tape labeled Ana: 3 equal parts.');
  });

  it('throws when a label is wider than its segment', () => {
    const tapes = [{ segments: createEqualSegments(12, { label: 1000 }) }];
    expect(() => drawTapeDiagram({ tapes })).toThrow('"1,000" is wider than its 23 pt segment');
  });
});
