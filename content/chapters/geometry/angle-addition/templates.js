import {
  createAngleSumQuestion,
  createBenchmarkPartQuestion,
  createFullTurnPartQuestion,
  createMissingPartQuestion,
} from './procedureTemplates.js';
import {
  createCheckWorkQuestion,
  createCompletingAngleQuestion,
  createMatchingEquationQuestion,
} from './reasoningTemplates.js';
import { createEqualSectionsQuestion, createSwingStoryQuestion } from './wordProblemTemplates.js';

export default [
  { id: 'angle-sum', difficulty: 1, questionCount: 5, createQuestion: createAngleSumQuestion },
  {
    id: 'matching-equation',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createMatchingEquationQuestion,
  },
  {
    id: 'missing-part',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createMissingPartQuestion,
  },
  {
    id: 'benchmark-part',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createBenchmarkPartQuestion,
  },
  {
    id: 'completing-angle',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createCompletingAngleQuestion,
  },
  {
    id: 'equal-sections',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createEqualSectionsQuestion,
  },
  {
    id: 'full-turn-part',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createFullTurnPartQuestion,
  },
  { id: 'swing-story', difficulty: 3, questionCount: 5, createQuestion: createSwingStoryQuestion },
  { id: 'check-work', difficulty: 3, questionCount: 4, createQuestion: createCheckWorkQuestion },
];
