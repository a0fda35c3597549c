import { createCarryValueQuestion, createRegroupingColumnQuestion } from './conceptTemplates.js';
import { createEqualLengthQuestion, createUnequalLengthQuestion } from './procedureTemplates.js';
import {
  createHiddenDigitQuestion,
  createSumEstimateQuestion,
  createWrongColumnQuestion,
} from './reasoningTemplates.js';
import {
  createCombinedCountsQuestion,
  createStartingAmountQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'regrouping-column',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createRegroupingColumnQuestion,
  },
  { id: 'carry-value', difficulty: 1, questionCount: 4, createQuestion: createCarryValueQuestion },
  {
    id: 'equal-length',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createEqualLengthQuestion,
  },
  {
    id: 'unequal-length',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createUnequalLengthQuestion,
  },
  {
    id: 'combined-counts',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createCombinedCountsQuestion,
  },
  {
    id: 'sum-estimate',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createSumEstimateQuestion,
  },
  {
    id: 'starting-amount',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createStartingAmountQuestion,
  },
  {
    id: 'wrong-column',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createWrongColumnQuestion,
  },
  {
    id: 'hidden-digit',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createHiddenDigitQuestion,
  },
];
