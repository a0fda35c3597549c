import {
  buildAttempts,
  buildLibrary,
  buildQuestions,
  createTimestamp,
  getQuestionId,
} from '../../test/support/domainBuilders.js';
import { refreshChapterSummaries, summarizeChapter } from './chapterSummary.js';

const questions = buildQuestions().slice(0, 4);
const questionId = getQuestionId(0);
const buildHistory = (entries, quizRecords = []) => ({
  attempts: buildAttempts(entries),
  quizRecords,
});

describe('summarizeChapter', () => {
  it.each([
    { name: 'a second correct answer', entry: {}, expected: 0.5 },
    { name: 'a clued answer', entry: { clued: true }, expected: 0.375 },
    { name: 'a review answer', entry: { quizMode: 'review' }, expected: 0.5 },
    { name: 'a later miss', entry: { questionId, correct: false }, expected: 0 },
    {
      name: 'a later skip',
      entry: { questionId, correct: false, powerUpUsed: 'skip' },
      expected: 0.25,
    },
    { name: 'a check-up answer', entry: { quizMode: 'diagnostic' }, expected: 0.25 },
    {
      name: 'an answer to a removed question',
      entry: { questionId: getQuestionId(99) },
      expected: 0.25,
    },
  ])('takes mastery from 0.25 to $expected with $name', ({ entry, expected }) => {
    expect(summarizeChapter(buildHistory([{}, entry]), questions).mastery).toBe(expected);
  });

  it('counts only practice toward the quiz count and best score', () => {
    const quizRecords = [
      { mode: 'practice', score: 7 },
      { mode: 'practice', score: 4 },
      { mode: 'review', score: 10 },
    ].map((record) => ({ ...record, questionCount: 10, finishedAt: createTimestamp(0) }));

    expect(summarizeChapter(buildHistory([{}], quizRecords), questions)).toMatchObject({
      quizCount: 2,
      bestScore: 7,
    });
  });

  it('treats a chapter seen only in a check-up as unplayed', () => {
    expect(summarizeChapter(buildHistory([{ quizMode: 'diagnostic' }]), questions)).toBeNull();
  });
});

describe('refreshChapterSummaries', () => {
  const player = { chapterSummaries: { first: { bestScore: 9 } } };

  it('never lowers the best score', () => {
    const { chapterSummaries } = refreshChapterSummaries(
      player,
      { first: buildHistory([{}]) },
      buildLibrary(),
    );

    expect(chapterSummaries.first.bestScore).toBe(9);
  });

  it('ignores a chapter that has left the bank', () => {
    expect(
      refreshChapterSummaries(player, { removed: buildHistory([{}]) }, buildLibrary()),
    ).toEqual(player);
  });
});
