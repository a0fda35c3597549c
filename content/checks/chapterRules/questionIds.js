import { createQuestionRule } from '../rule.js';

export default createQuestionRule('question-ids', (question, { chapter }) => {
  const expectedPrefix = `${chapter.id}.${question.questionTemplateId}`;
  const prefix = question.id.match(/^(.+)\.\d+$/)?.[1];
  const firstWithId = chapter.questions.find(({ id }) => id === question.id);
  return [
    prefix !== expectedPrefix && `id must be "${expectedPrefix}.<index>"`,
    question.chapterId !== chapter.id && `chapterId must be "${chapter.id}"`,
    firstWithId !== question && 'id is used twice; give each template its own id',
  ];
});
