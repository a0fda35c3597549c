import {
  createCustomaryEstimateQuestion,
  createSubdividedTapeQuestion,
} from './conceptTemplates.js';
import {
  createCompoundMeasureQuestion,
  createSingleUnitQuestion,
  createTableColumnQuestion,
} from './procedureTemplates.js';
import { createConversionClaimQuestion, createPetWeightsQuestion } from './reasoningTemplates.js';
import {
  createAmountOverLimitQuestion,
  createServingCountQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'subdivided-tape',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createSubdividedTapeQuestion,
  },
  {
    id: 'customary-estimate',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createCustomaryEstimateQuestion,
  },
  {
    id: 'table-column',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createTableColumnQuestion,
  },
  { id: 'single-unit', difficulty: 2, questionCount: 7, createQuestion: createSingleUnitQuestion },
  {
    id: 'compound-measure',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createCompoundMeasureQuestion,
  },
  {
    id: 'serving-count',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createServingCountQuestion,
  },
  {
    id: 'conversion-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createConversionClaimQuestion,
  },
  {
    id: 'amount-over-limit',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createAmountOverLimitQuestion,
  },
  { id: 'pet-weights', difficulty: 3, questionCount: 4, createQuestion: createPetWeightsQuestion },
];
