import { getTextMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import rule from './grammar.js';

describe('grammar', () => {
  it.each([
    '1 apple, 21 apples and 0.1 meters',
    '1 is 1 less than 2.',
    'The 1 stands for ten.',
    'Step 1 adds tiles.',
    'Count to 1 across the row.',
    'Use an 8, an 11, an 18,000, a 110 and a 1,800.',
    'Count inches, boxes, feet, pennies, days, months and halves.',
    'Make Tape A 8 units long.',
  ])('accepts "%s"', (text) => {
    expect(getTextMessages(rule, text)).toEqual([]);
  });

  it.each([
    { text: 'Ava has 1 apples.', expected: 'singular' },
    { text: 'It is 1 feet long.', expected: 'singular' },
    { text: 'It is 3 inchs long.', expected: '"es"' },
    { text: 'Fill 4 boxs.', expected: '"es"' },
    { text: 'Pour 2 glasss.', expected: '"es"' },
    { text: 'Count 5 pennys.', expected: '"ies"' },
    { text: 'It is 6 foots tall.', expected: 'irregular plural' },
    { text: 'Shade 2 halfs.', expected: 'irregular plural' },
    { text: 'Draw a 80° angle.', expected: '"an"' },
    { text: 'A 11-inch rope.', expected: '"an"' },
    { text: 'Draw an 180° angle.', expected: '"a"' },
    { text: 'It is a obtuse angle.', expected: '"an"' },
    { text: 'Walk 3 kilometres.', expected: 'US spelling' },
  ])('rejects "$text"', ({ text, expected }) => {
    expect(getTextMessages(rule, text)).toEqual(matchMessage(expected));
  });
});
