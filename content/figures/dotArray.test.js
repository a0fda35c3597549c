import { findSvgElements } from '../../test/support/svgElements.js';
import { drawDotArrayPanels, drawDotArrays, drawDotGroups } from './dotArray.js';

const ARRAYS = [
  { rowCount: 1, columnCount: 12 },
  { rowCount: 3, columnCount: 4 },
];
const GROUPS = { groupCount: 4, groupSize: 5, remainderCount: 3 };

const findDots = (figure) => findSvgElements(figure.svg, 'circle');

describe('drawDotArrays', () => {
  it('draws every dot, including a short last row', () => {
    const arrays = [...ARRAYS, { rowCount: 2, columnCount: 5, remainderCount: 2 }];
    expect(findDots(drawDotArrays({ arrays }))).toHaveLength(36);
  });

  it('throws when the dots would be too small to count', () => {
    const arrays = [{ rowCount: 1, columnCount: 60 }];
    expect(() => drawDotArrays({ arrays })).toThrow('dot pitch must be at least 6 pt, received 4');
  });
});

describe('drawDotArrayPanels', () => {
  it('uses one dot radius in all panels', () => {
    const radii = findDots(drawDotArrayPanels({ arrays: ARRAYS })).map((dot) => dot.r);
    expect(new Set(radii).size).toBe(1);
  });
});

describe('drawDotGroups', () => {
  it('draws as many dots as the dividend', () => {
    expect(findDots(drawDotGroups(GROUPS))).toHaveLength(23);
  });

  it('puts the remainder in the ring at remainderIndex', () => {
    const { altText } = drawDotGroups({ ...GROUPS, remainderIndex: 1, tapTarget: 'group' });
    expect(altText).toContain('Ring A: 5 dots. Ring B: 3 dots. Ring C: 5 dots.');
  });

  it('gives the remainder the last region by default', () => {
    const { regions } = drawDotGroups({ ...GROUPS, tapTarget: 'group' });
    expect(regions.at(-1)).toMatchObject({ id: 'E', label: 'Ring E' });
  });
});
