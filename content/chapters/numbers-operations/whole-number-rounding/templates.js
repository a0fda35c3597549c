import { createMidpointQuestion, createNearestMultipleQuestion } from './conceptTemplates.js';
import { createCarryQuestion, createNamedPlaceQuestion } from './procedureTemplates.js';
import {
  createRoundingClaimQuestion,
  createRoundingRangeQuestion,
  createWhichPlaceQuestion,
} from './reasoningTemplates.js';
import { createHeadlineQuestion, createRoundedReportQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'nearest-multiple',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createNearestMultipleQuestion,
  },
  { id: 'midpoint', difficulty: 1, questionCount: 4, createQuestion: createMidpointQuestion },
  { id: 'named-place', difficulty: 2, questionCount: 6, createQuestion: createNamedPlaceQuestion },
  { id: 'carry', difficulty: 3, questionCount: 5, createQuestion: createCarryQuestion },
  {
    id: 'rounded-report',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createRoundedReportQuestion,
  },
  { id: 'headline', difficulty: 2, questionCount: 4, createQuestion: createHeadlineQuestion },
  {
    id: 'rounding-range',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createRoundingRangeQuestion,
  },
  { id: 'which-place', difficulty: 2, questionCount: 3, createQuestion: createWhichPlaceQuestion },
  {
    id: 'rounding-claim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createRoundingClaimQuestion,
  },
];
