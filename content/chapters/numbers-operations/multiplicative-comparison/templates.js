import { createLongerTapeQuestion, createReadMultiplierQuestion } from './conceptTemplates.js';
import {
  createEquationMeaningQuestion,
  createMissingMultiplierQuestion,
  createStoryEquationQuestion,
} from './procedureTemplates.js';
import { createMoreOrTimesQuestion, createNamedTapeQuestion } from './reasoningTemplates.js';
import { createAnimalSizeQuestion, createWhoHasMoreQuestion } from './wordProblemTemplates.js';

export default [
  { id: 'longer-tape', difficulty: 1, questionCount: 4, createQuestion: createLongerTapeQuestion },
  {
    id: 'read-multiplier',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createReadMultiplierQuestion,
  },
  {
    id: 'equation-meaning',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createEquationMeaningQuestion,
  },
  {
    id: 'story-equation',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createStoryEquationQuestion,
  },
  {
    id: 'missing-multiplier',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createMissingMultiplierQuestion,
  },
  { id: 'animal-size', difficulty: 2, questionCount: 6, createQuestion: createAnimalSizeQuestion },
  { id: 'who-has-more', difficulty: 2, questionCount: 5, createQuestion: createWhoHasMoreQuestion },
  {
    id: 'more-or-times',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createMoreOrTimesQuestion,
  },
  { id: 'named-tape', difficulty: 3, questionCount: 5, createQuestion: createNamedTapeQuestion },
];
