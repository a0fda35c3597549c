import {
  createFractionPointQuestion,
  createPicturedFractionQuestion,
  createPicturedMixedNumberQuestion,
} from './conceptTemplates.js';
import {
  createImproperFormQuestion,
  createMixedFormQuestion,
  createWholeAsPartsQuestion,
} from './procedureTemplates.js';
import {
  createBetweenWholesQuestion,
  createConversionClaimQuestion,
} from './reasoningTemplates.js';
import { createPartCountStoryQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'pictured-mixed-number',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createPicturedMixedNumberQuestion,
  },
  {
    id: 'whole-as-parts',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createWholeAsPartsQuestion,
  },
  {
    id: 'pictured-fraction',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createPicturedFractionQuestion,
  },
  {
    id: 'improper-form',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createImproperFormQuestion,
  },
  { id: 'mixed-form', difficulty: 2, questionCount: 6, createQuestion: createMixedFormQuestion },
  {
    id: 'fraction-point',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createFractionPointQuestion,
  },
  {
    id: 'part-count-story',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createPartCountStoryQuestion,
  },
  {
    id: 'between-wholes',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createBetweenWholesQuestion,
  },
  {
    id: 'conversion-claim',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createConversionClaimQuestion,
  },
];
