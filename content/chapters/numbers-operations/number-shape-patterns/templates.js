import {
  createMatchingSequenceQuestion,
  createRepeatingShapeQuestion,
} from './conceptTemplates.js';
import {
  createLaterTermQuestion,
  createTermPositionQuestion,
  createTileCountQuestion,
} from './procedureTemplates.js';
import {
  createBrokenTermQuestion,
  createEveryTermQuestion,
  createParityReasonQuestion,
} from './reasoningTemplates.js';
import { createGrowingTotalQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'matching-sequence',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createMatchingSequenceQuestion,
  },
  {
    id: 'repeating-shape',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createRepeatingShapeQuestion,
  },
  { id: 'later-term', difficulty: 2, questionCount: 7, createQuestion: createLaterTermQuestion },
  { id: 'tile-count', difficulty: 2, questionCount: 5, createQuestion: createTileCountQuestion },
  {
    id: 'growing-total',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createGrowingTotalQuestion,
  },
  {
    id: 'term-position',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createTermPositionQuestion,
  },
  { id: 'every-term', difficulty: 3, questionCount: 4, createQuestion: createEveryTermQuestion },
  {
    id: 'parity-reason',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createParityReasonQuestion,
  },
  { id: 'broken-term', difficulty: 1, questionCount: 3, createQuestion: createBrokenTermQuestion },
];
