import * as fc from 'fast-check';
import { sumBy } from '../../../src/domain/collections.js';
import { findSvgElements } from '../../../test/support/svgElements.js';
import { palette } from '../../drawing/palette.js';
import { drawFractionBar } from './index.js';

function findRects(bars, fill) {
  return findSvgElements(drawFractionBar({ bars }).svg, 'rect').filter(
    (rect) => rect.fill === fill,
  );
}

/** Returns the width that has `fill`, in wholes. */
function measureFill(bar, fill) {
  const [whole] = findRects([bar], palette.white);
  return sumBy(findRects([bar], fill), (rect) => rect.width) / whole.width;
}

function countLines(bar) {
  const paths = findSvgElements(drawFractionBar({ bars: [bar] }).svg, 'path');
  return sumBy(paths, (path) => path.d.match(/M/g).length);
}

describe('drawFractionBar', () => {
  it('shades a width in proportion to the fraction', () => {
    const fraction = fc.record({
      numerator: fc.integer({ min: 0, max: 16 }),
      denominator: fc.integer({ min: 2, max: 12 }),
    });
    fc.assert(
      fc.property(fraction, (bar) => {
        expect(measureFill(bar, palette.purple)).toBeCloseTo(bar.numerator / bar.denominator, 2);
      }),
      { seed: 1 },
    );
  });

  it.each([
    { pattern: 'shaded', fill: palette.purple, expectedWidth: 0.1 },
    { pattern: 'striped', fill: palette.lightOrange, expectedWidth: 0.2 },
    { pattern: 'dotted', fill: palette.lightTeal, expectedWidth: 0.4 },
  ])('gives the $pattern group its own width', ({ fill, expectedWidth }) => {
    expect(measureFill({ groupSizes: [1, 2, 4], denominator: 10 }, fill)).toBeCloseTo(
      expectedWidth,
    );
  });

  it('sizes unequal parts by partWidths', () => {
    expect(measureFill({ numerator: 1, partWidths: [2, 1, 1] }, palette.purple)).toBe(0.5);
  });

  it('gives every whole the same width when bars differ in whole count', () => {
    const bars = [
      { numerator: 7, denominator: 4 },
      { numerator: 1, denominator: 3 },
    ];
    expect(new Set(findRects(bars, palette.white).map((rect) => rect.width)).size).toBe(1);
  });

  it('shortens a whole by its scale', () => {
    const [long, short] = findRects(
      [{ denominator: 2 }, { denominator: 2, scale: 0.5 }],
      palette.white,
    );
    expect(short.width).toBe(long.width / 2);
  });

  it('cuts every part into subdivisionCount parts', () => {
    expect(countLines({ denominator: 4, subdivisionCount: 3 })).toBe(11);
  });

  it('draws two lines for each crossed-out part', () => {
    const bar = { numerator: 5, denominator: 8 };
    expect(countLines({ ...bar, crossedOutCount: 3 }) - countLines(bar)).toBe(6);
  });

  it('rejects a crossedOutCount above the shaded count', () => {
    const bars = [{ numerator: 2, denominator: 8, crossedOutCount: 3 }];
    expect(() => drawFractionBar({ bars })).toThrow(
      'crossedOutCount must be at most 2, received 3',
    );
  });

  it('describes part counts without stating the fraction', () => {
    expect(drawFractionBar({ bars: [{ numerator: 11, denominator: 4 }] }).altText).toBe(
      '3 bars, each cut into 4 equal parts, with 2 full bars and 3 parts of the last bar shaded.',
    );
  });

  it('describes a whole number as fully shaded', () => {
    expect(drawFractionBar({ bars: [{ numerator: 12, denominator: 4 }] }).altText).toBe(
      '3 bars, each cut into 4 equal parts, with all parts shaded.',
    );
  });

  it('makes each bar a lettered region when isTappable is set', () => {
    const bars = [{ denominator: 2 }, { denominator: 3 }];
    expect(drawFractionBar({ bars, isTappable: true }).regions).toMatchObject([
      { id: 'A', label: 'Bar A' },
      { id: 'B', label: 'Bar B' },
    ]);
  });

  it('gives a reference bar no region or letter', () => {
    const bars = [{ denominator: 2, isReference: true }, { denominator: 3 }];
    expect(drawFractionBar({ bars, isTappable: true }).regions).toMatchObject([{ id: 'A', y: 52 }]);
  });
});
