import {
  buildQuestion,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './operandLimits.js';

describe('operand-limits', () => {
  it.each([
    { standardCode: '4.NBT.B.5', prompt: '7 × 4,321' },
    { standardCode: '4.NBT.B.5', prompt: '34 × 56' },
    { standardCode: '4.NBT.B.5', prompt: '34 × 100' },
    { standardCode: '4.NBT.B.6', prompt: '4,321 ÷ 7' },
    { standardCode: '4.NBT.A.1', prompt: '6,000 ÷ 600' },
  ])('accepts $prompt under $standardCode', ({ standardCode, prompt }) => {
    const questions = [buildQuestion({ prompt })];
    expect(getChapterMessages(rule, { standardCode, questions })).toEqual([]);
  });

  it.each([
    { standardCode: '4.NBT.B.5', prompt: '345 × 56' },
    { standardCode: '4.NBT.B.6', prompt: '432 ÷ 12' },
    { standardCode: '4.NBT.B.6', prompt: '43,210 ÷ 2' },
  ])('rejects $prompt under $standardCode', ({ standardCode, prompt }) => {
    const questions = [buildQuestion({ prompt })];
    expect(getChapterMessages(rule, { standardCode, questions })).toEqual(matchMessage('digits'));
  });
});
