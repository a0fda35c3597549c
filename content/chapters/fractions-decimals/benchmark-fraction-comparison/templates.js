import {
  createEstimatedPointQuestion,
  createHalfNumeratorQuestion,
  createMostShadingQuestion,
} from './conceptTemplates.js';
import {
  createAboveHalfQuestion,
  createClosestToOneQuestion,
  createLeastAboveHalfQuestion,
  createOrderAroundHalfQuestion,
} from './procedureTemplates.js';
import {
  createDifferentWholesQuestion,
  createOnePieceShortQuestion,
} from './reasoningTemplates.js';
import { createHalfOfWholeQuestion, createPastHalfwayQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'half-numerator',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createHalfNumeratorQuestion,
  },
  {
    id: 'estimated-point',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createEstimatedPointQuestion,
  },
  { id: 'above-half', difficulty: 1, questionCount: 3, createQuestion: createAboveHalfQuestion },
  {
    id: 'most-shading',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createMostShadingQuestion,
  },
  {
    id: 'half-of-whole',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createHalfOfWholeQuestion,
  },
  {
    id: 'past-halfway',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createPastHalfwayQuestion,
  },
  {
    id: 'order-around-half',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createOrderAroundHalfQuestion,
  },
  {
    id: 'different-wholes',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createDifferentWholesQuestion,
  },
  {
    id: 'least-above-half',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createLeastAboveHalfQuestion,
  },
  {
    id: 'closest-to-one',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createClosestToOneQuestion,
  },
  {
    id: 'one-piece-short',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createOnePieceShortQuestion,
  },
];
