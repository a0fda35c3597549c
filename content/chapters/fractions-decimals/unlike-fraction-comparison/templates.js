import {
  createCommonDenominatorQuestion,
  createDenominatorCardQuestion,
  createSameNumeratorBarQuestion,
} from './conceptTemplates.js';
import {
  createGreatestFractionQuestion,
  createOrderByRenamingQuestion,
  createPartsApartQuestion,
  createTrueStatementQuestion,
} from './procedureTemplates.js';
import {
  createBoundaryNumeratorQuestion,
  createValidReasonQuestion,
} from './reasoningTemplates.js';
import { createGreatestRowQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'same-numerator-bar',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createSameNumeratorBarQuestion,
  },
  {
    id: 'common-denominator',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createCommonDenominatorQuestion,
  },
  {
    id: 'denominator-card',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createDenominatorCardQuestion,
  },
  { id: 'parts-apart', difficulty: 2, questionCount: 5, createQuestion: createPartsApartQuestion },
  {
    id: 'true-statement',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createTrueStatementQuestion,
  },
  {
    id: 'valid-reason',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createValidReasonQuestion,
  },
  {
    id: 'greatest-fraction',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createGreatestFractionQuestion,
  },
  {
    id: 'greatest-row',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createGreatestRowQuestion,
  },
  {
    id: 'order-by-renaming',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createOrderByRenamingQuestion,
  },
  {
    id: 'boundary-numerator',
    difficulty: 3,
    questionCount: 6,
    createQuestion: createBoundaryNumeratorQuestion,
  },
];
