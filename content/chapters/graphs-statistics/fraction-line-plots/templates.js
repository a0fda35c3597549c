import {
  createLastMarkQuestion,
  createStackCountQuestion,
  createStackMeaningQuestion,
  createUnnamedTickQuestion,
} from './conceptTemplates.js';
import {
  createExtremeValueQuestion,
  createGreatestClaimQuestion,
  createWrongStackQuestion,
} from './reasoningTemplates.js';
import { createThresholdCountQuestion, createTotalCountQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'stack-meaning',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createStackMeaningQuestion,
  },
  {
    id: 'unnamed-tick',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createUnnamedTickQuestion,
  },
  { id: 'stack-count', difficulty: 1, questionCount: 4, createQuestion: createStackCountQuestion },
  { id: 'last-mark', difficulty: 2, questionCount: 4, createQuestion: createLastMarkQuestion },
  {
    id: 'extreme-value',
    difficulty: 1,
    questionCount: 7,
    createQuestion: createExtremeValueQuestion,
  },
  {
    id: 'threshold-count',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createThresholdCountQuestion,
  },
  { id: 'total-count', difficulty: 2, questionCount: 4, createQuestion: createTotalCountQuestion },
  { id: 'wrong-stack', difficulty: 3, questionCount: 3, createQuestion: createWrongStackQuestion },
  {
    id: 'greatest-claim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createGreatestClaimQuestion,
  },
];
