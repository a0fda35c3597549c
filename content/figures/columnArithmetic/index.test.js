import { findSvgElements } from '../../../test/support/svgElements.js';
import { drawColumnArithmetic, drawPartialProducts, drawPartialQuotients } from './index.js';

describe('drawColumnArithmetic', () => {
  it('aligns operands of different lengths by their ones digits', () => {
    const { svg } = drawColumnArithmetic({ operator: '+', operands: [523, 4] });
    const texts = findSvgElements(svg, 'text');
    expect(texts.at(-1).x).toBe(Math.max(...texts.slice(0, 3).map(({ x }) => x)));
  });

  it.each([
    { operator: '+', operands: [418, 57], expectedMarks: '1 above the tens' },
    {
      operator: '−',
      operands: [503, 148],
      expectedMarks: '13 above the ones, 9 above the tens, 4 above the hundreds',
    },
    { operator: '×', operands: [347, 6], expectedMarks: '4 above the tens, 2 above the hundreds' },
  ])('marks the regrouping for $operator', ({ operator, operands, expectedMarks }) => {
    const { altText } = drawColumnArithmetic({ operator, operands, showRegrouping: true });
    expect(altText).toContain(`regrouping: ${expectedMarks}.`);
  });

  it('identifies each column region by its place value', () => {
    const work = { operator: '+', operands: [95, 17], result: 112, tapTarget: 'column' };
    expect(drawColumnArithmetic(work).regions.map(({ id }) => id)).toEqual(['100', '10', '1']);
  });
});

describe('drawPartialProducts', () => {
  it('shows a row label instead of the product', () => {
    const rows = [{ factors: [6, 40], label: '?' }, { factors: [6, 7] }];
    const { altText } = drawPartialProducts({ factors: [47, 6], rows });
    expect(altText).toContain('? for 6 × 40; 42 for 6 × 7.');
  });
});

describe('drawPartialQuotients', () => {
  const division = { dividend: 758, divisor: 3, steps: [{ quotient: 200 }, { quotient: 52 }] };

  it('shows the quotient and remainder that the steps give', () => {
    expect(drawPartialQuotients(division).altText).toContain('On top is 252 R 2.');
  });

  it('carries a wrong product into the next difference', () => {
    const steps = [{ quotient: 200, product: 60 }];
    const { altText } = drawPartialQuotients({ ...division, steps, tapTarget: 'step' });
    expect(altText).toContain('Step A: 60 is subtracted for 3 × 200, leaving 698.');
  });
});
