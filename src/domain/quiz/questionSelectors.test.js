import * as fc from 'fast-check';
import seedrandom from 'seedrandom';
import {
  buildAttempts,
  buildQuestions,
  MISCONCEPTION_ID,
  PROPERTY_OPTIONS,
} from '../../../test/support/domainBuilders.js';
import { createRange } from '../collections.js';
import {
  filterByMisconceptions,
  selectDiagnosticQuestions,
  selectPracticeQuestions,
  selectReviewQuestions,
} from './questionSelectors.js';

const getRandom = seedrandom('selectors');
const repeatEntry = (entry, count) => Array(count).fill(entry);

/** Only the last `testingCount` questions test the misconception. */
function buildPartlyTestingQuestions(testingCount) {
  return buildQuestions('first', (index) =>
    index < 40 - testingCount ? { misconceptionResponses: [] } : {},
  );
}

describe('selectPracticeQuestions', () => {
  function drawQuiz(questions, entries = [], misconceptionId = null) {
    const chapter = { questions, attempts: buildAttempts(entries) };
    return selectPracticeQuestions(chapter, misconceptionId, getRandom).slice(0, 10);
  }

  /** Entry `index` of `entries` is the attempt at question `index`. */
  function drawIndexes(entries) {
    const questions = buildQuestions();
    return drawQuiz(questions, entries).map((question) => questions.indexOf(question));
  }

  it('draws five wrong, unanswered, other wrong, clued and then correct questions', () => {
    const property = fc.property(
      fc.nat(12),
      fc.nat(8),
      fc.nat(4),
      (wrongCount, unansweredCount, cluedCount) => {
        const entries = [
          ...repeatEntry({ tier: 'correct' }, 40 - wrongCount - unansweredCount - cluedCount),
          ...repeatEntry({ tier: 'clued', clued: true }, cluedCount),
          ...repeatEntry({ tier: 'wrong', correct: false }, wrongCount),
        ];
        const expectedTiers = [
          ...repeatEntry('wrong', Math.min(wrongCount, 5)),
          ...repeatEntry('unanswered', unansweredCount),
          ...repeatEntry('wrong', Math.max(wrongCount - 5, 0)),
          ...repeatEntry('clued', cluedCount),
          ...repeatEntry('correct', 10),
        ];
        const tiers = drawIndexes(entries).map((index) => entries[index]?.tier ?? 'unanswered');
        expect(tiers).toEqual(expectedTiers.slice(0, 10));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('repeats the oldest correct questions first', () => {
    expect(drawIndexes(repeatEntry({}, 40))).toEqual(createRange(10));
  });

  it('treats a skipped question as unanswered', () => {
    const entries = [
      ...repeatEntry({}, 38),
      { correct: false, powerUpUsed: 'skip' },
      { correct: false },
    ];

    expect(drawIndexes(entries).slice(0, 3)).toEqual([39, 38, 0]);
  });

  it('spreads the draw across templates', () => {
    const questions = buildQuestions('first', (index) => ({
      questionTemplateId: `template-${Math.min(index, 9)}`,
    }));

    expect(new Set(drawQuiz(questions).map((question) => question.questionTemplateId)).size).toBe(
      10,
    );
  });

  it('spreads the draw across kinds', () => {
    const questions = buildQuestions('first', (index) => ({
      kind: index === 39 ? 'fraction' : 'numeric',
    }));

    expect(drawQuiz(questions)).toContain(questions[39]);
  });

  it('goes from easy to hard within a tier', () => {
    const questions = buildQuestions('first', (index) => ({ difficulty: 3 - (index % 3) })).slice(
      0,
      10,
    );

    expect(drawQuiz(questions).map(({ difficulty }) => difficulty)).toEqual([
      1, 1, 1, 2, 2, 2, 3, 3, 3, 3,
    ]);
  });

  it('starts with the questions that test an assigned need, and fills up from the chapter', () => {
    const quiz = drawQuiz(buildPartlyTestingQuestions(3), [], MISCONCEPTION_ID);

    expect(quiz.map((question) => question.misconceptionResponses.length)).toEqual([
      1,
      1,
      1,
      ...repeatEntry(0, 7),
    ]);
  });
});

describe('selectReviewQuestions', () => {
  const drawReview = (chapters, needIds = []) =>
    selectReviewQuestions(chapters, needIds, getRandom).slice(0, 10);

  it('divides ten questions evenly among the chapters', () => {
    const chapters = ['first', 'second'].map((id) => ({
      questions: buildQuestions(id),
      attempts: [],
    }));

    expect(drawReview(chapters).filter(({ chapterId }) => chapterId === 'second')).toHaveLength(5);
  });

  it('omits the ten questions seen last', () => {
    const questions = buildQuestions().slice(0, 20);
    const review = drawReview([{ questions, attempts: buildAttempts(repeatEntry({}, 20)) }]);

    expect(new Set(review)).toEqual(new Set(questions.slice(0, 10)));
  });

  it('favors the questions that test an active need', () => {
    const review = drawReview(
      [{ questions: buildPartlyTestingQuestions(5), attempts: [] }],
      [MISCONCEPTION_ID],
    );

    expect(filterByMisconceptions(review, [MISCONCEPTION_ID])).toHaveLength(5);
  });
});

it.each([
  { name: 'typed', otherFields: { kind: 'choice' } },
  { name: 'not of the highest difficulty', otherFields: { difficulty: 3 } },
])('selectDiagnosticQuestions prefers questions that are $name', ({ otherFields }) => {
  const questions = buildQuestions('first', (index) => (index < 38 ? otherFields : {}));

  expect(new Set(selectDiagnosticQuestions([questions], getRandom))).toEqual(
    new Set(questions.slice(38)),
  );
});
