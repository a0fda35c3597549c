import {
  createDiagramTotalQuestion,
  createStoryExpressionQuestion,
  createStoryTapeQuestion,
} from './conceptTemplates.js';
import {
  createBetweenWholesQuestion,
  createWholeContainersQuestion,
} from './reasoningTemplates.js';
import {
  createScaledRecipeQuestion,
  createSupplyLeftQuestion,
  createTimesAsLongQuestion,
} from './wordProblemTemplates.js';

export default [
  { id: 'story-tape', difficulty: 1, questionCount: 4, createQuestion: createStoryTapeQuestion },
  {
    id: 'story-expression',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createStoryExpressionQuestion,
  },
  {
    id: 'diagram-total',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createDiagramTotalQuestion,
  },
  {
    id: 'scaled-recipe',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createScaledRecipeQuestion,
  },
  {
    id: 'times-as-long',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createTimesAsLongQuestion,
  },
  {
    id: 'between-wholes',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createBetweenWholesQuestion,
  },
  { id: 'supply-left', difficulty: 3, questionCount: 5, createQuestion: createSupplyLeftQuestion },
  {
    id: 'whole-containers',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createWholeContainersQuestion,
  },
];
