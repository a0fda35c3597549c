import { drawAreaModel } from './areaModel.js';

const MODEL = { rowParts: [20, 6], columnParts: [70, 4] };

describe('drawAreaModel', () => {
  it('labels a cell with the product of its sides', () => {
    expect(drawAreaModel(MODEL).svg).toContain('>1,400</text>');
  });

  it.each([{ field: 'svg' }, { field: 'altText' }])(
    'keeps a hidden product out of $field',
    ({ field }) => {
      const figure = drawAreaModel({ ...MODEL, rowParts: [20], cellLabels: [['?', null]] });
      expect(figure[field]).not.toContain('1,400');
    },
  );

  it('letters the cells in reading order', () => {
    expect(drawAreaModel({ ...MODEL, tapTarget: 'cell' }).altText).toContain('Box C is 6 by 70');
  });

  it('fits four regions in one row', () => {
    const model = { rowParts: [9], columnParts: [9000, 900, 90, 9], tapTarget: 'cell' };
    expect(drawAreaModel(model).regions).toHaveLength(4);
  });
});
