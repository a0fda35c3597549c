import { formatOrdinal } from './ordinalFormat.js';

describe('formatOrdinal', () => {
  it.each([
    { position: 1, expectedText: '1st' },
    { position: 12, expectedText: '12th' },
    { position: 22, expectedText: '22nd' },
    { position: 23, expectedText: '23rd' },
  ])('formats $position as $expectedText', ({ position, expectedText }) => {
    expect(formatOrdinal(position)).toBe(expectedText);
  });
});
