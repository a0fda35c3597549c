import { drawPlaceValueChart, drawPlaceValueCoins, drawPlaceValueDisks } from './index.js';

const countCircles = (figure) => figure.svg.match(/<circle/g).length;

describe('drawPlaceValueChart', () => {
  it('aligns numbers of different lengths by place value', () => {
    expect(drawPlaceValueChart({ values: [52, '7.40'] }).altText).toContain(
      'Next row. Tens column: empty. Ones column: 7. Tenths column: 4. Hundredths column: 0.',
    );
  });

  it('has no regions by default', () => {
    expect(drawPlaceValueChart({ values: [1_000_000] }).regions).toEqual([]);
  });

  it.each([
    { header: 'names', expectedLabel: 'Ten thousands column' },
    { header: 'letters', expectedLabel: 'Column B' },
  ])('labels a region "$expectedLabel" when header is $header', ({ header, expectedLabel }) => {
    const { regions } = drawPlaceValueChart({ values: [372_410], header, isTappable: true });
    expect(regions[1]).toMatchObject({ id: '10000', label: expectedLabel });
  });

  it('omits place names from the alt text when header is letters', () => {
    expect(drawPlaceValueChart({ values: [4062], header: 'letters' }).altText).not.toMatch(/tens/i);
  });

  it('circles a highlighted place value in every row', () => {
    const highlights = [{ placeValue: 10 }];
    expect(countCircles(drawPlaceValueChart({ values: [45, 67], highlights }))).toBe(2);
  });

  it('throws when 7 columns are tappable', () => {
    expect(() => drawPlaceValueChart({ values: [1_000_000], isTappable: true })).toThrow('44 pt');
  });
});

describe('drawPlaceValueDisks', () => {
  it.each([
    { regroupArrows: [], expectedDiskCount: 15 },
    { regroupArrows: [{ from: 1, to: 10 }], expectedDiskCount: 16 },
    { regroupArrows: [{ from: 10, to: 1 }], expectedDiskCount: 25 },
  ])(
    'draws $expectedDiskCount disks for $regroupArrows',
    ({ regroupArrows, expectedDiskCount }) => {
      const figure = drawPlaceValueDisks({ placeValues: [10, 1], rows: [[3, 12]], regroupArrows });
      expect(countCircles(figure)).toBe(expectedDiskCount);
    },
  );

  it('throws when a column has too few disks to regroup', () => {
    const parameters = {
      placeValues: [10, 1],
      rows: [[3, 9]],
      regroupArrows: [{ from: 1, to: 10 }],
    };
    expect(() => drawPlaceValueDisks(parameters)).toThrow('needs 10 disks, received 9');
  });
});

describe('drawPlaceValueCoins', () => {
  it('draws one labeled coin per dime', () => {
    expect(drawPlaceValueCoins({ dimeCount: 7, pennyCount: 2 }).svg.match(/>10¢</g)).toHaveLength(
      7,
    );
  });
});
