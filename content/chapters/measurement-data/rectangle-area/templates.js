import { createGivenAreaQuestion, createPartialTilingQuestion } from './conceptTemplates.js';
import {
  createAreaUnitQuestion,
  createLabeledSidesQuestion,
  createSquareAreaQuestion,
} from './procedureTemplates.js';
import {
  createAreaClaimQuestion,
  createRowCountQuestion,
  createUnitCheckQuestion,
} from './reasoningTemplates.js';
import {
  createAreaDifferenceQuestion,
  createAreaJobQuestion,
  createSurfaceCoveringQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'partial-tiling',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createPartialTilingQuestion,
  },
  {
    id: 'labeled-sides',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createLabeledSidesQuestion,
  },
  { id: 'area-job', difficulty: 1, questionCount: 4, createQuestion: createAreaJobQuestion },
  { id: 'area-unit', difficulty: 2, questionCount: 6, createQuestion: createAreaUnitQuestion },
  { id: 'given-area', difficulty: 2, questionCount: 3, createQuestion: createGivenAreaQuestion },
  { id: 'square-area', difficulty: 2, questionCount: 2, createQuestion: createSquareAreaQuestion },
  {
    id: 'surface-covering',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createSurfaceCoveringQuestion,
  },
  { id: 'unit-check', difficulty: 2, questionCount: 4, createQuestion: createUnitCheckQuestion },
  { id: 'area-claim', difficulty: 2, questionCount: 4, createQuestion: createAreaClaimQuestion },
  { id: 'row-count', difficulty: 3, questionCount: 4, createQuestion: createRowCountQuestion },
  {
    id: 'area-difference',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createAreaDifferenceQuestion,
  },
];
