import {
  createDecidingCornerQuestion,
  createNonRightTriangleQuestion,
  createTriangleTypeQuestion,
} from './conceptTemplates.js';
import {
  createAngleCountQuestion,
  createRightTriangleCountQuestion,
  createTypeFromMeasuresQuestion,
} from './procedureTemplates.js';
import {
  createSortingRuleQuestion,
  createTriangleClaimQuestion,
  createTwoNamesQuestion,
} from './reasoningTemplates.js';
import { createDiagonalCutQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'triangle-type',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createTriangleTypeQuestion,
  },
  {
    id: 'deciding-corner',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createDecidingCornerQuestion,
  },
  { id: 'angle-count', difficulty: 1, questionCount: 4, createQuestion: createAngleCountQuestion },
  {
    id: 'non-right-triangle',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createNonRightTriangleQuestion,
  },
  {
    id: 'type-from-measures',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createTypeFromMeasuresQuestion,
  },
  {
    id: 'right-triangle-count',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createRightTriangleCountQuestion,
  },
  {
    id: 'triangle-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createTriangleClaimQuestion,
  },
  {
    id: 'diagonal-cut',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createDiagonalCutQuestion,
  },
  {
    id: 'sorting-rule',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createSortingRuleQuestion,
  },
  { id: 'two-names', difficulty: 3, questionCount: 3, createQuestion: createTwoNamesQuestion },
];
