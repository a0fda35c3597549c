import {
  createOffsetAngleQuestion,
  createReadAngleQuestion,
  createSecondRayQuestion,
  createTargetSlopeQuestion,
} from './readingTemplates.js';
import {
  createPlacementQuestion,
  createReadingClaimQuestion,
  createScaleChoiceQuestion,
  createTwoReadingsQuestion,
} from './reasoningTemplates.js';

export default [
  { id: 'placement', difficulty: 1, questionCount: 3, createQuestion: createPlacementQuestion },
  {
    id: 'scale-choice',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createScaleChoiceQuestion,
  },
  { id: 'read-angle', difficulty: 1, questionCount: 8, createQuestion: createReadAngleQuestion },
  { id: 'second-ray', difficulty: 2, questionCount: 6, createQuestion: createSecondRayQuestion },
  {
    id: 'two-readings',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createTwoReadingsQuestion,
  },
  {
    id: 'reading-claim',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createReadingClaimQuestion,
  },
  {
    id: 'offset-angle',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createOffsetAngleQuestion,
  },
  {
    id: 'target-slope',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createTargetSlopeQuestion,
  },
];
