import {
  createShadedAmountQuestion,
  createUnequalPartsQuestion,
  createUnitFractionBarQuestion,
} from './conceptTemplates.js';
import {
  createUnitCountQuestion,
  createUnitHopsQuestion,
  createUnitProductQuestion,
} from './procedureTemplates.js';
import { createShadedClaimQuestion } from './reasoningTemplates.js';
import { createPiecesToWholeQuestion, createSlicesEatenQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'shaded-amount',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createShadedAmountQuestion,
  },
  {
    id: 'unit-fraction-bar',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createUnitFractionBarQuestion,
  },
  { id: 'unit-count', difficulty: 1, questionCount: 4, createQuestion: createUnitCountQuestion },
  {
    id: 'unit-product',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createUnitProductQuestion,
  },
  { id: 'unit-hops', difficulty: 2, questionCount: 4, createQuestion: createUnitHopsQuestion },
  {
    id: 'slices-eaten',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createSlicesEatenQuestion,
  },
  {
    id: 'shaded-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createShadedClaimQuestion,
  },
  {
    id: 'unequal-parts',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createUnequalPartsQuestion,
  },
  {
    id: 'pieces-to-whole',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createPiecesToWholeQuestion,
  },
];
