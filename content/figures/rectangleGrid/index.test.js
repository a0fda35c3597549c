import { findSvgElements } from '../../../test/support/svgElements.js';
import {
  drawLShape,
  drawRectangle,
  drawRectangleBorder,
  drawRectanglePair,
  drawRectanglePanels,
  drawUnrolledPerimeter,
} from './index.js';

const RECTANGLES = [
  { length: 8, width: 3, caption: 'First' },
  { length: 4, width: 6, caption: 'Second' },
];

const findOutlines = (figure) =>
  findSvgElements(figure.svg, 'rect').filter((rect) => !rect.fill && !rect.rx);
const parseCoordinates = (path) => path.d.match(/[\d.]+/g).map(Number);

describe('drawRectangle', () => {
  it.each(RECTANGLES)('draws $length by $width to scale', ({ length, width }) => {
    const [outline] = findOutlines(drawRectangle({ length, width, unit: 'cm' }));
    expect(outline.width / outline.height).toBeCloseTo(length / width);
  });

  it('draws a grid line between adjacent rows and columns', () => {
    const [grid] = findSvgElements(
      drawRectangle({ length: 7, width: 4, tiling: 'full' }).svg,
      'path',
    );
    expect(grid.d.match(/M/g)).toHaveLength(6 + 3);
  });

  it('omits an unknown side from the alt text', () => {
    const figure = drawRectangle({ length: 9, width: 4, sideLabels: { top: '9 m', left: 'w' } });
    expect(figure.altText).toBe(
      'A rectangle: the top side is labeled 9 m and the left side is labeled w.',
    );
  });

  it('throws when centerLabel does not fit', () => {
    const rectangle = { length: 20, width: 1, centerLabel: 'Area' };
    expect(() => drawRectangle(rectangle)).toThrow('label "Area" must fit inside');
  });
});

describe.each([
  { name: 'drawRectanglePair', drawFigure: drawRectanglePair },
  { name: 'drawRectanglePanels', drawFigure: drawRectanglePanels },
])('$name', ({ drawFigure }) => {
  it('uses one scale for all rectangles', () => {
    const [first, second] = findOutlines(drawFigure({ rectangles: RECTANGLES, unit: 'ft' }));
    expect(first.width / second.width).toBeCloseTo(2);
  });
});

describe('drawLShape', () => {
  it('labels the sides that the cutout shortens', () => {
    const { altText } = drawLShape({
      length: 10,
      width: 8,
      cutout: { length: 6, width: 5 },
      unit: 'm',
    });
    expect(altText).toMatch(/top side is labeled 4 m.*right side is labeled 3 m/);
  });
});

describe('drawRectangleBorder', () => {
  it('draws the cutout on the scale of the outer rectangle', () => {
    const cutout = { length: 8, width: 5, name: 'Pool' };
    const { svg } = drawRectangleBorder({ length: 12, width: 9, cutout, unit: 'm' });
    const [outer, inner] = findSvgElements(svg, 'rect').slice(-2);
    expect((inner.width * inner.height) / (outer.width * outer.height)).toBeCloseTo(40 / 108);
  });
});

describe('drawUnrolledPerimeter', () => {
  it('keeps the length of each side', () => {
    const sideLengths = findSvgElements(
      drawUnrolledPerimeter({ length: 7, width: 5, unit: 'ft' }).svg,
      'path',
    )
      .filter((path) => path['stroke-width'] === 4)
      .map(parseCoordinates)
      .map(([startX, startY, endX, endY]) => Math.hypot(endX - startX, endY - startY));
    expect(sideLengths).toHaveLength(8);
    expect(sideLengths.slice(4)).toEqual(sideLengths.slice(0, 4));
  });
});
