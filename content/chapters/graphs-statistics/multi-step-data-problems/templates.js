import {
  createGoalGapQuestion,
  createGroupCountQuestion,
  createTimesBarQuestion,
} from './graphTemplates.js';
import { createHeadlineQuestion, createMissingDataQuestion } from './reasoningTemplates.js';
import {
  createColumnTotalsQuestion,
  createHiddenCellQuestion,
  createTableEquationQuestion,
} from './tableTemplates.js';

export default [
  {
    id: 'table-equation',
    difficulty: 1,
    questionCount: 5,
    createQuestion: createTableEquationQuestion,
  },
  { id: 'times-bar', difficulty: 1, questionCount: 5, createQuestion: createTimesBarQuestion },
  { id: 'hidden-cell', difficulty: 2, questionCount: 5, createQuestion: createHiddenCellQuestion },
  {
    id: 'column-totals',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createColumnTotalsQuestion,
  },
  { id: 'goal-gap', difficulty: 2, questionCount: 6, createQuestion: createGoalGapQuestion },
  { id: 'group-count', difficulty: 3, questionCount: 6, createQuestion: createGroupCountQuestion },
  { id: 'headline', difficulty: 3, questionCount: 4, createQuestion: createHeadlineQuestion },
  {
    id: 'missing-data',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createMissingDataQuestion,
  },
];
