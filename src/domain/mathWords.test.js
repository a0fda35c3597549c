import { parseMathText } from './mathText.js';
import { bindEquations, splitIntoPhrases } from './mathWords.js';

const getPhrases = (text) => splitIntoPhrases(parseMathText(text));

describe('splitIntoPhrases', () => {
  it('keeps an equation in one phrase', () => {
    expect(getPhrases('So 4 × □ = 20 today').map((words) => words.length)).toEqual([1, 5, 1]);
  });

  it('keeps a fraction and its punctuation in one word', () => {
    expect(getPhrases('2 1/3,')).toMatchObject([[[{ type: 'fraction' }, { text: ',' }]]]);
  });
});

describe('bindEquations', () => {
  // An underscore stands for a no-break space.
  it.each([
    { maxLength: 15, expected: 'So 38_÷_5_=_**7_R_3**. Done' },
    { maxLength: 14, expected: 'So 38 ÷_5 =_**7_R_3**. Done' },
  ])('binds a 15-character equation when maxLength is $maxLength', ({ maxLength, expected }) => {
    const line = bindEquations('So 38 ÷ 5 = **7 R 3**. Done', maxLength);

    expect(line.replaceAll('\u00a0', '_')).toBe(expected);
  });
});
