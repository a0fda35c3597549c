import {
  createChartExpandedFormQuestion,
  createDifferentFormQuestion,
  createZeroColumnQuestion,
} from './conceptTemplates.js';
import {
  createDigitsToWordsQuestion,
  createMissingAddendQuestion,
  createShuffledAddendsQuestion,
  createWordsToDigitsQuestion,
} from './procedureTemplates.js';
import { createStockCountQuestion, createWrittenAmountQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'chart-expanded-form',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createChartExpandedFormQuestion,
  },
  { id: 'zero-column', difficulty: 1, questionCount: 4, createQuestion: createZeroColumnQuestion },
  {
    id: 'words-to-digits',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createWordsToDigitsQuestion,
  },
  {
    id: 'digits-to-words',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createDigitsToWordsQuestion,
  },
  {
    id: 'shuffled-addends',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createShuffledAddendsQuestion,
  },
  {
    id: 'missing-addend',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createMissingAddendQuestion,
  },
  {
    id: 'written-amount',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createWrittenAmountQuestion,
  },
  { id: 'stock-count', difficulty: 3, questionCount: 5, createQuestion: createStockCountQuestion },
  {
    id: 'different-form',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createDifferentFormQuestion,
  },
];
