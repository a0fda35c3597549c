import { createSideEquationQuestion } from './conceptTemplates.js';
import {
  createBorderAreaQuestion,
  createLShapeAreaQuestion,
  createSideFromAreaQuestion,
  createSideFromPerimeterQuestion,
} from './procedureTemplates.js';
import { createBothMeasuresQuestion, createOneEqualMeasureQuestion } from './reasoningTemplates.js';
import {
  createFenceFromAreaQuestion,
  createLengthFromAreaQuestion,
  createScaledLengthQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'side-equation',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createSideEquationQuestion,
  },
  {
    id: 'side-from-area',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createSideFromAreaQuestion,
  },
  {
    id: 'side-from-perimeter',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createSideFromPerimeterQuestion,
  },
  {
    id: 'length-from-area',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createLengthFromAreaQuestion,
  },
  {
    id: 'both-measures',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createBothMeasuresQuestion,
  },
  {
    id: 'scaled-length',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createScaledLengthQuestion,
  },
  {
    id: 'one-equal-measure',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createOneEqualMeasureQuestion,
  },
  {
    id: 'fence-from-area',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createFenceFromAreaQuestion,
  },
  { id: 'l-shape-area', difficulty: 3, questionCount: 3, createQuestion: createLShapeAreaQuestion },
  { id: 'border-area', difficulty: 3, questionCount: 3, createQuestion: createBorderAreaQuestion },
];
