import { collectTemplates, createChapterRule } from '../rule.js';

const QUESTION_COUNT = 40;
const MIN_TEMPLATE_COUNT = 6;
const MAX_QUESTIONS_PER_TEMPLATE = 8;
const MIN_KIND_COUNT = 2;

export default createChapterRule('question-counts', (chapter) => {
  const { questions } = chapter;
  const templates = collectTemplates({ chapter });
  const kindCount = new Set(questions.map((question) => question.kind)).size;
  return [
    questions.length !== QUESTION_COUNT &&
      `expected ${QUESTION_COUNT} questions, found ${questions.length}`,
    templates.length < MIN_TEMPLATE_COUNT &&
      `expected at least ${MIN_TEMPLATE_COUNT} templates, found ${templates.length}`,
    kindCount < MIN_KIND_COUNT && `expected at least ${MIN_KIND_COUNT} kinds, found ${kindCount}`,
    ...templates
      .filter((template) => template.questions.length > MAX_QUESTIONS_PER_TEMPLATE)
      .map(({ id }) => `questionCount of ${id} must be at most ${MAX_QUESTIONS_PER_TEMPLATE}`),
  ];
});
