import * as fc from 'fast-check';
import { buildWorksheet } from '../../../test/support/documentBuilders.js';
import { getChapterQuestions, library } from '../../../test/support/progressBuilders.js';
import { getTestedMisconceptionIds } from '../misconceptions.js';
import { WORKSHEET_QUESTION_COUNTS } from './worksheet.js';

const requestArbitrary = fc.constantFrom(...library.chapters).chain((chapter) =>
  fc.record({
    chapterId: fc.constant(chapter.id),
    misconceptionId: fc.constantFrom(null, ...chapter.misconceptionIds),
    questionCount: fc.constantFrom(...WORKSHEET_QUESTION_COUNTS),
  }),
);

function assertForAnyWorksheet(checkWorksheet) {
  const property = fc.property(requestArbitrary, fc.nat(), (request, seed) => {
    checkWorksheet(buildWorksheet(request, seed), request);
  });
  fc.assert(property, { seed: 1 });
}

const getQuestions = ({ items }) => items.map((item) => item.question);
const getChoiceItems = ({ items }) => items.filter((item) => item.choices.length > 0);
const getChoiceText = ({ choices }, response) =>
  choices.find(({ letter }) => response.startsWith(`(${letter})`)).text;

describe('createWorksheet', () => {
  it('draws the requested number of different questions', () => {
    assertForAnyWorksheet((worksheet, { questionCount }) => {
      expect(new Set(getQuestions(worksheet)).size).toBe(questionCount);
    });
  });

  it('orders the questions from easy to hard', () => {
    assertForAnyWorksheet((worksheet) => {
      const difficulties = getQuestions(worksheet).map((question) => question.difficulty);
      expect(difficulties).toEqual([...difficulties].sort());
    });
  });

  it('draws as many questions that test the need as the chapter has', () => {
    assertForAnyWorksheet((worksheet, { chapterId, misconceptionId, questionCount }) => {
      const countNeedQuestions = (questions) =>
        questions.filter((question) =>
          getTestedMisconceptionIds(question).includes(misconceptionId),
        ).length;
      const availableCount = countNeedQuestions(getChapterQuestions(chapterId));
      expect(countNeedQuestions(getQuestions(worksheet))).toBe(
        Math.min(questionCount, availableCount),
      );
    });
  });

  it('gives the letter of the correct choice after shuffling', () => {
    assertForAnyWorksheet((worksheet) => {
      for (const item of getChoiceItems(worksheet)) {
        expect(getChoiceText(item, item.answer)).toBe(item.question.answer);
      }
    });
  });

  it('pairs the letter of a wrong choice with its misconception', () => {
    assertForAnyWorksheet((worksheet) => {
      for (const item of getChoiceItems(worksheet)) {
        const distractors = item.mistakes.map(({ response, misconception }) => ({
          response: getChoiceText(item, response),
          misconceptionId: misconception.id,
        }));
        expect(item.question.misconceptionResponses).toEqual(expect.arrayContaining(distractors));
      }
    });
  });
});
