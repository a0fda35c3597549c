import { createQuestionRule } from '../rule.js';

function serializeChoices({ choices }) {
  return [...(choices ?? [])].sort().join('\n');
}

function isSameQuestion(first, second) {
  return (
    first.prompt === second.prompt &&
    first.imageId === second.imageId &&
    first.figure?.svg === second.figure?.svg &&
    serializeChoices(first) === serializeChoices(second)
  );
}

export default createQuestionRule('duplicate-questions', (question, { chapter }) => {
  const original = chapter.questions.find((candidate) => isSameQuestion(candidate, question));
  return [original !== question && `repeats ${original.id}; widen the template's parameters`];
});
