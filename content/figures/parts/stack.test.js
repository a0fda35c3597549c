import { findSvgElements } from '../../../test/support/svgElements.js';
import { createFigure } from './figure.js';
import { stackFigures } from './stack.js';

const upper = createFigure({
  type: 'measurementScale',
  height: 50,
  elements: [],
  altText: 'A ruler.',
});
const lower = createFigure({ type: 'linePlot', height: 80, elements: [], altText: 'A plot.' });

describe('stackFigures', () => {
  it('positions the lower figure below the upper figure', () => {
    expect(findSvgElements(stackFigures(upper, lower).svg, 'svg')).toMatchObject([
      { viewBox: '0 0 288 142' },
      { y: 0, height: 50 },
      { y: 62, height: 80 },
    ]);
  });

  it('joins the alt texts in reading order', () => {
    expect(stackFigures(upper, lower).altText).toBe('A ruler. A plot.');
  });
});
