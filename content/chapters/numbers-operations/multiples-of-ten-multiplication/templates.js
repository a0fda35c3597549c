import { createDiskGroupsQuestion, createUnitFormQuestion } from './conceptTemplates.js';
import {
  createMissingFactorQuestion,
  createOneDigitFactorQuestion,
  createTensTimesTensQuestion,
} from './procedureTemplates.js';
import { createExtraZeroQuestion, createWrongRowQuestion } from './reasoningTemplates.js';
import { createEqualPacksQuestion } from './wordProblemTemplates.js';

export default [
  { id: 'unit-form', difficulty: 1, questionCount: 4, createQuestion: createUnitFormQuestion },
  { id: 'disk-groups', difficulty: 1, questionCount: 4, createQuestion: createDiskGroupsQuestion },
  {
    id: 'one-digit-factor',
    difficulty: 1,
    questionCount: 6,
    createQuestion: createOneDigitFactorQuestion,
  },
  {
    id: 'tens-times-tens',
    difficulty: 2,
    questionCount: 6,
    createQuestion: createTensTimesTensQuestion,
  },
  { id: 'equal-packs', difficulty: 2, questionCount: 6, createQuestion: createEqualPacksQuestion },
  {
    id: 'missing-factor',
    difficulty: 3,
    questionCount: 6,
    createQuestion: createMissingFactorQuestion,
  },
  { id: 'extra-zero', difficulty: 3, questionCount: 4, createQuestion: createExtraZeroQuestion },
  { id: 'wrong-row', difficulty: 3, questionCount: 4, createQuestion: createWrongRowQuestion },
];
