import {
  createCircleFractionQuestion,
  createCircleSizeQuestion,
  createDegreePartsQuestion,
  createPointerTurnQuestion,
} from './conceptTemplates.js';
import {
  createClockAngleQuestion,
  createEqualSectorsQuestion,
  createSpinStoryQuestion,
  createTurnDegreesQuestion,
  createTurnFractionQuestion,
} from './procedureTemplates.js';

export default [
  {
    id: 'circle-fraction',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createCircleFractionQuestion,
  },
  {
    id: 'turn-degrees',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createTurnDegreesQuestion,
  },
  {
    id: 'degree-parts',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createDegreePartsQuestion,
  },
  {
    id: 'pointer-turn',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createPointerTurnQuestion,
  },
  {
    id: 'equal-sectors',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createEqualSectorsQuestion,
  },
  { id: 'spin-story', difficulty: 2, questionCount: 5, createQuestion: createSpinStoryQuestion },
  { id: 'circle-size', difficulty: 2, questionCount: 4, createQuestion: createCircleSizeQuestion },
  { id: 'clock-angle', difficulty: 3, questionCount: 5, createQuestion: createClockAngleQuestion },
  {
    id: 'turn-fraction',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createTurnFractionQuestion,
  },
];
