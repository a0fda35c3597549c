import { createStoryEquationQuestion, createUnknownBraceQuestion } from './conceptTemplates.js';
import { createDiagramPartQuestion } from './procedureTemplates.js';
import { createEnoughMaterialQuestion } from './reasoningTemplates.js';
import {
  createComparisonStoryQuestion,
  createStartingAmountQuestion,
  createTotalStoryQuestion,
  createTwoUsesQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'unknown-brace',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createUnknownBraceQuestion,
  },
  {
    id: 'story-equation',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createStoryEquationQuestion,
  },
  { id: 'total-story', difficulty: 2, questionCount: 6, createQuestion: createTotalStoryQuestion },
  {
    id: 'diagram-part',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createDiagramPartQuestion,
  },
  {
    id: 'starting-amount',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createStartingAmountQuestion,
  },
  {
    id: 'comparison-story',
    difficulty: 3,
    questionCount: 6,
    createQuestion: createComparisonStoryQuestion,
  },
  { id: 'two-uses', difficulty: 3, questionCount: 5, createQuestion: createTwoUsesQuestion },
  {
    id: 'enough-material',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createEnoughMaterialQuestion,
  },
];
