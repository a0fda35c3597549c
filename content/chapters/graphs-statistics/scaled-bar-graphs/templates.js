import {
  createHalfwayBarQuestion,
  createMatchingBarQuestion,
  createMissingBarQuestion,
  createStepValueQuestion,
} from './conceptTemplates.js';
import { createSupportedClaimQuestion, createWrongBarQuestion } from './reasoningTemplates.js';
import {
  createBarDifferenceQuestion,
  createCombinedBarsQuestion,
  createMysteryBarQuestion,
} from './wordProblemTemplates.js';

export default [
  { id: 'step-value', difficulty: 1, questionCount: 4, createQuestion: createStepValueQuestion },
  {
    id: 'matching-bar',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createMatchingBarQuestion,
  },
  { id: 'halfway-bar', difficulty: 2, questionCount: 5, createQuestion: createHalfwayBarQuestion },
  { id: 'missing-bar', difficulty: 1, questionCount: 4, createQuestion: createMissingBarQuestion },
  {
    id: 'bar-difference',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createBarDifferenceQuestion,
  },
  {
    id: 'combined-bars',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createCombinedBarsQuestion,
  },
  { id: 'mystery-bar', difficulty: 3, questionCount: 3, createQuestion: createMysteryBarQuestion },
  { id: 'wrong-bar', difficulty: 2, questionCount: 4, createQuestion: createWrongBarQuestion },
  {
    id: 'supported-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createSupportedClaimQuestion,
  },
];
