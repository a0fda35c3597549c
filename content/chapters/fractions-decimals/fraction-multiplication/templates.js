import {
  createJumpLandingQuestion,
  createMatchingProductQuestion,
  createRepeatedSumQuestion,
} from './conceptTemplates.js';
import {
  createMissingMultiplierQuestion,
  createProductQuestion,
  createUnitFractionCountQuestion,
} from './procedureTemplates.js';
import { createEqualProductQuestion, createProductClaimQuestion } from './reasoningTemplates.js';
import { createEqualAmountsQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'matching-product',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createMatchingProductQuestion,
  },
  {
    id: 'jump-landing',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createJumpLandingQuestion,
  },
  {
    id: 'repeated-sum',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createRepeatedSumQuestion,
  },
  {
    id: 'unit-fraction-count',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createUnitFractionCountQuestion,
  },
  { id: 'product', difficulty: 2, questionCount: 7, createQuestion: createProductQuestion },
  {
    id: 'equal-amounts',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createEqualAmountsQuestion,
  },
  {
    id: 'missing-multiplier',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createMissingMultiplierQuestion,
  },
  {
    id: 'equal-product',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createEqualProductQuestion,
  },
  {
    id: 'product-claim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createProductClaimQuestion,
  },
];
