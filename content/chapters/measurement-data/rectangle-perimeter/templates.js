import {
  createGivenPerimeterQuestion,
  createPerimeterExpressionQuestion,
} from './conceptTemplates.js';
import {
  createGridEdgesQuestion,
  createLabeledSidesQuestion,
  createSquarePerimeterQuestion,
} from './procedureTemplates.js';
import { createEqualAreaPensQuestion, createPerimeterClaimQuestion } from './reasoningTemplates.js';
import {
  createBorderLengthQuestion,
  createLapDistanceQuestion,
  createLeftoverTrimQuestion,
} from './wordProblemTemplates.js';

export default [
  { id: 'grid-edges', difficulty: 1, questionCount: 4, createQuestion: createGridEdgesQuestion },
  {
    id: 'labeled-sides',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createLabeledSidesQuestion,
  },
  {
    id: 'perimeter-expression',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createPerimeterExpressionQuestion,
  },
  {
    id: 'square-perimeter',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createSquarePerimeterQuestion,
  },
  {
    id: 'given-perimeter',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createGivenPerimeterQuestion,
  },
  {
    id: 'border-length',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createBorderLengthQuestion,
  },
  {
    id: 'perimeter-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createPerimeterClaimQuestion,
  },
  {
    id: 'leftover-trim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createLeftoverTrimQuestion,
  },
  {
    id: 'lap-distance',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createLapDistanceQuestion,
  },
  {
    id: 'equal-area-pens',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createEqualAreaPensQuestion,
  },
];
