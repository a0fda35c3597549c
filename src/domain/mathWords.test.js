import { parseMathText } from './mathText.js';
import { splitIntoPhrases } from './mathWords.js';

const getPhrases = (text) => splitIntoPhrases(parseMathText(text));

describe('splitIntoPhrases', () => {
  it('keeps an equation in one phrase', () => {
    expect(getPhrases('So 4 × □ = 20 today').map((words) => words.length)).toEqual([1, 5, 1]);
  });

  it('keeps a fraction and its punctuation in one word', () => {
    expect(getPhrases('2 1/3,')).toMatchObject([[[{ type: 'fraction' }, { text: ',' }]]]);
  });
});
