import { createDecidingColumnQuestion, createLinePositionQuestion } from './conceptTemplates.js';
import {
  createMixedFormsQuestion,
  createNumberCardQuestion,
  createOrderedChainQuestion,
  createTrueStatementQuestion,
} from './procedureTemplates.js';
import { createFirstDigitClaimQuestion, createMissingDigitQuestion } from './reasoningTemplates.js';
import { createTableRankQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'deciding-column',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createDecidingColumnQuestion,
  },
  {
    id: 'line-position',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createLinePositionQuestion,
  },
  {
    id: 'true-statement',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createTrueStatementQuestion,
  },
  { id: 'number-card', difficulty: 2, questionCount: 5, createQuestion: createNumberCardQuestion },
  {
    id: 'ordered-chain',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createOrderedChainQuestion,
  },
  { id: 'mixed-forms', difficulty: 3, questionCount: 4, createQuestion: createMixedFormsQuestion },
  { id: 'table-rank', difficulty: 2, questionCount: 5, createQuestion: createTableRankQuestion },
  {
    id: 'missing-digit',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createMissingDigitQuestion,
  },
  {
    id: 'first-digit-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createFirstDigitClaimQuestion,
  },
];
