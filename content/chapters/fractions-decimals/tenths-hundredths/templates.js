import {
  createEqualGridQuestion,
  createHundredthsToTenthsQuestion,
  createMissingAddendQuestion,
  createTenthsToHundredthsQuestion,
} from './renamingTemplates.js';
import {
  createCoinSumQuestion,
  createGridSumQuestion,
  createNumberSumQuestion,
  createStorySumQuestion,
  createSumClaimQuestion,
} from './sumTemplates.js';

export default [
  { id: 'equal-grid', difficulty: 1, questionCount: 4, createQuestion: createEqualGridQuestion },
  { id: 'grid-sum', difficulty: 1, questionCount: 4, createQuestion: createGridSumQuestion },
  {
    id: 'tenths-to-hundredths',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createTenthsToHundredthsQuestion,
  },
  {
    id: 'hundredths-to-tenths',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createHundredthsToTenthsQuestion,
  },
  { id: 'number-sum', difficulty: 2, questionCount: 7, createQuestion: createNumberSumQuestion },
  { id: 'story-sum', difficulty: 2, questionCount: 6, createQuestion: createStorySumQuestion },
  { id: 'coin-sum', difficulty: 2, questionCount: 4, createQuestion: createCoinSumQuestion },
  {
    id: 'missing-addend',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createMissingAddendQuestion,
  },
  { id: 'sum-claim', difficulty: 3, questionCount: 4, createQuestion: createSumClaimQuestion },
];
