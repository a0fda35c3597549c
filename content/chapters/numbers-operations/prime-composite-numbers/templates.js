import { createClassifyArraysQuestion, createFactorCountQuestion } from './conceptTemplates.js';
import {
  createNextPrimeQuestion,
  createOnlyCompositeQuestion,
  createOnlyPrimeQuestion,
  createPrimeCountQuestion,
} from './procedureTemplates.js';
import {
  createCounterexampleQuestion,
  createLeastPrimesQuestion,
  createSpecialNumberQuestion,
} from './reasoningTemplates.js';
import { createEqualTeamsQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'classify-arrays',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createClassifyArraysQuestion,
  },
  {
    id: 'factor-count',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createFactorCountQuestion,
  },
  { id: 'only-prime', difficulty: 2, questionCount: 6, createQuestion: createOnlyPrimeQuestion },
  {
    id: 'only-composite',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createOnlyCompositeQuestion,
  },
  { id: 'next-prime', difficulty: 2, questionCount: 5, createQuestion: createNextPrimeQuestion },
  { id: 'prime-count', difficulty: 2, questionCount: 5, createQuestion: createPrimeCountQuestion },
  { id: 'equal-teams', difficulty: 2, questionCount: 3, createQuestion: createEqualTeamsQuestion },
  {
    id: 'special-number',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createSpecialNumberQuestion,
  },
  {
    id: 'counterexample',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createCounterexampleQuestion,
  },
  {
    id: 'least-primes',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createLeastPrimesQuestion,
  },
];
