import {
  createHalfSymbolRowQuestion,
  createKeyValueQuestion,
  createSymbolCountQuestion,
  createTallyRowQuestion,
} from './conceptTemplates.js';
import { createFittingKeyQuestion, createRowClaimQuestion } from './reasoningTemplates.js';
import { createHiddenRowQuestion, createRowDifferenceQuestion } from './wordProblemTemplates.js';

export default [
  { id: 'tally-row', difficulty: 1, questionCount: 5, createQuestion: createTallyRowQuestion },
  { id: 'key-value', difficulty: 2, questionCount: 4, createQuestion: createKeyValueQuestion },
  {
    id: 'half-symbol-row',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createHalfSymbolRowQuestion,
  },
  {
    id: 'symbol-count',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createSymbolCountQuestion,
  },
  {
    id: 'row-difference',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createRowDifferenceQuestion,
  },
  { id: 'hidden-row', difficulty: 3, questionCount: 5, createQuestion: createHiddenRowQuestion },
  { id: 'fitting-key', difficulty: 3, questionCount: 4, createQuestion: createFittingKeyQuestion },
  { id: 'row-claim', difficulty: 2, questionCount: 5, createQuestion: createRowClaimQuestion },
];
