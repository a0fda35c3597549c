import { assembleSampleChapter } from '../../test/support/sampleChapter.js';
import { createBlindReview, gradeBlindResponses } from './blindReview.js';

const build = assembleSampleChapter();
const unansweredResults = gradeBlindResponses(build.chapter, {});

describe('createBlindReview', () => {
  it('shows only the fields that a child sees before answering', () => {
    const fieldNames = createBlindReview(build).text.match(/(?<=^ {2})\w+(?=:)/gm);
    expect(new Set(fieldNames)).toEqual(new Set(['prompt', 'unit', 'choices', 'regions']));
  });

  it('replaces region ids with neutral ones', () => {
    expect(createBlindReview(build).text).toContain('regions: r1 | r2 | r3 | r4 | r5 | r6');
  });
});

describe('gradeBlindResponses', () => {
  it('samples two questions of every template', () => {
    const templateIds = [
      ...new Set(build.chapter.questions.map((question) => question.questionTemplateId)),
    ];
    const sampledIds = unansweredResults.map(({ question }) => question.questionTemplateId);
    expect(sampledIds.sort()).toEqual([...templateIds, ...templateIds].sort());
  });

  it('grades a missing response as invalid', () => {
    expect(new Set(unansweredResults.map(({ verdict }) => verdict))).toEqual(new Set(['invalid']));
  });

  it('grades a neutral region id as the region that it replaced', () => {
    const { number, question } = unansweredResults.find((result) => result.question.figure);
    const regionIndex = question.figure.regions.findIndex(({ id }) => id === question.answer);
    const results = gradeBlindResponses(build.chapter, { [number]: `r${regionIndex + 1}` });
    expect(results[number - 1].verdict).toBe('correct');
  });
});
