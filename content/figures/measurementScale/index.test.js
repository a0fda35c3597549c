import { findSvgElements } from '../../../test/support/svgElements.js';
import { drawBeaker, drawDial, drawRuler } from './index.js';

const findFirstRect = (figure) => findSvgElements(figure.svg, 'rect')[0];

describe('drawRuler', () => {
  const ruler = { max: 4, intervalCount: 16, labelInterval: 4, unit: 'inches' };

  it('aligns the ends of an object with the numbers', () => {
    const figure = drawRuler({ ...ruler, objects: [{ kind: 'ribbon', start: 1, end: 3 }] });
    const { x, width } = findFirstRect(figure);
    const labels = findSvgElements(figure.svg, 'text');
    expect([x, x + width]).toEqual([labels[1].x, labels[3].x]);
  });

  it('describes an object by counting spaces', () => {
    const { altText } = drawRuler({ ...ruler, objects: [{ kind: 'leaf', end: 2.75 }] });
    expect(altText).toContain('A leaf starts at 0 and ends 3 spaces past 2.');
  });

  it('locates a flag on a decimal scale', () => {
    const scale = { min: 1.1, max: 1.3, intervalCount: 20, labelInterval: 10, unit: 'meters' };
    expect(drawRuler({ ...scale, flagValue: 1.27 }).altText).toContain('7 spaces past 1.2.');
  });

  it('makes each tappable object a lettered region', () => {
    const objects = [3, 2].map((end) => ({ kind: 'pencil', end }));
    expect(drawRuler({ ...ruler, objects, isTappable: true }).regions).toMatchObject([
      { id: 'A', label: 'Pencil A' },
      { id: 'B', label: 'Pencil B' },
    ]);
  });

  it('rejects a value between ticks', () => {
    expect(() => drawRuler({ ...ruler, flagValue: 1.1 })).toThrow(
      'value must lie on a tick from 0 to 4, received 1.1',
    );
  });
});

describe('drawBeaker', () => {
  const beaker = { max: 1000, intervalCount: 10, labelInterval: 5, unit: 'mL' };

  it('draws the liquid in proportion to level', () => {
    const [low, high] = [200, 800].map((level) => findFirstRect(drawBeaker({ ...beaker, level })));
    expect(high.height).toBe(4 * low.height);
  });

  it('letters adjacent candidates from the top', () => {
    expect(drawBeaker({ ...beaker, candidates: [300, 500, 400] }).regions).toMatchObject([
      { id: '500', label: 'Level A' },
      { id: '400', label: 'Level B' },
      { id: '300', label: 'Level C' },
    ]);
  });
});

describe('drawDial', () => {
  const dial = { max: 1000, intervalCount: 20, labelInterval: 4, unit: 'g' };

  it('points the needle straight up at the middle of the scale', () => {
    const { svg } = drawDial({ ...dial, value: 500 });
    const [{ cx, cy }] = findSvgElements(svg, 'circle');
    expect(svg).toContain(`M${cx} ${cy}L${cx} `);
  });

  it('describes the needle by counting spaces', () => {
    expect(drawDial({ ...dial, value: 650 }).altText).toContain('needle is 1 space past 600.');
  });
});
