import { RESOLVING_STREAK_LENGTH } from '../../../src/domain/misconceptions.js';
import { countQuestionsDetecting } from '../questions.js';
import { createBankRule } from '../rule.js';

export default createBankRule('free-need-resolution', ({ chapters, misconceptions }) => {
  const questions = chapters.filter(({ free }) => free).flatMap((chapter) => chapter.questions);
  return misconceptions.map(({ id }) => {
    const questionCount = countQuestionsDetecting(questions, id);
    // A need takes matches on several questions. Replays add points, so their kind is irrelevant.
    const canBecomeNeed = questionCount > 1;
    return (
      canBecomeNeed &&
      questionCount < RESOLVING_STREAK_LENGTH &&
      `resolving "${id}" takes ${RESOLVING_STREAK_LENGTH} questions in the free chapters, found ${questionCount}`
    );
  });
});
