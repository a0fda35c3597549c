import {
  createBetweenPointQuestion,
  createContestTableQuestion,
  createDecimalOrderQuestion,
  createExtremeMeasurementQuestion,
} from './orderingTemplates.js';
import {
  createBetweenDecimalQuestion,
  createDifferentWholesQuestion,
  createDigitCountClaimQuestion,
} from './reasoningTemplates.js';
import {
  createFractionComparisonQuestion,
  createGridStatementQuestion,
  createTrueStatementQuestion,
} from './statementTemplates.js';

export default [
  {
    id: 'grid-statement',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createGridStatementQuestion,
  },
  {
    id: 'between-point',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createBetweenPointQuestion,
  },
  {
    id: 'true-statement',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createTrueStatementQuestion,
  },
  {
    id: 'extreme-measurement',
    difficulty: 2,
    questionCount: 8,
    createQuestion: createExtremeMeasurementQuestion,
  },
  {
    id: 'contest-table',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createContestTableQuestion,
  },
  {
    id: 'decimal-order',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createDecimalOrderQuestion,
  },
  {
    id: 'fraction-comparison',
    difficulty: 2,
    questionCount: 3,
    createQuestion: createFractionComparisonQuestion,
  },
  {
    id: 'between-decimal',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createBetweenDecimalQuestion,
  },
  {
    id: 'digit-count-claim',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createDigitCountClaimQuestion,
  },
  {
    id: 'different-wholes',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createDifferentWholesQuestion,
  },
];
