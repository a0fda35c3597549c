import { findSvgElements } from '../../../test/support/svgElements.js';
import { drawNumberLine, drawOpenNumberLine } from './index.js';

describe('drawNumberLine', () => {
  it.each([
    { labelFormat: 'whole', min: 0, max: 3000, expectedLabels: '0; 1,000; 2,000; 3,000' },
    { labelFormat: 'decimal', min: 0.1, max: 0.4, expectedLabels: '0.1; 0.2; 0.3; 0.4' },
    { labelFormat: 'fraction', min: 1 / 3, max: 4 / 3, expectedLabels: '1/3; 2/3; 1; 4/3' },
    { labelFormat: 'improper', min: 1 / 3, max: 4 / 3, expectedLabels: '1/3; 2/3; 3/3; 4/3' },
    { labelFormat: 'mixed', min: 1 / 3, max: 4 / 3, expectedLabels: '1/3; 2/3; 1; 1 1/3' },
    { labelFormat: 'time', min: 690, max: 780, expectedLabels: '11:30; 12:00; 12:30; 1:00' },
  ])('formats $labelFormat labels', ({ expectedLabels, ...line }) => {
    expect(drawNumberLine({ ...line, intervalCount: 3 }).altText).toContain(expectedLabels);
  });

  it('positions candidate regions to scale', () => {
    const { regions } = drawNumberLine({ max: 4, intervalCount: 4, candidateValues: [0, 1, 4] });
    expect(regions.map(({ x, width }) => x + width / 2)).toEqual([22, 83, 266]);
  });

  it('describes an unlabeled candidate without its value', () => {
    const line = { max: 2, intervalCount: 8, labeledTicks: [0, 1, 2], candidateValues: [7 / 4] };
    expect(drawNumberLine(line).altText).toContain('Point A is at the mark 3 spaces after 1.');
  });

  it('throws when tick labels collide', () => {
    expect(() => drawNumberLine({ max: 10_000, intervalCount: 10 })).toThrow('overlaps');
  });

  it('takes regions from the secondary scale', () => {
    const secondaryScale = { max: 120, intervalCount: 4, candidateValues: [30, 90] };
    const { regions } = drawNumberLine({ max: 2, intervalCount: 2, secondaryScale });
    expect(regions.map((region) => region.label)).toEqual(['Point A', 'Point B']);
  });

  it('throws when a jump ends beyond max', () => {
    const line = { max: 2, intervalCount: 2, jumps: [{ from: 0, to: 3 }] };
    expect(() => drawNumberLine(line)).toThrow('must be from 0 to 2, received 3');
  });
});

describe('drawOpenNumberLine', () => {
  const line = {
    stops: [
      { value: 165, label: '2:45' },
      { value: 180, label: '3:00' },
      { value: 220, label: '3:40' },
    ],
    formatJump: (minuteCount) => `${minuteCount} min`,
  };

  it('starts a backward jump at the right stop', () => {
    expect(drawOpenNumberLine({ ...line, isBackward: true }).altText).toContain(
      '15 min starts at 3:00 and ends at 2:45',
    );
  });

  it('draws a greater jump longer', () => {
    const [start, middle, end] = findSvgElements(drawOpenNumberLine(line).svg, 'text');
    expect(end.x - middle.x).toBeGreaterThan(1.5 * (middle.x - start.x));
  });
});
