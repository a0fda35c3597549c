import { drawLinePlot } from './linePlot.js';

const plot = {
  title: 'Bugs',
  axisTitle: 'Length (inches)',
  denominator: 4,
  startNumerator: 3,
  frequencies: [2, 0, 1, 3],
};

describe('drawLinePlot', () => {
  it('draws one X per measurement', () => {
    expect(drawLinePlot(plot).svg.match(/l10-10/g)).toHaveLength(6);
  });

  it('names ticks as mixed numbers in one denominator', () => {
    expect(drawLinePlot(plot).altText).toContain(
      '3/4: 2 X marks. 1: no X. 1 1/4: 1 X. 1 2/4: 3 X marks.',
    );
  });

  it('does not name the tick at unknownNumerator', () => {
    expect(drawLinePlot({ ...plot, unknownNumerator: 5 }).altText).not.toContain('1 1/4');
  });

  it('letters the regions of unnamed ticks', () => {
    const { regions } = drawLinePlot({ ...plot, hasWholeLabelsOnly: true, isTappable: true });
    expect(regions).toMatchObject([
      { id: '3', label: 'Column at A' },
      { id: '4', label: 'Column at 1' },
      { id: '5', label: 'Column at B' },
      { id: '6', label: 'Column at C' },
    ]);
  });

  it('rejects more than 6 tappable ticks', () => {
    const frequencies = Array(7).fill(1);
    expect(() => drawLinePlot({ ...plot, frequencies, isTappable: true })).toThrow('at least 44');
  });
});
