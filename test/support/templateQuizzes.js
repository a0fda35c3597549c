import { createRange } from '../../src/domain/collections.js';
import { QUIZ_QUESTION_COUNT } from '../../src/domain/quizStars.js';
import { getTemplateSamples, library } from './progressBuilders.js';

/** Returns `{ name, questions }` lists, each fitting one quiz, that cover every template once. */
export function getTemplateQuizzes() {
  return library.chapters.flatMap((chapter) => {
    const questions = getTemplateSamples(chapter.id);
    return createRange(Math.ceil(questions.length / QUIZ_QUESTION_COUNT)).map((index) => ({
      name: `${chapter.id}, part ${index + 1}`,
      questions: questions.slice(index * QUIZ_QUESTION_COUNT, (index + 1) * QUIZ_QUESTION_COUNT),
    }));
  });
}
