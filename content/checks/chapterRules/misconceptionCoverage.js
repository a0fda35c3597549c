import { countQuestionsDetecting } from '../questions.js';
import { createChapterRule } from '../rule.js';

const MIN_QUESTION_COUNT = 8;

export default createChapterRule('misconception-coverage', (chapter, { misconceptions }) =>
  misconceptions
    .filter((misconception) => misconception.chapterId === chapter.id)
    .map(({ id }) => {
      const questionCount = countQuestionsDetecting(chapter.questions, id);
      return (
        questionCount < MIN_QUESTION_COUNT &&
        `${id} must be a distractor in at least ${MIN_QUESTION_COUNT} questions, found ${questionCount}`
      );
    }),
);
