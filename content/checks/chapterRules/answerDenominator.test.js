import {
  buildQuestion,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './answerDenominator.js';

function getLinePlotMessages(answer) {
  return getChapterMessages(rule, {
    standardCode: '4.MD.B.4',
    questions: [buildQuestion({ kind: 'fraction', answer })],
  });
}

describe('answer-denominator', () => {
  it('accepts eighths on a line plot', () => {
    expect(getLinePlotMessages('1 3/8')).toEqual([]);
  });

  it('rejects thirds on a line plot', () => {
    expect(getLinePlotMessages('2/3')).toEqual(matchMessage('2, 4, 8'));
  });
});
