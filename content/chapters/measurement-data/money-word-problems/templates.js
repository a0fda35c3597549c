import { createDollarFractionQuestion, createPicturedMoneyQuestion } from './conceptTemplates.js';
import {
  createDollarNotationQuestion,
  createPriceTotalQuestion,
  createTotalCentsQuestion,
} from './procedureTemplates.js';
import { createAffordableItemQuestion, createNotationClaimQuestion } from './reasoningTemplates.js';
import {
  createBudgetQuestion,
  createChangeQuestion,
  createEqualShareQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'pictured-money',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createPicturedMoneyQuestion,
  },
  { id: 'total-cents', difficulty: 1, questionCount: 4, createQuestion: createTotalCentsQuestion },
  {
    id: 'dollar-notation',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createDollarNotationQuestion,
  },
  {
    id: 'dollar-fraction',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createDollarFractionQuestion,
  },
  { id: 'price-total', difficulty: 2, questionCount: 4, createQuestion: createPriceTotalQuestion },
  {
    id: 'notation-claim',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createNotationClaimQuestion,
  },
  {
    id: 'affordable-item',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createAffordableItemQuestion,
  },
  { id: 'change', difficulty: 3, questionCount: 5, createQuestion: createChangeQuestion },
  { id: 'equal-share', difficulty: 3, questionCount: 4, createQuestion: createEqualShareQuestion },
  { id: 'budget', difficulty: 3, questionCount: 3, createQuestion: createBudgetQuestion },
];
