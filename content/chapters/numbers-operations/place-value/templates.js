import { createDiskNumberQuestion, createNamedPlaceQuestion } from './conceptTemplates.js';
import { createDigitValueQuestion, createMoreOrLessQuestion } from './procedureTemplates.js';
import {
  createChangedDigitQuestion,
  createDigitCardsQuestion,
  createDigitClaimQuestion,
} from './reasoningTemplates.js';
import { createCrowdSizeQuestion, createGameScoreQuestion } from './wordProblemTemplates.js';

export default [
  { id: 'named-place', difficulty: 1, questionCount: 5, createQuestion: createNamedPlaceQuestion },
  { id: 'disk-number', difficulty: 1, questionCount: 5, createQuestion: createDiskNumberQuestion },
  { id: 'digit-value', difficulty: 1, questionCount: 5, createQuestion: createDigitValueQuestion },
  { id: 'more-or-less', difficulty: 2, questionCount: 4, createQuestion: createMoreOrLessQuestion },
  { id: 'crowd-size', difficulty: 2, questionCount: 4, createQuestion: createCrowdSizeQuestion },
  { id: 'game-score', difficulty: 2, questionCount: 5, createQuestion: createGameScoreQuestion },
  {
    id: 'digit-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createDigitClaimQuestion,
  },
  { id: 'digit-cards', difficulty: 3, questionCount: 4, createQuestion: createDigitCardsQuestion },
  {
    id: 'changed-digit',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createChangedDigitQuestion,
  },
];
