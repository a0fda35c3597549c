import {
  createPlotColumnQuestion,
  createPlotScaleQuestion,
  createUpdatedCountQuestion,
} from './plotTemplates.js';
import {
  createLaterStartQuestion,
  createMatchingObjectQuestion,
  createReadingClaimQuestion,
  createSpaceLengthQuestion,
  createZeroStartQuestion,
} from './rulerTemplates.js';

export default [
  {
    id: 'space-length',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createSpaceLengthQuestion,
  },
  { id: 'zero-start', difficulty: 1, questionCount: 6, createQuestion: createZeroStartQuestion },
  { id: 'later-start', difficulty: 2, questionCount: 7, createQuestion: createLaterStartQuestion },
  {
    id: 'matching-object',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createMatchingObjectQuestion,
  },
  { id: 'plot-column', difficulty: 2, questionCount: 5, createQuestion: createPlotColumnQuestion },
  {
    id: 'updated-count',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createUpdatedCountQuestion,
  },
  {
    id: 'reading-claim',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createReadingClaimQuestion,
  },
  { id: 'plot-scale', difficulty: 3, questionCount: 4, createQuestion: createPlotScaleQuestion },
];
