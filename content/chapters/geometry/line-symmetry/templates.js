import {
  createFoldedObjectQuestion,
  createSymmetryCountQuestion,
  createTurnedShapeQuestion,
} from './countTemplates.js';
import {
  createDiagonalClaimQuestion,
  createNoSymmetryQuestion,
  createTrueFoldQuestion,
} from './foldTemplates.js';
import { createMirrorBorderQuestion, createMirrorSideQuestion } from './lengthTemplates.js';
import { createMirrorPointQuestion, createPaperCutoutQuestion } from './mirrorTemplates.js';

export default [
  { id: 'true-fold', difficulty: 1, questionCount: 5, createQuestion: createTrueFoldQuestion },
  { id: 'mirror-side', difficulty: 1, questionCount: 3, createQuestion: createMirrorSideQuestion },
  {
    id: 'mirror-point',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createMirrorPointQuestion,
  },
  { id: 'no-symmetry', difficulty: 2, questionCount: 3, createQuestion: createNoSymmetryQuestion },
  {
    id: 'symmetry-count',
    difficulty: 2,
    questionCount: 8,
    createQuestion: createSymmetryCountQuestion,
  },
  {
    id: 'folded-object',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createFoldedObjectQuestion,
  },
  {
    id: 'paper-cutout',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createPaperCutoutQuestion,
  },
  {
    id: 'turned-shape',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createTurnedShapeQuestion,
  },
  {
    id: 'diagonal-claim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createDiagonalClaimQuestion,
  },
  {
    id: 'mirror-border',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createMirrorBorderQuestion,
  },
];
