import { drawPatternSequence, drawTilePattern } from './index.js';

describe('drawPatternSequence', () => {
  it.each([{ field: 'svg' }, { field: 'altText' }])(
    'omits a hidden term from $field',
    ({ field }) => {
      const figure = drawPatternSequence({ terms: [771, 774, 777], hiddenIndexes: [2] });
      expect(figure[field]).not.toContain('777');
    },
  );

  it('identifies a tappable term by its position', () => {
    const { regions } = drawPatternSequence({ terms: [5, 8, 11, 14, 17, 20], isTappable: true });
    expect(regions[2]).toMatchObject({ id: '3', label: '3rd term' });
  });

  it('creates one region per shape option', () => {
    const shapeOptions = ['star', 'heart', 'circle'];
    const { regions } = drawPatternSequence({ terms: ['star', 'heart', 'star'], shapeOptions });
    expect(regions.map((region) => region.id)).toEqual(shapeOptions);
  });
});

describe('drawTilePattern', () => {
  it('draws one square per tile', () => {
    expect(
      drawTilePattern({
        steps: [
          [2, 1],
          [3, 1, 1],
        ],
      }).svg.match(/<rect/g),
    ).toHaveLength(8);
  });
});
