import * as fc from 'fast-check';
import { measureRayDirections } from '../../../test/support/svgDirections.js';
import {
  drawAngleDiagram,
  drawAngleDiagramPanels,
  drawPointerDial,
  drawTurnCircle,
} from './index.js';

describe('drawAngleDiagram', () => {
  it('draws every angle true to scale at every rotation', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 180 }),
      fc.integer({ min: 0, max: 359 }),
      (degrees, rotationDegrees) => {
        const { svg } = drawAngleDiagram({ parts: [{ degrees }], rotationDegrees });
        expect(measureRayDirections(svg)).toEqual([
          rotationDegrees,
          (rotationDegrees + degrees) % 360,
        ]);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('draws one ray per part when the parts fill a full turn', () => {
    const { svg } = drawAngleDiagram({
      parts: [100, 120, 140].map((degrees) => ({ degrees, label: '?' })),
    });
    expect(measureRayDirections(svg)).toEqual([0, 100, 220]);
  });

  it('omits an unlabeled measure from the alt text', () => {
    const { altText } = drawAngleDiagram({
      parts: [
        { degrees: 35, label: '35°' },
        { degrees: 55, label: '?' },
      ],
    });
    expect(altText.match(/\d+/g)).toEqual(['35']);
  });

  it.each([
    { options: { rayAdjective: 'long' }, expectedText: 'drawn with long rays' },
    {
      options: { pointNames: { vertex: 'S', rays: ['T', 'R'] } },
      expectedText: 'rays from S through T and R',
    },
  ])('includes "$expectedText" in the alt text', ({ options, expectedText }) => {
    const { altText } = drawAngleDiagram({ parts: [{ degrees: 30 }], ...options });
    expect(altText).toContain(expectedText);
  });
});

describe('drawAngleDiagramPanels', () => {
  it('throws when the rays exceed the panel', () => {
    expect(() => drawAngleDiagramPanels([{ parts: [{ degrees: 150 }], rayLength: 100 }])).toThrow(
      'rayLength 100 exceeds',
    );
  });
});

describe('drawTurnCircle', () => {
  it('opens 135 degrees for 3 of 8 sectors', () => {
    expect(measureRayDirections(drawTurnCircle({ sectorCount: 8, shadedCount: 3 }).svg)).toEqual([
      0, 135,
    ]);
  });
});

describe('drawPointerDial', () => {
  it('draws the pointer in its direction', () => {
    const { svg } = drawPointerDial({ pointerDegrees: 270, candidateDegrees: [90, 0, 270, 180] });
    expect(measureRayDirections(svg)).toEqual([270]);
  });
});
