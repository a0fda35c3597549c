import { createFirstTradeQuestion, createRenamingQuestion } from './conceptTemplates.js';
import {
  createAcrossZerosQuestion,
  createMissingAddendQuestion,
  createRegroupingQuestion,
} from './procedureTemplates.js';
import { createAdditionCheckQuestion, createErrorDiagnosisQuestion } from './reasoningTemplates.js';
import {
  createRemainingPartQuestion,
  createTripComparisonQuestion,
} from './wordProblemTemplates.js';

export default [
  { id: 'renaming', difficulty: 1, questionCount: 4, createQuestion: createRenamingQuestion },
  { id: 'first-trade', difficulty: 1, questionCount: 4, createQuestion: createFirstTradeQuestion },
  { id: 'regrouping', difficulty: 1, questionCount: 5, createQuestion: createRegroupingQuestion },
  {
    id: 'across-zeros',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createAcrossZerosQuestion,
  },
  {
    id: 'trip-comparison',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createTripComparisonQuestion,
  },
  {
    id: 'remaining-part',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createRemainingPartQuestion,
  },
  {
    id: 'missing-addend',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createMissingAddendQuestion,
  },
  {
    id: 'error-diagnosis',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createErrorDiagnosisQuestion,
  },
  {
    id: 'addition-check',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createAdditionCheckQuestion,
  },
];
