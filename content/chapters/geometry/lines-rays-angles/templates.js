import {
  createAngleCountQuestion,
  createAngleTypeQuestion,
  createAngleVertexQuestion,
  createRayLengthQuestion,
  createShapeAngleQuestion,
  createTiltedAngleQuestion,
} from './angleTemplates.js';
import {
  createEndpointCountQuestion,
  createEverydayModelQuestion,
  createFigureKindQuestion,
  createFigureNameQuestion,
} from './lineTemplates.js';

export default [
  { id: 'figure-kind', difficulty: 1, questionCount: 4, createQuestion: createFigureKindQuestion },
  { id: 'angle-type', difficulty: 1, questionCount: 5, createQuestion: createAngleTypeQuestion },
  {
    id: 'angle-vertex',
    difficulty: 1,
    questionCount: 2,
    createQuestion: createAngleVertexQuestion,
  },
  { id: 'figure-name', difficulty: 2, questionCount: 3, createQuestion: createFigureNameQuestion },
  {
    id: 'everyday-model',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createEverydayModelQuestion,
  },
  { id: 'angle-count', difficulty: 1, questionCount: 4, createQuestion: createAngleCountQuestion },
  { id: 'shape-angle', difficulty: 2, questionCount: 6, createQuestion: createShapeAngleQuestion },
  {
    id: 'endpoint-count',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createEndpointCountQuestion,
  },
  { id: 'ray-length', difficulty: 2, questionCount: 4, createQuestion: createRayLengthQuestion },
  {
    id: 'tilted-angle',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createTiltedAngleQuestion,
  },
];
