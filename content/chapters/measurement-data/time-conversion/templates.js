import { createHourFractionQuestion, createMinuteLineQuestion } from './conceptTemplates.js';
import {
  createCompoundTimeQuestion,
  createConversionTableQuestion,
  createSingleUnitQuestion,
} from './procedureTemplates.js';
import { createConversionClaimQuestion, createTimeRankingQuestion } from './reasoningTemplates.js';
import { createSteadyRateQuestion, createTimeDifferenceQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'hour-fraction',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createHourFractionQuestion,
  },
  { id: 'single-unit', difficulty: 1, questionCount: 6, createQuestion: createSingleUnitQuestion },
  {
    id: 'conversion-table',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createConversionTableQuestion,
  },
  { id: 'minute-line', difficulty: 2, questionCount: 4, createQuestion: createMinuteLineQuestion },
  {
    id: 'compound-time',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createCompoundTimeQuestion,
  },
  {
    id: 'conversion-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createConversionClaimQuestion,
  },
  {
    id: 'time-ranking',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createTimeRankingQuestion,
  },
  {
    id: 'time-difference',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createTimeDifferenceQuestion,
  },
  { id: 'steady-rate', difficulty: 3, questionCount: 4, createQuestion: createSteadyRateQuestion },
];
