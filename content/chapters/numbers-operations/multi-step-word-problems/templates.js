import { createHiddenStepQuestion, createStoryEquationQuestion } from './conceptTemplates.js';
import { createDiagramUnknownQuestion } from './procedureTemplates.js';
import { createReasonableAnswerQuestion, createWrongStepQuestion } from './reasoningTemplates.js';
import {
  createAddThenDivideQuestion,
  createComparisonTotalQuestion,
  createMultiplyThenSubtractQuestion,
  createTwoProductsQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'story-equation',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createStoryEquationQuestion,
  },
  { id: 'hidden-step', difficulty: 1, questionCount: 3, createQuestion: createHiddenStepQuestion },
  {
    id: 'multiply-then-subtract',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createMultiplyThenSubtractQuestion,
  },
  {
    id: 'diagram-unknown',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createDiagramUnknownQuestion,
  },
  {
    id: 'two-products',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createTwoProductsQuestion,
  },
  {
    id: 'comparison-total',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createComparisonTotalQuestion,
  },
  {
    id: 'add-then-divide',
    difficulty: 3,
    questionCount: 6,
    createQuestion: createAddThenDivideQuestion,
  },
  {
    id: 'reasonable-answer',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createReasonableAnswerQuestion,
  },
  { id: 'wrong-step', difficulty: 3, questionCount: 3, createQuestion: createWrongStepQuestion },
];
