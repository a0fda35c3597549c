import { findSvgElements } from '../../test/support/svgElements.js';
import { drawPictureGraph } from './pictureGraph.js';

function drawRow(row, options) {
  return drawPictureGraph({
    title: 'Cans',
    symbol: 'circle',
    symbolValue: 4,
    unit: 'cans',
    rows: [{ label: 'Owls', ...row }],
    ...options,
  });
}

describe('drawPictureGraph', () => {
  it.each([
    { value: 12, expectedHalfCount: 6 },
    { value: 14, expectedHalfCount: 7 },
  ])('draws $value as $expectedHalfCount half circles', ({ value, expectedHalfCount }) => {
    const rowPath = findSvgElements(drawRow({ value }).svg, 'path').find((path) => path.fill);
    expect(rowPath.d.match(/a/g)).toHaveLength(expectedHalfCount);
  });

  it('describes a row in symbols', () => {
    expect(drawRow({ value: 14 }).altText).toContain('Owls: 3 circles and half a circle.');
  });

  it('does not reveal a hidden row', () => {
    expect(drawRow({ value: 8, isHidden: true })).toEqual(drawRow({ value: 20, isHidden: true }));
  });

  it('does not reveal a hidden key', () => {
    expect(drawRow({ value: 8 }, { isKeyHidden: true })).toEqual(
      drawRow({ value: 20 }, { isKeyHidden: true, symbolValue: 10 }),
    );
  });

  it('names each region after its row', () => {
    expect(drawRow({ value: 8 }, { isTappable: true }).regions).toMatchObject([
      { id: 'Owls', label: 'Owls row' },
    ]);
  });

  it.each([{ value: 13 }, { value: 36 }])('rejects the undrawable value $value', ({ value }) => {
    expect(() => drawRow({ value })).toThrow('symbolCount must be a multiple of 0.5 up to 8');
  });
});
