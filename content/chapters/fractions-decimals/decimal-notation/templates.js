import {
  createDecimalToFractionQuestion,
  createEqualDecimalsQuestion,
  createFractionToDecimalQuestion,
  createStoryDecimalQuestion,
  createWordsToDecimalQuestion,
} from './conversionTemplates.js';
import {
  createDecimalPlaceQuestion,
  createGridDecimalQuestion,
  createLinePointQuestion,
  createTapeReadingQuestion,
} from './figureTemplates.js';

export default [
  {
    id: 'grid-decimal',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createGridDecimalQuestion,
  },
  {
    id: 'decimal-place',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createDecimalPlaceQuestion,
  },
  { id: 'line-point', difficulty: 2, questionCount: 4, createQuestion: createLinePointQuestion },
  {
    id: 'fraction-to-decimal',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createFractionToDecimalQuestion,
  },
  {
    id: 'decimal-to-fraction',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createDecimalToFractionQuestion,
  },
  {
    id: 'words-to-decimal',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createWordsToDecimalQuestion,
  },
  {
    id: 'story-decimal',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createStoryDecimalQuestion,
  },
  {
    id: 'tape-reading',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createTapeReadingQuestion,
  },
  {
    id: 'equal-decimals',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createEqualDecimalsQuestion,
  },
];
