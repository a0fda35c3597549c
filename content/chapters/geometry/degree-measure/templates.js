import {
  createEstimateQuestion,
  createMeasureTypeQuestion,
  createWedgeCountQuestion,
} from './measureTemplates.js';
import {
  createEnlargedAngleQuestion,
  createExtremeAngleQuestion,
  createWedgeComparisonQuestion,
} from './rayLengthTemplates.js';
import {
  createOneDegreeTurnsQuestion,
  createRemainingTurnsQuestion,
  createWedgeFillQuestion,
} from './wordProblemTemplates.js';

export default [
  { id: 'wedge-count', difficulty: 1, questionCount: 7, createQuestion: createWedgeCountQuestion },
  {
    id: 'measure-type',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createMeasureTypeQuestion,
  },
  {
    id: 'one-degree-turns',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createOneDegreeTurnsQuestion,
  },
  {
    id: 'extreme-angle',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createExtremeAngleQuestion,
  },
  { id: 'estimate', difficulty: 2, questionCount: 4, createQuestion: createEstimateQuestion },
  {
    id: 'remaining-turns',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createRemainingTurnsQuestion,
  },
  {
    id: 'wedge-comparison',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createWedgeComparisonQuestion,
  },
  {
    id: 'enlarged-angle',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createEnlargedAngleQuestion,
  },
  { id: 'wedge-fill', difficulty: 3, questionCount: 3, createQuestion: createWedgeFillQuestion },
];
