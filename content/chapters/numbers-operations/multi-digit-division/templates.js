import { createDividendSplitQuestion, createMissingSideQuestion } from './conceptTemplates.js';
import {
  createExactQuotientQuestion,
  createInnerZeroQuestion,
  createQuotientAndRemainderQuestion,
} from './procedureTemplates.js';
import {
  createMultiplicationCheckQuestion,
  createWrongStepQuestion,
} from './reasoningTemplates.js';
import { createEqualShareQuestion, createGroupCountQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'missing-side',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createMissingSideQuestion,
  },
  {
    id: 'dividend-split',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createDividendSplitQuestion,
  },
  {
    id: 'exact-quotient',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createExactQuotientQuestion,
  },
  { id: 'equal-share', difficulty: 2, questionCount: 5, createQuestion: createEqualShareQuestion },
  { id: 'group-count', difficulty: 2, questionCount: 4, createQuestion: createGroupCountQuestion },
  {
    id: 'multiplication-check',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createMultiplicationCheckQuestion,
  },
  { id: 'inner-zero', difficulty: 3, questionCount: 6, createQuestion: createInnerZeroQuestion },
  {
    id: 'quotient-and-remainder',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createQuotientAndRemainderQuestion,
  },
  { id: 'wrong-step', difficulty: 3, questionCount: 3, createQuestion: createWrongStepQuestion },
];
