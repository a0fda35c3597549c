import {
  createRenamedTickQuestion,
  createStackExpressionQuestion,
  createStackTotalQuestion,
} from './conceptTemplates.js';
import {
  createMissingMeasurementQuestion,
  createTotalClaimQuestion,
} from './reasoningTemplates.js';
import {
  createRangeQuestion,
  createThresholdTotalQuestion,
  createTopTwoQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'stack-expression',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createStackExpressionQuestion,
  },
  {
    id: 'renamed-tick',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createRenamedTickQuestion,
  },
  { id: 'stack-total', difficulty: 1, questionCount: 6, createQuestion: createStackTotalQuestion },
  { id: 'range', difficulty: 2, questionCount: 6, createQuestion: createRangeQuestion },
  {
    id: 'threshold-total',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createThresholdTotalQuestion,
  },
  { id: 'top-two', difficulty: 2, questionCount: 5, createQuestion: createTopTwoQuestion },
  {
    id: 'missing-measurement',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createMissingMeasurementQuestion,
  },
  { id: 'total-claim', difficulty: 3, questionCount: 5, createQuestion: createTotalClaimQuestion },
];
