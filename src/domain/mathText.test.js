import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/support/domainBuilders.js';
import { BLANK, parseMathText, splitLines } from './mathText.js';

function serializeToken({ type, text, whole, numerator, denominator }) {
  if (type !== 'fraction') return text ?? BLANK;
  return `${whole === null ? '' : `${whole} `}${numerator}/${denominator}`;
}

describe('parseMathText', () => {
  it.each([
    { text: '5/6', whole: null, numerator: '5', denominator: '6' },
    { text: '12 5/6', whole: '12', numerator: '5', denominator: '6' },
    { text: '□/6', whole: null, numerator: '□', denominator: '6' },
    { text: '5/n', whole: null, numerator: '5', denominator: 'n' },
  ])('parses $text as one fraction', ({ text, ...terms }) => {
    expect(parseMathText(text)).toEqual([{ type: 'fraction', isBold: false, ...terms }]);
  });

  it.each(['and/or', '5/6/2027', '1.5/3', '3/1,000', '4 ** 2'])('leaves "%s" as text', (text) => {
    expect(parseMathText(text)).toEqual([{ type: 'text', text, isBold: false }]);
  });

  it('does not take the end of a longer number as a whole part', () => {
    expect(parseMathText('1,200 1/2')[1]).toMatchObject({ whole: null, numerator: '1' });
  });

  it('marks the tokens between double asterisks as bold', () => {
    expect(parseMathText('Add **1/2** to □').map(({ type, isBold }) => [type, isBold])).toEqual([
      ['text', false],
      ['fraction', true],
      ['text', false],
      ['blank', false],
    ]);
  });

  it('loses no character of any text', () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom(...'125// □?n.,') }), (text) => {
      expect(parseMathText(text).map(serializeToken).join('')).toBe(text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('splitLines drops blank lines', () => {
  expect(splitLines('One.\n \nTwo.\n')).toEqual(['One.', 'Two.']);
});
