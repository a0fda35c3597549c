import { sortBy } from '../../src/domain/collections.js';
import { createReport } from '../../src/domain/documents/report.js';
import { createWorksheet } from '../../src/domain/documents/worksheet.js';
import { MAX_NAME_LENGTH } from '../../src/domain/players.js';
import { buildPlayer, createContext, library } from './progressBuilders.js';

// Local noon, so that the date is the same in every time zone.
const PLAYED_AT = new Date(2027, 0, 10, 12).toISOString();

export const SPECIAL_NAMES = ['<b>&"', '=1+1', 'José 🦊'];

export function buildWorksheet(request, seed) {
  return createWorksheet(
    { misconceptionId: null, questionCount: 10, ...request },
    createContext(seed),
  );
}

export function buildReport(playerOverrides) {
  return createReport(buildPlayer(playerOverrides), createContext());
}

export function buildChapterSummary({ correctCount, triedCount }) {
  const mastery = correctCount / 40;
  return { mastery, correctCount, triedCount, quizCount: 4, bestScore: 8, lastPlayed: PLAYED_AT };
}

/** Returns a need for a misconception of the real bank, seen in the chapter that teaches it. */
export function buildBankNeed(misconceptionId, status = 'active') {
  const questionId = `${library.getMisconception(misconceptionId).chapterId}.template.0`;
  const counts = { sequenceNumber: 1, matchCount: 4, attemptCount: 8 };
  return { misconceptionId, status, ...counts, updatedAt: PLAYED_AT, examples: [{ questionId }] };
}

/** Has the widest name, every chapter played, the 30 needs with the longest texts and the rest fixed. */
export function buildLongestReport() {
  const misconceptionIds = new Set(library.chapters.flatMap((chapter) => chapter.misconceptionIds));
  const misconceptions = sortBy(
    [...misconceptionIds].map(library.getMisconception),
    ({ description, remediationActivity }) => -(description + remediationActivity).length,
  );
  const summaryEntries = library.chapters.map(({ id }, index) => [
    id,
    buildChapterSummary({ correctCount: 40 - (index % 25), triedCount: 40 }),
  ]);
  return buildReport({
    name: 'W'.repeat(MAX_NAME_LENGTH),
    chapterSummaries: Object.fromEntries(summaryEntries),
    needs: misconceptions.map(({ id }, index) =>
      buildBankNeed(id, index < 30 ? 'active' : 'resolved'),
    ),
  });
}
