import { createFactorArrayQuestion, createFactorSentenceQuestion } from './conceptTemplates.js';
import {
  createFactorListQuestion,
  createFactorPairQuestion,
  createOnlyFactorQuestion,
  createOnlyMultipleQuestion,
} from './procedureTemplates.js';
import {
  createMissingFactorQuestion,
  createMultipleRiddleQuestion,
  createOuterFactorsQuestion,
} from './reasoningTemplates.js';
import {
  createEqualArrangementsQuestion,
  createFullPacksQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'factor-array',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createFactorArrayQuestion,
  },
  {
    id: 'factor-sentence',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createFactorSentenceQuestion,
  },
  { id: 'factor-pair', difficulty: 1, questionCount: 3, createQuestion: createFactorPairQuestion },
  { id: 'factor-list', difficulty: 2, questionCount: 4, createQuestion: createFactorListQuestion },
  {
    id: 'only-multiple',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createOnlyMultipleQuestion,
  },
  { id: 'only-factor', difficulty: 2, questionCount: 4, createQuestion: createOnlyFactorQuestion },
  { id: 'full-packs', difficulty: 2, questionCount: 3, createQuestion: createFullPacksQuestion },
  {
    id: 'equal-arrangements',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createEqualArrangementsQuestion,
  },
  {
    id: 'missing-factor',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createMissingFactorQuestion,
  },
  {
    id: 'outer-factors',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createOuterFactorsQuestion,
  },
  {
    id: 'multiple-riddle',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createMultipleRiddleQuestion,
  },
];
