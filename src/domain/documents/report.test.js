import {
  buildChapterSummary,
  buildBankNeed,
  buildReport,
} from '../../../test/support/documentBuilders.js';
import { library } from '../../../test/support/progressBuilders.js';

const CHAPTER_ID = 'fraction-addition-subtraction';

function buildPlayedReport(counts, needs = []) {
  return buildReport({ chapterSummaries: { [CHAPTER_ID]: buildChapterSummary(counts) }, needs });
}

const getIds = (chapters) => chapters.map((chapter) => chapter.id);

describe('createReport', () => {
  it.each([
    { correctCount: 8, triedCount: 10, expectedIds: [CHAPTER_ID] },
    { correctCount: 7, triedCount: 10, expectedIds: [] },
    { correctCount: 9, triedCount: 9, expectedIds: [] },
  ])(
    'lists $expectedIds as strengths at $correctCount of $triedCount',
    ({ expectedIds, ...counts }) => {
      expect(getIds(buildPlayedReport(counts).strongChapters)).toEqual(expectedIds);
    },
  );

  it('lists no strength in a chapter with an active need', () => {
    const report = buildPlayedReport({ correctCount: 36, triedCount: 40 }, [
      buildBankNeed('denominators-added'),
    ]);
    expect(report.strongChapters).toEqual([]);
  });

  it('does not list a strength as a chapter to practice', () => {
    const report = buildPlayedReport({ correctCount: 10, triedCount: 10 });
    expect(getIds(report.practiceChapters)).not.toContain(CHAPTER_ID);
  });

  it('counts a check-up toward lastPlayed', () => {
    const finishedAt = '2027-01-06T09:00:00.000Z';
    expect(buildReport({ diagnosticResults: [{ finishedAt }] }).lastPlayed).toBe(finishedAt);
  });

  it('counts every chapter under exactly one standard', () => {
    const chapters = buildReport().standards.flatMap((standard) => standard.chapters);
    expect(getIds(chapters).sort()).toEqual(getIds(library.chapters).sort());
  });

  it('averages a standard over its chapters, unplayed ones included', () => {
    const summary = buildChapterSummary({ correctCount: 20, triedCount: 30 });
    const { standards } = buildReport({ chapterSummaries: { 'multi-digit-addition': summary } });
    expect(standards.find(({ code }) => code === '4.NBT.B.4').totals).toMatchObject({
      percentage: 25,
      chapterCount: 2,
      startedCount: 1,
    });
  });
});
