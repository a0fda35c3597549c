import { createGroupingStepQuestion, createPictureMultiplierQuestion } from './conceptTemplates.js';
import {
  createEquivalentChoiceQuestion,
  createMissingDenominatorQuestion,
  createMissingNumeratorQuestion,
  createSimplestFormQuestion,
} from './procedureTemplates.js';
import { createRenamingClaimQuestion, createUnequalCardQuestion } from './reasoningTemplates.js';
import { createSmallerMeasureQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'picture-multiplier',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createPictureMultiplierQuestion,
  },
  {
    id: 'missing-numerator',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createMissingNumeratorQuestion,
  },
  {
    id: 'grouping-step',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createGroupingStepQuestion,
  },
  {
    id: 'missing-denominator',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createMissingDenominatorQuestion,
  },
  {
    id: 'equivalent-choice',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createEquivalentChoiceQuestion,
  },
  {
    id: 'smaller-measure',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createSmallerMeasureQuestion,
  },
  {
    id: 'unequal-card',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createUnequalCardQuestion,
  },
  {
    id: 'simplest-form',
    difficulty: 3,
    questionCount: 6,
    createQuestion: createSimplestFormQuestion,
  },
  {
    id: 'renaming-claim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createRenamingClaimQuestion,
  },
];
