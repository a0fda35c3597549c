import { createHiddenCellQuestion, createModelProductQuestion } from './conceptTemplates.js';
import {
  createMultipleOfTenFactorQuestion,
  createPartialProductSumQuestion,
  createTensRowQuestion,
  createTwoDigitProductQuestion,
} from './procedureTemplates.js';
import { createMissingProductsQuestion, createWrongCellQuestion } from './reasoningTemplates.js';
import { createEqualRowsQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'model-product',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createModelProductQuestion,
  },
  { id: 'hidden-cell', difficulty: 1, questionCount: 4, createQuestion: createHiddenCellQuestion },
  {
    id: 'multiple-of-ten-factor',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createMultipleOfTenFactorQuestion,
  },
  {
    id: 'partial-product-sum',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createPartialProductSumQuestion,
  },
  {
    id: 'two-digit-product',
    difficulty: 2,
    questionCount: 7,
    createQuestion: createTwoDigitProductQuestion,
  },
  { id: 'equal-rows', difficulty: 2, questionCount: 7, createQuestion: createEqualRowsQuestion },
  { id: 'wrong-cell', difficulty: 2, questionCount: 4, createQuestion: createWrongCellQuestion },
  { id: 'tens-row', difficulty: 3, questionCount: 4, createQuestion: createTensRowQuestion },
  {
    id: 'missing-products',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createMissingProductsQuestion,
  },
];
