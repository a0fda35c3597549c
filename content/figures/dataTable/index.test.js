import { findSvgElements } from '../../../test/support/svgElements.js';
import { drawDataTable } from './index.js';

const TABLE = {
  headers: ['Team', 'Fall', 'Spring'],
  rows: [
    ['Red', 1250, '3/4'],
    ['Blue', '?', '1 1/2'],
  ],
};

describe('drawDataTable', () => {
  it('pairs every cell with its header in the alt text', () => {
    expect(drawDataTable(TABLE).altText).toContain('Team: Red; Fall: 1,250; Spring: 3/4.');
  });

  it('omits the first header from the alt text of a total row', () => {
    const rows = [
      ['Red', 3, 4],
      ['Total', 3, 4],
    ];
    expect(drawDataTable({ ...TABLE, rows, hasTotalRow: true }).altText).toBe(
      'Table. Team: Red; Fall: 3; Spring: 4. Total; Fall: 3; Spring: 4.',
    );
  });

  it.each([
    { tally: 0, expectedText: 'no tally marks' },
    { tally: 3, expectedText: '3 single tally marks' },
    { tally: 6, expectedText: '1 bundle of five tally marks and 1 single tally mark' },
    { tally: 20, expectedText: '4 bundles of five tally marks' },
  ])('describes a tally of $tally as "$expectedText"', ({ tally, expectedText }) => {
    const { altText } = drawDataTable({ headers: ['Pet', 'Tally'], rows: [['Dog', { tally }]] });
    expect(altText).toContain(`Tally: ${expectedText}.`);
  });

  it('names a row region after its first cell', () => {
    expect(drawDataTable({ ...TABLE, tapTarget: 'row' }).regions).toMatchObject([
      { id: 'A', label: 'Red row' },
      { id: 'B', label: 'Blue row' },
    ]);
  });

  it('letters cell regions in reading order, skipping the first column', () => {
    const { regions } = drawDataTable({ ...TABLE, tapTarget: 'cell' });
    expect(regions[2]).toMatchObject({ id: 'C', label: 'Blue, Fall' });
  });

  it('draws one stroke per tally mark', () => {
    const { svg } = drawDataTable({ headers: ['Pet', 'Tally'], rows: [['Dog', { tally: 13 }]] });
    expect(findSvgElements(svg, 'path').at(-1).d.match(/M/g)).toHaveLength(13);
  });

  it('grows a row to hold wrapped text', () => {
    const getHeight = (text) => drawDataTable({ headers: ['Rule'], rows: [[text]] }).height;
    expect(getHeight('Two pairs of parallel sides and four right angles')).toBeGreaterThan(
      getHeight('Square'),
    );
  });

  it('throws when the longest words exceed the table width', () => {
    const headers = ['Parallelogram', 'Quadrilateral', 'Perpendicular'];
    expect(() => drawDataTable({ ...TABLE, headers })).toThrow('columns must fit in 286 pt');
  });
});
