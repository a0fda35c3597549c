import {
  createDigitReasonQuestion,
  createEqualDigitsQuestion,
  createTenTimesDigitQuestion,
} from './conceptTemplates.js';
import {
  createDigitQuotientQuestion,
  createRenameUnitsQuestion,
  createUnitFormQuestion,
} from './procedureTemplates.js';
import { createBillCountQuestion, createTenTimesStoryQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'ten-times-digit',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createTenTimesDigitQuestion,
  },
  { id: 'unit-form', difficulty: 1, questionCount: 6, createQuestion: createUnitFormQuestion },
  {
    id: 'equal-digits',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createEqualDigitsQuestion,
  },
  {
    id: 'digit-quotient',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createDigitQuotientQuestion,
  },
  {
    id: 'rename-units',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createRenameUnitsQuestion,
  },
  {
    id: 'ten-times-story',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createTenTimesStoryQuestion,
  },
  { id: 'bill-count', difficulty: 3, questionCount: 5, createQuestion: createBillCountQuestion },
  {
    id: 'digit-reason',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createDigitReasonQuestion,
  },
];
