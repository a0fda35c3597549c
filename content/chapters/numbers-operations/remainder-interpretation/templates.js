import { createMatchingTapeQuestion, createResultMeaningQuestion } from './conceptTemplates.js';
import {
  createGivenAnswerQuestion,
  createUninterpretedAnswerQuestion,
} from './reasoningTemplates.js';
import {
  createFullGroupsQuestion,
  createGivenDivisionQuestion,
  createGroupsNeededQuestion,
  createRemainingItemsQuestion,
  createShortfallQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'result-meaning',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createResultMeaningQuestion,
  },
  {
    id: 'matching-tape',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createMatchingTapeQuestion,
  },
  {
    id: 'given-division',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createGivenDivisionQuestion,
  },
  {
    id: 'groups-needed',
    difficulty: 2,
    questionCount: 5,
    createQuestion: createGroupsNeededQuestion,
  },
  { id: 'full-groups', difficulty: 2, questionCount: 5, createQuestion: createFullGroupsQuestion },
  {
    id: 'remaining-items',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createRemainingItemsQuestion,
  },
  { id: 'shortfall', difficulty: 3, questionCount: 4, createQuestion: createShortfallQuestion },
  {
    id: 'given-answer',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createGivenAnswerQuestion,
  },
  {
    id: 'uninterpreted-answer',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createUninterpretedAnswerQuestion,
  },
];
