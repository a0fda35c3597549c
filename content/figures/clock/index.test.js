import { findSvgElements } from '../../../test/support/svgElements.js';
import { getDirectionDegrees } from '../../drawing/geometry.js';
import { measureLabel } from '../parts/label.js';
import { drawClockPanels, drawClocks, drawDigitalClocks } from './index.js';

const findPaths = (clock) => findSvgElements(drawClocks({ clocks: [clock] }).svg, 'path');

/** Returns the directions of the hour and minute hands, in degrees clockwise from the 12. */
function measureHandDegrees(time) {
  return findPaths({ time })
    .slice(-2)
    .map((path) => {
      const [startX, startY, x, y] = path.d.match(/[\d.]+/g).map(Number);
      return Math.round(450 - getDirectionDegrees({ x: startX, y: startY }, { x, y })) % 360;
    });
}

describe('drawClocks', () => {
  it.each([
    { time: 3 * 60, hourDegrees: 90, minuteDegrees: 0 },
    { time: 14 * 60 + 30, hourDegrees: 75, minuteDegrees: 180 },
    { time: 11 * 60 + 50, hourDegrees: 355, minuteDegrees: 300 },
  ])(
    'draws the hands at their true angles when time is $time',
    ({ time, hourDegrees, minuteDegrees }) => {
      expect(measureHandDegrees(time)).toEqual([hourDegrees, minuteDegrees]);
    },
  );

  it('describes the hands without stating the time', () => {
    expect(drawClocks({ clocks: [{ time: 12 * 60 + 47 }] }).altText).toBe(
      'A clock: the hour hand is between the 12 and the 1, and the minute hand is 2 marks past the 9.',
    );
  });

  it.each([
    { clock: { time: 8 * 60, isAngleShaded: true }, expectedLargeArcFlag: '0' },
    { clock: { time: 8 * 60, elapsedMinutes: 40 }, expectedLargeArcFlag: '1' },
  ])(
    'sets the large-arc flag to $expectedLargeArcFlag for $clock',
    ({ clock, expectedLargeArcFlag }) => {
      const [, largeArcFlag] = findPaths(clock)[0].d.match(/A\S+ \S+ 0 (\d)/);
      expect(largeArcFlag).toBe(expectedLargeArcFlag);
    },
  );

  it.each([{ clockCount: 1 }, { clockCount: 2 }])(
    'keeps the shading at least 3 pt from the numeral 10 when clockCount is $clockCount',
    ({ clockCount }) => {
      const clocks = Array(clockCount).fill({ time: 60, elapsedMinutes: 60 });
      const { svg } = drawClocks({ clocks });
      const [, shading] = findSvgElements(svg, 'circle');
      const numeral = findSvgElements(svg, 'text')[9];
      const rightX = numeral.x + measureLabel(10).width / 2;
      const cornerDistance = Math.hypot(rightX - shading.cx, numeral.y - shading.cy);
      expect(cornerDistance - shading.r).toBeGreaterThanOrEqual(3);
    },
  );
});

describe('drawClockPanels', () => {
  it('gives each clock a lettered region', () => {
    const { regions } = drawClockPanels({ times: [60, 125] });
    expect(regions.map((region) => region.label)).toEqual(['Clock A', 'Clock B']);
  });
});

describe('drawDigitalClocks', () => {
  it('shows 12-hour time', () => {
    const clocks = [{ time: 13 * 60 + 5, caption: 'Start' }];
    expect(drawDigitalClocks({ clocks }).svg).toContain('>1:05<');
  });
});
