import { createRange } from '../../src/domain/collections.js';
import { drawNumberGrid } from './numberGrid.js';

describe('drawNumberGrid', () => {
  it('uses the raw value as the region id and the formatted value as its label', () => {
    const { regions } = drawNumberGrid({ values: [1200, '3/4'], columnCount: 2, isTappable: true });
    expect(regions).toMatchObject([
      { id: '1200', label: '1,200' },
      { id: '3/4', label: '3/4' },
    ]);
  });

  it('lists highlighted values in the alt text', () => {
    const grid = { values: createRange(30), columnCount: 10, highlightedIndexes: [2, 29] };
    expect(drawNumberGrid(grid).altText).toContain('Circled: 2; 29.');
  });

  it('throws when a compact chart is tappable', () => {
    const grid = { values: createRange(10), columnCount: 10, isTappable: true };
    expect(() => drawNumberGrid(grid)).toThrow('44 pt');
  });
});
