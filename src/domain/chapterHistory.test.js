import * as fc from 'fast-check';
import {
  buildAttempts,
  createTimestamp,
  getQuestionId,
  PROPERTY_OPTIONS,
} from '../../test/support/domainBuilders.js';
import { addQuizToHistory, EMPTY_HISTORY, mergeHistories } from './chapterHistory.js';
import { createRange } from './collections.js';

const SKIP = { powerUpUsed: 'skip', correct: false };
const buildHistory = (attempts) => ({ attempts, quizRecords: [] });

function getRetainedSequenceNumbers(entries) {
  const attempts = buildAttempts(
    entries.map((entry) => ({ ...entry, questionId: getQuestionId(0) })),
  );
  const history = mergeHistories(EMPTY_HISTORY, buildHistory(attempts));
  return history.attempts.map((attempt) => attempt.sequenceNumber);
}

describe('mergeHistories', () => {
  const entryArbitrary = fc.record({
    questionId: fc.constantFrom(getQuestionId(0), getQuestionId(1)),
    sequenceNumber: fc.nat(8),
    powerUpUsed: fc.constantFrom('none', 'skip'),
    quizMode: fc.constantFrom('practice', 'diagnostic'),
  });
  const threeHistoriesArbitrary = fc
    .array(entryArbitrary, { minLength: 12 })
    .map(buildAttempts)
    .map((attempts) =>
      createRange(3).map((offset) =>
        buildHistory(attempts.filter((_, index) => index % 3 === offset)),
      ),
    );

  it('keeps the latest three attempts at a question', () => {
    expect(getRetainedSequenceNumbers([{}, {}, {}, {}, {}])).toEqual([3, 4, 5]);
  });

  it('also keeps an older attempt that mastery rests on', () => {
    expect(getRetainedSequenceNumbers([{}, {}, SKIP, { quizMode: 'diagnostic' }, SKIP])).toEqual([
      2, 3, 4, 5,
    ]);
  });

  it('keeps the later copy of a rewritten attempt', () => {
    const [firstTry, secondTry] = buildAttempts([{ id: 'same', correct: false }, { id: 'same' }]);

    expect(mergeHistories(buildHistory([secondTry]), buildHistory([firstTry])).attempts).toEqual([
      secondTry,
    ]);
  });

  it('does not depend on the order of merges', () => {
    const property = fc.property(threeHistoriesArbitrary, (histories) => {
      expect(histories.reduce(mergeHistories)).toEqual(histories.reduceRight(mergeHistories));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is idempotent', () => {
    const property = fc.property(threeHistoriesArbitrary, (histories) => {
      const mergedHistory = histories.reduce(mergeHistories);
      expect(histories.reduce(mergeHistories, mergedHistory)).toEqual(mergedHistory);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('addQuizToHistory', () => {
  const quiz = {
    id: 'quiz',
    mode: 'review',
    finishedAt: createTimestamp(0),
    attempts: buildAttempts([
      {},
      { correct: false },
      SKIP,
      { questionId: getQuestionId(0, 'second') },
    ]),
  };

  it('scores only the answered questions of the chapter', () => {
    expect(addQuizToHistory(EMPTY_HISTORY, quiz, 'first').quizRecords).toMatchObject([
      { score: 1, questionCount: 2 },
    ]);
  });

  it.each([{ finishedAt: null }, { mode: 'diagnostic' }])(
    'adds attempts but no quiz record for %j',
    (overrides) => {
      expect(addQuizToHistory(EMPTY_HISTORY, { ...quiz, ...overrides }, 'first')).toEqual(
        buildHistory(quiz.attempts.slice(0, 3)),
      );
    },
  );
});
