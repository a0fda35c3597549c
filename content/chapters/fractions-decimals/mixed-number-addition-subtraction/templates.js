import { createRenamedWholeQuestion, createTwoJumpsQuestion } from './conceptTemplates.js';
import {
  createMixedSumQuestion,
  createRenamingDifferenceQuestion,
  createSimpleDifferenceQuestion,
  createSubtractFromWholeQuestion,
} from './procedureTemplates.js';
import { createDifferenceClaimQuestion, createSumEstimateQuestion } from './reasoningTemplates.js';
import { createAmountLeftQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'simple-difference',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createSimpleDifferenceQuestion,
  },
  {
    id: 'renamed-whole',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createRenamedWholeQuestion,
  },
  { id: 'two-jumps', difficulty: 1, questionCount: 3, createQuestion: createTwoJumpsQuestion },
  { id: 'mixed-sum', difficulty: 2, questionCount: 6, createQuestion: createMixedSumQuestion },
  {
    id: 'subtract-from-whole',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createSubtractFromWholeQuestion,
  },
  {
    id: 'renaming-difference',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createRenamingDifferenceQuestion,
  },
  {
    id: 'sum-estimate',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createSumEstimateQuestion,
  },
  { id: 'amount-left', difficulty: 3, questionCount: 6, createQuestion: createAmountLeftQuestion },
  {
    id: 'difference-claim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createDifferenceClaimQuestion,
  },
];
