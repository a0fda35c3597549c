import { createBackwardJumpQuestion, createBarEquationQuestion } from './conceptTemplates.js';
import {
  createLikeDifferenceQuestion,
  createLikeSumQuestion,
  createMissingAddendQuestion,
  createSubtractFromOneQuestion,
} from './procedureTemplates.js';
import { createSameWholeQuestion, createSumClaimQuestion } from './reasoningTemplates.js';
import { createSumStoryQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'bar-equation',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createBarEquationQuestion,
  },
  { id: 'like-sum', difficulty: 1, questionCount: 6, createQuestion: createLikeSumQuestion },
  {
    id: 'like-difference',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createLikeDifferenceQuestion,
  },
  {
    id: 'backward-jump',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createBackwardJumpQuestion,
  },
  { id: 'sum-story', difficulty: 2, questionCount: 6, createQuestion: createSumStoryQuestion },
  {
    id: 'missing-addend',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createMissingAddendQuestion,
  },
  {
    id: 'subtract-from-one',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createSubtractFromOneQuestion,
  },
  { id: 'sum-claim', difficulty: 3, questionCount: 4, createQuestion: createSumClaimQuestion },
  { id: 'same-whole', difficulty: 3, questionCount: 4, createQuestion: createSameWholeQuestion },
];
