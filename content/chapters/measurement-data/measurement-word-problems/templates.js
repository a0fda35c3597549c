import {
  createPouredLevelQuestion,
  createScaleShortfallQuestion,
  createStoryExpressionQuestion,
} from './conceptTemplates.js';
import { createAmountLeftQuestion, createFractionOfUnitQuestion } from './procedureTemplates.js';
import { createUnlikeUnitsClaimQuestion } from './reasoningTemplates.js';
import {
  createDistanceLeftQuestion,
  createEqualSharesQuestion,
  createFractionalCupsQuestion,
  createTimesAsHeavyQuestion,
} from './wordProblemTemplates.js';

export default [
  { id: 'amount-left', difficulty: 1, questionCount: 4, createQuestion: createAmountLeftQuestion },
  {
    id: 'poured-level',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createPouredLevelQuestion,
  },
  {
    id: 'fractional-cups',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createFractionalCupsQuestion,
  },
  {
    id: 'story-expression',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createStoryExpressionQuestion,
  },
  {
    id: 'fraction-of-unit',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createFractionOfUnitQuestion,
  },
  {
    id: 'equal-shares',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createEqualSharesQuestion,
  },
  {
    id: 'unlike-units-claim',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createUnlikeUnitsClaimQuestion,
  },
  {
    id: 'scale-shortfall',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createScaleShortfallQuestion,
  },
  {
    id: 'distance-left',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createDistanceLeftQuestion,
  },
  {
    id: 'times-as-heavy',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createTimesAsHeavyQuestion,
  },
];
