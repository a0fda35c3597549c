import {
  createLineCountQuestion,
  createLinePairQuestion,
  createPairClaimQuestion,
  createPairNameQuestion,
} from './lineTemplates.js';
import {
  createParallelSegmentQuestion,
  createRelatedSideQuestion,
  createSidePairCountQuestion,
} from './shapeTemplates.js';
import { createEverydayPairQuestion, createStreetMapQuestion } from './wordProblemTemplates.js';

export default [
  { id: 'line-pair', difficulty: 1, questionCount: 4, createQuestion: createLinePairQuestion },
  { id: 'pair-name', difficulty: 1, questionCount: 4, createQuestion: createPairNameQuestion },
  {
    id: 'everyday-pair',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createEverydayPairQuestion,
  },
  {
    id: 'related-side',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createRelatedSideQuestion,
  },
  { id: 'street-map', difficulty: 2, questionCount: 4, createQuestion: createStreetMapQuestion },
  {
    id: 'side-pair-count',
    difficulty: 2,
    questionCount: 8,
    createQuestion: createSidePairCountQuestion,
  },
  { id: 'line-count', difficulty: 2, questionCount: 4, createQuestion: createLineCountQuestion },
  {
    id: 'parallel-segment',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createParallelSegmentQuestion,
  },
  { id: 'pair-claim', difficulty: 3, questionCount: 6, createQuestion: createPairClaimQuestion },
];
