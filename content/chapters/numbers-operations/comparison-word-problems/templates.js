import {
  createAskedPartQuestion,
  createDiagramLetterQuestion,
  createLetterEquationQuestion,
} from './conceptTemplates.js';
import { createOperationReasonQuestion, createTimesStoryQuestion } from './reasoningTemplates.js';
import {
  createCombinedTotalQuestion,
  createLargerUnknownQuestion,
  createMultiplierUnknownQuestion,
  createSmallerUnknownQuestion,
} from './wordProblemTemplates.js';

export default [
  { id: 'asked-part', difficulty: 1, questionCount: 4, createQuestion: createAskedPartQuestion },
  {
    id: 'letter-equation',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createLetterEquationQuestion,
  },
  {
    id: 'diagram-letter',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createDiagramLetterQuestion,
  },
  {
    id: 'larger-unknown',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createLargerUnknownQuestion,
  },
  {
    id: 'smaller-unknown',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createSmallerUnknownQuestion,
  },
  {
    id: 'multiplier-unknown',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createMultiplierUnknownQuestion,
  },
  {
    id: 'combined-total',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createCombinedTotalQuestion,
  },
  { id: 'times-story', difficulty: 2, questionCount: 3, createQuestion: createTimesStoryQuestion },
  {
    id: 'operation-reason',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createOperationReasonQuestion,
  },
];
