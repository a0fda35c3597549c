import * as fc from 'fast-check';
import { sumBy } from '../../src/domain/collections.js';
import { findSvgElements } from '../../test/support/svgElements.js';
import { palette } from '../drawing/palette.js';
import { drawDecimalGrid, drawDecimalGridPanels } from './decimalGrid.js';

function measureFilledRatio(grid, fill) {
  const rects = findSvgElements(drawDecimalGrid({ grids: [grid] }).svg, 'rect');
  const getArea = (rect) => rect.width * rect.height;
  const filledRects = rects.filter((rect) => rect.fill === fill);
  return sumBy(filledRects, getArea) / getArea(rects.at(-1));
}

describe('drawDecimalGrid', () => {
  it('fills an area in proportion to each count', () => {
    const count = fc.integer({ min: 0, max: 50 });
    fc.assert(
      fc.property(count, count, (shadedCount, hatchedCount) => {
        const grid = { partCount: 100, shadedCount, hatchedCount };
        expect(measureFilledRatio(grid, palette.purple)).toBeCloseTo(shadedCount / 100, 5);
        expect(measureFilledRatio(grid, palette.lightOrange)).toBeCloseTo(hatchedCount / 100, 5);
      }),
      { seed: 1 },
    );
  });

  it('fills a whole column for each tenth', () => {
    expect(measureFilledRatio({ partCount: 10, shadedCount: 3 }, palette.purple)).toBe(0.3);
  });

  it('shrinks a grid by its scale', () => {
    const grid = { partCount: 10, shadedCount: 0 };
    const { svg } = drawDecimalGrid({ grids: [grid, { ...grid, scale: 0.5 }] });
    const [large, small] = findSvgElements(svg, 'rect');
    expect(small.width).toBe(large.width / 2);
  });

  it('rejects more filled parts than partCount', () => {
    const grids = [{ partCount: 10, shadedCount: 8, hatchedCount: 3 }];
    expect(() => drawDecimalGrid({ grids })).toThrow('must be at most 10, received 11');
  });
});

describe('drawDecimalGridPanels', () => {
  it('makes each grid a lettered region', () => {
    const grids = [3, 30].map((shadedCount) => ({ partCount: 100, shadedCount }));
    expect(drawDecimalGridPanels({ grids }).regions).toMatchObject([
      { id: 'A', label: 'Grid A' },
      { id: 'B', label: 'Grid B' },
    ]);
  });
});
