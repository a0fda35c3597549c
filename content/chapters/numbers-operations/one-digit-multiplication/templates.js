import {
  createPartialProductBoxQuestion,
  createSplitExpressionQuestion,
} from './conceptTemplates.js';
import {
  createMissingPartialProductQuestion,
  createShortProductQuestion,
  createZeroDigitProductQuestion,
} from './procedureTemplates.js';
import {
  createErrorDiagnosisQuestion,
  createNextStepQuestion,
  createProductRangeQuestion,
} from './reasoningTemplates.js';
import { createEqualGroupsQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'partial-product-box',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createPartialProductBoxQuestion,
  },
  {
    id: 'split-expression',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createSplitExpressionQuestion,
  },
  {
    id: 'missing-partial-product',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createMissingPartialProductQuestion,
  },
  {
    id: 'short-product',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createShortProductQuestion,
  },
  {
    id: 'zero-digit-product',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createZeroDigitProductQuestion,
  },
  {
    id: 'equal-groups',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createEqualGroupsQuestion,
  },
  {
    id: 'product-range',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createProductRangeQuestion,
  },
  { id: 'next-step', difficulty: 3, questionCount: 4, createQuestion: createNextStepQuestion },
  {
    id: 'error-diagnosis',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createErrorDiagnosisQuestion,
  },
];
