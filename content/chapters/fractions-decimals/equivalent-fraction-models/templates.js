import { createEqualPointQuestion, createSameAmountBarQuestion } from './conceptTemplates.js';
import {
  createBarNumeratorQuestion,
  createCutDenominatorQuestion,
  createCutEquationQuestion,
} from './procedureTemplates.js';
import { createCutEffectQuestion, createUnequalCircleQuestion } from './reasoningTemplates.js';
import { createLargerPiecesQuestion, createSmallerPiecesQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'same-amount-bar',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createSameAmountBarQuestion,
  },
  {
    id: 'bar-numerator',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createBarNumeratorQuestion,
  },
  {
    id: 'cut-equation',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createCutEquationQuestion,
  },
  { id: 'equal-point', difficulty: 2, questionCount: 3, createQuestion: createEqualPointQuestion },
  {
    id: 'cut-denominator',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createCutDenominatorQuestion,
  },
  {
    id: 'smaller-pieces',
    difficulty: 2,
    questionCount: 7,
    createQuestion: createSmallerPiecesQuestion,
  },
  {
    id: 'unequal-circle',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createUnequalCircleQuestion,
  },
  { id: 'cut-effect', difficulty: 3, questionCount: 4, createQuestion: createCutEffectQuestion },
  {
    id: 'larger-pieces',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createLargerPiecesQuestion,
  },
];
