import { createPictureDivisionQuestion, createRemainderRingQuestion } from './conceptTemplates.js';
import {
  createMissingDividendQuestion,
  createQuotientAndRemainderQuestion,
  createRemainderOnlyQuestion,
} from './procedureTemplates.js';
import {
  createGreatestRemainderQuestion,
  createOversizedRemainderQuestion,
  createRemainderClaimQuestion,
} from './reasoningTemplates.js';
import { createEqualShareQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'remainder-ring',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createRemainderRingQuestion,
  },
  {
    id: 'picture-division',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createPictureDivisionQuestion,
  },
  {
    id: 'quotient-and-remainder',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createQuotientAndRemainderQuestion,
  },
  {
    id: 'remainder-only',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createRemainderOnlyQuestion,
  },
  { id: 'equal-share', difficulty: 2, questionCount: 6, createQuestion: createEqualShareQuestion },
  {
    id: 'oversized-remainder',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createOversizedRemainderQuestion,
  },
  {
    id: 'missing-dividend',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createMissingDividendQuestion,
  },
  {
    id: 'greatest-remainder',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createGreatestRemainderQuestion,
  },
  {
    id: 'remainder-claim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createRemainderClaimQuestion,
  },
];
