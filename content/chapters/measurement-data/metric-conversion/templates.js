import {
  createLiterLevelQuestion,
  createMetricEstimateQuestion,
  createUnitRatioQuestion,
} from './conceptTemplates.js';
import {
  createCompoundMeasureQuestion,
  createConversionTableQuestion,
  createSingleUnitQuestion,
} from './procedureTemplates.js';
import { createCorrectRowQuestion, createMeasureRankingQuestion } from './reasoningTemplates.js';
import { createMetricDifferenceQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'metric-estimate',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createMetricEstimateQuestion,
  },
  { id: 'unit-ratio', difficulty: 1, questionCount: 4, createQuestion: createUnitRatioQuestion },
  { id: 'single-unit', difficulty: 1, questionCount: 5, createQuestion: createSingleUnitQuestion },
  {
    id: 'conversion-table',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createConversionTableQuestion,
  },
  { id: 'liter-level', difficulty: 2, questionCount: 4, createQuestion: createLiterLevelQuestion },
  {
    id: 'compound-measure',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createCompoundMeasureQuestion,
  },
  { id: 'correct-row', difficulty: 2, questionCount: 4, createQuestion: createCorrectRowQuestion },
  {
    id: 'metric-difference',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createMetricDifferenceQuestion,
  },
  {
    id: 'measure-ranking',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createMeasureRankingQuestion,
  },
];
