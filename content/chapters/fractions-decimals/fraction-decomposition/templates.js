import { createSumBarQuestion, createUnitSumQuestion } from './conceptTemplates.js';
import {
  createMissingPartQuestion,
  createSecondSplitQuestion,
  createSplitOffWholeQuestion,
} from './procedureTemplates.js';
import { createSplitClaimQuestion, createUnequalSumQuestion } from './reasoningTemplates.js';
import { createEqualSharesQuestion, createSharingPlanQuestion } from './wordProblemTemplates.js';

export default [
  { id: 'sum-bar', difficulty: 1, questionCount: 4, createQuestion: createSumBarQuestion },
  { id: 'unit-sum', difficulty: 1, questionCount: 4, createQuestion: createUnitSumQuestion },
  {
    id: 'missing-part',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createMissingPartQuestion,
  },
  {
    id: 'second-split',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createSecondSplitQuestion,
  },
  {
    id: 'sharing-plan',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createSharingPlanQuestion,
  },
  {
    id: 'split-off-whole',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createSplitOffWholeQuestion,
  },
  { id: 'unequal-sum', difficulty: 2, questionCount: 3, createQuestion: createUnequalSumQuestion },
  {
    id: 'equal-shares',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createEqualSharesQuestion,
  },
  { id: 'split-claim', difficulty: 3, questionCount: 4, createQuestion: createSplitClaimQuestion },
];
